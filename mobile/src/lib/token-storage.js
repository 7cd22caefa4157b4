import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const RETIRED_KEY = 'retired-tokens';
const KEPT_OUT_OF_BACKUPS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY);
export const saveToken = (token) => SecureStore.setItemAsync(KEY, token, KEPT_OUT_OF_BACKUPS);
export const forgetToken = () => SecureStore.deleteItemAsync(KEY);

/** `{ token, userId }` of each sign-out that the server has yet to be told of. */
export const readRetiredTokens = async () =>
  JSON.parse((await SecureStore.getItemAsync(RETIRED_KEY)) ?? '[]');
export const saveRetiredTokens = (retired) =>
  SecureStore.setItemAsync(RETIRED_KEY, JSON.stringify(retired), KEPT_OUT_OF_BACKUPS);
