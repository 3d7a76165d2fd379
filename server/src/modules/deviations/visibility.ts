import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may read the `deviations` row aliased `d`. */
export function buildDeviationVisibilityCondition(actor: Actor): Sql {
  return sql`(
    d.site_id = ANY (${listPermittedSiteIds(actor, 'safetyRecords.read')})
    OR d.requester_id = ${actor.id} OR d.approver_id = ${actor.id}
  )`;
}

/** The status of the row aliased `d`: 'expired' from its expiry date on, unless it was rejected. */
export function buildDeviationStatus(today: string): Sql {
  return sql`(CASE
    WHEN d.status <> 'rejected' AND d.expiry_date <= ${today} THEN 'expired' ELSE d.status
  END)`;
}
