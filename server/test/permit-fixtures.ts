import { randomUUID } from 'node:crypto';
import { HeightCheckLabelSchema } from '../src/modules/permits/check-schemas.ts';
import { createTestOrganization } from './test-organization.ts';

export const SAFE_GAS_READINGS = {
  oxygenPercent: 20.9,
  flammablesPercentLel: 0,
  hydrogenSulphidePpm: 0,
  carbonMonoxidePpm: 0,
};

export const CLOSURE_CONFIRMATION = { crewOut: true, areaSafe: true };

/** The UTC timestamp of the Asia/Kolkata time `time` on 1 March 2027. */
export function getTimestamp(time) {
  return new Date(`2027-03-01T${time}:00+05:30`).toISOString();
}

/** Returns the body of `request`, or throws if the arrangement that it belongs to failed. */
export async function requireSuccess(request) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Expected status 200, got ${status}: ${body.message}`);
  return body;
}

/** A site at 09:15, and functions that take a permit for 08:00 to 16:00 through its statuses. */
export async function createPermitFixtures() {
  const organization = await createTestOrganization();
  const siteId = organization.site.id;
  const requester = await organization.createUser({ displayName: 'Ravi' });
  const crewMember = await organization.createUser({ displayName: 'Lucia' });
  const supervisor = await organization.createUser({ roles: ['supervisor'] });
  const officer = await organization.createUser({ roles: ['safety_officer'] });

  const requestPermit = (fields, user = requester) =>
    user.post('/permits', {
      siteId,
      type: 'general',
      title: 'Replace supports',
      location: 'Pipe rack 4',
      lat: 10,
      lng: 76,
      start: getTimestamp('08:00'),
      end: getTimestamp('16:00'),
      hazards: ['Pinch points'],
      crewIds: [crewMember.id],
      ...fields,
    });
  const getPermit = (permit, user = supervisor) =>
    requireSuccess(user.get(`/permits/${permit.id}`));
  const decidePermit = (permit, decision, user = supervisor) =>
    user.post(`/approvals/${permit.id}/decision`, { decision: 'approve', ...decision });
  const activatePermit = (permit) => requester.post(`/permits/${permit.id}/activate`);
  const suspendPermit = (permit, fields, user = crewMember) =>
    user.post(`/permits/${permit.id}/suspend`, { reason: 'Smell of gas', ...fields });
  const resumePermit = (permit, user = supervisor) => user.post(`/permits/${permit.id}/resume`, {});
  const recordGasTest = (permit, fields, user = officer) =>
    user.post(`/permits/${permit.id}/gas-tests`, { ...SAFE_GAS_READINGS, ...fields });
  const recordHeightCheck = (permit, { failedLabel, ...fields } = {}, user = requester) =>
    user.post(`/permits/${permit.id}/height-checks`, {
      checks: HeightCheckLabelSchema.options.map((label) => ({ label, ok: label !== failedLabel })),
      declarations: [{ userId: crewMember.id, fitness: 'fit' }],
      ...fields,
    });

  const createRequestedPermit = (fields) => requireSuccess(requestPermit(fields));

  async function createApprovedPermit(fields, decision) {
    const permit = await createRequestedPermit(fields);
    await requireSuccess(decidePermit(permit, decision));
    return getPermit(permit);
  }

  /** Records whichever checks the permit's types need, and activates it. */
  async function createActivePermit(fields) {
    const permit = await createApprovedPermit({
      attendantId: crewMember.id,
      fireWatchId: crewMember.id,
      ...fields,
    });
    const kinds = permit.readiness.map((item) => item.kind);
    if (kinds.includes('gas_test')) await requireSuccess(recordGasTest(permit));
    if (kinds.includes('height_check')) await requireSuccess(recordHeightCheck(permit));
    return requireSuccess(activatePermit(permit));
  }

  async function createScaffold(columns) {
    const id = randomUUID();
    await organization.insertRows('scaffolds', [
      {
        id,
        site_id: siteId,
        tag: `SC-${id}`,
        location: 'Pipe rack 4',
        tag_status: 'green',
        last_inspected_at: getTimestamp('07:00'),
        created_at: getTimestamp('07:00'),
        ...columns,
      },
    ]);
    return id;
  }

  async function createJha(status = 'signed') {
    const id = randomUUID();
    await organization.insertRows('jhas', [
      {
        id,
        site_id: siteId,
        number: `JHA-${id}`,
        job: 'Replace supports',
        status,
        creator_id: requester.id,
        created_at: getTimestamp('07:00'),
      },
    ]);
    return id;
  }

  return {
    organization,
    requester,
    crewMember,
    supervisor,
    officer,
    setTime: (time) => organization.setTime(getTimestamp(time)),
    listTitles: async (user) =>
      (await organization.listNotifications(user)).map(({ title }) => title),
    tagScaffoldRed: (id) =>
      officer.post(`/scaffolds/${id}/inspect`, { result: 'red', reason: 'Ties removed' }),
    requestPermit,
    getPermit,
    decidePermit,
    activatePermit,
    suspendPermit,
    resumePermit,
    recordGasTest,
    recordHeightCheck,
    createRequestedPermit,
    createApprovedPermit,
    createActivePermit,
    createScaffold,
    createJha,
  };
}
