import { Linking } from 'react-native';

import { translate } from '@/i18n';
import { openInSystemBrowser } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

const callHelpline = () =>
  Linking.openURL('tel:1930').catch(() => showErrorToast(translate('recovery.noDialler')));

// A report needs sign-in and uploads, which the secure browser would forget or refuse.
const reportAt = (address) => () =>
  openInSystemBrowser(address).catch(() => showErrorToast(translate('leaving.noBrowser')));

/** The buttons of the recovery steps, by step. `label` is a text under `recovery`. */
export const RECOVERY_ACTIONS = {
  helpline: { label: 'call', icon: 'phone', onPress: callHelpline },
  report: {
    label: 'website',
    icon: 'external-link',
    onPress: reportAt('https://cybercrime.gov.in/'),
  },
  reportSender: {
    label: 'chakshu',
    icon: 'external-link',
    onPress: reportAt('https://sancharsaathi.gov.in/sfc/'),
  },
};
