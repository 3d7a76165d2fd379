import { describe, expect, it } from 'vitest';
import {
  CLOSURE_CONFIRMATION,
  createPermitFixtures,
  getTimestamp,
  requireSuccess,
} from '../../../test/permit-fixtures.ts';
import { PermitActionSchema } from './schemas.ts';

const HEIGHT = { type: 'work_at_height' };
const OPEN_ACTIONS = ['amend', 'assignStandby'];
const CHECK_ACTIONS = ['recordGasTest', 'recordHeightCheck'];

const postAction = (user, permit, path, body = {}) =>
  user.post(`/permits/${permit.id}/${path}`, body);

/** Each action, sent by a user who has the permission for it. */
const SEND_ACTION = {
  decide: (fixture, permit) => fixture.decidePermit(permit),
  amend: (fixture, { id, status, version }) =>
    (status === 'requested' ? fixture.requester : fixture.supervisor).patch(`/permits/${id}`, {
      version,
      end: getTimestamp('20:00'),
    }),
  assignStandby: (fixture, permit) =>
    postAction(fixture.supervisor, permit, 'assign-standby', { fireWatchId: fixture.officer.id }),
  withdraw: (fixture, permit) => postAction(fixture.requester, permit, 'withdraw'),
  activate: (fixture, permit) => fixture.activatePermit(permit),
  suspend: (fixture, permit) => fixture.suspendPermit(permit),
  resume: (fixture, permit) => fixture.resumePermit(permit),
  close: (fixture, permit) => postAction(fixture.requester, permit, 'close', CLOSURE_CONFIRMATION),
  confirmClosure: (fixture, permit) =>
    postAction(fixture.crewMember, permit, 'confirm-closure', CLOSURE_CONFIRMATION),
  recordGasTest: (fixture, permit) => fixture.recordGasTest(permit),
  recordHeightCheck: (fixture, permit) => fixture.recordHeightCheck(permit),
};

const PHASES = [
  { name: 'requested', steps: [], allowed: ['decide', ...OPEN_ACTIONS, 'withdraw'] },
  {
    name: 'approved',
    steps: ['decide', 'recordHeightCheck'],
    allowed: [...OPEN_ACTIONS, 'withdraw', 'activate', ...CHECK_ACTIONS],
  },
  {
    name: 'active',
    steps: ['decide', 'recordHeightCheck', 'activate'],
    allowed: [...OPEN_ACTIONS, 'suspend', 'close', ...CHECK_ACTIONS],
  },
  {
    name: 'suspended',
    steps: ['decide', 'recordHeightCheck', 'activate', 'suspend'],
    allowed: [...OPEN_ACTIONS, 'resume', 'close', ...CHECK_ACTIONS],
    // A phone that has not heard of the first suspension may send another.
    alsoAccepted: ['suspend'],
  },
  { name: 'rejected', steps: ['reject'], allowed: [] },
  { name: 'withdrawn', steps: ['decide', 'withdraw'], allowed: [] },
  { name: 'completed', steps: ['decide', 'recordHeightCheck', 'activate', 'close'], allowed: [] },
  { name: 'expired before approval', steps: [], time: '16:00', allowed: [] },
  { name: 'expired before activation', steps: ['decide'], time: '16:00', allowed: [] },
  {
    name: 'expired while active',
    steps: ['decide', 'recordHeightCheck', 'activate'],
    time: '16:00',
    allowed: ['confirmClosure'],
  },
];

const SEND_STEP = {
  ...SEND_ACTION,
  reject: (fixture, permit) =>
    fixture.decidePermit(permit, { decision: 'reject', comment: 'Not today' }),
};

async function createPermitInPhase({ steps, time = '09:30' }) {
  const fixture = await createPermitFixtures();
  const permit = await fixture.createRequestedPermit(HEIGHT);
  for (const step of steps) await requireSuccess(SEND_STEP[step](fixture, permit));
  fixture.setTime(time);
  return { fixture, permit: await fixture.getPermit(permit) };
}

describe.each(PHASES)('a permit that is $name', (phase) => {
  const acceptedActions = [...phase.allowed, ...(phase.alsoAccepted ?? [])];
  const cases = PermitActionSchema.options.map((action) => [
    acceptedActions.includes(action) ? 200 : 409,
    action,
  ]);

  it.each(cases)('answers %i to %s', async (expectedStatus, action) => {
    const { fixture, permit } = await createPermitInPhase(phase);

    expect((await SEND_ACTION[action](fixture, permit)).status).toBe(expectedStatus);
  });

  it('lists its actions in allowedActions', async () => {
    const { fixture, permit } = await createPermitInPhase(phase);

    const requesterView = await fixture.getPermit(permit, fixture.requester);

    expect(new Set([...permit.allowedActions, ...requesterView.allowedActions])).toEqual(
      new Set(phase.allowed),
    );
  });
});

describe('access to a permit', () => {
  it('returns 403 to a worker who is not on it', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    const otherWorker = await fixture.organization.createUser();

    expect((await otherWorker.get(`/permits/${permit.id}`)).status).toBe(403);
  });

  it('returns 403 to a supervisor of another site', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    const sites = [await fixture.organization.createSite()];
    const otherSupervisor = await fixture.organization.createUser({ roles: ['supervisor'], sites });

    expect((await fixture.suspendPermit(permit, {}, otherSupervisor)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const permit = await (await createPermitFixtures()).createActivePermit();
    const otherSite = await createPermitFixtures();

    expect((await otherSite.activatePermit(permit)).status).toBe(404);
  });

  it.each([
    ['crewMember', ['suspend', 'close', 'recordHeightCheck']],
    ['officer', ['assignStandby', 'suspend', 'close', ...CHECK_ACTIONS]],
  ])('gives the %s of an active permit %j', async (role, expectedActions) => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit(HEIGHT);

    expect((await fixture.getPermit(permit, fixture[role])).allowedActions).toEqual(
      expectedActions,
    );
  });

  it('lets a manager read but not record a height check', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit(HEIGHT);
    const manager = await fixture.organization.createUser({ roles: ['manager'] });

    expect((await fixture.getPermit(permit, manager)).allowedActions).toEqual([]);
    expect((await fixture.recordHeightCheck(permit, {}, manager)).status).toBe(403);
  });

  it('does not let the crew resume', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    await fixture.suspendPermit(permit);

    expect((await fixture.resumePermit(permit, fixture.requester)).status).toBe(403);
  });

  it('refuses height checks while module workAtHeight is disabled', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit(HEIGHT);
    await fixture.organization.disableModule('workAtHeight');

    expect((await fixture.recordHeightCheck(permit)).body.code).toBe('MODULE_DISABLED');
  });
});
