import { randomUUID } from 'expo-crypto';

import { useScan } from '@/features/checks/hooks/useScan';
import { addressToOpen } from '@/features/checks/scan-text';
import { browserRoute } from '@/lib/navigation';

let unchecked = null;

/** For a link that has no scan, such as one too long to check. Its address stays out of the route. */
export function routeForUncheckedLink(url) {
  unchecked = { id: randomUUID(), url };
  return browserRoute(unchecked.id);
}

/**
 * What the route's id stands for: `{ url, scan }`, undefined while it is read, or null. Any app can
 * call this route, so only an id of our own making opens anything.
 */
export function useOpening(id) {
  const scan = useScan(id);
  if (unchecked && unchecked.id === id) return { url: unchecked.url, scan: null };
  if (scan === undefined) return undefined;
  return scan?.type === 'url' ? { url: addressToOpen(scan), scan } : null;
}
