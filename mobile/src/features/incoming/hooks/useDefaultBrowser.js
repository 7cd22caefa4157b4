import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { whenBackInTouch } from '@/lib/connection';

import { DefaultBrowser } from '../../../../modules/default-browser';

/**
 * Android's browser role. The system stops showing its dialog after two refusals, and has none
 * before Android 10, so Settings is offered once asking has not worked.
 */
export function useDefaultBrowser() {
  const [isDefault, setIsDefault] = useState(false);
  const [hasAsked, setHasAsked] = useState(false);
  const refresh = useCallback(() => DefaultBrowser.isDefault().then(setIsDefault), []);

  useEffect(() => {
    refresh();
    return whenBackInTouch(refresh);
  }, [refresh]);

  async function ask() {
    // A phone without the dialog is no error: the Settings button takes over.
    await DefaultBrowser.requestRole().catch(() => {});
    await refresh();
    setHasAsked(true);
  }

  const openSettings = () => Linking.sendIntent('android.settings.MANAGE_DEFAULT_APPS_SETTINGS');

  return { isDefault, hasAsked, ask, openSettings };
}
