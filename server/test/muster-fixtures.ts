import { randomUUID } from 'node:crypto';
import { createPermitFixtures, getTimestamp, requireSuccess } from './permit-fixtures.ts';

/** The status of each entry of `muster`, by display name. */
export function getStatuses(muster) {
  return Object.fromEntries(muster.entries.map(({ displayName, status }) => [displayName, status]));
}

/** The permit fixtures, with the requester (Ravi) clocked in since 06:00. */
export async function createMusterFixtures() {
  const site = await createPermitFixtures();
  const { organization, supervisor } = site;
  const { id: siteId, lat, lng } = organization.site;

  const startMuster = (fields) =>
    supervisor.post('/musters', { siteId, kind: 'drill', suspendPermits: false, ...fields });
  const sendClockEvent = (user, direction, fields) =>
    requireSuccess(user.post('/attendance/clock', { direction, siteId, lat, lng, ...fields }));

  function insertAttendanceRecord(user, clockIn, clockOut = null) {
    return organization.insertRows('attendance_records', [
      {
        user_id: user.id,
        site_id: siteId,
        work_date: clockIn.slice(0, 10),
        shift: 'A',
        clock_in: clockIn,
        clock_out: clockOut,
      },
    ]);
  }

  function insertRosterEntry(user, shift) {
    return organization.insertRows('roster_entries', [
      { user_id: user.id, site_id: siteId, work_date: '2027-03-01', shift },
    ]);
  }

  async function insertApprovedLeave(user) {
    const leaveTypeId = randomUUID();
    await organization.insertRows('leave_types', [{ id: leaveTypeId, name: 'Study leave' }]);
    await organization.insertRows('leave_requests', [
      {
        user_id: user.id,
        site_id: siteId,
        leave_type_id: leaveTypeId,
        start_date: '2027-03-01',
        end_date: '2027-03-01',
        half_day: false,
        days: 1,
        reason: 'Exam',
        status: 'approved',
        created_at: getTimestamp('00:00'),
      },
    ]);
  }

  async function createRunningMuster() {
    const path = `/musters/${(await requireSuccess(startMuster())).id}`;
    return {
      path,
      get: () => requireSuccess(supervisor.get(path)),
      getChanges: ({ rollCallCursor }, user = supervisor) =>
        requireSuccess(user.get(`${path}/changes?since=${rollCallCursor}`)),
      reportSafe: (user, fields = {}) => user.post(`${path}/report-safe`, fields),
      checkIn: (person, status, fields, user = supervisor) =>
        user.post(`${path}/check-ins`, { personIds: [person.id], status, ...fields }),
      end: (fields) =>
        supervisor.post(`${path}/end`, { acknowledgedUnaccountedCount: 0, ...fields }),
    };
  }

  await insertAttendanceRecord(site.requester, getTimestamp('06:00'));
  return {
    ...site,
    startMuster,
    sendClockEvent,
    insertAttendanceRecord,
    insertRosterEntry,
    insertApprovedLeave,
    createRunningMuster,
  };
}
