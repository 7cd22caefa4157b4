// Finds the ideas of locales/*/cues/message.js among a message's words, in all languages at once.
// Phrases are looked up by their first letters, since Hermes runs long patterns slowly.

import * as locales from '../../locales/index.js';
import { MARKS } from './words.js';

const KEY_LENGTH = 3;
// A warning against scams quotes them, but not from further away than this in one sentence.
const REACH_OF_ADVICE = 25;

let phrasesByKey = null;

function indexPhrases() {
  const index = new Map();
  const lists = [...Object.values(locales).map(({ messageCues }) => messageCues), MARKS];
  for (const [cue, list] of lists.flatMap(Object.entries)) {
    for (const written of list.split(/,\s+/)) {
      const phrase = written.endsWith('*') ? written.slice(0, -1) : `${written} `;
      const key = phrase.split(' ')[0].slice(0, KEY_LENGTH);
      if (!index.has(key)) index.set(key, []);
      index.get(key).push({ cue, phrase });
    }
  }
  return index;
}

/** For each cue that is found, the positions of the words at which it starts, in order. */
export function findCues(words) {
  phrasesByKey ??= indexPhrases();
  const line = `${words.join(' ')} `;
  const found = new Map();
  for (let at = 0, offset = 0; at < words.length; offset += words[at].length + 1, at += 1) {
    for (const { cue, phrase } of phrasesByKey.get(words[at].slice(0, KEY_LENGTH)) ?? []) {
      if (!line.startsWith(phrase, offset)) continue;
      if (!found.has(cue)) found.set(cue, []);
      found.get(cue).push(at);
    }
  }
  return found;
}

/** The words with those blanked that only warn against scams: "we never ask you to update KYC". */
export function withoutAdvice({ words, sentences }, adviceAt) {
  const kept = [...words];
  for (const at of adviceAt) {
    const last = Math.min(words.length - 1, at + REACH_OF_ADVICE);
    for (let other = Math.max(0, at - REACH_OF_ADVICE); other <= last; other += 1) {
      if (sentences[other] === sentences[at]) kept[other] = '';
    }
  }
  return kept;
}

/** Those of the ordered `positions` that have one of `others` within `reach` words, or have none. */
function filterByNeighbour(positions, others, reach, isWanted) {
  let next = 0;
  return positions.filter((at) => {
    while (next < others.length && others[next] < at - reach) next += 1;
    return (next < others.length && others[next] <= at + reach) === isWanted;
  });
}

function meetsOne(cues, pattern) {
  const [first, ...conditions] = pattern.split(' ');
  let positions = cues.get(first) ?? [];
  for (const condition of conditions) {
    if (positions.length === 0) break;
    const [cue, reach = Infinity] = condition.replace('-', '').split(':');
    positions = filterByNeighbour(positions, cues.get(cue) ?? [], +reach, condition[0] !== '-');
  }
  return positions.length > 0;
}

/**
 * Whether one of the patterns is met. In "harm account:8 -finished:12", the first cue must
 * have each of the others within so many words (anywhere, with no number) or, after a minus, not.
 */
export const meets = (cues, patterns) => patterns.some((pattern) => meetsOne(cues, pattern));
