import { Platform } from 'react-native';

import { PAGE_SCRIPT } from './page-script';

const drawNothing = () => null;

// On Android `incognito` only clears the cookies with each new view, in the middle of a visit.
const KEEPS_NOTHING = Platform.select({
  android: { cacheEnabled: false, saveFormDataDisabled: true },
  default: { incognito: true },
});

const GUARDS = {
  ...KEEPS_NOTHING,
  thirdPartyCookiesEnabled: false,
  // An address outside this list would go straight to another app, without our being asked.
  originWhitelist: ['*'],
  geolocationEnabled: false,
  mediaCapturePermissionGrantType: 'deny',
  allowsLinkPreview: false,
  // Otherwise an iPhone plays every video full screen, over the banner.
  allowsInlineMediaPlayback: true,
  injectedJavaScriptBeforeContentLoaded: PAGE_SCRIPT,
  injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
};

/** Everything but the callbacks, for one of the policy's views. */
export function webViewProps({ url, loads, isLookOnly }) {
  return {
    ...GUARDS,
    javaScriptEnabled: !isLookOnly,
    // Both platforms ignore `baseUrl` beside `uri`. Changing it lets one address be loaded twice.
    source: { uri: url, baseUrl: `about:blank#${loads}` },
    renderError: drawNothing,
    renderLoading: drawNothing,
  };
}
