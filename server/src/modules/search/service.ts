import type { RequestContext } from '../../context.ts';
import { selectMatchingRecords, selectMatchingUsers } from './queries.ts';
import { listRecordSources } from './record-sources.ts';
import type { SearchQuery, SearchResults } from './schemas.ts';

export async function searchRecords(
  context: RequestContext,
  { search, limit }: SearchQuery,
): Promise<SearchResults> {
  const query = { search, limit: limit + 1 };
  const limitRows = <Row>(rows: Row[]) => ({
    items: rows.slice(0, limit),
    hasMore: rows.length > limit,
  });
  const [users, ...groups] = await Promise.all([
    selectMatchingUsers(context, query),
    ...listRecordSources(context).map(async (source) => ({
      recordType: source.recordType,
      ...limitRows(await selectMatchingRecords(context, source, query)),
    })),
  ]);
  return { groups: groups.filter((group) => group.items.length > 0), users: limitRows(users) };
}
