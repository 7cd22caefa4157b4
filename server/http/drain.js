import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Refusal } from './refusal.js';

// Long enough for a check that has just begun to use all of its time.
const LONGEST_WAIT_MS = 12_000;

/** Makes `app.close()` turn new requests away and wait for those under way. */
export function drainOnClose(app) {
  const requests = new EventEmitter();
  let underWay = 0;
  let isClosing = false;

  function finishRequest() {
    underWay -= 1;
    if (underWay === 0) requests.emit('drained');
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (isClosing) {
      done(new Refusal(503, 'shutting-down', 'The server is restarting.', { retryAfter: 2 }));
      return;
    }
    underWay += 1;
    reply.raw.once('close', finishRequest);
    done();
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    if (underWay === 0) return;
    await Promise.race([
      once(requests, 'drained'),
      setTimeout(LONGEST_WAIT_MS, undefined, { ref: false }),
    ]);
  });
}
