import sql from 'sql-template-tag';
import { listPermittedSiteIds, requireSitePermission } from './actor.ts';
import type { Permission } from './permissions.ts';
import type { RequestContext } from '../context.ts';
import { NotFoundError } from '../errors/api-error.ts';

/**
 * The sites that a workforce view covers: `siteId`, or else every site where the actor holds
 * `permission`. Throws 404 for a site outside the organization, and 403 for another of its sites.
 */
export async function resolveSiteIds(
  { database, actor }: RequestContext,
  permission: Permission,
  siteId: string | undefined,
): Promise<string[]> {
  if (siteId === undefined) return listPermittedSiteIds(actor, permission);
  if (!actor.siteIds.includes(siteId)) {
    const site = await database.queryOptionalRow(sql`
      SELECT id FROM sites WHERE org_id = ${actor.orgId} AND id = ${siteId}
    `);
    if (!site) throw new NotFoundError('site', siteId);
  }
  requireSitePermission(actor, permission, siteId);
  return [siteId];
}
