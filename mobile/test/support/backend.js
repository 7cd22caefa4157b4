import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

/**
 * Starts the real server with the stand-in scan service, and points the app at it. Each method
 * gives a promise. `env` holds the server's settings.
 */
export async function startBackend(env = {}) {
  const child = fork(require.resolve('./backend-process.mjs'), [JSON.stringify(env)]);
  const answers = new EventEmitter().setMaxListeners(0);
  child.on('message', ({ id, answer }) => answers.emit(id, answer));
  await once(answers, 'ready');

  let sent = 0;
  const remote =
    (order) =>
    async (...args) => {
      const id = `order-${(sent += 1)}`;
      child.send({ id, order, args });
      const [answer] = await once(answers, id);
      return answer;
    };

  const url = await remote('url')();
  process.env.EXPO_PUBLIC_API_URL = url;
  return {
    url,
    behave: remote('behave'),
    requests: remote('requests'),
    signIn: remote('signIn'),
    fillInSignInPage: remote('fillInSignInPage'),
    call: remote('call'),
    setLanguage: remote('setLanguage'),
    announce: remote('announce'),
    /**
     * Takes any number of `{ on, fault, after, thenAll }`. Once `after` of them have passed,
     * requests that start with `on`, such as 'GET /me', are `cut` off, or served and their reply
     * `lost`, or meet a `broken` proxy. Every later request meets the fault `thenAll`, if given.
     */
    disturb: remote('disturb'),
    putClockAhead: remote('putClockAhead'),
    stop: () => child.disconnect(),
  };
}
