import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may see that the `musters` row aliased `m` exists, and report to it. */
export function buildMusterVisibilityCondition(actor: Actor): Sql {
  return sql`(m.site_id = ANY (${actor.siteIds}::uuid[]) OR EXISTS (
    SELECT FROM muster_entries own WHERE own.muster_id = m.id AND own.person_id = ${actor.id}
  ))`;
}

/** The sites whose roll calls, with their names and phone numbers, `actor` may read. */
export function listRollCallSiteIds(actor: Actor): string[] {
  return listPermittedSiteIds(actor, 'muster.run', 'headcount.read');
}
