/** The promise's result, or undefined if it takes longer than `milliseconds`. */
export function within(milliseconds, promise) {
  let timer;
  const timeUp = new Promise((resolve) => {
    timer = setTimeout(resolve, Math.max(0, milliseconds));
  });
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}
