import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import sql from 'sql-template-tag';
import { requireSitePermission } from '../../access/actor.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ApiError, ConflictError, ValidationError } from '../../errors/api-error.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { createAssignedText } from './messages.ts';
import { getTask } from './queries.ts';
import type { Task, TaskCreation, TaskPriority, TaskSource } from './schemas.ts';
import { notifyTaskUsers, recordTaskEvent, resolveEventTime } from './task-events.ts';

const DEFAULT_DUE_DAYS: Record<TaskPriority, number> = { high: 1, medium: 7, low: 30 };
const MAX_CAPTURE_AGE_DAYS = 90;

export interface NewTask {
  id?: string;
  siteId: string;
  source: TaskSource;
  sourceId: string | null;
  corrective: boolean;
  title: string;
  description?: string;
  assigneeId: string;
  priority: TaskPriority;
  dueDate?: string;
}

/** A deleted task leaves its audit events, which a new task with its `id` would show as its own. */
async function requireUnusedTaskId({ database }: RequestContext, id: string): Promise<void> {
  const event = await database.queryOptionalRow(sql`
    SELECT id FROM audit_events WHERE record_id = ${id} AND record_type = 'task' LIMIT 1
  `);
  if (event) throw new ConflictError('DUPLICATE_ID', `id (${id}) is already used by another task`);
}

/** Numbers and stores `task`, and notifies its assignee. The caller has authorized the actor. */
export async function storeTask(
  context: RequestContext,
  task: NewTask,
  captureTime?: CaptureTime,
): Promise<{ id: string; number: string }> {
  const { database, actor, now, today } = context;
  const { id = randomUUID(), siteId, title, description = '', assigneeId, priority } = task;
  const dueDate = task.dueDate ?? addDaysToDate(today, DEFAULT_DUE_DAYS[priority]);
  await requireSiteMembers(context, { siteId, userIds: [assigneeId], field: 'assigneeId' });
  if (task.id) await requireUnusedTaskId(context, task.id);

  const number = await allocateRecordNumber(context, 'TSK');
  await database.execute(sql`
    INSERT INTO tasks (
      id, org_id, site_id, number, title, description, assignee_id, creator_id, due_date,
      original_due_date, priority, source, source_id, corrective, created_at, updated_at
    ) VALUES (
      ${id}, ${actor.orgId}, ${siteId}, ${number}, ${title}, ${description}, ${assigneeId},
      ${actor.id}, ${dueDate}, ${dueDate}, ${priority}, ${task.source}, ${task.sourceId},
      ${task.corrective}, ${captureTime?.time ?? now}, ${now}
    )
  `);
  await recordTaskEvent(context, { recordId: id, action: 'created' }, captureTime);
  const text = createAssignedText(actor.displayName, [{ number, title }]);
  await notifyTaskUsers(context, { taskId: id, userIds: [assigneeId], text });
  return { id, number };
}

/** Returns the enabled site `siteId`, which defaults to the actor's only enabled site. */
async function resolveSiteId({ database, actor }: RequestContext, siteId: string | undefined) {
  if (siteId) requireSitePermission(actor, 'tasks.create', siteId);
  const [site, otherSite] = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM sites
    WHERE org_id = ${actor.orgId} AND id = ANY (${siteId ? [siteId] : actor.siteIds}) AND NOT disabled
    LIMIT 2
  `);
  if (site && !otherSite) return site.id;
  const details = { field: 'siteId' };
  if (siteId) throw new ValidationError('SITE_DISABLED', `siteId (${siteId}) is disabled`, details);
  throw new ApiError(
    400,
    'INVALID_INPUT',
    'siteId is required unless the user has exactly one enabled site',
    details,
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
