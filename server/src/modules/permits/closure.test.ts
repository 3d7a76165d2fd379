import { describe, expect, it } from 'vitest';
import {
  CLOSURE_CONFIRMATION,
  createPermitFixtures,
  getTimestamp,
} from '../../../test/permit-fixtures.ts';
import { permitJobs } from './jobs.ts';

async function runJobsTwiceAt(fixture, time) {
  fixture.setTime(time);
  for (const job of [...permitJobs, ...permitJobs]) await fixture.organization.runJob(job);
}

async function listMatchingTitles(fixture, user, pattern) {
  return (await fixture.listTitles(user)).filter((title) => pattern.test(title));
}

describe('the end of a permit', () => {
  it('reads as closed and awaiting confirmation with the jobs stopped', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    fixture.setTime('16:00');

    expect(await fixture.getPermit(permit)).toMatchObject({
      status: 'closed',
      closureReason: 'expired',
      closedAt: getTimestamp('16:00'),
      awaitingClosureConfirmation: true,
    });
  });

  it('reads the same after the jobs have run', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    await fixture.suspendPermit(permit);
    fixture.setTime('16:05');
    const { auditEvents, ...derivedPermit } = await fixture.getPermit(permit);

    await runJobsTwiceAt(fixture, '16:05');

    expect(await fixture.getPermit(permit)).toEqual({
      ...derivedPermit,
      auditEvents: [...auditEvents, expect.objectContaining({ action: 'expired', actor: null })],
    });
  });

  it('needs no confirmation when it was never activated', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit();
    fixture.setTime('16:00');

    expect((await fixture.getPermit(permit)).awaitingClosureConfirmation).toBe(false);
  });

  it('can be confirmed with the jobs stopped', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();
    fixture.setTime('16:20');

    const path = `/permits/${permit.id}/confirm-closure`;
    const { body } = await fixture.crewMember.post(path, CLOSURE_CONFIRMATION);

    expect(body).toMatchObject({
      closureReason: 'expired',
      awaitingClosureConfirmation: false,
      closureConfirmer: { id: fixture.crewMember.id },
    });
  });

  it('is confirmed as part of closing early', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();

    const { body } = await fixture.requester.post(
      `/permits/${permit.id}/close`,
      CLOSURE_CONFIRMATION,
    );

    expect(body).toMatchObject({ closureReason: 'completed', awaitingClosureConfirmation: false });
  });
});

describe('permit jobs', () => {
  it.each([
    ['15:29', []],
    ['15:30', ['PTW-0001 ends at 16:00']],
    ['16:00', ['PTW-0001 has ended']],
  ])('at %s, tell the crew %j about the end', async (time, expectedTitles) => {
    const fixture = await createPermitFixtures();
    await fixture.createActivePermit();

    await runJobsTwiceAt(fixture, time);

    expect(await listMatchingTitles(fixture, fixture.crewMember, /end/)).toEqual(expectedTitles);
  });

  it.each([
    ['10:59', []],
    ['11:00', ['Gas test due on PTW-0001']],
  ])('at %s, tell the crew %j about a gas test from 09:15', async (time, expectedTitles) => {
    const fixture = await createPermitFixtures();
    await fixture.createActivePermit({ type: 'hot_work' });

    await runJobsTwiceAt(fixture, time);

    expect(await listMatchingTitles(fixture, fixture.crewMember, /Gas/)).toEqual(expectedTitles);
  });

  it('send no warning while the module is off', async () => {
    const fixture = await createPermitFixtures();
    const columns = { last_inspected_at: '2027-02-22T12:00+05:30' };
    await fixture.createActivePermit({ scaffoldIds: [await fixture.createScaffold(columns)] });
    await fixture.organization.disableModule('permits');

    await runJobsTwiceAt(fixture, '10:00');

    expect(await listMatchingTitles(fixture, fixture.crewMember, /Scaffold/)).toEqual([]);
  });

  it('warn the crew once of a scaffold inspection that falls due', async () => {
    const fixture = await createPermitFixtures();
    const columns = { tag: 'SC-009', last_inspected_at: '2027-02-22T12:00+05:30' };
    await fixture.createActivePermit({ scaffoldIds: [await fixture.createScaffold(columns)] });

    await runJobsTwiceAt(fixture, '10:00');

    expect(await listMatchingTitles(fixture, fixture.crewMember, /Scaffold/)).toEqual([
      'Scaffold SC-009 is due for inspection',
    ]);
  });
});
