import Feather from '@expo/vector-icons/Feather';
import { Platform } from 'react-native';

import { APP_LOCALES } from '@/i18n/app-locales';

/** `face` is regular, bold or display. A language with no display face uses its bold one. */
const familyOf = (language, face) =>
  `${language}_${face in APP_LOCALES[language].fonts ? face : 'bold'}`;

/** An address can be in any script. A phone has fonts of its own to fall back on; a browser may not. */
export function fontFamily(language, face) {
  if (Platform.OS !== 'web') return familyOf(language, face);
  const languages = new Set([language, ...Object.keys(APP_LOCALES)]);
  return [...languages].map((each) => familyOf(each, face)).join(', ');
}

const filesOf = ([language, { fonts }]) =>
  Object.entries(fonts).map(([face, file]) => [familyOf(language, face), file]);

export const FONT_FILES = {
  ...Feather.font,
  ...Object.fromEntries(Object.entries(APP_LOCALES).flatMap(filesOf)),
};
