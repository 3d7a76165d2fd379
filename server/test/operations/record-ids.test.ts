import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../permit-fixtures.ts';
import { createFixture, createRecords } from './fixture.ts';
import { buildValidRequest } from './valid-requests.ts';

const fixture = await createRecords(await createFixture());
const { siteId, marker, records, users } = fixture;

function createTaskWithId(id) {
  return users.worker.post('/tasks', { id, siteId, title: 'Same id' });
}

describe('a client-generated id that equals the id of a record of another type', () => {
  it("does not expose that record's audit events", async () => {
    const task = await requireSuccess(createTaskWithId(records.closedIncident.id));

    expect(task.auditEvents.map((event) => event.action)).toEqual(['created']);
  });

  it("neither exposes nor detaches that record's photos", async () => {
    const { id } = records.incident;

    const task = await requireSuccess(createTaskWithId(id));
    await requireSuccess(users.worker.post(`/tasks/${id}/delete`, {}));

    expect(task.photos).toEqual([]);
    expect((await users.owner.get(`/incidents/${id}`)).body.photos).toEqual([records.photo.id]);
  });

  it("does not expose that record's corrective actions", async () => {
    const { body } = buildValidRequest('reportIncident', fixture);

    const incident = await requireSuccess(
      users.worker.post('/incidents', { ...body, id: records.observation.id }),
    );

    expect(incident.tasks).toEqual([]);
  });
});

it('refuses the id of a deleted task', async () => {
  await requireSuccess(users.owner.post(`/tasks/${records.task.id}/delete`, { reason: marker }));

  const { status, body } = await createTaskWithId(records.task.id);

  expect([status, body.code]).toEqual([409, 'DUPLICATE_ID']);
});
