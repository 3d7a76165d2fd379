import { inspect } from 'node:util';
import { en, Faker } from '@faker-js/faker';
import { afterAll, describe, expect, test } from 'vitest';
import { accessRows } from './access-table.ts';
import { createFixture, createRecords } from './fixture.ts';
import { applyMutation, listMutations } from './mutations.ts';
import { createRollbackServer, getOperation, getResponseText } from './rollback-server.ts';
import { encodeCursor, forgeCursors, WELL_FORMED_CURSORS } from './unusual-values.ts';
import { buildValidRequest } from './valid-requests.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);

/** The size of each operation's sample of mutations. FUZZ_CASE_COUNT=10000 runs all of them. */
const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 24);

const fixtures = {
  own: await createRecords(await createFixture()),
  foreign: await createRecords(await createFixture()),
};
const { sendOperation, close } = await createRollbackServer();
afterAll(close);

describe.each(accessRows)('$operationId', ({ operationId, permittedUserName }) => {
  const operation = getOperation(operationId);
  const [user, foreignUser] = Object.values(fixtures).map(({ users }) => users[permittedUserName]);
  const request = buildValidRequest(operationId, fixtures.own, user);
  const foreignRequest = buildValidRequest(operationId, fixtures.foreign, foreignUser);
  const faker = new Faker({ locale: en });
  faker.seed([SEED, ...Buffer.from(operationId)]);
  const mutations = listMutations(operationId, { request, foreignRequest, fixtures, faker });

  /** The test client throws on a 500, and on a success or an error that is outside its schema. */
  async function findFailures(cases) {
    const failures = [];
    for (const appliedMutations of cases) {
      try {
        const mutatedRequest = appliedMutations.reduce(applyMutation, request);
        const response = await sendOperation(operationId, user, mutatedRequest);
        expect(response.status).toBeLessThan(500);
        expect(getResponseText(response)).not.toContain(fixtures.foreign.marker);
      } catch (error) {
        const input = inspect(appliedMutations, { maxStringLength: 60, maxArrayLength: 4 });
        failures.push(`${input}: ${error.message.slice(0, 600)}`);
      }
    }
    return failures;
  }

  test('handles an unusual value in one field', async () => {
    const sample = faker.helpers.arrayElements(mutations, CASE_COUNT);
    expect(await findFailures(sample.map((mutation) => [mutation]))).toEqual([]);
  });

  test('handles unusual values in two fields', async () => {
    const length = Math.min(CASE_COUNT / 4, mutations.length);
    const pairs = Array.from({ length }, () => faker.helpers.arrayElements(mutations, 2));
    expect(await findFailures(pairs)).toEqual([]);
  });

  if (operation.query?.shape.cursor) {
    test('handles a forged cursor', async () => {
      const buildMutation = (value) => ({ path: ['query', 'cursor'], value });
      const cursors = [encodeCursor({}), ...WELL_FORMED_CURSORS];
      for (const cursor of WELL_FORMED_CURSORS) {
        const cursorRequest = applyMutation(request, buildMutation(cursor));
        if ((await sendOperation(operationId, user, cursorRequest)).status !== 200) continue;
        cursors.push(...faker.helpers.arrayElements(forgeCursors(cursor), CASE_COUNT / 2));
      }
      expect(cursors.length, 'no well-formed cursor fits this list').toBeGreaterThan(10);
      expect(await findFailures(cursors.map((cursor) => [buildMutation(cursor)]))).toEqual([]);
    });
  }

  if (operation.body) {
    test('refuses a malformed body', async () => {
      for (const body of ['', '{"a":', 'null', `${'['.repeat(50_000)}${']'.repeat(50_000)}`]) {
        expect((await sendOperation(operationId, user, { ...request, body })).status).toBe(400);
      }
    });

    test('refuses an oversized body', async () => {
      const body = ' '.repeat((operation.maxMultipartBytes ?? 1024 * 1024) + 1);
      expect((await sendOperation(operationId, user, { ...request, body })).status).toBe(413);
    });
  }
});
