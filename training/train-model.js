import { marginOf } from '../engine/model/forest.js';
import { measure } from '../engine/model/measure.js';
import { createSuffixes } from '../engine/model/suffixes.js';
import { countSuffixes } from './count-suffixes.js';
import { everydayRows } from './everyday-links.js';
import { labelledExamples, popularExamples } from './examples.js';
import { trainForest } from './train-forest.js';
import { trainHeads } from './train-heads.js';

/**
 * Fits the linear heads, then trees over their held-out scores. Returns the `model`, which has no
 * thresholds yet, and the real rows as `heldOut`, each with the margin from a model that never saw
 * its site.
 */
export function trainModel(rows, popular, knownNames) {
  const real = labelledExamples(rows, knownNames);
  const examples = [...real, ...labelledExamples(everydayRows(real), knownNames)];
  const popularHosts = popularExamples(popular, knownNames);

  const suffixes = countSuffixes(real, popularHosts);
  const suffixOf = createSuffixes(suffixes);
  for (const example of [...examples, ...popularHosts]) {
    example.suffixId = suffixOf(example.parts).id;
  }

  const heads = trainHeads(examples, popularHosts);
  const tablesWithout = heads.heldOut.map((weights, fold) => ({
    knownNames,
    weights,
    suffixOf: createSuffixes(countSuffixes(real, popularHosts, fold)),
  }));
  for (const example of examples) {
    example.inputs = measure(example.parts, tablesWithout[example.fold]).slice();
  }

  // The shipped forest is the mean of two, each grown on the sites that the other one scores here.
  const forests = [0, 1].map((half) => trainForest(examples.filter((one) => one.half !== half)));
  for (const example of real) example.margin = 2 * marginOf(forests[example.half], example.inputs);
  const forest = {
    splits: forests.flatMap(({ splits }) => splits),
    leaves: forests.flatMap(({ leaves }) => leaves),
  };
  return { model: { suffixes, forest, weights: heads.average }, heldOut: real };
}
