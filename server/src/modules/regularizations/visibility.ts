import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may read the `regularization_requests` row aliased `rr`. */
export function buildRegularizationVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(actor, 'regularizations.decide', 'attendance.supervise');
  return sql`(rr.user_id = ${actor.id} OR rr.site_id = ANY (${siteIds}))`;
}
