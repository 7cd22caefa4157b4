const APP_ID = 'org.urlsafetychecker.app';
const DARK_GROUND = '#09090E';

module.exports = {
  name: 'Url Safety Checker',
  slug: 'url-safety-checker',
  version: require('./package.json').version,
  scheme: 'urlsafetychecker',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: DARK_GROUND,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: DARK_GROUND },
    ],
  ],
};
