import { router } from 'expo-router';
import { create } from 'zustand';

import { mayEndVisit } from '@/features/browser/hooks/useEndingGuard';
import { startCheck } from '@/features/checks/checks.service';
import { examineText } from '@/features/checks/on-phone';
import { resultRoute } from '@/lib/navigation';

// A cold start and the check's 15 s. After that, a page that opened by itself would be a surprise.
const AUTO_OPEN_WITHIN_MS = 20_000;

/**
 * What the interceptor shows: `{ scanId, autoOpenUntil }`, or `{ link, refused }` with what the
 * engine made of a link that cannot be checked. It is not in the route, so nothing outside the app
 * can set it.
 */
export const useInterception = create(() => ({}));

export const cancelAutoOpen = () => useInterception.setState({ autoOpenUntil: 0 });

function intercept(interception) {
  useInterception.setState(interception, true);
  return '/intercept';
}

async function prepareRoute({ scanId, link, input: examined, source, at }) {
  if (scanId) return resultRoute(scanId);
  // A link that arrives alone is taken exactly, as one in a code is.
  const input = examined ?? (await examineText(link, 'qr'));
  if (input.error) return intercept({ link, refused: input });
  const id = await startCheck(input, source);
  if (source === 'share') return resultRoute(id);
  return intercept({ scanId: id, autoOpenUntil: at + AUTO_OPEN_WITHIN_MS });
}

export async function showArrival(arrival) {
  if (!(await mayEndVisit())) return;
  const route = await prepareRoute(arrival);
  // This also ends a visit in the secure browser: on Android two would share their cookies.
  if (router.canDismiss()) router.dismissAll();
  router.push(route);
}
