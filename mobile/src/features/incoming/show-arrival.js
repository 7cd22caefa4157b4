import { readInput } from '@engine';
import { router } from 'expo-router';

import { mayEndVisit } from '@/features/browser/hooks/useEndingGuard';
import { startCheck } from '@/features/checks/checks.service';
import { resultRoute } from '@/lib/navigation';

import { beginInterception } from './interception.store';

// A cold start and the check's 15 s. After that, a page that opened by itself would be a surprise.
const AUTO_OPEN_WITHIN_MS = 20_000;

async function prepareRoute({ scanId, link, source, at }) {
  if (scanId) return resultRoute(scanId);
  if (source === 'share') return resultRoute(await startCheck(readInput(link, 'share'), source));

  const input = readInput(link, 'link');
  beginInterception(
    input.error
      ? { link, error: input.error }
      : { scanId: await startCheck(input, source), autoOpenUntil: at + AUTO_OPEN_WITHIN_MS },
  );
  return '/intercept';
}

export async function showArrival(arrival) {
  if (!(await mayEndVisit())) return;
  const route = await prepareRoute(arrival);
  // This also ends a visit in the secure browser: on Android two would share their cookies.
  if (router.canDismiss()) router.dismissAll();
  router.push(route);
}
