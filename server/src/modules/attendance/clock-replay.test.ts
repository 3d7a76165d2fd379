import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { getTimestamp } from '../../../test/attendance-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { pool } from '../../../test/test-server.ts';

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const START_TIME_MS = Date.parse(getTimestamp('03-01T00:00'));
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 40 };

const createMinutesArbitrary = (min, max) => fc.integer({ min, max }).map((n) => n * MINUTE_MS);

const deliveryArbitrary = fc.record({
  delayMs: fc.oneof(fc.constant(0), createMinutesArbitrary(1, 96 * HOUR_MINUTES)),
  concurrentCopyCount: fc.integer({ min: 1, max: 3 }),
  /** The response is lost, and the request is sent again with the same key after this long. */
  retryDelayMs: fc.option(createMinutesArbitrary(1, 12 * HOUR_MINUTES)),
  /** A second tap captures the event again one second later, under another key. */
  isDoubleTap: fc.boolean(),
});

function createShiftListArbitrary({ minGapMinutes, phoneCount }) {
  const shiftArbitrary = fc.record({
    gapMs: createMinutesArbitrary(minGapMinutes, 30 * HOUR_MINUTES),
    durationMs: createMinutesArbitrary(1, 16 * HOUR_MINUTES),
    hasClockOut: fc.oneof(fc.constant(true), fc.boolean()),
    phoneIndex: fc.nat(phoneCount - 1),
    inDelivery: deliveryArbitrary,
    outDelivery: deliveryArbitrary,
  });
  return fc.array(shiftArbitrary, { minLength: 1, maxLength: 5, size: 'max' });
}

/** Lays `shifts` out in time. After a forgotten clock-out, the next shift is over a day later. */
function scheduleShifts(shifts) {
  let timeMs = START_TIME_MS;
  return shifts.map((shift) => {
    const clockInMs = timeMs + shift.gapMs;
    const clockOutMs = shift.hasClockOut ? clockInMs + shift.durationMs : null;
    timeMs = clockOutMs ?? clockInMs + 28 * HOUR_MINUTES * MINUTE_MS;
    return { ...shift, clockInMs, clockOutMs };
  });
}

function listEvents({ phoneIndex, clockInMs, clockOutMs, inDelivery, outDelivery }) {
  const events = [{ phoneIndex, direction: 'in', capturedMs: clockInMs, ...inDelivery }];
  if (clockOutMs)
    events.push({ phoneIndex, direction: 'out', capturedMs: clockOutMs, ...outDelivery });
  return events.flatMap((event) =>
    event.isDoubleTap ? [event, { ...event, capturedMs: event.capturedMs + 1000 }] : [event],
  );
}

/** Every request in order of arrival. Each phone's outbox keeps the order of its own events. */
function listRequests(scheduledShifts) {
  const lastSentMsByPhone = new Map();
  const requests = scheduledShifts.flatMap(listEvents).flatMap((event) => {
    const previousSentMs = lastSentMsByPhone.get(event.phoneIndex) ?? 0;
    const sentMs = Math.max(event.capturedMs + event.delayMs, previousSentMs);
    lastSentMsByPhone.set(event.phoneIndex, sentMs);
    const request = { ...event, sentMs, key: randomUUID() };
    if (event.retryDelayMs === null) return [request];
    return [request, { ...request, sentMs: sentMs + event.retryDelayMs }];
  });
  return requests.sort((first, second) => first.sentMs - second.sentMs);
}

async function replayRequests(organization, worker, requests, phoneClockErrorMs) {
  const { id: siteId, lat, lng } = organization.site;
  const getPhoneTime = (timeMs) => new Date(timeMs + phoneClockErrorMs).toISOString();
  for (const { direction, capturedMs, sentMs, key, concurrentCopyCount } of requests) {
    organization.setTime(sentMs);
    const body = { direction, siteId, lat, lng, capturedAt: getPhoneTime(capturedMs) };
    const headers = { 'Idempotency-Key': key, 'Sent-At': getPhoneTime(sentMs) };
    await Promise.all(
      Array.from({ length: concurrentCopyCount }, () =>
        worker.post('/attendance/clock', body, headers),
      ),
    );
  }
}

describe('replaying clock events with duplicates, delays and lost responses', () => {
  it.each([
    ['one phone', { phoneCount: 1, minGapMinutes: 1 }],
    ['two phones used on different days', { phoneCount: 2, minGapMinutes: 28 * HOUR_MINUTES }],
  ])('stores exactly the worked shifts from %s', async (_name, options) => {
    const organization = await createTestOrganization();
    const property = fc.asyncProperty(
      createShiftListArbitrary(options),
      createMinutesArbitrary(-600, 600),
      async (shifts, phoneClockErrorMs) => {
        const worker = await organization.createUser();
        const scheduledShifts = scheduleShifts(shifts);

        await replayRequests(
          organization,
          worker,
          listRequests(scheduledShifts),
          phoneClockErrorMs,
        );

        const records = await pool.queryRows(sql`
          SELECT clock_in, clock_out FROM attendance_records
          WHERE user_id = ${worker.id} ORDER BY clock_in
        `);
        expect(records).toEqual(
          scheduledShifts.map(({ clockInMs, clockOutMs }) => ({
            clockIn: new Date(clockInMs).toISOString(),
            clockOut: clockOutMs && new Date(clockOutMs).toISOString(),
          })),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
