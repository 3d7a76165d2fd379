import { useTranslation } from 'react-i18next';
import type { TaskListItem } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { OutboxBadge } from '../outbox/UnsentRows';
import { useOpenRecord } from '../record-links';
import { useOutboxItems } from '../../outbox/use-outbox-items';
import { TaskStatusBadge } from './TaskStatusBadge';
import { isTaskUnfinished, useDueLabel } from './use-due-label';

interface TaskCardProps {
  task: TaskListItem;
  onLongPress?: () => void;
}

/** A list row that opens the task. */
export function TaskCard({ task, onLongPress }: TaskCardProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const dueLabel = useDueLabel(task);
  const [unsentItem] = useOutboxItems(task.id);
  const isHighPriority = task.priority === 'high' && isTaskUnfinished(task);
  const origin =
    task.source === 'manual'
      ? task.corrective && t('tasks.correctiveAction')
      : [t(`tasks.source.${task.source}`), task.sourceNumber].filter(Boolean).join(' ');
  return (
    <RecordCard
      overline={[task.number, origin].filter(Boolean).join(' · ')}
      title={task.title}
      badge={<TaskStatusBadge status={task.status} />}
      personName={task.assignee.displayName}
      time={dueLabel}
      highlight={dueLabel.isOverdue ? 'danger' : undefined}
      onPress={() => openRecord('task', task.id)}
      onLongPress={onLongPress}
    >
      {(isHighPriority || task.needsReassignment || unsentItem) && (
        <Row wrap>
          {unsentItem && <OutboxBadge status={unsentItem.status} />}
          {isHighPriority && (
            <Badge tone="warning" icon="flag" label={t('tasks.priorityBadge.high')} />
          )}
          {task.needsReassignment && (
            <Badge tone="danger" icon="person-remove" label={t('tasks.needsReassignment')} />
          )}
        </Row>
      )}
    </RecordCard>
  );
}
