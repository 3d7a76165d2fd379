import sql, { type Sql } from 'sql-template-tag';
import { z } from '@hono/zod-openapi';
import type { Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import type { JhaListQuery, JhaSummary } from './schemas.ts';
import { buildJhaVisibilityCondition } from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

/** True when the `jhas` row aliased `j` has steps that `actor`, a crew member, has not signed. */
export function buildAwaitingSignatureCondition(actor: Actor): Sql {
  return sql`(j.steps <> '[]' AND j.id = ANY (ARRAY(
    SELECT jha_id FROM jha_crew_members WHERE user_id = ${actor.id} AND signed_at IS NULL
  )))`;
}

function buildHighestRiskScore(riskKey: 'riskBefore' | 'riskAfter'): Sql {
  return sql`(
    SELECT max((risk ->> 'likelihood')::integer * (risk ->> 'severity')::integer)
    FROM jsonb_array_elements(j.steps) step, jsonb_extract_path(step, ${riskKey}) risk
  )`;
}

/** The columns of a `JhaSummary`, for the `jhas` row aliased `j`. */
export function buildJhaSummaryColumns(actor: Actor): Sql {
  return sql`
    j.id, j.number, j.job, j.status, j.created_at,
    ${buildSiteReference('j.site_id')} AS site,
    ${buildUserReference('j.creator_id')} AS creator,
    jsonb_array_length(j.steps) AS step_count,
    (SELECT count(*) FROM jha_crew_members WHERE jha_id = j.id) AS crew_count,
    (SELECT count(signed_at) FROM jha_crew_members WHERE jha_id = j.id) AS signed_count,
    ${buildHighestRiskScore('riskBefore')} AS highest_risk_before,
    ${buildHighestRiskScore('riskAfter')} AS highest_risk_after,
    ${buildAwaitingSignatureCondition(actor)} AS awaiting_my_signature
  `;
}

export async function selectJhaPage(
  { database, organization, actor }: RequestContext,
  query: JhaListQuery,
): Promise<Page<JhaSummary>> {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const isMine = sql`(
    j.creator_id = ${actor.id}
    OR j.id = ANY (ARRAY(SELECT jha_id FROM jha_crew_members WHERE user_id = ${actor.id}))
  )`;
  const isAwaitingSignature = buildAwaitingSignatureCondition(actor);
  const rows = await database.queryRows<JhaSummary>(sql`
    SELECT ${buildJhaSummaryColumns(actor)} FROM jhas j
    WHERE j.org_id = ${organization.id} AND ${buildJhaVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`j.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('j', search, 'JHA'))}
      ${buildLocalDateFilter('j.created_at', query, organization.timezone)}
      ${buildFilter(query.status, (status) => sql`j.status = ${status}`)}
      ${buildFilter(query.mine, (value) => sql`${isMine} = ${value}`)}
      ${buildFilter(query.awaitingMySignature, (value) => sql`${isAwaitingSignature} = ${value}`)}
      ${buildFilter(sortKey, ([time, id]) => sql`(j.created_at, j.id) < (${new Date(time)}, ${id})`)}
    ORDER BY j.created_at DESC, j.id DESC
    LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (jha) => [jha.createdAt, jha.id]);
}
