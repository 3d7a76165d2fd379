import { useTranslation } from 'react-i18next';
import type { TaskStatus } from '../../api/generated/lanyard.schemas';
import { Badge, type BadgeProps } from '../../components/Badge';

const STATUS_STYLES: Record<TaskStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'neutral' },
  in_progress: { tone: 'info' },
  done: { tone: 'success' },
  verified: { tone: 'success', icon: 'checkmark-done' },
};

export function TaskStatusBadge({ status }: { status: TaskStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`tasks.status.${status}`)} />;
}
