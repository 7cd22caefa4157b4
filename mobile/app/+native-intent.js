import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { receiveTappedLink } from '@/features/incoming/tapped-links';

/**
 * Every address that the system hands to the app comes through here, and none reaches the router:
 * any app or page can send one, so it must not be able to choose a screen.
 */
export function redirectSystemPath({ path, initial }) {
  // At launch Android's `path` may be missing, or a link that was handled before.
  const address = initial ? getLinkingURL() : path;
  clearInitialURL();
  if (address) receiveTappedLink(address);
  return initial ? '/' : null;
}
