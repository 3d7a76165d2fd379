import { t } from 'i18next';
import type { SearchRecord, SearchRecordType } from '../../api/generated/lanyard.schemas';
import type { BadgeProps } from '../../components/Badge';
import type { Tone } from '../../theme/theme';

/** The catalogue section that words each record type's `status`. */
const STATUS_KEY_PREFIXES: Record<SearchRecordType, string> = {
  task: 'tasks.status',
  incident: 'incidents.statuses',
  permit: 'permits.phases',
  inspection: 'inspections.status',
  scaffold: 'scaffolds.state',
  jha: 'jhas.statuses',
  deviation: 'deviations.status',
  observation: 'observations.kinds',
};

/** Any other status is neutral. */
const STATUSES_BY_TONE: [Tone, string[]][] = [
  ['danger', ['unsafe', 'not_inspected', 'rejected', 'returned', 'suspended']],
  [
    'warning',
    ['submitted', 'requested', 'pending', 'inspection_due', 'awaitingClosureConfirmation'],
  ],
  ['info', ['in_progress', 'investigating', 'in_review']],
  ['success', ['done', 'verified', 'approved', 'active', 'accepted', 'signed', 'in_date', 'safe']],
];

export function describeStatus({
  recordType,
  status,
}: Pick<SearchRecord, 'recordType' | 'status'>): BadgeProps {
  const tone = STATUSES_BY_TONE.find(([, statuses]) => statuses.includes(status))?.[0];
  return {
    tone: tone ?? 'neutral',
    label: t(`${STATUS_KEY_PREFIXES[recordType]}.${status}`, {
      defaultValue: t('search.unknownStatus'),
    }),
  };
}
