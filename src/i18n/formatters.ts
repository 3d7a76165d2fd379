import { format, parseISO } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { TFunction } from 'i18next';
import { countDaysBetween } from '../utils/dates';

type Instant = string | number | Date;

/** Cached, because Hermes constructs them slowly and a list formats many numbers. */
const numberFormats: Record<string, Intl.NumberFormat> = {};

/** Formats dates, times and numbers in `language`, on the wall clock of the organization's `timezone`. */
export function createFormatters(t: TFunction, language: string, timezone: string) {
  const locale = language === 'es' ? es : enGB;

  const getLocalDate = (instant: Instant) => formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
  const getToday = () => getLocalDate(Date.now());
  const formatTime = (instant: Instant) => formatInTimeZone(instant, timezone, 'HH:mm');

  /** Formats a YYYY-MM-DD `date` with a date-fns `pattern`. */
  function formatDateWithPattern(date: string, pattern: string): string {
    const text = format(parseISO(`${date}T12:00`), pattern, { locale });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** "28 Feb", with the year when it is not the current one. */
  function formatDate(date: string): string {
    return formatDateWithPattern(
      date,
      date.slice(0, 4) === getToday().slice(0, 4) ? 'd MMM' : 'd MMM yyyy',
    );
  }

  /** "7–9 Feb" within one month, otherwise both dates. */
  function formatDateRange(from: string, to: string): string {
    if (from === to) return formatDate(from);
    const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
    return isSameMonth
      ? `${Number(from.slice(8))}–${formatDate(to)}`
      : `${formatDate(from)} – ${formatDate(to)}`;
  }

  /** "Today", "Yesterday", "Tomorrow" or the date. */
  function formatRelativeDate(date: string): string {
    const dayOffset = countDaysBetween(getToday(), date);
    if (Math.abs(dayOffset) > 1) return formatDate(date);
    return t(dayOffset === 0 ? 'time.today' : dayOffset < 0 ? 'time.yesterday' : 'time.tomorrow');
  }

  const formatDateTime = (instant: Instant) =>
    `${formatRelativeDate(getLocalDate(instant))}, ${formatTime(instant)}`;

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(0, Math.floor(durationMs / millisecondsInMinute));
    const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    if (values.hours === 0) return t('time.minutes', values);
    return t(values.minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', values);
  }

  /** "Just now", "12 min ago", "3 h ago", then the date and time. */
  function formatAge(instant: Instant): string {
    const minutes = Math.floor((Date.now() - new Date(instant).getTime()) / millisecondsInMinute);
    if (minutes < 1) return t('time.justNow');
    if (minutes < 60) return t('time.minutesAgo', { minutes });
    return minutes < 12 * 60
      ? t('time.hoursAgo', { hours: Math.floor(minutes / 60) })
      : formatDateTime(instant);
  }

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    const key = `${language} ${maximumFractionDigits}`;
    numberFormats[key] ??= new Intl.NumberFormat(language, { maximumFractionDigits });
    return numberFormats[key].format(value);
  }

  return {
    getLocalDate,
    getToday,
    /** The ISO timestamp at which the organization's wall clock shows `date` and `time`. */
    getTimestamp: (date: string, time: string) =>
      fromZonedTime(`${date}T${time}`, timezone).toISOString(),
    formatDateWithPattern,
    formatDate,
    formatRelativeDate,
    formatDateRange,
    /** "Tuesday 2 March". */
    formatLongDate: (date: string) => formatDateWithPattern(date, t('time.longDatePattern')),
    formatTime,
    formatDateTime,
    /** With the year and no relative words, for documents. */
    formatFullDateTime: (instant: Instant) =>
      formatInTimeZone(instant, timezone, 'd MMM yyyy, HH:mm', { locale }),
    formatDuration,
    formatAge,
    formatNumber,
    formatDistance: (metres: number) =>
      metres < 1000 ? `${formatNumber(metres, 0)} m` : `${formatNumber(metres / 1000)} km`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
