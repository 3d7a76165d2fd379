import { z } from '@hono/zod-openapi';
import { subHours } from 'date-fns';
import sql, { join, type Sql } from 'sql-template-tag';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildPendingApprovalQuery } from '../approvals/queries.ts';
import { listEnabledSources } from '../approvals/sources.ts';
import type {
  ApprovalAge,
  PendingApproval,
  PendingApprovalQuery,
  SiteWithoutApprover,
} from './admin-schemas.ts';
import type { DashboardScope } from './scope.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

/** The requests of enabled modules that await a decision, each with its `age`. */
function buildApprovalAgeQuery(scope: DashboardScope): Sql {
  const { siteId, now } = scope;
  return sql`
    SELECT *, CASE
      WHEN created_at > ${subHours(now, 24)} THEN 'under_1_day'
      WHEN created_at > ${subHours(now, 3 * 24)} THEN '1_to_3_days'
      WHEN created_at > ${subHours(now, 7 * 24)} THEN '3_to_7_days'
      ELSE 'over_7_days'
    END AS age
    FROM (${buildPendingApprovalQuery(scope)}) requests
    WHERE true ${buildFilter(siteId, (id) => sql`site_id = ${id}`)}
  `;
}

export function selectApprovalCountsByAge(scope: DashboardScope) {
  return scope.database.queryRows<{ age: ApprovalAge; count: number }>(sql`
    SELECT age, count(*) FROM (${buildApprovalAgeQuery(scope)}) pending GROUP BY age
  `);
}

/** Oldest first. It holds no private field, since an administrator does not decide requests. */
export async function selectPendingApprovals(scope: DashboardScope, query: PendingApprovalQuery) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const rows = await scope.database.queryRows<PendingApproval>(sql`
    SELECT id, kind, created_at, ${buildUserReference('pending.requester_id')} AS requester,
      ${buildUserReference('pending.approver_id')} AS approver,
      ${buildSiteReference('pending.site_id')} AS site
    FROM (${buildApprovalAgeQuery(scope)}) pending
    WHERE true ${buildFilter(query.age, (age) => sql`age = ${age}`)}
      ${buildFilter(sortKey, ([time, id]) => sql`(created_at, id) > (${new Date(time)}, ${id})`)}
    ORDER BY created_at, id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The enabled sites at which no enabled user may decide some kind of request. */
export async function selectSitesWithoutApprover(scope: DashboardScope) {
  const { database, organization, siteId } = scope;
  const queries = listEnabledSources(scope).map(
    (source) => sql`
      SELECT s.id, s.name, ${source.kind}::text AS kind FROM sites s
      WHERE s.org_id = ${organization.id} AND NOT s.disabled
        ${buildFilter(siteId, (id) => sql`s.id = ${id}`)}
        AND s.id NOT IN (
          SELECT us.site_id FROM user_sites us JOIN users u ON u.id = us.user_id
          WHERE u.org_id = ${organization.id}
            AND ${buildHasPermissionCondition('u', organization.id, source.permission)}
        )
    `,
  );
  if (queries.length === 0) return [];
  return database.queryRows<SiteWithoutApprover>(sql`
    SELECT json_build_object('id', id, 'name', name) AS site,
      array_agg(kind ORDER BY kind) AS approval_kinds
    FROM (${join(queries, ' UNION ALL ')}) missing GROUP BY id, name ORDER BY name
  `);
}
