import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createMusterFixtures, getStatuses } from '../../../test/muster-fixtures.ts';
import { getTimestamp } from '../../../test/permit-fixtures.ts';
import { pool } from '../../../test/test-server.ts';
import { lateClockInJob } from './jobs.ts';

/** A muster with Ravi and Lucia on its list, and the `rollCall` that a phone holds. */
async function createLoadedMuster() {
  const site = await createMusterFixtures();
  await site.insertAttendanceRecord(site.crewMember, getTimestamp('06:00'));
  const muster = await site.createRunningMuster();
  site.setTime('09:30');
  return { site, muster, rollCall: await muster.get() };
}

const sumChecksums = (entries) => entries.reduce((sum, entry) => sum + entry.checksum, 0);

describe('the changes of a muster', () => {
  it('hold no entry while nothing happens', async () => {
    const { muster, rollCall } = await createLoadedMuster();

    expect(await muster.getChanges(rollCall)).toMatchObject({
      entries: [],
      unaccountedCount: 2,
      rollCallChecksum: sumChecksums(rollCall.entries),
    });
  });

  it('hold every entry without a cursor', async () => {
    const { site, muster, rollCall } = await createLoadedMuster();

    const { body } = await site.supervisor.get(`${muster.path}/changes`);

    expect(body.entries).toEqual(rollCall.entries);
  });

  it('hold a check-in that was captured before the cursor and sent after it', async () => {
    const { site, muster, rollCall } = await createLoadedMuster();

    await muster.checkIn(site.requester, 'safe', { capturedAt: getTimestamp('09:20') });

    expect(getStatuses(await muster.getChanges(rollCall))).toEqual({ Ravi: 'confirmed' });
  });

  it('hold a self-report', async () => {
    const { site, muster, rollCall } = await createLoadedMuster();

    await muster.reportSafe(site.requester);

    expect(getStatuses(await muster.getChanges(rollCall))).toEqual({ Ravi: 'self_reported' });
  });

  it('hold a write that was uncommitted when the cursor was read', async () => {
    const { site, muster } = await createLoadedMuster();

    const rollCall = await pool.runTransaction(async (database) => {
      await database.execute(sql`
        UPDATE muster_entries SET self_reported_at = now(), change_transaction_id = pg_current_xact_id()
        WHERE person_id = ${site.requester.id}
      `);
      return muster.get();
    });

    expect(getStatuses(await muster.getChanges(rollCall))).toEqual({ Ravi: 'self_reported' });
  });

  it.each([false, true])('hold a late clock-in (stored by the job: %s)', async (runsJob) => {
    const { site, muster, rollCall } = await createLoadedMuster();
    await site.sendClockEvent(site.supervisor, 'in');
    if (runsJob) await site.organization.runJob(lateClockInJob);

    const { entries } = await muster.getChanges(rollCall);

    expect(entries).toMatchObject([{ personId: site.supervisor.id, status: 'missing' }]);
  });

  it('hold a person who clocks in after being marked off site', async () => {
    const { site, muster } = await createLoadedMuster();
    await site.sendClockEvent(site.requester, 'out');
    await muster.checkIn(site.requester, 'off_site');
    site.setTime('09:40');
    await site.sendClockEvent(site.requester, 'in');

    const changes = await muster.getChanges({ rollCallCursor: Number.MAX_SAFE_INTEGER });

    expect(getStatuses(changes)).toEqual({ Ravi: 'missing' });
  });

  it('give another checksum after a change that no entry reports', async () => {
    const { site, muster, rollCall } = await createLoadedMuster();

    await pool.execute(sql`UPDATE users SET phone = '555 0100' WHERE id = ${site.requester.id}`);

    const { rollCallChecksum } = await muster.getChanges(rollCall);
    expect(rollCallChecksum).not.toBe(sumChecksums(rollCall.entries));
  });

  it('hide the roll call from a worker', async () => {
    const { site, muster, rollCall } = await createLoadedMuster();
    await muster.checkIn(site.crewMember, 'safe');

    expect(await muster.getChanges(rollCall, site.requester)).toMatchObject({
      entries: null,
      rollCallChecksum: 0,
    });
  });
});

describe('the response to a check-in', () => {
  it('holds only the affected entry with affectedOnly', async () => {
    const { site, muster } = await createLoadedMuster();

    const { body } = await muster.checkIn(site.requester, 'safe', { affectedOnly: true });

    expect(body).toMatchObject({
      entries: [{ displayName: 'Ravi', status: 'confirmed' }],
      auditEvents: [],
      rollCallCursor: null,
      unaccountedCount: 1,
    });
  });

  it('holds the whole roll call by default', async () => {
    const { site, muster } = await createLoadedMuster();

    const { body } = await muster.checkIn(site.requester, 'safe');

    expect(getStatuses(body)).toEqual({ Ravi: 'confirmed', Lucia: 'missing' });
  });
});
