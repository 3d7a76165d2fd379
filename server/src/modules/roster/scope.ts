import { z } from '@hono/zod-openapi';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';

export const TeamScopeSchema = z.enum(['team', 'site']).openapi('TeamScope', {
  description: '`team` is the users whom the caller supervises; `site` is everybody',
});
export type TeamScope = z.infer<typeof TeamScopeSchema>;

/** Restricts the `users` row aliased `u` to `scope`. */
export function buildScopeFilter(actor: Actor, scope: TeamScope): Sql {
  return scope === 'team' ? sql`AND u.supervisor_id = ${actor.id}` : empty;
}

/** A list opens on the actor's team, unless they supervise nobody at `siteIds`. */
export async function selectDefaultScope(
  { database, actor }: RequestContext,
  siteIds: string[],
): Promise<TeamScope> {
  const teamMember = await database.queryOptionalRow(sql`
    SELECT u.id FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${actor.orgId} AND u.supervisor_id = ${actor.id} AND NOT u.disabled
      AND us.site_id = ANY (${siteIds})
    LIMIT 1
  `);
  return teamMember ? 'team' : 'site';
}
