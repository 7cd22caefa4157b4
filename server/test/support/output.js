/** Resolves to the match once `stream` has printed `pattern`. Rejects if `child` ends first. */
export function outputMatching(child, stream, pattern) {
  return new Promise((resolve, reject) => {
    let text = '';
    stream.on('data', function read(chunk) {
      text += chunk;
      const match = pattern.exec(text);
      if (!match) return;
      stream.off('data', read).resume();
      resolve(match);
    });
    child.once('error', reject);
    child.once('close', () => reject(new Error(`It ended without printing ${pattern}:\n${text}`)));
  });
}
