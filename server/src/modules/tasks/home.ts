import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { isModuleEnabled, listPermittedSiteIds } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { TaskPrioritySchema, TaskStatusSchema } from './schemas.ts';
import { buildTaskOverdueCondition } from './visibility.ts';

const MAX_NEXT_TASK_COUNT = 3;

export const TaskHomeSummarySchema = z
  .object({
    openCount: z.int().openapi({ description: "The caller's open and in-progress tasks" }),
    overdueCount: z.int(),
    dueTodayCount: z.int(),
    toVerifyCount: z
      .int()
      .openapi({ description: 'Done tasks that the caller created and may verify' }),
    overdueActionCount: z
      .int()
      .openapi({ description: 'The badge of the action tracker; 0 without access to it' }),
    nextTasks: z.array(
      z
        .object({
          id: IdSchema,
          number: z.string(),
          title: z.string(),
          status: TaskStatusSchema,
          priority: TaskPrioritySchema,
          dueDate: DateSchema,
          overdue: z.boolean(),
        })
        .openapi('HomeTask'),
    ),
  })
  .openapi('TaskHomeSummary');
type TaskHomeSummary = z.infer<typeof TaskHomeSummarySchema>;

export function getTaskHomeSummary(context: RequestContext): Promise<TaskHomeSummary> {
  const { database, organization, actor, today } = context;
  const trackedSiteIds = isModuleEnabled(organization, 'actionTracker')
    ? listPermittedSiteIds(actor, 'actions.track')
    : [];
  const isOverdue = buildTaskOverdueCondition(today);
  return database.queryRow<TaskHomeSummary>(sql`
    WITH own AS (
      SELECT t.id, t.number, t.title, t.status, t.priority, t.due_date AS "dueDate", ${isOverdue} AS overdue
      FROM tasks t WHERE t.org_id = ${actor.orgId} AND t.assignee_id = ${actor.id} AND t.stage = 'active'
    )
    SELECT count(*) AS open_count,
      count(*) FILTER (WHERE overdue) AS overdue_count,
      count(*) FILTER (WHERE "dueDate" = ${today}) AS due_today_count,
      (
        SELECT count(*) FROM tasks t
        WHERE t.org_id = ${actor.orgId} AND t.creator_id = ${actor.id} AND t.stage = 'done'
          AND NOT (t.corrective AND t.assignee_id = t.creator_id)
      ) AS to_verify_count,
      (
        SELECT count(*) FROM tasks t
        WHERE t.org_id = ${actor.orgId} AND t.site_id = ANY (${trackedSiteIds})
          AND t.corrective AND ${isOverdue}
      ) AS overdue_action_count,
      (
        SELECT coalesce(json_agg(next_task ORDER BY "dueDate", id), '[]')
        FROM (SELECT * FROM own ORDER BY "dueDate", id LIMIT ${MAX_NEXT_TASK_COUNT}) next_task
      ) AS next_tasks
    FROM own
  `);
}
