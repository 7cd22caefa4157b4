// Turns an address into rows of the weight table: hashed character n-grams, words and shapes.

export const SECTION = { subdomain: 0, name: 1, place: 2, path: 3, shape: 4 };
export const SECTION_COUNT = 5;

const HOST_BITS = 19;
const PATH_BITS = 17;
const SHAPE_BITS = 16;
const PATH_START = 2 ** HOST_BITS;
const SHAPE_START = PATH_START + 2 ** PATH_BITS;
export const ROW_COUNT = SHAPE_START + 2 ** SHAPE_BITS;

// Longer parts add time and no evidence.
const LONGEST_LABELS = 80;
const LONGEST_PATH = 80;
const LONGEST_QUERY = 40;

const PRIME = 0x01000193;
const SPREAD = 0x9e3779b1;
const DOT = 46;
const SEEDS = { gram: 0x2545f491, word: 0x1b873593, labels: 0x6c62272e, place: 0x52dce729 };

export const KIND = { other: 0, vowel: 1, consonant: 2, digit: 3, capital: 4, hyphen: 5, dot: 6 };
export const KIND_OF = Uint8Array.from({ length: 128 }, (_, code) => {
  const patterns = [/[aeiouy]/, /[a-z]/, /\d/, /[A-Z]/, /[-_]/, /\./, /\//];
  return patterns.findIndex((pattern) => pattern.test(String.fromCharCode(code))) + 1;
});

const rows = new Int32Array(2048);
const ends = new Int32Array(SECTION_COUNT);
const grams = { rows, ends };

const extend = (hash, code) => Math.imul(hash ^ code, PRIME);
const hostRow = (hash) => Math.imul(hash ^ (hash >>> 15), SPREAD) >>> (32 - HOST_BITS);
const pathRow = (hash) =>
  PATH_START + (Math.imul(hash ^ (hash >>> 15), SPREAD) >>> (32 - PATH_BITS));
const shapeRow = (hash) => SHAPE_START + (Math.imul(hash, SPREAD) >>> (32 - SHAPE_BITS));

function hashOf(text, seed) {
  let hash = seed;
  for (let at = 0; at < text.length; at++) hash = extend(hash, text.charCodeAt(at));
  return hash;
}

function addLabels(labels, section, from) {
  if (labels === '') return from;
  const length = Math.min(labels.length, LONGEST_LABELS);
  let count = from;
  let one = extend(SEEDS.gram, DOT);
  let two = 0;
  let three = 0;
  let four = 0;
  let five = 0;
  let word = SEEDS.word + section;
  for (let at = 0; at <= length; at++) {
    const code = at < length ? labels.charCodeAt(at) : DOT;
    if (at >= 4) rows[count++] = hostRow(extend(five, code));
    five = extend(four, code);
    four = extend(three, code);
    three = extend(two, code);
    two = extend(one, code);
    one = extend(SEEDS.gram, code);
    if (at >= 3) rows[count++] = hostRow(five);
    if (at >= 2) rows[count++] = hostRow(four);
    if (at >= 1) rows[count++] = hostRow(three);
    rows[count++] = hostRow(two);
    if (KIND_OF[code & 127] < KIND.hyphen) word = extend(word, code);
    else {
      rows[count++] = hostRow(word);
      word = SEEDS.word + section;
    }
  }
  return count;
}

function addPlace({ name, subdomain }, suffixId, from) {
  const suffix = extend(SEEDS.place, suffixId);
  rows[from] = hostRow(suffix);
  rows[from + 1] = hostRow(extend(suffix, 256 + Math.min(name.length, 24)));
  rows[from + 2] = hostRow(hashOf(subdomain, suffix + 1));
  rows[from + 3] = hostRow(hashOf(name, suffix + 2));
  return from + 4;
}

function addPathText(text, longest, from) {
  if (text === '') return from;
  const length = Math.min(text.length, longest);
  let count = from;
  let recent = 0;
  let word = SEEDS.word;
  for (let at = 0; at <= length; at++) {
    const written = at < length ? text.charCodeAt(at) & 127 : 0;
    const kind = KIND_OF[written];
    const code = kind === KIND.capital ? written + 32 : kind === KIND.digit ? 48 : written;
    recent = (recent << 8) | code;
    if (at >= 2) rows[count++] = pathRow(extend(SEEDS.gram, recent & 0xffffff));
    if (at >= 3) rows[count++] = pathRow(extend(SEEDS.labels, recent));
    if (kind !== KIND.other && kind < KIND.hyphen) word = extend(word, code);
    else if (word !== SEEDS.word) {
      rows[count++] = pathRow(word);
      word = SEEDS.word;
    }
  }
  return count;
}

function addShape(text, seed, from) {
  const length = Math.min(text.length, 40);
  let count = from;
  let recent = 0;
  let outline = seed;
  let last = -1;
  for (let at = 0; at < length; at++) {
    const kind = KIND_OF[text.charCodeAt(at) & 127];
    recent = ((recent << 3) | kind) & 0x3ffff;
    rows[count++] = shapeRow(recent ^ (seed << 18));
    const broad = kind === KIND.vowel ? KIND.consonant : kind;
    if (broad !== last) outline = extend(outline, broad);
    last = broad;
  }
  rows[count++] = shapeRow(outline);
  rows[count++] = shapeRow(extend(outline, 64 + length));
  return count;
}

/** The rows of each section end at `ends[section]`. The next call overwrites both arrays. */
export function gramsOf(parts, suffixId) {
  const { subdomain, name, path, query } = parts;
  ends[SECTION.subdomain] = addLabels(subdomain, SECTION.subdomain, 0);
  ends[SECTION.name] = addLabels(name, SECTION.name, ends[SECTION.subdomain]);
  ends[SECTION.place] = addPlace(parts, suffixId, ends[SECTION.name]);
  const pathEnd = addPathText(path, LONGEST_PATH, ends[SECTION.place]);
  ends[SECTION.path] = addPathText(query, LONGEST_QUERY, pathEnd);
  ends[SECTION.shape] = addShape(
    path,
    3,
    addShape(subdomain, 2, addShape(name, 1, ends[SECTION.path])),
  );
  return grams;
}
