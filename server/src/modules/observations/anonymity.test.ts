import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { createObservationScenario } from '../../../test/safety-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { pool } from '../../../test/test-server.ts';
import { pushRelayJob } from '../notifications/jobs.ts';

/** The start of 1 March 2027 in Asia/Kolkata. */
const LOCAL_MIDNIGHT = '2027-02-28T18:30:00';

/** Every row of every table that contains one of `texts`, as "table: row". */
async function searchAllTables(texts) {
  const tables = await pool.queryRows(sql`
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename
  `);
  const patterns = texts.map((text) => `%${text}%`);
  const matches = [];
  for (const { tablename } of tables) {
    const rows = await pool.queryRows(sql`
      SELECT content FROM (SELECT to_jsonb(record)::text AS content FROM "${raw(tablename)}" record) json_rows
      WHERE content LIKE ANY (${patterns}) ORDER BY content
    `);
    matches.push(...rows.map((row) => `${tablename}: ${row.content}`));
  }
  return matches;
}

async function reportWithPhoto(reporter, report) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('file', new File([await image.jpeg().toBuffer()], 'photo.jpg'));
  const { body: upload } = await reporter.post('/uploads/anonymous', form);
  const { body } = await reporter.post(
    '/observations/anonymous',
    { ...report, photos: [upload.id], capturedAt: '2027-03-01T08:40:00+05:30' },
    { 'Idempotency-Key': randomUUID() },
  );
  return { id: body.id, uploadId: upload.id };
}

/** A reporter with a unique name, whose session any named request would update. */
async function createAnonymityScenario() {
  const scenario = await createObservationScenario();
  const reporter = await scenario.organization.createUser();
  const session = await pool.queryRow(sql`
    UPDATE sessions SET last_used_at = '2027-02-25T00:00:00Z' WHERE user_id = ${reporter.id} RETURNING id
  `);
  const identifiers = [reporter.id, reporter.displayName, session.id];
  return { ...scenario, reporter, identifiers };
}

describe('POST /observations/anonymous', () => {
  it('adds and changes no row that names the reporter, even once it has an action', async () => {
    const { reporter, identifiers, supervisor, colleague, report } =
      await createAnonymityScenario();
    const rowsBefore = await searchAllTables(identifiers);

    const { id } = await reportWithPhoto(reporter, report);
    const { body } = await supervisor.post(`/observations/${id}/actions`, {
      title: 'Mop',
      assigneeId: colleague.id,
    });

    expect(body).toMatchObject({ taskCount: 1, photos: [expect.any(String)] });
    expect(await searchAllTables(identifiers)).toEqual(rowsBefore);
  });

  it('writes no log line', async () => {
    const { organization, reporter, report } = await createAnonymityScenario();

    await reportWithPhoto(reporter, report);

    expect(organization.logLines).toEqual([]);
  });

  it('stores no time of day in any table', async () => {
    const { reporter, report } = await createAnonymityScenario();

    const { id, uploadId } = await reportWithPhoto(reporter, report);

    const rows = await searchAllTables([id, uploadId]);
    const timestamps = rows.join().match(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d/g);
    expect(new Set(timestamps)).toEqual(new Set([LOCAL_MIDNIGHT]));
  });

  it('takes no value from a sequence, which would order it among named rows', async () => {
    const { worker, report } = await createObservationScenario();

    const { body } = await worker.post('/observations/anonymous', report);

    const { highestValue } = await pool.queryRow(sql`
      SELECT greatest(
        (SELECT max(id) FROM audit_events WHERE record_id = ${body.id}),
        (SELECT max(sequence_number) FROM notifications WHERE record_id = ${body.id})
      ) AS highest_value
    `);
    expect(highestValue).toBeLessThan(0);
  });

  it('gets no push time from the relay job', async () => {
    const pushSender = { sendMessages: vi.fn() };
    const organization = await createTestOrganization({ integrations: { pushSender } });
    const supervisor = await organization.createUser({ roles: ['supervisor'] });
    const { id: siteId, lat, lng } = organization.site;
    const report = { siteId, lat, lng, kind: 'unsafe', category: 'ppe' };
    const { body } = await supervisor.post('/observations/anonymous', report);
    const rowsBefore = await searchAllTables([body.id]);

    await organization.runJob(pushRelayJob);

    expect(await searchAllTables([body.id])).toEqual(rowsBefore);
  });

  it('notifies a supervisor who reported it like everyone else', async () => {
    const { organization, supervisor, officer, report } = await createObservationScenario();

    await supervisor.post('/observations/anonymous', report);

    const notifications = await organization.listNotifications(supervisor);
    expect(notifications).toHaveLength(1);
    expect(notifications).toEqual(await organization.listNotifications(officer));
  });

  it('shows readers a date and a rounded position, with no reporter', async () => {
    const { worker, supervisor, report } = await createObservationScenario();
    const { body: receipt } = await worker.post('/observations/anonymous', report);

    const { body } = await supervisor.get(`/observations/${receipt.id}`);

    expect(body).toMatchObject({
      reporter: null,
      observedOn: '2027-03-01',
      observedAt: null,
      lat: 10.0012,
      lng: 76.0054,
      auditEvents: [{ action: 'reportedAnonymously', actor: null }],
    });
  });

  it('exports no reporter and no time', async () => {
    const { worker, supervisor, report } = await createObservationScenario();
    await worker.post('/observations/anonymous', report);

    const { text } = await supervisor.get('/observations/export');

    expect(text).toContain(
      '2027-03-01,,Main site,Unsafe,Housekeeping,Oil on the walkway,Anonymous',
    );
  });

  it('is absent from the list of the worker who reported it', async () => {
    const { worker, report } = await createObservationScenario();

    await worker.post('/observations/anonymous', report);

    expect((await worker.get('/observations')).body.items).toEqual([]);
  });

  it('stores one observation when it is retried', async () => {
    const { worker, supervisor, report } = await createObservationScenario();
    const headers = { 'Idempotency-Key': randomUUID() };
    await worker.post('/observations/anonymous', report, headers);

    await worker.post('/observations/anonymous', report, headers);

    expect((await supervisor.get('/observations')).body.items).toHaveLength(1);
  });

  it('returns 422 for a photo that was uploaded by name', async () => {
    const { organization, worker, report } = await createObservationScenario();
    const photos = [await organization.createUpload(worker)];

    const { body } = await worker.post('/observations/anonymous', { ...report, photos });

    expect(body.code).toBe('PHOTO_NOT_ANONYMOUS');
  });

  it('returns 400 for an id that encodes a time', async () => {
    const { worker, report } = await createObservationScenario();
    const id = '017f22e2-79b0-7cc3-98c4-dc0c0c07398f';

    expect((await worker.post('/observations/anonymous', { ...report, id })).status).toBe(400);
  });
});
