import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { DefaultBrowser } from '../../modules/default-browser';

const BOUNCE_WINDOW_MS = 5000;

let handedOver = null;

/** Android gives a link to the default browser, which may be us, unless another app is named. */
async function otherBrowser() {
  const [others, { defaultBrowserPackage, servicePackages }] = await Promise.all([
    DefaultBrowser.otherBrowsers(),
    WebBrowser.getCustomTabsSupportingBrowsersAsync(),
  ]);
  const bestFirst = [defaultBrowserPackage, ...servicePackages, ...others];
  const browserPackage = bestFirst.find((name) => others.includes(name));
  if (!browserPackage) throw new Error('No other browser is installed');
  return browserPackage;
}

/** Once Safari has failed to appear, the library answers 'locked' until it is dismissed. */
async function showSafari(url) {
  const { type } = await WebBrowser.openBrowserAsync(url);
  if (type !== 'locked') return;
  await WebBrowser.dismissBrowser();
  await WebBrowser.openBrowserAsync(url);
}

/** Rejects when the phone has no other browser. */
export async function openInSystemBrowser(url) {
  handedOver = { url, at: Date.now() };
  // Not a Custom Tab: the library's shows its last page again, and closes at the next tapped link.
  if (Platform.OS === 'android') await DefaultBrowser.openIn(await otherBrowser(), url);
  else await showSafari(url);
}

/** Options for expo-auth-session's `promptAsync`. Rejects when the phone has no other browser. */
export async function authBrowserOptions() {
  return {
    ...(Platform.OS === 'android' && { browserPackage: await otherBrowser() }),
    // People leave the page to fetch the code from their mail, and must find it again.
    showInRecents: true,
    preferEphemeralSession: true,
  };
}

/** Some browsers pass a link on to the default browser, so it can return to us after all. */
export function cameStraightBack(url) {
  return handedOver?.url === url && Date.now() - handedOver.at < BOUNCE_WINDOW_MS;
}

/** A phone has no popup: its return address comes as a link. */
export function onPopupReturn() {
  return () => {};
}
