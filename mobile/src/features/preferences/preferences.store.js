import { LANGUAGES } from '@engine';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

function deviceLanguage() {
  const [{ languageCode }] = getLocales();
  return LANGUAGES.includes(languageCode) ? languageCode : 'en';
}

/** What belongs to this phone, whoever is signed in. `appearance` is system, light or dark. */
export const usePreferences = create(
  persist(() => ({ language: deviceLanguage(), appearance: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restorePreferences = () => usePreferences.persist.rehydrate();

export const currentLanguage = () => usePreferences.getState().language;

export const useLanguage = () => usePreferences((preferences) => preferences.language);

export const chooseLanguage = (language) => usePreferences.setState({ language });

export const APPEARANCES = ['system', 'light', 'dark'];

export const chooseAppearance = (appearance) => usePreferences.setState({ appearance });
