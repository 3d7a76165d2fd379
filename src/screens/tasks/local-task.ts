import type {
  Task,
  TaskAction,
  TaskCreation,
  TaskListItem,
} from '../../api/generated/lanyard.schemas';
import { getDefaultDueDate } from '../../features/tasks/priority';
import { getExpectedStatus, type TaskOutboxItem } from '../../features/tasks/unsent-changes';
import { isTaskUnfinished } from '../../features/tasks/use-due-label';
import type { References } from '../../features/unsent-records/unsent-record';

/** The fields of a task that the phone can know without the server's detail response. */
export type LocalTask = Omit<Task, 'group' | 'overdue' | 'createdAt' | 'updatedAt' | 'completedAt'>;

/** The actions that go through the outbox, behind the task's earlier items. */
const OFFLINE_ACTIONS: TaskAction[] = ['start', 'complete', 'comment', 'addPhotos'];

const EMPTY_DETAILS = {
  description: '',
  photos: [],
  sourceRecord: null,
  hasVerifier: true,
  version: 1,
  auditEvents: [],
};

/** A list row has no description or version, so it can be worked on but not edited. */
export function createTaskFromRow(row: TaskListItem): LocalTask {
  const allowedActions = row.allowedActions.filter((action) => OFFLINE_ACTIONS.includes(action));
  return { ...EMPTY_DETAILS, ...row, allowedActions };
}

/** The task that the unsent `creation` will become. Its number is empty until then. */
export function createUnsentTask(
  id: string,
  creation: TaskCreation,
  { user, getUser, getSite }: References,
  today: string,
): LocalTask {
  const { siteId = '', assigneeId = user.id, priority = 'medium' } = creation;
  const dueDate = creation.dueDate ?? getDefaultDueDate(today, priority);
  return {
    ...EMPTY_DETAILS,
    id,
    number: '',
    title: creation.title,
    description: creation.description ?? '',
    status: 'open',
    priority,
    corrective: creation.corrective ?? false,
    source: 'manual',
    sourceId: null,
    sourceNumber: null,
    site: getSite(siteId),
    assignee: getUser(assigneeId),
    creator: getUser(user.id),
    dueDate,
    originalDueDate: dueDate,
    needsReassignment: false,
    allowedActions:
      assigneeId === user.id ? [...OFFLINE_ACTIONS, 'edit'] : ['comment', 'addPhotos', 'edit'],
  };
}

/**
 * A second edit would carry the same version as the first, and conflict with it. A refused creation
 * would hold an edit back, so it is corrected in its own form.
 */
function isBlockingEdit({ operation, status }: TaskOutboxItem): boolean {
  return operation === 'editTask' || (operation === 'createTask' && status === 'failed');
}

/** `task` as it will be once `items` are sent, with only the actions that can follow them. */
export function applyUnsentItems(
  task: LocalTask,
  items: TaskOutboxItem[],
  { getUser }: References,
): LocalTask {
  if (items.length === 0) return task;
  const waitingItems = items.filter((item) => item.status !== 'failed');
  const status = getExpectedStatus(task.status, items);
  const edit = waitingItems.find((item) => item.operation === 'editTask')?.args[1];
  const newAssigneeId = edit?.assigneeId;

  function canFollowItems(action: TaskAction): boolean {
    if (action === 'edit') return !items.some(isBlockingEdit);
    if (action === 'start') return status === 'open' && !newAssigneeId;
    if (action === 'complete') return isTaskUnfinished({ status }) && !newAssigneeId;
    return OFFLINE_ACTIONS.includes(action) || (status === task.status && !edit);
  }

  return {
    ...task,
    status,
    title: edit?.title ?? task.title,
    description: edit?.description ?? task.description,
    priority: edit?.priority ?? task.priority,
    dueDate: edit?.dueDate ?? task.dueDate,
    assignee: newAssigneeId ? getUser(newAssigneeId) : task.assignee,
    photos: [...new Set([...task.photos, ...waitingItems.flatMap((item) => item.photoIds ?? [])])],
    allowedActions: task.allowedActions.filter(canFollowItems),
  };
}
