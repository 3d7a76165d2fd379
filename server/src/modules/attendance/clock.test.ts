import { randomUUID } from 'node:crypto';
import pg from 'pg';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getTimestamp } from '../../../test/attendance-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { pool } from '../../../test/test-server.ts';

const ONE_KILOMETRE_NORTH = { lat: 10.009 };

async function createClockingWorker() {
  const organization = await createTestOrganization();
  const worker = await organization.createUser();
  const { id: siteId, lat, lng } = organization.site;
  const sendClockEvent = (direction, fields, headers) =>
    worker.post(
      '/attendance/clock',
      { direction, siteId, lat, lng, accuracyM: 8, ...fields },
      headers,
    );
  const sendClockEventAt = (localTime, ...clockArguments) => {
    organization.setTime(getTimestamp(localTime));
    return sendClockEvent(...clockArguments);
  };
  const selectRecords = () =>
    pool.queryRows(sql`
      SELECT clock_in, clock_out, missed_clock_out FROM attendance_records
      WHERE user_id = ${worker.id} ORDER BY clock_in
    `);
  return { organization, worker, sendClockEvent, sendClockEventAt, selectRecords };
}

describe('POST /attendance/clock', () => {
  it('records the time and position of both directions', async () => {
    const { sendClockEventAt } = await createClockingWorker();
    await sendClockEventAt('03-01T06:00', 'in');

    const { body } = await sendClockEventAt('03-01T14:05', 'out', { lat: 10.001 });

    expect(body).toMatchObject({
      clockIn: getTimestamp('03-01T06:00'),
      clockOut: getTimestamp('03-01T14:05'),
      inLat: 10,
      outEvidence: { position: { lat: 10.001, distanceM: 111, flags: [] } },
    });
  });

  it.each([
    ['outside_geofence', ONE_KILOMETRE_NORTH],
    ['low_accuracy', { lat: 10.0009, accuracyM: 3000 }],
    ['mocked', { mocked: true }],
    ['manual_pin', { manualPin: true }],
  ])('requires a reason for a position flagged %s', async (flag, fields) => {
    const { sendClockEvent } = await createClockingWorker();

    const response = await sendClockEvent('in', { ...fields, offsiteReason: '  ' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'CLOCK_REASON_REQUIRED', details: { flags: [flag] } },
    });
  });

  it('saves the reason of an off-site clock-in', async () => {
    const { sendClockEvent } = await createClockingWorker();

    const { body } = await sendClockEvent('in', { ...ONE_KILOMETRE_NORTH, offsiteReason: 'Jetty' });

    expect(body.offsiteReason).toBe('Jetty');
  });

  it('returns 400 for latitude -111.5', async () => {
    const { sendClockEvent } = await createClockingWorker();

    const response = await sendClockEvent('in', { lat: -111.5 });

    expect(response).toMatchObject({ status: 400, body: { details: { field: 'lat' } } });
  });

  it("returns 403 at a site that is not the user's", async () => {
    const { organization, sendClockEvent } = await createClockingWorker();
    const otherSite = await organization.createSite();

    expect((await sendClockEvent('in', { siteId: otherSite.id })).status).toBe(403);
  });

  it('keeps one closable record after three concurrent clock-ins', async () => {
    const { sendClockEvent, sendClockEventAt, selectRecords } = await createClockingWorker();

    await Promise.all(
      [1, 2, 3].map(() => sendClockEvent('in', {}, { 'Idempotency-Key': randomUUID() })),
    );

    expect(await selectRecords()).toHaveLength(1);
    expect((await sendClockEventAt('03-01T14:00', 'out')).status).toBe(200);
  });

  it('keeps one of three concurrent clock-ins that precede a later record', async () => {
    const { sendClockEvent, sendClockEventAt, selectRecords } = await createClockingWorker();
    await sendClockEventAt('03-02T06:00', 'in');

    await Promise.all(
      ['03-01T06:00', '03-01T06:01', '03-01T06:02'].map((localTime) =>
        sendClockEvent('in', { capturedAt: getTimestamp(localTime) }),
      ),
    );

    expect(await selectRecords()).toHaveLength(2);
  });

  it('runs 8 statements for a clock-in', async () => {
    const { sendClockEvent } = await createClockingWorker();
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await sendClockEvent('in', {}, { 'Idempotency-Key': randomUUID() });

    expect(querySpy).toHaveBeenCalledTimes(8);
  });

  it('returns 409 for a clock-out without a clock-in', async () => {
    const { sendClockEvent } = await createClockingWorker();

    expect(await sendClockEvent('out')).toMatchObject({
      status: 409,
      body: { code: 'NOT_CLOCKED_IN' },
    });
  });

  it('returns 422 for a clock-out captured before the clock-in', async () => {
    const { sendClockEvent } = await createClockingWorker();
    await sendClockEvent('in');

    const response = await sendClockEvent('out', { capturedAt: getTimestamp('03-01T09:00') });

    expect(response).toMatchObject({ status: 422, body: { code: 'CLOCK_OUT_BEFORE_CLOCK_IN' } });
  });
});

describe('the date of a record', () => {
  it.each([
    ['03-01T05:00', '2027-03-01', 'A'],
    ['03-01T13:50', '2027-03-01', 'B'],
    ['03-01T22:00', '2027-03-01', 'C'],
    ['03-02T00:30', '2027-03-01', 'C'],
  ])('assigns an unrostered clock-in at %s to %s, shift %s', async (localTime, date, shift) => {
    const { sendClockEventAt } = await createClockingWorker();

    expect((await sendClockEventAt(localTime, 'in')).body).toMatchObject({ date, shift });
  });

  it('prefers the rostered shift to the time of day', async () => {
    const { organization, worker, sendClockEventAt } = await createClockingWorker();
    await organization.insertRows('roster_entries', [
      { user_id: worker.id, site_id: organization.site.id, work_date: '2027-03-01', shift: 'C' },
    ]);

    const { body } = await sendClockEventAt('03-02T05:00', 'in');

    expect(body).toMatchObject({ date: '2027-03-01', shift: 'C' });
  });
});

describe('missed clock-outs', () => {
  it('invents no time for Monday and starts Tuesday normally', async () => {
    const { sendClockEventAt, selectRecords } = await createClockingWorker();
    await sendClockEventAt('03-01T08:00', 'in');

    await sendClockEventAt('03-02T08:00', 'in');

    expect(await selectRecords()).toMatchObject([
      { clockOut: null, missedClockOut: true },
      { clockOut: null, missedClockOut: false },
    ]);
  });

  it('shows a missed clock-out on Home before the next clock-in', async () => {
    const { organization, worker, sendClockEventAt } = await createClockingWorker();
    await sendClockEventAt('03-01T08:00', 'in');
    organization.setTime(getTimestamp('03-02T02:01'));

    const { attendance } = (await worker.get('/home')).body;

    expect(attendance).toMatchObject({ openRecord: null, lastRecord: { missedClockOut: true } });
  });

  it('closes the record with a queued clock-out that was captured in time', async () => {
    const { sendClockEventAt } = await createClockingWorker();
    await sendClockEventAt('03-01T08:00', 'in');
    await sendClockEventAt('03-02T08:00', 'in');

    const { body } = await sendClockEventAt('03-02T09:00', 'out', {
      capturedAt: getTimestamp('03-01T16:00'),
    });

    expect(body).toMatchObject({
      date: '2027-03-01',
      clockOut: getTimestamp('03-01T16:00'),
      missedClockOut: false,
    });
  });
});

describe('capture time', () => {
  it("records the server's time when the phone's clock is wrong", async () => {
    const { sendClockEventAt } = await createClockingWorker();
    const phoneTime = getTimestamp('03-01T08:00');

    const { body } = await sendClockEventAt(
      '03-01T09:15',
      'in',
      { capturedAt: phoneTime },
      { 'Sent-At': phoneTime },
    );

    expect(body).toMatchObject({
      clockIn: getTimestamp('03-01T09:15'),
      inEvidence: { recordedOffline: false },
    });
  });

  it('records a delayed event at its capture time and marks it offline', async () => {
    const { sendClockEventAt } = await createClockingWorker();

    const { body } = await sendClockEventAt('03-01T09:00', 'in', {
      capturedAt: getTimestamp('03-01T06:00'),
    });

    expect(body).toMatchObject({
      clockIn: getTimestamp('03-01T06:00'),
      inEvidence: { recordedOffline: true, receivedAt: getTimestamp('03-01T09:00') },
    });
  });

  it('returns 422 for an event older than 7 days', async () => {
    const { sendClockEventAt } = await createClockingWorker();

    const response = await sendClockEventAt('03-08T06:01', 'in', {
      capturedAt: getTimestamp('03-01T06:00'),
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'CLOCK_EVENT_TOO_OLD' } });
  });
});

describe('Idempotency-Key', () => {
  const createHeaders = () => ({ 'Idempotency-Key': randomUUID() });

  it('returns the first result for concurrent repeats', async () => {
    const { sendClockEvent } = await createClockingWorker();
    const headers = createHeaders();

    const [first, second] = await Promise.all([1, 2].map(() => sendClockEvent('in', {}, headers)));

    expect(first.status).toBe(200);
    expect(second.body).toEqual(first.body);
  });

  it('returns 409 for the same key with another body', async () => {
    const { sendClockEvent } = await createClockingWorker();
    const headers = createHeaders();
    await sendClockEvent('in', {}, headers);

    const response = await sendClockEvent('out', {}, headers);

    expect(response).toMatchObject({ status: 409, body: { code: 'IDEMPOTENCY_KEY_REUSED' } });
  });

  it('does not store a refusal', async () => {
    const { sendClockEvent } = await createClockingWorker();
    const headers = createHeaders();
    await sendClockEvent('in', ONE_KILOMETRE_NORTH, headers);

    const response = await sendClockEvent(
      'in',
      { ...ONE_KILOMETRE_NORTH, offsiteReason: 'Jetty' },
      headers,
    );

    expect(response.status).toBe(200);
  });
});
