import { whenBackInTouch } from '@/lib/connection';

import { runScan } from './run-scan';
import { listPendingScanIds } from './scans.repository';

// The server can come back while the phone's connection stays the same, so the queue also polls.
const POLL_MS = 4000;

/** Finishes a user's pending scans, oldest first, until the function that it gives is called. */
export function runPendingQueue(userId) {
  let timer;
  let isDraining = false;
  let isStopped = false;

  async function drainUntilBlocked() {
    for (const id of await listPendingScanIds(userId)) {
      if (isStopped) break;
      const blocked = await runScan(userId, id, { isQueued: true });
      if (blocked) return blocked.retryAfterMs;
    }
    return 0;
  }

  async function drain() {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(timer);
    let retryAfterMs = 0;
    try {
      retryAfterMs = await drainUntilBlocked();
    } finally {
      isDraining = false;
      if (!isStopped) timer = setTimeout(drain, retryAfterMs || POLL_MS);
    }
  }

  const stopListening = whenBackInTouch(drain);
  drain();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
