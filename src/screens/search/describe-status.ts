import { t } from 'i18next';
import type { SearchRecord, SearchRecordType } from '../../api/generated/lanyard.schemas';
import type { BadgeProps } from '../../components/Badge';
import type { Tone } from '../../theme/theme';

/** The catalogue section and the tones of each record type's own screens. Other statuses are neutral. */
const STATUS_STYLES: Record<SearchRecordType, { keyPrefix: string; tones: Record<string, Tone> }> =
  {
    task: {
      keyPrefix: 'tasks.status',
      tones: { in_progress: 'info', done: 'success', verified: 'success' },
    },
    incident: {
      keyPrefix: 'incidents.statuses',
      tones: { submitted: 'warning', investigating: 'info', closed: 'success' },
    },
    permit: {
      keyPrefix: 'permits.phases',
      tones: {
        requested: 'warning',
        approved: 'info',
        active: 'success',
        suspended: 'danger',
        awaitingClosureConfirmation: 'warning',
        rejected: 'danger',
      },
    },
    inspection: {
      keyPrefix: 'inspections.status',
      tones: { in_review: 'info', accepted: 'success', returned: 'warning' },
    },
    scaffold: {
      keyPrefix: 'scaffolds.state',
      tones: {
        in_date: 'success',
        inspection_due: 'warning',
        not_inspected: 'danger',
        unsafe: 'danger',
      },
    },
    jha: { keyPrefix: 'jhas.statuses', tones: { signed: 'success' } },
    deviation: {
      keyPrefix: 'deviations.status',
      tones: { pending: 'info', approved: 'success', rejected: 'danger' },
    },
    observation: { keyPrefix: 'observations.kinds', tones: { safe: 'success', unsafe: 'danger' } },
  };

export function describeStatus({
  recordType,
  status,
}: Pick<SearchRecord, 'recordType' | 'status'>): BadgeProps {
  const { keyPrefix, tones } = STATUS_STYLES[recordType];
  return {
    tone: tones[status] ?? 'neutral',
    label: t(`${keyPrefix}.${status}`, { defaultValue: t('search.unknownStatus') }),
  };
}
