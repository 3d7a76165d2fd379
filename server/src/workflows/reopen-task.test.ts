import { describe, expect, it } from 'vitest';
import { createTaskFixture } from '../../test/task-fixtures.ts';

async function createClosableIncident() {
  const { worker, supervisor, createIncidentAction } = await createTaskFixture();
  const { investigator, incidentPath, taskPath } = await createIncidentAction();
  const { body: incident } = await investigator.get(incidentPath);
  await investigator.patch(incidentPath, { version: incident.version, rootCause: 'Worn guard' });
  await worker.post(`${taskPath}/complete`, {});
  return {
    closeIncident: () => investigator.post(`${incidentPath}/close`, {}),
    reopenTask: () => supervisor.post(`${taskPath}/reopen`, { comment: 'A bolt is missing' }),
    getIncidentStatus: async () => (await investigator.get(incidentPath)).body.status,
  };
}

describe('reopenTask', () => {
  it('reopens the closed incident of the task', async () => {
    const { closeIncident, reopenTask, getIncidentStatus } = await createClosableIncident();
    expect((await closeIncident()).body.status).toBe('closed');

    await reopenTask();

    expect(await getIncidentStatus()).toBe('investigating');
  });

  it('leaves the incident open when it is closed at the same moment', async () => {
    const { closeIncident, reopenTask, getIncidentStatus } = await createClosableIncident();

    await Promise.all([closeIncident(), reopenTask()]);

    expect(await getIncidentStatus()).toBe('investigating');
  });
});
