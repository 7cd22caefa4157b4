// A browser has no keychain. Pages in the secure browser's frame have an opaque origin, and so
// cannot read this storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

export const readToken = () => AsyncStorage.getItem(KEY);
export const saveToken = (token) => AsyncStorage.setItem(KEY, token);
export const forgetToken = () => AsyncStorage.removeItem(KEY);
