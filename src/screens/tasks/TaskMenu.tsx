import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Task, TaskAction } from '../../api/generated/lanyard.schemas';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { useExport } from '../../features/export/use-export';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import type { LocalTask } from './local-task';
import { buildTaskPdf } from './task-pdf';
import { useBulkActions } from './use-bulk-actions';
import { useTaskDeletion } from './use-task-actions';

/** The PDF is a record of `storedTask`, so it leaves out what is still unsent. */
export function TaskMenu({ task, storedTask }: { task: LocalTask; storedTask: Task | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { exportPdf, isExporting } = useExport();
  const { id: userId } = useUser();
  // An assignee who hands over another user's task may no longer be able to read it.
  const isHandover = task.assignee.id === userId && task.creator.id !== userId;
  const { reassignTasks, remindAssignees, isReassigning, isReminding } = useBulkActions(
    [task],
    () => {
      if (isHandover && navigation.isFocused()) navigation.goBack();
    },
  );
  const { deleteTask, isDeleting } = useTaskDeletion(task);
  const isAllowed = (action: TaskAction) => task.allowedActions.includes(action);
  return (
    <HeaderActions title={task.number || t('tasks.task')}>
      <MenuButton
        isLoading={isExporting || isReassigning || isReminding || isDeleting}
        actions={[
          isAllowed('edit') && {
            label: t('common.edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('TaskEdit', { id: task.id }),
          },
          isAllowed('reassign') && {
            label: t('tasks.actions.reassign'),
            icon: 'swap-horizontal',
            onPress: reassignTasks,
          },
          isAllowed('remind') && {
            label: t('tasks.actions.remindUser', { name: task.assignee.displayName }),
            icon: 'notifications-outline',
            onPress: remindAssignees,
          },
          storedTask !== undefined && {
            label: t('common.exportPdf'),
            icon: 'share-outline',
            onPress: () => exportPdf(buildTaskPdf(storedTask, formatters)),
          },
          isAllowed('delete') && {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteTask,
          },
        ]}
      />
    </HeaderActions>
  );
}
