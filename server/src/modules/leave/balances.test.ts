import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';

describe('leave types', () => {
  it('starts a new organization with the default types', async () => {
    const { worker } = await createLeaveOrganization();

    const { body } = await worker.get('/leave-types');

    expect(body.items.map((type) => type.name)).toEqual([
      'Annual leave',
      'Casual leave',
      'Sick leave',
    ]);
  });

  it('gives every user a zero balance of a new type', async () => {
    const { admin, worker } = await createLeaveOrganization();

    await admin.post('/leave-types', { name: 'Study leave' });

    expect((await worker.get('/leave-overview')).body.balances.at(-1)).toMatchObject({
      leaveType: { name: 'Study leave' },
      remainingDays: 0,
    });
  });

  it('returns 409 for a name that differs only in case', async () => {
    const { admin } = await createLeaveOrganization();

    const { body } = await admin.post('/leave-types', { name: 'SICK LEAVE' });

    expect(body.code).toBe('LEAVE_TYPE_NAME_TAKEN');
  });

  it('refuses requests of a disabled type', async () => {
    const { admin, leaveTypeId, requestLeave } = await createLeaveOrganization();
    await admin.patch(`/leave-types/${leaveTypeId}`, { version: 1, disabled: true });

    expect((await requestLeave()).body.code).toBe('LEAVE_TYPE_UNAVAILABLE');
  });

  it('returns 409 for a stale version', async () => {
    const { admin, leaveTypeId } = await createLeaveOrganization();
    await admin.patch(`/leave-types/${leaveTypeId}`, { version: 1, name: 'Holiday' });

    const { body } = await admin.patch(`/leave-types/${leaveTypeId}`, { version: 1, name: 'Rest' });

    expect(body.code).toBe('STALE_VERSION');
  });
});

describe('POST /leave-balances/adjust', () => {
  it.each([
    ['set', 1.5],
    ['add', 6.5],
    ['subtract', 3.5],
  ])('applies 1.5 days in mode %s', async (mode, expectedDays) => {
    const { worker, adjustBalances, getBalance } = await createLeaveOrganization();

    await adjustBalances([worker], { mode, days: 1.5 });

    expect(await getBalance()).toMatchObject({ remainingDays: expectedDays });
  });

  it('adjusts a repeated user id once', async () => {
    const { worker, adjustBalances, getBalance } = await createLeaveOrganization();

    await adjustBalances([worker, worker], { mode: 'add', days: 1 });

    expect(await getBalance()).toMatchObject({ remainingDays: 6 });
  });

  it('adjusts the enabled users of a site and counts the real changes', async () => {
    const { organization, adjustBalances } = await createLeaveOrganization();
    await organization.createUser({ disabled: true });
    await organization.createUser({ sites: [await organization.createSite()] });

    const target = { scope: 'all', siteId: organization.site.id };
    const { body } = await adjustBalances([], { target });

    expect(body).toEqual({ userCount: 3, changedCount: 2 });
  });

  it('changes nobody when one balance would be negative', async () => {
    const { worker, supervisor, adjustBalances, getBalance } = await createLeaveOrganization();

    const { body } = await adjustBalances([worker, supervisor], { mode: 'subtract', days: 1 });

    expect(body).toMatchObject({
      code: 'LEAVE_BALANCE_OUT_OF_RANGE',
      details: { displayName: supervisor.displayName },
    });
    expect(await getBalance()).toMatchObject({ remainingDays: 5 });
  });

  it('keeps both a concurrent adjustment and a deduction', async () => {
    const { worker, adjustBalances, requestLeave, decideRequest, getBalance } =
      await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    await Promise.all([decideRequest(id), adjustBalances([worker], { mode: 'add', days: 10 })]);

    expect(await getBalance()).toMatchObject({ remainingDays: 13 });
  });

  it.each([[{ reason: ' ' }], [{ days: 0.3 }]])('returns 400 for %o', async (fields) => {
    const { worker, adjustBalances } = await createLeaveOrganization();

    expect((await adjustBalances([worker], fields)).status).toBe(400);
  });

  it("returns 404 for another organization's user", async () => {
    const { adjustBalances } = await createLeaveOrganization();
    const { worker: otherWorker } = await createLeaveOrganization();

    expect((await adjustBalances([otherWorker])).status).toBe(404);
  });
});

describe('GET /leave-balances/history', () => {
  it('lists adjustments and deductions, newest first', async () => {
    const { admin, worker, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    await decideRequest(id);

    const { body } = await worker.get('/leave-balances/history');

    expect(body.items).toMatchObject([
      { changeDays: -2, remainingDays: 3, leaveRequest: { id } },
      { changeDays: 5, remainingDays: 5, reason: 'Opening balance', actor: { id: admin.id } },
    ]);
  });

  it('has no entry for an adjustment that changed nothing', async () => {
    const { worker, adjustBalances } = await createLeaveOrganization();

    await adjustBalances([worker], { mode: 'set', days: 5 });

    expect((await worker.get('/leave-balances/history')).body.items).toHaveLength(1);
  });

  it("returns 403 for another user's history without admin.manage", async () => {
    const { supervisor, worker } = await createLeaveOrganization();

    expect((await supervisor.get(`/leave-balances/history?userId=${worker.id}`)).status).toBe(403);
  });
});

describe('GET /leave-balances', () => {
  it('lists the matching users with their balances', async () => {
    const { admin, worker } = await createLeaveOrganization();

    const { body } = await admin.get('/leave-balances?search=asha');

    expect(body.items).toMatchObject([{ user: { id: worker.id } }]);
    expect(body.items[0].balances.map((balance) => balance.remainingDays)).toEqual([5, 0, 0]);
  });
});

describe('GET /leave-overview', () => {
  it('returns the offs and booked periods that the form needs offline', async () => {
    const { worker, requestLeave, insertRosterEntry } = await createLeaveOrganization();
    await insertRosterEntry('2027-03-06', 'A');
    await insertRosterEntry('2027-03-07', 'off');
    await requestLeave();

    const { body } = await worker.get('/leave-overview');

    expect(body).toMatchObject({
      offDates: ['2027-03-07'],
      bookedPeriods: [{ from: '2027-03-08', to: '2027-03-09' }],
    });
  });
});
