import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { writeTogether } from '@/lib/database';
import { forgetToken, readToken, saveToken } from '@/lib/token-storage';

const USER_KEY = 'user';
// A token can be refused while nobody is looking, so the next launch must be able to say why.
const REFUSED_KEY = 'session-refused';

/**
 * `wasRefused` is true after the server has turned the token down. `user` is the server's, plus
 * `deletionAskedAt` while it is not known whether a request to delete the account has worked.
 */
export const useSession = create(() => ({ token: null, user: null, wasRefused: false }));

export const useUserId = () => useSession((session) => session.user?.id);

export const currentUserId = () => useSession.getState().user?.id;

/** Needs no connection: a signed-in person keeps working offline. */
export async function restoreSession() {
  const [token, user, refused] = await Promise.all([
    readToken(),
    AsyncStorage.getItem(USER_KEY),
    AsyncStorage.getItem(REFUSED_KEY),
  ]);
  if (token && user) useSession.setState({ token, user: JSON.parse(user) });
  else useSession.setState({ wasRefused: refused === 'true' });
}

export async function beginSession({ token, user }) {
  await Promise.all([saveToken(token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
  useSession.setState({ token, user, wasRefused: false });
}

/** Shows the changes at once, and then stores them. */
export async function updateUser(changes) {
  const { user: before } = useSession.getState();
  if (!before || Object.entries(changes).every(([name, value]) => before[name] === value)) return;
  const user = { ...before, ...changes };
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Like writeTogether, but a reply that comes after its user has left stores nothing. */
export function writeAsUser(userId, work) {
  return writeTogether(async (run) => {
    if (currentUserId() === userId) await work(run);
  });
}

const endListeners = new Set();
const syncListeners = new Set();

const listenIn = (listeners) => (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Gives `listener` the user whose session has ended, and waits for it. Gives a way to stop. */
export const onSessionEnd = listenIn(endListeners);

export async function endSession({ wasRefused = false } = {}) {
  const { user } = useSession.getState();
  useSession.setState({ token: null, user: null, wasRefused });
  const tidying = user ? [...endListeners].map((listener) => listener(user)) : [];
  await Promise.all([
    AsyncStorage.setItem(REFUSED_KEY, String(wasRefused)),
    forgetToken(),
    AsyncStorage.removeItem(USER_KEY),
    ...tidying,
  ]);
}

/** Asks for fresh data now, as a screen does that shows what other phones can change. */
export const wantSync = () => syncListeners.forEach((listener) => listener());

/** Gives a way to stop. */
export const onSyncWanted = listenIn(syncListeners);
