import type { AttendanceDay, AttendanceDayStatus } from '../../api/generated/lanyard.schemas';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

type DisplayStatus = AttendanceDayStatus | 'missed_clock_out' | 'requested';

export const DAY_STATUS_STYLES: Record<DisplayStatus, StatusStyle> = {
  present: { tone: 'success', icon: 'checkmark' },
  regularized: { tone: 'accent', icon: 'pencil' },
  leave: { tone: 'info', icon: 'sunny' },
  off: { tone: 'neutral', icon: 'bed-outline' },
  absent: { tone: 'danger', icon: 'close' },
  not_arrived: { tone: 'warning', icon: 'time-outline' },
  scheduled: { tone: 'neutral', icon: 'calendar-outline' },
  unscheduled: { tone: 'neutral', icon: 'remove' },
  missed_clock_out: { tone: 'warning', icon: 'warning' },
  requested: { tone: 'warning', icon: 'hourglass-outline' },
};

/** The server's status, unless the day awaits a decision or has a missed clock-out. */
export function getDisplayStatus(day: AttendanceDay, unsentDates: string[] = []): DisplayStatus {
  if (day.regularization?.status === 'pending' || unsentDates.includes(day.date))
    return 'requested';
  return day.hasMissedClockOut ? 'missed_clock_out' : day.status;
}

export function needsRegularization(day: AttendanceDay): boolean {
  return (
    day.allowedActions.includes('regularize') && (day.status === 'absent' || day.hasMissedClockOut)
  );
}
