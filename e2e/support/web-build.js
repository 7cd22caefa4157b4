import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const WEB_BUILD = process.env.WEB_BUILD ?? path.join(ROOT, '.cache/web');

// The addresses that `npm start` uses. Chromium maps them to each test's own ports.
export const APP_HOST = 'localhost:8081';
export const SERVER_HOST = 'localhost:4000';

const NOT_BUNDLED = /^(?:\..*|node_modules|test|android|ios|dist)$/;

function filesUnder(file) {
  if (!statSync(file).isDirectory()) return [file];
  const names = readdirSync(file).filter((name) => !NOT_BUNDLED.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(file, name)));
}

function fingerprintOfSources() {
  const hash = createHash('sha256').update(SERVER_HOST);
  const sources = ['mobile', 'engine', 'locales', 'package-lock.json'];
  for (const file of sources.flatMap((name) => filesUnder(path.join(ROOT, name)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the release build of the app for the web, unless its sources are as they were. */
export async function exportWebBuild() {
  const stamp = path.join(WEB_BUILD, '.exported-from');
  const fingerprint = fingerprintOfSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  const expo = path.join(ROOT, 'mobile/node_modules/expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', WEB_BUILD],
    {
      cwd: path.join(ROOT, 'mobile'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: `http://${SERVER_HOST}`,
      },
    },
  );
  writeFileSync(stamp, fingerprint);
}
