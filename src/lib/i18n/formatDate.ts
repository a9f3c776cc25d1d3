import type { Language } from '../catalogue/schemas/primitives';

const LOCALES: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

const DATE_FORMATS = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dateAndTime: { day: 'numeric', month: 'short', year: 'numeric', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats `date`, a Date or an ISO 8601 timestamp, in the device's time zone. */
export function formatDate(date: Date | string, language: Language, format: keyof typeof DATE_FORMATS): string {
  return new Intl.DateTimeFormat(LOCALES[language], DATE_FORMATS[format]).format(new Date(date));
}
