import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type {
  Deviation,
  DeviationApprover,
  DeviationDetail,
  DeviationFilters,
  NewDeviation,
} from './schemas.ts';
import {
  buildDeviationExpiringSoonCondition,
  buildDeviationStatus,
  buildDeviationVisibilityCondition,
} from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

export type DeviationRow = Omit<DeviationDetail, 'allowedActions'>;

function buildDeviationColumns(today: string): Sql {
  return sql`
    d.id, d.number, ${buildSiteReference('d.site_id')} AS site, d.standard, d.justification,
    d.compensating_controls, ${buildDeviationStatus(today)} AS status, d.expiry_date AS expires_at,
    ${buildDeviationExpiringSoonCondition(today)} AS expiring_soon,
    ${buildUserReference('d.requester_id')} AS requester,
    ${buildUserReference('d.approver_id')} AS approver, d.created_at
  `;
}

/** The `DeviationReference` of the row aliased `d` for which `condition` holds, or NULL. */
function buildDeviationReference(today: string, condition: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'id', d.id, 'number', d.number, 'status', ${buildDeviationStatus(today)},
      'expiresAt', d.expiry_date
    )
    FROM deviations d WHERE ${condition}
  )`;
}

export async function selectDeviationPage(
  { database, organization, actor, today }: RequestContext,
  query: DeviationFilters & PageQuery,
) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const isExpiringSoon = buildDeviationExpiringSoonCondition(today);
  const rows = await database.queryRows<Deviation>(sql`
    SELECT ${buildDeviationColumns(today)} FROM deviations d
    WHERE d.org_id = ${organization.id} AND ${buildDeviationVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`d.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('d', search, 'DEV'))}
      ${buildFilter(query.status, (status) => sql`${buildDeviationStatus(today)} = ${status}`)}
      ${buildFilter(query.expiringSoon, (value) => sql`${isExpiringSoon} = ${value}`)}
      ${buildFilter(query.requesterId, (userId) => sql`d.requester_id = ${userId}`)}
      ${buildLocalDateFilter('d.created_at', query, organization.timezone)}
      ${buildFilter(sortKey, ([time, id]) => sql`(d.created_at, d.id) < (${new Date(time)}, ${id})`)}
    ORDER BY d.created_at DESC, d.id DESC LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

export function selectDeviation(
  { database, organization, actor, today }: RequestContext,
  id: string,
) {
  return database.queryOptionalRow<DeviationRow & { isVisible: boolean }>(sql`
    SELECT ${buildDeviationColumns(today)}, d.decided_at, d.decision_comment AS comment,
      EXISTS (
        SELECT FROM users u JOIN user_sites us ON us.user_id = u.id
        WHERE u.id = d.approver_id AND us.site_id = d.site_id
          AND ${buildHasPermissionCondition('u', organization.id, 'deviations.decide')}
      ) AS has_approver,
      ${buildDeviationReference(today, sql`d.id = link.previous_id`)} AS previous,
      ${buildDeviationReference(today, sql`d.previous_id = ${id} AND d.status <> 'rejected'`)} AS renewal,
      ${buildAuditEventList('deviation', 'd.id')} AS audit_events,
      ${buildDeviationVisibilityCondition(actor)} AS is_visible
    FROM deviations d, LATERAL (SELECT d.previous_id) AS link
    WHERE d.org_id = ${organization.id} AND d.id = ${id}
  `);
}

export function selectDeviationsByIds(
  { database, organization, today }: ServiceContext,
  ids: string[],
) {
  return database.queryRows<Deviation & Pick<DeviationDetail, 'previous'>>(sql`
    SELECT ${buildDeviationColumns(today)},
      ${buildDeviationReference(today, sql`d.id = link.previous_id`)} AS previous
    FROM deviations d, LATERAL (SELECT d.previous_id) AS link
    WHERE d.org_id = ${organization.id} AND d.id = ANY (${ids})
  `);
}

export async function lockDeviation({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`
    SELECT FROM deviations WHERE org_id = ${organization.id} AND id = ${id} FOR UPDATE
  `);
}

/** The users whom the actor can name as approver at `siteId`, or at any of the actor's sites. */
export function selectDeviationApprovers({ database, actor }: RequestContext, siteId?: string) {
  return database.queryRows<DeviationApprover>(sql`
    SELECT u.id, u.display_name, u.trade, array_agg(us.site_id::text ORDER BY us.site_id) AS site_ids
    FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${actor.orgId} AND u.id <> ${actor.id}
      AND us.site_id = ANY (${listPermittedSiteIds(actor, 'deviations.request')})
      AND ${buildHasPermissionCondition('u', actor.orgId, 'deviations.decide')}
      ${buildFilter(siteId, (value) => sql`us.site_id = ${value}`)}
    GROUP BY u.id ORDER BY u.display_name, u.id
  `);
}

export async function insertDeviation(
  { database, actor, now }: RequestContext,
  deviation: NewDeviation & { id: string; number: string },
) {
  await database.execute(sql`
    INSERT INTO deviations (
      id, org_id, site_id, number, standard, justification, compensating_controls, expiry_date,
      requester_id, approver_id, previous_id, created_at
    )
    VALUES (
      ${deviation.id}, ${actor.orgId}, ${deviation.siteId}, ${deviation.number},
      ${deviation.standard}, ${deviation.justification}, ${deviation.compensatingControls},
      ${deviation.expiresAt}, ${actor.id}, ${deviation.approverId ?? null},
      ${deviation.previousId ?? null}, ${now}
    )
  `);
}

export async function updateDeviationApprover(
  { database, organization }: ServiceContext,
  id: string,
  approverId: string,
) {
  await database.execute(sql`
    UPDATE deviations SET approver_id = ${approverId}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${id} AND status = 'pending'
  `);
}

export async function updateDeviationDecision(
  { database, organization, now }: ServiceContext,
  id: string,
  { status, comment }: { status: 'approved' | 'rejected'; comment: string | null },
) {
  await database.execute(sql`
    UPDATE deviations
    SET status = ${status}, decision_comment = ${comment}, decided_at = ${now}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${id} AND status = 'pending'
  `);
}

/** Deviations that expire soon and have no approved renewal. */
export function selectExpiringDeviations({ database, organization, today }: ServiceContext) {
  return database.queryRows<Deviation>(sql`
    SELECT ${buildDeviationColumns(today)} FROM deviations d
    WHERE d.org_id = ${organization.id} AND ${buildDeviationExpiringSoonCondition(today)}
      AND NOT EXISTS (
        SELECT FROM deviations renewal
        WHERE renewal.previous_id = d.id AND renewal.status = 'approved'
      )
  `);
}
