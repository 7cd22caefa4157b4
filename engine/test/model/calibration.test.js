import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreFor } from '../../model/scorer.js';

test('the thresholds fall on the edges of the bands, and scores stay from 0 to 100', () => {
  const thresholds = { unknownFrom: -301, riskyFrom: 977 };
  const scores = [-99999, -302, -301, 976, 977, 99999].map((one) => scoreFor(one, thresholds));
  assert.deepEqual(scores, [0, 29, 30, 69, 70, 100]);
});
