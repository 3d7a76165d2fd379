import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { describe, expect, inject, it } from 'vitest';
import { createTaskFixture } from '../../../test/task-fixtures.ts';
import { pool } from '../../../test/test-server.ts';
import { anonymousUploadJob, unclaimedUploadJob } from './jobs.ts';
import { getPhotoKey } from './photo-files.ts';

function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

async function uploadFile(user, { content, id = randomUUID(), route = '/uploads' } = {}) {
  const form = new FormData();
  form.set('id', id);
  form.set('file', new File([content ?? (await createImage().jpeg().toBuffer())], 'photo.jpg'));
  return { id, path: `/uploads/${id}`, ...(await user.post(route, form)) };
}

async function getMetadata(user, photoPath) {
  return sharp((await user.get(photoPath)).bytes).metadata();
}

function getFileStats(organization, id) {
  return stat(path.join(inject('uploadDirectory'), getPhotoKey(organization.orgId, id, 'full')));
}

describe('POST /uploads', () => {
  it('stores the photo upright and without metadata', async () => {
    const { worker } = await createTaskFixture();
    const content = await createImage()
      .withExif({ IFD0: { Artist: 'Ravi' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const upload = await uploadFile(worker, { content });

    const { width, height, exif } = await getMetadata(worker, upload.path);
    expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
  });

  it.each([
    ['full', 1600],
    ['thumbnail', 400],
  ])('shrinks the %s size to a %i px JPEG', async (size, width) => {
    const { worker } = await createTaskFixture();

    const upload = await uploadFile(worker, {
      content: await createImage(2000, 100).png().toBuffer(),
    });

    expect(await getMetadata(worker, `${upload.path}?size=${size}`)).toMatchObject({
      format: 'jpeg',
      width,
    });
  });

  it('accepts concurrent repeats of an id', async () => {
    const { worker } = await createTaskFixture();
    const id = randomUUID();

    const uploads = await Promise.all([uploadFile(worker, { id }), uploadFile(worker, { id })]);

    expect(uploads.map((upload) => upload.body)).toEqual([{ id }, { id }]);
  });

  it('keeps the first content of an id', async () => {
    const { worker } = await createTaskFixture();
    const upload = await uploadFile(worker);

    await uploadFile(worker, {
      id: upload.id,
      content: await createImage(10, 10).jpeg().toBuffer(),
    });

    expect((await getMetadata(worker, upload.path)).width).toBe(60);
  });

  it("returns 409 for the id of another user's upload", async () => {
    const { supervisor, worker } = await createTaskFixture();
    const { id } = await uploadFile(worker);

    expect((await uploadFile(supervisor, { id })).body.code).toBe('DUPLICATE_ID');
  });

  it('stores an upload on the retry after the storage failed', async () => {
    const writtenKeys = [];
    let isAvailable = false;
    const writeFile = async (key) => {
      if (!isAvailable) throw new Error('The disk is full');
      writtenKeys.push(key);
    };
    const { worker } = await createTaskFixture({ integrations: { photoStorage: { writeFile } } });
    const id = randomUUID();
    await expect(uploadFile(worker, { id })).rejects.toThrow('The disk is full');
    isAvailable = true;

    await uploadFile(worker, { id });

    expect(writtenKeys).toHaveLength(2);
  });

  it.each([
    ['text', async () => 'not an image'],
    ['an empty file', async () => ''],
    ['SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])('refuses %s', async (_name, createContent) => {
    const { worker } = await createTaskFixture();

    const { status, body } = await uploadFile(worker, { content: await createContent() });

    expect([status, body.code]).toEqual([422, 'NOT_AN_IMAGE']);
  });

  it('returns 413 above 15 MB', async () => {
    const { worker } = await createTaskFixture();

    expect((await uploadFile(worker, { content: Buffer.alloc(15 * 1024 * 1024 + 1) })).status).toBe(
      413,
    );
  });

  it('returns 413 above 50 megapixels', async () => {
    const { worker } = await createTaskFixture();
    const content = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

    expect((await uploadFile(worker, { content })).body.code).toBe('IMAGE_TOO_LARGE');
  });

  it('returns 400 without a file', async () => {
    const { worker } = await createTaskFixture();
    const form = new FormData();
    form.set('id', randomUUID());

    expect((await worker.post('/uploads', form)).body.details.field).toBe('file');
  });
});

describe('POST /uploads/anonymous', () => {
  const route = '/uploads/anonymous';

  it('stores no uploader and writes no log line', async () => {
    const { organization, worker } = await createTaskFixture();

    const { id } = await uploadFile(worker, { route });

    expect(await pool.queryRow(sql`SELECT uploader_id FROM uploads WHERE id = ${id}`)).toEqual({
      uploaderId: null,
    });
    expect(organization.logLines).toEqual([]);
  });

  it('returns 400 for an id that encodes a time', async () => {
    const { worker } = await createTaskFixture();

    expect(
      (await uploadFile(worker, { route, id: '01a2b3c4-d5e6-7f00-8000-000000000001' })).status,
    ).toBe(400);
  });

  it('serves the photo only to the readers of its observation', async () => {
    const { organization, supervisor, worker } = await createTaskFixture();
    const upload = await uploadFile(worker, { route });
    const { id: siteId, lat, lng } = organization.site;
    await worker.post('/observations/anonymous', {
      siteId,
      lat,
      lng,
      kind: 'unsafe',
      category: 'housekeeping',
      photos: [upload.id],
    });

    const responses = [await supervisor.get(upload.path), await worker.get(upload.path)];

    expect(responses.map((response) => response.status)).toEqual([200, 403]);
  });

  it('gives the file no modification time', async () => {
    const { organization, worker } = await createTaskFixture();

    const { id } = await uploadFile(worker, { route });

    expect((await getFileStats(organization, id)).mtimeMs).toBe(0);
  });

  it('replaces the file in the daily job, so that its birth time is lost', async () => {
    const { organization, worker } = await createTaskFixture();
    const { id } = await uploadFile(worker, { route });
    const { ino, size } = await getFileStats(organization, id);

    await organization.runJob(anonymousUploadJob);

    const stats = await getFileStats(organization, id);
    expect([stats.ino === ino, stats.size]).toEqual([false, size]);
  });
});

describe('GET /uploads/{id}', () => {
  async function createTaskPhoto() {
    const fixture = await createTaskFixture();
    const upload = await uploadFile(fixture.supervisor);
    const task = await fixture.createTask({ photos: [upload.id] });
    return { ...fixture, upload, task };
  }

  it('serves a photo to a user who can read its record', async () => {
    const { worker, upload } = await createTaskPhoto();

    const { headers } = await worker.get(upload.path);

    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Cache-Control')).toMatch(/^private/);
  });

  it('returns 403 to a user who cannot read its record', async () => {
    const { organization, upload } = await createTaskPhoto();
    const colleague = await organization.createUser();

    expect((await colleague.get(upload.path)).status).toBe(403);
  });

  it("returns 403 while its record's module is disabled", async () => {
    const { organization, worker, upload } = await createTaskPhoto();
    await organization.disableModule('tasks');

    expect((await worker.get(upload.path)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const { upload } = await createTaskPhoto();
    const { supervisor } = await createTaskFixture();

    expect((await supervisor.get(upload.path)).status).toBe(404);
  });

  it.each([
    ['2027-03-31', 200],
    ['2027-04-01', 404],
  ])('answers for an unclaimed upload on %s with %i', async (date, expectedStatus) => {
    const { organization, worker } = await createTaskFixture();
    const upload = await uploadFile(worker);
    organization.setTime(`${date}T09:00:00+05:30`);

    await organization.runJob(unclaimedUploadJob);

    expect((await worker.get(upload.path)).status).toBe(expectedStatus);
  });

  it('keeps a claimed upload past 30 days', async () => {
    const { organization, worker, upload } = await createTaskPhoto();
    organization.setTime('2027-06-01T00:00:00Z');

    await organization.runJob(unclaimedUploadJob);

    expect((await worker.get(upload.path)).status).toBe(200);
  });

  it('removes the files of a deleted task', async () => {
    const { organization, supervisor, upload, task } = await createTaskPhoto();
    await supervisor.post(`${task.path}/delete`, {});
    organization.setTime('2027-06-01T00:00:00Z');

    await organization.runJob(unclaimedUploadJob);

    await expect(getFileStats(organization, upload.id)).rejects.toThrow('ENOENT');
  });
});
