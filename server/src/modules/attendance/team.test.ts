import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';

const getTeamDay = async (user, query = '') => (await user.get(`/attendance/team?${query}`)).body;
const listNames = ({ items }) => items.map((item) => item.user.displayName);

describe('GET /attendance/team', () => {
  it("opens on the supervisor's team", async () => {
    const { supervisor, createUser } = await createAttendanceOrganization();
    await createUser();

    expect(listNames(await getTeamDay(supervisor))).toEqual(['Ravi']);
  });

  it('opens on the whole site for a supervisor without a team', async () => {
    const { createUser } = await createAttendanceOrganization();
    const supervisor = await createUser({ roles: ['supervisor'] });

    expect(await getTeamDay(supervisor)).toMatchObject({ scope: 'site', counts: { all: 3 } });
  });

  it('pages through the site by name', async () => {
    const { supervisor } = await createAttendanceOrganization();
    const { nextCursor } = await getTeamDay(supervisor, 'scope=site&limit=1');

    expect(listNames(await getTeamDay(supervisor, `scope=site&cursor=${nextCursor}`))).toEqual([
      'Ravi',
    ]);
  });

  it('opens on the previous date during the night shift', async () => {
    const { supervisor, setLocalTime } = await createAttendanceOrganization();
    setLocalTime('03-02T02:00');

    expect((await getTeamDay(supervisor)).date).toBe('2027-03-01');
  });

  it.each([
    ['03-01T06:10', 0],
    ['03-01T06:25', 25],
  ])('reports an arrival at %s for shift A as %i minutes late', async (time, lateMinutes) => {
    const { supervisor, worker, insertRoster, clockAt } = await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'A' });
    await clockAt(time, worker, 'in');

    expect((await getTeamDay(supervisor)).items).toMatchObject([{ lateMinutes }]);
  });

  it('lists as absent only the users whose shift has started', async () => {
    const { supervisor, worker, createTeamMember, insertRoster } =
      await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'A' });
    await insertRoster(await createTeamMember(), { '03-01': 'B' });

    expect(listNames(await getTeamDay(supervisor, 'filter=absent'))).toEqual(['Ravi']);
  });

  it('filters by shift', async () => {
    const { supervisor, worker, createTeamMember, insertRoster } =
      await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'B' });
    await insertRoster(await createTeamMember(), { '03-01': 'A' });

    expect(listNames(await getTeamDay(supervisor, 'shift=B'))).toEqual(['Ravi']);
  });

  it.each([
    ['outside_geofence', { lat: 10.009 }],
    ['low_accuracy', { lat: 10.0009, accuracyM: 3000 }],
    ['mocked', { mocked: true }],
  ])('shows why a position flagged %s needed a reason', async (flag, fields) => {
    const { supervisor, worker, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T06:00', worker, 'in', { ...fields, offsiteReason: 'Jetty' });

    expect((await getTeamDay(supervisor, 'filter=offsite')).items).toMatchObject([
      { records: [{ inEvidence: { reason: 'Jetty', position: { flags: [flag] } } }] },
    ]);
  });

  it('counts a clock-in that was recorded offline', async () => {
    const { supervisor, worker, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T09:00', worker, 'in', { capturedAt: getTimestamp('03-01T06:00') });

    expect((await getTeamDay(supervisor)).counts).toMatchObject({ recordedOffline: 1, offsite: 0 });
  });

  it.each([
    ['a full day of leave', {}, 1],
    ['a half day of leave', { half_day: true }, 0],
    ['pending leave', { status: 'pending' }, 0],
  ])('counts the leave clashes of a clock-in on %s', async (_name, columns, expectedCount) => {
    const { supervisor, worker, insertLeave, clockAt } = await createAttendanceOrganization();
    await insertLeave(worker, '03-01', '03-01', columns);
    await clockAt('03-01T06:00', worker, 'in');

    expect((await getTeamDay(supervisor)).counts).toMatchObject({
      present: 1,
      leaveClash: expectedCount,
    });
  });

  it('returns 403 for another site', async () => {
    const { supervisor, createSite } = await createAttendanceOrganization();
    const otherSite = await createSite();

    expect((await supervisor.get(`/attendance/team?siteId=${otherSite.id}`)).status).toBe(403);
  });
});

describe('GET /attendance/export', () => {
  async function exportRows(user) {
    const { text } = await user.get('/attendance/export?month=2027-03&scope=site');
    return parse(text, { bom: true, columns: true });
  }

  it('writes local times and hours for each day', async () => {
    const { supervisor, worker, insertRoster, recordShift } = await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'A', '03-02': 'C', '03-03': 'C' });
    await recordShift(worker, '03-02T22:00', '03-03T06:15');

    expect(await exportRows(supervisor)).toMatchObject([
      { Name: 'Ravi', Date: '2027-03-01', Status: 'Absent', Shift: 'A', Hours: '0' },
      { 'First clock-in': '2027-03-02 22:00', 'Last clock-out': '2027-03-03 06:15', Hours: '8.25' },
    ]);
  });

  it("uses the reader's language", async () => {
    const { worker, createUser, recordShift } = await createAttendanceOrganization();
    await recordShift(worker, '03-01T06:00', '03-01T14:00');
    const supervisor = await createUser({ roles: ['supervisor'], language: 'es' });

    expect(await exportRows(supervisor)).toMatchObject([{ Estado: 'Presente' }]);
  });

  it('continues past a page of users without rows', async () => {
    const { site, supervisor, worker, insertRows, recordShift } =
      await createAttendanceOrganization();
    const userIds = Array.from({ length: 40 }, () => randomUUID());
    const createdAt = getTimestamp('01-01T09:00');
    await insertRows(
      'users',
      userIds.map((id) => ({
        id,
        username: id,
        display_name: 'Asha',
        roles: ['worker'],
        created_at: createdAt,
      })),
    );
    await insertRows(
      'user_sites',
      userIds.map((id) => ({ user_id: id, site_id: site.id })),
    );
    await recordShift(worker, '03-01T06:00', '03-01T14:00');

    expect(await exportRows(supervisor)).toMatchObject([{ Name: 'Ravi' }]);
  });
});
