import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { notifyOfIncident, recordIncidentEvent } from './events.ts';
import { createReopenedText } from './messages.ts';

/** Serializes closing with every change to the incident's tasks. Call it before locking a task. */
export async function lockIncident(context: ServiceContext, id: string): Promise<void> {
  await context.database.execute(sql`
    SELECT FROM incidents WHERE org_id = ${context.organization.id} AND id = ${id} FOR UPDATE
  `);
}

/** Returns a closed incident to `investigating`. Has no effect in any other status. */
export async function reopenInvestigation(
  context: ServiceContext,
  id: string,
  reason?: string,
): Promise<void> {
  const incident = await context.database.queryOptionalRow<{
    number: string;
    investigatorId: string;
  }>(sql`
    UPDATE incidents SET status = 'investigating', closed_at = NULL
    WHERE org_id = ${context.organization.id} AND id = ${id} AND status = 'closed'
    RETURNING number, investigator_id
  `);
  if (!incident) return;
  await recordIncidentEvent(context, id, {
    action: 'reopened',
    changes: [{ field: 'status', from: 'closed', to: 'investigating' }],
    comment: reason,
  });
  await notifyOfIncident(context, id, {
    userIds: [incident.investigatorId],
    text: createReopenedText(incident.number),
  });
}
