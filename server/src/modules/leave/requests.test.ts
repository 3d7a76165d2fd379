import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';

const HALF_DAY = { from: '2027-03-08', to: '2027-03-08', halfDay: true };

describe('POST /leave-requests', () => {
  it('stores a pending request without deducting its days', async () => {
    const { requestLeave, getBalance } = await createLeaveOrganization();

    const { body } = await requestLeave();

    expect(body).toMatchObject({ status: 'pending', days: 2, allowedActions: ['cancel'] });
    expect(await getBalance()).toMatchObject({ remainingDays: 5, pendingDays: 2 });
  });

  it('returns 422 when the days exceed the balance', async () => {
    const { requestLeave } = await createLeaveOrganization();

    const { status, body } = await requestLeave({ to: '2027-03-13' });

    expect([status, body.code]).toEqual([422, 'LEAVE_BALANCE_EXCEEDED']);
    expect(body.details).toMatchObject({ requestedDays: 6, remainingDays: 5 });
  });

  it('leaves rostered offs out of the days', async () => {
    const { requestLeave, insertRosterEntry } = await createLeaveOrganization();
    await insertRosterEntry('2027-03-10', 'off');

    const { body } = await requestLeave({ to: '2027-03-13' });

    expect(body.days).toBe(5);
  });

  it('counts a half day as 0.5', async () => {
    const { requestLeave } = await createLeaveOrganization();

    const { body } = await requestLeave(HALF_DAY);

    expect(body.days).toBe(0.5);
  });

  it.each([
    ['LEAVE_DATES_REVERSED', { to: '2027-03-07' }],
    ['LEAVE_HALF_DAY_RANGE', { halfDay: true }],
    ['LEAVE_TOO_LONG', { to: '2199-12-31' }],
    ['LEAVE_TYPE_UNAVAILABLE', { leaveTypeId: randomUUID() }],
  ])('returns 422 %s for %o', async (code, fields) => {
    const { requestLeave } = await createLeaveOrganization();

    const { status, body } = await requestLeave(fields);

    expect([status, body.code]).toEqual([422, code]);
  });

  it('refuses a half day on a rostered off', async () => {
    const { requestLeave, insertRosterEntry, getBalance } = await createLeaveOrganization();
    await insertRosterEntry('2027-03-08', 'off');

    const { body } = await requestLeave(HALF_DAY);

    expect(body.code).toBe('LEAVE_ZERO_DAYS');
    expect(await getBalance()).toMatchObject({ remainingDays: 5, pendingDays: 0 });
  });

  it('refuses a half day on a day of approved leave', async () => {
    const { requestLeave, decideRequest } = await createLeaveOrganization();
    await decideRequest((await requestLeave()).body.id);

    const { body } = await requestLeave(HALF_DAY);

    expect(body.code).toBe('LEAVE_OVERLAP');
  });

  it('accepts one of two concurrent requests for the same dates', async () => {
    const { requestLeave } = await createLeaveOrganization();

    const responses = await Promise.all([requestLeave(), requestLeave()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it('returns 409 for an id that is in use', async () => {
    const { requestLeave } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    const { body } = await requestLeave({ id, from: '2027-04-01', to: '2027-04-01' });

    expect(body.code).toBe('DUPLICATE_ID');
  });

  it("notifies only the requester's supervisor, without the reason", async () => {
    const { organization, supervisor, requestLeave } = await createLeaveOrganization();
    const otherSupervisor = await organization.createUser({ roles: ['supervisor'] });

    await requestLeave();

    expect(await organization.listNotifications(supervisor)).toMatchObject([
      {
        title: 'Asha Patel asked for leave',
        body: expect.stringMatching(/^8\s?–\s?9 March · 2 days$/),
      },
    ]);
    expect(await organization.listNotifications(otherSupervisor)).toEqual([]);
  });

  it('stores the request when nobody else can decide it, and says so', async () => {
    const { supervisor, adjustBalances, requestLeave } = await createLeaveOrganization();
    await adjustBalances([supervisor]);

    const { body } = await requestLeave({}, supervisor);

    expect(body).toMatchObject({ status: 'pending', hasApprover: false });
  });

  it("assigns the request to the site of the requester's supervisor", async () => {
    const { organization, supervisor, createRequester, requestLeave } =
      await createLeaveOrganization();
    const sites = [await organization.createSite({ name: 'Annex' }), organization.site];
    const requester = await createRequester({ sites, supervisor_id: supervisor.id });

    const { body } = await requestLeave({}, requester);

    expect(body.site.id).toBe(organization.site.id);
  });

  it('returns 422 for a user without a site', async () => {
    const { createRequester, requestLeave } = await createLeaveOrganization();

    const { body } = await requestLeave({}, await createRequester({ sites: [] }));

    expect(body.code).toBe('LEAVE_SITE_REQUIRED');
  });
});

describe('GET /leave-requests/cost', () => {
  it('returns the days, the offs and the balance before sending', async () => {
    const { worker, leaveTypeId, insertRosterEntry } = await createLeaveOrganization();
    await insertRosterEntry('2027-03-09', 'off');

    const { body } = await worker.get(
      `/leave-requests/cost?leaveTypeId=${leaveTypeId}&from=2027-03-08&to=2027-03-10`,
    );

    expect(body).toEqual({
      days: 2,
      remainingDays: 5,
      offDates: ['2027-03-09'],
      hasOverlap: false,
    });
  });
});

describe('POST /leave-requests/{id}/cancel', () => {
  it('frees the dates of a pending request', async () => {
    const { worker, requestLeave } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    const { body } = await worker.post(`/leave-requests/${id}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled', allowedActions: [] });
    expect((await requestLeave()).status).toBe(200);
  });

  it('returns 409 for an approved request', async () => {
    const { worker, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    await decideRequest(id);

    expect((await worker.post(`/leave-requests/${id}/cancel`)).status).toBe(409);
  });

  it("returns 403 for another user's request", async () => {
    const { supervisor, requestLeave } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    expect((await supervisor.post(`/leave-requests/${id}/cancel`)).status).toBe(403);
  });
});

describe('GET /leave-requests/{id}', () => {
  it('gives an approver the reason and the approval summary', async () => {
    const { supervisor, requestLeave } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    const { body } = await supervisor.get(`/leave-requests/${id}`);

    expect(body).toMatchObject({
      reason: 'Family wedding',
      allowedActions: ['decide'],
      approvalSummary: { balanceAfter: 3 },
    });
  });

  it('hides the reason and the comment from an administrator', async () => {
    const { admin, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    await decideRequest(id, { decision: 'approve', comment: 'Enjoy the wedding' });

    const { status, body } = await admin.get(`/leave-requests/${id}`);

    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain('wedding');
  });

  it('returns 403 to another worker', async () => {
    const { organization, requestLeave } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    const otherWorker = await organization.createUser();

    expect((await otherWorker.get(`/leave-requests/${id}`)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const { id } = (await (await createLeaveOrganization()).requestLeave()).body;
    const { admin: otherAdmin } = await createLeaveOrganization();

    expect((await otherAdmin.get(`/leave-requests/${id}`)).status).toBe(404);
  });
});

describe('GET /leave-requests', () => {
  it('pages by start date, latest first', async () => {
    const { worker, requestLeave } = await createLeaveOrganization();
    await requestLeave();
    await requestLeave({ from: '2027-04-01', to: '2027-04-01' });

    const { body: firstPage } = await worker.get('/leave-requests?limit=1');
    const { body: lastPage } = await worker.get(`/leave-requests?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ from: '2027-04-01' }]);
    expect(lastPage).toMatchObject({ items: [{ from: '2027-03-08' }], nextCursor: null });
  });

  it.each([
    ['scope=mine', 0],
    ['scope=team', 1],
    ['scope=site', 2],
    ['scope=site&search=asha', 1],
    ['scope=site&search=wedding', 0],
    ['scope=site&from=2027-03-09&to=2027-03-09', 2],
    ['scope=site&from=2027-03-10', 0],
    ['scope=site&status=approved', 0],
  ])('filters by %s', async (query, expectedCount) => {
    const { supervisor, createRequester, requestLeave } = await createLeaveOrganization();
    await requestLeave();
    await requestLeave({}, await createRequester());

    const { body } = await supervisor.get(`/leave-requests?${query}`);

    expect(body.items).toHaveLength(expectedCount);
  });

  it("leaves other users' requests out of a worker's site scope", async () => {
    const { worker, createRequester, requestLeave } = await createLeaveOrganization();
    await requestLeave({}, await createRequester());

    expect((await worker.get('/leave-requests?scope=site')).body.items).toEqual([]);
  });

  it('exports the list as CSV', async () => {
    const { supervisor, requestLeave } = await createLeaveOrganization();
    await requestLeave();

    const { text } = await supervisor.get('/leave-requests/export?scope=site');

    expect(text).toContain(
      'Asha Patel,Main site,Annual leave,2027-03-08,2027-03-09,2,Pending,\r\n',
    );
  });
});
