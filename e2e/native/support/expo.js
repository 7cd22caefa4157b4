import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIR = fileURLToPath(new URL('../../../mobile', import.meta.url));

const NOT_COPIED = ['node_modules', 'android', 'ios', 'dist', '.expo', 'test'];

export const makeScratchDir = () => fs.mkdtemp(path.join(os.tmpdir(), 'url-safety-checker-'));

export const removeDir = (dir) => fs.rm(dir, { recursive: true, force: true });

/** Runs the app's own Expo CLI without a network, and without the developer's `.env` file. */
export async function runExpo(args, { cwd = APP_DIR, env } = {}) {
  const cli = path.join(APP_DIR, 'node_modules/expo/bin/cli');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd,
    maxBuffer: 64 * 1024 * 1024,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      IOS_DEFAULT_BROWSER: '',
      ...env,
    },
  });
  return stdout;
}

/** Generates a native project in a copy of the app, since prebuild rewrites what it runs in. */
export async function prebuild(platform, env) {
  const root = await makeScratchDir();
  const dir = path.join(root, 'mobile');
  await fs.symlink(path.join(APP_DIR, '../locales'), path.join(root, 'locales'), 'junction');
  await fs.cp(APP_DIR, dir, {
    recursive: true,
    filter: (source) => !NOT_COPIED.includes(path.relative(APP_DIR, source)),
  });
  await fs.symlink(path.join(APP_DIR, 'node_modules'), path.join(dir, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install', '--platform', platform], { cwd: dir, env });
  return {
    pathOf: (file) => path.join(dir, platform, file),
    read: (file) => fs.readFile(path.join(dir, platform, file), 'utf8'),
    remove: () => removeDir(root),
  };
}

/** The native modules that a build for 'android' or 'apple' links. */
export async function linkedModules(platform) {
  const cli = path.join(APP_DIR, 'node_modules/expo/bin/autolinking');
  const args = [cli, 'resolve', '--platform', platform, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: APP_DIR });
  return JSON.parse(stdout).modules;
}
