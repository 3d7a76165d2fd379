import { StyleSheet } from 'react-native';
import type { SourceTask } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/theme';
import { useOpenRecord } from '../record-links';
import { TaskStatusBadge } from './TaskStatusBadge';
import { isTaskUnfinished, useDueLabel } from './use-due-label';

function SourceTaskRow({ task }: { task: SourceTask }) {
  const openRecord = useOpenRecord();
  const dueLabel = useDueLabel(task);
  return (
    <Touchable onPress={() => openRecord('task', task.id)} style={styles.row}>
      <Column gap="xs" fill>
        <Text variant="bodyStrong">{task.title}</Text>
        <Text variant="caption" color="secondary">
          {`${task.number} · ${task.assignee.displayName}`}
        </Text>
        <Row wrap>
          <TaskStatusBadge status={task.status} />
          {isTaskUnfinished(task) && (
            <Text variant="captionStrong" color={dueLabel.color}>
              {dueLabel.label}
            </Text>
          )}
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

/** The corrective actions of a source record, in one card. It renders nothing without tasks. */
export function SourceTaskRows({ tasks }: { tasks: SourceTask[] }) {
  return (
    <RowGroup>
      {tasks.map((task) => (
        <SourceTaskRow key={task.id} task={task} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
