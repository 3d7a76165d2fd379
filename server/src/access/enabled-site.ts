import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';
import { ValidationError } from '../errors/api-error.ts';

export function createSiteDisabledError(siteId: string): ValidationError {
  return new ValidationError('SITE_DISABLED', `siteId (${siteId}) is disabled`, {
    field: 'siteId',
  });
}

/** Throws 422 when `siteId` is disabled. Check the actor's permission at the site first. */
export async function requireEnabledSite(
  { database, organization }: ServiceContext,
  siteId: string,
) {
  const { disabled } = await database.queryRow<{ disabled: boolean }>(sql`
    SELECT disabled FROM sites WHERE org_id = ${organization.id} AND id = ${siteId}
  `);
  if (disabled) throw createSiteDisabledError(siteId);
}
