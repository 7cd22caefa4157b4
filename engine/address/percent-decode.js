const ESCAPE_RUN = /(?:%[0-9a-f]{2})+/gi;

function decodeRun(run) {
  try {
    return decodeURIComponent(run);
  } catch {
    return run;
  }
}

/** Like decodeURIComponent, but leaves a broken escape as it is. */
export const percentDecode = (text) =>
  text.includes('%') ? text.replace(ESCAPE_RUN, decodeRun) : text;
