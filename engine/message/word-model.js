// Logistic regression on a message's words, pairs of words and cues. docs/messages.md has the method.

import { MARKS } from './words.js';

// Much of the training text was lemmatised, so endings and helper verbs would give its source away.
const STEM_LENGTH = 5;
const HELPERS = new Set(
  'a an the be is are was were been being am has have had do does did s ve re'.split(' '),
);
const ENDING = /(?:ing|ed|s)$/;
// A long text is read in parts of about a text message's size, as the model has seen no other.
const WORDS_IN_PART = 70;

const stemOf = (word) => (word.length > 4 ? word.replace(ENDING, '') : word).slice(0, STEM_LENGTH);
const isTelling = (word) => word !== '' && word[0] !== MARKS.number && !HELPERS.has(word);

/** The features of the words from `start` on, as far as one part goes. */
export function featuresOf(words, cues, start = 0) {
  const end = start + WORDS_IN_PART;
  const features = new Set();
  let previous = '';
  for (const word of words.slice(start, end)) {
    if (!isTelling(word)) continue;
    const stem = stemOf(word);
    features.add(stem);
    if (previous !== '') features.add(`${previous}_${stem}`);
    previous = stem;
  }
  for (const cue of cues) features.add(`:${cue}`);
  return features;
}

/** Makes the function from a message's words and cues to its margin: higher is more like a scam. */
export function createWordScorer({ bias, features, weights, step }) {
  let weightOf = null;
  return (words, cues) => {
    weightOf ??= new Map(features.split(' ').map((feature, at) => [feature, weights[at] * step]));
    const cuesByPart = [];
    for (const [cue, positions] of cues) {
      for (const at of positions)
        (cuesByPart[Math.floor(at / WORDS_IN_PART)] ??= new Set()).add(cue);
    }
    let highest = -Infinity;
    for (let start = 0; start < words.length; start += WORDS_IN_PART) {
      const part = featuresOf(words, cuesByPart[start / WORDS_IN_PART] ?? [], start);
      let sum = 0;
      for (const feature of part) sum += weightOf.get(feature) ?? 0;
      highest = Math.max(highest, bias + sum / Math.sqrt(part.size + 1));
    }
    return highest;
  };
}
