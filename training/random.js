import { scramble } from '../engine/model/packing.js';

/** A seeded stream of choices, so that training twice gives the same bytes. */
export function createRandom(seed) {
  let state = seed;
  const fraction = () => (scramble((state = (state + 0x9e3779b9) | 0)) >>> 0) / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    pick: (items) => items[below(items.length)],
    shuffle(items) {
      for (let at = items.length - 1; at > 0; at--) {
        const other = below(at + 1);
        [items[at], items[other]] = [items[other], items[at]];
      }
      return items;
    },
  };
}
