import assert from 'node:assert/strict';
import { test } from 'node:test';
import { marginOf } from '../../engine/model/forest.js';
import { createRandom } from '../random.js';
import { trainForest } from '../train-forest.js';

test('the trees learn a rule that no single input tells, negative values included', () => {
  const random = createRandom(7);
  const examples = Array.from({ length: 3000 }, () => {
    const inputs = Int32Array.from({ length: 5 }, () => random.below(11) - 5);
    return { inputs, label: inputs[0] > -3 !== inputs[3] > 1 ? 1 : 0, weight: 1 };
  });
  const forest = trainForest(examples.slice(200));
  for (const { inputs, label } of examples.slice(0, 200)) {
    assert.equal(marginOf(forest, inputs) > 0, label === 1);
  }
});
