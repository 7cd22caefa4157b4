// A browser has no keychain. Pages in the secure browser's frame have an opaque origin, and so
// cannot read this storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';
const RETIRED_KEY = 'retired-tokens';

export const readToken = () => AsyncStorage.getItem(KEY);
export const saveToken = (token) => AsyncStorage.setItem(KEY, token);
export const forgetToken = () => AsyncStorage.removeItem(KEY);

export const readRetiredTokens = async () =>
  JSON.parse((await AsyncStorage.getItem(RETIRED_KEY)) ?? '[]');
export const saveRetiredTokens = (retired) =>
  AsyncStorage.setItem(RETIRED_KEY, JSON.stringify(retired));
