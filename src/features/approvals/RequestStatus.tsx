import { useTranslation } from 'react-i18next';
import type {
  LeaveStatus,
  RegularizationStatus,
  UserReference,
} from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { StatusStepper } from '../../components/ProgressBar';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

type RequestStatus = LeaveStatus | RegularizationStatus;

export const REQUEST_STATUS_STYLES: Record<RequestStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
};

export function RequestStatusBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Badge {...REQUEST_STATUS_STYLES[status]} label={t(`approvals.statuses.${status}`)} />;
}

interface RequestProgressProps {
  request: { status: RequestStatus; approver: UserReference | null; comment: string | null };
}

/** How far a leave or regularization request has come, and what its approver wrote. */
export function RequestProgress({ request: { status, approver, comment } }: RequestProgressProps) {
  const { t } = useTranslation();
  return (
    <>
      {(status === 'pending' || status === 'approved') && (
        <StatusStepper
          steps={[t('approvals.requested'), t('approvals.statuses.approved')]}
          currentIndex={status === 'approved' ? 1 : 0}
        />
      )}
      {comment && (
        <Notice
          tone={REQUEST_STATUS_STYLES[status].tone}
          icon="chatbubble"
          title={approver?.displayName}
          message={comment}
        />
      )}
    </>
  );
}
