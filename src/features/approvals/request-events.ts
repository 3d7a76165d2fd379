import type { AuditEvent } from '../../api/generated/lanyard.schemas';

/** Drops what a request's screen says anyway: its card has the reason, each sentence the status. */
export function omitRepeatedChanges(events: AuditEvent[]): AuditEvent[] {
  return events.map((event) => ({
    ...event,
    changes: event.changes.filter(({ field }) => field !== 'reason' && field !== 'status'),
  }));
}
