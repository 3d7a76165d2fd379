import { useTranslation } from 'react-i18next';
import type { PermitSummary } from '../../api/generated/lanyard.schemas';
import { ListRow } from '../../components/ListRow';
import { getRecordIcon, useOpenRecord } from '../record-links';

const PHASE_TONES = {
  requested: 'warning',
  approved: 'info',
  active: 'success',
  suspended: 'danger',
  closed: 'neutral',
  rejected: 'neutral',
} as const;

interface LinkedPermitRowProps {
  permit: Pick<PermitSummary, 'id' | 'number' | 'title' | 'status'>;
  isSuspended: boolean;
}

/** A permit on the detail screen of a record that it references. */
export function LinkedPermitRow({ permit, isSuspended }: LinkedPermitRowProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const phase = isSuspended ? 'suspended' : permit.status;
  return (
    <ListRow
      icon={getRecordIcon('permit')}
      tone={PHASE_TONES[phase]}
      title={permit.title}
      subtitle={`${permit.number} · ${t(`permits.phases.${phase}`)}`}
      onPress={() => openRecord('permit', permit.id)}
    />
  );
}
