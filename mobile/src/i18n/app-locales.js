import { LANGUAGES } from '@engine';

import { localeFiles } from './locale-files';

/** By language: the app's `texts`, its `fonts`, and date-fns's locale as `dates`. */
export const APP_LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => [language, localeFiles(`./${language}/app/index.js`)]),
);
