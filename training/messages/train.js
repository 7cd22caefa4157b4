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
const HONEST_ABOVE = { supportsFrom: 0.007, doubtFrom: 0.002, scamFrom: 0.0005, aloneFrom: 0 };
// The share of scams with an unfamiliar link that may lie below `unlistedFrom`.
const SCAMS_BELOW = 0.01;

const messageIn = (text) => readWhole(text, 'share').message ?? { prose: '', links: [] };

function toExample({ wording, label, kind }) {
  const { words, cues } = readWords(messageIn(wording.replace(PLACEHOLDER, ' ')).prose);
  const weight = label === 0 && kind !== 'chat' ? BUSINESS_WEIGHT : 1;
  return { features: featuresOf(words, cues.keys()), label, weight };
}

const fitTo = (rows) =>
  fit(rows.filter(({ source }) => !FOR_THRESHOLDS_ONLY.has(source)).map(({ example }) => example));

/** Each message as it is seen by a model that was fitted without it. */
function observeAll(rows) {
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const isHeldOut = (row, at) => at % FOLDS === fold;
    const marginOf = createWordScorer(fitTo(rows.filter((row, at) => !isHeldOut(row, at))));
    return rows.filter(isHeldOut).map(({ text, label }) => {
      const { prose, links } = messageIn(text);
      return { label, ...observeWords(prose, weighLinks(links).links, marginOf) };
    });
  });
}

/** Highest first, of the messages in which no rule found a tactic. */
const marginsOf = (observed) =>
  observed
    .filter(({ found }) => found?.length === 0)
    .map(({ margin }) => margin)
    .sort((one, other) => other - one);

function thresholdsFor(observed) {
  const honest = observed.filter(({ label }) => label === 0);
  const cutAbove = (name, sendsAway) => {
    const margins = marginsOf(honest.filter((seen) => seen.sendsAway === sendsAway));
    const highestLeft = margins[Math.floor(HONEST_ABOVE[name] * honest.length)] ?? 0;
    return Math.floor(10 * highestLeft + 1) / 10;
  };
  const linked = observed.filter(({ label, strangers }) => label === 1 && strangers?.length > 0);
  const lowestKept = marginsOf(linked).at(-1 - Math.floor(SCAMS_BELOW * linked.length)) ?? 0;
  return {
    unlistedFrom: Math.floor(10 * lowestKept) / 10,
    supportsFrom: cutAbove('supportsFrom', true),
    doubtFrom: cutAbove('doubtFrom', true),
    scamFrom: cutAbove('scamFrom', true),
    aloneFrom: cutAbove('aloneFrom', false),
  };
}

function train(folder, { out }) {
  const rows = readMessageRows(folder, 'train', 'messages').map((row) => ({
    ...row,
    example: toExample(row),
  }));
  const model = { thresholds: thresholdsFor(observeAll(rows)), ...fitTo(rows) };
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
