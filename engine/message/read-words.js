import { findCues, withoutAdvice } from './cues.js';
import { wordsOf } from './words.js';

/** A message's `words` and `cues`, less any that only warn against scams, and whether it `advises`. */
export function readWords(prose, { heedsAdvice = true } = {}) {
  const all = wordsOf(prose);
  const cues = findCues(all.words);
  if (!heedsAdvice || !cues.has('advice')) return { words: all.words, cues, advises: false };
  const words = withoutAdvice(all, cues.get('advice'));
  return { words, cues: findCues(words), advises: true };
}
