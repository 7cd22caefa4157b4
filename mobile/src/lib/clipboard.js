import * as Clipboard from 'expo-clipboard';

import { translate } from '@/i18n';

import { showErrorToast, showToast } from './toast';

export async function copyText(text) {
  if (await Clipboard.setStringAsync(text)) showToast(translate('common.copied'));
  else showErrorToast(translate('common.copyFailed'));
}

/** Empty when the clipboard holds no text or may not be read. */
export const readClipboard = () => Clipboard.getStringAsync().catch(() => '');
