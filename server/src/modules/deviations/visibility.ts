import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import { addDaysToDate } from '../../time/dates.ts';

const EXPIRY_WARNING_DAYS = 7;

/** True when `actor` may read the `deviations` row aliased `d`. */
export function buildDeviationVisibilityCondition(actor: Actor): Sql {
  return sql`(
    d.site_id = ANY (${listPermittedSiteIds(actor, 'safetyRecords.read')})
    OR d.requester_id = ${actor.id} OR d.approver_id IS NOT DISTINCT FROM ${actor.id}
  )`;
}

/** The status of the row aliased `d`: 'expired' from its expiry date on, unless it was rejected. */
export function buildDeviationStatus(today: string): Sql {
  return sql`(CASE
    WHEN d.status <> 'rejected' AND d.expiry_date <= ${today} THEN 'expired' ELSE d.status
  END)`;
}

/** True when the row aliased `d` is approved and expires within `EXPIRY_WARNING_DAYS`. */
export function buildDeviationExpiringSoonCondition(today: string): Sql {
  return sql`(
    d.status = 'approved' AND d.expiry_date > ${today}
    AND d.expiry_date <= ${addDaysToDate(today, EXPIRY_WARNING_DAYS)}
  )`;
}
