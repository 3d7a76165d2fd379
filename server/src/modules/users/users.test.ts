import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

async function createUserFixture() {
  const organization = await createAdministeredOrganization();
  const { admin, site, createUsername } = organization;
  const postUser = (fields, headers) =>
    admin.post(
      '/users',
      { username: createUsername('zoe'), displayName: 'Zoë', siteIds: [site.id], ...fields },
      headers,
    );
  const patchUser = (user, fields) => admin.patch(`/users/${user.id}`, { version: 1, ...fields });
  return { ...organization, postUser, patchUser };
}

describe('POST /users', () => {
  it('returns a one-time password that signs in and must be changed', async () => {
    const { postUser, signInUser } = await createUserFixture();
    const { body: user } = await postUser();

    const { body } = await signInUser(user.username, user.oneTimePassword);

    expect(body.user).toMatchObject({ id: user.id, roles: ['worker'], mustChangePassword: true });
  });

  it('stores the password in no idempotency record', async () => {
    const { postUser, orgId } = await createUserFixture();

    await postUser({}, { 'Idempotency-Key': 'create-user-key' });

    const records = await pool.queryRows(
      sql`SELECT FROM idempotency_records WHERE org_id = ${orgId}`,
    );
    expect(records).toEqual([]);
  });

  it('returns 409 for a username that differs only in letter case', async () => {
    const { postUser, admin } = await createUserFixture();

    const { status, body } = await postUser({ username: admin.username.toUpperCase() });

    expect([status, body.code]).toEqual([409, 'USERNAME_TAKEN']);
  });

  it('stores a repeated role or site once', async () => {
    const { postUser, site } = await createUserFixture();

    const { body } = await postUser({ roles: ['worker', 'worker'], siteIds: [site.id, site.id] });

    expect(body).toMatchObject({ roles: ['worker'], siteIds: [site.id] });
  });

  it.each([
    ['UNKNOWN_ROLE', () => ({ roles: ['constructor'] })],
    ['SITE_REQUIRED', () => ({ siteIds: [] })],
    ['UNKNOWN_SITE', (other) => ({ siteIds: [other.site.id] })],
    ['INVALID_SUPERVISOR', (other) => ({ supervisorId: other.admin.id })],
  ])('returns 422 %s for an invalid reference', async (code, getFields) => {
    const { postUser } = await createUserFixture();

    const { status, body } = await postUser(getFields(await createAdministeredOrganization()));

    expect([status, body.code]).toEqual([422, code]);
  });

  it('returns 403 to a user who is not an administrator', async () => {
    const { createUser } = await createUserFixture();
    const manager = await createUser({ roles: ['manager', 'supervisor'] });

    const { status } = await manager.post('/users', { username: 'a', displayName: 'A' });

    expect(status).toBe(403);
  });
});

describe('GET /users', () => {
  it('pages by name', async () => {
    const { admin, postUser } = await createUserFixture();
    await postUser();
    const { body: firstPage } = await admin.get('/users?limit=1');

    const { body } = await admin.get(`/users?limit=1&cursor=${firstPage.nextCursor}`);

    expect(body).toMatchObject({ items: [{ displayName: 'Zoë' }], nextCursor: null });
  });

  it.each(['search=ZOE', 'role=worker', 'type=contractor', 'status=awaitingSignIn'])(
    'filters by %s',
    async (filter) => {
      const { admin, postUser } = await createUserFixture();
      await postUser({ type: 'contractor' });

      const { body } = await admin.get(`/users?${filter}`);

      expect(body.items).toMatchObject([{ displayName: 'Zoë' }]);
    },
  );
});

describe('PATCH /users/{id}', () => {
  it('applies a new role on the next request', async () => {
    const { createUser, patchUser } = await createUserFixture();
    const worker = await createUser();

    await patchUser(worker, { roles: ['admin'] });

    expect((await worker.get('/users')).status).toBe(200);
  });

  it('audits sites and supervisor by name', async () => {
    const { admin, createUser, createSite, patchUser } = await createUserFixture();
    const site = await createSite({ name: 'Jetty' });

    const { body } = await patchUser(await createUser(), {
      siteIds: [site.id],
      supervisorId: admin.id,
    });

    expect(body.siteIds).toEqual([site.id]);
    expect(body.auditEvents.at(-1).changes).toEqual([
      { field: 'sites', from: 'Main site', to: 'Jetty' },
      { field: 'supervisor', from: null, to: 'Ada Admin' },
    ]);
  });

  it('changes nothing for an empty edit', async () => {
    const { createUser, patchUser } = await createUserFixture();

    const { body } = await patchUser(await createUser(), {});

    expect(body).toMatchObject({ version: 1, auditEvents: [] });
  });

  it('returns 409 for a stale version', async () => {
    const { createUser, patchUser } = await createUserFixture();
    const worker = await createUser();
    await patchUser(worker, { trade: 'Fitter' });

    const { body } = await patchUser(worker, { trade: 'Welder' });

    expect(body.code).toBe('STALE_VERSION');
  });

  it("returns 404 for another organization's user", async () => {
    const { patchUser } = await createUserFixture();
    const other = await createAdministeredOrganization();

    const { status } = await patchUser(other.admin, { trade: 'Fitter' });

    expect(status).toBe(404);
  });
});

describe('disabling a user', () => {
  it('rejects their next request', async () => {
    const { admin, createUser } = await createUserFixture();
    const worker = await createUser();

    await admin.post(`/users/${worker.id}/disable`);

    expect((await worker.get('/directory')).status).toBe(401);
  });

  it('requires a new sign-in after enabling', async () => {
    const { admin, createUser, signInUser } = await createUserFixture();
    const worker = await createUser({ password: 'blue kettle harbour' });
    await admin.post(`/users/${worker.id}/disable`);

    await admin.post(`/users/${worker.id}/enable`);

    expect((await worker.get('/directory')).status).toBe(401);
    expect((await signInUser(worker.username, 'blue kettle harbour')).status).toBe(200);
  });
});

describe('the last administrator', () => {
  it('cannot be disabled', async () => {
    const { admin } = await createUserFixture();

    const { status, body } = await admin.post(`/users/${admin.id}/disable`);

    expect([status, body.code]).toEqual([409, 'LAST_ADMINISTRATOR']);
  });

  it('cannot be demoted', async () => {
    const { admin, patchUser } = await createUserFixture();

    const { body } = await patchUser(admin, { roles: ['worker'] });

    expect(body.code).toBe('LAST_ADMINISTRATOR');
  });

  it('remains when four administrators disable or demote themselves at once', async () => {
    const { admin, createUser } = await createUserFixture();
    const others = await Promise.all([1, 2, 3].map(() => createUser({ roles: ['admin'] })));

    const responses = await Promise.all([
      admin.patch(`/users/${admin.id}`, { version: 1, roles: ['worker'] }),
      ...others.map((user) => user.post(`/users/${user.id}/disable`)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
  });
});
