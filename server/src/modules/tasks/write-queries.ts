import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildPhotoIdList } from '../uploads/record-photos.ts';
import type { TaskPriority, TaskSource, TaskStatus } from './schemas.ts';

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

type TaskFields = Required<
  Pick<NewTask, 'title' | 'description' | 'priority' | 'dueDate' | 'assigneeId'>
>;

/** The enabled sites among the actor's. */
export function selectEnabledSites({ database, actor }: RequestContext) {
  return database.queryRows<{ id: string }>(sql`
    SELECT id FROM sites WHERE org_id = ${actor.orgId} AND id = ANY (${actor.siteIds}) AND NOT disabled
  `);
}

export async function hasTaskAuditEvents({ database }: RequestContext, id: string) {
  const event = await database.queryOptionalRow(sql`
    SELECT id FROM audit_events WHERE record_id = ${id} AND record_type = 'task' LIMIT 1
  `);
  return event !== undefined;
}

/** The photos of the `source` record from which the task `id` was raised. */
export async function selectSourcePhotoIds(
  { database, actor }: RequestContext,
  id: string,
  source: Exclude<TaskSource, 'manual'>,
): Promise<string[]> {
  const { photoIds } = await database.queryRow<{ photoIds: string[] }>(sql`
    SELECT ${buildPhotoIdList(source, 't.source_id')} AS photo_ids FROM tasks t
    WHERE t.org_id = ${actor.orgId} AND t.id = ${id}
  `);
  return photoIds;
}

export async function insertTask(
  { database, actor, now }: RequestContext,
  task: NewTask & { id: string; number: string; dueDate: string },
  createdAt: Date,
): Promise<void> {
  const { id, siteId, number, title, description = '', assigneeId, dueDate, priority } = task;
  await database.execute(sql`
    INSERT INTO tasks (
      id, org_id, site_id, number, title, description, assignee_id, creator_id, due_date,
      original_due_date, priority, source, source_id, corrective, created_at, updated_at
    ) VALUES (
      ${id}, ${actor.orgId}, ${siteId}, ${number}, ${title}, ${description}, ${assigneeId},
      ${actor.id}, ${dueDate}, ${dueDate}, ${priority}, ${task.source}, ${task.sourceId},
      ${task.corrective}, ${createdAt}, ${now}
    )
  `);
}

/** A new due date starts the reminders again. */
export async function updateTask(
  { database, actor, now }: RequestContext,
  id: string,
  { title, description, priority, dueDate, assigneeId }: TaskFields,
): Promise<void> {
  await database.execute(sql`
    UPDATE tasks SET title = ${title}, description = ${description}, priority = ${priority},
      due_date = ${dueDate}, assignee_id = ${assigneeId}, version = version + 1, updated_at = ${now},
      follow_up_level = CASE WHEN due_date = ${dueDate} THEN follow_up_level ELSE 0 END
    WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
}

export async function updateAssignee(
  { database, actor, now }: RequestContext,
  ids: string[],
  assigneeId: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE tasks SET assignee_id = ${assigneeId}, version = version + 1, updated_at = ${now}
    WHERE org_id = ${actor.orgId} AND id = ANY (${ids})
  `);
}

export async function updateTaskStatus(
  { database, actor, now }: RequestContext,
  id: string,
  status: TaskStatus,
  changedAt: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE tasks SET status = ${status}, updated_at = ${now},
      completed_at = CASE ${status}::text
        WHEN 'done' THEN ${changedAt} WHEN 'verified' THEN completed_at
      END
    WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
}

export async function touchTask({ database, actor, now }: RequestContext, id: string) {
  await database.execute(sql`
    UPDATE tasks SET updated_at = ${now} WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
}

export async function deleteTaskRow({ database, actor }: RequestContext, id: string) {
  await database.execute(sql`DELETE FROM tasks WHERE org_id = ${actor.orgId} AND id = ${id}`);
}
