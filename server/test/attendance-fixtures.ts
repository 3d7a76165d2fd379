import { randomUUID } from 'node:crypto';
import { createTestOrganization } from './test-organization.ts';

/** The UTC timestamp of an Asia/Kolkata time in 2027, given as "MM-DDTHH:mm". */
export const getTimestamp = (localTime) => new Date(`2027-${localTime}:00+05:30`).toISOString();

/** An organization with a supervisor, a worker in her team, and shortcuts to give users a history. */
export async function createAttendanceOrganization() {
  const organization = await createTestOrganization();
  const { site } = organization;
  const supervisor = await organization.createUser({ roles: ['supervisor'], displayName: 'Meera' });
  const createTeamMember = (fields) =>
    organization.createUser({ supervisor_id: supervisor.id, ...fields });
  const worker = await createTeamMember({ displayName: 'Ravi' });

  const setLocalTime = (localTime) => organization.setTime(getTimestamp(localTime));

  function clockAt(localTime, user, direction, fields) {
    setLocalTime(localTime);
    const position = { siteId: site.id, lat: site.lat, lng: site.lng };
    return user.post('/attendance/clock', { direction, ...position, ...fields });
  }

  async function recordShift(user, localClockIn, localClockOut) {
    await clockAt(localClockIn, user, 'in');
    return (await clockAt(localClockOut, user, 'out')).body;
  }

  /** `shiftsByDay` maps "MM-DD" to a shift. */
  function insertRoster(user, shiftsByDay, siteId = site.id) {
    return organization.insertRows(
      'roster_entries',
      Object.entries(shiftsByDay).map(([day, shift]) => ({
        user_id: user.id,
        site_id: siteId,
        work_date: `2027-${day}`,
        shift,
      })),
    );
  }

  /** Inserts approved leave of a new type, which has a balance of 5 days. */
  async function insertLeave(user, firstDay, lastDay = firstDay, columns = {}) {
    const keys = { user_id: user.id, leave_type_id: randomUUID() };
    await organization.insertRows('leave_types', [
      { id: keys.leave_type_id, name: `Leave ${keys.leave_type_id}` },
    ]);
    await organization.insertRows('leave_balances', [{ ...keys, remaining_days: 5 }]);
    await organization.insertRows('leave_requests', [
      {
        ...keys,
        site_id: site.id,
        start_date: `2027-${firstDay}`,
        end_date: `2027-${lastDay}`,
        half_day: false,
        days: 1,
        reason: 'Family visit',
        status: 'approved',
        created_at: getTimestamp('01-01T09:00'),
        ...columns,
      },
    ]);
  }

  return {
    ...organization,
    supervisor,
    worker,
    createTeamMember,
    setLocalTime,
    clockAt,
    recordShift,
    insertRoster,
    insertLeave,
  };
}
