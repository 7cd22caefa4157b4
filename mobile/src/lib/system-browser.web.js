export async function openInSystemBrowser(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function authBrowserOptions() {
  return {};
}

export function cameStraightBack() {
  return false;
}
