import { UnreachableError } from '../../api/errors';
import { findCachedTaskRow, getTaskQueryKey, useTaskQuery } from '../../api/tasks';
import type { QueryState } from '../../features/queries/QueryStatus';
import { useTaskOutboxItems } from '../../features/tasks/unsent-changes';
import { createUnsentQuery, useReferences } from '../../features/unsent-records/unsent-record';
import { useFormatters } from '../../features/use-formatters';
import { useIsOnline } from '../../store/connection-store';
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
  const references = useReferences();
  const isOnline = useIsOnline();
  const today = useFormatters().getToday();
  const unsentItems = useTaskOutboxItems(id);
  const creation = unsentItems.find((item) => item.operation === 'createTask');
  const storedQuery = useTaskQuery(id, { enabled: !creation });

  function getBaseQuery(): QueryState<LocalTask> {
    if (creation)
      return createUnsentQuery(createUnsentTask(id, creation.args[0], references, today));
    const isUnreachable = !isOnline || storedQuery.error instanceof UnreachableError;
    const row = !storedQuery.data && isUnreachable ? findCachedTaskRow(id) : undefined;
    return row ? { ...storedQuery, data: createTaskFromRow(row) } : storedQuery;
  }

  const baseQuery = getBaseQuery();
  const data = baseQuery.data && applyUnsentItems(baseQuery.data, unsentItems, references);
  return {
    query: { ...baseQuery, data },
    creation,
    unsentItems,
    storedTask: storedQuery.data,
    isPartial: !storedQuery.data && !creation,
  };
}
