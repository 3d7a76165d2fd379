import { formatDayAndMonth } from '../../time/date-text.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { ClockEvent } from './schemas.ts';

/** `localDateTime` is YYYY-MM-DDTHH:mm in the organization's timezone. */
export function createCrewClockText(
  direction: ClockEvent['direction'],
  supervisorName: string,
  localDateTime: string,
): NotificationText {
  const date = localDateTime.slice(0, 10);
  const time = localDateTime.slice(11);
  return {
    en: {
      title: `${supervisorName} clocked you ${direction}`,
      body: `${formatDayAndMonth(date, 'en')} at ${time}`,
    },
    es: {
      title: `${supervisorName} fichó tu ${direction === 'in' ? 'entrada' : 'salida'}`,
      body: `${formatDayAndMonth(date, 'es')} a las ${time}`,
    },
  };
}
