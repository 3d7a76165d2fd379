import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { gunzipSync } from 'node:zlib';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestOrganization } from '../../test/test-organization.ts';
import { operations } from '../../test/test-server.ts';
import { createApp } from '../app.ts';
import { createLogger } from '../logger.ts';
import { compressCsvResponse } from './compression.ts';
import { createCsvResponse } from './csv.ts';

/** Returns the response with its body still encoded. */
function sendRawRequest(organization, user, path, { encoding = 'gzip', ...init } = {}) {
  const headers = { Authorization: `Bearer ${user.token}`, 'Accept-Encoding': encoding };
  return createApp(organization.dependencies).request(path, { ...init, headers });
}

async function createLargeTask() {
  const organization = await createTestOrganization();
  const worker = await organization.createUser();
  const { body: task } = await worker.post('/tasks', {
    title: 'Replace the pump guard',
    description: 'Añade el resguardo. '.repeat(300),
  });
  const get = (path, options) => sendRawRequest(organization, worker, path, options);
  return { worker, task, get };
}

const decodeBody = async (response) => gunzipSync(await response.arrayBuffer()).toString();

describe('response compression', () => {
  it('compresses a large JSON response', async () => {
    const { task, get } = await createLargeTask();

    const response = await get(`/tasks/${task.id}`);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'gzip',
      vary: 'Accept-Encoding',
      'cache-control': 'no-store',
    });
    expect(JSON.parse(await decodeBody(response))).toEqual(task);
  });

  it('compresses a CSV export', async () => {
    const { worker, get } = await createLargeTask();

    const response = await get('/tasks/export');

    expect(await decodeBody(response)).toBe((await worker.get('/tasks/export')).text);
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const { task, get } = await createLargeTask();

    const response = await get(`/tasks/${task.id}`, { encoding: 'identity' });

    expect(await response.json()).toEqual(task);
  });

  it.each(['/health', '/tasks/summary', '/users'])('leaves the small body of %s', async (path) => {
    const { get } = await createLargeTask();

    expect((await get(path)).headers.has('Content-Encoding')).toBe(false);
  });

  it('does not compress a photo', async () => {
    const { worker, get } = await createLargeTask();
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const image = sharp({ create: { width: 200, height: 200, channels: 3, noise } });
    const formData = new FormData();
    formData.set('id', randomUUID());
    formData.set('file', new File([await image.jpeg().toBuffer()], 'photo.jpg'));
    const { body: upload } = await worker.post('/uploads', formData);

    const { status, headers } = await get(`/uploads/${upload.id}`);

    expect([status, headers.get('Content-Encoding')]).toEqual([200, null]);
  });

  it('does not compress a large batch of one-time passwords', async () => {
    const organization = await createTestOrganization();
    const admin = await organization.createUser({ roles: ['admin'] });
    for (let index = 0; index < 8; index++) {
      await organization.createUser({ displayName: 'x'.repeat(200) });
    }

    const response = await sendRawRequest(organization, admin, '/users/one-time-passwords', {
      method: 'POST',
      body: JSON.stringify({ runId: admin.id }),
    });

    expect((await response.json()).items).toHaveLength(8);
  });

  it('excludes every operation whose response schema has a token or a password', () => {
    const hasSecretField = ({ response }) =>
      typeof response !== 'string' &&
      /"(token|oneTimePassword)":/.test(JSON.stringify(response.toJSONSchema()));

    expect(operations.filter(({ hasSecretResponse }) => hasSecretResponse)).toEqual(
      operations.filter(hasSecretField),
    );
  });
});

describe.each(['gzip', 'identity'])('a CSV export over a socket with %s', (encoding) => {
  /** Requests an export whose first page has `rowCount` rows and is not its last. */
  async function fetchExport(rowCount, loadSecondPage) {
    const context = { actor: { language: 'en' }, logger: createLogger('silent') };
    const columns = [{ heading: { en: 'Id' }, getValue: () => randomUUID() }];
    const firstPage = { items: Array(rowCount).fill({}), nextCursor: 'second' };
    const app = new Hono().get('/', compressCsvResponse, () =>
      createCsvResponse(context, columns, ({ cursor }) => (cursor ? loadSecondPage() : firstPage)),
    );
    const server = serve({
      fetch: app.fetch,
      hostname: '127.0.0.1',
      port: 0,
      overrideGlobalObjects: false,
    });
    onTestFinished(() => server.close().closeAllConnections());
    await once(server, 'listening');
    const headers = { 'Accept-Encoding': encoding };
    return fetch(`http://127.0.0.1:${server.address().port}`, { headers });
  }

  it('sends rows before the last page has loaded', async () => {
    const response = await fetchExport(5000, () => new Promise(() => {}));

    const { value } = await response.body.getReader().read();

    expect(Buffer.from(value).toString()).toContain('Id');
  });

  it.each([1, 5000])('aborts when a page fails after %i rows', async (rowCount) => {
    // @hono/node-server prints the error of a stream that it aborts.
    const printError = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => printError.mockRestore());
    const download = fetchExport(rowCount, () => Promise.reject(new Error('connection lost')));

    await expect(download.then((response) => response.text())).rejects.toThrow();
  });
});
