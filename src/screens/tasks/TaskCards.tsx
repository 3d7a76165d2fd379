import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TaskStatus, type TaskSource } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatusStepper } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { getRecordIcon, useOpenRecord } from '../../features/record-links';
import { TaskStatusBadge } from '../../features/tasks/TaskStatusBadge';
import { isTaskUnfinished, useDueLabel } from '../../features/tasks/use-due-label';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';
import type { LocalTask } from './local-task';

const STATUSES = Object.values(TaskStatus);

export function TaskSummaryCard({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const dueLabel = useDueLabel(task);
  return (
    <Card>
      <Row wrap>
        {isTaskUnfinished(task) ? (
          <Badge
            tone={dueLabel.isOverdue ? 'danger' : 'info'}
            icon={dueLabel.icon}
            label={dueLabel.label}
          />
        ) : (
          <TaskStatusBadge status={task.status} />
        )}
        <Badge
          tone={task.priority === 'high' ? 'warning' : 'neutral'}
          icon="flag"
          label={t(`tasks.priorityBadge.${task.priority}`)}
        />
        {task.source === 'inspection' && (
          <Badge tone="accent" icon="close" label={t('tasks.failedCheck')} />
        )}
        {task.corrective && task.source === 'manual' && (
          <Badge tone="accent" label={t('tasks.corrective')} />
        )}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle" selectable>
          {task.title}
        </Text>
        {task.description !== '' && (
          <Text color="secondary" selectable>
            {task.description}
          </Text>
        )}
      </Column>
      <StatusStepper
        steps={STATUSES.map((status) => t(`tasks.status.${status}`))}
        currentIndex={STATUSES.indexOf(task.status)}
      />
    </Card>
  );
}

function AssignmentRow({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isOverdue } = useDueLabel(task);
  return (
    <Row gap="md" style={styles.assignment}>
      <Avatar name={task.assignee.displayName} />
      <Column gap="none" fill>
        <Text variant="caption" color="secondary">
          {t('tasks.fields.assignee')}
        </Text>
        <Text variant="bodyStrong">{task.assignee.displayName}</Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="caption" color="secondary">
          {t('tasks.detail.due')}
        </Text>
        <Text variant="bodyStrong" color={isOverdue ? 'danger' : 'text'}>
          {formatDate(task.dueDate)}
        </Text>
        {task.originalDueDate !== task.dueDate && (
          <Text variant="caption" color="secondary">
            {t('tasks.detail.originallyDue', { date: formatDate(task.originalDueDate) })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** It opens the source only when the server has said that the user may read it. */
function SourceRow({ task, source }: { task: LocalTask; source: Exclude<TaskSource, 'manual'> }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { sourceId, sourceNumber, sourceRecord } = task;
  const origin = [t(`tasks.detail.from.${source}`), sourceNumber].filter(Boolean).join(' ');
  return (
    <ListRow
      icon={getRecordIcon(source)}
      tone={source === 'incident' ? 'danger' : 'accent'}
      title={sourceRecord?.title ?? origin}
      subtitle={sourceRecord ? origin : undefined}
      onPress={sourceRecord && sourceId ? () => openRecord(source, sourceId) : undefined}
    />
  );
}

export function TaskFactsCard({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <AssignmentRow task={task} />
      {task.source !== 'manual' && <SourceRow task={task} source={task.source} />}
      <ListRow
        icon="business"
        tone="neutral"
        title={task.site.name}
        subtitle={t('tasks.detail.createdBy', { name: task.creator.displayName })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ assignment: { paddingVertical: spacing.md } });
