import { setTimeout as sleep } from 'node:timers/promises';

import { createAnalyser } from '../../server/analysis/analyser.js';

/**
 * The spec's stand-in: the analyser's signature, with a score and a delay that a test can set.
 * Whatever is not set comes from the real engine, offline.
 */
export function createStandInScanService() {
  const engine = createAnalyser({ offline: true });
  const closing = new AbortController();
  let behaviour = {};

  return {
    /** What the service has been asked, as `{ type, target }`. */
    requests: [],

    /** Takes `{ score, delayMs, finalUrl, fails }`, and replaces what was set before. */
    behave(next) {
      behaviour = next;
    },

    async analyse({ type, target }) {
      const { score, delayMs = 0, finalUrl, fails } = behaviour;
      this.requests.push({ type, target });
      if (delayMs) await sleep(delayMs, null, { signal: closing.signal }).catch(() => {});
      if (fails) throw new Error('The stand-in was told to fail.');
      const judgement = await engine.analyse({ type, target });
      return {
        ...judgement,
        phishingScore: score ?? judgement.phishingScore,
        finalUrl: finalUrl ?? judgement.finalUrl,
      };
    },

    close() {
      closing.abort();
      return engine.close();
    },
  };
}
