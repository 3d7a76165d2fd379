import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import { requireVisibleRow } from '../../access/actor.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildPermitActiveCondition } from '../permits/visibility.ts';
import { buildRollCallQuery } from './roll-call-queries.ts';
import type { Muster, MusterFilters, MusterSummary, NewMuster } from './schemas.ts';
import { buildMusterVisibilityCondition, listRollCallSiteIds } from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

const MUSTER_STATUS = sql`CASE WHEN m.ended_at IS NULL THEN 'running' ELSE 'ended' END`;

/** The columns of a `MusterSummary`, for `m` joined with `buildCountsJoin`. */
const SUMMARY_COLUMNS = sql`
  m.id, m.number, m.kind, ${MUSTER_STATUS} AS status, m.site_id,
  ${buildSiteReference('m.site_id')} AS site, m.instructions,
  ${buildUserReference('m.starter_id')} AS starter, m.started_at, m.ended_at, counts.*
`;

function buildCountsJoin(context: RequestContext): Sql {
  const isAccountedFor = sql`status IN ('confirmed', 'off_site')`;
  // OFFSET 0 computes each entry's status once, instead of once for each count.
  return sql`CROSS JOIN LATERAL (
    SELECT count(*) AS total_count,
      count(*) FILTER (WHERE status = 'missing') AS missing_count,
      count(*) FILTER (WHERE status = 'unconfirmed') AS unconfirmed_count,
      count(*) FILTER (WHERE status = 'self_reported') AS self_reported_count,
      count(*) FILTER (WHERE status = 'confirmed') AS confirmed_count,
      count(*) FILTER (WHERE status = 'off_site') AS off_site_count,
      count(*) FILTER (WHERE NOT ${isAccountedFor}) AS unaccounted_count,
      CASE WHEN bool_and(${isAccountedFor}) THEN max(checked_in_at) END AS all_clear_at
    FROM (${buildRollCallQuery(context)} OFFSET 0) entry
  ) counts`;
}

export async function selectMusterPage(
  context: RequestContext,
  query: MusterFilters & PageQuery,
): Promise<Page<MusterSummary>> {
  const { database, organization, actor } = context;
  const rows = await database.queryRows<MusterSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM (
      SELECT * FROM musters m
      WHERE m.org_id = ${organization.id} AND m.site_id = ANY (${listRollCallSiteIds(actor)})
        ${buildFilter(query.siteId, (siteId) => sql`m.site_id = ${siteId}`)}
        ${buildFilter(query.search, (search) => buildSearchCondition('m', search, 'MUS'))}
        ${buildLocalDateFilter('m.started_at', query, organization.timezone)}
        ${buildFilter(query.kind, (kind) => sql`m.kind = ${kind}`)}
        ${buildFilter(query.status, (status) => sql`${MUSTER_STATUS} = ${status}`)}
        ${buildFilter(
          decodeCursor(query.cursor, SortKeySchema),
          ([time, id]) => sql`(m.started_at, m.id) < (${new Date(time)}, ${id})`,
        )}
      ORDER BY m.started_at DESC, m.id DESC LIMIT ${query.limit + 1}
    ) m ${buildCountsJoin(context)}
    ORDER BY m.started_at DESC, m.id DESC
  `);
  return createPage(rows, query.limit, (row) => [row.startedAt, row.id]);
}

export async function selectMuster(context: RequestContext, id: string) {
  const { database, actor, now } = context;
  type MusterRow = Omit<
    Muster,
    'ownEntry' | 'entries' | 'rollCallCursor' | 'auditEvents' | 'allowedActions'
  > & { isVisible: boolean };
  const row = await database.queryOptionalRow<MusterRow>(sql`
    SELECT ${SUMMARY_COLUMNS}, ${buildUserReference('m.ender_id')} AS ender, m.end_comment,
      m.suspended_permit_count,
      (
        SELECT count(*) FROM permits p
        WHERE m.ended_at IS NULL AND p.org_id = m.org_id AND p.site_id = m.site_id
          AND ${buildPermitActiveCondition(now)} AND p.suspended_at IS NULL
      ) AS unsuspended_permit_count,
      ${buildMusterVisibilityCondition(actor)} AS is_visible
    FROM musters m ${buildCountsJoin(context)}
    WHERE m.org_id = ${actor.orgId} AND m.id = ${id}
  `);
  return requireVisibleRow(row, 'muster', id);
}

export type LockedMuster = Pick<
  MusterSummary,
  'id' | 'number' | 'kind' | 'siteId' | 'site' | 'instructions' | 'endedAt'
>;

const LOCKED_MUSTER_COLUMNS = sql`
  m.id, m.number, m.kind, m.site_id, ${buildSiteReference('m.site_id')} AS site, m.instructions,
  m.ended_at
`;

/** Locks the musters that are running or ended after `endedAfter`. */
export function lockRecentMusters({ database, organization }: ServiceContext, endedAfter: Date) {
  return database.queryRows<LockedMuster>(sql`
    SELECT ${LOCKED_MUSTER_COLUMNS} FROM musters m
    WHERE m.org_id = ${organization.id} AND (m.ended_at IS NULL OR m.ended_at > ${endedAfter})
    ORDER BY m.id FOR UPDATE OF m
  `);
}

/** A `SHARE` lock lets many people report at once, and still excludes the muster's end. */
export async function lockMuster(
  { database, actor }: RequestContext,
  id: string,
  lockMode: 'SHARE' | 'UPDATE' = 'UPDATE',
): Promise<LockedMuster> {
  const row = await database.queryOptionalRow<LockedMuster & { isVisible: boolean }>(sql`
    SELECT ${LOCKED_MUSTER_COLUMNS}, ${buildMusterVisibilityCondition(actor)} AS is_visible
    FROM musters m WHERE m.org_id = ${actor.orgId} AND m.id = ${id}
    FOR ${lockMode === 'SHARE' ? sql`SHARE` : sql`UPDATE`} OF m
  `);
  return requireVisibleRow(row, 'muster', id);
}

/** Returns false, and inserts nothing, when the site already has a running muster. */
export async function insertMuster(
  { database, actor, now }: RequestContext,
  muster: NewMuster & { id: string; number: string },
): Promise<boolean> {
  const insertedRowCount = await database.execute(sql`
    INSERT INTO musters (id, org_id, site_id, number, kind, instructions, starter_id, started_at)
    VALUES (
      ${muster.id}, ${actor.orgId}, ${muster.siteId}, ${muster.number}, ${muster.kind},
      ${muster.instructions ?? ''}, ${actor.id}, ${now}
    )
    ON CONFLICT (org_id, site_id) WHERE ended_at IS NULL DO NOTHING
  `);
  return insertedRowCount > 0;
}

export async function selectRunningMusterId({ database, actor }: RequestContext, siteId: string) {
  const runningMuster = await database.queryOptionalRow<{ id: string }>(sql`
    SELECT id FROM musters
    WHERE org_id = ${actor.orgId} AND site_id = ${siteId} AND ended_at IS NULL
  `);
  return runningMuster?.id;
}

export async function updateSuspendedPermitCount(
  context: RequestContext,
  id: string,
  count: number,
) {
  await context.database.execute(sql`
    UPDATE musters SET suspended_permit_count = greatest(suspended_permit_count, ${count})
    WHERE org_id = ${context.actor.orgId} AND id = ${id}
  `);
}

export async function updateMusterEnd(context: RequestContext, id: string, comment: string | null) {
  const { database, actor, now } = context;
  await database.execute(sql`
    UPDATE musters SET ended_at = ${now}, ender_id = ${actor.id}, end_comment = ${comment}
    WHERE org_id = ${actor.orgId} AND id = ${id} AND ended_at IS NULL
  `);
}
