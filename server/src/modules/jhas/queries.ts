import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildPermitStatus, buildPermitVisibilityCondition } from '../permits/visibility.ts';
import type { Jha, JhaStatus, JhaStep, NewJha } from './schemas.ts';
import { buildJhaSummaryColumns } from './summary-queries.ts';
import { buildJhaVisibilityCondition } from './visibility.ts';

const MAX_LINKED_PERMIT_COUNT = 20;

export type JhaRow = Omit<Jha, 'allowedActions'>;

export function selectJha({ database, actor, now }: RequestContext, id: string) {
  return database.queryOptionalRow<JhaRow & { isVisible: boolean }>(sql`
    SELECT ${buildJhaSummaryColumns(actor)}, j.steps, j.steps_version, j.version,
      (
        SELECT coalesce(json_agg(json_build_object(
          'id', u.id, 'displayName', u.display_name, 'trade', u.trade,
          'signedAt', crew.signed_at, 'receivedAt', crew.signature_received_at
        ) ORDER BY u.display_name, u.id), '[]')
        FROM jha_crew_members crew JOIN users u ON u.id = crew.user_id WHERE crew.jha_id = j.id
      ) AS crew,
      to_json(ARRAY(
        SELECT json_build_object(
          'id', p.id, 'number', p.number, 'title', p.title, 'status', ${buildPermitStatus(now)},
          'suspended', p.suspended_at IS NOT NULL AND ${buildPermitStatus(now)} = 'active'
        )
        FROM permits p
        WHERE p.org_id = j.org_id AND p.jha_id = j.id AND ${buildPermitVisibilityCondition(actor)}
        ORDER BY p.starts_at DESC, p.id LIMIT ${MAX_LINKED_PERMIT_COUNT}
      )) AS permits,
      (
        SELECT count(*) FROM permits p
        WHERE p.org_id = j.org_id AND p.jha_id = j.id
          AND ${buildPermitStatus(now)} = 'active' AND p.suspended_at IS NULL
      ) AS running_permit_count,
      ${buildAuditEventList('jha', 'j.id')} AS audit_events,
      ${buildJhaVisibilityCondition(actor)} AS is_visible
    FROM jhas j WHERE j.org_id = ${actor.orgId} AND j.id = ${id}
  `);
}

/** NO KEY UPDATE lets a permit that references the JHA be written meanwhile. */
export async function lockJha({ database, actor }: RequestContext, id: string): Promise<void> {
  await database.execute(sql`
    SELECT FROM jhas WHERE org_id = ${actor.orgId} AND id = ${id} FOR NO KEY UPDATE
  `);
}

export async function insertJha(
  { database, actor, now }: RequestContext,
  jha: NewJha & { id: string; number: string },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO jhas (id, org_id, site_id, number, job, steps, creator_id, created_at)
    VALUES (${jha.id}, ${actor.orgId}, ${jha.siteId}, ${jha.number}, ${jha.job},
      ${JSON.stringify(jha.steps)}, ${actor.id}, ${now})
  `);
}

export async function updateJhaJob(
  { database, actor }: RequestContext,
  id: string,
  job: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE jhas SET job = ${job}, version = version + 1 WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
}

/** Replaces the steps and clears every signature, since each was given for the previous steps. */
export async function updateJhaSteps(
  { database, actor }: RequestContext,
  id: string,
  steps: JhaStep[],
): Promise<void> {
  await database.execute(sql`
    UPDATE jhas SET steps = ${JSON.stringify(steps)}, steps_version = steps_version + 1
    WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
  await database.execute(sql`
    UPDATE jha_crew_members SET signed_at = NULL, signature_received_at = NULL
    WHERE org_id = ${actor.orgId} AND jha_id = ${id}
  `);
}

/** Makes `crewIds` the crew. Members who remain keep their signatures. */
export async function replaceJhaCrew(
  { database, actor }: RequestContext,
  id: string,
  crewIds: string[],
): Promise<void> {
  await database.execute(sql`
    DELETE FROM jha_crew_members
    WHERE org_id = ${actor.orgId} AND jha_id = ${id} AND user_id <> ALL (${crewIds})
  `);
  await database.execute(sql`
    INSERT INTO jha_crew_members (org_id, jha_id, user_id)
    SELECT ${actor.orgId}, ${id}, unnest(${crewIds}::uuid[])
    ON CONFLICT DO NOTHING
  `);
}

export async function updateJhaSignature(
  { database, actor, now }: RequestContext,
  id: string,
  { time, recordedOffline }: CaptureTime,
): Promise<void> {
  await database.execute(sql`
    UPDATE jha_crew_members
    SET signed_at = ${time}, signature_received_at = ${recordedOffline ? now : null}
    WHERE org_id = ${actor.orgId} AND jha_id = ${id} AND user_id = ${actor.id}
  `);
}

/** Sets and returns the status: `signed` with steps, a crew and every member's signature. */
export async function updateJhaStatus(
  { database, actor }: RequestContext,
  id: string,
): Promise<JhaStatus> {
  const { status } = await database.queryRow<{ status: JhaStatus }>(sql`
    UPDATE jhas SET status = CASE
      WHEN steps <> '[]'
        AND (SELECT bool_and(signed_at IS NOT NULL) FROM jha_crew_members WHERE jha_id = ${id})
      THEN 'signed' ELSE 'draft'
    END
    WHERE org_id = ${actor.orgId} AND id = ${id}
    RETURNING status
  `);
  return status;
}
