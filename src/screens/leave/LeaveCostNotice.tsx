import { useTranslation } from 'react-i18next';
import type { LeaveOverview, NewLeaveRequest } from '../../api/generated/lanyard.schemas';
import { Notice } from '../../components/Notice';
import { countDaysBetween } from '../../utils/dates';

interface LeaveCostNoticeProps {
  overview: LeaveOverview;
  request: Pick<NewLeaveRequest, 'leaveTypeId' | 'from' | 'to' | 'halfDay'>;
}

/** The days that the request would cost, from cached data so that it shows offline. The server decides. */
export function LeaveCostNotice({
  overview,
  request: { leaveTypeId, from, to, halfDay },
}: LeaveCostNoticeProps) {
  const { t } = useTranslation();
  const balance = overview.balances.find(({ leaveType }) => leaveType.id === leaveTypeId);
  if (!balance || to < from) return null;

  const offDayCount = overview.offDates.filter((date) => date >= from && date <= to).length;
  const workingDayCount = countDaysBetween(from, to) + 1 - offDayCount;
  const days = halfDay && from === to ? workingDayCount / 2 : workingDayCount;
  const { remainingDays } = balance;

  function findProblem(): string | undefined {
    if (days === 0) return t('leave.errors.LEAVE_ZERO_DAYS');
    if (overview.bookedPeriods.some((period) => period.from <= to && period.to >= from))
      return t('leave.errors.LEAVE_OVERLAP');
    return days > remainingDays
      ? t('leave.errors.LEAVE_BALANCE_EXCEEDED', { remainingDays, requestedDays: days })
      : undefined;
  }

  const problem = findProblem();
  const sentences = [
    t('leave.costBalance', { before: remainingDays, after: remainingDays - days }),
    offDayCount > 0 && t('leave.offDays', { count: offDayCount }),
  ];
  return (
    <Notice
      tone={problem ? 'warning' : 'info'}
      icon={problem ? 'warning' : 'calculator'}
      title={t('leave.cost', { count: days })}
      message={problem ?? sentences.filter(Boolean).join(' ')}
    />
  );
}
