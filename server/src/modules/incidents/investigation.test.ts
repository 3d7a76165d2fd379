import { describe, expect, it } from 'vitest';
import { createIncidentScenario } from '../../../test/safety-fixtures.ts';

const RACE_REPETITION_COUNT = 5;

/** A submitted incident at `path`, with functions that act on it as the safety officer. */
async function createInvestigation() {
  const scenario = await createIncidentScenario();
  const { officer, colleague } = scenario;
  const { body } = await scenario.reportIncident({ injured: [{ userId: colleague.id }] });
  const path = `/incidents/${body.id}`;
  const getIncident = async () => (await officer.get(path)).body;
  const editIncident = async (fields) =>
    officer.patch(path, { version: (await getIncident()).version, ...fields });
  return {
    ...scenario,
    path,
    getIncident,
    editIncident,
    recordRootCause: () => editIncident({ rootCause: 'A leaking gland' }),
    addAction: () =>
      officer.post(`${path}/actions`, { title: 'Repack the gland', assigneeId: colleague.id }),
    closeIncident: () => officer.post(`${path}/close`, {}),
  };
}

/** An investigation with a root cause and one open task at `taskPath`. */
async function createInvestigationWithTask() {
  const investigation = await createInvestigation();
  await investigation.recordRootCause();
  const { body } = await investigation.addAction();
  const taskId = body.tasks[0].id;
  const taskPath = `/tasks/${taskId}`;
  return {
    ...investigation,
    taskId,
    taskPath,
    completeTask: () => investigation.colleague.post(`${taskPath}/complete`, {}),
    reopenTask: () => investigation.officer.post(`${taskPath}/reopen`, { comment: 'It drips' }),
  };
}

describe('POST /incidents/{id}/assign', () => {
  it('starts the investigation with the caller as investigator', async () => {
    const { officer, path } = await createInvestigation();

    const { body } = await officer.post(`${path}/assign`, {});

    expect(body).toMatchObject({ status: 'investigating', investigator: { id: officer.id } });
  });

  it('notifies another investigator who is assigned', async () => {
    const { organization, officer, path } = await createInvestigation();
    const otherOfficer = await organization.createUser({ roles: ['safety_officer'] });

    await officer.post(`${path}/assign`, { investigatorId: otherOfficer.id });

    expect(await organization.listNotifications(otherOfficer)).toMatchObject([
      { title: 'You are investigating INC-0001' },
    ]);
  });

  it('returns 422 for a user who cannot investigate', async () => {
    const { officer, supervisor, path } = await createInvestigation();

    const { body } = await officer.post(`${path}/assign`, { investigatorId: supervisor.id });

    expect(body.code).toBe('INVESTIGATOR_NOT_PERMITTED');
  });
});

describe('PATCH /incidents/{id}', () => {
  it('records the findings and starts the investigation', async () => {
    const { editIncident } = await createInvestigation();
    const findings = { type: 'release', severity: 3, psmTier: 2, rootCause: 'A leaking gland' };

    const { body } = await editIncident(findings);

    expect(body).toMatchObject({ ...findings, status: 'investigating', version: 2 });
  });

  it('clears the tier with null', async () => {
    const { editIncident } = await createInvestigation();
    await editIncident({ psmTier: 1 });

    expect((await editIncident({ psmTier: null })).body.psmTier).toBeNull();
  });

  it('stores an outcome, and names the field without its value in the timeline', async () => {
    const { colleague, editIncident } = await createInvestigation();
    const outcome = { outcome: 'lost_time', dayCount: 4 };

    const { body } = await editIncident({ injured: [{ userId: colleague.id, ...outcome }] });

    expect(body.injured).toMatchObject([outcome]);
    expect(body.auditEvents.at(-1).changes).toEqual([{ field: 'injured' }]);
  });

  it('returns 400 for days on a first aid case', async () => {
    const { editIncident } = await createInvestigation();

    const { body } = await editIncident({
      injured: [{ visitorName: 'Vera', outcome: 'first_aid', dayCount: 2 }],
    });

    expect(body.details.field).toBe('injured.0.dayCount');
  });

  it('changes nothing when the values are the current ones', async () => {
    const { colleague, editIncident } = await createInvestigation();
    const injured = [{ userId: colleague.id, outcome: null, dayCount: null }];

    const { body } = await editIncident({ severity: 2, injured });

    expect(body).toMatchObject({ status: 'submitted', version: 1 });
  });

  it('notifies managers when the severity rises to 4', async () => {
    const { organization, manager, editIncident } = await createInvestigation();

    await editIncident({ severity: 4 });

    expect(await organization.listNotifications(manager)).toHaveLength(1);
  });

  it('returns 409 for a stale version', async () => {
    const { editIncident } = await createInvestigation();
    await editIncident({ severity: 3 });

    expect((await editIncident({ version: 1, severity: 1 })).body.code).toBe('STALE_VERSION');
  });

  it('returns 403 to a safety officer of another site', async () => {
    const { organization, path } = await createInvestigation();
    const sites = [await organization.createSite()];
    const otherOfficer = await organization.createUser({ roles: ['safety_officer'], sites });

    expect((await otherOfficer.patch(path, { version: 1, severity: 1 })).status).toBe(403);
  });
});

describe('POST /incidents/{id}/close', () => {
  it('returns 409 without a root cause', async () => {
    const { closeIncident } = await createInvestigation();

    const { status, body } = await closeIncident();

    expect([status, body.details.isRootCauseMissing]).toEqual([409, true]);
  });

  it('returns 409 naming an open task', async () => {
    const { taskId, closeIncident } = await createInvestigationWithTask();

    const { status, body } = await closeIncident();

    expect([status, body.details.openTaskIds]).toEqual([409, [taskId]]);
  });

  it('closes once the task is done', async () => {
    const { completeTask, closeIncident } = await createInvestigationWithTask();
    await completeTask();

    expect((await closeIncident()).body.status).toBe('closed');
  });

  it('notifies the reporter', async () => {
    const { organization, worker, recordRootCause, closeIncident } = await createInvestigation();
    await recordRootCause();

    await closeIncident();

    expect(await organization.listNotifications(worker)).toContainEqual(
      expect.objectContaining({ title: 'The investigation of INC-0001 is closed' }),
    );
  });

  it('lists a deleted action with its reason', async () => {
    const { officer, taskPath, getIncident } = await createInvestigationWithTask();

    await officer.post(`${taskPath}/delete`, { reason: 'The pump is being replaced' });

    expect((await getIncident()).deletedTaskEvents).toMatchObject([
      { comment: 'The pump is being replaced' },
    ]);
  });

  it('refuses an edit afterwards', async () => {
    const { recordRootCause, closeIncident, editIncident } = await createInvestigation();
    await recordRootCause();
    await closeIncident();

    expect((await editIncident({ rootCause: '' })).body.code).toBe('WRONG_STATUS');
  });

  it(
    'lets only one of closing and adding an action succeed',
    { repeats: RACE_REPETITION_COUNT },
    async () => {
      const { recordRootCause, closeIncident, addAction } = await createInvestigation();
      await recordRootCause();

      const responses = await Promise.all([closeIncident(), addAction()]);

      expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
    },
  );

  it(
    'ends investigating when closing races with a task being sent back',
    { repeats: RACE_REPETITION_COUNT },
    async () => {
      const { completeTask, reopenTask, closeIncident, getIncident } =
        await createInvestigationWithTask();
      await completeTask();

      await Promise.all([closeIncident(), reopenTask()]);

      expect(await getIncident()).toMatchObject({ status: 'investigating', openTaskCount: 1 });
    },
  );
});

describe('reopening', () => {
  it('follows a task of a closed incident being sent back', async () => {
    const { completeTask, reopenTask, closeIncident, getIncident } =
      await createInvestigationWithTask();
    await completeTask();
    await closeIncident();

    await reopenTask();

    expect(await getIncident()).toMatchObject({ status: 'investigating', closedAt: null });
  });

  it('records the reason of an investigator', async () => {
    const { officer, path, recordRootCause, closeIncident } = await createInvestigation();
    await recordRootCause();
    await closeIncident();

    const { body } = await officer.post(`${path}/reopen`, { reason: 'Still off work' });

    expect(body.auditEvents.at(-1)).toMatchObject({
      action: 'reopened',
      comment: 'Still off work',
    });
  });

  it('returns 409 for an incident that is not closed', async () => {
    const { officer, path } = await createInvestigation();

    expect((await officer.post(`${path}/reopen`, { reason: 'Too early' })).status).toBe(409);
  });
});
