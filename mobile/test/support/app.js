// The router takes a second to load, so a test that draws no screen imports ./phone alone.
import path from 'node:path';

import { renderRouter } from 'expo-router/testing-library';

export * from './phone';

const ROUTES = path.relative(process.cwd(), path.join(__dirname, '../../app'));

/** Mounts the whole app from its real routes. */
export function launchApp(options) {
  const app = renderRouter(ROUTES, options);
  // renderRouter turns fake timers on, but the server and its sockets run in real time.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return app;
}
