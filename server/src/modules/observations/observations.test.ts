import { describe, expect, it } from 'vitest';
import { createObservationScenario } from '../../../test/safety-fixtures.ts';

describe('POST /observations', () => {
  it('stores the reporter, time and photo', async () => {
    const { organization, worker, report } = await createObservationScenario();
    const photos = [await organization.createUpload(worker)];

    const { body } = await worker.post('/observations', { ...report, photos });

    expect(body).toMatchObject({
      reporter: { id: worker.id },
      observedAt: '2027-03-01T03:45:00.000Z',
      receivedAt: null,
      photos,
    });
  });

  it('dates a queued observation on its local day of capture', async () => {
    const { worker, report } = await createObservationScenario();

    const { body } = await worker.post('/observations', {
      ...report,
      capturedAt: '2027-02-28T00:30:00+05:30',
    });

    expect(body).toMatchObject({
      observedOn: '2027-02-28',
      receivedAt: '2027-03-01T03:45:00.000Z',
    });
  });

  it.each([
    ['unsafe', { supervisor: 1, officer: 1, manager: 0 }],
    ['safe', { supervisor: 0, officer: 0, manager: 0 }],
  ])('notifies by role when the kind is %s', async (kind, expectedCounts) => {
    const scenario = await createObservationScenario();

    await scenario.worker.post('/observations', { ...scenario.report, kind });

    for (const [role, count] of Object.entries(expectedCounts)) {
      expect(await scenario.organization.listNotifications(scenario[role])).toHaveLength(count);
    }
  });

  it('returns 400 for an anonymous flag, in place of recording the reporter', async () => {
    const { worker, report } = await createObservationScenario();

    expect((await worker.post('/observations', { ...report, anonymous: true })).status).toBe(400);
  });
});

describe('reading observations', () => {
  it('hides an observation from another worker', async () => {
    const { worker, colleague, report } = await createObservationScenario();
    const { body } = await worker.post('/observations', report);

    expect((await colleague.get(`/observations/${body.id}`)).status).toBe(403);
  });

  it.each([
    ['kind=safe', 'safe'],
    ['category=ppe', 'safe'],
    ['search=walkway', 'unsafe'],
    ['to=2027-02-28', 'unsafe'],
    ['from=2027-03-01', 'safe'],
    ['hasAction=true', 'unsafe'],
    ['hasAction=false', 'safe'],
    ['mine=true', 'safe'],
  ])('filters by %s', async (query, expectedKind) => {
    const { worker, supervisor, report } = await createObservationScenario();
    const capturedAt = '2027-02-28T12:00:00+05:30';
    const { body: unsafe } = await worker.post('/observations', { ...report, capturedAt });
    await supervisor.post(`/observations/${unsafe.id}/actions`, {
      title: 'Mop',
      assigneeId: worker.id,
    });
    await supervisor.post('/observations', { ...report, kind: 'safe', category: 'ppe', note: '' });

    const { body } = await supervisor.get(`/observations?${query}`);

    expect(body.items).toMatchObject([{ kind: expectedKind }]);
  });

  it('pages through named and anonymous observations without a gap or repeat', async () => {
    const { worker, supervisor, report } = await createObservationScenario();
    await worker.post('/observations', report);
    await worker.post('/observations/anonymous', report);
    await worker.post('/observations/anonymous', report);

    const { body: firstPage } = await supervisor.get('/observations?limit=2');
    const { body: lastPage } = await supervisor.get(`/observations?cursor=${firstPage.nextCursor}`);

    const { body: singlePage } = await supervisor.get('/observations');
    expect([...firstPage.items, ...lastPage.items]).toEqual(singlePage.items);
  });

  it('returns positions for the map', async () => {
    const { worker, officer, report } = await createObservationScenario();
    await worker.post('/observations', report);

    const { body } = await officer.get('/observations/map');

    expect(body).toMatchObject({
      items: [{ lat: report.lat, lng: report.lng }],
      isTruncated: false,
    });
  });

  it('exports in the language of the caller', async () => {
    const { organization, worker, report } = await createObservationScenario();
    const reader = await organization.createUser({ roles: ['supervisor'], language: 'es' });
    await worker.post('/observations', report);

    const { text } = await reader.get('/observations/export');

    expect(text).toContain('2027-03-01,09:15,Main site,Insegura,Orden y limpieza');
  });
});

describe('POST /observations/{id}/actions', () => {
  async function createActionScenario(fields) {
    const scenario = await createObservationScenario();
    const { organization, worker, colleague, report } = scenario;
    const photos = [await organization.createUpload(worker)];
    const { body } = await worker.post('/observations', { ...report, photos, ...fields });
    const addAction = (user) =>
      user.post(`/observations/${body.id}/actions`, { title: 'Mop', assigneeId: colleague.id });
    return { ...scenario, photos, addAction };
  }

  it('creates a task with the note and the photo', async () => {
    const { supervisor, colleague, report, photos, addAction } = await createActionScenario();

    const { body } = await addAction(supervisor);

    const { body: task } = await colleague.get(`/tasks/${body.tasks[0].id}`);
    expect(task).toMatchObject({ source: 'observation', description: report.note, photos });
  });

  it('notifies the reporter', async () => {
    const { organization, worker, officer, addAction } = await createActionScenario();

    await addAction(officer);

    expect(await organization.listNotifications(worker)).toMatchObject([
      { title: 'Your observation led to an action' },
    ]);
  });

  it('returns 422 for a safe observation', async () => {
    const { supervisor, addAction } = await createActionScenario({ kind: 'safe' });

    expect((await addAction(supervisor)).body.code).toBe('OBSERVATION_NOT_UNSAFE');
  });

  it('returns 403 to a worker', async () => {
    const { worker, addAction } = await createActionScenario();

    expect((await addAction(worker)).status).toBe(403);
  });
});

describe('POST /observations/{id}/comments', () => {
  it('notifies the reporter', async () => {
    const { organization, worker, supervisor, report } = await createObservationScenario();
    const { body } = await worker.post('/observations', report);

    await supervisor.post(`/observations/${body.id}/comments`, { comment: 'Thank you' });

    expect(await organization.listNotifications(worker)).toHaveLength(1);
  });
});
