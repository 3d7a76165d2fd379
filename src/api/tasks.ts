import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useConnectionStore } from '../store/connection-store';
import {
  deleteTask,
  getCorrectiveActionInsights,
  getCorrectiveActionSummary,
  getTask,
  getTaskSummary,
  listCorrectiveActions,
  listTasks,
  reassignTasks,
  remindTaskAssignees,
  reopenTask,
  verifyTask,
} from './generated';
import type {
  ListTasksParams,
  Task,
  TaskListItem,
  TaskPage,
  TaskReassignment,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

/** `tasks` holds what the user can read. `correctiveActions` is the action tracker. */
export type TaskCollection = 'tasks' | 'correctiveActions';
export type TaskFilters = Omit<ListTasksParams, 'cursor' | 'limit'>;

export const OWN_TASK_FILTERS: TaskFilters = { scope: 'mine', state: 'unverified' };

const MAX_PREFETCHED_PAGE_COUNT = 4;
const PREFETCH_STALE_MS = 10 * millisecondsInMinute;

function createTaskListQueryOptions(collection: TaskCollection, filters: TaskFilters) {
  const listPage = collection === 'tasks' ? listTasks : listCorrectiveActions;
  return createListQueryOptions(collection, listPage, filters);
}

export function useTaskListQuery(collection: TaskCollection, filters: TaskFilters) {
  return useInfiniteQuery(createTaskListQueryOptions(collection, filters));
}

/** The counts ignore `state` and `status`, so that each figure can serve as that filter. */
export function useTaskSummaryQuery(collection: TaskCollection, filters: TaskFilters) {
  const params = { ...filters, state: undefined, status: undefined };
  const getSummary = collection === 'tasks' ? getTaskSummary : getCorrectiveActionSummary;
  return useQuery({
    queryKey: [collection, 'summary', params],
    queryFn: () => getSummary(params),
    placeholderData: keepPreviousData,
    ...(filters.search && { gcTime: millisecondsInMinute }),
  });
}

export function useActionInsightsQuery(siteId: string | undefined) {
  return useQuery({
    queryKey: ['correctiveActions', 'insights', { siteId }],
    queryFn: () => getCorrectiveActionInsights({ siteId }),
  });
}

export function getTaskQueryKey(id: string) {
  return ['tasks', 'detail', id];
}

function createTaskQueryOptions(id: string) {
  return queryOptions({ queryKey: getTaskQueryKey(id), queryFn: () => getTask(id) });
}

export function useTaskQuery(id: string, { enabled = true } = {}) {
  return useQuery({ ...createTaskQueryOptions(id), enabled });
}

/** The task `id` as the most recently fetched list shows it. */
export function findCachedTaskRow(id: string): TaskListItem | undefined {
  return ['tasks', 'correctiveActions']
    .flatMap((collection) =>
      queryClient.getQueryCache().findAll({ queryKey: [collection, 'list'] }),
    )
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(
      ({ queryKey }) => queryClient.getQueryData<InfiniteData<TaskPage>>(queryKey)?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find((row) => row.id === id);
}

/** Caches the user's list, and the details of each task that they can still work on. */
export async function prefetchOwnTasks(): Promise<void> {
  const listOptions = createTaskListQueryOptions('tasks', OWN_TASK_FILTERS);
  await queryClient.prefetchInfiniteQuery({ ...listOptions, pages: MAX_PREFETCHED_PAGE_COUNT });
  const rows = queryClient.getQueryData(listOptions.queryKey)?.pages.flatMap((page) => page.items);
  for (const { id, allowedActions } of rows ?? []) {
    if (!useConnectionStore.getState().isOnline) return;
    if (!allowedActions.includes('complete')) continue;
    await queryClient.prefetchQuery({
      ...createTaskQueryOptions(id),
      staleTime: PREFETCH_STALE_MS,
    });
  }
}

function storeTask(task: Task): void {
  queryClient.setQueryData(getTaskQueryKey(task.id), task);
}

export function useVerifyTaskMutation(id: string) {
  return useMutation({
    mutationFn: (comment: string) => verifyTask(id, { comment }),
    onSuccess: storeTask,
  });
}

export function useReopenTaskMutation(id: string) {
  return useMutation({
    mutationFn: (comment: string) => reopenTask(id, { comment }),
    onSuccess: storeTask,
  });
}

export function useDeleteTaskMutation(id: string) {
  return useMutation({ mutationFn: (reason: string | undefined) => deleteTask(id, { reason }) });
}

export function useReassignTasksMutation() {
  return useMutation({
    mutationFn: (reassignment: TaskReassignment) => reassignTasks(reassignment),
  });
}

export function useRemindAssigneesMutation() {
  return useMutation({ mutationFn: (taskIds: string[]) => remindTaskAssignees({ taskIds }) });
}
