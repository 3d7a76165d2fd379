import i18next from 'i18next';
import {
  PermitSuspensionCause,
  type AuditEvent,
  type PermitSummary,
  type UserReference,
} from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { listPermitTypes } from './permit-state';

/** "Today, 08:00–16:00", with both dates when the permit runs past midnight. */
export function formatPermitPeriod(
  { start, end }: Pick<PermitSummary, 'start' | 'end'>,
  { getLocalDate, formatDateTime, formatTime }: Formatters,
): string {
  return getLocalDate(start) === getLocalDate(end)
    ? `${formatDateTime(start)}–${formatTime(end)}`
    : `${formatDateTime(start)} – ${formatDateTime(end)}`;
}

export function formatPermitTypes(permit: Pick<PermitSummary, 'type' | 'additionalTypes'>): string {
  return listPermitTypes(permit)
    .map((type) => i18next.t(`permits.types.${type}`))
    .join(' + ');
}

export function formatUserNames(users: UserReference[]): string {
  return users.map((user) => user.displayName).join(', ');
}

/** An automatic suspension's comment is only a tag or a number, so it is replaced by a sentence. */
export function describeSuspensionEvents(events: AuditEvent[]): AuditEvent[] {
  return events.map((event) => {
    const causeChange = event.changes.find(({ field }) => field === 'suspensionCause');
    const cause = Object.values(PermitSuspensionCause).find((value) => value === causeChange?.to);
    if (!cause) return event;
    return {
      ...event,
      comment: i18next.t(`permits.suspension.causes.${cause}`, { reason: event.comment }),
      changes: event.changes.filter((change) => change !== causeChange),
    };
  });
}
