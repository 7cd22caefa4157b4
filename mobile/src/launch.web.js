import '@expo/metro-runtime';
import { AppRegistry } from 'react-native';

import { registerShareSheet } from '@/components/share/ShareRoot';
import { receiveTappedLink } from '@/features/incoming/tapped-links';
import { activityHost } from '@/features/share/activity-host';

// A browser has no share menu or default-browser role to give us, so the address stands in for
// both: /#tap=LINK and /#share=TEXT. A fragment reaches no server, and is removed at once.
const { tap, share } = Object.fromEntries(new URLSearchParams(window.location.hash.slice(1)));
if (tap || share) window.history.replaceState(null, '', '/');
if (tap) receiveTappedLink(tap);

if (share) {
  const showApp = () => window.location.replace('/');
  registerShareSheet('shareSheet', { ...activityHost, openApp: showApp, close: showApp });
  AppRegistry.runApplication('shareSheet', {
    rootTag: document.getElementById('root'),
    initialProps: { text: share },
  });
} else {
  require('expo-router/entry');
  // A phone has the models in its bundle. Here they are fetched ahead, for checks made offline.
  window.addEventListener('load', () => import('@/late-chunk').catch(() => {}));
}
