import type { AuditEvent } from '../../api/generated/lanyard.schemas';

/** For a timeline in which the sentence of each transition already gives the status. */
export function omitStatusChanges(events: AuditEvent[]): AuditEvent[] {
  return events.map((event) => ({
    ...event,
    changes: event.changes.filter((change) => change.field !== 'status'),
  }));
}
