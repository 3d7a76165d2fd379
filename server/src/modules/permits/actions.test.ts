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
  decide: (site, permit) => site.decidePermit(permit),
  amend: (site, { id, status, version }) =>
    (status === 'requested' ? site.requester : site.supervisor).patch(`/permits/${id}`, {
      version,
      end: getTimestamp('20:00'),
    }),
  assignStandby: (site, permit) =>
    postAction(site.supervisor, permit, 'assign-standby', { fireWatchId: site.officer.id }),
  withdraw: (site, permit) => postAction(site.requester, permit, 'withdraw'),
  activate: (site, permit) => site.activatePermit(permit),
  suspend: (site, permit) => site.suspendPermit(permit),
  resume: (site, permit) => site.resumePermit(permit),
  close: (site, permit) => postAction(site.requester, permit, 'close', CLOSURE_CONFIRMATION),
  confirmClosure: (site, permit) =>
    postAction(site.crewMember, permit, 'confirm-closure', CLOSURE_CONFIRMATION),
  recordGasTest: (site, permit) => site.recordGasTest(permit),
  recordHeightCheck: (site, permit) => site.recordHeightCheck(permit),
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
  reject: (site, permit) => site.decidePermit(permit, { decision: 'reject', comment: 'Not today' }),
};

async function createPermitInPhase({ steps, time = '09:30' }) {
  const site = await createPermitFixtures();
  const permit = await site.createRequestedPermit(HEIGHT);
  for (const step of steps) await requireSuccess(SEND_STEP[step](site, permit));
  site.setTime(time);
  return { site, permit: await site.getPermit(permit) };
}

describe.each(PHASES)('a permit that is $name', (phase) => {
  const acceptedActions = [...phase.allowed, ...(phase.alsoAccepted ?? [])];
  const cases = PermitActionSchema.options.map((action) => [
    acceptedActions.includes(action) ? 200 : 409,
    action,
  ]);

  it.each(cases)('answers %i to %s', async (expectedStatus, action) => {
    const { site, permit } = await createPermitInPhase(phase);

    expect((await SEND_ACTION[action](site, permit)).status).toBe(expectedStatus);
  });

  it('lists its actions in allowedActions', async () => {
    const { site, permit } = await createPermitInPhase(phase);

    const requesterView = await site.getPermit(permit, site.requester);

    expect(new Set([...permit.allowedActions, ...requesterView.allowedActions])).toEqual(
      new Set(phase.allowed),
    );
  });
});

describe('access to a permit', () => {
  it('returns 403 to a worker who is not on it', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    const otherWorker = await site.organization.createUser();

    expect((await otherWorker.get(`/permits/${permit.id}`)).status).toBe(403);
  });

  it('returns 403 to a supervisor of another site', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    const sites = [await site.organization.createSite()];
    const otherSupervisor = await site.organization.createUser({ roles: ['supervisor'], sites });

    expect((await site.suspendPermit(permit, {}, otherSupervisor)).status).toBe(403);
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
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit(HEIGHT);

    expect((await site.getPermit(permit, site[role])).allowedActions).toEqual(expectedActions);
  });

  it('lets a manager read but not record a height check', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit(HEIGHT);
    const manager = await site.organization.createUser({ roles: ['manager'] });

    expect((await site.getPermit(permit, manager)).allowedActions).toEqual([]);
    expect((await site.recordHeightCheck(permit, {}, manager)).status).toBe(403);
  });

  it('does not let the crew resume', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);

    expect((await site.resumePermit(permit, site.requester)).status).toBe(403);
  });

  it('refuses height checks while module workAtHeight is disabled', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit(HEIGHT);
    await site.organization.disableModule('workAtHeight');

    expect((await site.recordHeightCheck(permit)).body.code).toBe('MODULE_DISABLED');
  });
});
