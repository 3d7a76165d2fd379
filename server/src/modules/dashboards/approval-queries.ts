import { z } from '@hono/zod-openapi';
import { subHours } from 'date-fns';
import sql, { join, type Sql } from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import type { ApprovalSource } from '../approvals/approval-source.ts';
import { deviationApprovalSource } from '../deviations/approval.ts';
import { leaveApprovalSource } from '../leave/approval.ts';
import { permitApprovalSource } from '../permits/approval.ts';
import { regularizationApprovalSource } from '../regularizations/approval.ts';
import type {
  ApprovalAge,
  ApprovalType,
  PendingApproval,
  PendingApprovalQuery,
  SiteWithoutApprover,
} from './admin-schemas.ts';
import type { DashboardScope } from './scope.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

const APPROVAL_SOURCES: { type: ApprovalType; source: ApprovalSource<unknown> }[] = [
  { type: 'leaveRequest', source: leaveApprovalSource },
  { type: 'regularizationRequest', source: regularizationApprovalSource },
  { type: 'permit', source: permitApprovalSource },
  { type: 'deviation', source: deviationApprovalSource },
];

/** The requests of enabled modules that await a decision, each with its `type` and `age`. */
function buildPendingApprovalsQuery(scope: DashboardScope): Sql {
  const { organization, siteId, now } = scope;
  const queries = APPROVAL_SOURCES.map(
    ({ type, source }) => sql`
      SELECT ${type}::text AS type, request.* FROM (${source.buildPendingQuery(scope)}) request
      WHERE ${isModuleEnabled(organization, source.module)}
        ${buildFilter(siteId, (id) => sql`request.site_id = ${id}`)}
    `,
  );
  return sql`
    SELECT *, CASE
      WHEN created_at > ${subHours(now, 24)} THEN 'under_1_day'
      WHEN created_at > ${subHours(now, 3 * 24)} THEN '1_to_3_days'
      WHEN created_at > ${subHours(now, 7 * 24)} THEN '3_to_7_days'
      ELSE 'over_7_days'
    END AS age
    FROM (${join(queries, ' UNION ALL ')}) requests
  `;
}

export function selectApprovalCountsByAge(scope: DashboardScope) {
  return scope.database.queryRows<{ age: ApprovalAge; count: number }>(sql`
    SELECT age, count(*) FROM (${buildPendingApprovalsQuery(scope)}) pending GROUP BY age
  `);
}

/** Oldest first. It holds no private field, since an administrator does not decide requests. */
export async function selectPendingApprovals(scope: DashboardScope, query: PendingApprovalQuery) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const rows = await scope.database.queryRows<PendingApproval>(sql`
    SELECT id, type, created_at, ${buildUserReference('pending.requester_id')} AS requester,
      ${buildUserReference('pending.approver_id')} AS approver,
      ${buildSiteReference('pending.site_id')} AS site
    FROM (${buildPendingApprovalsQuery(scope)}) pending
    WHERE true ${buildFilter(query.age, (age) => sql`age = ${age}`)}
      ${buildFilter(sortKey, ([time, id]) => sql`(created_at, id) > (${new Date(time)}, ${id})`)}
    ORDER BY created_at, id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The enabled sites at which no enabled user may decide some type of request. */
export function selectSitesWithoutApprover({ database, organization, siteId }: DashboardScope) {
  const queries = APPROVAL_SOURCES.map(
    ({ type, source }) => sql`
      SELECT s.id, s.name, ${type}::text AS type FROM sites s
      WHERE ${isModuleEnabled(organization, source.module)}
        AND s.org_id = ${organization.id} AND NOT s.disabled
        ${buildFilter(siteId, (id) => sql`s.id = ${id}`)}
        AND s.id NOT IN (
          SELECT us.site_id FROM user_sites us JOIN users u ON u.id = us.user_id
          WHERE u.org_id = ${organization.id}
            AND ${buildHasPermissionCondition('u', organization.id, source.permission)}
        )
    `,
  );
  return database.queryRows<SiteWithoutApprover>(sql`
    SELECT json_build_object('id', id, 'name', name) AS site,
      array_agg(type ORDER BY type) AS approval_types
    FROM (${join(queries, ' UNION ALL ')}) missing GROUP BY id, name ORDER BY name
  `);
}
