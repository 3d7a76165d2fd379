import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const OFFSITE_FIELDS = { lat: 10.009, offsiteReason: 'Jetty' };

const getHistory = async (user, query = 'month=2027-03') =>
  (await user.get(`/attendance/history?${query}`)).body;
const getDay = async (user, day) => (await user.get(`/attendance/days/2027-${day}`)).body;

describe('GET /attendance/history', () => {
  it('derives the status of each day', async () => {
    const { worker, insertRoster, insertLeave, recordShift, setLocalTime } =
      await createAttendanceOrganization();
    await insertRoster(worker, {
      '03-01': 'A',
      '03-02': 'A',
      '03-03': 'A',
      '03-04': 'off',
      '03-06': 'A',
      '03-07': 'A',
    });
    await insertLeave(worker, '03-03', '03-04');
    await recordShift(worker, '03-01T06:00', '03-01T14:00');
    setLocalTime('03-06T09:00');

    const { days } = await getHistory(worker);

    expect(days.slice(0, 7).map((day) => day.status)).toEqual([
      'present',
      'absent',
      'leave',
      'off',
      'unscheduled',
      'not_arrived',
      'scheduled',
    ]);
  });

  it('lists every day of the month', async () => {
    const { worker } = await createAttendanceOrganization();

    expect((await getHistory(worker, 'month=2028-02')).days).toHaveLength(29);
  });

  it('adds up several records of one day', async () => {
    const { worker, recordShift } = await createAttendanceOrganization();
    await recordShift(worker, '03-01T06:00', '03-01T10:00');
    await recordShift(worker, '03-01T11:00', '03-01T14:30');

    expect((await getHistory(worker)).totals).toMatchObject({ present: 1, workedMinutes: 450 });
  });

  it('counts no hours for a missed clock-out', async () => {
    const { worker, clockAt, setLocalTime } = await createAttendanceOrganization();
    await clockAt('03-01T08:00', worker, 'in');
    setLocalTime('03-02T08:00');

    expect((await getHistory(worker)).days[0]).toMatchObject({
      hasMissedClockOut: true,
      workedMinutes: 0,
    });
  });

  it('keeps a night shift on its first day when the next day is rostered', async () => {
    const { worker, insertRoster, recordShift } = await createAttendanceOrganization();
    await insertRoster(worker, { '03-02': 'B' });
    await recordShift(worker, '03-01T22:00', '03-02T06:10');

    expect((await getHistory(worker)).days.slice(0, 2)).toMatchObject([
      { workedMinutes: 490, records: [{ date: '2027-03-01' }] },
      { status: 'scheduled', records: [] },
    ]);
  });

  it('puts a clock-in at 05:00 on 1 March in March', async () => {
    const { worker, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T05:00', worker, 'in');

    expect((await getHistory(worker, '')).days[0]).toMatchObject({
      date: '2027-03-01',
      status: 'present',
    });
  });

  it('does not mark a night shift absent before it ends', async () => {
    const { worker, insertRoster, setLocalTime } = await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'C' });
    setLocalTime('03-02T00:20');

    expect((await getHistory(worker)).days[0].status).toBe('not_arrived');
  });

  it.each(['2027-13', '2027-3', '0001-01', '2027-03-01'])(
    'returns 400 for month %s',
    async (month) => {
      const { worker } = await createAttendanceOrganization();

      expect((await worker.get(`/attendance/history?month=${month}`)).status).toBe(400);
    },
  );

  it("returns 403 for a colleague's history", async () => {
    const { worker, supervisor } = await createAttendanceOrganization();

    expect((await worker.get(`/attendance/history?userId=${supervisor.id}`)).status).toBe(403);
  });

  it("returns 404 for another organization's user", async () => {
    const { supervisor } = await createAttendanceOrganization();
    const { worker } = await createAttendanceOrganization();

    expect((await supervisor.get(`/attendance/history?userId=${worker.id}`)).status).toBe(404);
  });
});

describe('GET /attendance/days/{date}', () => {
  it.each([
    ['01-29', []],
    ['01-30', ['regularize']],
    ['02-28', ['regularize']],
    ['03-01', []],
    ['03-02', []],
  ])('on 1 March, allows for %s the actions %j', async (day, expectedActions) => {
    const { worker } = await createAttendanceOrganization();

    expect((await getDay(worker, day)).allowedActions).toEqual(expectedActions);
  });

  it.each([
    ['03-01T13:59', []],
    ['03-01T14:00', ['regularize']],
  ])(
    'with an open record of shift A, allows at %s the actions %j',
    async (time, expectedActions) => {
      const { worker, clockAt, setLocalTime } = await createAttendanceOrganization();
      await clockAt('03-01T06:00', worker, 'in');
      setLocalTime(time);

      expect((await getDay(worker, '03-01')).allowedActions).toEqual(expectedActions);
    },
  );

  it.each([
    ['03-01', 200],
    ['03-02', 403],
  ])('answers for %s of a user who has since left the site with %i', async (day, status) => {
    const { supervisor, worker, recordShift } = await createAttendanceOrganization();
    await recordShift(worker, '03-01T06:00', '03-01T14:00');
    await pool.execute(sql`DELETE FROM user_sites WHERE user_id = ${worker.id}`);

    const response = await supervisor.get(`/attendance/days/2027-${day}?userId=${worker.id}`);

    expect(response.status).toBe(status);
  });

  it("lists the audit events of the day's records", async () => {
    const { worker, recordShift } = await createAttendanceOrganization();
    await recordShift(worker, '03-01T06:00', '03-01T14:00');

    expect((await getDay(worker, '03-01')).auditEvents).toMatchObject([
      { action: 'clockedIn' },
      { action: 'clockedOut' },
    ]);
  });
});

describe('the prompt to regularize', () => {
  it('stays on Home after the next clock-in', async () => {
    const { worker, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T08:00', worker, 'in');
    await clockAt('03-02T08:00', worker, 'in');

    expect((await worker.get('/home')).body.attendance.missedClockOutDate).toBe('2027-03-01');
  });
});

describe('the privacy of clock positions', () => {
  async function getOffsiteRecordAs(role) {
    const { worker, createUser, clockAt } = await createAttendanceOrganization();
    const { body } = await clockAt('03-01T06:00', worker, 'in', OFFSITE_FIELDS);
    const reader = await createUser({ roles: [role] });
    return reader.get(`/attendance/records/${body.id}`);
  }

  it('shows the position and its reason to a supervisor', async () => {
    expect((await getOffsiteRecordAs('supervisor')).body).toMatchObject({
      inLat: 10.009,
      offsiteReason: 'Jetty',
    });
  });

  it.each(['manager', 'safety_officer'])('shows a %s the times only', async (role) => {
    const { body } = await getOffsiteRecordAs(role);

    expect(body.clockIn).toBe(getTimestamp('03-01T06:00'));
    expect(JSON.stringify(body)).not.toMatch(/Jetty|10\.009/);
  });

  it.each(['worker', 'admin'])('returns 403 to another %s', async (role) => {
    expect((await getOffsiteRecordAs(role)).status).toBe(403);
  });

  it("hides a position from the supervisor of the user's other site", async () => {
    const { site, supervisor, createSite, createUser, clockAt } =
      await createAttendanceOrganization();
    const otherSite = await createSite();
    const worker = await createUser({ sites: [site, otherSite] });
    await clockAt('03-01T06:00', worker, 'in', { ...OFFSITE_FIELDS, siteId: otherSite.id });

    const { days } = await getHistory(supervisor, `userId=${worker.id}`);

    expect(days[0].records).toMatchObject([
      { inLat: null, inEvidence: { position: null, reason: null } },
    ]);
  });
});
