import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskAction } from '../../api/generated/lanyard.schemas';
import { Button, IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';
import { useBulkActions } from './use-bulk-actions';
import type { TaskSelection } from './use-task-selection';

export function SelectionFooter({ selection }: { selection: TaskSelection }) {
  const { t } = useTranslation();
  // The Report button rises above the tab bar.
  const marginBottom = use(BottomTabBarHeightContext) === undefined ? 0 : spacing.md;
  const { selectedTasks } = selection;
  // Skipped tasks stay selected, which shows the user which ones they are.
  const { reassignTasks, remindAssignees, isReassigning, isReminding } = useBulkActions(
    selectedTasks,
    ({ skippedTaskIds }) =>
      skippedTaskIds.length > 0 ? selection.selectTasks(skippedTaskIds) : selection.stop(),
  );
  const isAllowed = (action: TaskAction) =>
    selectedTasks.some((task) => task.allowedActions.includes(action));
  return (
    <>
      <Row gap="xs">
        <IconButton icon="close" label={t('tasks.selection.stop')} onPress={selection.stop} />
        <Column fill>
          <Text variant="cardTitle" aria-live="polite">
            {t('tasks.selection.count', { count: selectedTasks.length })}
          </Text>
        </Column>
        <Button variant="link" label={t('tasks.selection.all')} onPress={selection.selectAll} />
      </Row>
      <Row align="stretch" style={{ marginBottom }}>
        <Button
          flex={1}
          variant="secondary"
          label={t('tasks.actions.remind')}
          disabled={!isAllowed('remind')}
          isLoading={isReminding}
          onPress={remindAssignees}
        />
        <Button
          flex={1}
          label={t('tasks.actions.reassign')}
          disabled={!isAllowed('reassign')}
          isLoading={isReassigning}
          onPress={reassignTasks}
        />
      </Row>
    </>
  );
}
