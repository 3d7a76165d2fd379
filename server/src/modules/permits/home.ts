import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { hasPermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { addDaysToDate, getInstant } from '../../time/dates.ts';
import { buildStatusCondition, buildSummaryColumns } from './list-queries.ts';
import { PermitSummarySchema, type PermitSummary } from './schemas.ts';
import {
  buildAwaitingClosureConfirmationCondition,
  buildPermitActiveCondition,
  buildPermitParticipantCondition,
  buildPermitVisibilityCondition,
} from './visibility.ts';

const MAX_ITEM_COUNT = 3;

export const PermitHomeSummarySchema = z
  .object({
    liveCount: z.int(),
    suspendedCount: z.int(),
    awaitingClosureConfirmationCount: z.int(),
    items: z.array(PermitSummarySchema).openapi({
      description: 'Own permits for today; with permits.run, also suspended and unconfirmed ones',
    }),
  })
  .openapi('PermitHomeSummary');
type PermitHomeSummary = z.infer<typeof PermitHomeSummarySchema>;

export async function getPermitHomeSummary(context: RequestContext): Promise<PermitHomeSummary> {
  const { database, organization, actor, now, today } = context;
  const tomorrowStart = getInstant(addDaysToDate(today, 1), '00:00', organization.timezone);
  const canRun = hasPermission(actor, 'permits.run');
  const { itemIds, ...counts } = await database.queryRow<
    Omit<PermitHomeSummary, 'items'> & { itemIds: string[] | null }
  >(sql`
    SELECT count(*) FILTER (WHERE is_live) AS live_count,
      count(*) FILTER (WHERE is_suspended) AS suspended_count,
      count(*) FILTER (WHERE is_awaiting) AS awaiting_closure_confirmation_count,
      (
        array_agg(id::text ORDER BY is_own DESC, is_suspended DESC, ends_at, id)
        FILTER (WHERE is_own OR (${canRun} AND (is_suspended OR is_awaiting)))
      )[1:${MAX_ITEM_COUNT}] AS item_ids
    FROM (
      SELECT p.id, p.ends_at, ${buildPermitActiveCondition(now)} AS is_live,
        ${buildPermitActiveCondition(now)} AND p.suspended_at IS NOT NULL AS is_suspended,
        ${buildAwaitingClosureConfirmationCondition(now)} AS is_awaiting,
        ${buildPermitParticipantCondition(actor.id)} AS is_own
      FROM permits p
      WHERE p.org_id = ${organization.id} AND ${buildPermitVisibilityCondition(actor)} AND (
        ${buildPermitActiveCondition(now)} OR ${buildAwaitingClosureConfirmationCondition(now)}
        OR (${buildStatusCondition('approved', now)} AND p.starts_at < ${tomorrowStart})
      )
    ) current_permits
  `);
  // Most users have no permit today, and are spared the planning of this wider statement.
  if (!itemIds) return { ...counts, items: [] };
  const items = await database.queryRows<PermitSummary>(sql`
    SELECT ${buildSummaryColumns(now)} FROM permits p
    WHERE p.org_id = ${organization.id} AND p.id = ANY (${itemIds})
    ORDER BY array_position(${itemIds}::uuid[], p.id)
  `);
  return { ...counts, items };
}
