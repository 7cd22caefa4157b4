import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { DefaultBrowser } from '../../modules/default-browser';

const BOUNCE_WINDOW_MS = 5000;

let handedOver = null;

/** Android gives a link to the default browser, which may be us, unless another app is named. */
async function otherBrowser() {
  if (Platform.OS !== 'android') return {};
  const [others, { defaultBrowserPackage, servicePackages }] = await Promise.all([
    DefaultBrowser.otherBrowsers(),
    WebBrowser.getCustomTabsSupportingBrowsersAsync(),
  ]);
  const bestFirst = [defaultBrowserPackage, ...servicePackages, ...others];
  const browserPackage = bestFirst.find((name) => others.includes(name));
  if (!browserPackage) throw new Error('No other browser is installed');
  return { browserPackage };
}

/** Rejects when the phone has no other browser. */
export async function openInSystemBrowser(url) {
  const options = await otherBrowser();
  handedOver = { url, at: Date.now() };
  await WebBrowser.openBrowserAsync(url, options);
}

/** Options for expo-auth-session's `promptAsync`. Rejects when the phone has no other browser. */
export async function authBrowserOptions() {
  return {
    ...(await otherBrowser()),
    // People leave the page to fetch the code from their mail, and must find it again.
    showInRecents: true,
    preferEphemeralSession: true,
  };
}

/** Some browsers pass a link on to the default browser, so it can return to us after all. */
export function cameStraightBack(url) {
  return handedOver?.url === url && Date.now() - handedOver.at < BOUNCE_WINDOW_MS;
}
