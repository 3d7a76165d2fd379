import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { TaskListItem } from '../../api/generated/lanyard.schemas';

/** The server's limit for one bulk request. */
const MAX_SELECTED_COUNT = 100;

export type TaskSelection = ReturnType<typeof useTaskSelection>;

export function isTaskSelectable({ allowedActions }: TaskListItem): boolean {
  return allowedActions.includes('reassign') || allowedActions.includes('remind');
}

/** A selection among `tasks`. A task that a filter hides is not acted on. */
export function useTaskSelection(tasks: TaskListItem[]) {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectableTasks = tasks.filter(isTaskSelectable);
  const selectedTasks = selectableTasks.filter((task) => selectedIds?.includes(task.id));
  const isSelected = (id: string) => selectedTasks.some((task) => task.id === id);
  const selectTasks = (ids: string[]) => setSelectedIds(ids.slice(0, MAX_SELECTED_COUNT));

  // Going back ends the selection first, as in the platform's own lists.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  function toggleTask(id: string) {
    const otherIds = selectedTasks.map((task) => task.id).filter((otherId) => otherId !== id);
    selectTasks(isSelected(id) ? otherIds : [...otherIds, id]);
  }

  return {
    canStart: selectableTasks.length > 0,
    isActive: selectedIds !== null,
    selectedTasks,
    isSelected,
    toggleTask,
    selectTasks,
    selectAll: () => selectTasks(selectableTasks.map((task) => task.id)),
    start: () => setSelectedIds([]),
    stop: () => setSelectedIds(null),
  };
}
