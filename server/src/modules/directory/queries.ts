import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import {
  buildDownloadLimit,
  createPage,
  decodeCursor,
  type DownloadQuery,
} from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import type { DirectoryUser } from './schemas.ts';

const SortKeySchema = z.tuple([NameSchema, IdSchema]);

export async function selectDirectoryPage(
  { database, actor }: RequestContext,
  query: DownloadQuery,
) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const sharedSiteIds = sql`
    SELECT site_id FROM user_sites WHERE user_id = u.id AND site_id = ANY (${actor.siteIds})
  `;
  const rows = await database.queryRows<DirectoryUser>(sql`
    SELECT u.id, u.display_name, u.trade, u.contractor_company,
      to_json(ARRAY(${sharedSiteIds})) AS site_ids
    FROM users u
    WHERE u.org_id = ${actor.orgId} AND NOT u.disabled AND EXISTS (${sharedSiteIds})
      ${buildFilter(sortKey, ([name, id]) => sql`(u.display_name, u.id) > (${name}, ${id})`)}
    ORDER BY u.display_name, u.id ${buildDownloadLimit(query)}
  `);
  return createPage(rows, query.limit ?? Infinity, (user) => [user.displayName, user.id]);
}
