import { t } from 'i18next';
import type {
  ApprovalItem,
  ApprovalKind,
  DeviationApprovalSummary,
  LeaveApprovalSummary,
  PermitApprovalSummary,
  RecordType,
  RegularizationApprovalItem,
} from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme/theme';

export const APPROVAL_KINDS: Record<ApprovalKind, { recordType: RecordType; tone: Tone }> = {
  leave: { recordType: 'leaveRequest', tone: 'info' },
  regularization: { recordType: 'regularizationRequest', tone: 'neutral' },
  permit: { recordType: 'permit', tone: 'accent' },
  deviation: { recordType: 'deviation', tone: 'warning' },
};

/** What an approver needs in order to decide. A false entry does not apply to the request. */
interface ApprovalDescription {
  title: string;
  facts: (string | false)[];
  warnings: (string | false)[];
  /** The requester's own words. */
  quote?: string;
}

export function describeOthersOff({ othersOff, othersOffCount }: LeaveApprovalSummary): string {
  if (othersOffCount === 0) return t('approvals.nobodyElseOff');
  const names = [...new Set(othersOff.map(({ user }) => user.displayName))];
  const values = { names: names.join(', '), count: othersOffCount - names.length };
  return t(values.count > 0 ? 'approvals.othersOffMore' : 'approvals.othersOff', values);
}

function describeLeave(
  leave: LeaveApprovalSummary,
  { formatDateRange }: Formatters,
): ApprovalDescription {
  const balance = { before: leave.balanceBefore, after: leave.balanceAfter };
  const length = leave.halfDay ? t('approvals.halfDay') : t('time.days', { count: leave.days });
  return {
    title: `${leave.leaveType.name}, ${formatDateRange(leave.from, leave.to)}`,
    facts: [
      balance.after >= 0 ? `${length} · ${t('approvals.balance', balance)}` : length,
      describeOthersOff(leave),
    ],
    warnings: [balance.after < 0 && t('approvals.balanceTooLow', balance)],
    quote: leave.reason,
  };
}

function describeRegularization(
  request: RegularizationApprovalItem['summary'],
  { formatLongDate, formatTime }: Formatters,
): ApprovalDescription {
  const formatPeriod = (start: string, end: string | null) =>
    `${formatTime(start)}–${end ? formatTime(end) : t('approvals.noClockOut')}`;
  const replacedPeriods = request.recordedTimes
    .filter((times) => times.isReplaced)
    .map((times) => formatPeriod(times.clockIn, times.clockOut));
  return {
    title: formatLongDate(request.date),
    facts: [
      `${replacedPeriods.join(', ') || t('approvals.noClockIn')} → ${formatPeriod(request.requestedIn, request.requestedOut)}`,
    ],
    warnings: [request.hasLeaveClash && t('approvals.leaveClash')],
    quote: request.reason,
  };
}

function describePermit(
  permit: PermitApprovalSummary,
  formatters: Formatters,
): ApprovalDescription {
  const { formatDateTime, formatDistance, formatTime, getLocalDate } = formatters;
  const { jha, hazards, start, end } = permit;
  const types = [permit.type, ...permit.additionalTypes].map((type) => t(`permits.types.${type}`));
  const endText = getLocalDate(start) === getLocalDate(end) ? formatTime(end) : formatDateTime(end);
  return {
    title: permit.title,
    facts: [
      `${types.join(' + ')} · ${permit.location}`,
      `${formatDateTime(start)} – ${endText} · ${t('approvals.crew', { count: permit.crewCount })}`,
      hazards.length > 0
        ? t('approvals.hazards', { hazards: hazards.join(', ') })
        : t('approvals.noHazards'),
      jha
        ? jha.status === 'signed' && t('approvals.jhaSigned', { number: jha.number })
        : t('approvals.noJha'),
    ],
    warnings: [
      jha?.status === 'draft' && t('approvals.jhaUnsigned', { ...jha }),
      ...permit.nearbyPermits.map(({ type, number, distanceM }) =>
        t('approvals.nearbyPermit', {
          type: t(`permits.types.${type}`),
          number,
          distance: formatDistance(distanceM),
        }),
      ),
    ],
  };
}

function describeDeviation(
  deviation: DeviationApprovalSummary,
  { formatDate }: Formatters,
): ApprovalDescription {
  return {
    title: deviation.standard,
    facts: [
      t('approvals.expires', { date: formatDate(deviation.expiresAt) }),
      t('approvals.controls', { controls: deviation.compensatingControls }),
      deviation.previous !== null && t('approvals.renewal', { number: deviation.previous.number }),
    ],
    warnings: [],
    quote: deviation.justification,
  };
}

export function describeApproval(item: ApprovalItem, formatters: Formatters): ApprovalDescription {
  switch (item.kind) {
    case 'leave':
      return describeLeave(item.summary, formatters);
    case 'regularization':
      return describeRegularization(item.summary, formatters);
    case 'permit':
      return describePermit(item.summary, formatters);
    case 'deviation':
      return describeDeviation(item.summary, formatters);
  }
}
