import type { Language } from '../http/schemas.ts';

const OPTIONS = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', OPTIONS),
  es: new Intl.DateTimeFormat('es', OPTIONS),
};

/** Two YYYY-MM-DD dates as "2 – 4 March" or "2–4 de marzo". */
export function formatDayAndMonthRange(from: string, to: string, language: Language): string {
  return FORMATS[language].formatRange(new Date(from), new Date(to));
}

/** A YYYY-MM-DD date as "2 March" or "2 de marzo". */
export function formatDayAndMonth(date: string, language: Language): string {
  return FORMATS[language].format(new Date(date));
}
