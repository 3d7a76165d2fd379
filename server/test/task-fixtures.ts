import { randomUUID } from 'node:crypto';
import { createTestOrganization } from './test-organization.ts';

/** An organization with a supervisor and a worker. Today is Monday 1 March 2027. */
export async function createTaskFixture(options) {
  const organization = await createTestOrganization(options);
  const supervisor = await organization.createUser({ roles: ['supervisor'], displayName: 'Meera' });
  const worker = await organization.createUser({ displayName: 'Ravi' });

  /** A task that the supervisor assigns to the worker, with `path` for further requests. */
  async function createTask(fields = {}, creator = supervisor) {
    const { body } = await creator.post('/tasks', {
      title: 'Replace guard',
      assigneeId: worker.id,
      ...fields,
    });
    return { ...body, path: `/tasks/${body.id}` };
  }

  async function createDoneTask(fields = {}, creator = supervisor) {
    const task = await createTask(fields, creator);
    await worker.post(`${task.path}/complete`, {});
    return task;
  }

  /** An incident with one open corrective action for the worker. */
  async function createIncidentAction() {
    const investigator = await organization.createUser({ roles: ['safety_officer'] });
    const { body: incident } = await supervisor.post('/incidents', {
      id: randomUUID(),
      siteId: organization.site.id,
      type: 'near_miss',
      severity: 2,
      occurredAt: '2027-03-01T08:00:00+05:30',
      lat: 10,
      lng: 76,
      description: 'Hand caught in coupling',
    });
    const incidentPath = `/incidents/${incident.id}`;
    const id = randomUUID();
    await investigator.post(`${incidentPath}/actions`, {
      id,
      title: 'Replace guard',
      assigneeId: worker.id,
      priority: 'high',
    });
    return { investigator, incident, incidentPath, taskPath: `/tasks/${id}` };
  }

  return { organization, supervisor, worker, createTask, createDoneTask, createIncidentAction };
}

export async function listTitles(user, path) {
  const { body } = await user.get(path);
  return body.items.map((task) => task.title);
}
