import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { forgetToken, readToken, saveToken } from '@/lib/token-storage';

const USER_KEY = 'user';

/** `wasRefused` is true after the server has turned the token down. */
export const useSession = create(() => ({ token: null, user: null, wasRefused: false }));

export const useUserId = () => useSession((session) => session.user?.id);

export const currentUserId = () => useSession.getState().user?.id;

/** Needs no connection: a signed-in person keeps working offline. */
export async function restoreSession() {
  const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
  if (token && user) useSession.setState({ token, user: JSON.parse(user) });
}

export async function beginSession({ token, user }) {
  await Promise.all([saveToken(token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
  useSession.setState({ token, user, wasRefused: false });
}

/** Shows the changes at once, and then stores them. */
export async function updateUser(changes) {
  const { user: before } = useSession.getState();
  if (Object.entries(changes).every(([name, value]) => before[name] === value)) return;
  const user = { ...before, ...changes };
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function endSession({ wasRefused = false } = {}) {
  useSession.setState({ token: null, user: null, wasRefused });
  await Promise.all([forgetToken(), AsyncStorage.removeItem(USER_KEY)]);
}
