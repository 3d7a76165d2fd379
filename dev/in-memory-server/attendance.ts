import type {
  AttendanceDay,
  AttendanceRecord,
  Profile,
  RegularizationDetail,
} from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

/** A day on shift A with no attendance. */
export function createAttendanceDay(
  date: string,
  fields: Partial<AttendanceDay> = {},
): AttendanceDay {
  return {
    userId: 'user-1',
    date,
    status: 'absent',
    rosteredShift: 'A',
    shiftStartsAt: `${date}T06:00:00+05:30`,
    shiftEndsAt: `${date}T14:00:00+05:30`,
    workedMinutes: 0,
    lateMinutes: 0,
    isClockedIn: false,
    hasMissedClockOut: false,
    hasFlaggedPosition: false,
    recordedOffline: false,
    hasLeaveClash: false,
    leave: null,
    regularization: null,
    records: [],
    allowedActions: ['regularize'],
    ...fields,
  };
}

export function createMissedRecord(date: string, clockIn: string): AttendanceRecord {
  return {
    id: `record-${date}`,
    userId: 'user-1',
    siteId: SITE.id,
    site: SITE,
    date,
    shift: 'A',
    status: 'present',
    clockIn,
    clockOut: null,
    missedClockOut: true,
    inLat: null,
    inLng: null,
    offsiteReason: null,
    inEvidence: null,
    outEvidence: null,
  };
}

/** `days` are the history of `user`, and COLLEAGUE is the only member of their team. */
export function createAttendanceHandlers(user: Profile, days: AttendanceDay[] = []): Handlers {
  const member = {
    ...COLLEAGUE,
    username: 'asha.patel',
    trade: 'Fitter',
    contractorCompany: null,
    phone: null,
  };
  return {
    getAttendanceHistory: ({ month = '' }) => ({
      user,
      month,
      oldestRegularizationDate: '2027-01-30',
      days: days.filter((day) => day.date.startsWith(month)),
      totals: { present: 0, regularized: 0, leave: 0, absent: 0, off: 0, workedMinutes: 0 },
    }),
    getAttendanceDay: (date) => ({
      ...(days.find((day) => day.date === date) ?? createAttendanceDay(date)),
      user,
      auditEvents: [],
    }),
    getTeamDay: ({ date = '2027-03-01', filter }) => ({
      date,
      scope: 'team',
      counts: {
        all: 1,
        present: 0,
        clockedIn: 0,
        notClockedIn: 1,
        late: 0,
        absent: 1,
        leave: 0,
        offsite: 0,
        recordedOffline: 0,
        missedClockOut: 0,
        leaveClash: 0,
      },
      items:
        filter === 'clockedIn'
          ? []
          : [{ ...createAttendanceDay(date, { userId: member.id }), user: member }],
      nextCursor: null,
    }),
    recordCrewClockEvent: () => ({ records: [], skipped: [] }),
    createRegularization: (request): RegularizationDetail => ({
      ...request,
      id: request.id ?? 'regularization-1',
      userId: user.id,
      user,
      siteId: SITE.id,
      site: SITE,
      recordedTimes: [],
      hasLeaveClash: false,
      status: 'pending',
      approverId: null,
      approver: null,
      comment: null,
      createdAt: new Date().toISOString(),
      hasApprover: true,
      allowedActions: [],
      auditEvents: [],
    }),
  };
}
