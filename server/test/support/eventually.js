import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** For work that the server does in the background: resolves once `isDone()` holds. */
export async function eventually(isDone) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (performance.now() > giveUpAt) throw new Error(`This never came true: ${isDone}`);
    await sleep(20);
  }
}
