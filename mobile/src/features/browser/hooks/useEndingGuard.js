import { useEffect, useEffectEvent } from 'react';

let askToEnd = null;

/** Resolves to whether the visit that is open, if there is one, may be ended for something else. */
export const mayEndVisit = async () => askToEnd?.() ?? true;

/** While `isGuarded`, `mayEndVisit` gets its answer from `ask`. */
export function useEndingGuard(isGuarded, ask) {
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    if (!isGuarded) return undefined;
    askToEnd = () => askNow();
    return () => {
      askToEnd = null;
    };
  }, [isGuarded]);
}
