import { formatDayAndMonth } from '../../time/date-text.ts';
import type { NotificationText } from '../notifications/notify.ts';

export function createRequestedText(requesterName: string, date: string): NotificationText {
  return {
    en: {
      title: 'Regularization to approve',
      body: `${requesterName} asked to correct ${formatDayAndMonth(date, 'en')}.`,
    },
    es: {
      title: 'Regularización por aprobar',
      body: `${requesterName} pidió corregir el ${formatDayAndMonth(date, 'es')}.`,
    },
  };
}

export function createDecidedText(
  status: 'approved' | 'rejected',
  approverName: string,
  date: string,
): NotificationText {
  const spanishStatus = status === 'approved' ? 'aprobada' : 'rechazada';
  return {
    en: {
      title: `Your regularization was ${status}`,
      body: `${formatDayAndMonth(date, 'en')} · ${approverName}`,
    },
    es: {
      title: `Tu regularización fue ${spanishStatus}`,
      body: `${formatDayAndMonth(date, 'es')} · ${approverName}`,
    },
  };
}
