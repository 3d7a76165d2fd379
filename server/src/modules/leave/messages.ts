import type { Language } from '../../http/schemas.ts';
import { formatDayAndMonthRange } from '../../time/date-text.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { LeaveRequestListItem } from './schemas.ts';

const WORDING = {
  en: {
    formatDays: (days: number) => (days === 1 ? '1 day' : `${days} days`),
    halfDay: 'half a day',
  },
  es: {
    formatDays: (days: number) => (days === 1 ? '1 día' : `${days} días`),
    halfDay: 'medio día',
  },
};

function formatPeriod({ from, to, halfDay, days }: LeaveRequestListItem, language: Language) {
  const wording = WORDING[language];
  const dates = formatDayAndMonthRange(from, to, language);
  return `${dates} · ${halfDay ? wording.halfDay : wording.formatDays(days)}`;
}

/** Leaves the type out, because "Sick leave" on a lock screen would disclose the reason. */
function createText(request: LeaveRequestListItem, titles: Record<Language, string>) {
  return {
    en: { title: titles.en, body: formatPeriod(request, 'en') },
    es: { title: titles.es, body: formatPeriod(request, 'es') },
  };
}

export function createLeaveRequestedText(request: LeaveRequestListItem): NotificationText {
  const { displayName } = request.user;
  return createText(request, {
    en: `${displayName} asked for leave`,
    es: `${displayName} solicitó una ausencia`,
  });
}

export function createLeaveApprovedText(request: LeaveRequestListItem): NotificationText {
  return createText(request, { en: 'Your leave was approved', es: 'Se aprobó tu ausencia' });
}

export function createLeaveRejectedText(request: LeaveRequestListItem): NotificationText {
  return createText(request, { en: 'Your leave was rejected', es: 'Se rechazó tu ausencia' });
}
