import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { createReopenedText } from './messages.ts';

/** Serializes closing with every change to the incident's tasks. Call it before locking a task. */
export async function lockIncident(context: ServiceContext, id: string): Promise<void> {
  await context.database.execute(sql`
    SELECT FROM incidents WHERE org_id = ${context.organization.id} AND id = ${id} FOR UPDATE
  `);
}

/** Returns a closed incident to `investigating`. Has no effect in any other status. */
export async function reopenInvestigation(context: ServiceContext, id: string): Promise<void> {
  const incident = await context.database.queryOptionalRow<{
    number: string;
    investigatorId: string;
  }>(sql`
    UPDATE incidents SET status = 'investigating', closed_at = NULL
    WHERE org_id = ${context.organization.id} AND id = ${id} AND status = 'closed'
    RETURNING number, investigator_id
  `);
  if (!incident) return;
  const record = { recordType: 'incident', recordId: id } as const;
  await insertAuditEvents(context, [
    {
      ...record,
      action: 'reopened',
      changes: [{ field: 'status', from: 'closed', to: 'investigating' }],
    },
  ]);
  await notifyUsers(context, {
    ...record,
    userIds: [incident.investigatorId],
    kind: 'safety',
    text: createReopenedText(incident.number),
  });
}
