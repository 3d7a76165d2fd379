import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import {
  buildLeaveTypeReference,
  CALCULATED_DAYS,
  REMAINING_DAYS,
  ROSTERED_OFFS,
} from './fragments.ts';
import type {
  LeaveApprovalSummary,
  LeaveCost,
  LeaveCostQuery,
  LeaveRequest,
  LeaveRequestListItem,
  LeaveRequestListQuery,
  LeaveStatus,
  NewLeaveRequest,
} from './schemas.ts';
import { buildLeaveRequestVisibilityCondition } from './visibility.ts';

const MAX_OTHERS_OFF_COUNT = 5;

const PERIOD_COLUMNS = sql`
  l.id, ${buildLeaveTypeReference('l.leave_type_id')} AS leave_type, l.start_date AS from,
  l.end_date AS to, l.half_day,
  CASE WHEN l.status = 'pending' THEN ${CALCULATED_DAYS} ELSE l.days END AS days
`;

const LIST_COLUMNS = sql`
  ${PERIOD_COLUMNS}, ${buildUserReference('l.user_id')} AS user,
  ${buildSiteReference('l.site_id')} AS site, l.status,
  ${buildUserReference('l.approver_id')} AS approver, l.created_at
`;

/** True when the request aliased `other` is pending or approved and shares a date with `l`. */
const OVERLAP_CONDITION = sql`
  other.status IN ('pending', 'approved')
  AND daterange(other.start_date, other.end_date, '[]') && daterange(l.start_date, l.end_date, '[]')
`;

export function selectLeaveCost({ database, actor }: RequestContext, query: LeaveCostQuery) {
  return database.queryRow<LeaveCost>(sql`
    SELECT ${CALCULATED_DAYS} AS days, ${REMAINING_DAYS} AS remaining_days,
      (
        SELECT coalesce(json_agg(r.work_date ORDER BY r.work_date), '[]') FROM ${ROSTERED_OFFS}
      ) AS off_dates,
      EXISTS (
        SELECT FROM leave_requests other WHERE other.user_id = l.user_id AND ${OVERLAP_CONDITION}
      ) AS has_overlap
    FROM (
      SELECT ${actor.id}::uuid AS user_id, ${query.leaveTypeId}::uuid AS leave_type_id,
        ${query.from}::date AS start_date, ${query.to}::date AS end_date,
        ${query.halfDay ?? false}::boolean AS half_day
    ) l
  `);
}

/**
 * The enabled site that a request of the actor belongs to: `siteId` if given, otherwise the one
 * that they were last rostered at up to `from`, or else one that their supervisor belongs to.
 */
export function selectRequestSite(
  { database, actor }: RequestContext,
  { siteId, from }: NewLeaveRequest,
) {
  return database.queryOptionalRow<{ id: string }>(sql`
    SELECT s.id FROM sites s JOIN users u ON u.id = ${actor.id}
    WHERE s.org_id = ${actor.orgId} AND s.id = ANY (${actor.siteIds}) AND NOT s.disabled
      ${buildFilter(siteId, (id) => sql`s.id = ${id}`)}
    ORDER BY
      s.id IN (
        SELECT site_id FROM roster_entries WHERE user_id = u.id AND work_date <= ${from}
        ORDER BY work_date DESC LIMIT 1
      ) DESC,
      s.id IN (SELECT site_id FROM user_sites WHERE user_id = u.supervisor_id) DESC,
      s.id IN (SELECT site_id FROM user_sites WHERE user_id = u.id) DESC,
      s.name
    LIMIT 1
  `);
}

export async function insertLeaveRequest(
  { database, actor, now }: RequestContext,
  request: NewLeaveRequest & { id: string; siteId: string; days: number },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO leave_requests (
      id, org_id, user_id, site_id, leave_type_id, start_date, end_date, half_day, days, reason,
      created_at
    )
    VALUES (
      ${request.id}, ${actor.orgId}, ${actor.id}, ${request.siteId}, ${request.leaveTypeId},
      ${request.from}, ${request.to}, ${request.halfDay ?? false}, ${request.days},
      ${request.reason}, ${now}
    )
  `);
}

/** Locks the user of the request `id`, if there is one. Every change to a request does so first. */
export async function lockRequester({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`
    SELECT FROM users u JOIN leave_requests l ON l.user_id = u.id
    WHERE l.org_id = ${organization.id} AND l.id = ${id} FOR NO KEY UPDATE OF u
  `);
}

export type LeaveRequestRow = Omit<LeaveRequest, 'approvalSummary' | 'allowedActions'>;

export function selectLeaveRequest({ database, actor }: RequestContext, id: string) {
  return database.queryOptionalRow<LeaveRequestRow & { isVisible: boolean }>(sql`
    SELECT ${LIST_COLUMNS}, l.reason, l.comment, ${REMAINING_DAYS} AS remaining_days,
      ${buildAuditEventList('leaveRequest', 'l.id')} AS audit_events,
      ${buildLeaveRequestVisibilityCondition(actor)} AS is_visible
    FROM leave_requests l WHERE l.org_id = ${actor.orgId} AND l.id = ${id}
  `);
}

export interface LeaveOutcome {
  status: Exclude<LeaveStatus, 'pending'>;
  approverId?: string;
  comment?: string;
}

/** Returns false when the request is no longer pending. */
export async function updateLeaveRequestOutcome(
  { database, organization }: ServiceContext,
  { id, days }: LeaveRequestRow,
  { status, approverId, comment }: LeaveOutcome,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE leave_requests
    SET status = ${status}, days = ${days}, approver_id = ${approverId ?? null},
      comment = ${comment || null}
    WHERE org_id = ${organization.id} AND id = ${id} AND status = 'pending'
  `);
  return rowCount > 0;
}

function buildScopeCondition(actorId: string, scope: LeaveRequestListQuery['scope']): Sql {
  if (scope === 'mine') return sql`l.user_id = ${actorId}`;
  return scope === 'team' ? sql`u.supervisor_id = ${actorId}` : sql`true`;
}

export async function selectLeaveRequestPage(
  { database, actor }: RequestContext,
  query: LeaveRequestListQuery,
) {
  const sortKey = decodeCursor(query.cursor, z.tuple([DateSchema, IdSchema]));
  const rows = await database.queryRows<LeaveRequestListItem>(sql`
    SELECT ${LIST_COLUMNS} FROM leave_requests l JOIN users u ON u.id = l.user_id
    WHERE l.org_id = ${actor.orgId} AND ${buildLeaveRequestVisibilityCondition(actor)}
      AND ${buildScopeCondition(actor.id, query.scope)}
      ${buildFilter(query.siteId, (id) => sql`l.site_id = ${id}`)}
      ${buildFilter(query.userId, (id) => sql`l.user_id = ${id}`)}
      ${buildFilter(query.leaveTypeId, (id) => sql`l.leave_type_id = ${id}`)}
      ${buildFilter(query.status, (status) => sql`l.status = ${status}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('u', search))}
      ${buildFilter(query.from, (date) => sql`l.end_date >= ${date}`)}
      ${buildFilter(query.to, (date) => sql`l.start_date <= ${date}`)}
      ${buildFilter(sortKey, ([date, id]) => sql`(l.start_date, l.id) < (${date}, ${id})`)}
    ORDER BY l.start_date DESC, l.id DESC LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (request) => [request.from, request.id]);
}

export function selectLeaveApprovalSummaries(
  { database, organization }: ServiceContext,
  ids: string[],
) {
  return database.queryRows<LeaveApprovalSummary>(sql`
    SELECT ${PERIOD_COLUMNS}, l.reason, ${REMAINING_DAYS} AS balance_before,
      ${REMAINING_DAYS} - ${CALCULATED_DAYS} AS balance_after, others.*
    FROM leave_requests l JOIN users u ON u.id = l.user_id, LATERAL (
      WITH absences AS (
        SELECT DISTINCT ON (other.user_id) other.user_id, other.start_date, other.end_date, other.status
        FROM leave_requests other
        WHERE other.site_id = l.site_id AND other.user_id <> l.user_id AND ${OVERLAP_CONDITION}
        ORDER BY other.user_id, other.start_date
      )
      SELECT (SELECT count(*) FROM absences) AS others_off_count, array_to_json(ARRAY(
        SELECT json_build_object(
          'user', ${buildUserReference('absence.user_id')}, 'from', absence.start_date,
          'to', absence.end_date, 'status', absence.status
        )
        FROM (
          SELECT * FROM absences
          ORDER BY user_id = ANY (ARRAY(SELECT id FROM users WHERE supervisor_id = u.supervisor_id)) DESC,
            start_date, user_id
          LIMIT ${MAX_OTHERS_OFF_COUNT}
        ) absence
      )) AS others_off
    ) others
    WHERE l.org_id = ${organization.id} AND l.id = ANY (${ids})
  `);
}
