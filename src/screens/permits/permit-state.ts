import { millisecondsInMinute } from 'date-fns/constants';
import type { PermitSummary, PermitType } from '../../api/generated/lanyard.schemas';

const END_WARNING_MS = 30 * millisecondsInMinute;

/** A status, split by the extra fields that change what the crew may do. */
export type PermitPhase =
  PermitSummary['status'] | 'suspended' | 'awaitingClosureConfirmation' | 'withdrawn' | 'expired';

export function listPermitTypes({
  type,
  additionalTypes,
}: Pick<PermitSummary, 'type' | 'additionalTypes'>): PermitType[] {
  return [...new Set([type, ...additionalTypes])];
}

export function getRemainingMs(permit: PermitSummary, now: number): number {
  return Date.parse(permit.end) - now;
}

export function isEndingSoon(permit: PermitSummary, now: number): boolean {
  return getRemainingMs(permit, now) <= END_WARNING_MS;
}

/** A cached permit whose end has passed at `now` is never reported as open. */
export function getPermitPhase(permit: PermitSummary, now: number): PermitPhase {
  const { status, closureReason } = permit;
  if (status === 'rejected') return status;
  if (permit.awaitingClosureConfirmation) return 'awaitingClosureConfirmation';
  if (status === 'closed') return closureReason === 'withdrawn' ? 'withdrawn' : 'closed';
  if (getRemainingMs(permit, now) <= 0)
    return status === 'active' ? 'awaitingClosureConfirmation' : 'expired';
  return permit.suspendedAt ? 'suspended' : status;
}

/** The server does not know of an unsent suspension or failed check, but work must stop for it. */
export function applyUnsentStop(phase: PermitPhase, hasUnsentStop: boolean): PermitPhase {
  return phase === 'active' && hasUnsentStop ? 'suspended' : phase;
}

export function isLivePhase(phase: PermitPhase): boolean {
  return phase === 'active' || phase === 'suspended';
}

export function isOpenPhase(phase: PermitPhase): boolean {
  return phase === 'requested' || phase === 'approved' || isLivePhase(phase);
}
