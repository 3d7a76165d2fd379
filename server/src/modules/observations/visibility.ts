import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/**
 * True when `actor` may read the `observations` row aliased `ob`. An anonymous observation has no
 * reporter, so only the site's readers see it.
 */
export function buildObservationVisibilityCondition(actor: Actor): Sql {
  return sql`(
    ob.site_id = ANY (${listPermittedSiteIds(actor, 'safetyRecords.read')})
    OR (NOT ob.anonymous AND ob.reporter_id = ${actor.id})
  )`;
}
