import { packSplit, TREE_SIZE } from '../engine/model/forest.js';
import { createRandom } from './random.js';

// Gradient-boosted trees for logistic loss, grown on histograms.

const MARGIN_UNIT = 256;
const BINS = 128;
const NEVER = 2 ** 16;
const SETTINGS = { trees: 100, rate: 0.13, ridge: 20, inputShare: 0.6, leastCurvature: 3 };

/** Replaces each value by its quantile bin. `edges[input][bin]` is the bin's largest value. */
function binInputs(examples) {
  const width = examples[0].inputs.length;
  const bins = new Uint8Array(examples.length * width);
  const edges = Array.from({ length: width }, (_, input) => {
    const sorted = Int32Array.from(examples, ({ inputs }) => inputs[input]).sort();
    const quantile = (bin) => sorted[Math.ceil(((bin + 1) * sorted.length) / BINS) - 1];
    const distinct = [...new Set(sorted)];
    const tops =
      distinct.length <= BINS
        ? distinct
        : [...new Set(Array.from({ length: BINS }, (_, bin) => quantile(bin)))];
    const binOf = new Map(distinct.map((value) => [value, tops.findIndex((top) => top >= value)]));
    examples.forEach(({ inputs }, at) => (bins[at * width + input] = binOf.get(inputs[input])));
    return tops;
  });
  return { width, bins, edges };
}

function histogramOf({ width, bins, slopes, curvatures, chosen }, members) {
  const histogram = new Float64Array(chosen.length * BINS * 2);
  for (let at = 0; at < members.length; at++) {
    const example = members[at];
    const slope = slopes[example];
    const curvature = curvatures[example];
    for (let column = 0; column < chosen.length; column++) {
      const cell = (column * BINS + bins[example * width + chosen[column]]) * 2;
      histogram[cell] += slope;
      histogram[cell + 1] += curvature;
    }
  }
  return histogram;
}

function totalsOf(histogram) {
  const totals = { slope: 0, curvature: 0 };
  for (let bin = 0; bin < BINS; bin++) {
    totals.slope += histogram[bin * 2];
    totals.curvature += histogram[bin * 2 + 1];
  }
  return totals;
}

const gainOf = (slope, curvature) => (slope * slope) / (curvature + SETTINGS.ridge);

function bestSplit({ chosen, edges }, histogram) {
  const total = totalsOf(histogram);
  let best = null;
  let bestGain = gainOf(total.slope, total.curvature);
  chosen.forEach((input, column) => {
    let slope = 0;
    let curvature = 0;
    for (let bin = 0; bin < edges[input].length - 1; bin++) {
      slope += histogram[(column * BINS + bin) * 2];
      curvature += histogram[(column * BINS + bin) * 2 + 1];
      const restSlope = total.slope - slope;
      const restCurvature = total.curvature - curvature;
      if (Math.min(curvature, restCurvature) < SETTINGS.leastCurvature) continue;
      const gain = gainOf(slope, curvature) + gainOf(restSlope, restCurvature);
      if (gain > bestGain) [best, bestGain] = [{ input, bin }, gain];
    }
  });
  return best;
}

/** Reorders the members in place and returns those left and right of the split. */
function partition({ bins, width }, members, { input, bin }) {
  let leftCount = 0;
  const right = new Int32Array(members.length);
  for (let at = 0; at < members.length; at++) {
    const example = members[at];
    if (bins[example * width + input] <= bin) members[leftCount++] = example;
    else right[at - leftCount] = example;
  }
  members.set(right.subarray(0, members.length - leftCount), leftCount);
  return [members.subarray(0, leftCount), members.subarray(leftCount)];
}

function grow(state, tree, node, members, histogram) {
  const split = node < TREE_SIZE && bestSplit(state, histogram);
  if (!split) {
    const { slope, curvature } = totalsOf(histogram);
    const leaf = Math.round((-slope / (curvature + SETTINGS.ridge)) * SETTINGS.rate * MARGIN_UNIT);
    let leftmost = node;
    for (; leftmost < TREE_SIZE; leftmost *= 2) tree.splits[leftmost] = packSplit(0, NEVER);
    tree.leaves[leftmost - TREE_SIZE] = leaf;
    for (const example of members) state.margins[example] += leaf;
    return;
  }
  tree.splits[node] = packSplit(split.input, state.edges[split.input][split.bin]);
  const sides = partition(state, members, split);
  const smaller = sides[0].length <= sides[1].length ? 0 : 1;
  const counted = histogramOf(state, sides[smaller]);
  for (let cell = 0; cell < counted.length; cell++) histogram[cell] -= counted[cell];
  sides.forEach((ofSide, side) => {
    grow(state, tree, 2 * node + side, ofSide, side === smaller ? counted : histogram);
  });
}

/** Fits `{ inputs, label, weight }` examples, for `marginOf`. */
export function trainForest(examples) {
  const random = createRandom(1);
  const labels = Uint8Array.from(examples, ({ label }) => label);
  const weights = Float32Array.from(examples, ({ weight }) => weight);
  const [margins, slopes, curvatures] = [0, 0, 0].map(() => new Float32Array(examples.length));
  const state = { ...binInputs(examples), margins, slopes, curvatures, chosen: null };
  const forest = { splits: [], leaves: [] };
  for (let round = 0; round < SETTINGS.trees; round++) {
    const members = new Int32Array(examples.length);
    for (let at = 0; at < members.length; at++) {
      const chance = 1 / (1 + Math.exp(-margins[at] / MARGIN_UNIT));
      slopes[at] = weights[at] * (chance - labels[at]);
      curvatures[at] = weights[at] * chance * (1 - chance);
      members[at] = at;
    }
    const inputs = random.shuffle([...state.edges.keys()]);
    state.chosen = Int32Array.from(inputs.slice(0, inputs.length * SETTINGS.inputShare)).sort();
    const tree = { splits: new Int32Array(TREE_SIZE), leaves: new Int32Array(TREE_SIZE) };
    grow(state, tree, 1, members, histogramOf(state, members));
    forest.splits.push(...tree.splits);
    forest.leaves.push(...tree.leaves);
  }
  return forest;
}
