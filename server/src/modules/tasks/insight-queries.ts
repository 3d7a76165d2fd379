import sql, { join, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { addDaysToDate, getInstant } from '../../time/dates.ts';
import { buildCollectionCondition } from './list-conditions.ts';
import type { ActionInsights } from './schemas.ts';
import { buildTaskOverdueCondition } from './visibility.ts';

const CLOSURE_PERIOD_DAYS = 90;
const MAX_RANKING_LENGTH = 10;

const AGEING_BUCKETS = [
  { minDays: 1, maxDays: 7 },
  { minDays: 8, maxDays: 30 },
  { minDays: 31, maxDays: null },
];

interface OverdueRow extends Pick<ActionInsights, 'overdueByAssignee' | 'overdueByCompany'> {
  /** One count for each of `AGEING_BUCKETS`. */
  ageingCounts: number[];
}

function buildBucketCount({ from, to }: { from: string | null; to: string }): Sql {
  return sql`count(*) FILTER (WHERE due_date BETWEEN ${from ?? '-infinity'} AND ${to})`;
}

async function getOverdueInsights({ database, today }: RequestContext, condition: Sql) {
  const buckets = AGEING_BUCKETS.map((bucket) => ({
    ...bucket,
    from: bucket.maxDays === null ? null : addDaysToDate(today, -bucket.maxDays),
    to: addDaysToDate(today, -bucket.minDays),
  }));

  const { ageingCounts, ...rankings } = await database.queryRow<OverdueRow>(sql`
    WITH overdue AS (
      SELECT t.assignee_id, t.due_date FROM tasks t
      WHERE ${condition} AND ${buildTaskOverdueCondition(today)}
    ), assignees AS (
      SELECT u.id, u.display_name, u.contractor_company, counted.overdue_count
      FROM (SELECT assignee_id, count(*) AS overdue_count FROM overdue GROUP BY assignee_id) counted
      JOIN users u ON u.id = counted.assignee_id
    )
    SELECT
      (
        SELECT json_build_array(${join(buckets.map(buildBucketCount))}) FROM overdue
      ) AS ageing_counts,
      (
        SELECT coalesce(json_agg(json_build_object(
          'assignee', json_build_object('id', id, 'displayName', display_name),
          'overdueCount', overdue_count
        ) ORDER BY overdue_count DESC, display_name), '[]')
        FROM (
          SELECT * FROM assignees ORDER BY overdue_count DESC, display_name LIMIT ${MAX_RANKING_LENGTH}
        ) ranked
      ) AS overdue_by_assignee,
      (
        SELECT coalesce(json_agg(json_build_object(
          'contractorCompany', contractor_company, 'overdueCount', overdue_count
        ) ORDER BY overdue_count DESC, contractor_company), '[]')
        FROM (
          SELECT contractor_company, sum(overdue_count) AS overdue_count FROM assignees
          WHERE contractor_company IS NOT NULL GROUP BY contractor_company
          ORDER BY overdue_count DESC, contractor_company LIMIT ${MAX_RANKING_LENGTH}
        ) ranked
      ) AS overdue_by_company
  `);
  const ageing = buckets.map((bucket, index) => ({
    ...bucket,
    overdueCount: ageingCounts[index] ?? 0,
  }));
  return { ageing, ...rankings };
}

/** An action is on time when it was finished by the end of its current due date. */
function getClosure({ database, organization, today }: RequestContext, condition: Sql) {
  const { timezone } = organization;
  const periodStart = getInstant(addDaysToDate(today, 1 - CLOSURE_PERIOD_DAYS), '00:00', timezone);
  return database.queryRow<ActionInsights['closure']>(sql`
    SELECT ${CLOSURE_PERIOD_DAYS}::integer AS period_days, closed_count, on_time_count,
      round(100.0 * on_time_count / nullif(closed_count, 0), 1) AS on_time_percent
    FROM (
      SELECT count(*) AS closed_count,
        count(*) FILTER (WHERE (t.completed_at AT TIME ZONE ${timezone})::date <= t.due_date) AS on_time_count
      FROM tasks t WHERE ${condition} AND t.completed_at >= ${periodStart}
    ) counts
  `);
}

export async function getActionInsights(
  context: RequestContext,
  filter: { siteId?: string },
): Promise<ActionInsights> {
  const condition = buildCollectionCondition(context.actor, 'tracker', filter);
  const [overdueInsights, closure] = await Promise.all([
    getOverdueInsights(context, condition),
    getClosure(context, condition),
  ]);
  return { ...overdueInsights, closure };
}
