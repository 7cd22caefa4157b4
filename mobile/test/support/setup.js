// The parts of a phone that Jest lacks. Everything else in the app runs as it is.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('@react-native-community/netinfo', () => require('./network'));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), ...require('./crypto') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('../../modules/browsing-data', () => ({
  wipeWebViewData: async () => 'complete',
  hideFromRecents: async () => {},
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
// Only Metro has require.context.
jest.mock('@/i18n/locale-files', () => ({
  localeFiles: (file) => require(`../../../locales/${file}`),
}));
