import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createWordScorer } from '../../engine/message/word-model.js';
import { evaluateMessages } from '../messages/evaluate.js';

const rowsOf = (text, label, source) =>
  Array(12).fill({ text, wording: text, label, source, kind: 'bank', india: true });

function folderWith(t, files) {
  const folder = mkdtempSync(join(tmpdir(), 'message-data-'));
  t.after(() => rmSync(folder, { recursive: true }));
  for (const part of ['train', 'dev'])
    mkdirSync(join(folder, 'messages', part), { recursive: true });
  for (const [name, rows] of Object.entries(files)) {
    const lines = rows.map((row) => JSON.stringify(row)).join('\n');
    writeFileSync(join(folder, 'messages', `${name}.jsonl`), lines);
  }
  return folder;
}

test('the word model learns from train/, but not from the sources kept for thresholds', async (t) => {
  const folder = folderWith(t, {
    'train/messages': [
      ...rowsOf('zebra jumps Arun', 1, 'a'),
      ...rowsOf('otter swims', 0, 'b'),
      ...rowsOf('llama hums', 0, 'filtrix'),
    ],
  });
  const script = fileURLToPath(new URL('../messages/train.js', import.meta.url));
  execFileSync(process.execPath, [script, folder, '--out', folder]);
  const bytes = readFileSync(join(folder, 'weights.generated.js'));
  const { default: model } = await import(
    `data:text/javascript;base64,${bytes.toString('base64')}`
  );
  const marginOf = (word) => createWordScorer(model)([word], new Map());
  assert.ok(marginOf('zebra') > marginOf('otter'));
  assert.doesNotMatch(model.features, /llama|arun/);
});

test('evaluation counts a warning as an alarm, and a payment as none', (t) => {
  t.mock.method(console, 'log', () => {});
  const folder = folderWith(t, {
    'dev/messages': [...rowsOf('Challan.apk', 1), ...rowsOf('upi://pay?pa=a@ybl', 1)],
    'dev/from-lines': rowsOf('Paytm <a@kalpit.in>', 1),
  });
  const percents = evaluateMessages(folder).map(({ percent }) => percent);
  assert.deepEqual(percents, [50, 50, 0, 100]);
});
