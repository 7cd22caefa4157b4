import { LANGUAGES } from '@engine';
import { I18n } from 'i18n-js';

import { currentLanguage, useLanguage } from '@/features/preferences/preferences.store';

import { APP_LOCALES } from './app-locales';

const i18n = new I18n(
  Object.fromEntries(LANGUAGES.map((locale) => [locale, APP_LOCALES[locale].texts])),
);

const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((locale) => [locale, (key, values) => i18n.t(key, { ...values, locale })]),
);

/** For components: they draw again when the language changes. */
export const useTranslate = () => TRANSLATORS[useLanguage()];

/** For text that is made once, such as a toast or a notification. */
export const translate = (key, values) => TRANSLATORS[currentLanguage()](key, values);
