import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildScheduleList, type ScheduleRow } from './schedule-queries.ts';
import { InspectionScheduleSchema } from './schedule-schemas.ts';
import { convertScheduleRows } from './schedule-service.ts';
import { buildInspectionReviewableCondition } from './visibility.ts';

const MAX_DUE_ROW_COUNT = 3;

export const InspectionHomeSummarySchema = z
  .object({
    dueCount: z.int().openapi({ description: "The user's schedules that are due or overdue" }),
    due: z.array(InspectionScheduleSchema).openapi({ description: 'The first three of them' }),
    reviewCount: z.int().openapi({ description: 'Inspections that the user may review' }),
    returnedCount: z.int().openapi({ description: "The user's inspections that were returned" }),
  })
  .openapi('InspectionHomeSummary');
type InspectionHomeSummary = z.infer<typeof InspectionHomeSummarySchema>;

export async function getInspectionHomeSummary(
  context: RequestContext,
): Promise<InspectionHomeSummary> {
  const { database, actor } = context;
  const { schedules, reviewCount, returnedCount } = await database.queryRow<{
    schedules: ScheduleRow[];
    reviewCount: number;
    returnedCount: number;
  }>(sql`
    SELECT ${buildScheduleList(context, { inspectorId: actor.id })} AS schedules,
      count(*) FILTER (WHERE ${buildInspectionReviewableCondition(actor)}) AS review_count,
      count(*) FILTER (WHERE ins.status = 'returned' AND ins.inspector_id = ${actor.id}) AS returned_count
    FROM inspections ins WHERE ins.org_id = ${actor.orgId} AND ins.status <> 'accepted'
  `);
  const due = convertScheduleRows(context, schedules).filter(
    ({ state, allowedActions }) => state !== 'upcoming' && allowedActions.includes('start'),
  );
  return { dueCount: due.length, due: due.slice(0, MAX_DUE_ROW_COUNT), reviewCount, returnedCount };
}
