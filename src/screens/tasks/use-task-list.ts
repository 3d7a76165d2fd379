import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCorrectiveActions, exportTasks } from '../../api/generated';
import {
  useTaskListQuery,
  useTaskSummaryQuery,
  type TaskCollection,
  type TaskFilters,
} from '../../api/tasks';
import type { MenuAction } from '../../components/HeaderActions';
import { useExport } from '../../features/export/use-export';
import { getVisibleData } from '../../features/queries/QueryStatus';
import { useSearchText } from '../../features/queries/RecordList';
import { useTaskSelection } from './use-task-selection';

export type TaskListController = ReturnType<typeof useTaskList>;

/** The filters, rows, counts, selection and menu of the task list or the action tracker. */
export function useTaskList(collection: TaskCollection, initialFilters: TaskFilters) {
  const { t } = useTranslation();
  const { exportCsv, isExporting } = useExport();
  const { search, searchFieldProps } = useSearchText();
  const [filters, setFilters] = useState(initialFilters);
  const params = { ...filters, search };
  const query = useTaskListQuery(collection, params);
  const summaryQuery = useTaskSummaryQuery(collection, params);
  const tasks = getVisibleData(query)?.pages.flatMap((page) => page.items) ?? [];
  const selection = useTaskSelection(tasks);

  function exportList() {
    const download = collection === 'tasks' ? exportTasks : exportCorrectiveActions;
    void exportCsv(t(`tasks.fileName.${collection}`), (options) => download(params, options));
  }

  const menuActions: (MenuAction | false)[] = [
    selection.canStart && {
      label: t('tasks.selection.start'),
      description: t('tasks.selection.startHint'),
      icon: 'checkbox-outline',
      onPress: selection.start,
    },
    { label: t('common.exportCsv'), icon: 'share-outline', onPress: exportList },
  ];

  return {
    collection,
    filters,
    updateFilters: (changes: TaskFilters) => setFilters((current) => ({ ...current, ...changes })),
    replaceFilters: setFilters,
    search,
    searchFieldProps,
    query,
    summaryQuery,
    tasks,
    selection,
    menuActions,
    isExporting,
  };
}
