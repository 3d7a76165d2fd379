import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OWN_TASK_FILTERS } from '../../api/tasks';
import { IconButton } from '../../components/Button';
import { MenuButton } from '../../components/HeaderActions';
import { Column } from '../../components/Layout';
import { PageTitle } from '../../components/Screen';
import { hasAccess, useHasPermission } from '../../features/access';
import { appModules } from '../../modules';
import { useUser } from '../../store/session-store';
import { ScopedTaskList } from './ScopedTaskList';
import { useTaskList } from './use-task-list';

export function TasksTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrackActions = hasAccess(useUser(), appModules.actionTracker);
  const canCreate = useHasPermission('tasks.create');
  const list = useTaskList('tasks', OWN_TASK_FILTERS);
  return (
    <Column fill gap="none">
      <PageTitle title={t('tabs.Tasks')}>
        {canTrackActions && (
          <IconButton
            icon="flag-outline"
            label={t('modules.actionTracker')}
            onPress={() => navigation.navigate('ActionTracker')}
          />
        )}
        {canCreate && (
          <IconButton
            icon="add"
            label={t('tasks.newTask')}
            onPress={() => navigation.navigate('TaskForm')}
          />
        )}
        <MenuButton actions={list.menuActions} isLoading={list.isExporting} />
      </PageTitle>
      <ScopedTaskList list={list} />
    </Column>
  );
}
