import { styleText } from 'node:util';
import { defang, serverTexts, signalName } from '../../engine/index.js';
import { printable } from './terminal.js';

const LONGEST_ECHO = 200;
const LOOKS = {
  safe: { mark: '✓', style: ['bold', 'green'] },
  unknown: { mark: '?', style: ['bold'] },
  risky: { mark: '!', style: ['bold', 'red'] },
  unchecked: { mark: '-', style: ['bold', 'blue'] },
};

export const outcomeOf = (result) => result.verdict ?? 'unchecked';

export const formatJson = (result) => `${printable(JSON.stringify(result))}\n`;

function describeError({ input, message }) {
  return [input.length > LONGEST_ECHO ? `${input.slice(0, LONGEST_ECHO)}…` : input, message];
}

function describeVerdict({ verdict, target, finalUrl, reason, signals, phishingScore }, language) {
  const words = serverTexts(language).command;
  // Terminals make links clickable.
  const shown = verdict === 'risky' ? defang : String;
  const signalNames = signals.map((signal) => signalName(signal, language));
  return [
    shown(target),
    reason,
    finalUrl && finalUrl !== target && `${words.leadsTo}: ${shown(finalUrl)}`,
    `${words.score}: ${phishingScore}/100`,
    signals.length > 0 && `${words.signals}: ${signalNames.join(', ')}`,
  ].filter(Boolean);
}

export function formatForPeople(result, { language, hasColors }) {
  const outcome = outcomeOf(result);
  const { mark, style } = LOOKS[outcome];
  const badge = `${mark} ${serverTexts(language).command[outcome]}`;
  const lines = result.error ? describeError(result) : describeVerdict(result, language);
  const heading = hasColors ? styleText(style, badge, { validateStream: false }) : badge;
  return `${heading}  ${lines.map(printable).join('\n  ')}\n\n`;
}

export function formatTally(tally, language) {
  const words = serverTexts(language).command;
  return Object.entries(tally)
    .map(([outcome, count]) => `${words[outcome]}: ${count.toLocaleString('en-US')}`)
    .join(' · ');
}
