import { useFocusEffect } from 'expo-router';

const listeners = new Set();

/** Tells `listener` each time that a screen wants fresh data. Gives a way to stop. */
export function onSyncWanted(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const wantSync = () => listeners.forEach((listener) => listener());

/** For a screen that shows what other phones can change. */
export const useSyncOnFocus = () => useFocusEffect(wantSync);
