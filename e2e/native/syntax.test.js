import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { APP_DIR } from './support/expo.js';
import { isNativeSource, syntaxFaults } from './support/syntax.js';

const MODULES = path.join(APP_DIR, 'modules');
const sources = fs
  .readdirSync(MODULES, { recursive: true })
  .filter((file) => isNativeSource(file) && !file.split(path.sep).includes('build'));

test('there are sources in both languages, and a broken one is noticed', async () => {
  assert.deepEqual(new Set(sources.map(path.extname)), new Set(['.kt', '.swift']));
  assert.notDeepEqual(await syntaxFaults('a.kt', 'class A { fun b( }'), []);
  assert.notDeepEqual(await syntaxFaults('a.swift', 'class A { func b( }'), []);
  const objC = '@implementation A\n#if TARGET_OS_IOS\n- (void)b { [self c]; }\n#endif\n@end';
  assert.deepEqual(await syntaxFaults('a.m', objC), []);
  assert.notDeepEqual(await syntaxFaults('a.m', objC.replace('c]', 'c')), []);
});

for (const file of sources) {
  test(`${path.basename(file)} parses`, async () => {
    const source = fs.readFileSync(path.join(MODULES, file), 'utf8');
    assert.deepEqual(await syntaxFaults(file, source), []);
  });
}
