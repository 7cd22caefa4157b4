import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const WEB_BUILD = process.env.WEB_BUILD ?? path.join(ROOT, '.cache/web');

// The addresses that `npm start` uses. Chromium maps them to each test's own ports.
export const APP_HOST = 'localhost:8081';
export const SERVER_HOST = 'localhost:4000';

/** Exports the release build of the app for the web. */
export function exportWebBuild() {
  const expo = path.join(ROOT, 'mobile/node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', WEB_BUILD], {
    cwd: path.join(ROOT, 'mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: `http://${SERVER_HOST}`,
    },
  });
}
