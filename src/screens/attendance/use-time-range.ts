import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../features/use-formatters';

/** Returns a function that words two timestamps, such as "22:00–06:10 (next day)". */
export function useFormatTimeRange() {
  const { t } = useTranslation();
  const { formatTime, getLocalDate } = useFormatters();
  return function formatTimeRange(start: string, end: string | null, isOpen = false): string {
    if (end === null) {
      const key = isOpen ? 'attendance.since' : 'attendance.withoutClockOut';
      return t(key, { time: formatTime(start) });
    }
    const range = `${formatTime(start)}–${formatTime(end)}`;
    return getLocalDate(start) === getLocalDate(end) ? range : t('attendance.toNextDay', { range });
  };
}
