import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { scratchFolder } from '../support/databases.js';

const COMPILED = new URL('../../commands/compiled.js', import.meta.url);

test('a compiled module is kept, and never outlives a change to its sources', async () => {
  const [sources, cache] = [scratchFolder(), scratchFolder()];
  const entry = join(sources, 'entry.mjs');
  writeFileSync(entry, "export { verdict } from './rule.mjs';");
  const setRule = (text) =>
    writeFileSync(join(sources, 'rule.mjs'), `export const verdict = '${text}';`);

  async function verdict() {
    const script = `
      const { importCompiled } = await import('${COMPILED}');
      const { verdict } = await importCompiled('${pathToFileURL(entry)}', ${JSON.stringify(cache)});
      process.stdout.write(verdict);`;
    const args = ['--input-type=module', '--eval', script];
    return (await promisify(execFile)(process.execPath, args)).stdout;
  }

  setRule('first');
  assert.deepEqual([await verdict(), await verdict()], ['first', 'first']);
  const [kept, ...others] = readdirSync(cache);
  assert.deepEqual(others, []);
  setRule('later');
  assert.equal(await verdict(), 'later');
  writeFileSync(join(cache, kept), 'cut short');
  assert.equal(await verdict(), 'later');
});
