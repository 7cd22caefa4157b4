import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { checkOffline } from '../../commands/check.js';
import { startHelpers } from '../../commands/helpers.js';
import { eventually } from '../support/eventually.js';

const skip = availableParallelism() < 2 && 'One core has no helpers';

test('a helper thread answers each batch as the main thread would', { skip }, async (t) => {
  const options = { as: 'share', language: 'ta', hasColors: true };
  const helpers = startHelpers(options);
  t.after(() => helpers.stop());
  const batches = [
    ['Pay at http://sbi-kyc.example/login', 'hello'],
    ['https://www.wikipedia.org/'],
  ];

  let first;
  await eventually(() => (first = helpers.take(batches[0])) !== undefined);
  assert.deepEqual(
    await Promise.all([first, helpers.take(batches[1])]),
    await Promise.all(batches.map((inputs) => checkOffline(inputs, options))),
  );
});
