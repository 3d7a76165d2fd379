import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { addDaysToDate } from '../../time/dates.ts';
import type { TaskLabel } from './messages.ts';

const ESCALATION_DAYS = 3;

/** The values of `tasks.follow_up_level`. */
export const LEVELS = { dueTomorrow: 1, overdue: 2, escalated: 3 };

export interface AdvancedTask extends TaskLabel {
  id: string;
  siteId: string;
  assigneeId: string;
  previousLevel: number;
  level: number;
}

/** True for the first caller on `today`. */
export async function claimDailyRun({
  database,
  organization,
  today,
}: ServiceContext): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO task_follow_up_runs AS run (org_id, last_run_on) VALUES (${organization.id}, ${today})
    ON CONFLICT (org_id) DO UPDATE SET last_run_on = excluded.last_run_on
    WHERE run.last_run_on < excluded.last_run_on
  `);
  return rowCount > 0;
}

/**
 * Raises each unfinished task to the level that its due date has reached, and returns those tasks,
 * most urgent first. An ordinary task that a user assigned to themselves is never escalated.
 */
export function advanceFollowUpLevels({ database, organization, today }: ServiceContext) {
  const tomorrow = addDaysToDate(today, 1);
  const level = sql`CASE
    WHEN due_date <= ${addDaysToDate(today, -ESCALATION_DAYS)}
      AND (corrective OR assignee_id <> creator_id) THEN ${LEVELS.escalated}
    WHEN due_date < ${today} THEN ${LEVELS.overdue}
    WHEN due_date = ${tomorrow} THEN ${LEVELS.dueTomorrow}
    ELSE 0
  END`;
  return database.queryRows<AdvancedTask>(sql`
    WITH due AS (
      SELECT id, number, title, site_id, assignee_id, due_date,
        follow_up_level AS previous_level, ${level} AS level
      FROM tasks
      WHERE org_id = ${organization.id} AND stage = 'active' AND due_date <= ${tomorrow}
        AND follow_up_level < ${level}
      ORDER BY id FOR UPDATE
    ), advanced AS (
      UPDATE tasks SET follow_up_level = due.level FROM due WHERE tasks.id = due.id
    )
    SELECT id, number, title, site_id, assignee_id, previous_level, level
    FROM due ORDER BY due_date, number
  `);
}
