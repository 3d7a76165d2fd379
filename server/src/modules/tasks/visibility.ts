import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Actor } from '../../access/actor.ts';

function canReadSiteTasks(actor: Actor): boolean {
  return hasPermission(actor, 'safetyRecords.read') || hasPermission(actor, 'tasks.manage');
}

function canReadSiteActions(actor: Actor): boolean {
  return hasPermission(actor, 'actions.track') || hasPermission(actor, 'actions.assign');
}

export function canReadOnlyOwnTasks(actor: Actor): boolean {
  return !canReadSiteTasks(actor) && !canReadSiteActions(actor);
}

/** True when `actor` is the assignee or the creator of the `tasks` row aliased `t`. */
export function buildTaskInvolvementCondition(actor: Actor): Sql {
  return sql`(t.assignee_id = ${actor.id} OR t.creator_id = ${actor.id})`;
}

/** True when `actor` may read the `tasks` row aliased `t`. */
export function buildTaskVisibilityCondition(actor: Actor): Sql {
  const isInvolved = buildTaskInvolvementCondition(actor);
  const isAtOwnSite = sql`t.site_id = ANY (${actor.siteIds})`;
  if (canReadSiteTasks(actor)) return sql`(${isAtOwnSite} OR ${isInvolved})`;
  if (canReadSiteActions(actor)) return sql`((t.corrective AND ${isAtOwnSite}) OR ${isInvolved})`;
  return isInvolved;
}

/** True when the `tasks` row aliased `t` is open or in progress and was due before `today`. */
export function buildTaskOverdueCondition(today: string): Sql {
  return sql`(t.stage = 'active' AND t.due_date < ${today})`;
}
