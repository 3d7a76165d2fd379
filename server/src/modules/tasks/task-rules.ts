import { hasSitePermission, type Actor } from '../../access/actor.ts';
import { ConflictError, ForbiddenError } from '../../errors/api-error.ts';
import type { TaskAction, TaskListItem, TaskStatus } from './schemas.ts';

type TaskFacts = Pick<
  TaskListItem,
  'id' | 'status' | 'corrective' | 'site' | 'assignee' | 'creator' | 'needsReassignment'
>;

const STATUSES_BY_ACTION: Record<TaskAction, TaskStatus[]> = {
  edit: ['open', 'in_progress', 'done'],
  reassign: ['open', 'in_progress'],
  delete: ['open'],
  start: ['open'],
  complete: ['open', 'in_progress'],
  verify: ['done'],
  reopen: ['done'],
  comment: ['open', 'in_progress', 'done', 'verified'],
  addPhotos: ['open', 'in_progress', 'done'],
  remind: ['open', 'in_progress'],
};

/** What `actor`, who can read `task`, may do to it when its status allows. */
function getPermittedActions(actor: Actor, task: TaskFacts): Record<TaskAction, boolean> {
  const siteId = task.site.id;
  const isAssignee = task.assignee.id === actor.id;
  const isCreator = task.creator.id === actor.id;
  const isCreatorOrSupervisor = isCreator || hasSitePermission(actor, 'tasks.manage', siteId);
  const canAssignAction = task.corrective && hasSitePermission(actor, 'actions.assign', siteId);
  const canEdit = isCreatorOrSupervisor || (isAssignee && !task.corrective);
  const canVerify = isCreatorOrSupervisor && !(isAssignee && task.corrective);
  const canFollowUp = isCreatorOrSupervisor || hasSitePermission(actor, 'actions.track', siteId);
  return {
    edit: canEdit,
    reassign: canEdit || canAssignAction,
    delete: isCreator,
    start: isAssignee,
    complete: isAssignee,
    verify: canVerify,
    reopen: canVerify,
    comment: true,
    addPhotos: isAssignee || isCreatorOrSupervisor || canAssignAction,
    remind: canFollowUp && !isAssignee && !task.needsReassignment,
  };
}

export function listAllowedActions(actor: Actor, task: TaskFacts): TaskAction[] {
  const permittedActions = getPermittedActions(actor, task);
  const actions = Object.keys(STATUSES_BY_ACTION) as TaskAction[];
  return actions.filter(
    (action) => permittedActions[action] && STATUSES_BY_ACTION[action].includes(task.status),
  );
}

/** Throws 403 when `action` is not for `actor`, and 409 when the status of `task` rules it out. */
export function requireTaskAction(actor: Actor, task: TaskFacts, action: TaskAction): void {
  if (!getPermittedActions(actor, task)[action]) {
    const isOwnVerification =
      action === 'verify' && task.corrective && task.assignee.id === actor.id;
    throw new ForbiddenError(
      isOwnVerification ? 'OWN_RECORD' : 'NOT_PERMITTED',
      `action (${action}) on task (${task.id}) is not permitted for this user`,
    );
  }
  if (!STATUSES_BY_ACTION[action].includes(task.status)) {
    throw new ConflictError(
      'WRONG_STATUS',
      `action (${action}) is not allowed in status (${task.status})`,
      { status: task.status },
    );
  }
}
