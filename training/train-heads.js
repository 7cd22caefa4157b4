import { gramsOf, SECTION_COUNT } from '../engine/model/grams.js';
import * as heads from '../engine/model/heads.js';
import { LARGEST_WEIGHT, WEIGHT_ZERO_CODE } from '../engine/model/packing.js';
import { FOLDS } from './examples.js';
import { createRandom } from './random.js';

// Logistic regression by AdaGrad. One model is fitted for each fold, all in the same pass, and
// model `fold` sees every example but those of that fold.

const { CELL_COUNT, dampingOf } = heads;
const MAIN = { cellOf: heads.mainCellOf, sections: SECTION_COUNT, epochs: 3, benignWeight: 2 };
const POPULAR = {
  cellOf: heads.popularCellOf,
  sections: heads.POPULAR_SECTIONS,
  epochs: 2,
  benignWeight: 1,
};
const RATE = 0.35;
const BIAS_RATE = 0.002;
const FIRST_SQUARE = 0.01;
const NEGLIGIBLE_MISS = 0.003;
const WEIGHT_STEP = 0.07;

// A cell's numbers lie together: for each fold a weight, a sum of squared slopes, and a pace.
const MODELS = FOLDS;
const STRIDE = 3 * MODELS;
const SQUARE = MODELS;
const PACE = 2 * MODELS;

const cells = new Int32Array(2048);
const values = new Float64Array(2048);

/** Fills `cells` and `values` with an example's features, and returns their number. */
function readFeatures({ cellOf, sections }, { parts, suffixId }) {
  const { hashes, ends } = gramsOf(parts, suffixId);
  let at = 0;
  for (let section = 0; section < sections; section++) {
    const damping = dampingOf(ends[section] - at);
    for (; at < ends[section]; at++) {
      cells[at] = cellOf(hashes[at]) * STRIDE;
      values[at] = damping;
    }
  }
  return at;
}

/** A feature that leans to one class learns faster, as in Wang and Manning's NB-SVM. */
function setPaces(table, head, examples) {
  for (const example of examples) {
    const tally = example.label === 1 ? SQUARE : PACE;
    for (let at = readFeatures(head, example) - 1; at >= 0; at--) {
      for (let fold = 0; fold < MODELS; fold++) {
        if (fold !== example.fold) table[cells[at] + tally + fold] += example.weight;
      }
    }
  }
  for (let cell = 0; cell < table.length; cell += STRIDE) {
    for (let at = cell; at < cell + MODELS; at++) {
      const lean = Math.abs(Math.log((table[at + SQUARE] + 1) / (table[at + PACE] + 1)));
      table[at + PACE] = (RATE * (1 + lean)) / 2;
      table[at + SQUARE] = FIRST_SQUARE;
    }
  }
}

function learnFrom(table, biases, head, example) {
  const count = readFeatures(head, example);
  const weight = example.weight * (example.label === 0 ? head.benignWeight : 1);
  for (let fold = 0; fold < MODELS; fold++) {
    if (fold === example.fold) continue;
    let margin = biases[fold];
    for (let at = 0; at < count; at++) margin += table[cells[at] + fold] * values[at];
    const miss = 1 / (1 + Math.exp(-margin)) - example.label;
    if (Math.abs(miss) < NEGLIGIBLE_MISS) continue;
    biases[fold] -= BIAS_RATE * miss * weight;
    for (let at = 0; at < count; at++) {
      const cell = cells[at] + fold;
      const slope = miss * weight * values[at];
      table[cell + SQUARE] += slope * slope;
      table[cell] -= (table[cell + PACE] * slope) / Math.sqrt(table[cell + SQUARE]);
    }
  }
}

function fitHead(head, examples) {
  const table = new Float32Array(CELL_COUNT * STRIDE);
  const biases = new Float64Array(MODELS);
  const random = createRandom(3);
  setPaces(table, head, examples);
  for (let epoch = 0; epoch < head.epochs; epoch++) {
    for (const example of random.shuffle([...examples])) learnFrom(table, biases, head, example);
  }
  return table;
}

/** The mean of some folds' weights. The heads use different cells, so adding them mixes nothing. */
function pack([main, popular], folds) {
  const codes = Buffer.alloc(CELL_COUNT);
  for (let cell = 0; cell < codes.length; cell++) {
    let sum = 0;
    for (const fold of folds) sum += main[cell * STRIDE + fold] + popular[cell * STRIDE + fold];
    const steps = Math.round(sum / folds.length / WEIGHT_STEP);
    codes[cell] = WEIGHT_ZERO_CODE + Math.max(-LARGEST_WEIGHT, Math.min(LARGEST_WEIGHT, steps));
  }
  return codes.toString('latin1');
}

/** Weight tables: `heldOut[fold]` never saw that fold, and `average` is the one that ships. */
export function trainHeads(examples, popularExamples) {
  const tables = [fitHead(MAIN, examples), fitHead(POPULAR, [...examples, ...popularExamples])];
  const folds = [...Array(MODELS).keys()];
  return { heldOut: folds.map((fold) => pack(tables, [fold])), average: pack(tables, folds) };
}
