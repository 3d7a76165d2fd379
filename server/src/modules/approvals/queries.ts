import { z } from '@hono/zod-openapi';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import type { ApprovalKind } from './approval-source.ts';
import type { ApprovalCount, ApprovalItem, ApprovalListQuery } from './schemas.ts';
import {
  APPROVAL_SOURCES,
  listDecidableSources,
  listEnabledSources,
  type RegisteredSource,
} from './sources.ts';

/** Gives the union its column types, and keeps it valid SQL when it has no source. */
const NO_PENDING_REQUESTS = sql`
  SELECT NULL::text AS kind, NULL::uuid AS id, NULL::uuid AS site_id, NULL::uuid AS requester_id,
    NULL::uuid AS approver_id, NULL::timestamptz AS created_at
  WHERE false
`;

function buildSourceQuery(context: RequestContext, source: RegisteredSource): Sql {
  return sql`
    SELECT ${source.kind}::text AS kind, id, site_id, requester_id, approver_id::uuid, created_at
    FROM (${source.buildPendingQuery(context)}) pending
  `;
}

/**
 * Selects `kind, id, site_id, requester_id, approver_id, created_at` of every request in the
 * organization that awaits a decision, in the modules that are switched on.
 */
export function buildPendingApprovalQuery(context: RequestContext): Sql {
  const queries = listEnabledSources(context).map((source) => buildSourceQuery(context, source));
  return join([NO_PENDING_REQUESTS, ...queries], ' UNION ALL ');
}

/** The requests of `source` that the actor can decide. `is_team` follows `selectApproverIds`. */
function buildDecidableQuery(context: RequestContext, source: RegisteredSource): Sql {
  const { actor } = context;
  return sql`
    SELECT request.*, request.approver_id IS NOT NULL OR NOT EXISTS (
      SELECT FROM users requester
      JOIN users supervisor ON supervisor.id = requester.supervisor_id
      JOIN user_sites us ON us.user_id = supervisor.id AND us.site_id = request.site_id
      WHERE requester.id = request.requester_id AND supervisor.id NOT IN (${actor.id}, requester.id)
        AND ${buildHasPermissionCondition('supervisor', actor.orgId, source.permission)}
    ) AS is_team
    FROM (${buildSourceQuery(context, source)}) request
    WHERE request.site_id = ANY (${actor.siteIds}) AND request.requester_id <> ${actor.id}
      AND (request.approver_id IS NULL OR request.approver_id = ${actor.id})
  `;
}

export type ApprovalRow = Omit<ApprovalItem, 'summary'>;

/**
 * A page of the actor's inbox, with its counts from the same pass. `counts` has no item for a kind
 * without a pending request. The actor must have at least one decidable source.
 */
export async function selectApprovalInbox(context: RequestContext, query: ApprovalListQuery) {
  const sortKey = decodeCursor(query.cursor, z.tuple([TimestampSchema, IdSchema]));
  const queries = listDecidableSources(context).map((source) =>
    buildDecidableQuery(context, source),
  );
  const { rows, counts } = await context.database.queryRow<{
    rows: ApprovalRow[];
    counts: ApprovalCount[];
  }>(sql`
    WITH inbox AS (
      SELECT * FROM (${join(queries, ' UNION ALL ')}) request
      WHERE true ${buildFilter(query.siteId, (id) => sql`site_id = ${id}`)}
    )
    SELECT
      array_to_json(ARRAY(
        SELECT json_build_object(
          'kind', kind, 'id', id, 'requester', ${buildUserReference('inbox.requester_id')},
          'site', ${buildSiteReference('inbox.site_id')}, 'createdAt', created_at
        )
        FROM inbox WHERE true
          ${query.scope === 'team' ? sql`AND is_team` : empty}
          ${buildFilter(query.kind, (kind) => sql`kind = ${kind}`)}
          ${buildFilter(sortKey, ([time, id]) => sql`(created_at, id) < (${new Date(time)}, ${id})`)}
        ORDER BY created_at DESC, id DESC LIMIT ${query.limit + 1}
      )) AS rows,
      array_to_json(ARRAY(
        SELECT json_build_object(
          'kind', kind, 'teamCount', count(*) FILTER (WHERE is_team), 'siteCount', count(*)
        )
        FROM inbox GROUP BY kind
      )) AS counts
  `);
  // PostgreSQL's JSON writes the offset as +00:00.
  const items = rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));
  return { ...createPage(items, query.limit, (row) => [row.createdAt, row.id]), counts };
}

/** The kinds that have a request `id`. Clients choose ids, so there can be more than one. */
export async function selectApprovalKinds({ database, organization }: RequestContext, id: string) {
  const queries = APPROVAL_SOURCES.map(
    ({ kind, tableName }) => sql`
      SELECT ${kind}::text AS kind FROM ${raw(tableName)}
      WHERE org_id = ${organization.id} AND id = ${id}
    `,
  );
  const rows = await database.queryRows<{ kind: ApprovalKind }>(join(queries, ' UNION ALL '));
  return rows.map((row) => row.kind);
}
