import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may read the `jhas` row aliased `j`. Those who work under a permit read its JHA. */
export function buildJhaVisibilityCondition(actor: Actor): Sql {
  return sql`(
    j.site_id = ANY (${listPermittedSiteIds(actor, 'safetyRecords.read')})
    OR j.creator_id = ${actor.id}
    OR j.id = ANY (ARRAY(
      SELECT jha_id FROM jha_crew_members WHERE user_id = ${actor.id}
      UNION ALL
      SELECT jha_id FROM permits
      WHERE jha_id IS NOT NULL
        AND (requester_id = ${actor.id} OR attendant_id = ${actor.id} OR fire_watch_id = ${actor.id})
      UNION ALL
      SELECT linking_permit.jha_id FROM permit_crew_members permit_crew
      JOIN permits linking_permit ON linking_permit.id = permit_crew.permit_id
      WHERE permit_crew.user_id = ${actor.id} AND linking_permit.jha_id IS NOT NULL
    ))
  )`;
}
