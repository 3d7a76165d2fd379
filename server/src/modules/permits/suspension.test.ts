import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import {
  createPermitFixtures,
  getTimestamp,
  requireSuccess,
} from '../../../test/permit-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const SUSPENDED_TITLE = 'Stop work: PTW-0001 is suspended';

describe('suspending a permit', () => {
  it('keeps the status, stores the reason and notifies the others', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();

    const { body } = await site.suspendPermit(permit);

    expect(body).toMatchObject({
      status: 'active',
      suspendedAt: getTimestamp('09:15'),
      suspensionReason: 'Smell of gas',
      suspender: { id: site.crewMember.id },
    });
    expect(await site.listTitles(site.requester)).toContain(SUSPENDED_TITLE);
  });

  it('follows a failed gas test', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'confined_space' });

    const { body } = await site.recordGasTest(permit, { hydrogenSulphidePpm: 14 });

    expect(body.suspensionCause).toBe('gas_test');
  });

  it('follows a failed height check', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'work_at_height' });

    const { body } = await site.recordHeightCheck(permit, { failedLabel: 'weather' });

    expect(body.suspensionCause).toBe('height_check');
  });

  it('follows a red tag on its scaffold', async () => {
    const site = await createPermitFixtures();
    const scaffoldId = await site.createScaffold();
    const permit = await site.createActivePermit({ scaffoldIds: [scaffoldId] });

    await site.tagScaffoldRed(scaffoldId);

    expect((await site.getPermit(permit)).suspensionCause).toBe('scaffold');
    expect(await site.listTitles(site.crewMember)).toContain(SUSPENDED_TITLE);
  });

  it("follows an edit of its JHA's steps", async () => {
    const site = await createPermitFixtures();
    const jhaId = await site.createJha();
    const permit = await site.createActivePermit({ jhaId });
    const step = { text: 'Lift', hazard: 'Load', control: 'Tag line', controlLevel: 'engineering' };

    await requireSuccess(
      site.requester.patch(`/jhas/${jhaId}`, {
        version: 1,
        steps: [{ ...step, riskBefore: null, riskAfter: null }],
      }),
    );

    expect((await site.getPermit(permit)).suspensionCause).toBe('jha');
  });
});

describe('a suspension by a person', () => {
  it('keeps its reason when a muster suspends the site', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);
    site.setTime('09:30');

    const muster = { siteId: permit.siteId, kind: 'drill', suspendPermits: true };
    await requireSuccess(site.supervisor.post('/musters', muster));

    expect((await site.getPermit(permit)).suspensionReason).toBe('Smell of gas');
  });

  it('replaces a later automatic suspension when it arrives late', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'confined_space' });
    site.setTime('09:30');
    await site.recordGasTest(permit, { hydrogenSulphidePpm: 14 });

    const { body } = await site.suspendPermit(permit, { capturedAt: getTimestamp('09:20') });

    expect(body.suspensionReason).toBe('Smell of gas');
  });
});

describe('an active work-at-height permit', () => {
  async function createHeightPermit() {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'work_at_height' });
    const amendPermit = (fields) =>
      site.supervisor.patch(`/permits/${permit.id}`, { version: permit.version, ...fields });
    site.setTime('09:30');
    return { site, permit, amendPermit };
  }

  it('is suspended when a user without a fitness declaration joins the crew', async () => {
    const { site, amendPermit } = await createHeightPermit();

    const { body } = await amendPermit({ crewIds: [site.crewMember.id, site.requester.id] });

    expect(body).toMatchObject({ suspensionCause: 'height_check' });
    expect(await site.listTitles(site.crewMember)).toContain(SUSPENDED_TITLE);
  });

  it('is suspended by a check that omits a crew member', async () => {
    const { site, permit } = await createHeightPermit();

    const { body } = await site.recordHeightCheck(permit, { declarations: [] });

    expect(body.suspensionCause).toBe('height_check');
  });

  it('is not suspended by an extension', async () => {
    const { amendPermit } = await createHeightPermit();

    const { body } = await amendPermit({ end: getTimestamp('18:00') });

    expect(body.suspendedAt).toBeNull();
  });

  it("keeps a failure whose recorder passes it after another user's failure", async () => {
    const { site, permit } = await createHeightPermit();
    await site.recordHeightCheck(permit, { failedLabel: 'anchor' });
    site.setTime('09:40');
    await site.recordHeightCheck(permit, { failedLabel: 'anchor' }, site.officer);
    site.setTime('09:50');

    const { body } = await site.recordHeightCheck(permit);

    expect(body.heightCheckState).toBe('failed');
  });

  it('keeps a failure that the user declared unfit tries to supersede', async () => {
    const { site, permit } = await createHeightPermit();
    const declarations = [{ userId: site.crewMember.id, fitness: 'unfit' }];
    await site.recordHeightCheck(permit, { declarations }, site.officer);
    site.setTime('09:40');

    const { body } = await site.recordHeightCheck(permit, {}, site.crewMember);

    expect(body.heightCheckState).toBe('failed');
  });
});

describe('resuming a permit', () => {
  it('clears the suspension and notifies the crew', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);

    const { body } = await site.resumePermit(permit, site.officer);

    expect(body).toMatchObject({ suspendedAt: null, suspensionReason: null });
    expect(await site.listTitles(site.crewMember)).toContain('PTW-0001 was resumed');
  });

  it('repeats the checks', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'confined_space' });
    await site.suspendPermit(permit);
    site.setTime('11:15');

    const { body } = await site.resumePermit(permit);

    expect(body.details.readiness).toMatchObject([{ kind: 'gas_test', state: 'overdue' }]);
  });
});

describe('a delayed report', () => {
  async function createPermitResumedAtTen() {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit({ type: 'confined_space' });
    await site.suspendPermit(permit);
    site.setTime('10:00');
    await site.resumePermit(permit);
    site.setTime('10:30');
    return { site, permit };
  }

  it('of a suspension that precedes the resumption is recorded without effect', async () => {
    const { site, permit } = await createPermitResumedAtTen();

    const { body } = await site.suspendPermit(permit, { capturedAt: getTimestamp('09:59') });

    expect(body.suspendedAt).toBeNull();
    expect(body.auditEvents.at(-1).action).toBe('suspensionSuperseded');
  });

  it('of a suspension wins a tie with the resumption', async () => {
    const { site, permit } = await createPermitResumedAtTen();

    const { body } = await site.suspendPermit(permit, { capturedAt: getTimestamp('10:00') });

    expect(body.suspendedAt).toBe(getTimestamp('10:00'));
  });

  it('of a failed gas test suspends while no later test exists', async () => {
    const { site, permit } = await createPermitResumedAtTen();

    const capturedAt = getTimestamp('09:45');
    const { body } = await site.recordGasTest(permit, { oxygenPercent: 17, capturedAt });

    expect(body.suspensionCause).toBe('gas_test');
  });

  it('of a failed gas test does not override a later pass', async () => {
    const { site, permit } = await createPermitResumedAtTen();
    await site.recordGasTest(permit);

    const capturedAt = getTimestamp('10:15');
    const { body } = await site.recordGasTest(permit, { oxygenPercent: 17, capturedAt });

    expect(body.suspendedAt).toBeNull();
  });

  it('joins the history of a permit that has since closed', async () => {
    const { site, permit } = await createPermitResumedAtTen();
    site.setTime('17:00');

    const { body } = await site.recordGasTest(permit, { capturedAt: getTimestamp('15:00') });

    expect(body.gasTests[0]).toMatchObject({ recordedOffline: true });
  });
});

describe('activation against a concurrent red tag', () => {
  async function createScaffoldPermit(site) {
    const scaffoldId = await site.createScaffold();
    return { scaffoldId, permit: await site.createApprovedPermit({ scaffoldIds: [scaffoldId] }) };
  }

  /** Waits until `count` sessions wait, directly or through one other session, on `pid`. */
  function waitForBlockedSessions(pid, count) {
    return vi.waitFor(
      async () => {
        const rows = await pool.queryRows(sql`
          WITH blocked AS (SELECT pid FROM pg_stat_activity WHERE ${pid} = ANY (pg_blocking_pids(pid)))
          SELECT pid FROM pg_stat_activity
          WHERE pg_blocking_pids(pid) && (ARRAY(SELECT pid FROM blocked) || ${pid}::integer)
        `);
        expect(rows).toHaveLength(count);
      },
      { timeout: 30_000 },
    );
  }

  it('is suspended by a red tag that arrives while it is in progress', async () => {
    const site = await createPermitFixtures();
    const { scaffoldId, permit } = await createScaffoldPermit(site);

    const requests = await pool.runTransaction(async (database) => {
      const { pid } = await database.queryRow(sql`
        SELECT pg_backend_pid() AS pid FROM permits WHERE id = ${permit.id} FOR UPDATE
      `);
      const activation = site.activatePermit(permit);
      await waitForBlockedSessions(pid, 1);
      const redTag = site.tagScaffoldRed(scaffoldId);
      await waitForBlockedSessions(pid, 2);
      return [activation, redTag];
    });
    await Promise.all(requests.map(requireSuccess));

    expect((await site.getPermit(permit)).suspensionCause).toBe('scaffold');
  });

  it('never leaves work running, in either order', async () => {
    const site = await createPermitFixtures();

    for (let round = 0; round < 20; round++) {
      const { scaffoldId, permit } = await createScaffoldPermit(site);
      const senders = [
        () => site.activatePermit(permit),
        () => requireSuccess(site.tagScaffoldRed(scaffoldId)),
      ];
      await Promise.all((round % 2 ? senders : senders.toReversed()).map((send) => send()));

      const { status, suspensionCause } = await site.getPermit(permit);
      expect([
        ['approved', null],
        ['active', 'scaffold'],
      ]).toContainEqual([status, suspensionCause]);
    }
  });
});
