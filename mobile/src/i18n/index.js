import { LANGUAGES } from '@engine/vocabulary';
import { I18n } from 'i18n-js';

import { currentLanguage, useLanguage } from '@/features/preferences/preferences.store';

import { TRANSLATIONS } from './translations';

const i18n = new I18n(TRANSLATIONS);

const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((locale) => [locale, (key, values) => i18n.t(key, { ...values, locale })]),
);

/** For components: they draw again when the language changes. */
export const useTranslate = () => TRANSLATORS[useLanguage()];

/** For text that is made once, such as a toast or a notification. */
export const translate = (key, values) => TRANSLATORS[currentLanguage()](key, values);
