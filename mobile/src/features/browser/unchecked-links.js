import { randomUUID } from 'expo-crypto';

import { browserRoute } from '@/lib/navigation';

let latest = null;

/** For a link that has no scan, such as one too long to check. Its address stays out of the route. */
export function routeForUncheckedLink(url) {
  latest = { id: randomUUID(), url };
  return browserRoute(latest.id);
}

export const uncheckedLink = (id) => (latest && latest.id === id ? latest.url : null);
