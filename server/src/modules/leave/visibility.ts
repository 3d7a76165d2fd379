import sql, { type Sql } from 'sql-template-tag';
import { hasSitePermission, listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { LeaveRequest } from './schemas.ts';

/** True when `actor` may read the `leave_requests` row aliased `l`. */
export function buildLeaveRequestVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(actor, 'leave.decide', 'admin.manage');
  return sql`(l.user_id = ${actor.id} OR l.site_id = ANY (${siteIds}))`;
}

/** Removes `reason` and `comment`, which can quote it, unless `actor` requests or decides. */
export function redactLeaveRequest(actor: Actor, request: LeaveRequest): LeaveRequest {
  const canReadReason =
    request.user.id === actor.id || hasSitePermission(actor, 'leave.decide', request.site.id);
  return canReadReason ? request : { ...request, reason: null, comment: null };
}
