import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Long enough to sign in; short enough that the phone's next user is not shown it.
const WAITS_MS = 30 * 60 * 1000;

/**
 * The latest thing to come from outside, until the app can show it. It is either
 * `{ link, source }` or `{ input, source }` (an examined message), to be checked, or `{ scanId }`,
 * checked already. It is stored because the system may end the app while its user fetches
 * the sign-in code.
 */
export const useArrival = create(
  persist(() => ({ arrival: null }), {
    name: 'arrival',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => (current.arrival ? current : { ...current, ...stored }),
  }),
);

export function keepArrival(arrival) {
  useArrival.setState({ arrival: { at: Date.now(), ...arrival } });
}

/** Gives each arrival once, and null for one that has waited too long. */
export function takeArrival() {
  const { arrival } = useArrival.getState();
  useArrival.setState({ arrival: null });
  return arrival && Date.now() - arrival.at < WAITS_MS ? arrival : null;
}
