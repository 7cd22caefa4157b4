import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { kn } from 'date-fns/locale/kn';
import { ta } from 'date-fns/locale/ta';
import { te } from 'date-fns/locale/te';

const LOCALES = { en: enIN, hi, ta, te, kn };

/** `pattern` is a date-fns pattern. */
export const formatDate = (time, pattern, language) =>
  format(time, pattern, { locale: LOCALES[language] });

export const formatDateAndTime = (time, language) => formatDate(time, 'd MMM yyyy, p', language);

/** For lists: the time alone for today, and the day too for anything older. */
export const formatBriefly = (time, language) =>
  isToday(time) ? formatDate(time, 'p', language) : formatDateAndTime(time, language);
