import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { createAssignedText } from './messages.ts';
import type { TaskPriority, TaskSource } from './schemas.ts';
import { notifyTaskUsers, recordTaskEvent } from './task-events.ts';

const DEFAULT_DUE_DAYS: Record<TaskPriority, number> = { high: 1, medium: 7, low: 30 };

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

/** Numbers and stores `task`, and notifies its assignee. The caller has authorized the actor. */
export async function storeTask(
  context: RequestContext,
  task: NewTask,
  captureTime: CaptureTime = { time: context.now, recordedOffline: false },
): Promise<{ id: string; number: string }> {
  const { database, actor, now, today } = context;
  const { id = randomUUID(), siteId, title, description = '', assigneeId, priority } = task;
  const dueDate = task.dueDate ?? addDaysToDate(today, DEFAULT_DUE_DAYS[priority]);
  await requireSiteMembers(context, { siteId, userIds: [assigneeId], field: 'assigneeId' });

  const number = await allocateRecordNumber(context, 'TSK');
  await database.execute(sql`
    INSERT INTO tasks (
      id, org_id, site_id, number, title, description, assignee_id, creator_id, due_date,
      original_due_date, priority, source, source_id, corrective, created_at, updated_at
    ) VALUES (
      ${id}, ${actor.orgId}, ${siteId}, ${number}, ${title}, ${description}, ${assigneeId},
      ${actor.id}, ${dueDate}, ${dueDate}, ${priority}, ${task.source}, ${task.sourceId},
      ${task.corrective}, ${captureTime.time}, ${now}
    )
  `);
  await recordTaskEvent(context, { recordId: id, action: 'created' }, captureTime);
  const text = createAssignedText(actor.displayName, [{ number, title }]);
  await notifyTaskUsers(context, { taskId: id, userIds: [assigneeId], text });
  return { id, number };
}
