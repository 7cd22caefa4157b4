import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { after, before, describe, test } from 'node:test';

import { LANGUAGES } from '../../engine/index.js';
import { APP_DIR, linkedModules, prebuild } from './support/expo.js';

const plist = createRequire(`${APP_DIR}/`)('@expo/plist').default;

const APP = 'UrlSafetyChecker';
const EXTENSION = 'UrlSafetyCheckerShareExtension';
const APP_GROUP = { 'com.apple.security.application-groups': ['group.org.urlsafetychecker.app'] };

async function generate(env) {
  const project = await prebuild('ios', env);
  const readPlist = async (file) => structuredClone(plist.parse(await project.read(file)));
  const readTarget = async (name) => ({
    info: await readPlist(`${name}/Info.plist`),
    entitlements: await readPlist(`${name}/${name}.entitlements`),
  });
  return { ...project, app: await readTarget(APP), extension: await readTarget(EXTENSION) };
}

const schemesOf = ({ info }) => info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

describe('the generated iOS project', () => {
  let project;
  before(async () => {
    project = await generate();
  });
  after(() => project.remove());

  test('needs no entitlement but the group that it shares with the extension', () => {
    assert.deepEqual(project.app.entitlements, APP_GROUP);
    assert.deepEqual(project.extension.entitlements, APP_GROUP);
    assert.ok(schemesOf(project.app).includes('urlsafetychecker'));
    assert.ok(!schemesOf(project.app).includes('https'));
  });

  test('asks only for the camera, in five languages', async () => {
    const asked = Object.keys(project.app.info).filter((key) => key.endsWith('UsageDescription'));
    // expo-dev-client adds the second, and takes it out of release builds.
    assert.deepEqual(asked, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);

    const texts = await Promise.all(
      LANGUAGES.map((code) => project.read(`${APP}/Supporting/${code}.lproj/InfoPlist.strings`)),
    );
    texts.forEach((text) => assert.match(text, /^NSCameraUsageDescription = ".*QR.*";$/));
    assert.equal(new Set(texts).size, LANGUAGES.length);
  });

  test('allows http for web content and the local network only', () => {
    assert.deepEqual(project.app.info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoadsInWebContent: true,
      NSAllowsLocalNetworking: true,
    });
  });

  test("has a share extension for text and links, under the app's name", () => {
    const { NSExtension, CFBundleDisplayName, HostAppScheme } = project.extension.info;
    assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.share-services');
    assert.deepEqual(NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
    assert.equal(CFBundleDisplayName, 'Url Safety Checker');
    assert.equal(HostAppScheme, 'urlsafetychecker');
  });

  test('builds the extension from index.share.js, for the same iOS as the app', async () => {
    const xcode = await project.read(`${APP}.xcodeproj/project.pbxproj`);
    assert.match(xcode, /ENTRY_FILE=.*\/index\.share\.js/);
    const versions = xcode.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = "?)[\d.]+/g);
    assert.deepEqual([...new Set(versions)], ['16.4']);
  });

  test('keeps scans out of backups at launch', async () => {
    const modules = await linkedModules('apple');
    assert.ok(modules.some((one) => one.appDelegateSubscribers?.includes('NoBackupSubscriber')));
  });
});

test('IOS_DEFAULT_BROWSER=1 adds the browser entitlement and the web schemes', async (t) => {
  const project = await generate({ IOS_DEFAULT_BROWSER: '1' });
  t.after(project.remove);

  assert.deepEqual(project.app.entitlements, {
    ...APP_GROUP,
    'com.apple.developer.web-browser': true,
  });
  assert.deepEqual(project.extension.entitlements, APP_GROUP);
  assert.deepEqual(schemesOf(project.app).slice(-2), ['http', 'https']);
});
