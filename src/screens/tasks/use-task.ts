import { UnreachableError } from '../../api/errors';
import { findCachedTaskRow, getTaskQueryKey, useTaskQuery } from '../../api/tasks';
import type { QueryState } from '../../features/queries/QueryStatus';
import { useTaskOutboxItems } from '../../features/tasks/unsent-changes';
import { useFormatters } from '../../features/use-formatters';
import { useGetUserName } from '../../features/users/use-user-options';
import { useIsOnline } from '../../store/connection-store';
import { useUser } from '../../store/session-store';
import {
  applyUnsentItems,
  createTaskFromRow,
  createUnsentTask,
  type LocalTask,
} from './local-task';

/** What every outbox request about the task `id` has in common. */
export function getTaskRequestOptions(id: string) {
  return { recordId: id, resultQueryKey: getTaskQueryKey(id) };
}

/**
 * The task `id` with the user's unsent changes. It comes from the server or its cached response,
 * else from the unsent creation, else, while offline, from a cached list row.
 */
export function useTask(id: string) {
  const user = useUser();
  const isOnline = useIsOnline();
  const getUserName = useGetUserName();
  const today = useFormatters().getToday();
  const unsentItems = useTaskOutboxItems(id);
  const creation = unsentItems.find((item) => item.operation === 'createTask')?.args[0];
  const storedQuery = useTaskQuery(id, { enabled: !creation });

  function getBaseTask(): LocalTask | undefined {
    if (storedQuery.data) return storedQuery.data;
    if (creation) return createUnsentTask(id, creation, { user, today, getUserName });
    const isUnreachable = !isOnline || storedQuery.error instanceof UnreachableError;
    const row = isUnreachable ? findCachedTaskRow(id) : undefined;
    return row && createTaskFromRow(row);
  }

  const baseTask = getBaseTask();
  const query: QueryState<LocalTask> = {
    data: baseTask && applyUnsentItems(baseTask, unsentItems, getUserName),
    // The server answers 404 for a task that it has not received yet.
    error: creation ? null : storedQuery.error,
    isFetching: storedQuery.isFetching,
    dataUpdatedAt: storedQuery.dataUpdatedAt,
    refetch: storedQuery.refetch,
  };
  return {
    query,
    unsentItems,
    storedTask: storedQuery.data,
    isPartial: !storedQuery.data && !creation,
  };
}
