import { close, openHostApp } from 'expo-share-extension';

import { usePreferences } from '@/features/preferences/preferences.store';
import { useSession } from '@/features/session/session.store';
import { keepDatabaseInMemory } from '@/lib/database';

import { readNote, readSharedToken, writeNote } from './shared-folder';

/** iOS: the sheet runs in a process of its own, and leaves notes that app-handover.js collects. */
export const extensionHost = {
  async prepare() {
    // Nothing may stay behind where signing out or deleting the account cannot reach it.
    keepDatabaseInMemory();
    const { userId, preferences } = readNote('account') ?? {};
    const token = userId ? await readSharedToken() : null;
    useSession.setState(token ? { token, user: { id: userId } } : { token: null, user: null });
    if (preferences) usePreferences.setState(preferences);
  },
  handOverScan: (scan) => writeNote(`scan-${scan.id}`, scan),
  leaveForApp: (arrival) => writeNote('arrival', { ...arrival, at: Date.now() }),
  openApp: () => openHostApp('shared'),
  close,
};
