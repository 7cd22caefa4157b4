export const TREE_DEPTH = 6;
export const TREE_SIZE = 2 ** TREE_DEPTH;
export const INPUT_BITS = 6;

/**
 * Sums complete binary trees over integer inputs. Each tree takes TREE_SIZE places in both arrays,
 * with its root at 1. A split is a threshold, shifted left over the number of the input it tests.
 */
export function createForest(packed) {
  const splits = Int32Array.from(packed.splits);
  const leaves = Int32Array.from(packed.leaves);
  return (inputs) => {
    let margin = 0;
    for (let tree = 0; tree < splits.length; tree += TREE_SIZE) {
      let node = 1;
      for (let depth = 0; depth < TREE_DEPTH; depth++) {
        const split = splits[tree + node];
        // The sign bit picks the child. A branch here would be mispredicted half of the time.
        node = 2 * node + (((split >> INPUT_BITS) - inputs[split & (2 ** INPUT_BITS - 1)]) >>> 31);
      }
      margin += leaves[tree + node - TREE_SIZE];
    }
    return margin;
  };
}
