import { translate } from '@/i18n';
import { openInSystemBrowser } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

import { openAppLink } from './visit.store';

export const callHelpline = () => openAppLink('tel:1930');

/** A report needs sign-in and uploads, which the secure browser would forget or refuse. */
export function openReportingSite() {
  openInSystemBrowser('https://cybercrime.gov.in/').catch(() =>
    showErrorToast(translate('leaving.noBrowser')),
  );
}
