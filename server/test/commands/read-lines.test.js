import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import { LONGEST_LINE, readLines } from '../../commands/read-lines.js';

const linesOf = async (chunks) => (await Readable.from(readLines(chunks)).toArray()).flat();

const SAVED_AS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\ufeff${text}`),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
];

test('gives the same lines in any encoding, with any line ends, however the bytes arrive', async () => {
  const line = fc.string({ unit: fc.constantFrom(...'a./@தமிழ்😀'), minLength: 1 });
  const readsBack = async (lines, lineEnd, endsFile, save, size) => {
    const bytes = save(lines.join(lineEnd) + (endsFile ? lineEnd : ''));
    const chunks = [];
    for (let at = 0; at < bytes.length; at += size) chunks.push(bytes.subarray(at, at + size));
    assert.deepEqual(await linesOf(chunks), lines);
  };
  const property = fc.asyncProperty(
    fc.array(line),
    fc.constantFrom('\n', '\r\n', '\r', '\n \t\n'),
    fc.boolean(),
    fc.constantFrom(...SAVED_AS),
    fc.integer({ min: 2, max: 40 }),
    readsBack,
  );
  await fc.assert(property, { seed: 1 });
});

test('holds only the start of an endless line, and goes on after it', async () => {
  const chunks = [...Array(50).fill(Buffer.alloc(60_000, 'a')), Buffer.from('\nnext')];
  assert.deepEqual(await linesOf(chunks), ['a'.repeat(LONGEST_LINE + 1), 'next']);
});
