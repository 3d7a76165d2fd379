import sql, { empty } from 'sql-template-tag';
import { hasPermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { findRecordNumbers } from './record-numbers.ts';
import {
  buildSummaryColumns,
  buildVisibleRowsClause,
  type RecordSource,
} from './record-sources.ts';
import type { RecordSummary, SearchQuery, SearchUser } from './schemas.ts';

/** The records whose number is in `search`, then the newest `limit` whose text matches it. */
export function selectMatchingRecords(
  context: RequestContext,
  source: RecordSource,
  { search, limit }: SearchQuery,
) {
  const numbers = source.numberPrefix ? findRecordNumbers(search, source.numberPrefix) : [];
  const selection = sql`${buildSummaryColumns(source)} ${buildVisibleRowsClause(context, source)}`;
  const searchCondition =
    source.buildSearchCondition?.(search) ?? buildSearchCondition(source.alias, search);
  const textQuery = sql`
    SELECT ${selection} AND ${searchCondition}
      ${numbers.length > 0 ? sql`AND ${source.number} <> ALL (${numbers})` : empty}
    ORDER BY ${source.order} LIMIT ${limit}
  `;
  if (numbers.length === 0) return context.database.queryRows<RecordSummary>(textQuery);
  return context.database.queryRows<RecordSummary>(sql`
    SELECT ${selection} AND ${source.number} = ANY (${numbers}) UNION ALL (${textQuery})
  `);
}

/** An administrator finds every user. Anyone else finds the enabled users of their own sites. */
export function selectMatchingUsers(
  { database, actor }: RequestContext,
  { search, limit }: SearchQuery,
) {
  const directoryCondition = sql`AND NOT u.disabled AND EXISTS (
    SELECT FROM user_sites us WHERE us.user_id = u.id AND us.site_id = ANY (${actor.siteIds})
  )`;
  return database.queryRows<SearchUser>(sql`
    SELECT u.id, u.display_name, u.trade, u.contractor_company, u.disabled FROM users u
    WHERE u.org_id = ${actor.orgId} AND ${buildSearchCondition('u', search)}
      ${hasPermission(actor, 'admin.manage') ? empty : directoryCondition}
    ORDER BY u.display_name, u.id LIMIT ${limit}
  `);
}
