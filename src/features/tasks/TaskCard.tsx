import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskListItem } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { OutboxBadge } from '../outbox/UnsentRows';
import { useOpenRecord } from '../record-links';
import { TaskStatusBadge } from './TaskStatusBadge';
import { getExpectedStatus, useTaskOutboxItems } from './unsent-changes';
import { isTaskUnfinished, useDueLabel } from './use-due-label';

interface TaskCardProps {
  task: TaskListItem;
  /** While the list selects tasks, a tap toggles this one instead of opening it. */
  selection?: { isSelected: boolean; onToggle: () => void };
  onLongPress?: () => void;
}

function SelectionBadge({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  if (isSelected)
    return <Badge tone="accent" icon="checkbox" label={t('tasks.selection.selected')} />;
  return <Badge tone="neutral" icon="square-outline" label={t('tasks.selection.select')} />;
}

/** A list row that opens the task. It shows the status that the user's unsent changes lead to. */
export function TaskCard({ task, selection, onLongPress }: TaskCardProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const unsentItems = useTaskOutboxItems(task.id);
  const status = getExpectedStatus(task.status, unsentItems);
  const dueLabel = useDueLabel({ status, dueDate: task.dueDate });
  const [unsentItem] = unsentItems;
  const isHighPriority = task.priority === 'high' && isTaskUnfinished({ status });

  function describeOrigin() {
    const { source, sourceNumber, corrective } = task;
    if (source === 'manual') return corrective && t('tasks.corrective');
    // The title is the checklist item, which reads as if nothing were wrong.
    if (source === 'inspection' && sourceNumber)
      return t('tasks.failedIn', { number: sourceNumber });
    return sourceNumber ?? t(`tasks.source.${source}`);
  }

  return (
    <RecordCard
      overline={[task.number, describeOrigin()].filter(Boolean).join(' · ')}
      title={task.title}
      badge={
        <Row>
          {isHighPriority && (
            <View accessible role="img" aria-label={t('tasks.priorityBadge.high')}>
              <Icon name="flag" size={16} color="warning" />
            </View>
          )}
          {selection ? (
            <SelectionBadge isSelected={selection.isSelected} />
          ) : (
            <TaskStatusBadge status={status} />
          )}
        </Row>
      }
      personName={task.assignee.displayName}
      time={dueLabel}
      highlight={dueLabel.isOverdue ? 'danger' : undefined}
      onPress={selection?.onToggle ?? (() => openRecord('task', task.id))}
      onLongPress={onLongPress}
    >
      {(task.needsReassignment || unsentItem) && (
        <Row wrap>
          {unsentItem && <OutboxBadge status={unsentItem.status} />}
          {task.needsReassignment && (
            <Badge tone="danger" icon="person-remove" label={t('tasks.needsReassignment')} />
          )}
        </Row>
      )}
    </RecordCard>
  );
}
