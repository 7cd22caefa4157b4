// Taken before the page's own scripts run, so that replacing these later changes nothing.
const bridge = window.webkit?.messageHandlers?.ReactNativeWebView ?? window.ReactNativeWebView;
const post = bridge.postMessage.bind(bridge);
const { stringify } = JSON;

export const send = (message) => post(stringify(message));

/** Swaps each named method that the owner has for what `make` gives for it. */
export function replace(owner, names, make) {
  for (const name of names) if (owner?.[name]) owner[name] = make(owner[name]);
}
