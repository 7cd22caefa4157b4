import { Linking } from 'react-native';

import { translate } from '@/i18n';
import { openInSystemBrowser } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

const callHelpline = () =>
  Linking.openURL('tel:1930').catch(() => showErrorToast(translate('recovery.noDialler')));

// A report needs sign-in and uploads, which the secure browser would forget or refuse.
const reportAt = (address) => () =>
  openInSystemBrowser(address).catch(() => showErrorToast(translate('leaving.noBrowser')));

/** What someone who has been cheated should do, most urgent first. Keys are under `recovery`. */
export const RECOVERY_STEPS = [
  { key: 'bank' },
  { key: 'helpline', action: { key: 'call', icon: 'phone', onPress: callHelpline } },
  { key: 'password' },
  { key: 'identity' },
  {
    key: 'report',
    action: {
      key: 'website',
      icon: 'external-link',
      onPress: reportAt('https://cybercrime.gov.in/'),
    },
  },
  {
    key: 'reportSender',
    action: {
      key: 'chakshu',
      icon: 'external-link',
      onPress: reportAt('https://sancharsaathi.gov.in/sfc/'),
    },
  },
];
