const REDRAW_MS = 200;

/**
 * Keeps `describe()` on the terminal's last line while results go to a file or a pipe. Results
 * that go to the terminal are their own progress.
 */
export function createProgress(describe) {
  const { stdout, stderr } = process;
  if (!stderr.isTTY || stdout.isTTY) return { update() {}, clear() {} };

  const draw = (text) => stderr.write(`\r\x1b[K${text}`);
  let nextDrawAt = 0;
  return {
    update() {
      if (performance.now() < nextDrawAt) return;
      nextDrawAt = performance.now() + REDRAW_MS;
      draw(describe());
    },
    clear: () => draw(''),
  };
}
