import type { TaskStatus } from '../../api/generated/lanyard.schemas';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';

const TASK_OPERATIONS = [
  'createTask',
  'editTask',
  'startTask',
  'completeTask',
  'addTaskComment',
  'addTaskPhotos',
] as const;

export type TaskOutboxItem = OperationItem<(typeof TASK_OPERATIONS)[number]>;

export function useTaskOutboxItems(taskId: string): TaskOutboxItem[] {
  return useOperationItems([...TASK_OPERATIONS], taskId);
}

/** The status that a task in `status` will have once `items` are sent. */
export function getExpectedStatus(status: TaskStatus, items: TaskOutboxItem[]): TaskStatus {
  const isWaiting = (operation: TaskOutboxItem['operation']) =>
    items.some((item) => item.operation === operation && item.status !== 'failed');
  if (status !== 'verified' && isWaiting('completeTask')) return 'done';
  return status === 'open' && isWaiting('startTask') ? 'in_progress' : status;
}
