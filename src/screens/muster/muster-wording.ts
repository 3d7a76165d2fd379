import i18next from 'i18next';
import type { MusterEntry } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import type { RollCallEntry, RollCallOutcome } from './roll-call';

export function formatAffiliation({
  trade,
  company,
}: Pick<MusterEntry, 'trade' | 'company'>): string {
  return [trade, company].filter(Boolean).join(' · ');
}

/** The latest thing known about the person: a check-in, their own report, or why they are listed. */
export function describeEntry(entry: RollCallEntry, { formatTime }: Formatters): string {
  const { status, selfReportedAt, checkedInAt, checkInRecorder } = entry;
  if (entry.isUnsent)
    return i18next.t('muster.entry.unsent', { status: i18next.t(`muster.statuses.${status}`) });
  if (status === 'self_reported' && selfReportedAt)
    return i18next.t('muster.entry.selfReported', { time: formatTime(selfReportedAt) });
  if (!checkedInAt || !checkInRecorder || status === 'unconfirmed' || status === 'self_reported')
    return i18next.t(`muster.sources.${entry.source}`);
  const checkIn = i18next.t(`muster.entry.checkIn.${status}`, {
    name: checkInRecorder.displayName,
    time: formatTime(checkedInAt),
  });
  return entry.checkInRecordedOffline
    ? `${checkIn} · ${i18next.t('muster.entry.recordedOffline')}`
    : checkIn;
}

export function describeOutcome(outcome: RollCallOutcome, { formatTime }: Formatters) {
  switch (outcome.kind) {
    case 'unaccounted':
      return {
        title: i18next.t('muster.outcomes.unaccounted.title', { count: outcome.count }),
        message: i18next.t('muster.outcomes.unaccounted.message'),
      };
    case 'allClear':
      return {
        title: i18next.t('muster.outcomes.allClear.title'),
        message: i18next.t('muster.outcomes.allClear.message', {
          time: formatTime(outcome.confirmedAt),
        }),
      };
    default:
      return {
        title: i18next.t(`muster.outcomes.${outcome.kind}.title`),
        message: i18next.t(`muster.outcomes.${outcome.kind}.message`),
      };
  }
}
