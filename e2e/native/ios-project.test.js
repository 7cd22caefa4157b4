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

  test('gives its purpose for the camera, video and pictures only, in five languages', async () => {
    const asked = Object.keys(project.app.info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(asked.sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this one, and takes it out of release builds.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    assert.match(project.app.info.NSCameraUsageDescription, /QR/);
    assert.match(project.app.info.NSMicrophoneUsageDescription, /video/);

    const texts = await Promise.all(
      LANGUAGES.map((code) => project.read(`${APP}/Supporting/${code}.lproj/InfoPlist.strings`)),
    );
    for (const text of texts) {
      assert.match(text, /^NSCameraUsageDescription = ".*QR.*";$/m);
      assert.match(text, /^NSMicrophoneUsageDescription = ".+";$/m);
      assert.match(text, /^NSPhotoLibraryUsageDescription = ".*QR.*";$/m);
    }
    assert.equal(new Set(texts).size, LANGUAGES.length);
  });

  test('starts React Native from a scene, as iOS 27 demands', async () => {
    const { UISceneConfigurations } = project.app.info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    const appDelegate = await project.read(`${APP}/AppDelegate.swift`);
    assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(appDelegate, /startReactNative/);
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

  test('keeps scans out of backups at launch, and can wipe a visit', async () => {
    const modules = await linkedModules('apple');
    assert.ok(modules.some((one) => one.appDelegateSubscribers?.includes('NoBackupSubscriber')));
    const classes = modules.flatMap((one) => one.modules.map((module) => module.class));
    assert.ok(classes.includes('BrowsingDataModule'));
  });
});

test('IOS_DEFAULT_BROWSER=1 adds the entitlement and the web schemes, and drops Photos', async (t) => {
  const project = await generate({ IOS_DEFAULT_BROWSER: '1' });
  t.after(project.remove);

  assert.deepEqual(project.app.entitlements, {
    ...APP_GROUP,
    'com.apple.developer.web-browser': true,
  });
  assert.deepEqual(project.extension.entitlements, APP_GROUP);
  assert.deepEqual(schemesOf(project.app).slice(-2), ['http', 'https']);

  assert.equal(project.app.info.NSPhotoLibraryUsageDescription, undefined);
  assert.doesNotMatch(
    await project.read(`${APP}/Supporting/hi.lproj/InfoPlist.strings`),
    /NSPhotoLibraryUsage/,
  );
  const [, appTarget] = (await project.read('Podfile')).split(/^target /m);
  assert.match(appTarget, /use_expo_modules!\(exclude: \["expo-image-picker"\]\)/);
});
