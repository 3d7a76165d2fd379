import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { requireSitePermission } from '../../access/actor.ts';
import { requireEnabledSite } from '../../access/enabled-site.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ApiError, ConflictError } from '../../errors/api-error.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { createAssignedText } from './messages.ts';
import { getTask } from './queries.ts';
import type { Task, TaskCreation, TaskPriority } from './schemas.ts';
import { notifyTaskUsers, recordTaskEvent, resolveEventTime } from './task-events.ts';
import {
  hasTaskAuditEvents,
  insertTask,
  selectEnabledSites,
  type NewTask,
} from './write-queries.ts';

const DEFAULT_DUE_DAYS: Record<TaskPriority, number> = { high: 1, medium: 7, low: 30 };
const MAX_CAPTURE_AGE_DAYS = 90;

/** A deleted task leaves its audit events, which a new task with its `id` would show as its own. */
async function requireUnusedTaskId(context: RequestContext, id: string): Promise<void> {
  if (await hasTaskAuditEvents(context, id)) {
    throw new ConflictError('DUPLICATE_ID', `id (${id}) is already used by another task`);
  }
}

/** Numbers and stores `task`, and notifies its assignee. The caller has authorized the actor. */
export async function storeTask(
  context: RequestContext,
  task: NewTask,
  captureTime?: CaptureTime,
): Promise<{ id: string; number: string }> {
  const { actor, now, today } = context;
  const { id = randomUUID(), siteId, title, assigneeId, priority } = task;
  const dueDate = task.dueDate ?? addDaysToDate(today, DEFAULT_DUE_DAYS[priority]);
  await requireSiteMembers(context, { siteId, userIds: [assigneeId], field: 'assigneeId' });
  if (task.id) await requireUnusedTaskId(context, task.id);

  const number = await allocateRecordNumber(context, 'TSK');
  await insertTask(context, { ...task, id, number, dueDate }, captureTime?.time ?? now);
  await recordTaskEvent(context, { recordId: id, action: 'created' }, captureTime);
  const text = createAssignedText(actor.displayName, [{ number, title }]);
  await notifyTaskUsers(context, { taskId: id, userIds: [assigneeId], text });
  return { id, number };
}

/** Returns the enabled site `siteId`, which defaults to the actor's only enabled site. */
async function resolveSiteId(context: RequestContext, siteId: string | undefined) {
  if (siteId) {
    requireSitePermission(context.actor, 'tasks.create', siteId);
    await requireEnabledSite(context, siteId);
    return siteId;
  }
  const [site, otherSite] = await selectEnabledSites(context);
  if (site && !otherSite) return site.id;
  throw new ApiError(
    400,
    'INVALID_INPUT',
    'siteId is required unless the user has exactly one enabled site',
    { field: 'siteId' },
  );
}

export async function createTask(context: RequestContext, creation: TaskCreation): Promise<Task> {
  const { actor, now } = context;
  const { assigneeId = actor.id, priority = 'medium', corrective = false, photos = [] } = creation;
  const siteId = await resolveSiteId(context, creation.siteId);
  if (corrective) requireSitePermission(actor, 'actions.assign', siteId);

  const { id } = await storeTask(
    context,
    { ...creation, siteId, assigneeId, priority, corrective, source: 'manual', sourceId: null },
    resolveEventTime(context, creation.capturedAt, subDays(now, MAX_CAPTURE_AGE_DAYS)),
  );
  await attachPhotos(context, { recordType: 'task', recordId: id, uploadIds: photos });
  return getTask(context, id);
}
