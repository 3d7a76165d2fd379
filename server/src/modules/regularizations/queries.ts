import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { DateSchema, IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { AuditEvent } from '../audit/schemas.ts';
import { buildFullDayLeaveCondition } from '../roster/fragments.ts';
import type {
  NewRegularization,
  Regularization,
  RegularizationQuery,
  RegularizationSummary,
} from './schemas.ts';
import { buildRegularizationVisibilityCondition } from './visibility.ts';

const SortKeySchema = z.tuple([DateSchema, TimestampSchema, IdSchema]);

/**
 * True when the record aliased `a`, of the corrected day, gives way to the corrected times: it
 * overlaps them, or it began before their end and was never closed.
 */
function buildReplacedCondition(requestedIn: Sql, requestedOut: Sql): Sql {
  return sql`(a.clock_in < ${requestedOut} AND (a.clock_out IS NULL OR a.clock_out > ${requestedIn}))`;
}

const RECORDED_TIMES = sql`coalesce(rr.recorded_times, (
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'id', a.id, 'clockIn', a.clock_in, 'clockOut', a.clock_out,
    'isReplaced', ${buildReplacedCondition(sql`rr.requested_in`, sql`rr.requested_out`)}
  ) ORDER BY a.clock_in), '[]')
  FROM attendance_records a WHERE a.user_id = rr.user_id AND a.work_date = rr.work_date
))`;

const SUMMARY_COLUMNS = sql`
  rr.id, rr.work_date AS date, rr.requested_in, rr.requested_out, rr.reason,
  ${RECORDED_TIMES} AS recorded_times, ${buildFullDayLeaveCondition('rr')} AS has_leave_clash
`;

const COLUMNS = sql`
  ${SUMMARY_COLUMNS}, rr.user_id, ${buildUserReference('rr.user_id')} AS user, rr.site_id,
  ${buildSiteReference('rr.site_id')} AS site, rr.status, rr.approver_id,
  ${buildUserReference('rr.approver_id')} AS approver, rr.comment, rr.created_at
`;

export function selectRegularization({ database, actor }: RequestContext, id: string) {
  type Row = Regularization & { auditEvents: AuditEvent[]; isVisible: boolean };
  return database.queryOptionalRow<Row>(sql`
    SELECT ${COLUMNS}, ${buildAuditEventList('regularizationRequest', 'rr.id')} AS audit_events,
      ${buildRegularizationVisibilityCondition(actor)} AS is_visible
    FROM regularization_requests rr WHERE rr.org_id = ${actor.orgId} AND rr.id = ${id}
  `);
}

export async function selectOwnRegularizationPage(
  { database, actor }: RequestContext,
  query: RegularizationQuery,
) {
  const rows = await database.queryRows<Regularization>(sql`
    SELECT ${COLUMNS}
    FROM regularization_requests rr,
      LATERAL (SELECT normalize_search_text(rr.reason) AS search_text) searchable
    WHERE rr.org_id = ${actor.orgId} AND rr.user_id = ${actor.id}
      ${buildFilter(query.siteId, (siteId) => sql`rr.site_id = ${siteId}`)}
      ${buildFilter(query.status, (status) => sql`rr.status = ${status}`)}
      ${buildFilter(query.from, (from) => sql`rr.work_date >= ${from}`)}
      ${buildFilter(query.to, (to) => sql`rr.work_date <= ${to}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('searchable', search))}
      ${buildFilter(
        decodeCursor(query.cursor, SortKeySchema),
        ([date, createdAt, id]) =>
          sql`(rr.work_date, rr.created_at, rr.id) < (${date}, ${new Date(createdAt)}, ${id})`,
      )}
    ORDER BY rr.work_date DESC, rr.created_at DESC, rr.id DESC LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row.date, row.createdAt, row.id]);
}

export function selectRegularizationSummaries({ database, actor }: RequestContext, ids: string[]) {
  return database.queryRows<RegularizationSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM regularization_requests rr
    WHERE rr.org_id = ${actor.orgId} AND rr.id = ANY (${ids})
  `);
}

export type CorrectedDay = Pick<Regularization, 'userId' | 'date' | 'requestedIn' | 'requestedOut'>;

/** A record of another day that overlaps the corrected times. An unclosed record is an instant. */
export function selectOverlappingRecord(
  { database, organization }: ServiceContext,
  { userId, date, requestedIn, requestedOut }: CorrectedDay,
) {
  return database.queryOptionalRow<{ date: string }>(sql`
    SELECT a.work_date AS date FROM attendance_records a
    WHERE a.org_id = ${organization.id} AND a.user_id = ${userId} AND a.work_date <> ${date}
      AND a.clock_in < ${requestedOut}
      AND (a.clock_out > ${requestedIn} OR a.clock_in >= ${requestedIn})
    LIMIT 1
  `);
}

export function selectReplacedRecords(
  { database, organization }: ServiceContext,
  { userId, date, requestedIn, requestedOut }: CorrectedDay,
) {
  return database.queryRows<{ id: string; siteId: string; isInOpenIndex: boolean }>(sql`
    SELECT a.id, a.site_id, a.clock_out IS NULL AND NOT a.missed_clock_out AS is_in_open_index
    FROM attendance_records a
    WHERE a.org_id = ${organization.id} AND a.user_id = ${userId} AND a.work_date = ${date}
      AND ${buildReplacedCondition(sql`${requestedIn}`, sql`${requestedOut}`)}
    ORDER BY a.clock_in
  `);
}

/** The actor's rostered site on `date`, or else the first of their sites. */
export async function selectDefaultSiteId({ database, actor }: RequestContext, date: string) {
  const site = await database.queryOptionalRow<{ id: string }>(sql`
    SELECT s.id FROM sites s
    LEFT JOIN roster_entries r ON r.site_id = s.id AND r.user_id = ${actor.id} AND r.work_date = ${date}
    WHERE s.org_id = ${actor.orgId} AND s.id = ANY (${actor.siteIds})
    ORDER BY r.id IS NULL, s.disabled, s.name LIMIT 1
  `);
  return site?.id;
}

export async function insertRegularization(
  { database, actor, now }: RequestContext,
  request: Required<NewRegularization>,
) {
  await database.execute(sql`
    INSERT INTO regularization_requests (
      id, org_id, user_id, site_id, work_date, requested_in, requested_out, reason, created_at
    )
    VALUES (
      ${request.id}, ${actor.orgId}, ${actor.id}, ${request.siteId}, ${request.date},
      ${request.requestedIn}, ${request.requestedOut}, ${request.reason}, ${now}
    )
  `);
}

/** Decides a pending request and freezes its recorded times. Returns nothing if it is not pending. */
export function updateRegularizationDecision(
  { database, actor }: RequestContext,
  { id, status, comment }: Pick<Regularization, 'id' | 'status' | 'comment'>,
) {
  return database.queryOptionalRow<Pick<Regularization, 'recordedTimes'>>(sql`
    UPDATE regularization_requests rr
    SET status = ${status}, approver_id = ${actor.id}, comment = ${comment},
      recorded_times = ${RECORDED_TIMES}
    WHERE rr.org_id = ${actor.orgId} AND rr.id = ${id} AND rr.status = 'pending'
    RETURNING rr.recorded_times
  `);
}
