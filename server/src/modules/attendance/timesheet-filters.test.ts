import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';

describe('the filters of GET /attendance/export', () => {
  let supervisor;

  // On 1 March, each user's day matches different filters.
  beforeAll(async () => {
    const organization = await createAttendanceOrganization();
    const { insertRoster, insertLeave, recordShift, clockAt, setLocalTime } = organization;
    async function createMember(displayName, shift) {
      const member = await organization.createTeamMember({ displayName });
      await insertRoster(member, { '03-01': shift });
      return member;
    }
    const offsiteFields = { lat: 10.009, offsiteReason: 'Jetty' };
    await createMember('Absent', 'A');
    await insertLeave(await createMember('Leave', 'A'), '03-01', '03-01');
    await recordShift(await createMember('Late', 'A'), '03-01T06:30', '03-01T14:00');
    await clockAt('03-01T06:00', await createMember('Missed', 'A'), 'in', offsiteFields);
    const clashingMember = await createMember('Clash', 'A');
    await insertLeave(clashingMember, '03-01', '03-01');
    await recordShift(clashingMember, '03-01T06:00', '03-01T14:00');
    await clockAt('03-01T23:00', await createMember('Night', 'C'), 'in', {
      capturedAt: getTimestamp('03-01T22:00'),
    });
    setLocalTime('03-02T05:00');
    supervisor = organization.supervisor;
  });

  it.each([
    ['shift=C', ['Night']],
    ['filter=present', ['Clash', 'Late', 'Missed', 'Night']],
    ['filter=clockedIn', ['Night']],
    ['filter=notClockedIn', ['Absent', 'Clash', 'Late', 'Leave', 'Missed']],
    ['filter=late', ['Late']],
    ['filter=absent', ['Absent']],
    ['filter=leave', ['Leave']],
    ['filter=offsite', ['Missed']],
    ['filter=recordedOffline', ['Night']],
    ['filter=missedClockOut', ['Missed']],
    ['filter=leaveClash', ['Clash']],
    ['shift=A&filter=present', ['Clash', 'Late', 'Missed']],
  ])('keeps only the days that match %s', async (query, expectedNames) => {
    const { text } = await supervisor.get(`/attendance/export?month=2027-03&${query}`);

    const rows = parse(text, { bom: true, columns: true });
    expect(rows.map((row) => row.Name)).toEqual(expectedNames);
  });
});
