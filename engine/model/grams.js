import * as characters from './characters.js';
import { createProfile, fillProfile, VIEW } from './profile.js';

// Turns an address into hashed features: character n-grams, words, shapes and pairs of its parts.

// V8 reloads an imported name at each use, but compiles a local constant into the loop.
const { extend, FOLDED, KIND, KIND_OF } = characters;

export const SECTION = { subdomain: 0, name: 1, pairs: 2, path: 3, shape: 4 };
export const SECTION_COUNT = 5;

// Longer parts add time and no evidence.
const LONGEST = { labels: 64, path: 72, shape: 32 };
const SEED = { host: 0x2545f491, path: 0x6c62272e, word: 0x1b873593, pair: 0x52dce729 };
const DOT = 46;

const hashes = new Int32Array(2048);
const ends = new Int32Array(SECTION_COUNT);
const profiles = { subdomain: createProfile(), name: createProfile(), path: createProfile() };
const grams = { hashes, ends, profiles };

// Each function below writes its hashes at `from`, and returns where the next may write.

/** The 2- to 6-grams and the words of host labels, with a dot at each end. */
function addLabels(labels, section, from) {
  if (labels === '') return from;
  const length = Math.min(labels.length, LONGEST.labels);
  const wordSeed = SEED.word + (section << 8);
  let count = from;
  let one = extend(SEED.host, DOT);
  let two = 0;
  let three = 0;
  let four = 0;
  let five = 0;
  let word = wordSeed;
  for (let at = 0; at <= length; at++) {
    const code = at < length ? FOLDED[labels.charCodeAt(at) & 127] : DOT;
    if (at >= 4) hashes[count++] = extend(five, code);
    five = extend(four, code);
    four = extend(three, code);
    three = extend(two, code);
    two = extend(one, code);
    one = extend(SEED.host, code);
    if (at >= 3) hashes[count++] = five;
    if (at >= 2) hashes[count++] = four;
    if (at >= 1) hashes[count++] = three;
    hashes[count++] = two;
    if (KIND_OF[code] < KIND.hyphen) word = extend(word, code);
    else {
      hashes[count++] = word;
      word = wordSeed;
    }
  }
  return count;
}

/** The 3- and 5-grams and the words of a path. */
function addPath(text, from) {
  if (text === '') return from;
  const length = Math.min(text.length, LONGEST.path);
  let count = from;
  let lastFour = 0;
  let word = SEED.path;
  for (let at = 0; at <= length; at++) {
    const code = at < length ? FOLDED[text.charCodeAt(at) & 127] : 0;
    if (at >= 4) hashes[count++] = extend(extend(SEED.path, lastFour), code);
    lastFour = ((lastFour << 7) & 0xfffffff) | code;
    if (at >= 2) hashes[count++] = extend(SEED.word, lastFour & 0x1fffff);
    const kind = KIND_OF[code];
    if (kind !== KIND.other && kind < KIND.hyphen) word = extend(word, code);
    else if (word !== SEED.path) {
      hashes[count++] = word;
      word = SEED.path;
    }
  }
  return count;
}

/** Each run of six kinds of character, which tells words from generated strings. */
function addShape(text, section, from) {
  const length = Math.min(text.length, LONGEST.shape);
  let lastSix = 0;
  for (let at = 0; at < length; at++) {
    lastSix = ((lastSix << 3) | KIND_OF[text.charCodeAt(at) & 127]) & 0x3ffff;
    hashes[from + at] = extend(SEED.pair, lastSix | (section << 18));
  }
  return from + length;
}

function addPair(first, second, at) {
  // Seeding with the place in the section gives each kind of pair its own weights.
  const kind = extend(SEED.pair, ~(at - ends[SECTION.name]));
  hashes[at] = extend(extend(kind, first) >>> 1, second);
  return at + 1;
}

const threeFrom = (text, start) =>
  (text.charCodeAt(start) << 14) | (text.charCodeAt(start + 1) << 7) | text.charCodeAt(start + 2);

/** Whole parts, alone and in pairs: a kit leaves the same combination on every site it runs on. */
function addPairs({ name: nameText }, suffix, from) {
  const { spelling, pattern, outline } = VIEW;
  const subdomain = profiles.subdomain.hashes;
  const name = profiles.name.hashes;
  const path = profiles.path.hashes;
  const hasEnds = nameText.length >= 3;
  let at = addPair(suffix, 0, from);
  at = addPair(suffix, nameText.length, at);
  at = addPair(suffix, hasEnds ? threeFrom(nameText, 0) : 0, at);
  at = addPair(suffix, hasEnds ? threeFrom(nameText, nameText.length - 3) : 0, at);
  at = addPair(suffix, name[pattern], at);
  at = addPair(suffix, name[outline], at);
  at = addPair(suffix, subdomain[spelling], at);
  at = addPair(suffix, subdomain[pattern], at);
  at = addPair(suffix, path[spelling], at);
  at = addPair(suffix, path[outline], at);
  at = addPair(extend(suffix, subdomain[pattern]), name[pattern], at);
  at = addPair(extend(path[outline], subdomain[outline]), name[outline], at);
  at = addPair(subdomain[spelling], path[spelling], at);
  at = addPair(subdomain[spelling], 0, at);
  at = addPair(subdomain[outline], 0, at);
  at = addPair(name[pattern], 0, at);
  at = addPair(path[spelling], 0, at);
  at = addPair(path[pattern], 0, at);
  return addPair(path[outline], 0, at);
}

/** The hashes of each section end at `ends[section]`. The next call overwrites the result. */
export function gramsOf(parts, suffixId) {
  const { subdomain, name, path } = parts;
  fillProfile(profiles.subdomain, subdomain);
  fillProfile(profiles.name, name);
  fillProfile(profiles.path, path);
  let at = 0;
  ends[SECTION.subdomain] = at = addLabels(subdomain, SECTION.subdomain, at);
  ends[SECTION.name] = at = addLabels(name, SECTION.name, at);
  ends[SECTION.pairs] = at = addPairs(parts, suffixId, at);
  ends[SECTION.path] = at = addPath(path, at);
  at = addShape(subdomain, SECTION.subdomain, at);
  at = addShape(name, SECTION.name, at);
  ends[SECTION.shape] = addShape(path, SECTION.path, at);
  return grams;
}
