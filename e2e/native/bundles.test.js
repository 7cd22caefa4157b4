import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP_DIR, makeScratchDir, removeDir, runExpo } from './support/expo.js';

const SERVER = 'https://backend.example';
// Metro caches a file with the address already written in, so these bundles get their own cache.
const CACHE = path.join(APP_DIR, '../.cache/native-bundles');
const env = { EXPO_PUBLIC_API_URL: SERVER, TMPDIR: CACHE, TEMP: CACHE };
// One core's worth, since the other suites run beside this one, and each worker must warm up.
const ONE_WORKER = ['--max-workers', '1'];
const TEST_CODE = /(^|\/)(test|e2e)\/|stand-in|\.web\.jsx?$/;

function readBundle(file) {
  const { sources } = JSON.parse(fs.readFileSync(`${file}.map`, 'utf8'));
  const files = sources.map((source) => source.replaceAll('\\', '/'));
  return {
    code: fs.readFileSync(file, 'utf8'),
    ownFiles: files.filter((source) => !source.includes('node_modules/')),
    packages: new Set(
      files.map((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1]),
    ),
  };
}

const matching = (files, pattern) => files.filter((file) => pattern.test(file));

describe('the release bundles', () => {
  const bundles = {};
  let dir;

  before(async () => {
    dir = await makeScratchDir();
    fs.mkdirSync(CACHE, { recursive: true });
    // Hermes's compiler is not published for every machine, and bytecode could not be searched.
    // Minifying adds nothing to these tests but time.
    const options = [
      '--no-bytecode',
      '--no-minify',
      '--source-maps',
      ...ONE_WORKER,
      '--output-dir',
      dir,
    ];
    await runExpo(['export', '--platform', 'android', '--platform', 'ios', ...options], { env });
    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(dir, 'metadata.json'), 'utf8'));
    for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
      bundles[platform] = readBundle(path.join(dir, bundle));
    }

    // The command that the extension's Xcode build phase runs.
    const share = path.join(dir, 'share.js');
    const entry = ['--entry-file', 'index.share.js', '--platform', 'ios', '--dev', 'false'];
    const output = ['--bundle-output', share, '--sourcemap-output', `${share}.map`];
    await runExpo(['export:embed', ...entry, '--minify', 'false', ...ONE_WORKER, ...output], {
      env,
    });
    bundles.share = readBundle(share);
  });
  after(() => removeDir(dir));

  for (const name of ['android', 'ios', 'share']) {
    test(`${name} has the server's address, and no stand-in or web twin`, () => {
      assert.ok(bundles[name].code.includes(SERVER));
      assert.equal(matching(bundles[name].ownFiles, /checks\/run-scan\.js$/).length, 1);
      assert.deepEqual(matching(bundles[name].ownFiles, TEST_CODE), []);
    });
  }

  test('each registers the root view that its native code starts', () => {
    assert.match(bundles.android.code, /["']shareSheet["']/);
    assert.match(bundles.share.code, /["']shareExtension["']/);
    for (const name of ['android', 'ios']) {
      assert.equal(matching(bundles[name].ownFiles, /app\/\+native-intent\.js$/).length, 1);
    }
  });

  test('the share extension uses nothing that its native target leaves out', async () => {
    const { plugins } = JSON.parse(await runExpo(['config', '--json']));
    const [, { excludedPackages }] = plugins.find(([name]) => name === 'expo-share-extension');
    assert.ok(excludedPackages.includes('expo-router'));
    assert.deepEqual(
      excludedPackages.filter((name) => bundles.share.packages.has(name)),
      [],
    );
  });

  test('the share extension carries the models, to judge as the app does, but no heavy library', () => {
    assert.notDeepEqual(matching(bundles.share.ownFiles, /engine\/model\//), []);
    for (const name of ['react-native-reanimated', 'react-native-webview']) {
      assert.ok(bundles.ios.packages.has(name) && !bundles.share.packages.has(name), name);
    }
  });
});
