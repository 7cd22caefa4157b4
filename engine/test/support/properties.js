import fc from 'fast-check';

/** Checks a property on the same inputs every run. */
export const holdsFor = (...parts) => fc.assert(fc.property(...parts), { seed: 20, numRuns: 500 });

const PIECES =
  `https:// http: hxxp:// www. a sbi .com .in . [.] (at) @ / \\ ? # = & % %2F : :80 [ ] ( ) < >
  " _ * - xn-- ಕ ्  а 。 । 😀 \ud800 \u200b \u200d \u202e upi://pay?pa= WIFI:S: mailto: 0x7f 1 ;`
    .split(/[ \n]+/)
    .concat(' ', '\n', '\t');

/** Text built from the pieces that links, senders and codes are made of. */
export const awkwardText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 14, size: 'max' })
  .map((pieces) => pieces.join(''));
