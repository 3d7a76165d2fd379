import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskScope } from '../../api/generated/lanyard.schemas';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useHasPermission } from '../../features/access';
import { TaskListView } from './TaskListView';
import type { TaskListController } from './use-task-list';

const SCOPES: TaskScope[] = ['mine', 'created', 'team', 'all'];

/** The task list under its choice of whose tasks to show. */
export function ScopedTaskList({ list, footer }: { list: TaskListController; footer?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasPermission('tasks.manage');
  const canCreate = useHasPermission('tasks.create');
  const selectedScope = list.filters.scope ?? 'all';
  const createAction = {
    label: t('tasks.newTask'),
    onPress: () => navigation.navigate('TaskForm'),
  };
  return (
    <TaskListView
      list={list}
      footer={footer}
      header={
        <SegmentedControl
          options={SCOPES.filter(
            (scope) => scope !== 'team' || isSupervisor || scope === selectedScope,
          ).map((value) => ({ value, label: t(`tasks.scope.${value}`) }))}
          value={selectedScope}
          onChange={(scope) => list.updateFilters({ scope: scope === 'all' ? undefined : scope })}
        />
      }
      emptyState={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('tasks.empty.title'),
        message: t(`tasks.empty.${selectedScope}`),
        action: canCreate && !footer ? createAction : undefined,
      }}
    />
  );
}
