import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import { MODULE_IDS } from '../../src/access/permissions.ts';
import { operations } from '../test-server.ts';
import { accessRows } from './access-table.ts';
import { createFixture, createRecords } from './fixture.ts';
import { createRollbackServer } from './rollback-server.ts';
import { buildValidRequest } from './valid-requests.ts';

const fixture = await createRecords(await createFixture());
const users = { ...fixture.users, otherOrg: (await createFixture()).users.allRoles };
const { sendOperation, close } = await createRollbackServer();
afterAll(close);

const { orgId } = fixture.organization;

function getResult({ status, body }) {
  if (status !== 200) return String(status);
  return body?.skippedTaskIds?.length > 0 ? 'skip' : 'ok';
}

test('the table has exactly one row for each operation', () => {
  const listIds = (rows) => rows.map((row) => row.operationId).toSorted();
  expect(listIds(accessRows)).toEqual(listIds(operations));
});

describe.each(accessRows)('$operationId', (row) => {
  const { operationId, moduleId, resultByUser, permittedUserName } = row;

  function sendWithModulesDisabled(moduleIds) {
    return sendOperation(
      operationId,
      users[permittedUserName],
      buildValidRequest(operationId, fixture, users[permittedUserName]),
      sql`UPDATE organizations SET disabled_modules = ${moduleIds} WHERE id = ${orgId}`,
    );
  }

  test('answers each user with the result in the table', async () => {
    const actualResultByUser = {};
    for (const name of Object.keys(resultByUser)) {
      const request = buildValidRequest(operationId, fixture, users[name]);
      const response = await sendOperation(operationId, users[name], request);
      actualResultByUser[name] = getResult(response);
    }
    expect(actualResultByUser).toEqual(resultByUser);
  });

  if (moduleId) {
    test(`is refused while ${moduleId} is disabled`, async () => {
      const { status, body } = await sendWithModulesDisabled([moduleId]);
      expect([status, body.code]).toEqual([403, 'MODULE_DISABLED']);
    });
  } else {
    test('works while every module is disabled', async () => {
      expect((await sendWithModulesDisabled(MODULE_IDS)).status).toBe(200);
    });
  }
});
