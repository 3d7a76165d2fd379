import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { PermitType } from './schemas.ts';

/**
 * True when `userId` requested the `permits` row aliased `p`, or works under it. It is never NULL,
 * and each alternative can use an index, which `IN (SELECT ...)` under an OR cannot.
 */
export function buildPermitParticipantCondition(userId: string): Sql {
  return sql`(
    p.requester_id = ${userId}
    OR (p.attendant_id IS NOT NULL AND p.attendant_id = ${userId})
    OR (p.fire_watch_id IS NOT NULL AND p.fire_watch_id = ${userId})
    OR p.id = ANY (ARRAY(SELECT crew.permit_id FROM permit_crew_members crew WHERE crew.user_id = ${userId}))
  )`;
}

/** True when `actor` may read the `permits` row aliased `p`. */
export function buildPermitVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(
    actor,
    'safetyRecords.read',
    'permits.decide',
    'permits.run',
  );
  return sql`(p.site_id = ANY (${siteIds}::uuid[]) OR ${buildPermitParticipantCondition(actor.id)})`;
}

/** True when `p` has reached its end, and the closing job has not stored that yet. */
export function buildPermitExpiredCondition(now: Date): Sql {
  return sql`(p.status IN ('requested', 'approved', 'active') AND p.ends_at <= ${now})`;
}

/** The status of `p` at `now`. */
export function buildPermitStatus(now: Date): Sql {
  return sql`(CASE WHEN ${buildPermitExpiredCondition(now)} THEN 'closed' ELSE p.status END)`;
}

/** True when `p` is neither closed nor rejected at `now`. */
export function buildPermitOpenCondition(now: Date): Sql {
  return sql`(p.status IN ('requested', 'approved', 'active') AND p.ends_at > ${now})`;
}

/** True when `p` is active at `now`, suspended or not. */
export function buildPermitActiveCondition(now: Date): Sql {
  return sql`(p.status = 'active' AND p.ends_at > ${now})`;
}

/** True when `p` was activated and is closed, and nobody has confirmed that the crew is out. */
export function buildAwaitingClosureConfirmationCondition(now: Date): Sql {
  return sql`(
    p.activated_at IS NOT NULL AND p.closure_confirmed_at IS NULL
    AND ${buildPermitStatus(now)} = 'closed'
  )`;
}

/** True when `type` is the type of `p` or one of its additional types. */
export function buildPermitTypeCondition(type: PermitType): Sql {
  return sql`(p.type = ${type} OR ${type} = ANY (p.additional_types))`;
}

/** The ids of the crew, attendant and fire watch of `p`, as a uuid array. */
export const PERMIT_WORKER_IDS = sql`ARRAY(
  SELECT crew.user_id FROM permit_crew_members crew WHERE crew.permit_id = p.id
  UNION SELECT unnest(array_remove(ARRAY[p.attendant_id, p.fire_watch_id], NULL))
)`;

/** The ids of everyone for whom `buildPermitParticipantCondition` is true, as a text array. */
export const PERMIT_PARTICIPANT_IDS = sql`(${PERMIT_WORKER_IDS} || p.requester_id)::text[]`;
