const DEPTH = 6;
const SIZE = 2 ** DEPTH;
const INPUT_BITS = 6;
const INPUT_MASK = 2 ** INPUT_BITS - 1;

export const TREE_SIZE = SIZE;

/** A node that sends an address right when this input is above the threshold. */
export const packSplit = (input, threshold) => (threshold << INPUT_BITS) | input;

// The sign bit picks the child. A branch here would be mispredicted half of the time.
const childOf = (node, split, inputs) =>
  (node << 1) | (((split >> INPUT_BITS) - inputs[split & INPUT_MASK]) >>> 31);

/**
 * Sums an even number of complete binary trees over integer inputs. Each tree takes TREE_SIZE
 * places in both arrays, with its root at 1.
 */
export function marginOf({ splits, leaves }, inputs) {
  let margin = 0;
  // Two trees are walked side by side, so that the processor works on one while the other waits.
  for (let first = 0; first < splits.length; first += 2 * SIZE) {
    const second = first + SIZE;
    let inFirst = 1;
    let inSecond = 1;
    for (let depth = 0; depth < DEPTH; depth++) {
      inFirst = childOf(inFirst, splits[first + inFirst], inputs);
      inSecond = childOf(inSecond, splits[second + inSecond], inputs);
    }
    margin += leaves[first + inFirst - SIZE] + leaves[second + inSecond - SIZE];
  }
  return margin;
}
