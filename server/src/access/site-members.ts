import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';
import { ValidationError } from '../errors/api-error.ts';

/** Throws 422 unless every id in `userIds` is an enabled member of the site, or the actor. */
export async function requireSiteMembers(
  { database, organization, actor }: ServiceContext,
  { siteId, userIds, field }: { siteId: string; userIds: string[]; field: string },
): Promise<void> {
  const members = await database.queryRows<{ id: string }>(sql`
    SELECT u.id FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${organization.id} AND us.site_id = ${siteId}
      AND u.id = ANY (${userIds}) AND NOT u.disabled
  `);
  const memberIds = new Set(members.map((member) => member.id));
  const invalidUserIds = userIds.filter((id) => !memberIds.has(id) && id !== actor?.id);
  if (invalidUserIds.length > 0) {
    throw new ValidationError(
      'USER_NOT_AT_SITE',
      `${field} (${invalidUserIds.join(', ')}) must be enabled users of siteId (${siteId})`,
      { field, userIds: invalidUserIds },
    );
  }
}
