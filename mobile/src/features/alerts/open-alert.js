import { keepArrival } from '@/features/incoming/arrival.store';
import { translate } from '@/i18n';
import { reportError } from '@/lib/crash-reports';
import { openInSystemBrowser } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

import { markRead } from './alerts.repository';

/** Opens the alert's Result or its article, if it has either, and marks it as read. */
export function openAlert(alert) {
  markRead(alert).catch(reportError);
  if (alert.scanId) {
    // As an arrival it waits out a cold start, and ends any visit in the secure browser.
    keepArrival({ scanId: alert.scanId });
  } else if (alert.articleUrl) {
    openInSystemBrowser(alert.articleUrl).catch(() =>
      showErrorToast(translate('leaving.noBrowser')),
    );
  }
}
