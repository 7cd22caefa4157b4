import { useScan } from '@/features/checks/hooks/useScan';
import { addressToOpen } from '@/features/checks/scan-text';

import { uncheckedLink } from '../unchecked-links';

/**
 * What the route's id stands for: `{ url, scan }`, undefined while it is read, or null. Any app can
 * call this route, so only an id of our own making opens anything.
 */
export function useOpening(id) {
  const scan = useScan(id);
  const url = uncheckedLink(id);
  if (url) return { url, scan: null };
  if (scan === undefined) return undefined;
  return scan?.type === 'url' ? { url: addressToOpen(scan), scan } : null;
}
