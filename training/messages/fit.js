// Logistic regression by full-batch AdaGrad, which gives the same weights on every run.

const FEWEST_MESSAGES = 3;
const ROUNDS = 300;
const RATE = 1;
const SHRINKAGE = 0.01;
const STEP = 0.05;

function vocabularyOf(examples) {
  const counts = new Map();
  for (const { features } of examples) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter((feature) => counts.get(feature) >= FEWEST_MESSAGES).sort();
}

/** Fits `{ features, label, weight }` examples, and gives what `createWordScorer` reads. */
export function fit(examples) {
  const vocabulary = vocabularyOf(examples);
  const indexOf = new Map(vocabulary.map((feature, at) => [feature, at]));
  const rows = examples.map(({ features, label, weight }) => ({
    indexes: [...features].filter((each) => indexOf.has(each)).map((each) => indexOf.get(each)),
    scale: 1 / Math.sqrt(features.size + 1),
    label,
    weight,
  }));

  const biasAt = vocabulary.length;
  const [weights, squares] = [new Float64Array(biasAt + 1), new Float64Array(biasAt + 1)];
  for (let round = 0; round < ROUNDS; round += 1) {
    const slopes = weights.map((weight, at) => (at === biasAt ? 0 : SHRINKAGE * weight));
    for (const { indexes, scale, label, weight } of rows) {
      const margin = weights[biasAt] + scale * indexes.reduce((sum, at) => sum + weights[at], 0);
      const error = weight * (1 / (1 + Math.exp(-margin)) - label);
      for (const at of indexes) slopes[at] += error * scale;
      slopes[biasAt] += error;
    }
    slopes.forEach((slope, at) => {
      squares[at] += slope * slope;
      weights[at] -= (RATE * slope) / (Math.sqrt(squares[at]) + 1e-9);
    });
  }

  const kept = vocabulary
    .map((feature, at) => [feature, Math.round(weights[at] / STEP)])
    .filter(([, steps]) => steps !== 0);
  return {
    bias: Number(weights[biasAt].toFixed(2)),
    step: STEP,
    features: kept.map(([feature]) => feature).join(' '),
    weights: kept.map(([, steps]) => steps),
  };
}
