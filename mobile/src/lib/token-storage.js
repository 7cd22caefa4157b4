import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const KEPT_OUT_OF_BACKUPS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY);
export const saveToken = (token) => SecureStore.setItemAsync(KEY, token, KEPT_OUT_OF_BACKUPS);
export const forgetToken = () => SecureStore.deleteItemAsync(KEY);
