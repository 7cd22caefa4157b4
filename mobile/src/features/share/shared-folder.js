import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

// What the iOS app and its share extension, two processes, both can reach: an App Group's folder
// and keychain. Small files stand in for a shared database, whose locks get a suspended app killed.

const TOKEN_KEY = 'share-extension-token';

const appGroup = () => Object.keys(Paths.appleSharedContainers)[0];

// modules/no-backup creates this folder at launch, and keeps it out of backups.
const folder = () => new Directory(Paths.appleSharedContainers[appGroup()], 'handover');

export const hasSharedFolder = () => Boolean(appGroup());

export function writeNote(name, value) {
  folder().create({ idempotent: true });
  new File(folder(), name).write(JSON.stringify(value));
}

/** Null when there is no such note, or its writer was ended halfway. */
export function readNote(name) {
  try {
    return JSON.parse(new File(folder(), name).textSync());
  } catch {
    return null;
  }
}

export const deleteNote = (name) => new File(folder(), name).delete();

export const listNotes = () => (folder().exists ? folder().list() : []).map((file) => file.name);

const keychain = () => ({
  accessGroup: appGroup(),
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
});

export const readSharedToken = () => SecureStore.getItemAsync(TOKEN_KEY, keychain());

export const shareToken = (token) =>
  token
    ? SecureStore.setItemAsync(TOKEN_KEY, token, keychain())
    : SecureStore.deleteItemAsync(TOKEN_KEY, keychain());
