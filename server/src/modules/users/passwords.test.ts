import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';

const PASSWORD = 'blue kettle harbour';

async function createPasswordFixture() {
  const organization = await createAdministeredOrganization();
  for (const displayName of ['Ann', 'Bob', 'Cy']) await organization.createUser({ displayName });
  const issueBatch = async (fields) => {
    const request = { runId: randomUUID(), ...fields };
    return (await organization.admin.post('/users/one-time-passwords', request)).body;
  };
  const getSignInStatus = async ({ username, oneTimePassword }) =>
    (await organization.signInUser(username, oneTimePassword)).status;
  return { ...organization, issueBatch, getSignInStatus };
}

const listNames = (batch) => batch.items.map((item) => item.displayName);

describe('POST /users/{id}/reset-password', () => {
  it('replaces the password', async () => {
    const { admin, createUser, signInUser } = await createAdministeredOrganization();
    const worker = await createUser({ password: PASSWORD });

    const { body } = await admin.post(`/users/${worker.id}/reset-password`);

    expect((await signInUser(worker.username, PASSWORD)).status).toBe(401);
    expect((await signInUser(worker.username, body.oneTimePassword)).status).toBe(200);
  });

  it("ends the user's sessions", async () => {
    const { admin, createUser } = await createAdministeredOrganization();
    const worker = await createUser();

    await admin.post(`/users/${worker.id}/reset-password`);

    expect((await worker.get('/directory')).status).toBe(401);
  });

  it("returns 403 for the caller's own account", async () => {
    const { admin } = await createAdministeredOrganization();

    const { body } = await admin.post(`/users/${admin.id}/reset-password`);

    expect(body.code).toBe('OWN_RECORD');
  });
});

describe('POST /users/one-time-passwords', () => {
  it('issues batches with a remaining count', async () => {
    const { issueBatch } = await createPasswordFixture();
    const runId = randomUUID();

    const first = await issueBatch({ runId, limit: 2 });
    const second = await issueBatch({ runId, limit: 2, cursor: first.nextCursor });

    expect([listNames(first), first.remainingCount]).toEqual([['Ann', 'Bob'], 1]);
    expect([listNames(second), second.remainingCount, second.nextCursor]).toEqual([
      ['Cy'],
      0,
      null,
    ]);
  });

  it('returns CSV parts that form one file', async () => {
    const { issueBatch } = await createPasswordFixture();
    const first = await issueBatch({ limit: 2 });

    const second = await issueBatch({ cursor: first.nextCursor });

    const lines = (first.csv + second.csv).trim().split('\r\n');
    expect(lines.map((line) => line.split(',')[0])).toEqual(['Name', 'Ann', 'Bob', 'Cy']);
    expect(lines[3]).toContain(second.items[0].oneTimePassword);
  });

  it('keeps valid passwords when it is repeated', async () => {
    const { issueBatch, getSignInStatus } = await createPasswordFixture();
    const first = await issueBatch({ limit: 2 });

    const second = await issueBatch();

    expect(listNames(second)).toEqual(['Cy']);
    expect(await getSignInStatus(first.items[0])).toBe(200);
  });

  it('reissues a batch whose response was lost', async () => {
    const { issueBatch, getSignInStatus } = await createPasswordFixture();
    const request = { runId: randomUUID(), limit: 2 };
    await issueBatch(request);

    const retry = await issueBatch(request);

    expect(listNames(retry)).toEqual(['Ann', 'Bob']);
    expect(await getSignInStatus(retry.items[0])).toBe(200);
  });

  it('replaces valid passwords on request, except for users who have signed in', async () => {
    const { issueBatch, getSignInStatus } = await createPasswordFixture();
    await getSignInStatus((await issueBatch()).items[0]);

    const batch = await issueBatch({ replacesValidPasswords: true });

    expect(listNames(batch)).toEqual(['Bob', 'Cy']);
  });

  it('replaces expired passwords', async () => {
    const { issueBatch, setTime } = await createPasswordFixture();
    await issueBatch();
    setTime('2027-03-20T00:00:00Z');

    expect(listNames(await issueBatch())).toEqual(['Ann', 'Bob', 'Cy']);
  });

  it('gives each user one password across two concurrent runs', async () => {
    const { issueBatch } = await createPasswordFixture();

    const batches = await Promise.all([issueBatch(), issueBatch()]);

    expect(batches.flatMap(listNames).sort()).toEqual(['Ann', 'Bob', 'Cy']);
  });
});

describe('GET /users/one-time-passwords', () => {
  it('counts users without and with a valid password', async () => {
    const { admin, issueBatch } = await createPasswordFixture();
    await issueBatch({ limit: 1 });

    const { body } = await admin.get('/users/one-time-passwords');

    expect(body).toEqual({ needsPasswordCount: 2, validPasswordCount: 1 });
  });
});
