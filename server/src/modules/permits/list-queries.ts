import { z } from '@hono/zod-openapi';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { HEIGHT_CHECK_STATE } from './check-queries.ts';
import type { PermitFilters, PermitStatus, PermitSummary } from './schemas.ts';
import {
  buildAwaitingClosureConfirmationCondition,
  buildPermitActiveCondition,
  buildPermitExpiredCondition,
  buildPermitOpenCondition,
  buildPermitParticipantCondition,
  buildPermitStatus,
  buildPermitTypeCondition,
  buildPermitVisibilityCondition,
} from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

/** The columns of a `PermitSummary`, for the row aliased `p`. */
export function buildSummaryColumns(now: Date): Sql {
  return sql`
    p.id, p.number, p.type, p.additional_types, p.title, p.site_id,
    ${buildSiteReference('p.site_id')} AS site, p.location, p.lat, p.lng, p.starts_at AS start,
    p.ends_at AS end, ${buildPermitStatus(now)} AS status,
    CASE WHEN ${buildPermitActiveCondition(now)} THEN p.suspended_at END AS suspended_at,
    CASE WHEN ${buildPermitExpiredCondition(now)} THEN 'expired' ELSE p.closure_reason END
      AS closure_reason,
    ${buildAwaitingClosureConfirmationCondition(now)} AS awaiting_closure_confirmation,
    ${HEIGHT_CHECK_STATE} AS height_check_state, ${buildUserReference('p.requester_id')} AS requester,
    (SELECT count(*) FROM permit_crew_members crew WHERE crew.permit_id = p.id) AS crew_count
  `;
}

/** Compares the stored status where it can, so that the index of open permits applies. */
export function buildStatusCondition(status: PermitStatus, now: Date): Sql {
  if (status === 'closed') return sql`${buildPermitStatus(now)} = 'closed'`;
  return sql`p.status = ${status} AND NOT ${buildPermitExpiredCondition(now)}`;
}

function buildStateCondition(state: NonNullable<PermitFilters['state']>, now: Date): Sql {
  return {
    live: buildPermitActiveCondition(now),
    suspended: sql`${buildPermitActiveCondition(now)} AND p.suspended_at IS NOT NULL`,
    awaiting_closure_confirmation: buildAwaitingClosureConfirmationCondition(now),
  }[state];
}

export async function selectPermitPage(
  { database, organization, actor, now }: RequestContext,
  query: PermitFilters & PageQuery,
): Promise<Page<PermitSummary>> {
  const sort = query.state
    ? ({ field: 'end', column: raw('p.ends_at'), direction: 'ASC', operator: '>' } as const)
    : ({ field: 'start', column: raw('p.starts_at'), direction: 'DESC', operator: '<' } as const);
  const rows = await database.queryRows<PermitSummary>(sql`
    SELECT ${buildSummaryColumns(now)} FROM permits p
    WHERE p.org_id = ${organization.id} AND ${buildPermitVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`p.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('p', search, 'PTW'))}
      ${buildLocalDateFilter('p.starts_at', query, organization.timezone)}
      ${buildFilter(query.status, (status) => buildStatusCondition(status, now))}
      ${buildFilter(query.state, (state) => buildStateCondition(state, now))}
      ${buildFilter(query.type, buildPermitTypeCondition)}
      ${buildFilter(query.heightCheckState, (state) => sql`${buildPermitOpenCondition(now)} AND ${HEIGHT_CHECK_STATE} = ${state}`)}
      ${buildFilter(query.jhaId, (jhaId) => sql`p.jha_id = ${jhaId}`)}
      ${buildFilter(
        query.scaffoldId,
        (id) => sql`p.id IN (SELECT permit_id FROM permit_scaffolds WHERE scaffold_id = ${id})`,
      )}
      ${query.mine ? sql`AND ${buildPermitParticipantCondition(actor.id)}` : empty}
      ${buildFilter(
        decodeCursor(query.cursor, SortKeySchema),
        ([time, id]) =>
          sql`(${sort.column}, p.id) ${raw(sort.operator)} (${new Date(time)}, ${id})`,
      )}
    ORDER BY ${sort.column} ${raw(sort.direction)}, p.id ${raw(sort.direction)}
    LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row[sort.field], row.id]);
}
