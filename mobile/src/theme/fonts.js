import Feather from '@expo/vector-icons/Feather';

import { APP_LOCALES } from '@/i18n/app-locales';

/** `face` is regular, bold or display. A language with no display face uses its bold one. */
export const fontFamily = (language, face) =>
  `${language}_${face in APP_LOCALES[language].fonts ? face : 'bold'}`;

const filesOf = ([language, { fonts }]) =>
  Object.entries(fonts).map(([face, file]) => [fontFamily(language, face), file]);

export const FONT_FILES = {
  ...Feather.font,
  ...Object.fromEntries(Object.entries(APP_LOCALES).flatMap(filesOf)),
};
