// Not named *.test.js: it needs the npm registry.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { MODEL_VERSION } from '../../../engine/judge.js';
import { apiClient } from '../support/api.js';
import { startServeCommand, tokenFor } from '../support/command.js';
import { scratchFolder } from '../support/databases.js';
import { visitSignIn } from '../support/sign-in-page.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const SCAM = 'http://sbi.co.in.kyc-update.example/login';

const run = async (cwd, file, ...args) => (await promisify(execFile)(file, args, { cwd })).stdout;

// Compiling SQLite takes minutes, so each install gets this checkout's version and its binary.
const SQLITE = 'node_modules/better-sqlite3';
const SQLITE_BINARY = `${SQLITE}/build/Release/better_sqlite3.node`;

async function install(folder, source) {
  const { name, version } = JSON.parse(readFileSync(join(ROOT, SQLITE, 'package.json')));
  const options = ['--prefix', '.', '--no-audit', '--ignore-scripts', '--prefer-offline'];
  await run(folder, 'npm', 'install', ...options, source, `${name}@${version}`);
  cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
}

const SOURCES = {
  async 'npm pack'() {
    const folder = scratchFolder();
    const [{ filename }] = JSON.parse(await run(folder, 'npm', 'pack', '--json', ROOT));
    return join(folder, filename);
  },
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

describe('installed in an empty folder', { concurrency: true }, () => {
  for (const [name, makeSource] of Object.entries(SOURCES)) {
    it(`from ${name}, check and serve work without the app's dependencies`, async (t) => {
      const folder = scratchFolder();
      await install(folder, await makeSource());
      const installed = (path) => join(folder, 'node_modules', path);
      for (const unwanted of [
        'expo',
        'eslint',
        'url-safety-checker/mobile',
        'url-safety-checker/server/test',
      ]) {
        assert.equal(existsSync(installed(unwanted)), false, unwanted);
      }

      assert.ok(
        JSON.parse(readFileSync(installed('url-safety-checker/package.json'))).dependencies[
          'better-sqlite3'
        ],
      );

      const bin = installed('.bin/url-safety-checker');
      const result = JSON.parse(await run(folder, bin, 'check', '--offline', '--json', SCAM));
      assert.deepEqual([result.verdict, result.modelVersion], ['risky', MODEL_VERSION]);

      // Not offline, so that every module is loaded. Nothing here is fetched all the same.
      const options = { bin, location: { dataDir: join(folder, 'data') }, env: { OFFLINE: '0' } };
      const online = await startServeCommand(t, options);
      assert.equal((await visitSignIn(online.url).open()).status, 200);

      const { url } = await startServeCommand(t, { ...options, env: {} });
      const phone = apiClient(url, await tokenFor('asha@example.com', options));
      assert.equal((await phone.call('GET', '/health')).status, 200);
      assert.equal((await phone.check(SCAM)).body.reason, result.reason);
    });
  }
});
