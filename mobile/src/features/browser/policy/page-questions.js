// Dialogs, uploads and downloads. The page waits for each `answer`.
import { fileKindOf, withoutInvisible } from '@engine';

import { block } from './blocking';
import { screen } from './place';
import { askingPlace, isSuspect, trustIn } from './trust';

/** One tap can rightly lead to a question, a file and a message. Opening a link counts as a tap. */
export const ASKS_PER_TOUCH = 3;
const LONGEST_DIALOG = 600;
const LONGEST_QUOTE = 140;

export function touched({ wasTouched, asksLeft }) {
  const isNews = !wasTouched || asksLeft < ASKS_PER_TOUCH;
  return isNews ? { wasTouched: true, hasTouched: true, asksLeft: ASKS_PER_TOUCH } : {};
}

const shortened = (text, longest) => (text.length > longest ? `${text.slice(0, longest)}…` : text);
const asLine = (text) => withoutInvisible(text.replace(/\s+/g, ' ')).trim();
const asLines = (text) => text.split(/\n+/).map(asLine).filter(Boolean).join('\n');

const accept = (question) => ({ answer: { question, isAccepted: true } });

function mayAsk(state, from) {
  const page = askingPlace(state);
  const isTrusted = trustIn(state, page) === 'trusted' && trustIn(state, from ?? page) !== 'risky';
  return isTrusted && !state.isUnnamed && state.asksLeft > 0;
}

function dialogAsked(state, question, from) {
  const page = askingPlace(state);
  const text = question.text ?? '';
  if (mayAsk(state, from) && !state.prompt) {
    const words = shortened(asLines(text.slice(0, LONGEST_DIALOG * 2)), LONGEST_DIALOG);
    const prompt = { kind: 'dialog', question, words, site: (from ?? page).name };
    return { prompt, asksLeft: state.asksLeft - 1 };
  }
  // "Enter your name" must not be lost, but a scam's words are not repeated in our own bar.
  const mayQuote = trustIn(state, page) !== 'risky' && !isSuspect(state, page);
  const words = mayQuote && shortened(asLine(text.slice(0, LONGEST_DIALOG)), LONGEST_QUOTE);
  return block(state, 'dialog', words ? { words } : undefined);
}

function filesAsked(state, question, from) {
  if (!mayAsk(state, from) || state.prompt) return block(state, 'files');
  // A chosen file is work that a second link must not throw away.
  return { ...accept(question), asksLeft: state.asksLeft - 1, hasTyped: true };
}

/** Refuses a file. Where it was the whole link, the reason takes the place of the page. */
export function refuseFile(state, what, place) {
  const refusal = block(state, what, place ? { place } : undefined);
  if (state.page) return refusal;
  return { blocked: refusal.blocked, failure: { kind: what, file: place }, isLoading: false };
}

function downloadAsked(state, question, file) {
  const { name = '', mimeType, canSave = true } = question;
  const isInstaller = fileKindOf(name, mimeType) ?? fileKindOf(file?.address.path ?? '');
  if (isInstaller) return refuseFile(state, 'install');
  if (!file || !canSave || !mayAsk(state, file)) return refuseFile(state, 'download', file);

  const saving = { ...accept(question), asksLeft: state.asksLeft - 1, destination: null };
  if (state.page) return { ...saving, savedFile: shortened(asLine(name), LONGEST_QUOTE) };
  return { ...saving, failure: { kind: 'saving', file }, isLoading: false };
}

export const downloadFailed = (state, { question }) =>
  refuseFile(state, 'unsaved', screen(question.url ?? ''));

const RULES = { files: filesAsked, download: downloadAsked };

/** `question.url` is the frame that asks, or the file. What is not accepted or put up is refused. */
export function pageAsked(state, { question }) {
  const rule = RULES[question.kind] ?? dialogAsked;
  const outcome = rule(state, question, screen(question.url ?? ''));
  return outcome.prompt ? outcome : { answer: { question, isAccepted: false }, ...outcome };
}
