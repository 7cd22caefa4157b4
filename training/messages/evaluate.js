import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isAlarm, verdictFor } from '../../engine/index.js';
import { examine, judgeEmail, judgeLink, withEvidence } from '../../engine/judge.js';
import { figuresOf, printFigures } from '../figures.js';
import { isIndianBusiness, readMessageRows } from './rows.js';

/** What the app would say offline. A warning other than a payment counts as Risky. */
function outcomeOf(text, entry) {
  const { type, target, evidence, warning } = examine(text, entry);
  if (type === undefined) return { verdict: warning && isAlarm(warning) ? 'risky' : 'none' };
  const judgement = withEvidence((type === 'url' ? judgeLink : judgeEmail)(target), evidence);
  return { verdict: verdictFor(judgement.phishingScore), hasLink: type === 'url' };
}

const isScam = ({ label, isSender }) => label === 1 && !isSender;

const FIGURES = [
  { label: 'Scams with an alarm', of: isScam, verdict: 'risky', atLeast: 70 },
  {
    label: 'Indian scams with an alarm',
    of: (row) => isScam(row) && row.india,
    verdict: 'risky',
    atLeast: 80,
  },
  { label: 'Scams called Safe', of: isScam, verdict: 'safe', atMost: 1 },
  {
    label: 'Honest Indian business with an alarm',
    of: isIndianBusiness,
    verdict: 'risky',
    atMost: 0.7,
  },
  {
    label: 'Those with a link called Safe',
    of: (row) => isIndianBusiness(row) && row.hasLink,
    verdict: 'safe',
    atLeast: 35,
  },
  {
    label: 'Phishing From lines called Risky',
    of: ({ label, isSender }) => label === 1 && isSender,
    verdict: 'risky',
    atLeast: 30,
  },
  {
    label: 'Honest From lines called Risky',
    of: ({ label, isSender }) => label === 0 && isSender,
    verdict: 'risky',
    atMost: 10,
  },
];

const judgedMessages = (folder) => [
  ...readMessageRows(folder, 'dev', 'messages').map((row) => ({
    ...row,
    ...outcomeOf(row.text, 'share'),
  })),
  ...readMessageRows(folder, 'dev', 'from-lines').map((row) => ({
    ...row,
    ...outcomeOf(row.text, 'email'),
    isSender: true,
  })),
];

/** Prints and gives the figures for messages/dev, if the data folder has messages. */
export function evaluateMessages(folder) {
  if (!existsSync(join(folder, 'messages'))) return [];
  const figures = figuresOf(judgedMessages(folder), FIGURES);
  printFigures('Messages and From lines on messages/dev, offline', figures, { withLimits: true });
  return figures;
}
