import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestServer, pool } from '../../test/test-server.ts';
import { createOrganization } from './create-organization.ts';

const now = new Date('2027-03-01T00:00:00Z');

function createWithAdmin(adminUsername) {
  const input = { name: 'New Works', timezone: 'Europe/Madrid', adminUsername };
  return pool.runTransaction((database) => createOrganization(database, input, now));
}

describe('createOrganization', () => {
  it('creates an administrator who must replace the one-time password', async () => {
    const username = randomUUID();
    const { oneTimePassword } = await createWithAdmin(username);

    const response = await createTestServer().sendRequest('POST', '/auth/login', {
      body: { username, password: oneTimePassword },
    });

    expect(response.body.user).toMatchObject({ roles: ['admin'], mustChangePassword: true });
  });

  it('expires the one-time password after 14 days', async () => {
    const username = randomUUID();
    const { oneTimePassword } = await createWithAdmin(username);
    const server = createTestServer({ now: '2027-03-15T00:00:00Z' });

    const response = await server.sendRequest('POST', '/auth/login', {
      body: { username, password: oneTimePassword },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'ONE_TIME_PASSWORD_EXPIRED' } });
  });

  it('rejects a username that another organization uses', async () => {
    const username = randomUUID();
    await createWithAdmin(username);

    await expect(createWithAdmin(username)).rejects.toMatchObject({ code: 'USERNAME_TAKEN' });
  });
});
