import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../test/test-organization.ts';
import { createTestServer, pool } from '../../test/test-server.ts';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const protectedOperations = Object.entries(paths)
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]))
  .filter(([, path]) => path !== '/auth/login' && path !== '/health');

const fillPath = (path) => path.replaceAll(/{\w+}/g, randomUUID());

describe('authentication', () => {
  it.each(protectedOperations)('returns 401 for %s %s without a session', async (method, path) => {
    const response = await createTestServer().sendRequest(method, fillPath(path));

    expect(response).toMatchObject({ status: 401, body: { code: 'SESSION_REQUIRED' } });
  });

  it('allows only sign-out and the password change with a one-time password', async () => {
    const organization = await createTestOrganization();
    const { token } = await organization.createUser({ one_time_password_expires_at: '2027-03-10' });
    const blockedOperations = protectedOperations.filter(([, path]) => !path.startsWith('/auth/'));

    const responses = await Promise.all(
      blockedOperations.map(([method, path]) =>
        organization.sendRequest(method, fillPath(path), { token }),
      ),
    );

    expect(new Set(responses.map(({ body }) => body.code))).toEqual(
      new Set(['PASSWORD_CHANGE_REQUIRED']),
    );
  });

  it('returns 401 on the next request after the user is disabled', async () => {
    const worker = await (await createTestOrganization()).createUser();

    await pool.execute(sql`UPDATE users SET disabled = true WHERE id = ${worker.id}`);

    expect((await worker.get('/home')).status).toBe(401);
  });

  it('returns 403 when the module is disabled', async () => {
    const organization = await createTestOrganization();
    const worker = await organization.createUser();
    await organization.disableModule('attendance');

    const response = await worker.post('/attendance/clock', {});

    expect(response).toMatchObject({ status: 403, body: { code: 'MODULE_DISABLED' } });
  });

  it('grants the union of built-in and custom roles', async () => {
    const organization = await createTestOrganization();
    const roleId = randomUUID();
    await organization.insertRows('roles', [
      { id: roleId, name: 'Gate', permissions: ['headcount.read'] },
    ]);
    const user = await organization.createUser({ roles: ['worker', roleId] });

    const { body } = await user.get('/profile');

    expect(body.permissions).toEqual(
      expect.arrayContaining(['attendance.clock', 'headcount.read']),
    );
  });
});
