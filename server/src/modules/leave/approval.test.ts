import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';

describe('deciding a leave request', () => {
  it('deducts the days and notifies the worker on approval', async () => {
    const { organization, worker, requestLeave, decideRequest, getBalance } =
      await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    await decideRequest(id);

    expect(await getBalance()).toMatchObject({ remainingDays: 3, pendingDays: 0, takenDays: 2 });
    expect(await organization.listNotifications(worker)).toMatchObject([
      { title: 'Your leave was approved', recordType: 'leaveRequest', recordId: id },
    ]);
  });

  it('stores the comment and keeps the balance on rejection', async () => {
    const { worker, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    await decideRequest(id, { decision: 'reject', comment: 'Turnaround week' });

    expect((await worker.get(`/leave-requests/${id}`)).body).toMatchObject({
      status: 'rejected',
      comment: 'Turnaround week',
      remainingDays: 5,
      auditEvents: [{ action: 'requested' }, { action: 'rejected' }],
    });
  });

  it('approves one of two concurrent 3-day requests against a balance of 5', async () => {
    const { requestLeave, decideRequest, getBalance } = await createLeaveOrganization();
    const first = await requestLeave({ from: '2027-03-08', to: '2027-03-10' });
    const second = await requestLeave({ from: '2027-03-15', to: '2027-03-17' });

    const responses = await Promise.all([first, second].map(({ body }) => decideRequest(body.id)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
    expect(await getBalance()).toMatchObject({ remainingDays: 2, pendingDays: 3 });
  });

  it('recalculates the days when a date became an off', async () => {
    const { requestLeave, insertRosterEntry, decideRequest, getBalance } =
      await createLeaveOrganization();
    const { id } = (await requestLeave({ from: '2027-03-01', to: '2027-03-03' })).body;
    await insertRosterEntry('2027-03-02', 'off');

    await decideRequest(id);

    expect(await getBalance()).toMatchObject({ remainingDays: 3, takenDays: 2 });
  });

  it('refuses approval when every date became an off', async () => {
    const { requestLeave, insertRosterEntry, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave({ to: '2027-03-08' })).body;
    await insertRosterEntry('2027-03-08', 'off');

    expect((await decideRequest(id)).body.code).toBe('LEAVE_ZERO_DAYS');
  });

  it('deducts and notifies once when a request is approved twice at once', async () => {
    const { organization, worker, requestLeave, decideRequest, getBalance } =
      await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    const responses = await Promise.all([decideRequest(id), decideRequest(id)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(await getBalance()).toMatchObject({ remainingDays: 3 });
    expect(await organization.listNotifications(worker)).toHaveLength(1);
  });

  it('returns 409 for a cancelled request', async () => {
    const { worker, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    await worker.post(`/leave-requests/${id}/cancel`);

    expect((await decideRequest(id)).status).toBe(409);
  });

  it("returns 403 for the supervisor's own request", async () => {
    const { supervisor, adjustBalances, requestLeave, decideRequest } =
      await createLeaveOrganization();
    await adjustBalances([supervisor]);
    const { id } = (await requestLeave({}, supervisor)).body;

    const { status, body } = await decideRequest(id);

    expect([status, body.code]).toEqual([403, 'OWN_RECORD']);
  });

  it('returns 403 to a supervisor of another site', async () => {
    const { organization, requestLeave, decideRequest } = await createLeaveOrganization();
    const sites = [await organization.createSite()];
    const otherSupervisor = await organization.createUser({ roles: ['supervisor'], sites });
    const { id } = (await requestLeave()).body;

    expect((await decideRequest(id, { decision: 'approve' }, otherSupervisor)).status).toBe(403);
  });
});

describe('the leave approval summary', () => {
  it('shows the balance before and after, and who else is off on those dates', async () => {
    const { supervisor, createRequester, requestLeave, decideRequest } =
      await createLeaveOrganization();
    const colleague = await createRequester();
    await decideRequest((await requestLeave({ from: '2027-03-09' }, colleague)).body.id);
    await requestLeave({ from: '2027-03-10', to: '2027-03-10' }, await createRequester());
    const { id } = (await requestLeave()).body;

    const { body } = await supervisor.get('/approvals');

    expect(body.items.find((item) => item.id === id).summary).toMatchObject({
      balanceBefore: 5,
      balanceAfter: 3,
      othersOffCount: 1,
      othersOff: [{ user: { id: colleague.id }, status: 'approved' }],
    });
  });
});
