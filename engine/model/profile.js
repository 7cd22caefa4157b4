import * as characters from './characters.js';

// V8 reloads an imported name at each use, but compiles a local constant into the loop.
const { extend, FOLDED, KIND, KIND_OF } = characters;

const LONGEST_PROFILED = 100;

export const createProfile = () => ({
  counts: new Int32Array(Object.keys(KIND).length),
  hashes: new Int32Array(3),
});

/**
 * Three views of a text, from fine to coarse. For `Pay-24x`, the spelling is `pay-00x`, the pattern
 * `Aaa-00a` and the outline `Aa-0a`.
 */
export const VIEW = { spelling: 0, pattern: 1, outline: 2 };

/** Fills a profile with the count of each KIND of character and the hash of each VIEW. */
export function fillProfile({ counts, hashes }, text) {
  for (let kind = 0; kind < counts.length; kind++) counts[kind] = 0;
  const length = Math.min(text.length, LONGEST_PROFILED);
  let spelling = 1;
  let pattern = 2;
  let outline = 3;
  let last = -1;
  for (let at = 0; at < length; at++) {
    const code = text.charCodeAt(at) & 127;
    const kind = KIND_OF[code];
    const broadKind = kind === KIND.vowel ? KIND.consonant : kind;
    counts[kind]++;
    spelling = extend(spelling, FOLDED[code]);
    pattern = extend(pattern, broadKind);
    if (broadKind !== last) outline = extend(outline, broadKind);
    last = broadKind;
  }
  hashes[VIEW.spelling] = spelling;
  hashes[VIEW.pattern] = pattern;
  hashes[VIEW.outline] = outline;
}
