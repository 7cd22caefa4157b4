export const KIND = {
  other: 0,
  vowel: 1,
  consonant: 2,
  digit: 3,
  capital: 4,
  hyphen: 5,
  dot: 6,
  slash: 7,
};
const PATTERNS = [/[aeiouy]/, /[a-z]/, /\d/, /[A-Z]/, /[-_]/, /\./, /\//];
const ASCII = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

/** The KIND of each ASCII code. A parsed address holds no other characters. */
export const KIND_OF = Uint8Array.from(
  ASCII.map((char) => PATTERNS.findIndex((pattern) => pattern.test(char)) + 1),
);

/** Each code in lower case, with every digit as 0: campaigns vary both from link to link. */
export const FOLDED = Uint8Array.from(
  ASCII.map((char) => char.toLowerCase().replace(/\d/, '0').charCodeAt(0)),
);

/** One step of the FNV-1a hash. */
export const extend = (hash, code) => Math.imul(hash ^ code, 0x01000193);
