import { t } from 'i18next';
import type { Deviation, DeviationStatus } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme/theme';
import { countDaysBetween } from '../../utils/dates';

export const STATUS_TONES: Record<DeviationStatus, Tone> = {
  pending: 'info',
  approved: 'success',
  rejected: 'danger',
  expired: 'neutral',
};

/** The status on `today`, so that a cached deviation expires offline too. */
export function getCurrentStatus(
  { status, expiresAt }: Pick<Deviation, 'status' | 'expiresAt'>,
  today: string,
): DeviationStatus {
  return status !== 'rejected' && expiresAt <= today ? 'expired' : status;
}

export function describeExpiry(
  { expiresAt, expiringSoon }: Deviation,
  { getToday, formatDate }: Formatters,
): string {
  const count = countDaysBetween(getToday(), expiresAt);
  const date = formatDate(expiresAt);
  if (count <= 0) return t('deviations.expiredOn', { date });
  return expiringSoon ? t('deviations.expiresIn', { count }) : t('deviations.expiresOn', { date });
}
