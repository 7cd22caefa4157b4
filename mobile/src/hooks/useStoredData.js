import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { whenBackInTouch } from '@/lib/connection';
import { useDatabaseRevision } from '@/lib/database';

// No one timer would do: phones sleep, and their clocks and time zones change.
const LOOK_AT_CLOCK_MS = 10_000;

const today = () => startOfDay(Date.now()).getTime();

function useToday(isActive) {
  const [day, setDay] = useState(today);
  useEffect(() => {
    if (!isActive) return undefined;
    const look = () => setDay(today());
    const timer = setInterval(look, LOOK_AT_CLOCK_MS);
    const stopListening = whenBackInTouch(look);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [isActive]);
  return day;
}

/**
 * Gives what `read` finds in the phone's database (undefined at first), and reads again after each
 * write and each midnight. `read` must be memoised. A screen out of view passes `isActive: false`
 * to save the work.
 */
export function useStoredData(read, { isActive = true } = {}) {
  const revision = useDatabaseRevision((count) => (isActive ? count : null));
  const day = useToday(isActive);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    if (!isActive) return undefined;
    let isLatest = true;
    read().then(
      (data) => isLatest && setOutcome({ data }),
      (error) => isLatest && setOutcome({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [read, revision, day, isActive]);

  if (outcome.error) throw outcome.error;
  return outcome.data;
}
