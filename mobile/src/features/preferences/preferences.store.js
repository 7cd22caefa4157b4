import { LANGUAGES } from '@engine';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

function deviceLanguage() {
  const [{ languageCode }] = getLocales();
  return LANGUAGES.includes(languageCode) ? languageCode : 'en';
}

/** Release 0.1.0 stored whatever language the account had, even one that it lacked. */
function mergeStored(stored, defaults) {
  const preferences = { ...defaults, ...stored };
  if (LANGUAGES.includes(preferences.language)) return preferences;
  return { ...preferences, language: defaults.language };
}

/**
 * What belongs to this phone, whoever is signed in. `appearance` is system, light or dark.
 * `isLanguagePicked` from when a person picks a language until an account has taken it.
 */
export const usePreferences = create(
  persist(() => ({ language: deviceLanguage(), appearance: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: mergeStored,
  }),
);

export const restorePreferences = () => usePreferences.persist.rehydrate();

export const currentLanguage = () => usePreferences.getState().language;

export const useLanguage = () => usePreferences((preferences) => preferences.language);

export const chooseLanguage = (language) =>
  usePreferences.setState({ language, isLanguagePicked: true });

/** Gives the language that a person has picked, if any, once. */
export function takePickedLanguage() {
  const { language, isLanguagePicked } = usePreferences.getState();
  if (!isLanguagePicked) return undefined;
  usePreferences.setState({ isLanguagePicked: undefined });
  return language;
}

/** Shows the account's language, unless this build lacks it or another has just been picked. */
export function followLanguage(language) {
  const { language: shown, isLanguagePicked } = usePreferences.getState();
  if (isLanguagePicked || language === shown || !LANGUAGES.includes(language)) return;
  usePreferences.setState({ language });
}

export const APPEARANCES = ['system', 'light', 'dark'];

export const chooseAppearance = (appearance) => usePreferences.setState({ appearance });
