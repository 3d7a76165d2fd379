import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSafetyTeam } from '../../../test/safety-fixtures.ts';

const STEP = {
  text: 'Break the flange',
  hazard: 'Trapped pressure',
  control: 'Vent and prove zero pressure',
  controlLevel: 'engineering',
  riskBefore: { likelihood: 3, severity: 4 },
  riskAfter: { likelihood: 1, severity: 4 },
};
const EDITED_STEPS = [{ ...STEP, control: 'Fit a spade' }];

/** A JHA by `worker`, with `worker` and `colleague` as its crew. */
async function createJhaScenario(fields) {
  const team = await createSafetyTeam();
  const { organization, worker, colleague } = team;
  const siteId = organization.site.id;
  const crewIds = [worker.id, colleague.id];
  const { body: jha } = await worker.post('/jhas', {
    siteId,
    job: 'Replace a gasket',
    steps: [STEP],
    crewIds,
    ...fields,
  });
  const path = `/jhas/${jha.id}`;
  const signJha = (user, signature) => user.post(`${path}/sign`, { stepsVersion: 1, ...signature });

  async function insertActivePermit(requester, crew = []) {
    const id = randomUUID();
    await organization.insertRows('permits', [
      {
        id,
        site_id: siteId,
        number: 'PTW-0001',
        type: 'general',
        title: 'Gasket change',
        location: 'Pipe rack 4',
        lat: 10,
        lng: 76,
        starts_at: '2027-03-01T08:00:00+05:30',
        ends_at: '2027-03-01T16:00:00+05:30',
        hazards: [],
        jha_id: jha.id,
        requester_id: requester.id,
        status: 'active',
        activated_at: '2027-03-01T08:00:00+05:30',
        created_at: '2027-03-01T07:00:00+05:30',
      },
    ]);
    const crewRows = crew.map((user) => ({ permit_id: id, user_id: user.id }));
    await organization.insertRows('permit_crew_members', crewRows);
  }

  return {
    ...team,
    jha,
    path,
    crewIds,
    signJha,
    insertActivePermit,
    signAsWholeCrew: () => Promise.all([signJha(worker), signJha(colleague)]),
    editJha: (edit, user = worker) => user.patch(path, { version: 1, ...edit }),
  };
}

describe('POST /jhas', () => {
  it('saves a JHA with only its job as a draft', async () => {
    const { jha } = await createJhaScenario({ steps: undefined, crewIds: undefined });

    expect(jha).toMatchObject({ number: 'JHA-0001', status: 'draft', steps: [], crew: [] });
  });

  it('returns the highest risk scores of its steps', async () => {
    const unscoredStep = { ...STEP, riskBefore: null, riskAfter: null };

    const { jha } = await createJhaScenario({ steps: [unscoredStep, STEP] });

    expect(jha).toMatchObject({ highestRiskBefore: 12, highestRiskAfter: 4 });
  });

  it('asks the crew to sign', async () => {
    const { organization, colleague } = await createJhaScenario();

    expect(await organization.listNotifications(colleague)).toMatchObject([
      { title: 'Read and sign JHA-0001' },
    ]);
  });

  it('returns 422 for a crew member who is not at the site', async () => {
    const { jha } = await createJhaScenario({ crewIds: [randomUUID()] });

    expect(jha.code).toBe('USER_NOT_AT_SITE');
  });
});

describe('POST /jhas/{id}/sign', () => {
  it('leaves a draft while a signature is missing', async () => {
    const { colleague, signJha } = await createJhaScenario();

    expect((await signJha(colleague)).body).toMatchObject({ status: 'draft', signedCount: 1 });
  });

  it('makes the JHA signed when the whole crew signs at once', async () => {
    const { worker, path, signAsWholeCrew } = await createJhaScenario();

    await signAsWholeCrew();

    expect((await worker.get(path)).body.status).toBe('signed');
  });

  it('records one event for a repeated signature', async () => {
    const { colleague, signJha } = await createJhaScenario();
    await signJha(colleague);

    const { body } = await signJha(colleague);

    expect(body.auditEvents.map((event) => event.action)).toEqual(['created', 'signed']);
  });

  it('keeps the capture time and the arrival time of a queued signature', async () => {
    const { colleague, signJha } = await createJhaScenario();

    const { body } = await signJha(colleague, { capturedAt: '2027-03-01T09:00:00+05:30' });

    expect(body.crew[0]).toMatchObject({
      signedAt: '2027-03-01T03:30:00+00:00',
      receivedAt: '2027-03-01T03:45:00+00:00',
    });
  });

  it('returns 409 for a signature of earlier steps', async () => {
    const { colleague, signJha, editJha } = await createJhaScenario();
    await editJha({ steps: EDITED_STEPS });

    expect((await signJha(colleague)).body.code).toBe('JHA_STEPS_CHANGED');
  });

  it('keeps no signature that races with an edit of the steps', { repeats: 5 }, async () => {
    const { colleague, path, signJha, editJha } = await createJhaScenario();

    await Promise.all([signJha(colleague), editJha({ steps: EDITED_STEPS })]);

    expect((await colleague.get(path)).body.signedCount).toBe(0);
  });

  it('returns 403 to a user who is not on the crew', async () => {
    const { supervisor, signJha } = await createJhaScenario();

    expect((await signJha(supervisor)).body.code).toBe('NOT_ON_JHA_CREW');
  });

  it('returns 422 while there are no steps', async () => {
    const { colleague, signJha } = await createJhaScenario({ steps: [] });

    expect((await signJha(colleague)).body.code).toBe('JHA_HAS_NO_STEPS');
  });
});

describe('PATCH /jhas/{id}', () => {
  it('clears the signatures when the steps change', async () => {
    const { signAsWholeCrew, editJha } = await createJhaScenario();
    await signAsWholeCrew();

    const { body } = await editJha({ steps: EDITED_STEPS });

    expect(body).toMatchObject({ status: 'draft', signedCount: 0, stepsVersion: 2 });
  });

  it('tells the crew that the steps changed', async () => {
    const { organization, colleague, editJha } = await createJhaScenario();

    await editJha({ steps: EDITED_STEPS });

    expect(await organization.listNotifications(colleague)).toContainEqual(
      expect.objectContaining({ title: 'The steps of JHA-0001 changed' }),
    );
  });

  it('keeps the signatures when the same steps are sent again', async () => {
    const { signAsWholeCrew, editJha } = await createJhaScenario();
    await signAsWholeCrew();

    const { body } = await editJha({ job: 'Replace two gaskets', steps: [STEP] });

    expect(body).toMatchObject({ status: 'signed', stepsVersion: 1 });
  });

  it('keeps the other signatures when a member joins', async () => {
    const { supervisor, crewIds, signAsWholeCrew, editJha } = await createJhaScenario();
    await signAsWholeCrew();

    const { body } = await editJha({ crewIds: [...crewIds, supervisor.id, supervisor.id] });

    expect(body).toMatchObject({ status: 'draft', signedCount: 2, crewCount: 3 });
  });

  it('becomes signed when the last unsigned member leaves', async () => {
    const { worker, signJha, editJha } = await createJhaScenario();
    await signJha(worker);

    expect((await editJha({ crewIds: [worker.id] })).body.status).toBe('signed');
  });

  it('becomes a draft when the whole crew leaves', async () => {
    const { signAsWholeCrew, editJha } = await createJhaScenario();
    await signAsWholeCrew();

    expect((await editJha({ crewIds: [] })).body.status).toBe('draft');
  });

  it.each([
    [{ steps: EDITED_STEPS }, true],
    [{ job: 'Replace two gaskets' }, false],
  ])('with %j sets suspended of an active permit to %s', async (edit, suspended) => {
    const { worker, insertActivePermit, editJha } = await createJhaScenario();
    await insertActivePermit(worker);

    const { body } = await editJha(edit);

    expect(body).toMatchObject({ permits: [{ suspended }], runningPermitCount: suspended ? 0 : 1 });
  });

  it.each([
    ['supervisor', 200],
    ['colleague', 403],
    ['manager', 403],
  ])('answers the %s with %i', async (role, expectedStatus) => {
    const scenario = await createJhaScenario();

    const { status } = await scenario.editJha({ job: 'Another job' }, scenario[role]);

    expect(status).toBe(expectedStatus);
  });

  it('returns 409 for a stale version', async () => {
    const { editJha } = await createJhaScenario();
    await editJha({ crewIds: [] });

    expect((await editJha({ job: 'Another job' })).body.code).toBe('STALE_VERSION');
  });
});

describe('reading JHAs', () => {
  it('returns 403 to an uninvolved worker', async () => {
    const { organization, path } = await createJhaScenario();
    const otherWorker = await organization.createUser();

    expect((await otherWorker.get(path)).status).toBe(403);
  });

  it.each(['requester', 'crewMember'])('admits the %s of a linked permit', async (role) => {
    const { organization, path, insertActivePermit } = await createJhaScenario();
    const users = {
      requester: await organization.createUser(),
      crewMember: await organization.createUser(),
    };
    await insertActivePermit(users.requester, [users.crewMember]);

    expect((await users[role].get(path)).status).toBe(200);
  });

  it.each([
    ['awaitingMySignature=true', 1],
    ['awaitingMySignature=false', 0],
    ['mine=true', 1],
    ['status=signed', 0],
    ['search=gasket', 1],
    ['search=scaffold', 0],
    ['from=2027-03-01&to=2027-03-01', 1],
    ['to=2027-02-28', 0],
  ])('filters by %s to %i rows', async (query, expectedCount) => {
    const { colleague } = await createJhaScenario();

    expect((await colleague.get(`/jhas?${query}`)).body.items).toHaveLength(expectedCount);
  });

  it('lists an unsigned JHA on Home', async () => {
    const { colleague, jha } = await createJhaScenario();

    const { body } = await colleague.get('/home');

    expect(body.jhas).toMatchObject({
      awaitingSignatureCount: 1,
      awaitingSignature: [{ id: jha.id }],
    });
  });

  it('shows a comment in the timeline', async () => {
    const { colleague, path } = await createJhaScenario();

    const { body } = await colleague.post(`${path}/comments`, { comment: 'Add a drip tray' });

    expect(body.auditEvents.at(-1)).toMatchObject({
      action: 'commented',
      comment: 'Add a drip tray',
    });
  });

  it('exports a row for each JHA', async () => {
    const { supervisor } = await createJhaScenario();

    const { text } = await supervisor.get('/jhas/export');

    expect(text).toContain(
      'JHA-0001,Replace a gasket,Main site,Draft,Wanda Worker,2027-03-01 09:15,1,2,0,12,4',
    );
  });
});
