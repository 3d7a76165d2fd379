import sql from 'sql-template-tag';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { createTestServer, pool } from '../../../test/test-server.ts';

const PASSWORD = 'correct horse battery';
const NEW_PASSWORD = 'purple crane at dawn';

async function createAccount(columns = {}, serverOptions = {}) {
  const organization = await createTestOrganization(serverOptions);
  const user = await organization.createUser({ password: PASSWORD, ...columns });
  const signIn = (credentials = {}, options = {}) =>
    organization.sendRequest('POST', '/auth/login', {
      body: { username: user.username, password: PASSWORD, ...credentials },
      ...options,
    });
  const signInDevice = async (deviceName) =>
    organization.createClient((await signIn({ deviceName })).body.token);
  const failSignIn = (attemptCount, options) =>
    Promise.all(Array.from({ length: attemptCount }, () => signIn({ password: 'wrong' }, options)));
  return { organization, user, signIn, signInDevice, failSignIn };
}

describe('POST /auth/login', () => {
  it('returns a working token and the user', async () => {
    const { organization, user, signIn } = await createAccount();

    const { body } = await signIn();

    expect(body.user).toMatchObject({ id: user.id, sites: [organization.site] });
    expect((await organization.createClient(body.token).get('/home')).status).toBe(200);
  });

  it('ignores case and surrounding spaces in the username', async () => {
    const { user, signIn } = await createAccount();

    expect((await signIn({ username: ` ${user.username.toUpperCase()} ` })).status).toBe(200);
  });

  it('answers an unknown username exactly like a wrong password', async () => {
    const { user, signIn } = await createAccount();

    const wrongPassword = await signIn({ password: 'wrong' });
    const unknownUsername = await signIn({ username: `other-${user.username}` });

    expect(wrongPassword).toMatchObject({
      status: 401,
      body: { message: 'Wrong username or password' },
    });
    expect(unknownUsername).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('returns 403 for a disabled account with the right password', async () => {
    const { signIn } = await createAccount({ disabled: true });

    expect(await signIn()).toMatchObject({ status: 403, body: { message: 'Account disabled' } });
  });

  it('returns 401 for a disabled account with a wrong password', async () => {
    const { signIn } = await createAccount({ disabled: true });

    expect((await signIn({ password: 'wrong' })).status).toBe(401);
  });

  it('stores an Argon2id password hash and no plain token', async () => {
    const { user, signIn } = await createAccount();

    const { token } = (await signIn()).body;

    const row = await pool.queryRow(sql`
      SELECT password_hash, ARRAY(SELECT encode(token_hash, 'escape') FROM sessions WHERE user_id = u.id) AS tokens
      FROM users u WHERE id = ${user.id}
    `);
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(row.tokens).not.toContain(token);
  });
});

describe('sign-in throttle', () => {
  afterEach(() => vi.useRealTimers());

  it('verifies only five of eight concurrent guesses', async () => {
    const { failSignIn } = await createAccount();

    const responses = await failSignIn(8);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
  });

  it('counts failures across replicas', async () => {
    const { user, failSignIn } = await createAccount();
    await failSignIn(5, { address: '192.0.2.1' });

    const response = await createTestServer().sendRequest('POST', '/auth/login', {
      body: { username: user.username, password: PASSWORD },
      address: '192.0.2.1',
    });

    expect(response.status).toBe(429);
  });

  it('allows a sign-in again after 60 seconds', async () => {
    const { signIn, failSignIn } = await createAccount();
    await failSignIn(8);

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_001 });

    expect((await signIn()).status).toBe(200);
  });

  it('admits a correct password from an address with hundreds of failures', async () => {
    const { user, signIn } = await createAccount();
    await Promise.all(
      Array.from({ length: 210 }, (_, index) => signIn({ username: `${index}-${user.id}` })),
    );

    expect((await signIn()).status).toBe(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const { signIn, failSignIn } = await createAccount();
    await failSignIn(5, { headers: { 'X-Forwarded-For': '192.0.2.1' } });

    expect((await signIn({}, { headers: { 'X-Forwarded-For': '192.0.2.2' } })).status).toBe(429);
  });

  it('uses the address that the trusted proxy appended', async () => {
    const { signIn, failSignIn } = await createAccount({}, { trustedProxyCount: 1 });
    await failSignIn(5, { headers: { 'X-Forwarded-For': '192.0.2.9, 192.0.2.1' } });

    const response = await signIn({}, { headers: { 'X-Forwarded-For': '192.0.2.9, 192.0.2.2' } });

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('expires a session after 30 idle days', async () => {
    const { organization, signInDevice } = await createAccount();
    const device = await signInDevice();

    organization.setTime('2027-03-31T09:16:00+05:30');

    expect((await device.get('/home')).status).toBe(401);
  });

  it('restarts the idle period on use', async () => {
    const { organization, signInDevice } = await createAccount();
    const device = await signInDevice();
    organization.setTime('2027-03-25T09:00:00+05:30');
    await device.get('/home');

    organization.setTime('2027-04-15T09:00:00+05:30');

    expect((await device.get('/home')).status).toBe(200);
  });

  it('signs out another device of the same user', async () => {
    const { user, signInDevice } = await createAccount();
    const tablet = await signInDevice('Tablet');
    const { items } = (await user.get('/sessions')).body;

    await user.delete(`/sessions/${items.find(({ deviceName }) => deviceName === 'Tablet').id}`);

    expect((await tablet.get('/home')).status).toBe(401);
  });

  it("returns 404 for another user's session", async () => {
    const { organization, user } = await createAccount();
    const [session] = (await user.get('/sessions')).body.items;
    const otherUser = await organization.createUser();

    expect((await otherUser.delete(`/sessions/${session.id}`)).status).toBe(404);
  });

  it('ends the session on sign-out', async () => {
    const { user } = await createAccount();

    await user.post('/auth/logout');

    expect((await user.get('/home')).status).toBe(401);
  });
});

describe('POST /auth/change-password', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const { user, signIn } = await createAccount();

    await user.post('/auth/change-password', change);

    expect((await signIn()).status).toBe(401);
    expect((await signIn({ password: NEW_PASSWORD })).status).toBe(200);
  });

  it('ends the other sessions and keeps the current one', async () => {
    const { user, signInDevice } = await createAccount();
    const otherDevice = await signInDevice();

    await user.post('/auth/change-password', change);

    expect((await otherDevice.get('/home')).status).toBe(401);
    expect((await user.get('/home')).status).toBe(200);
  });

  it('lifts the restriction of a one-time password', async () => {
    const { user } = await createAccount({ one_time_password_expires_at: '2027-03-10' });

    await user.post('/auth/change-password', change);

    expect((await user.get('/home')).status).toBe(200);
  });

  it.each([
    [{ newPassword: 'kiwi-tern' }, 'PASSWORD_TOO_SHORT'],
    [{ newPassword: 'qwertyuiop' }, 'PASSWORD_TOO_COMMON'],
    [{ newPassword: 'Password2027!' }, 'PASSWORD_TOO_COMMON'],
    [{ newPassword: 'zzzzzzzzzzzz' }, 'PASSWORD_TOO_COMMON'],
    [{ newPassword: PASSWORD }, 'PASSWORD_UNCHANGED'],
    [{ currentPassword: 'wrong' }, 'WRONG_CURRENT_PASSWORD'],
  ])('returns 422 for %j with %s', async (fields, code) => {
    const { user } = await createAccount();

    const response = await user.post('/auth/change-password', { ...change, ...fields });

    expect(response).toMatchObject({ status: 422, body: { code } });
  });
});
