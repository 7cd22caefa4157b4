import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferences } from '@/features/preferences/preferences.store';
import { beginSession, endSession } from '@/features/session/session.store';
import { readAll, write } from '@/lib/database';
import { saveRetiredTokens } from '@/lib/token-storage';

import { startBackend } from './backend';
import { goOnline } from './network';

/** Makes the phone as it is after a fresh install. */
export async function resetPhone() {
  goOnline();
  await Promise.all([endSession(), saveRetiredTokens([])]);
  for (const { name } of await readAll(`SELECT name FROM sqlite_master WHERE type = 'table'`)) {
    await write(`DELETE FROM ${name}`);
  }
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
}

/**
 * For each test of the file: a fresh phone, signed in to a new account on a real server.
 * Gives an object that then holds `backend`, `token` and `user`.
 */
export function withSignedInPhone(serverSettings) {
  const world = {};
  let accounts = 0;
  beforeAll(async () => {
    world.backend = await startBackend(serverSettings);
  });
  afterAll(() => world.backend.stop());
  beforeEach(async () => {
    await resetPhone();
    await Promise.all([world.backend.behave({}), world.backend.disturb()]);
    const { token, user } = await world.backend.signIn(`user${(accounts += 1)}@example.com`);
    Object.assign(world, { token, user });
    await beginSession({ token, user });
  });
  return world;
}
