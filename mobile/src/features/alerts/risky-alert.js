import { onScanCompleted } from '@/features/checks/run-scan';
import { translate } from '@/i18n';
import { reportError } from '@/lib/crash-reports';

import { receiveMessage } from './receive-message';

// Nothing here needs the router or the root layout, which Android's share sheet runs without.

const ALERTING_SOURCES = ['browser', 'share'];

/** Never rejects. The text names no address, since it shows on the lock screen. */
export async function alertIfRisky(scan) {
  if (scan?.verdict !== 'risky' || !ALERTING_SOURCES.includes(scan.source)) return;
  await receiveMessage(scan.userId, {
    kind: 'suspicious_link',
    title: translate(`alerts.${scan.type}.title`),
    body: translate(`alerts.${scan.type}.body`),
    scanId: scan.id,
  }).catch(reportError);
}

/** Lasts as long as the process. Calling it again changes nothing. */
export function watchForRiskyScans() {
  onScanCompleted(alertIfRisky);
}
