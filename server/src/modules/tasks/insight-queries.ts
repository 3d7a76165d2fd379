import sql, { join, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { addDaysToDate, getInstant } from '../../time/dates.ts';
import { buildCollectionCondition } from './list-queries.ts';
import type { ActionInsights } from './schemas.ts';
import { buildTaskOverdueCondition } from './visibility.ts';

const CLOSURE_PERIOD_DAYS = 90;
const MAX_RANKING_LENGTH = 10;

const AGEING_BUCKETS = [
  { minDays: 1, maxDays: 7 },
  { minDays: 8, maxDays: 30 },
  { minDays: 31, maxDays: null },
];

interface InsightRow extends Pick<ActionInsights, 'overdueByAssignee' | 'overdueByCompany'> {
  /** One count for each of `AGEING_BUCKETS`. */
  ageingCounts: number[];
  closedCount: number;
  onTimeCount: number;
}

function buildBucketCount({ from, to }: { from: string | null; to: string }): Sql {
  return sql`count(*) FILTER (WHERE due_date BETWEEN ${from ?? '-infinity'} AND ${to})`;
}

export async function getActionInsights(
  { database, organization, actor, today }: RequestContext,
  filter: { siteId?: string },
): Promise<ActionInsights> {
  const { timezone } = organization;
  const condition = buildCollectionCondition(actor, 'tracker', filter);
  const periodStart = getInstant(addDaysToDate(today, 1 - CLOSURE_PERIOD_DAYS), '00:00', timezone);
  const buckets = AGEING_BUCKETS.map((bucket) => ({
    ...bucket,
    from: bucket.maxDays === null ? null : addDaysToDate(today, -bucket.maxDays),
    to: addDaysToDate(today, -bucket.minDays),
  }));

  const { ageingCounts, closedCount, onTimeCount, ...rankings } =
    await database.queryRow<InsightRow>(sql`
    WITH overdue AS (
      SELECT t.assignee_id, t.due_date FROM tasks t
      WHERE ${condition} AND ${buildTaskOverdueCondition(today)}
    ), assignees AS (
      SELECT u.id, u.display_name, u.contractor_company, counted.overdue_count
      FROM (SELECT assignee_id, count(*) AS overdue_count FROM overdue GROUP BY assignee_id) counted
      JOIN users u ON u.id = counted.assignee_id
    )
    SELECT count(*) AS closed_count,
      count(*) FILTER (WHERE (t.completed_at AT TIME ZONE ${timezone})::date <= t.due_date) AS on_time_count,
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
    FROM tasks t WHERE ${condition} AND t.completed_at >= ${periodStart}
  `);

  const onTimePercent =
    closedCount === 0 ? null : Math.round((1000 * onTimeCount) / closedCount) / 10;
  return {
    ageing: buckets.map((bucket, index) => ({ ...bucket, overdueCount: ageingCounts[index] ?? 0 })),
    closure: { periodDays: CLOSURE_PERIOD_DAYS, closedCount, onTimeCount, onTimePercent },
    ...rankings,
  };
}
