import i18next from 'i18next';
import type { PermitSummary, UserReference } from '../../api/generated/lanyard.schemas';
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
