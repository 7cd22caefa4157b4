import { useEffect, useState } from 'react';

import { useDatabaseRevision } from '@/lib/database';

/**
 * Gives what `read` finds in the phone's database (undefined at first), and reads again after each
 * write. `read` must be memoised. A screen out of view passes `isActive: false` to save the work.
 */
export function useStoredData(read, { isActive = true } = {}) {
  const revision = useDatabaseRevision((count) => (isActive ? count : null));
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
  }, [read, revision, isActive]);

  if (outcome.error) throw outcome.error;
  return outcome.data;
}
