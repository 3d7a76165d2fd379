import { useShallow } from 'zustand/react/shallow';
import type { OperationArguments, OperationName } from '../api/operations';
import { draftStore, type Draft } from '../store/draft-store';
import { outboxStore, type OutboxItem } from '../store/outbox-store';
import { useUser } from '../store/session-store';

/** An item whose `args` narrow by its `operation`. */
export type OperationItem<Name extends OperationName> = {
  [Each in Name]: Omit<OutboxItem, 'operation' | 'args'> & {
    operation: Each;
    args: OperationArguments<Each>;
  };
}[Name];

/** The user's unsent items, oldest first: all of them, or those of the record `recordId`. */
export function useOutboxItems(recordId?: string): OutboxItem[] {
  const { id: userId } = useUser();
  return outboxStore.useStore(
    useShallow(({ items }) =>
      items.filter((item) => item.userId === userId && (!recordId || item.recordId === recordId)),
    ),
  );
}

/** The user's unsent items of `operations`, with typed arguments. */
export function useOperationItems<Name extends OperationName>(
  operations: Name[],
  recordId?: string,
): OperationItem<Name>[] {
  const operationNames: string[] = operations;
  const items: unknown[] = useOutboxItems(recordId).filter((item) =>
    operationNames.includes(item.operation),
  );
  return items as OperationItem<Name>[];
}

/** The user's unsubmitted drafts whose key starts with `keyPrefix`. */
export function useDrafts(keyPrefix = ''): Draft[] {
  const { id: userId } = useUser();
  return draftStore.useStore(
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.userId === userId && draft.key.startsWith(keyPrefix)),
    ),
  );
}
