import type { TFunction } from 'i18next';

import type { Language } from '../catalogue/schemas/primitives';
import { formatDate } from '../i18n/formatDate';
import { DAY_MS } from '../time';

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: Date): string {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Formats a YYYY-MM-DD date as the same day in every time zone. */
export function formatLocalDate(
  localDate: string,
  language: Language,
  format: Parameters<typeof formatDate>[2],
): string {
  const [year, month, day] = localDate.split('-').map(Number);
  return formatDate(new Date(year, month - 1, day, 12), language, format);
}

/** Returns "Today", "Yesterday" or the date, with its year only if that is not the current year. */
export function formatRelativeDate(localDate: string, currentTime: Date, language: Language, t: TFunction): string {
  const currentDate = getLocalDate(currentTime);
  const ageInDays = (Date.parse(currentDate) - Date.parse(localDate)) / DAY_MS;
  if (ageInDays === 0) return t('journal.today');
  if (ageInDays === 1) return t('journal.yesterday');
  return formatLocalDate(
    localDate,
    language,
    localDate.startsWith(`${currentTime.getFullYear()}-`) ? 'dayAndMonth' : 'short',
  );
}
