import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../api/directory';
import type { TaskBulkResult, TaskListItem } from '../../api/generated/lanyard.schemas';
import { useReassignTasksMutation, useRemindAssigneesMutation } from '../../api/tasks';
import { useOptionPicker } from '../../components/OptionPicker';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { useGetUserName, useUserOptions } from '../../features/users/use-user-options';

/** Reassigns or reminds `tasks`, reports the outcome in a toast, and passes it to `onDone`. */
export function useBulkActions(
  tasks: Pick<TaskListItem, 'id' | 'site' | 'assignee'>[],
  onDone?: (result: TaskBulkResult) => void,
) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { pickOption } = useOptionPicker();
  const getUserName = useGetUserName();
  const userOptions = useUserOptions();
  const directoryUsers = useDirectoryQuery().data?.users;
  const reassignMutation = useReassignTasksMutation();
  const remindMutation = useRemindAssigneesMutation();
  const taskIds = tasks.map((task) => task.id);

  function reportResult(result: TaskBulkResult, successMessage: string) {
    const skippedCount = result.skippedTaskIds.length;
    const messages = [
      result.taskIds.length > 0 && successMessage,
      skippedCount > 0 && t('tasks.bulk.skipped', { count: skippedCount }),
    ];
    showToast(messages.filter(Boolean).join('. '), skippedCount > 0 ? 'error' : 'success');
    onDone?.(result);
  }

  async function reassignTasks() {
    const excludedUserIds = new Set(
      directoryUsers
        ?.filter((user) => tasks.some((task) => !user.siteIds.includes(task.site.id)))
        .map((user) => user.id),
    );
    const assigneeId = await pickOption(
      t('tasks.bulk.reassignTo'),
      userOptions.filter((option) => !excludedUserIds.has(option.value)),
      tasks.length === 1 ? tasks[0]?.assignee.id : undefined,
    );
    if (!assigneeId) return;
    const result = await reassignMutation.mutateAsync({ taskIds, assigneeId });
    const name = getUserName(assigneeId);
    reportResult(result, t('tasks.bulk.reassigned', { count: result.taskIds.length, name }));
  }

  async function remindAssignees() {
    const result = await remindMutation.mutateAsync(taskIds);
    reportResult(result, t('tasks.bulk.reminded', { count: result.taskIds.length }));
  }

  return {
    reassignTasks: () => void reassignTasks().catch(showError),
    remindAssignees: () => void remindAssignees().catch(showError),
    isReassigning: reassignMutation.isPending,
    isReminding: remindMutation.isPending,
  };
}
