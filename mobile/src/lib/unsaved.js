import { translate } from '@/i18n';

import { showErrorToast } from './toast';

/** Wraps an action that writes to the phone, so that a failed save is shown and not thrown. */
export const toastIfUnsaved =
  (action) =>
  (...values) =>
    action(...values).catch(() => showErrorToast(translate('common.saveFailed')));
