import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import type { DirectoryUser } from './schemas.ts';

export function selectDirectoryUsers({ database, actor }: RequestContext) {
  return database.queryRows<DirectoryUser>(sql`
    SELECT u.id, u.display_name, u.trade, u.contractor_company,
      array_agg(us.site_id::text) AS site_ids
    FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${actor.orgId} AND us.site_id = ANY (${actor.siteIds}) AND NOT u.disabled
    GROUP BY u.id ORDER BY u.display_name, u.id
  `);
}
