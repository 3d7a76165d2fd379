import { useTranslation } from 'react-i18next';
import type { LeaveStatus } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme/theme';

const STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function LeaveStatusBadge({ status }: { status: LeaveStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`leave.status.${status}`)} />;
}
