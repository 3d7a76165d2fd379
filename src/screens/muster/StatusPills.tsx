import { useTranslation } from 'react-i18next';
import type { MusterEntry, MusterEntryStatus } from '../../api/generated/lanyard.schemas';
import { Pill, PillRow } from '../../components/Pill';
import { countStatuses, ENTRY_STATUSES } from './roll-call';

interface StatusPillsProps {
  entries: MusterEntry[];
  /** Keeps the statuses that nobody has, so that the pills do not move while the counts change. */
  showsEmpty: boolean;
  value: MusterEntryStatus | undefined;
  onChange: (status: MusterEntryStatus | undefined) => void;
}

export function StatusPills({ entries, showsEmpty, value, onChange }: StatusPillsProps) {
  const { t } = useTranslation();
  const counts = countStatuses(entries);
  const statuses = ENTRY_STATUSES.filter(
    (status) => showsEmpty || counts[status] > 0 || status === value,
  );
  if (statuses.length === 1 && !value) return null;
  return (
    <PillRow>
      <Pill
        label={`${t('common.all')} ${entries.length}`}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {statuses.map((status) => (
        <Pill
          key={status}
          label={`${t(`muster.statuses.${status}`)} ${counts[status]}`}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </PillRow>
  );
}
