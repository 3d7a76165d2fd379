import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization } from '../../../test/attendance-fixtures.ts';
import { setUpDashboard } from '../../../test/dashboard-fixtures.ts';

const FUTURE_END = '2027-04-01T00:00:00Z';

describe('GET /dashboards/admin', () => {
  it("covers a site that is not among the administrator's own", async () => {
    const { organization, fixtures, getDashboard } = await setUpDashboard('admin');
    await fixtures.insertIncident({ site_id: (await organization.createSite()).id });

    expect((await getDashboard('admin')).safety.incidents.count).toBe(1);
  });

  it('counts a user under each of their roles, built-in or custom', async () => {
    const { organization, getDashboard } = await setUpDashboard('admin');
    const roleId = randomUUID();
    await organization.insertRows('roles', [{ id: roleId, name: 'Auditor', permissions: [] }]);
    await organization.createUser({ roles: ['manager', roleId] });

    const { byRole } = (await getDashboard('admin')).users;

    expect(byRole).toContainEqual({ roleId, name: 'Auditor', count: 1 });
    expect(byRole).toContainEqual({ roleId: 'manager', name: null, count: 1 });
  });

  it('counts a night shift that began yesterday as on site', async () => {
    const now = '2027-03-02T02:00:00+05:30';
    const { fixtures, getDashboard } = await setUpDashboard('admin', { now });
    await fixtures.insertAttendanceRecord({ shift: 'C', clock_in: '2027-03-01T22:00:00+05:30' });

    expect((await getDashboard('admin')).attendance).toContainEqual({ state: 'on_site', count: 1 });
  });

  it("counts each user once in today's attendance", async () => {
    const { organization, reader, fixtures, getDashboard } = await setUpDashboard('admin');
    const rosterEntry = { site_id: organization.site.id, work_date: '2027-03-01', shift: 'A' };
    await organization.insertRows('roster_entries', [
      { ...rosterEntry, user_id: fixtures.owner.id },
      { ...rosterEntry, user_id: reader.id },
    ]);
    await fixtures.insertAttendanceRecord({ clock_out: '2027-03-01T07:00:00+05:30' });
    await fixtures.insertAttendanceRecord({ clock_in: '2027-03-01T08:00:00+05:30' });

    expect((await getDashboard('admin')).attendance).toEqual([
      { state: 'on_site', count: 1 },
      { state: 'clocked_out', count: 0 },
      { state: 'on_leave', count: 0 },
      { state: 'not_clocked_in', count: 1 },
    ]);
  });

  it('groups the pending approvals by age', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('admin');
    await fixtures.insertDeviation();
    await fixtures.insertDeviation({ status: 'approved' });
    await fixtures.insertPermit({ created_at: '2027-02-28T09:15:00+05:30' });
    await fixtures.insertPermit({ created_at: '2027-02-01T09:15:00+05:30' });

    expect((await getDashboard('admin')).approvalsByAge).toEqual([
      { age: 'under_1_day', count: 1 },
      { age: '1_to_3_days', count: 1 },
      { age: '3_to_7_days', count: 0 },
      { age: 'over_7_days', count: 1 },
    ]);
  });

  it('names what nobody at a site can approve', async () => {
    const { organization, getDashboard } = await setUpDashboard('admin');
    await organization.createUser({ roles: ['supervisor'] });
    await organization.createUser({ roles: ['manager'], disabled: true });

    const { sitesWithoutApprover } = (await getDashboard('admin')).attention;

    expect(sitesWithoutApprover).toEqual([
      { site: { id: organization.site.id, name: 'Main site' }, approvalKinds: ['deviation'] },
    ]);
  });

  it('needs no approver for a disabled module', async () => {
    const { organization, getDashboard } = await setUpDashboard('admin');
    await organization.createUser({ roles: ['supervisor'] });
    await organization.disableModule('deviations');

    expect((await getDashboard('admin')).attention.sitesWithoutApprover).toEqual([]);
  });

  it('names a disabled user who has open tasks', async () => {
    const { organization, fixtures, getDashboard } = await setUpDashboard('admin');
    const { id } = await organization.createUser({ disabled: true });
    await fixtures.insertTask({ assignee_id: id });
    await fixtures.insertTask({ assignee_id: id, status: 'verified' });
    await fixtures.insertTask();

    const { disabledAssignees } = (await getDashboard('admin')).attention;

    expect(disabledAssignees).toMatchObject([{ user: { id }, openTaskCount: 1 }]);
  });

  it.each([
    [true, null],
    [false, { sendMessages: async () => undefined }],
  ])('reports isPushRelayMissing as %s', async (expectedValue, pushSender) => {
    const { getDashboard } = await setUpDashboard('admin', { integrations: { pushSender } });

    expect((await getDashboard('admin')).attention.isPushRelayMissing).toBe(expectedValue);
  });
});

describe('GET /dashboards/admin/approvals', () => {
  it('pages from the oldest request to the newest', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('admin');
    const newerRequest = await fixtures.insertDeviation();
    await fixtures.insertPermit({ created_at: '2027-02-01T00:00:00Z', ends_at: FUTURE_END });

    const { nextCursor } = await getDashboard('admin/approvals', { limit: 1 });
    const page = await getDashboard('admin/approvals', { cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ id: newerRequest.id }], nextCursor: null });
  });
});

describe('GET /dashboards/admin/attendance', () => {
  it('lists a user who clocked out twice once, with the later record', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('admin');
    await fixtures.insertAttendanceRecord({ clock_out: '2027-03-01T07:00:00+05:30' });
    await fixtures.insertAttendanceRecord({
      clock_in: '2027-03-01T08:00:00+05:30',
      clock_out: '2027-03-01T09:00:00+05:30',
    });

    const { items } = await getDashboard('admin/attendance', { state: 'clocked_out' });

    expect(items).toMatchObject([{ clockOut: '2027-03-01T03:30:00.000Z' }]);
  });

  it.each([
    ['A', 1],
    ['off', 0],
  ])('lists a user with leave and shift %s as on leave %i times', async (shift, expectedCount) => {
    const { worker, createUser, insertLeave, insertRoster } = await createAttendanceOrganization();
    const admin = await createUser({ roles: ['admin'] });
    await insertLeave(worker, '03-01');
    await insertRoster(worker, { '03-01': shift });

    const { body } = await admin.get('/dashboards/admin/attendance?state=on_leave');

    expect(body.items).toHaveLength(expectedCount);
  });

  it('pages by name', async () => {
    const { organization, fixtures, getDashboard } = await setUpDashboard('admin');
    for (const displayName of ['Bea', 'Ana']) {
      const user = await organization.createUser({ displayName });
      await fixtures.insertAttendanceRecord({ user_id: user.id });
    }

    const { nextCursor } = await getDashboard('admin/attendance', { state: 'on_site', limit: 1 });
    const page = await getDashboard('admin/attendance', { state: 'on_site', cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ user: { displayName: 'Bea' } }], nextCursor: null });
  });
});
