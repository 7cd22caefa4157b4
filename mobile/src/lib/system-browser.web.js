export async function openInSystemBrowser(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function authBrowserOptions() {
  return {};
}

export function cameStraightBack() {
  return false;
}

/** Hears the sign-in popup's return address, also after a reload has ended the library's wait. */
export function onPopupReturn(handle) {
  function listener({ origin, data, source }) {
    if (origin !== window.location.origin || !data?.expoSender) return;
    source?.close();
    handle(data.url);
  }
  window.addEventListener('message', listener);
  return () => window.removeEventListener('message', listener);
}
