import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

import { APP_LOCALES } from './app-locales';

/** `pattern` is a date-fns pattern. */
export const formatDate = (time, pattern, language) =>
  format(time, pattern, { locale: APP_LOCALES[language].dates });

export const formatDateAndTime = (time, language) => formatDate(time, 'd MMM yyyy, p', language);

/** For lists: the time alone for today, and the day too for anything older. */
export const formatBriefly = (time, language) =>
  isToday(time) ? formatDate(time, 'p', language) : formatDateAndTime(time, language);
