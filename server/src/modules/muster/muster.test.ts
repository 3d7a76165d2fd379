import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMusterFixtures, getStatuses } from '../../../test/muster-fixtures.ts';
import { getTimestamp } from '../../../test/permit-fixtures.ts';

describe('POST /musters', () => {
  it('lists everyone on site as missing and notifies them', async () => {
    const site = await createMusterFixtures();

    const { body } = await site.startMuster();

    expect(getStatuses(body)).toEqual({ Ravi: 'missing' });
    expect(await site.listTitles(site.requester)).toEqual(['Muster drill at Main site']);
  });

  it.each([
    ['a night shift from yesterday', '2027-02-28T22:00+05:30', null, 'missing'],
    ['a recent missed clock-out', '2027-02-28T06:00+05:30', null, 'unconfirmed'],
    ['an old missed clock-out', '2027-02-20T06:00+05:30', null, undefined],
    ['a finished shift', '2027-02-28T22:00+05:30', getTimestamp('06:00'), undefined],
  ])('classifies %s', async (_name, clockIn, clockOut, expectedStatus) => {
    const site = await createMusterFixtures();
    await site.insertAttendanceRecord(site.crewMember, clockIn, clockOut);

    const { body } = await site.startMuster();

    expect(getStatuses(body).Lucia).toBe(expectedStatus);
  });

  it.each([
    ['A', 'unconfirmed'],
    ['B', undefined],
    ['off', undefined],
  ])(
    'classifies a user rostered %s with no clock event at 09:15',
    async (shift, expectedStatus) => {
      const site = await createMusterFixtures();
      await site.insertRosterEntry(site.crewMember, shift);

      const { body } = await site.startMuster();

      expect(getStatuses(body).Lucia).toBe(expectedStatus);
    },
  );

  it('omits a rostered user who has clocked out', async () => {
    const site = await createMusterFixtures();
    await site.insertRosterEntry(site.crewMember, 'A');
    await site.insertAttendanceRecord(
      site.crewMember,
      getTimestamp('05:55'),
      getTimestamp('08:00'),
    );

    expect(getStatuses((await site.startMuster()).body)).toEqual({ Ravi: 'missing' });
  });

  it('omits a rostered user who is on approved leave', async () => {
    const site = await createMusterFixtures();
    await site.insertRosterEntry(site.crewMember, 'A');
    await site.insertApprovedLeave(site.crewMember);

    expect(getStatuses((await site.startMuster()).body)).toEqual({ Ravi: 'missing' });
  });

  it('lists the crew of a live permit with its location, even without a clock-in', async () => {
    const site = await createMusterFixtures();
    await site.createActivePermit();

    const { body } = await site.startMuster();

    expect(body.entries).toMatchObject([
      { displayName: 'Ravi', status: 'missing' },
      { displayName: 'Lucia', status: 'unconfirmed', permits: [{ location: 'Pipe rack 4' }] },
    ]);
  });

  it.each([
    [true, 'muster'],
    [false, null],
  ])('with suspendPermits %s, leaves suspensionCause %s', async (suspendPermits, expectedCause) => {
    const site = await createMusterFixtures();
    const permit = await site.createActivePermit();

    await site.startMuster({ suspendPermits });

    expect((await site.getPermit(permit)).suspensionCause).toBe(expectedCause);
  });

  it('can suspend the permits later', async () => {
    const site = await createMusterFixtures();
    await site.createActivePermit();
    const muster = await site.createRunningMuster();

    const { body } = await site.officer.post(`${muster.path}/suspend-permits`);

    expect(body).toMatchObject({ suspendedPermitCount: 1, unsuspendedPermitCount: 0 });
  });

  it('starts one of two concurrent musters, and names it to the other caller', async () => {
    const site = await createMusterFixtures();

    const responses = await Promise.all([site.startMuster(), site.startMuster()]);

    const [started, refused] = responses.sort((first, second) => first.status - second.status);
    expect(refused.body).toMatchObject({
      code: 'MUSTER_ALREADY_RUNNING',
      details: { musterId: started.body.id },
    });
  });
});

describe('ending a muster', () => {
  it('keeps a report with times', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();
    site.setTime('09:21');
    await muster.checkIn(site.requester, 'safe');
    site.setTime('09:25');

    const { body } = await muster.end();

    expect(body).toMatchObject({
      status: 'ended',
      startedAt: getTimestamp('09:15'),
      allClearAt: getTimestamp('09:21'),
      endedAt: getTimestamp('09:25'),
      entries: [
        { checkedInAt: getTimestamp('09:21'), checkInRecorder: { id: site.supervisor.id } },
      ],
    });
  });

  it('returns 409 when someone has joined the list since the caller saw it', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();
    await muster.checkIn(site.requester, 'safe');
    await site.sendClockEvent(site.crewMember, 'in');

    expect((await muster.end()).body).toMatchObject({
      code: 'MUSTER_HAS_UNACCOUNTED',
      details: { unaccountedCount: 1 },
    });
  });

  it('requires a comment while anyone is unaccounted for', async () => {
    const muster = await (await createMusterFixtures()).createRunningMuster();

    const { body } = await muster.end({ acknowledgedUnaccountedCount: 1 });

    expect(body.code).toBe('MUSTER_COMMENT_REQUIRED');
  });

  it('keeps a late arrival in the report, with no all-clear', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();
    await site.sendClockEvent(site.crewMember, 'in');

    const { body } = await muster.end({ acknowledgedUnaccountedCount: 2, comment: 'Searching' });

    expect(body).toMatchObject({ missingCount: 2, allClearAt: null, endComment: 'Searching' });
  });
});

describe('reading musters', () => {
  it('shows a worker their own entry and not the roll call', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();

    expect((await site.requester.get(muster.path)).body).toMatchObject({
      ownEntry: { status: 'missing' },
      entries: null,
      auditEvents: [],
      allowedActions: ['reportSafe'],
    });
  });

  it('returns 403 at another site', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();
    const sites = [await site.organization.createSite()];
    const otherSupervisor = await site.organization.createUser({ roles: ['supervisor'], sites });

    expect((await otherSupervisor.get(muster.path)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const muster = await (await createMusterFixtures()).createRunningMuster();
    const { supervisor } = await createMusterFixtures();

    expect((await supervisor.get(muster.path)).status).toBe(404);
  });

  it.each([
    ['status=running&kind=drill&from=2027-03-01&search=mus-1', 1],
    ['status=ended', 0],
    ['kind=emergency', 0],
    ['to=2027-02-28', 0],
    [`siteId=${randomUUID()}`, 0],
  ])('filters the list (case %#)', async (query, expectedCount) => {
    const site = await createMusterFixtures();
    await site.createRunningMuster();

    expect((await site.officer.get(`/musters?${query}`)).body.items).toHaveLength(expectedCount);
  });

  it('exports the counts with local times', async () => {
    const site = await createMusterFixtures();
    await site.createRunningMuster();

    const { text } = await site.officer.get('/musters/export');

    expect(text).toContain(',2027-03-01 09:15,,,1,0,0,0,0,1\r\n');
  });

  it('shows a running muster on Home', async () => {
    const site = await createMusterFixtures();
    const muster = await site.createRunningMuster();
    await muster.reportSafe(site.requester);

    const { body } = await site.requester.get('/home');

    expect(body.muster.running).toMatchObject([{ number: 'MUS-0001', hasReported: true }]);
  });
});
