import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restorePreferences } from '@/features/preferences/preferences.store';
import { restoreSession } from '@/features/session/session.store';
import { FONT_FILES } from '@/theme/fonts';

/** True once the fonts, the language and the session are loaded, so that nothing flashes. */
export function useAppReady() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // A keychain that cannot be read leaves the person signed out, not stuck on the splash screen.
    Promise.allSettled([restorePreferences(), restoreSession()]).then(() => setIsRestored(true));
  }, []);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
