import { router } from 'expo-router';

/** A screen that a link or an alert opened may have nothing beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/check');
}

// Routes carry only a scan's id: an address would be decoded twice, and a verdict could be forged.
export const resultRoute = (scanId) => ({ pathname: '/result/[id]', params: { id: scanId } });
export const browserRoute = (scanId) => ({ pathname: '/browser', params: { scanId } });
