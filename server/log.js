/** One JSON line on standard error. Callers pass no address, email or token. */
function log(event, details) {
  console.error(JSON.stringify({ time: new Date().toISOString(), event, ...details }));
}

/** Logs an error's kind and place. Its message is left out, since messages quote their input. */
export function logError(event, error, details) {
  const messageLines = String(error?.message).split('\n').length;
  const frames = String(error?.stack).split('\n').slice(messageLines);
  log(event, {
    ...details,
    error: error?.name,
    code: error?.code ?? error?.cause?.code,
    at: frames.filter((frame) => frame.startsWith('    at ')).map((frame) => frame.slice(7)),
  });
}
