import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { pool } from '../../test/test-server.ts';
import { createImportFixture } from '../../test/user-import-fixtures.ts';
import { cleanupJob } from './cleanup.ts';

/** On 1 March 2027, creates one session, idempotency record and previewed import row. */
async function createExpiringRows() {
  const organization = await createImportFixture();
  const { admin, orgId } = organization;
  await organization.uploadFile('Username,Name,Phone\n{zoe},Zoë,+44 7700 900001');
  await admin.post('/tasks', { title: 'Fit a lock' }, { 'Idempotency-Key': 'first-request' });
  await pool.execute(sql`UPDATE sessions SET last_used_at = created_at WHERE org_id = ${orgId}`);
  return organization;
}

describe('cleanupJob', () => {
  it.each([
    ['user_import_rows', '2027-03-02T09:00', 1],
    ['user_import_rows', '2027-03-02T09:30', 0],
    ['sessions', '2027-03-31T09:00', 1],
    ['sessions', '2027-03-31T09:30', 0],
    ['idempotency_records', '2027-05-30T09:00', 1],
    ['idempotency_records', '2027-05-31T09:00', 0],
  ])('leaves in %s at %s a row count of %i', async (tableName, localTime, expectedRowCount) => {
    const { orgId, setTime, runJob } = await createExpiringRows();
    setTime(`${localTime}:00+05:30`);

    await runJob(cleanupJob);

    const rows = await pool.queryRows(sql`SELECT FROM ${raw(tableName)} WHERE org_id = ${orgId}`);
    expect(rows).toHaveLength(expectedRowCount);
  });
});
