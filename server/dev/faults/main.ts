import { randomInt, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { applyMigrations } from '../../src/database/migrations.ts';
import { createPool } from '../../src/database/pool.ts';
import { createLogger } from '../../src/logger.ts';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../databases.ts';
import {
  areJobsFinished,
  compareStoredWrites,
  compareValues,
  selectPushedNotificationIds,
} from './checks.ts';
import { OutboxClient } from './outbox-client.ts';
import { startPushRelay } from './push-relay.ts';
import { Replica } from './replica.ts';
import { createTeam, runWorkload } from './workload.ts';

/** The permit job fires once a minute, and the push job then needs a few runs. */
const SETTLE_TIMEOUT_MS = 120_000;
const REPLICA_APPLICATION_NAME = 'lanyard-fault-replica';

const { seconds, port } = z
  .object({
    seconds: z.coerce.number().int().min(1).max(120).default(60),
    port: z.coerce.number().int().min(1024).max(65534).default(4110),
  })
  .parse(parseArgs({ options: { seconds: { type: 'string' }, port: { type: 'string' } } }).values);

const abortController = new AbortController();
const { signal } = abortController;
// Every waiting client listens to the signal.
setMaxListeners(0, signal);
const timeoutMs = seconds * 1000 + SETTLE_TIMEOUT_MS;
setTimeout(() => abortController.abort(`exceeded timeoutMs (${timeoutMs})`), timeoutMs).unref();
for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => abortController.abort(name));

const logger = createLogger('silent');
const databaseName = `lanyard_faults_${randomUUID().slice(0, 8)}`;
const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
await createDatabaseIfMissing(databaseUrl);
const pool = createPool(databaseUrl, logger, 2);
const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-faults-'));
const relay = await startPushRelay();
const environment = {
  DATABASE_URL: databaseUrl,
  PGAPPNAME: REPLICA_APPLICATION_NAME,
  PUSH_RELAY_URL: relay.url,
  UPLOAD_DIRECTORY: uploadDirectory,
};
const replicas = [port, port + 1].map((replicaPort) => new Replica(replicaPort, environment));

/** Ends the replicas' connections to this run's database, and no others. */
function terminateConnections(): Promise<number> {
  return pool.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = ${databaseName} AND application_name = ${REPLICA_APPLICATION_NAME}
  `);
}

/** Kills each replica in turn until `endTime`, and cuts the connections twice between kills. */
async function injectFaults(endTime: number) {
  const counts = { kills: 0, terminatedConnections: 0 };
  const waitRandomTime = () => sleep(randomInt(200, 1500), undefined, { signal });
  while (Date.now() < endTime) {
    for (const replica of replicas) {
      await waitRandomTime();
      counts.terminatedConnections += await terminateConnections();
      await waitRandomTime();
      await replica.stop('SIGKILL');
      counts.kills += 1;
      await waitRandomTime();
      counts.terminatedConnections += await terminateConnections();
      signal.throwIfAborted();
      await replica.start();
    }
  }
  return counts;
}

/** Prints the results, and resolves to true when every check holds. */
async function runScenario(): Promise<boolean> {
  await applyMigrations(databaseUrl, logger);
  const team = await createTeam(pool);
  await Promise.all(replicas.map((replica) => replica.start()));
  const client = new OutboxClient(
    replicas.map((replica) => replica.url),
    signal,
  );

  console.log(`Writing to ${databaseName} under faults for ${seconds} s...`);
  const endTime = Date.now() + seconds * 1000;
  const [labels, faultCounts] = await Promise.all([
    runWorkload(client, team, endTime),
    injectFaults(endTime),
  ]);
  console.log('Waiting for the jobs...');
  while (!(await areJobsFinished(pool, labels.length))) await sleep(500, undefined, { signal });
  const exitCodes = await Promise.all(replicas.map((replica) => replica.stop('SIGTERM')));

  const writes = await compareStoredWrites(pool, labels);
  const pushes = compareValues(await selectPushedNotificationIds(pool), relay.notificationIds);
  const crashCount = replicas.reduce((total, replica) => total + replica.crashCount, 0);
  const { acknowledgedCount, retryCounts } = client;
  console.log({ ...faultCounts, acknowledgedCount, retryCounts, crashCount, exitCodes });
  console.table({ ...writes, 'push messages (at most once)': pushes });
  return (
    Object.values(writes).every(({ lost, doubled }) => lost === 0 && doubled === 0) &&
    pushes.doubled === 0 &&
    crashCount === 0 &&
    exitCodes.every((exitCode) => exitCode === 0)
  );
}

try {
  const hasPassed = await runScenario();
  console.log(hasPassed ? 'PASSED' : 'FAILED');
  process.exitCode = hasPassed ? 0 : 1;
} finally {
  abortController.abort('finished');
  await Promise.all(replicas.map((replica) => replica.stop('SIGKILL')));
  relay.close();
  await pool.close();
  await dropDatabase(databaseUrl);
  await rm(uploadDirectory, { recursive: true });
}
