import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import type { Incident, InjuredPersonEdit, NewIncident } from './schemas.ts';

/** Serializes closing with every change to the incident's tasks. Call it before locking a task. */
export async function lockIncident(context: ServiceContext, id: string): Promise<void> {
  await context.database.execute(sql`
    SELECT FROM incidents WHERE org_id = ${context.organization.id} AND id = ${id} FOR UPDATE
  `);
}

export async function insertIncident(
  { database, actor, now }: RequestContext,
  incident: NewIncident & { id: string; number: string; occurredAt: string },
  offlineCaptureTime: Date | null,
): Promise<void> {
  const { id, siteId, number, type, severity, occurredAt, lat, lng, description } = incident;
  await database.execute(sql`
    INSERT INTO incidents (
      id, org_id, site_id, number, type, severity, occurred_at, lat, lng, description,
      reporter_id, captured_at, created_at
    ) VALUES (
      ${id}, ${actor.orgId}, ${siteId}, ${number}, ${type}, ${severity}, ${occurredAt}, ${lat},
      ${lng}, ${description}, ${actor.id}, ${offlineCaptureTime}, ${now}
    )
  `);
}

export async function replaceInjuredPersons(
  { database, actor }: RequestContext,
  incidentId: string,
  persons: Partial<InjuredPersonEdit>[],
): Promise<void> {
  await database.execute(sql`
    DELETE FROM injured_persons WHERE org_id = ${actor.orgId} AND incident_id = ${incidentId}
  `);
  const rows = persons.map((person, position) => ({ ...person, position }));
  await database.execute(sql`
    INSERT INTO injured_persons (
      org_id, incident_id, user_id, visitor_name, outcome, day_count, position
    )
    SELECT ${actor.orgId}, ${incidentId}, "userId", "visitorName", outcome, "dayCount", position
    FROM json_to_recordset(${JSON.stringify(rows)}) AS person (
      "userId" uuid, "visitorName" text, outcome text, "dayCount" integer, position integer
    )
  `);
}

export type IncidentFindings = Pick<
  Incident,
  'type' | 'severity' | 'occurredAt' | 'psmTier' | 'rootCause'
>;

export async function updateIncidentFindings(
  { database, actor }: RequestContext,
  id: string,
  { type, severity, occurredAt, psmTier, rootCause }: IncidentFindings,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents
    SET type = ${type}, severity = ${severity}, occurred_at = ${occurredAt}, psm_tier = ${psmTier},
      root_cause = ${rootCause}, version = version + 1
    WHERE org_id = ${actor.orgId} AND id = ${id}
  `);
}

export async function updateIncidentInvestigator(
  { database, actor }: RequestContext,
  id: string,
  investigatorId: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET status = 'investigating', investigator_id = ${investigatorId}
    WHERE org_id = ${actor.orgId} AND id = ${id} AND status <> 'closed'
  `);
}

export async function updateIncidentToClosed(
  { database, actor, now }: RequestContext,
  id: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET status = 'closed', closed_at = ${now}
    WHERE org_id = ${actor.orgId} AND id = ${id} AND status = 'investigating'
  `);
}

/** Returns nothing unless the incident was closed. */
export function updateIncidentReopening(context: ServiceContext, id: string) {
  return context.database.queryOptionalRow<{
    number: string;
    investigatorId: string;
  }>(sql`
    UPDATE incidents SET status = 'investigating', closed_at = NULL
    WHERE org_id = ${context.organization.id} AND id = ${id} AND status = 'closed'
    RETURNING number, investigator_id
  `);
}
