import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OWN_TASK_FILTERS, type TaskFilters } from '../../api/tasks';
import { Button } from '../../components/Button';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { useHasPermission } from '../../features/access';
import type { ScreenProps } from '../../types/routes';
import { ScopedTaskList } from './ScopedTaskList';
import { useTaskList } from './use-task-list';

const TEAM_FILTERS: TaskFilters = { scope: 'team', state: 'unverified' };

function TaskList({ initialFilters }: { initialFilters: TaskFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = useHasPermission('tasks.create');
  const list = useTaskList('tasks', initialFilters);
  return (
    <>
      <HeaderActions>
        <MenuButton actions={list.menuActions} isLoading={list.isExporting} />
      </HeaderActions>
      <ScopedTaskList
        list={list}
        footer={
          canCreate && (
            <Button
              icon="add"
              label={t('tasks.newTask')}
              onPress={() => navigation.navigate('TaskForm')}
            />
          )
        }
      />
    </>
  );
}

export function TaskListScreen({ route }: ScreenProps<'TaskList'>) {
  const defaultFilters = useHasPermission('tasks.manage') ? TEAM_FILTERS : OWN_TASK_FILTERS;
  const filters = route.params?.filters ?? defaultFilters;
  return <TaskList key={JSON.stringify(filters)} initialFilters={filters} />;
}
