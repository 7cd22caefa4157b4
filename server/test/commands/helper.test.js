import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkOffline } from '../../commands/check.js';
import { startHelper } from '../../commands/helper.js';
import { eventually } from '../support/eventually.js';

test('a helper thread answers each batch as the main thread would', async (t) => {
  const options = { as: 'share', language: 'ta', hasColors: true };
  const helper = startHelper(options);
  t.after(() => helper.stop());
  const batches = [
    ['Pay at http://sbi-kyc.example/login', 'hello'],
    ['https://www.wikipedia.org/'],
  ];

  let first;
  await eventually(() => (first = helper.take(batches[0])) !== undefined);
  assert.deepEqual(
    await Promise.all([first, helper.take(batches[1])]),
    await Promise.all(batches.map((inputs) => checkOffline(inputs, options))),
  );
});
