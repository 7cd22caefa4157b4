const { mkdirSync, mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { chromium } = require('playwright-core');

const fromMobile = createRequire(require.resolve('../../../mobile/package.json'));
const ReactNativeEnvironment = fromMobile('@react-native/jest-preset/jest/react-native-env');

const CHROMIUM_ARGUMENTS = [
  // One renderer for a page and its frames, as in both phones' web views.
  '--disable-site-isolation-trials',
  '--use-fake-device-for-media-stream',
];

/** Android's web view takes third-party cookies unless the app says no, so this profile must too. */
function newProfileFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'secure-browser-'));
  const preferences = { profile: { cookie_controls_mode: 0, block_third_party_cookies: false } };
  mkdirSync(path.join(folder, 'Default'));
  writeFileSync(path.join(folder, 'Default/Preferences'), JSON.stringify(preferences));
  return folder;
}

/** Gives each test file `chromium`, its profile and `fixtures`, which run outside React Native's globals. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // React takes a stack for every element that it makes, and Jest's are ten times as deep.
    this.global.Error.stackTraceLimit = 15;
    const { chromiumOptions } = await import('../../support/chromium.js');
    const { startFixtureServer } = await import('../fixtures/fixture-server.js');
    const fixtures = await startFixtureServer();
    this.global.fixtures = fixtures;
    const args = [
      ...CHROMIUM_ARGUMENTS,
      `--ignore-certificate-errors-spki-list=${fixtures.trustedKeyHash}`,
    ];
    const start = (isWhole) =>
      this.startProfile(chromiumOptions({ hostRules: fixtures.hostRules, args, isWhole }));
    this.global.chromiumProfile = await start(false);
    this.global.chromium = this.global.chromiumProfile.browser();
    let withSensors;
    this.global.profileWithSensors = () => (withSensors ??= start(true));
  }

  profiles = [];

  async startProfile(options) {
    const folder = newProfileFolder();
    const context = await chromium.launchPersistentContext(folder, {
      ...options,
      acceptDownloads: false,
    });
    this.profiles.push({ folder, context });
    return context;
  }

  /** With a guard turned off, one failure is the answer, and each costs a long wait. */
  handleTestEvent({ name, test }) {
    if (!process.env.GUARD_OFF) return;
    if (name === 'test_fn_failure') this.hasFailed = true;
    if (name === 'test_start' && this.hasFailed) test.mode = 'skip';
  }

  async teardown() {
    for (const { folder, context } of this.profiles) {
      await context.close();
      rmSync(folder, { recursive: true, maxRetries: 5 });
    }
    this.global.fixtures?.close();
    await super.teardown();
  }
};
