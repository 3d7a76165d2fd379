import type { ServiceContext } from '../../context.ts';
import { notifyOfIncident, recordIncidentEvent } from './events.ts';
import { createReopenedText } from './messages.ts';
import { updateIncidentReopening } from './write-queries.ts';

/** Returns a closed incident to `investigating`. Has no effect in any other status. */
export async function reopenInvestigation(
  context: ServiceContext,
  id: string,
  reason?: string,
): Promise<void> {
  const incident = await updateIncidentReopening(context, id);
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
