import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization } from '../../../test/attendance-fixtures.ts';

const getSiteHeadcount = async (user) => (await user.get('/headcount')).body.sites[0];
const listUsers = async (user, query) => (await user.get(`/headcount/users?${query}`)).body.items;

describe('GET /headcount', () => {
  it('shows 2 after two clock-ins and 1 after a clock-out', async () => {
    const { supervisor, worker, createUser, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T06:00', worker, 'in');
    await clockAt('03-01T06:00', await createUser(), 'in');
    expect((await getSiteHeadcount(supervisor)).total).toBe(2);

    await clockAt('03-01T14:00', worker, 'out');

    expect((await getSiteHeadcount(supervisor)).total).toBe(1);
  });

  it('splits each shift into employees and contractors', async () => {
    const { supervisor, worker, createUser, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T05:00', worker, 'in');
    await clockAt('03-01T13:50', await createUser({ type: 'contractor' }), 'in');

    expect((await getSiteHeadcount(supervisor)).shifts).toMatchObject([
      { shift: 'A', employees: 1, contractors: 0 },
      { shift: 'B', employees: 0, contractors: 1 },
      { shift: 'C', total: 0 },
    ]);
  });

  it("counts yesterday's night shift at 02:00", async () => {
    const { supervisor, worker, insertRoster, clockAt, setLocalTime } =
      await createAttendanceOrganization();
    await insertRoster(worker, { '03-01': 'C', '03-02': 'B' });
    await clockAt('03-01T22:00', worker, 'in');
    setLocalTime('03-02T02:00');

    expect(await getSiteHeadcount(supervisor)).toMatchObject({ total: 1, rostered: 1 });
  });

  it('leaves a user on leave out of the rostered number', async () => {
    const { supervisor, worker, insertRoster, insertLeave } = await createAttendanceOrganization();
    await insertRoster(supervisor, { '03-01': 'A' });
    await insertRoster(worker, { '03-01': 'A' });
    await insertLeave(worker, '03-01');

    expect((await getSiteHeadcount(supervisor)).rostered).toBe(1);
  });

  it('counts a missed clock-out apart', async () => {
    const { supervisor, worker, clockAt, setLocalTime } = await createAttendanceOrganization();
    await clockAt('03-01T08:00', worker, 'in');
    setLocalTime('03-02T02:01');

    expect(await getSiteHeadcount(supervisor)).toMatchObject({ total: 0, missedClockOuts: 1 });
  });

  it("covers the caller's sites only", async () => {
    const { site, supervisor, createSite } = await createAttendanceOrganization();
    await createSite();

    expect((await supervisor.get('/headcount')).body.sites).toMatchObject([
      { site: { id: site.id } },
    ]);
  });

  it("returns 404 for another organization's site", async () => {
    const { supervisor } = await createAttendanceOrganization();
    const { site } = await createAttendanceOrganization();

    expect((await supervisor.get(`/headcount?siteId=${site.id}`)).status).toBe(404);
  });

  it('returns 403 to a worker', async () => {
    const { worker } = await createAttendanceOrganization();

    expect((await worker.get('/headcount')).status).toBe(403);
  });
});

describe('GET /headcount/users', () => {
  it('lists the users behind a figure', async () => {
    const { supervisor, worker, createUser, clockAt } = await createAttendanceOrganization();
    const contractor = await createUser({ type: 'contractor' });
    await clockAt('03-01T06:00', worker, 'in');
    await clockAt('03-01T06:00', contractor, 'in');

    expect(await listUsers(supervisor, 'shift=A&type=contractor')).toMatchObject([
      { userId: contractor.id },
    ]);
  });

  it('shows which rostered users have arrived', async () => {
    const { supervisor, worker, insertRoster, clockAt } = await createAttendanceOrganization();
    await insertRoster(supervisor, { '03-01': 'A' });
    await insertRoster(worker, { '03-01': 'A' });
    const { body: record } = await clockAt('03-01T06:00', worker, 'in');

    expect(await listUsers(supervisor, 'group=rostered')).toMatchObject([
      { displayName: 'Meera', recordId: null },
      { displayName: 'Ravi', recordId: record.id },
    ]);
  });

  it('lists a missed clock-out after the next clock-in', async () => {
    const { supervisor, worker, clockAt } = await createAttendanceOrganization();
    await clockAt('03-01T08:00', worker, 'in');
    await clockAt('03-02T08:00', worker, 'in');

    expect(await listUsers(supervisor, 'group=missed_clock_out')).toMatchObject([
      { date: '2027-03-01' },
    ]);
  });
});
