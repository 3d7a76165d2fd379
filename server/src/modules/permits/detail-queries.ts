import sql, { raw, type Sql } from 'sql-template-tag';
import { isModuleEnabled, requireVisibleRow } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { buildUserReference } from '../../database/fragments.ts';
import { buildCurrentRecordCondition } from '../attendance/visibility.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildJhaVisibilityCondition } from '../jhas/visibility.ts';
import { buildScaffoldInDateCondition } from '../scaffolds/visibility.ts';
import { GAS_TEST_LIST, HEIGHT_CHECK_LIST, UNDECLARED_CREW_QUERY } from './check-queries.ts';
import { buildSummaryColumns } from './list-queries.ts';
import type { StoredPermit } from './schemas.ts';
import {
  buildPermitActiveCondition,
  buildPermitExpiredCondition,
  buildPermitOpenCondition,
  buildPermitVisibilityCondition,
  PERMIT_WORKER_IDS,
} from './visibility.ts';

const NEARBY_DISTANCE_M = 50;
const EARTH_DIAMETER_M = 12_742_018;

/** The `UserReference[]` of the ids that `idQuery` selects, by name, as JSON. */
function buildUserList(idQuery: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(
      json_build_object('id', u.id, 'displayName', u.display_name) ORDER BY u.display_name, u.id
    ), '[]')
    FROM users u WHERE u.id = ANY (ARRAY(${idQuery}))
  )`;
}

/** The `PermitJha` of the permit `p`, or NULL. */
export function buildLinkedJha({ actor }: RequestContext): Sql {
  return sql`(
    SELECT json_build_object(
      'id', j.id, 'number', j.number, 'job', j.job, 'status', j.status,
      'crewCount', (SELECT count(*) FROM jha_crew_members WHERE jha_id = j.id),
      'signedCount', (SELECT count(signed_at) FROM jha_crew_members WHERE jha_id = j.id),
      'isVisible', ${buildJhaVisibilityCondition(actor)}
    )
    FROM jhas j WHERE j.id = p.jha_id
  )`;
}

/** A `PermitScaffold` JSON object for the row aliased `sc`. */
export function buildScaffoldObject({ organization, now }: RequestContext): Sql {
  return sql`json_build_object(
    'id', sc.id, 'tag', sc.tag, 'location', sc.location, 'tagStatus', sc.tag_status,
    'lastInspectedAt', sc.last_inspected_at,
    'isInDate', ${buildScaffoldInDateCondition(organization, now)} IS TRUE
  )`;
}

/** The `NearbyPermit[]` of the permit `p`, as JSON. Empty once `p` is closed or rejected. */
export function buildNearbyPermitList({ actor, now }: RequestContext): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', other.id, 'number', other.number, 'type', other.type,
      'additionalTypes', other.additional_types, 'title', other.title, 'status', other.status,
      'start', other.starts_at, 'end', other.ends_at, 'distanceM', round(haversine.distance_m),
      'isVisible', (
        SELECT ${buildPermitVisibilityCondition(actor)} FROM permits p WHERE p.id = other.id
      )
    ) ORDER BY haversine.distance_m, other.number), '[]')
    FROM permits other, LATERAL (
      SELECT ${EARTH_DIAMETER_M} * asin(least(1, sqrt(
        sind((other.lat - p.lat) / 2) ^ 2
        + cosd(p.lat) * cosd(other.lat) * sind((other.lng - p.lng) / 2) ^ 2
      ))) AS distance_m
    ) haversine
    WHERE ${buildPermitOpenCondition(now)}
      AND other.org_id = p.org_id AND other.site_id = p.site_id AND other.id <> p.id
      AND other.status IN ('approved', 'active') AND other.ends_at > ${now}
      AND other.starts_at < p.ends_at AND other.ends_at > p.starts_at
      AND haversine.distance_m <= ${NEARBY_DISTANCE_M}
  )`;
}

function buildCrewNotClockedInList({ organization, now }: RequestContext): Sql {
  return buildUserList(sql`
    SELECT worker.id FROM unnest(${PERMIT_WORKER_IDS}) AS worker (id)
    WHERE ${isModuleEnabled(organization, 'attendance')} AND ${buildPermitOpenCondition(now)}
      AND NOT EXISTS (
        SELECT FROM attendance_records a
        WHERE a.user_id = worker.id AND a.site_id = p.site_id
          AND ${buildCurrentRecordCondition(organization, now)}
      )
  `);
}

/** A disabled user leaves the post in `column` vacant. A finished permit keeps their name. */
function buildStandbyReference(column: string, now: Date): Sql {
  const isDisabled = sql`EXISTS (SELECT FROM users WHERE id = ${raw(column)} AND disabled)`;
  return sql`CASE WHEN NOT (${buildPermitOpenCondition(now)} AND ${isDisabled})
    THEN ${buildUserReference(column)}
  END`;
}

/** Throws 404 for an absent permit, and 403 for an invisible one. */
export async function selectPermit(context: RequestContext, id: string): Promise<StoredPermit> {
  const { database, actor, now } = context;
  const buildValueWhileActive = (value: Sql) =>
    sql`CASE WHEN ${buildPermitActiveCondition(now)} THEN ${value} END`;
  const row = await database.queryOptionalRow<StoredPermit & { isVisible: boolean }>(sql`
    SELECT ${buildSummaryColumns(now)}, p.description, p.hazards, p.decided_at, p.decision_comment,
      p.gas_test_waived, p.activated_at, p.resumed_at, p.closure_confirmed_at, p.version,
      p.created_at,
      CASE WHEN ${buildPermitExpiredCondition(now)} THEN p.ends_at ELSE p.closed_at END AS closed_at,
      ${buildValueWhileActive(sql`p.suspension_cause`)} AS suspension_cause,
      ${buildValueWhileActive(sql`p.suspension_reason`)} AS suspension_reason,
      ${buildValueWhileActive(buildUserReference('p.suspender_id'))} AS suspender,
      ${buildUserList(sql`SELECT user_id FROM permit_crew_members WHERE permit_id = p.id`)} AS crew,
      ${buildStandbyReference('p.attendant_id', now)} AS attendant,
      ${buildStandbyReference('p.fire_watch_id', now)} AS fire_watch,
      ${buildUserReference('p.approver_id')} AS approver,
      ${buildUserReference('p.closure_confirmer_id')} AS closure_confirmer,
      ${buildLinkedJha(context)} AS jha,
      (
        SELECT coalesce(json_agg(${buildScaffoldObject(context)} ORDER BY sc.tag), '[]')
        FROM permit_scaffolds link JOIN scaffolds sc ON sc.id = link.scaffold_id
        WHERE link.permit_id = p.id
      ) AS scaffolds,
      ${GAS_TEST_LIST} AS gas_tests,
      ${HEIGHT_CHECK_LIST} AS height_checks,
      ${buildUserList(UNDECLARED_CREW_QUERY)} AS crew_without_fitness,
      ${buildCrewNotClockedInList(context)} AS crew_not_clocked_in,
      ${buildNearbyPermitList(context)} AS nearby_permits,
      ${buildAuditEventList('permit', 'p.id')} AS audit_events,
      ${buildPermitVisibilityCondition(actor)} AS is_visible
    FROM permits p WHERE p.org_id = ${actor.orgId} AND p.id = ${id}
  `);
  return requireVisibleRow(row, 'permit', id);
}

/** Locks in its own statement, so that the read sees whatever the previous lock holder wrote. */
export async function lockPermit(context: RequestContext, id: string): Promise<StoredPermit> {
  await context.database.execute(sql`
    SELECT FROM permits WHERE org_id = ${context.actor.orgId} AND id = ${id} FOR UPDATE
  `);
  return selectPermit(context, id);
}

/**
 * Locks the permit's scaffolds and JHA, then the permit. A concurrent red tag or JHA edit either
 * commits first and is seen here, or waits and then finds the permit active.
 */
export async function lockPermitWithLinks(context: RequestContext, id: string) {
  const { database, actor } = context;
  await database.execute(sql`
    SELECT FROM scaffolds WHERE org_id = ${actor.orgId}
      AND id IN (SELECT scaffold_id FROM permit_scaffolds WHERE permit_id = ${id})
    ORDER BY id FOR SHARE
  `);
  await database.execute(sql`
    SELECT FROM jhas WHERE org_id = ${actor.orgId}
      AND id = (SELECT jha_id FROM permits WHERE id = ${id})
    FOR SHARE
  `);
  return lockPermit(context, id);
}
