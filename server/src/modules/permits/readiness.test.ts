import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPermitFixtures, getTimestamp } from '../../../test/permit-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const HEIGHT = { type: 'work_at_height' };

const getStates = ({ readiness }) =>
  Object.fromEntries(readiness.map(({ kind, state }) => [kind, state]));

describe('activation', () => {
  it('is refused with the unmet items that the detail shows', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ type: 'hot_work' });

    expect(await fixture.activatePermit(permit)).toMatchObject({
      status: 422,
      body: {
        code: 'PERMIT_NOT_READY',
        details: { readiness: permit.readiness.filter(({ state }) => state !== 'met') },
      },
    });
  });

  it('is refused before the start', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ start: getTimestamp('09:16') });

    const { body } = await fixture.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ time_window: 'not_started' });
  });

  it('needs the checks of every type', async () => {
    const fixture = await createPermitFixtures();

    const permit = await fixture.createApprovedPermit({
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
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ jhaId: await fixture.createJha('draft') });

    const { body } = await fixture.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ jha: 'unsigned' });
  });

  it('is refused once a scaffold is overdue', async () => {
    const fixture = await createPermitFixtures();
    const scaffoldId = await fixture.createScaffold({
      last_inspected_at: '2027-02-22T10:00+05:30',
    });
    const permit = await fixture.createApprovedPermit({ scaffoldIds: [scaffoldId] });
    fixture.setTime('10:00');

    const { body } = await fixture.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ scaffold: 'overdue' });
  });

  it('accepts hot work without a gas test when the approver waived it', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit(
      { type: 'hot_work' },
      { gasTestWaived: true },
    );
    await fixture.requester.post(`/permits/${permit.id}/assign-standby`, {
      fireWatchId: fixture.crewMember.id,
    });

    expect((await fixture.activatePermit(permit)).body.status).toBe('active');
  });

  it('is refused once the fire watch has been disabled', async () => {
    const fixture = await createPermitFixtures();
    const fireWatch = await fixture.organization.createUser();
    const permit = await fixture.createApprovedPermit(
      { type: 'hot_work', fireWatchId: fireWatch.id },
      { gasTestWaived: true },
    );
    await pool.execute(sql`UPDATE users SET disabled = true WHERE id = ${fireWatch.id}`);

    const { body } = await fixture.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ fire_watch: 'missing' });
  });

  it('ignores a waiver for hot work in a confined space', async () => {
    const fixture = await createPermitFixtures();

    const permit = await fixture.createApprovedPermit(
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
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ type });

    const { body } = await fixture.recordGasTest(permit, { [reading]: value });

    expect(getStates(body).gas_test).toBe(expectedState);
  });

  it('lapse two hours after their capture time', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ type: 'confined_space' });

    const { body } = await fixture.recordGasTest(permit, { capturedAt: getTimestamp('07:15') });

    expect(getStates(body).gas_test).toBe('overdue');
  });

  it('are measured against limits that were tightened afterwards', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ type: 'confined_space' });
    await fixture.recordGasTest(permit, { hydrogenSulphidePpm: 6 });

    await pool.execute(sql`
      UPDATE organizations SET gas_limits = gas_limits || '{"hydrogenSulphideMaxPpm": 5}'
      WHERE id = ${fixture.organization.orgId}
    `);

    expect(getStates(await fixture.getPermit(permit)).gas_test).toBe('failed');
  });

  it('let a failure win a tie', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit({ type: 'confined_space' });
    await fixture.recordGasTest(permit, { oxygenPercent: 17 });
    fixture.setTime('09:30');

    const { body } = await fixture.recordGasTest(permit, { capturedAt: getTimestamp('09:15') });

    expect(getStates(body).gas_test).toBe('failed');
  });
});

describe('height checks', () => {
  async function createFailedPermit() {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit(HEIGHT);
    await fixture.recordHeightCheck(permit, { failedLabel: 'harness' });
    fixture.setTime('09:30');
    return { fixture, permit };
  }

  it('block activation with one failed item', async () => {
    const { fixture, permit } = await createFailedPermit();

    const { body } = await fixture.activatePermit(permit);

    expect(getStates(body.details)).toEqual({ height_check: 'failed' });
  });

  it('keep a failure in force after a later pass by the same user', async () => {
    const { fixture, permit } = await createFailedPermit();

    expect((await fixture.recordHeightCheck(permit)).body.heightCheckState).toBe('failed');
  });

  it('keep a failure in the history when a later pass by another user supersedes it', async () => {
    const { fixture, permit } = await createFailedPermit();

    const { body } = await fixture.recordHeightCheck(permit, {}, fixture.officer);

    expect(body).toMatchObject({
      heightCheckState: 'passed',
      heightChecks: [{ passed: true }, { passed: false }],
    });
  });

  it.each(['09:00', '09:15'])('ignore a delayed pass captured at %s', async (time) => {
    const { fixture, permit } = await createFailedPermit();

    const capturedAt = getTimestamp(time);
    const { body } = await fixture.recordHeightCheck(permit, { capturedAt }, fixture.officer);

    expect(body.heightCheckState).toBe('failed');
  });

  it.each([
    [['fit', 'fit'], 'met', 'passed'],
    [['fit', 'not_climbing'], 'met', 'passed'],
    [['fit'], 'missing', 'fitness_missing'],
    [['not_climbing', 'not_climbing'], 'missing', 'fitness_missing'],
    [['fit', 'unfit'], 'failed', 'failed'],
  ])('with declarations %j for two, leave fitness %s', async (values, state, checkState) => {
    const fixture = await createPermitFixtures();
    const crewIds = [fixture.crewMember.id, fixture.requester.id];
    const permit = await fixture.createApprovedPermit({ ...HEIGHT, crewIds });
    const declarations = values.map((fitness, index) => ({ userId: crewIds[index], fitness }));

    const { body } = await fixture.recordHeightCheck(permit, { declarations });

    expect([getStates(body).fitness, body.heightCheckState]).toEqual([state, checkState]);
  });

  it('name a crew member who was added after the check', async () => {
    const fixture = await createPermitFixtures();
    const { id, version } = await fixture.createActivePermit(HEIGHT);

    const crewIds = [fixture.crewMember.id, fixture.requester.id];
    const { body } = await fixture.supervisor.patch(`/permits/${id}`, { version, crewIds });

    expect(body.crewWithoutFitness).toMatchObject([{ id: fixture.requester.id }]);
  });

  it('are refused on a permit of another type', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit();

    expect((await fixture.recordHeightCheck(permit)).body.code).toBe('PERMIT_NOT_WORK_AT_HEIGHT');
  });
});

describe('warnings', () => {
  it('name the crew who are not clocked in', async () => {
    const fixture = await createPermitFixtures();
    const { id: siteId, lat, lng } = fixture.organization.site;
    await fixture.requester.post('/attendance/clock', { direction: 'in', siteId, lat, lng });

    const permit = await fixture.createActivePermit({
      crewIds: [fixture.crewMember.id, fixture.requester.id],
    });

    expect(permit.crewNotClockedIn).toMatchObject([{ id: fixture.crewMember.id }]);
  });

  it('list approved permits within 50 m at overlapping times', async () => {
    const fixture = await createPermitFixtures();
    await fixture.createApprovedPermit({ title: 'Nearby', lat: 10.0004 });
    await fixture.createApprovedPermit({ title: 'Too far', lat: 10.0005 });
    await fixture.createRequestedPermit({ title: 'Not approved' });
    await fixture.createApprovedPermit({
      start: getTimestamp('16:00'),
      end: getTimestamp('18:00'),
    });

    const permit = await fixture.createActivePermit();

    expect(permit.nearbyPermits).toMatchObject([{ title: 'Nearby', distanceM: 44 }]);
  });
});
