import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { readWhole } from '../../engine/input/read-input.js';
import { weighLinks } from '../../engine/message/links.js';
import { readWords } from '../../engine/message/read-words.js';
import { createWordScorer, featuresOf } from '../../engine/message/word-model.js';
import { observeWords } from '../../engine/signals/message.js';
import { fit } from './fit.js';
import { readMessageRows } from './rows.js';

// Their licences let them set thresholds, but not shape weights that we ship.
const FOR_THRESHOLDS_ONLY = new Set(['filtrix', 'pennywise']);
// The data's stand-in for every person's name.
const PLACEHOLDER = /\barun\b/gi;
const BUSINESS_WEIGHT = 12;
const FOLDS = 5;
// The share of all honest messages that may lie above each threshold.
const HONEST_ABOVE = { doubtFrom: 0.005, scamFrom: 0.0004, aloneFrom: 0 };

const messageIn = (text) => readWhole(text, 'share').message ?? { prose: '', links: [] };

function toExample({ wording, label, kind }) {
  const { words, cues } = readWords(messageIn(wording.replace(PLACEHOLDER, ' ')).prose);
  const weight = label === 0 && kind !== 'chat' ? BUSINESS_WEIGHT : 1;
  return { features: featuresOf(words, cues.keys()), label, weight };
}

const fitTo = (rows) =>
  fit(rows.filter(({ source }) => !FOR_THRESHOLDS_ONLY.has(source)).map(({ example }) => example));

/** Each honest message as it is seen by a model that was fitted without it. */
function observeHonest(rows) {
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isHeldOut = (row, at) => at % FOLDS === fold;
    const marginOf = createWordScorer(fitTo(rows.filter((row, at) => !isHeldOut(row, at))));
    return rows
      .filter((row, at) => isHeldOut(row, at) && row.label === 0)
      .map(({ text }) => messageIn(text))
      .map(({ prose, links }) => observeWords(prose, weighLinks(links).links, marginOf));
  });
}

function thresholdsFor(honest) {
  const cutAbove = (name, isCounted) => {
    const margins = honest
      .filter((seen) => seen?.found.length === 0 && isCounted(seen))
      .map(({ margin }) => margin)
      .sort((one, other) => other - one);
    const highestLeft = margins[Math.floor(HONEST_ABOVE[name] * honest.length)] ?? 0;
    return Math.floor(10 * highestLeft + 1) / 10;
  };
  return {
    doubtFrom: cutAbove('doubtFrom', ({ sendsAway }) => sendsAway),
    scamFrom: cutAbove('scamFrom', ({ sendsAway }) => sendsAway),
    aloneFrom: cutAbove('aloneFrom', ({ sendsAway }) => !sendsAway),
  };
}

function train(folder, { out }) {
  const rows = readMessageRows(folder, 'train', 'messages').map((row) => ({
    ...row,
    example: toExample(row),
  }));
  const model = { thresholds: thresholdsFor(observeHonest(rows)), ...fitTo(rows) };
  const text = `// Made by npm run train:messages.\nexport default ${JSON.stringify(model)};\n`;
  writeFileSync(join(out, 'weights.generated.js'), text);
  console.log(
    `${model.weights.length} weights in ${Buffer.byteLength(text)} bytes`,
    model.thresholds,
  );
}

program
  .description('Fits the word model and its thresholds on messages/train.')
  .argument('<folder>', 'the data folder')
  .option(
    '--out <folder>',
    'where to write it',
    fileURLToPath(new URL('../../engine/message', import.meta.url)),
  )
  .action(train)
  .parse();
