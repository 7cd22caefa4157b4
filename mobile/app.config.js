const fs = require('node:fs');
const path = require('node:path');

const APP_ID = 'org.urlsafetychecker.app';
const DARK_GROUND = '#09090E';
const LOCALES = path.join(__dirname, '../locales');

const iosDefaultBrowser = process.env.IOS_DEFAULT_BROWSER === '1';

function purposeStrings(language) {
  const { permissions } = require(path.join(LOCALES, language, 'app/common.js')).default;
  return {
    NSCameraUsageDescription: permissions.camera,
    // Before iOS 18.4 a page's upload offers to record a video, and iOS ends an app that lacks this.
    NSMicrophoneUsageDescription: permissions.microphone,
    // A long press on a page's image offers to save it, and iOS ends an app that lacks this.
    NSPhotoLibraryAddUsageDescription: permissions.saveImage,
    // Never shown, but Apple wants it for the picker's code, and forbids it to a default browser.
    ...(!iosDefaultBrowser && { NSPhotoLibraryUsageDescription: permissions.photos }),
  };
}

const english = purposeStrings('en');

const languages = fs.readdirSync(LOCALES).filter((name) => /^[a-z]{2,3}$/.test(name));

// Expo's template and the libraries ask for these; the app uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// An iOS extension gets little memory, so it links only what index.share.js needs.
const NOT_IN_SHARE_EXTENSION = [
  '@expo/ui',
  'browsing-data',
  'expo-camera',
  'expo-clipboard',
  'expo-document-picker',
  'expo-glass-effect',
  'expo-image-picker',
  'expo-notifications',
  'expo-router',
  'expo-splash-screen',
  'expo-symbols',
  'expo-web-browser',
  'no-backup',
];

module.exports = {
  name: 'Url Safety Checker',
  slug: 'url-safety-checker',
  version: require('./package.json').version,
  scheme: 'urlsafetychecker',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(languages.map((code) => [code, { ios: purposeStrings(code) }])),
  extra: { iosDefaultBrowser },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      ...english,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: DARK_GROUND,
    },
    // With no host this makes the app a browser. Android matches schemes case by case.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: ['http', 'https', 'Http', 'Https', 'HTTP', 'HTTPS'].map((scheme) => ({ scheme })),
      },
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it.
    './plugins/without-remote-push',
    './plugins/with-share-extension-fixes',
    './plugins/with-share-activity',
    './plugins/with-bundle-inputs',
    ['./plugins/with-default-browser', { ios: iosDefaultBrowser }],
    ['expo-router', { sitemap: false }],
    [
      'expo-build-properties',
      {
        // The secure browser must open http pages, and Android has no switch for web content alone.
        android: { usesCleartextTraffic: true },
        // Built with Xcode 27, an app without scenes is ended at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-camera',
    ['expo-image-picker', { photosPermission: english.NSPhotoLibraryUsageDescription ?? false }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#F97316' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-extension',
      {
        activationRules: [{ type: 'text' }, { type: 'url', max: 1 }],
        backgroundColor: { red: 0, green: 0, blue: 0, alpha: 0 },
        height: 520,
        excludedPackages: NOT_IN_SHARE_EXTENSION,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: DARK_GROUND },
    ],
  ],
};
