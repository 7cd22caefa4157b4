import { AppState } from 'react-native';

import { ApiError } from './api-client';
import { whenBackInTouch } from './connection';
import { reportError } from './crash-reports';

const RETRY_MS = 15_000;

/** Gives what `step` threw, or null. A server out of reach is no fault of the app's. */
async function failureOf(step) {
  try {
    await step();
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error);
    return error;
  }
}

/**
 * Runs `steps` in order: now, whenever the phone is back in touch, and every `everyMs` while the
 * app is open. A step that fails holds up no other, and brings the next run forward, unless the
 * server said when to come back. Runs never overlap. Gives `{ runNow, stop }`.
 */
export function repeatWhileOpen(steps, everyMs) {
  let timer;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  async function runNow() {
    isWantedAgain = isRunning;
    if (isRunning || isStopped) return;
    isRunning = true;
    clearTimeout(timer);
    let pause = everyMs;
    for (const step of steps) {
      const failure = isStopped ? null : await failureOf(step);
      if (failure) pause = failure.retryAfterMs || Math.min(everyMs, RETRY_MS);
    }
    isRunning = false;
    if (isWantedAgain) runNow();
    else if (!isStopped) timer = setTimeout(runIfOpen, pause);
  }

  function runIfOpen() {
    if (AppState.currentState !== 'background') runNow();
  }

  const stopListening = whenBackInTouch(runNow);
  runNow();

  return {
    runNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopListening();
    },
  };
}
