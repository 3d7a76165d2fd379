import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMusterFixtures, getStatuses } from '../../../test/muster-fixtures.ts';
import { getTimestamp } from '../../../test/permit-fixtures.ts';
import { lateClockInJob } from './jobs.ts';

/** A muster that started at 09:15 with Ravi on its list. The time is 09:30. */
async function createRunningMuster() {
  const site = await createMusterFixtures();
  const muster = await site.createRunningMuster();
  site.setTime('09:30');
  return { site, muster };
}

describe('a self-report', () => {
  it('is shown apart from a confirmation, and gives no all-clear', async () => {
    const { site, muster } = await createRunningMuster();

    await muster.reportSafe(site.requester);

    expect(await muster.get()).toMatchObject({
      selfReportedCount: 1,
      confirmedCount: 0,
      allClearAt: null,
    });
  });

  it('adds a site member who was not on the list', async () => {
    const { site, muster } = await createRunningMuster();

    await muster.reportSafe(site.crewMember);

    expect(getStatuses(await muster.get())).toEqual({ Ravi: 'missing', Lucia: 'self_reported' });
  });

  it('does not override a later mark of missing', async () => {
    const { site, muster } = await createRunningMuster();
    await muster.checkIn(site.requester, 'missing');

    const { body } = await muster.reportSafe(site.requester, { capturedAt: getTimestamp('09:20') });

    expect(body.ownEntry.status).toBe('missing');
  });
});

describe('a check-in', () => {
  it('is refused to a worker', async () => {
    const { site, muster } = await createRunningMuster();

    expect((await muster.checkIn(site.requester, 'safe', {}, site.crewMember)).status).toBe(403);
  });

  it('is accepted from several phones at once', async () => {
    const { site, muster } = await createRunningMuster();

    await Promise.all([
      muster.checkIn(site.requester, 'safe'),
      muster.checkIn(site.crewMember, 'safe'),
      muster.checkIn(site.crewMember, 'safe', {}, site.officer),
      muster.reportSafe(site.crewMember),
    ]);

    expect(getStatuses(await muster.get())).toEqual({ Ravi: 'confirmed', Lucia: 'confirmed' });
  });

  it.each([
    ['missing', '09:25', 'safe', '09:20', 'missing'],
    ['missing', '09:20', 'safe', '09:25', 'confirmed'],
    ['safe', '09:25', 'missing', '09:20', 'confirmed'],
    ['missing', '09:20', 'safe', '09:20', 'missing'],
    ['safe', '09:20', 'missing', '09:20', 'missing'],
  ])(
    'of %s at %s, followed by %s at %s, leaves %s',
    async (firstStatus, firstTime, secondStatus, secondTime, expectedStatus) => {
      const { site, muster } = await createRunningMuster();
      await muster.checkIn(site.requester, firstStatus, { capturedAt: getTimestamp(firstTime) });

      await muster.checkIn(site.requester, secondStatus, { capturedAt: getTimestamp(secondTime) });

      expect(getStatuses(await muster.get()).Ravi).toBe(expectedStatus);
    },
  );

  it('is refused for someone who is neither listed nor at the site', async () => {
    const { muster } = await createRunningMuster();

    expect((await muster.checkIn({ id: randomUUID() }, 'safe')).body.code).toBe('USER_NOT_AT_SITE');
  });

  it.each([
    ['09:25', 200],
    ['09:35', 409],
  ])('captured at %s and sent after an end at 09:30 answers %i', async (time, expectedStatus) => {
    const { site, muster } = await createRunningMuster();
    await muster.end({ acknowledgedUnaccountedCount: 1, comment: 'No signal at gate 2' });
    site.setTime('09:40');

    const response = await muster.checkIn(site.requester, 'safe', {
      capturedAt: getTimestamp(time),
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the all-clear', () => {
  async function createClearedMuster() {
    const { site, muster } = await createRunningMuster();
    await muster.checkIn(site.requester, 'safe');
    site.setTime('09:35');
    return { site, muster };
  }

  it('is not given for an empty list', async () => {
    const site = await createMusterFixtures();
    await site.sendClockEvent(site.requester, 'out');
    site.setTime('09:20');

    expect((await site.startMuster()).body).toMatchObject({ totalCount: 0, allClearAt: null });
  });

  it('is not given when the last missing person clocks out', async () => {
    const { site, muster } = await createRunningMuster();

    await site.sendClockEvent(site.requester, 'out');

    expect(await muster.get()).toMatchObject({ missingCount: 1, allClearAt: null });
  });

  it('is revoked by a late clock-in', async () => {
    const { site, muster } = await createClearedMuster();

    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('06:00') });

    expect(await muster.get()).toMatchObject({
      allClearAt: null,
      entries: [{ displayName: 'Lucia', source: 'late_clock_in', status: 'missing' }, {}],
    });
  });

  it('is revoked by an offline clock-in that arrives after the end', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.end();
    site.setTime('10:00');

    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('06:00') });

    expect(await muster.get()).toMatchObject({ missingCount: 1, allClearAt: null });
  });

  it('is revoked by a clock-in made just before the end that arrives just after it', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.end();
    site.setTime('09:36');

    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('09:34') });

    expect((await muster.get()).allClearAt).toBeNull();
  });

  it('is revoked when an offline clock-in arrives for someone confirmed off site', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.checkIn(site.crewMember, 'off_site');
    site.setTime('09:40');

    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('06:00') });

    expect(getStatuses(await muster.get()).Lucia).toBe('missing');
  });

  it('survives the confirmation that a clocked-in user is off site', async () => {
    const { site, muster } = await createClearedMuster();
    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('06:00') });
    site.setTime('09:40');

    const { body } = await muster.checkIn(site.crewMember, 'off_site');

    expect(body.allClearAt).toBe(getTimestamp('09:40'));
  });

  it('survives a clock-in made after the end', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.end();
    site.setTime('10:00');

    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('09:50') });

    expect((await muster.get()).allClearAt).toBe(getTimestamp('09:30'));
  });

  it('is revoked when someone confirmed off site clocks in', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.checkIn(site.crewMember, 'off_site');
    site.setTime('09:40');

    await site.sendClockEvent(site.crewMember, 'in');

    expect(getStatuses(await muster.get()).Lucia).toBe('missing');
  });

  it('is revoked, with a notification, by a mark of missing that arrives after the end', async () => {
    const { site, muster } = await createClearedMuster();
    await muster.end();
    site.setTime('09:45');

    const capturedAt = getTimestamp('09:33');
    const { body } = await muster.checkIn(site.requester, 'missing', { capturedAt }, site.officer);

    expect(body.allClearAt).toBeNull();
    expect(await site.listTitles(site.supervisor)).toEqual([
      'Someone was reported missing in MUS-0001',
    ]);
  });

  it('waits for a visitor until they are confirmed', async () => {
    const { site, muster } = await createClearedMuster();
    const visitor = { id: randomUUID(), name: 'Auditor', safe: false };

    const { body: listed } = await site.officer.post(`${muster.path}/visitors`, visitor);
    site.setTime('09:40');
    const { body: confirmed } = await muster.checkIn(visitor, 'safe');

    expect([listed.allClearAt, confirmed.allClearAt]).toEqual([null, getTimestamp('09:40')]);
  });
});

describe('lateClockInJob', () => {
  async function runJobTwice({ organization }) {
    await organization.runJob(lateClockInJob);
    await organization.runJob(lateClockInJob);
  }

  /** A muster that ended at 09:30, and Lucia's clock-in of 06:00, which arrived at 10:00. */
  async function createDelayedClockIn({ isConfirmedSafe }) {
    const { site, muster } = await createRunningMuster();
    await muster.checkIn(site.requester, 'safe');
    if (isConfirmedSafe) await muster.checkIn(site.crewMember, 'safe');
    await muster.end();
    site.setTime('10:00');
    await site.sendClockEvent(site.crewMember, 'in', { capturedAt: getTimestamp('06:00') });
    return site;
  }

  it('notifies a user who clocks in during a muster, once', async () => {
    const { site } = await createRunningMuster();
    await site.sendClockEvent(site.crewMember, 'in');

    await runJobTwice(site);

    expect(await site.listTitles(site.crewMember)).toEqual(['Muster drill at Main site']);
  });

  it('notifies the supervisors once when a clock-in changes an ended muster', async () => {
    const site = await createDelayedClockIn({ isConfirmedSafe: false });

    await runJobTwice(site);

    expect(await site.listTitles(site.supervisor)).toEqual([
      'Someone is not accounted for in MUS-0001',
    ]);
  });

  it('notifies nobody of the delayed clock-in of a user who was confirmed safe', async () => {
    const site = await createDelayedClockIn({ isConfirmedSafe: true });

    await runJobTwice(site);

    expect(await site.listTitles(site.supervisor)).toEqual([]);
  });
});
