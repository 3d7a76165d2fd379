import type { RequestContext } from '../../context.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { createAssigneeChange, requireAssignee } from './edit-service.ts';
import { groupByKey } from './group-by-key.ts';
import { createAssignedText, createRemindedText } from './messages.ts';
import { lockTasks, type LockedTask } from './queries.ts';
import type { TaskAction, TaskBulkResult, TaskReassignment } from './schemas.ts';
import { notifyTaskUsers } from './task-events.ts';
import { listAllowedActions } from './task-rules.ts';
import { updateAssignee } from './write-queries.ts';

/** The tasks among `taskIds` that allow `action`, most urgent first. */
async function lockEligibleTasks(context: RequestContext, taskIds: string[], action: TaskAction) {
  const tasks = await lockTasks(context, taskIds);
  return tasks
    .filter((task) => task.isVisible && listAllowedActions(context.actor, task).includes(action))
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}

function createBulkResult(requestedIds: string[], tasks: LockedTask[]): TaskBulkResult {
  const taskIds = tasks.map((task) => task.id);
  return {
    taskIds,
    skippedTaskIds: [...new Set(requestedIds)].filter((id) => !taskIds.includes(id)),
  };
}

export async function reassignTasks(
  context: RequestContext,
  { taskIds, assigneeId }: TaskReassignment,
): Promise<TaskBulkResult> {
  const eligibleTasks = await lockEligibleTasks(context, taskIds, 'reassign');
  const result = createBulkResult(taskIds, eligibleTasks);
  const tasks = eligibleTasks.filter((task) => task.assignee.id !== assigneeId);
  const [firstTask] = tasks;
  if (!firstTask) return result;

  const assignee = await requireAssignee(
    context,
    assigneeId,
    tasks.map((task) => task.site.id),
  );
  await updateAssignee(
    context,
    tasks.map((task) => task.id),
    assigneeId,
  );
  await insertAuditEvents(
    context,
    tasks.map((task) => ({
      recordType: 'task',
      recordId: task.id,
      action: 'reassigned',
      changes: [createAssigneeChange(task, assignee)],
    })),
  );
  const text = createAssignedText(context.actor.displayName, tasks);
  await notifyTaskUsers(context, { taskId: firstTask.id, userIds: [assigneeId], text });
  return result;
}

/** Sends each assignee one notification, which opens their most urgent task. */
export async function remindAssignees(
  context: RequestContext,
  taskIds: string[],
): Promise<TaskBulkResult> {
  const tasks = await lockEligibleTasks(context, taskIds, 'remind');
  await insertAuditEvents(
    context,
    tasks.map((task) => ({ recordType: 'task', recordId: task.id, action: 'reminded' })),
  );
  for (const [assigneeId, ownTasks] of groupByKey(tasks, (task) => task.assignee.id)) {
    const text = createRemindedText(context.actor.displayName, ownTasks);
    await notifyTaskUsers(context, { taskId: ownTasks[0].id, userIds: [assigneeId], text });
  }
  return createBulkResult(taskIds, tasks);
}
