import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { waitForBlockedSessions } from '../../../test/locks.ts';
import { pool } from '../../../test/test-server.ts';
import { createImportFixture } from '../../../test/user-import-fixtures.ts';
import { createPool } from '../../database/pool.ts';
import { createLogger } from '../../logger.ts';

const PEOPLE = `Username,Name,Roles,Company,Phone,Supervisor,Annual leave
{zoe},Zoë,,Apex,+44 7700 900001,{sam},12.5
{sam},Sam,Supervisor; Safety officer,,,,0`;

/** More rows than one batch, each supervised by the user in the last row. */
const LONG_FILE = [
  'Username,Name,Supervisor',
  ...Array.from({ length: 600 }, (_value, index) => `{user${index}},User,{last}`),
  '{last},Last,',
].join('\n');

async function listRemainingDays(user) {
  const rows = await pool.queryRows(
    sql`SELECT remaining_days FROM leave_balances WHERE user_id = ${user.id}`,
  );
  return rows.map((row) => row.remainingDays);
}

describe('POST /user-imports/{id}/apply', () => {
  it('creates users without a password', async () => {
    const { importFile, findUser, site } = await createImportFixture();

    await importFile(PEOPLE);

    expect(await findUser('zoe')).toMatchObject({
      displayName: 'Zoë',
      roles: ['worker'],
      siteIds: [site.id],
      type: 'contractor',
      contractorCompany: 'Apex',
      phone: '+44 7700 900001',
      supervisor: { displayName: 'Sam' },
      status: 'needsPassword',
    });
  });

  it('sets opening balances', async () => {
    const { importFile, findUser } = await createImportFixture();

    await importFile(PEOPLE);

    expect(await listRemainingDays(await findUser('zoe'))).toEqual([12.5]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const { importFile, findUser } = await createImportFixture();
    await importFile(PEOPLE);
    const expectedUser = await findUser('zoe');

    const { body } = await importFile(PEOPLE);

    expect(body.counts).toMatchObject({ create: 0, update: 0, unchanged: 2 });
    expect(await findUser('zoe')).toEqual(expectedUser);
  });

  it('keeps a balance that leave has used up', async () => {
    const { importFile, findUser } = await createImportFixture();
    await importFile(PEOPLE);
    const user = await findUser('zoe');
    await pool.execute(
      sql`UPDATE leave_balances SET remaining_days = 0 WHERE user_id = ${user.id}`,
    );

    const { body } = await importFile(PEOPLE);

    expect(body.counts.keptBalances).toBe(1);
    expect(await listRemainingDays(user)).toEqual([0]);
  });

  it('updates the filled cells of an existing user and keeps the rest', async () => {
    const { importFile, findUser } = await createImportFixture();
    await importFile(PEOPLE);

    await importFile('Username,Roles,Trade\n{sam},,Fitter');

    expect(await findUser('sam')).toMatchObject({
      roles: ['supervisor', 'safety_officer'],
      trade: 'Fitter',
    });
  });

  it('applies nothing while a row is refused', async () => {
    const { importFile, findUser } = await createImportFixture();

    const { body } = await importFile(`${PEOPLE}\n{kim},Kim,Pilot`);

    expect(body.code).toBe('IMPORT_HAS_REFUSED_ROWS');
    expect(await findUser('zoe')).toBeUndefined();
  });

  it('rolls back earlier batches when a later row differs from its preview', async () => {
    const { uploadFile, applyImport, findUser, createUser, createUsername } =
      await createImportFixture();
    const { body: preview } = await uploadFile(LONG_FILE);
    await createUser({ username: createUsername('user599') });

    const { body } = await applyImport(preview);

    expect(body.code).toBe('IMPORT_PREVIEW_STALE');
    expect(await findUser('user0')).toBeUndefined();
  });

  it('links a supervisor from a later batch', async () => {
    const { importFile, findUser } = await createImportFixture();

    const { body } = await importFile(LONG_FILE);

    expect(body.processedRowCount).toBe(601);
    expect((await findUser('user0')).supervisor.displayName).toBe('Last');
  });

  it('applies once when it is sent three times at once', async () => {
    const { uploadFile, applyImport, findUser } = await createImportFixture();
    const { body: preview } = await uploadFile(PEOPLE);

    await Promise.all([1, 2, 3].map(() => applyImport(preview)));

    expect((await findUser('sam')).auditEvents).toMatchObject([{ action: 'created' }]);
  });

  it('finishes while requests that wait for its locks occupy the pool', async () => {
    const databasePool = createPool(inject('databaseUrl'), createLogger('silent'), 2);
    onTestFinished(() => databasePool.close());
    const { orgId, uploadFile, applyImport } = await createImportFixture({ databasePool });
    const { body: preview } = await uploadFile(PEOPLE);
    const lockOrganization = (database) =>
      database.execute(sql`SELECT FROM organizations WHERE id = ${orgId} FOR NO KEY UPDATE`);

    const requests = await pool.runTransaction(async (database) => {
      await lockOrganization(database);
      const importRequest = applyImport(preview);
      await waitForBlockedSessions(database, 1);
      return [importRequest, databasePool.runTransaction(lockOrganization)];
    });

    const [{ status }] = await Promise.all(requests);
    expect(status).toBe(200);
  });

  it('returns the first result for a repeat', async () => {
    const { importFile, applyImport } = await createImportFixture();
    const { body: expectedResult } = await importFile(PEOPLE);

    const { body } = await applyImport(expectedResult);

    expect(body).toEqual(expectedResult);
  });

  it('lets an imported user get a password, change it and clock in', async () => {
    const { admin, importFile, signInUser, createClient, site } = await createImportFixture();
    await importFile(PEOPLE);
    const { body: batch } = await admin.post('/users/one-time-passwords', { runId: randomUUID() });
    const [{ username, oneTimePassword }] = batch.items;
    const user = createClient((await signInUser(username, oneTimePassword)).body.token);
    await user.post('/auth/change-password', {
      currentPassword: oneTimePassword,
      newPassword: 'blue kettle harbour',
    });

    const position = { lat: site.lat, lng: site.lng, accuracyM: 8 };
    const { status } = await user.post('/attendance/clock', {
      direction: 'in',
      siteId: site.id,
      ...position,
    });

    expect(status).toBe(200);
  });
});
