import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../test/test-organization.ts';
import { createTestServer } from '../test/test-server.ts';

describe('createApp', () => {
  it('answers /health without a session', async () => {
    const response = await createTestServer().sendRequest('GET', '/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('returns a JSON 404 for an unknown route', async () => {
    const response = await createTestServer().sendRequest('GET', '/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });

  it('returns a JSON 400 for malformed JSON', async () => {
    const response = await createTestServer().sendRequest('POST', '/auth/login', { body: '{"a":' });

    expect(response).toMatchObject({ status: 400, body: { code: 'MALFORMED_BODY' } });
  });

  it('returns 413 for a JSON body over 1 MB', async () => {
    const body = { username: 'x'.repeat(1024 * 1024) };

    const response = await createTestServer().sendRequest('POST', '/auth/login', { body });

    expect(response).toMatchObject({ status: 413, body: { code: 'BODY_TOO_LARGE' } });
  });

  it('names the field and the limit of an oversized value', async () => {
    const body = { username: 'x'.repeat(201), password: 'x' };

    const response = await createTestServer().sendRequest('POST', '/auth/login', { body });

    expect(response.body.details).toEqual({ field: 'username', maximum: 200 });
  });

  it('logs the request id that it returns', async () => {
    const server = createTestServer();

    const response = await server.sendRequest('GET', '/health');

    expect(JSON.parse(server.logLines[0]).requestId).toBe(response.headers.get('X-Request-Id'));
  });

  it('logs neither passwords nor tokens', async () => {
    const organization = await createTestOrganization();
    const password = 'correct horse battery';
    const { username } = await organization.createUser({ password });

    const { body } = await organization.sendRequest('POST', '/auth/login', {
      body: { username, password },
    });
    await organization.createClient(body.token).get('/home');

    expect(organization.logLines).toHaveLength(2);
    expect(organization.logLines.join()).not.toMatch(new RegExp(`${password}|${body.token}`));
  });
});
