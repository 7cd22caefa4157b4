import { useEffect } from 'react';

import { useScan } from '@/features/checks/hooks/useScan';

/** Draws nothing. One for each "Check this page", since several can be unfinished at once. */
export function CheckWatcher({ scanId, dispatch }) {
  const scan = useScan(scanId);
  useEffect(() => {
    if (scan) dispatch({ type: 'checked', scan });
  }, [scan, dispatch]);
  return null;
}
