import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { waitForBlockedSessions } from '../../../test/locks.ts';
import {
  createPermitFixtures,
  getTimestamp,
  requireSuccess,
} from '../../../test/permit-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const SUSPENDED_TITLE = 'Stop work: PTW-0001 is suspended';

describe('suspending a permit', () => {
  it('keeps the status, stores the reason and notifies the others', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();

    const { body } = await fixture.suspendPermit(permit);

    expect(body).toMatchObject({
      status: 'active',
      suspendedAt: getTimestamp('09:15'),
      suspensionReason: 'Smell of gas',
      suspender: { id: fixture.crewMember.id },
    });
    expect(await fixture.listTitles(fixture.requester)).toContain(SUSPENDED_TITLE);
  });

  it('follows a failed gas test', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'confined_space' });

    const { body } = await fixture.recordGasTest(permit, { hydrogenSulphidePpm: 14 });

    expect(body.suspensionCause).toBe('gas_test');
  });

  it('follows a failed height check', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'work_at_height' });

    const { body } = await fixture.recordHeightCheck(permit, { failedLabel: 'weather' });

    expect(body.suspensionCause).toBe('height_check');
  });

  it('follows a red tag on its scaffold', async () => {
    const fixture = await createPermitFixtures();
    const scaffoldId = await fixture.createScaffold();
    const permit = await fixture.createActivePermit({ scaffoldIds: [scaffoldId] });

    await fixture.tagScaffoldRed(scaffoldId);

    expect((await fixture.getPermit(permit)).suspensionCause).toBe('scaffold');
    expect(await fixture.listTitles(fixture.crewMember)).toContain(SUSPENDED_TITLE);
  });

  it("follows an edit of its JHA's steps", async () => {
    const fixture = await createPermitFixtures();
    const jhaId = await fixture.createJha();
    const permit = await fixture.createActivePermit({ jhaId });
    const step = { text: 'Lift', hazard: 'Load', control: 'Tag line', controlLevel: 'engineering' };

    await requireSuccess(
      fixture.requester.patch(`/jhas/${jhaId}`, {
        version: 1,
        steps: [{ ...step, riskBefore: null, riskAfter: null }],
      }),
    );

    expect((await fixture.getPermit(permit)).suspensionCause).toBe('jha');
  });
});

describe('a suspension by a person', () => {
  it('keeps its reason when a muster suspends the site', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    await fixture.suspendPermit(permit);
    fixture.setTime('09:30');

    const muster = { siteId: permit.siteId, kind: 'drill', suspendPermits: true };
    await requireSuccess(fixture.supervisor.post('/musters', muster));

    expect((await fixture.getPermit(permit)).suspensionReason).toBe('Smell of gas');
  });

  it('replaces a later automatic suspension when it arrives late', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'confined_space' });
    fixture.setTime('09:30');
    await fixture.recordGasTest(permit, { hydrogenSulphidePpm: 14 });

    const { body } = await fixture.suspendPermit(permit, { capturedAt: getTimestamp('09:20') });

    expect(body.suspensionReason).toBe('Smell of gas');
  });
});

describe('an active work-at-height permit', () => {
  async function createHeightPermit() {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'work_at_height' });
    const amendPermit = (fields) =>
      fixture.supervisor.patch(`/permits/${permit.id}`, { version: permit.version, ...fields });
    fixture.setTime('09:30');
    return { fixture, permit, amendPermit };
  }

  it('is suspended when a user without a fitness declaration joins the crew', async () => {
    const { fixture, amendPermit } = await createHeightPermit();

    const { body } = await amendPermit({ crewIds: [fixture.crewMember.id, fixture.requester.id] });

    expect(body).toMatchObject({ suspensionCause: 'height_check' });
    expect(await fixture.listTitles(fixture.crewMember)).toContain(SUSPENDED_TITLE);
  });

  it('is suspended by a check that omits a crew member', async () => {
    const { fixture, permit } = await createHeightPermit();

    const { body } = await fixture.recordHeightCheck(permit, { declarations: [] });

    expect(body.suspensionCause).toBe('height_check');
  });

  it('is not suspended by an extension', async () => {
    const { amendPermit } = await createHeightPermit();

    const { body } = await amendPermit({ end: getTimestamp('18:00') });

    expect(body.suspendedAt).toBeNull();
  });

  it("keeps a failure whose recorder passes it after another user's failure", async () => {
    const { fixture, permit } = await createHeightPermit();
    await fixture.recordHeightCheck(permit, { failedLabel: 'anchor' });
    fixture.setTime('09:40');
    await fixture.recordHeightCheck(permit, { failedLabel: 'anchor' }, fixture.officer);
    fixture.setTime('09:50');

    const { body } = await fixture.recordHeightCheck(permit);

    expect(body.heightCheckState).toBe('failed');
  });

  it('keeps a failure that the user declared unfit tries to supersede', async () => {
    const { fixture, permit } = await createHeightPermit();
    const declarations = [{ userId: fixture.crewMember.id, fitness: 'unfit' }];
    await fixture.recordHeightCheck(permit, { declarations }, fixture.officer);
    fixture.setTime('09:40');

    const { body } = await fixture.recordHeightCheck(permit, {}, fixture.crewMember);

    expect(body.heightCheckState).toBe('failed');
  });
});

describe('resuming a permit', () => {
  it('clears the suspension and notifies the crew', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    await fixture.suspendPermit(permit);

    const { body } = await fixture.resumePermit(permit, fixture.officer);

    expect(body).toMatchObject({ suspendedAt: null, suspensionReason: null });
    expect(await fixture.listTitles(fixture.crewMember)).toContain('PTW-0001 was resumed');
  });

  it('repeats the checks', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'confined_space' });
    await fixture.suspendPermit(permit);
    fixture.setTime('11:15');

    const { body } = await fixture.resumePermit(permit);

    expect(body.details.readiness).toMatchObject([{ kind: 'gas_test', state: 'overdue' }]);
  });
});

describe('a delayed report', () => {
  async function createPermitResumedAtTen() {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit({ type: 'confined_space' });
    await fixture.suspendPermit(permit);
    fixture.setTime('10:00');
    await fixture.resumePermit(permit);
    fixture.setTime('10:30');
    return { fixture, permit };
  }

  it('of a suspension that precedes the resumption is recorded without effect', async () => {
    const { fixture, permit } = await createPermitResumedAtTen();

    const { body } = await fixture.suspendPermit(permit, { capturedAt: getTimestamp('09:59') });

    expect(body.suspendedAt).toBeNull();
    expect(body.auditEvents.at(-1).action).toBe('suspensionSuperseded');
  });

  it('of a suspension wins a tie with the resumption', async () => {
    const { fixture, permit } = await createPermitResumedAtTen();

    const { body } = await fixture.suspendPermit(permit, { capturedAt: getTimestamp('10:00') });

    expect(body.suspendedAt).toBe(getTimestamp('10:00'));
  });

  it('of a failed gas test suspends while no later test exists', async () => {
    const { fixture, permit } = await createPermitResumedAtTen();

    const capturedAt = getTimestamp('09:45');
    const { body } = await fixture.recordGasTest(permit, { oxygenPercent: 17, capturedAt });

    expect(body.suspensionCause).toBe('gas_test');
  });

  it('of a failed gas test does not override a later pass', async () => {
    const { fixture, permit } = await createPermitResumedAtTen();
    await fixture.recordGasTest(permit);

    const capturedAt = getTimestamp('10:15');
    const { body } = await fixture.recordGasTest(permit, { oxygenPercent: 17, capturedAt });

    expect(body.suspendedAt).toBeNull();
  });

  it('joins the history of a permit that has since closed', async () => {
    const { fixture, permit } = await createPermitResumedAtTen();
    fixture.setTime('17:00');

    const { body } = await fixture.recordGasTest(permit, { capturedAt: getTimestamp('15:00') });

    expect(body.gasTests[0]).toMatchObject({ recordedOffline: true });
  });
});

describe('activation against a concurrent red tag', () => {
  async function createScaffoldPermit(fixture) {
    const scaffoldId = await fixture.createScaffold();
    return {
      scaffoldId,
      permit: await fixture.createApprovedPermit({ scaffoldIds: [scaffoldId] }),
    };
  }

  it('is suspended by a red tag that arrives while it is in progress', async () => {
    const fixture = await createPermitFixtures();
    const { scaffoldId, permit } = await createScaffoldPermit(fixture);

    const requests = await pool.runTransaction(async (database) => {
      await database.execute(sql`SELECT FROM permits WHERE id = ${permit.id} FOR UPDATE`);
      const activation = fixture.activatePermit(permit);
      await waitForBlockedSessions(database, 1);
      const redTag = fixture.tagScaffoldRed(scaffoldId);
      await waitForBlockedSessions(database, 2);
      return [activation, redTag];
    });
    await Promise.all(requests.map(requireSuccess));

    expect((await fixture.getPermit(permit)).suspensionCause).toBe('scaffold');
  });

  it('never leaves work running, in either order', async () => {
    const fixture = await createPermitFixtures();

    for (let round = 0; round < 20; round++) {
      const { scaffoldId, permit } = await createScaffoldPermit(fixture);
      const senders = [
        () => fixture.activatePermit(permit),
        () => requireSuccess(fixture.tagScaffoldRed(scaffoldId)),
      ];
      await Promise.all((round % 2 ? senders : senders.toReversed()).map((send) => send()));

      const { status, suspensionCause } = await fixture.getPermit(permit);
      expect([
        ['approved', null],
        ['active', 'scaffold'],
      ]).toContainEqual([status, suspensionCause]);
    }
  });
});
