import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes } from 'date-fns';
import sql from 'sql-template-tag';
import type { Database } from '../../src/database/database.ts';
import { createSessionToken } from '../../src/modules/auth/session-service.ts';
import { createOrganization } from '../../src/workflows/create-organization.ts';
import { insertRows } from '../insert-rows.ts';
import type { OutboxClient, SessionUser } from './outbox-client.ts';

const WORKER_COUNT = 16;
const ROUND_INTERVAL_MS = 250;
const POSITION = { lat: 10, lng: 76 };

/** Inside the warning period, so that the job warnOfEndingPermits notifies for every permit. */
const PERMIT_MINUTES = 20;

export async function createTeam(database: Database) {
  const now = new Date();
  const input = { name: 'Fault test', timezone: 'UTC', adminUsername: 'first.admin' };
  const orgId = (await createOrganization(database, input, now)).organization.id;
  const siteId = randomUUID();
  const insertRow = (tableName: string, row: object) =>
    insertRows(database, tableName, [{ org_id: orgId, ...row }]);
  await insertRow('sites', { id: siteId, name: 'Site', ...POSITION, radius_m: 300 });

  async function createUser(roles: string[]): Promise<SessionUser> {
    const id = randomUUID();
    const { token, tokenHash } = createSessionToken();
    await insertRow('users', { id, username: id, display_name: id, roles, created_at: now });
    await insertRow('user_sites', { user_id: id, site_id: siteId });
    await database.execute(sql`
      INSERT INTO sessions (org_id, user_id, token_hash, created_at, last_used_at)
      VALUES (${orgId}, ${id}, ${tokenHash}, ${now}, ${now})
    `);
    return { id, token };
  }

  const supervisor = await createUser(['supervisor', 'admin']);
  const workers = await Promise.all(
    Array.from({ length: WORKER_COUNT }, () => createUser(['worker'])),
  );
  const leaveType = await database.queryRow<{ id: string }>(sql`SELECT id FROM leave_types`);
  return { siteId, supervisor, workers, leaveTypeId: leaveType.id };
}

type Team = Awaited<ReturnType<typeof createTeam>>;

/**
 * One write of each kind, with `label` as its text. None has a client-generated id, so only the
 * idempotency key can stop a retry from doubling it.
 */
async function runRound(client: OutboxClient, team: Team, worker: SessionUser, label: string) {
  const { siteId, supervisor, leaveTypeId } = team;
  const location = { siteId, ...POSITION };
  const clockEvent = { ...location, accuracyM: 5, offsiteReason: label };
  await client.sendWrite(worker, '/attendance/clock', { ...clockEvent, direction: 'in' });

  const newTask = { siteId, title: label, assigneeId: worker.id };
  const task = await client.sendWrite(supervisor, '/tasks', newTask);
  await client.sendWrite(worker, `/tasks/${task.id}/comments`, { comment: label });
  const observation = { ...location, kind: 'safe', category: 'ppe', note: label };
  await client.sendWrite(worker, '/observations', observation);
  await client.sendWrite(worker, '/observations/anonymous', { ...observation, id: randomUUID() });

  const permit = await client.sendWrite(worker, '/permits', {
    ...location,
    type: 'general',
    title: label,
    location: 'Pipe rack',
    start: addMinutes(new Date(), -1),
    end: addMinutes(new Date(), PERMIT_MINUTES),
    hazards: ['Pinch points'],
    crewIds: [worker.id],
  });
  await client.sendWrite(supervisor, `/approvals/${permit.id}/decision`, { decision: 'approve' });
  await client.sendWrite(worker, `/permits/${permit.id}/activate`, {});

  await client.sendWrite(supervisor, '/leave-balances/adjust', {
    target: { scope: 'selected', userIds: [worker.id] },
    leaveTypeId,
    mode: 'add',
    days: 0.5,
    reason: label,
  });
  await client.sendWrite(worker, '/attendance/clock', { ...clockEvent, direction: 'out' });
}

/** Runs rounds for every worker until `endTime`. Resolves to the labels of the rounds. */
export async function runWorkload(client: OutboxClient, team: Team, endTime: number) {
  const labels: string[] = [];
  await Promise.all(
    team.workers.map(async (worker) => {
      await client.sendWrite(worker, '/push-token', { token: worker.id }, 'PUT');
      while (Date.now() < endTime) {
        const label = randomUUID();
        await runRound(client, team, worker, label);
        labels.push(label);
        await sleep(ROUND_INTERVAL_MS);
      }
    }),
  );
  return labels;
}
