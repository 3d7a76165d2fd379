import { describe, expect, it } from 'vitest';
import {
  CLOSURE_CONFIRMATION,
  createPermitFixtures,
  getTimestamp,
} from '../../../test/permit-fixtures.ts';
import { permitJobs } from './jobs.ts';

async function runJobsTwiceAt(site, time) {
  site.setTime(time);
  for (const job of [...permitJobs, ...permitJobs]) await site.organization.runJob(job);
}

async function listMatchingTitles(site, user, pattern) {
  return (await site.listTitles(user)).filter((title) => pattern.test(title));
}

describe('the end of a permit', () => {
  it('reads as closed and awaiting confirmation with the jobs stopped', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    site.setTime('16:00');

    expect(await site.getPermit(permit)).toMatchObject({
      status: 'closed',
      closureReason: 'expired',
      closedAt: getTimestamp('16:00'),
      awaitingClosureConfirmation: true,
    });
  });

  it('reads the same after the jobs have run', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);
    site.setTime('16:05');
    const { auditEvents, ...derivedPermit } = await site.getPermit(permit);

    await runJobsTwiceAt(site, '16:05');

    expect(await site.getPermit(permit)).toEqual({
      ...derivedPermit,
      auditEvents: [...auditEvents, expect.objectContaining({ action: 'expired', actor: null })],
    });
  });

  it('needs no confirmation when it was never activated', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createApprovedPermit();
    site.setTime('16:00');

    expect((await site.getPermit(permit)).awaitingClosureConfirmation).toBe(false);
  });

  it('can be confirmed with the jobs stopped', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    site.setTime('16:20');

    const path = `/permits/${permit.id}/confirm-closure`;
    const { body } = await site.crewMember.post(path, CLOSURE_CONFIRMATION);

    expect(body).toMatchObject({
      closureReason: 'expired',
      awaitingClosureConfirmation: false,
      closureConfirmer: { id: site.crewMember.id },
    });
  });

  it('is confirmed as part of closing early', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();

    const { body } = await site.requester.post(`/permits/${permit.id}/close`, CLOSURE_CONFIRMATION);

    expect(body).toMatchObject({ closureReason: 'completed', awaitingClosureConfirmation: false });
  });
});

describe('permit jobs', () => {
  it.each([
    ['15:29', []],
    ['15:30', ['PTW-0001 ends at 16:00']],
    ['16:00', ['PTW-0001 has ended']],
  ])('at %s, tell the crew %j about the end', async (time, expectedTitles) => {
    const site = await createPermitFixtures();
    await site.createActivePermit();

    await runJobsTwiceAt(site, time);

    expect(await listMatchingTitles(site, site.crewMember, /end/)).toEqual(expectedTitles);
  });

  it.each([
    ['10:59', []],
    ['11:00', ['Gas test due on PTW-0001']],
  ])('at %s, tell the crew %j about a gas test from 09:15', async (time, expectedTitles) => {
    const site = await createPermitFixtures();
    await site.createActivePermit({ type: 'hot_work' });

    await runJobsTwiceAt(site, time);

    expect(await listMatchingTitles(site, site.crewMember, /Gas/)).toEqual(expectedTitles);
  });

  it('warn the crew once of a scaffold inspection that falls due', async () => {
    const site = await createPermitFixtures();
    const columns = { tag: 'SC-009', last_inspected_at: '2027-02-22T12:00+05:30' };
    await site.createActivePermit({ scaffoldIds: [await site.createScaffold(columns)] });

    await runJobsTwiceAt(site, '10:00');

    expect(await listMatchingTitles(site, site.crewMember, /Scaffold/)).toEqual([
      'Scaffold SC-009 is due for inspection',
    ]);
  });
});
