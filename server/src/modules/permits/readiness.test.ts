import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPermitFixtures, getTimestamp } from '../../../test/permit-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const HEIGHT = { type: 'work_at_height' };

const getStates = ({ readiness }) =>
  Object.fromEntries(readiness.map(({ kind, state }) => [kind, state]));

describe('activation', () => {
  it('is refused with the unmet items that the detail shows', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type: 'hot_work' });

    expect(await site.activatePermit(permit)).toMatchObject({
      status: 422,
      body: {
        code: 'PERMIT_NOT_READY',
        details: { readiness: permit.readiness.filter(({ state }) => state !== 'met') },
      },
    });
  });

  it('is refused before the start', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ start: getTimestamp('09:16') });

    const { body } = await site.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ time_window: 'not_started' });
  });

  it('needs the checks of every type', async () => {
    const site = await createPermitFixtures();

    const permit = await site.createApprovedPermit({
      type: 'hot_work',
      additionalTypes: ['confined_space', 'work_at_height'],
    });

    expect(getStates(permit)).toEqual({
      time_window: 'met',
      height_check: 'missing',
      fitness: 'missing',
      attendant: 'missing',
      fire_watch: 'missing',
      gas_test: 'missing',
    });
  });

  it('is refused while the JHA is unsigned', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ jhaId: await site.createJha('draft') });

    const { body } = await site.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ jha: 'unsigned' });
  });

  it('is refused once a scaffold is overdue', async () => {
    const site = await createPermitFixtures();
    const scaffoldId = await site.createScaffold({ last_inspected_at: '2027-02-22T10:00+05:30' });
    const permit = await site.createApprovedPermit({ scaffoldIds: [scaffoldId] });
    site.setTime('10:00');

    const { body } = await site.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ scaffold: 'overdue' });
  });

  it('accepts hot work without a gas test when the approver waived it', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type: 'hot_work' }, { gasTestWaived: true });
    await site.requester.post(`/permits/${permit.id}/assign-standby`, {
      fireWatchId: site.crewMember.id,
    });

    expect((await site.activatePermit(permit)).body.status).toBe('active');
  });

  it('ignores a waiver for hot work in a confined space', async () => {
    const site = await createPermitFixtures();

    const permit = await site.createApprovedPermit(
      { type: 'hot_work', additionalTypes: ['confined_space'] },
      { gasTestWaived: true },
    );

    expect(getStates(permit).gas_test).toBe('missing');
  });
});

describe('gas tests', () => {
  it.each([
    ['confined_space', 'oxygenPercent', 19.4, 'failed'],
    ['confined_space', 'oxygenPercent', 19.5, 'met'],
    ['confined_space', 'oxygenPercent', 23.5, 'met'],
    ['confined_space', 'oxygenPercent', 23.6, 'failed'],
    ['confined_space', 'flammablesPercentLel', 9.9, 'met'],
    ['confined_space', 'flammablesPercentLel', 10, 'failed'],
    ['confined_space', 'hydrogenSulphidePpm', 10, 'failed'],
    ['confined_space', 'carbonMonoxidePpm', 25, 'failed'],
    ['hot_work', 'flammablesPercentLel', 0.9, 'met'],
    ['hot_work', 'flammablesPercentLel', 1, 'failed'],
    ['general', 'hydrogenSulphidePpm', 40, 'failed'],
  ])('for %s, %s of %d is %s', async (type, reading, value, expectedState) => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type });

    const { body } = await site.recordGasTest(permit, { [reading]: value });

    expect(getStates(body).gas_test).toBe(expectedState);
  });

  it('lapse two hours after their capture time', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type: 'confined_space' });

    const { body } = await site.recordGasTest(permit, { capturedAt: getTimestamp('07:15') });

    expect(getStates(body).gas_test).toBe('overdue');
  });

  it('are measured against limits that were tightened afterwards', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type: 'confined_space' });
    await site.recordGasTest(permit, { hydrogenSulphidePpm: 6 });

    await pool.execute(sql`
      UPDATE organizations SET gas_limits = gas_limits || '{"hydrogenSulphideMaxPpm": 5}'
      WHERE id = ${site.organization.orgId}
    `);

    expect(getStates(await site.getPermit(permit)).gas_test).toBe('failed');
  });

  it('let a failure win a tie', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit({ type: 'confined_space' });
    await site.recordGasTest(permit, { oxygenPercent: 17 });
    site.setTime('09:30');

    const { body } = await site.recordGasTest(permit, { capturedAt: getTimestamp('09:15') });

    expect(getStates(body).gas_test).toBe('failed');
  });
});

describe('height checks', () => {
  async function createFailedPermit() {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit(HEIGHT);
    await site.recordHeightCheck(permit, { failedLabel: 'harness' });
    site.setTime('09:30');
    return { site, permit };
  }

  it('block activation with one failed item', async () => {
    const { site, permit } = await createFailedPermit();

    const { body } = await site.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ height_check: 'failed' });
  });

  it('keep a failure in force after a later pass by the same user', async () => {
    const { site, permit } = await createFailedPermit();

    expect((await site.recordHeightCheck(permit)).body.heightCheckState).toBe('failed');
  });

  it('keep a failure in the history when a later pass by another user supersedes it', async () => {
    const { site, permit } = await createFailedPermit();

    const { body } = await site.recordHeightCheck(permit, {}, site.officer);

    expect(body).toMatchObject({
      heightCheckState: 'passed',
      heightChecks: [{ passed: true }, { passed: false }],
    });
  });

  it.each(['09:00', '09:15'])('ignore a delayed pass captured at %s', async (time) => {
    const { site, permit } = await createFailedPermit();

    const capturedAt = getTimestamp(time);
    const { body } = await site.recordHeightCheck(permit, { capturedAt }, site.officer);

    expect(body.heightCheckState).toBe('failed');
  });

  it.each([
    [['fit', 'fit'], 'met', 'passed'],
    [['fit', 'not_climbing'], 'met', 'passed'],
    [['fit'], 'missing', 'fitness_missing'],
    [['not_climbing', 'not_climbing'], 'missing', 'fitness_missing'],
    [['fit', 'unfit'], 'failed', 'failed'],
  ])('with declarations %j for two, leave fitness %s', async (values, state, checkState) => {
    const site = await createPermitFixtures();
    const crewIds = [site.crewMember.id, site.requester.id];
    const permit = await site.createApprovedPermit({ ...HEIGHT, crewIds });
    const declarations = values.map((fitness, index) => ({ userId: crewIds[index], fitness }));

    const { body } = await site.recordHeightCheck(permit, { declarations });

    expect([getStates(body).fitness, body.heightCheckState]).toEqual([state, checkState]);
  });

  it('name a crew member who was added after the check', async () => {
    const site = await createPermitFixtures();
    const { id, version } = await site.createActivePermit(HEIGHT);

    const crewIds = [site.crewMember.id, site.requester.id];
    const { body } = await site.supervisor.patch(`/permits/${id}`, { version, crewIds });

    expect(body.crewWithoutFitness).toMatchObject([{ id: site.requester.id }]);
  });

  it('are refused on a permit of another type', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit();

    expect((await site.recordHeightCheck(permit)).body.code).toBe('PERMIT_NOT_WORK_AT_HEIGHT');
  });
});

describe('warnings', () => {
  it('name the crew who are not clocked in', async () => {
    const site = await createPermitFixtures();
    const { id: siteId, lat, lng } = site.organization.site;
    await site.requester.post('/attendance/clock', { direction: 'in', siteId, lat, lng });

    const permit = await site.createActivePermit({
      crewIds: [site.crewMember.id, site.requester.id],
    });

    expect(permit.crewNotClockedIn).toMatchObject([{ id: site.crewMember.id }]);
  });

  it('list approved permits within 50 m at overlapping times', async () => {
    const site = await createPermitFixtures();
    await site.createApprovedPermit({ title: 'Nearby', lat: 10.0004 });
    await site.createApprovedPermit({ title: 'Too far', lat: 10.0005 });
    await site.createRequestedPermit({ title: 'Not approved' });
    await site.createApprovedPermit({ start: getTimestamp('16:00'), end: getTimestamp('18:00') });

    const permit = await site.createActivePermit();

    expect(permit.nearbyPermits).toMatchObject([{ title: 'Nearby', distanceM: 44 }]);
  });
});
