import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';

const listKinds = (body) => body.items.map((item) => item.kind);
const listIds = (body) => body.items.map((item) => item.id);

const REGULARIZATION = {
  date: '2027-02-26',
  requestedIn: '2027-02-26T06:00:00+05:30',
  requestedOut: '2027-02-26T14:00:00+05:30',
  reason: 'Flat battery',
};

/** One pending request of each kind, a minute apart, and an `approver` who can decide them all. */
async function createFullInbox() {
  const fixture = await createLeaveOrganization();
  const { organization, worker, supervisor, requestLeave } = fixture;
  const { id: siteId, lat, lng } = organization.site;
  const approver = await organization.createUser({ roles: ['supervisor', 'manager'] });

  const leave = await requestLeave();
  organization.setTime('2027-03-01T09:16:00+05:30');
  const regularization = await worker.post('/regularization-requests', REGULARIZATION);
  organization.setTime('2027-03-01T09:17:00+05:30');
  const permit = await worker.post('/permits', {
    siteId,
    type: 'general',
    title: 'Replace gasket',
    location: 'Tank 12',
    lat,
    lng,
    start: '2027-03-01T12:00:00+05:30',
    end: '2027-03-01T16:00:00+05:30',
    hazards: ['Stored pressure'],
    crewIds: [worker.id],
  });
  organization.setTime('2027-03-01T09:18:00+05:30');
  const deviation = await supervisor.post('/deviations', {
    siteId,
    standard: 'Relief valve test interval',
    justification: 'The spare is late',
    compensatingControls: 'Hourly pressure rounds',
    expiresAt: '2027-04-01',
    approverId: approver.id,
  });
  const requests = { leave, regularization, permit, deviation };
  return { ...fixture, approver, getRequestId: (kind) => requests[kind].body.id };
}

describe('GET /approvals', () => {
  it('lists every kind in one list, newest first', async () => {
    const { approver } = await createFullInbox();

    const { body } = await approver.get('/approvals');

    expect(listKinds(body)).toEqual(['deviation', 'permit', 'regularization', 'leave']);
  });

  it('continues after the cursor', async () => {
    const { approver } = await createFullInbox();
    const { nextCursor } = (await approver.get('/approvals?limit=2')).body;

    const { body } = await approver.get(`/approvals?cursor=${nextCursor}`);

    expect(listKinds(body)).toEqual(['regularization', 'leave']);
  });

  it('filters by kind, and still counts each kind that the caller can decide', async () => {
    const { supervisor } = await createFullInbox();

    const { body } = await supervisor.get('/approvals?kind=permit');

    expect(listKinds(body)).toEqual(['permit']);
    expect(body.counts).toEqual([
      { kind: 'leave', teamCount: 1, siteCount: 1 },
      { kind: 'regularization', teamCount: 1, siteCount: 1 },
      { kind: 'permit', teamCount: 1, siteCount: 1 },
    ]);
  });

  it("leaves another supervisor's team out of the team scope", async () => {
    const { approver } = await createFullInbox();

    const { body } = await approver.get('/approvals?scope=team');

    expect(listKinds(body)).toEqual(['deviation']);
    expect(body.counts).toContainEqual({ kind: 'leave', teamCount: 0, siteCount: 1 });
  });

  it.each([
    ['is disabled', { roles: ['supervisor'], disabled: true }],
    ['cannot decide', { roles: ['worker'] }],
    ['is not at the site', { roles: ['supervisor'], sites: [] }],
  ])("keeps a request in the team scope when its requester's supervisor %s", async (_, options) => {
    const { organization, supervisor, createRequester, requestLeave } =
      await createLeaveOrganization();
    const ownSupervisor = await organization.createUser(options);
    const request = await requestLeave(
      {},
      await createRequester({ supervisor_id: ownSupervisor.id }),
    );

    const { body } = await supervisor.get('/approvals?scope=team');

    expect(listIds(body)).toEqual([request.body.id]);
  });

  it("leaves out the caller's own request", async () => {
    const { supervisor, adjustBalances, requestLeave } = await createLeaveOrganization();
    await adjustBalances([supervisor]);
    await requestLeave({}, supervisor);

    expect((await supervisor.get('/approvals')).body.items).toEqual([]);
  });

  it('leaves out a deviation that names another approver', async () => {
    const { organization } = await createFullInbox();
    const otherManager = await organization.createUser({ roles: ['manager'] });

    expect((await otherManager.get('/approvals')).body.items).toEqual([]);
  });

  it('leaves out the requests of other sites', async () => {
    const { organization } = await createFullInbox();
    const sites = [await organization.createSite()];
    const otherSupervisor = await organization.createUser({ roles: ['supervisor'], sites });

    expect((await otherSupervisor.get('/approvals')).body.items).toEqual([]);
  });

  it('is empty when every module that the caller decides in is off', async () => {
    const { organization, supervisor } = await createFullInbox();
    for (const id of ['leave', 'attendance', 'permits']) await organization.disableModule(id);

    const { body } = await supervisor.get('/approvals');

    expect(body).toEqual({ items: [], nextCursor: null, counts: [] });
  });

  it('returns 403 to a worker', async () => {
    const { worker } = await createLeaveOrganization();

    expect((await worker.get('/approvals')).status).toBe(403);
  });
});

describe('POST /approvals/{id}/decision', () => {
  it.each(['leave', 'regularization', 'permit', 'deviation'])(
    'approves a request of kind %s and removes it from the inbox',
    async (kind) => {
      const { approver, getRequestId, decideRequest } = await createFullInbox();
      const id = getRequestId(kind);

      const { body } = await decideRequest(id, { decision: 'approve' }, approver);

      expect(body).toEqual({ id, kind, status: 'approved' });
      expect(listIds((await approver.get('/approvals')).body)).not.toContain(id);
    },
  );

  it.each([undefined, '  '])('returns 422 for a rejection with the comment %j', async (comment) => {
    const { requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;

    const { status, body } = await decideRequest(id, { decision: 'reject', comment });

    expect([status, body.code]).toEqual([422, 'REJECTION_COMMENT_REQUIRED']);
  });

  it('returns 403 for a kind that the caller cannot decide', async () => {
    const { organization, requestLeave, decideRequest } = await createLeaveOrganization();
    const manager = await organization.createUser({ roles: ['manager'] });
    const { id } = (await requestLeave()).body;

    expect((await decideRequest(id, { decision: 'approve' }, manager)).status).toBe(403);
  });

  it("returns 403 while the request's module is off", async () => {
    const { organization, requestLeave, decideRequest } = await createLeaveOrganization();
    const { id } = (await requestLeave()).body;
    await organization.disableModule('leave');

    expect((await decideRequest(id)).body.code).toBe('MODULE_DISABLED');
  });

  it("returns 404 for another organization's request", async () => {
    const { id } = (await (await createLeaveOrganization()).requestLeave()).body;
    const { decideRequest } = await createLeaveOrganization();

    expect((await decideRequest(id)).status).toBe(404);
  });

  it('returns 409 for an id that requests of two kinds share', async () => {
    const { worker, requestLeave, decideRequest } = await createLeaveOrganization();
    const id = randomUUID();
    await requestLeave({ id });
    await worker.post('/regularization-requests', { ...REGULARIZATION, id });

    expect((await decideRequest(id)).body.code).toBe('DUPLICATE_ID');
  });

  it('decides the named kind when requests of two kinds share an id', async () => {
    const { worker, supervisor, requestLeave } = await createLeaveOrganization();
    const id = randomUUID();
    await requestLeave({ id });
    await worker.post('/regularization-requests', { ...REGULARIZATION, id });

    const { body } = await supervisor.post(`/approvals/${id}/decision`, {
      decision: 'approve',
      kind: 'leave',
    });

    expect(body).toEqual({ id, kind: 'leave', status: 'approved' });
  });
});
