import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { insertRows } from '../dev/insert-rows.ts';
import { runJob } from '../src/jobs/job.ts';
import { hashPassword } from '../src/modules/auth/passwords.ts';
import { createSessionToken } from '../src/modules/auth/session-service.ts';
import { insertDefaultChecklists } from '../src/modules/inspections/defaults.ts';
import { insertDefaultLeaveTypes } from '../src/modules/leave/defaults.ts';
import { insertOrganization, ORGANIZATION_JSON } from '../src/modules/organizations/queries.ts';
import { createTestServer, pool } from './test-server.ts';

/** Keeps a test user's session valid however far a test moves the clock. */
const SESSION_LAST_USED_AT = '2100-01-01T00:00:00Z';

/** A new organization with one site, on its own test server. See `createTestServer` for `options`. */
export async function createTestOrganization({ timezone = 'Asia/Kolkata', ...options } = {}) {
  const server = createTestServer(options);
  const createdAt = server.dependencies.getCurrentTime();
  const { id: orgId } = await insertOrganization(pool, { name: 'Test Works', timezone }, createdAt);
  await insertDefaultLeaveTypes(pool, orgId, createdAt);
  await insertDefaultChecklists(pool, orgId, createdAt);

  /** Inserts `rows`, whose keys are column names, into this organization. */
  function insertOrganizationRows(tableName, rows) {
    return insertRows(
      pool,
      tableName,
      rows.map((row) => ({ org_id: orgId, ...row })),
    );
  }

  async function createSite({
    name = `Site ${randomUUID()}`,
    lat = 10,
    lng = 76,
    radiusM = 300,
  } = {}) {
    const id = randomUUID();
    await insertOrganizationRows('sites', [{ id, name, lat, lng, radius_m: radiusM }]);
    return { id, name, lat, lng, radiusM };
  }

  const site = await createSite({ name: 'Main site' });

  /** A signed-in user with request methods. Any further option is a column of `users`. */
  async function createUser({
    roles = ['worker'],
    sites = [site],
    displayName,
    password,
    ...columns
  } = {}) {
    const id = randomUUID();
    const user = {
      id,
      username: `user-${id}`,
      displayName: displayName ?? `User ${id.slice(0, 8)}`,
    };
    const { token, tokenHash } = createSessionToken();
    await insertOrganizationRows('users', [
      {
        id,
        username: user.username,
        display_name: user.displayName,
        roles,
        password_hash: password ? await hashPassword(password) : null,
        created_at: createdAt,
        ...columns,
      },
    ]);
    await insertOrganizationRows(
      'user_sites',
      sites.map((userSite) => ({ user_id: id, site_id: userSite.id })),
    );
    await pool.execute(sql`
      INSERT INTO sessions (org_id, user_id, token_hash, created_at, last_used_at)
      VALUES (${orgId}, ${id}, ${tokenHash}, ${createdAt}, ${SESSION_LAST_USED_AT})
    `);
    return { ...user, ...server.createClient(token) };
  }

  /** Stores an upload row, without a file, that `user` can attach to a record. */
  async function createUpload(user) {
    const id = randomUUID();
    await insertOrganizationRows('uploads', [{ id, uploader_id: user.id, created_on: createdAt }]);
    return id;
  }

  async function disableModule(moduleId) {
    await pool.execute(sql`
      UPDATE organizations SET disabled_modules = array_append(disabled_modules, ${moduleId})
      WHERE id = ${orgId}
    `);
  }

  async function runOrganizationJob(job) {
    const { organization } = await pool.queryRow(sql`
      SELECT ${ORGANIZATION_JSON} AS organization FROM organizations o WHERE id = ${orgId}
    `);
    await runJob(server.dependencies, job, organization);
  }

  /** The stored notifications of `user` in English, oldest first. */
  function listNotifications(user) {
    return pool.queryRows(sql`
      SELECT kind, record_type, record_id, localized_text #>> '{en,title}' AS title,
        localized_text #>> '{en,body}' AS body
      FROM notifications WHERE user_id = ${user.id} ORDER BY created_at
    `);
  }

  return {
    ...server,
    orgId,
    site,
    createSite,
    createUser,
    createUpload,
    disableModule,
    listNotifications,
    insertRows: insertOrganizationRows,
    runJob: runOrganizationJob,
  };
}
