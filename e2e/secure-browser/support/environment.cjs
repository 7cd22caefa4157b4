const { createRequire } = require('node:module');

const { chromium } = require('playwright-core');

const fromMobile = createRequire(require.resolve('../../../mobile/package.json'));
const ReactNativeEnvironment = fromMobile('@react-native/jest-preset/jest/react-native-env');

const CHROMIUM_ARGUMENTS = [
  // One renderer for a page and its frames, as in both phones' web views.
  '--disable-site-isolation-trials',
  '--use-fake-device-for-media-stream',
];

/** Gives each test file `chromium`, its profile and `fixtures`, which run outside React Native's globals. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { chromiumOptions } = await import('../../support/chromium.js');
    const { startFixtureServer } = await import('../fixtures/fixture-server.js');
    const fixtures = await startFixtureServer();
    this.global.fixtures = fixtures;
    const options = chromiumOptions({
      hostRules: fixtures.hostRules,
      args: [
        ...CHROMIUM_ARGUMENTS,
        `--ignore-certificate-errors-spki-list=${fixtures.trustedKeyHash}`,
      ],
    });
    // A real profile, because Chromium's private ones refuse third-party cookies by themselves.
    this.global.chromiumProfile = await chromium.launchPersistentContext('', {
      ...options,
      acceptDownloads: false,
    });
    this.global.chromium = this.global.chromiumProfile.browser();
  }

  async teardown() {
    await this.global.chromiumProfile?.close();
    this.global.fixtures?.close();
    await super.teardown();
  }
};
