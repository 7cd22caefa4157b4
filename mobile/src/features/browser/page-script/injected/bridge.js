import { LONGEST_MESSAGE } from '../limits';

// Taken before the page's own scripts run, so that replacing these later changes nothing.
const bridge = window.webkit?.messageHandlers?.ReactNativeWebView ?? window.ReactNativeWebView;
const post = bridge.postMessage.bind(bridge);
const { stringify } = JSON;

export const isTopFrame = window === top;

/** The origin of the page in the address bar, by which the app tells a late message from its own. */
export const pageOrigin = () =>
  isTopFrame ? location.origin : Array.from(location.ancestorOrigins).pop();

export const send = (message) => post(stringify(message));

export const fits = (message) => stringify(message).length <= LONGEST_MESSAGE;

/** Swaps each named method that the owner has for what `make` gives for it. */
export function replace(owner, names, make) {
  for (const name of names) if (owner?.[name]) owner[name] = make(owner[name]);
}

/** A page can break any built-in that we call. That must cost one detail, and not the warning. */
export function attempt(work, fallback) {
  try {
    return work();
  } catch {
    return fallback;
  }
}
