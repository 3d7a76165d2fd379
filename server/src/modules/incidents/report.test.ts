import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createIncidentScenario } from '../../../test/safety-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';

describe('POST /incidents', () => {
  it('stores a numbered report with its injured persons and photos', async () => {
    const { organization, worker, colleague, reportIncident } = await createIncidentScenario();
    const photos = [await organization.createUpload(worker)];

    const { body } = await reportIncident({
      injured: [{ userId: colleague.id }, { visitorName: 'Vera Visitor' }],
      photos,
    });

    expect(body).toMatchObject({
      number: 'INC-0001',
      status: 'submitted',
      photos,
      injured: [{ user: { id: colleague.id } }, { visitorName: 'Vera Visitor' }],
      auditEvents: [{ action: 'reported', actor: { id: worker.id } }],
    });
  });

  it.each([
    [3, { supervisor: 1, officer: 1, manager: 0, colleague: 0 }],
    [4, { supervisor: 1, officer: 1, manager: 1, colleague: 0 }],
  ])('notifies by role at severity %i', async (severity, expectedCounts) => {
    const scenario = await createIncidentScenario();

    await scenario.reportIncident({ severity });

    for (const [role, count] of Object.entries(expectedCounts)) {
      expect(await scenario.organization.listNotifications(scenario[role])).toHaveLength(count);
    }
  });

  it('keeps the description out of the notification', async () => {
    const { organization, officer, reportIncident } = await createIncidentScenario();

    await reportIncident({ description: 'Colin broke his wrist' });

    const [notification] = await organization.listNotifications(officer);
    expect(notification.body).toBe('Injury at Main site, severity 2 of 5.');
  });

  it('dates a queued report at its capture time', async () => {
    const { reportIncident } = await createIncidentScenario();

    const { body } = await reportIncident({ capturedAt: '2027-03-01T06:00:00+05:30' });

    const expectedTime = '2027-03-01T00:30:00.000Z';
    expect(body).toMatchObject({ occurredAt: expectedTime, capturedAt: expectedTime });
  });

  it('returns 422 for a time in the future', async () => {
    const { reportIncident } = await createIncidentScenario();

    const { body } = await reportIncident({ occurredAt: '2027-03-02T09:00:00+05:30' });

    expect(body).toMatchObject({ code: 'INCIDENT_IN_FUTURE', details: { field: 'occurredAt' } });
  });

  it('accepts a time that is ahead only because the phone clock is fast', async () => {
    const { worker, reportIncident } = await createIncidentScenario();
    const phoneTime = '2027-03-01T11:00:00+05:30';

    const { body } = await reportIncident({ occurredAt: phoneTime }, worker, {
      'Sent-At': phoneTime,
    });

    expect(body.occurredAt).toBe('2027-03-01T03:45:00.000Z');
  });

  it('stores one incident when a report is retried twice at once', async () => {
    const { worker, reportIncident } = await createIncidentScenario();
    const headers = { 'Idempotency-Key': randomUUID() };

    await Promise.all([reportIncident({}, worker, headers), reportIncident({}, worker, headers)]);

    expect((await worker.get('/incidents')).body.items).toHaveLength(1);
  });

  it.each([
    ['neither a user nor a name', () => [{}]],
    ['both a user and a name', (userId) => [{ userId, visitorName: 'Vera' }]],
    ['the same user twice', (userId) => [{ userId }, { userId }]],
  ])('returns 400 when injured has %s', async (_title, createInjured) => {
    const { worker, reportIncident } = await createIncidentScenario();

    const { status } = await reportIncident({ injured: createInjured(worker.id) });

    expect(status).toBe(400);
  });

  it('returns 422 for an injured user of another organization', async () => {
    const { reportIncident } = await createIncidentScenario();
    const outsider = await (await createTestOrganization()).createUser();

    const { body } = await reportIncident({ injured: [{ userId: outsider.id }] });

    expect(body.code).toBe('INJURED_USER_UNKNOWN');
  });

  it('returns 403 for a site that is not the reporter’s', async () => {
    const { organization, reportIncident } = await createIncidentScenario();

    const { status } = await reportIncident({ siteId: (await organization.createSite()).id });

    expect(status).toBe(403);
  });
});

describe('GET /incidents/{id}', () => {
  it.each([
    ['worker', 2],
    ['officer', 2],
    ['colleague', 1],
    ['supervisor', 0],
    ['manager', 0],
  ])('shows the %s %i of two injured persons', async (role, expectedCount) => {
    const scenario = await createIncidentScenario();
    const injured = [{ userId: scenario.colleague.id }, { visitorName: 'Vera Visitor' }];
    const { body: incident } = await scenario.reportIncident({ injured });

    const { body } = await scenario[role].get(`/incidents/${incident.id}`);

    expect([body.injured.length, body.injuredCount]).toEqual([expectedCount, 2]);
  });

  it('returns 403 to an uninvolved worker', async () => {
    const { colleague, reportIncident } = await createIncidentScenario();
    const { body } = await reportIncident();

    expect((await colleague.get(`/incidents/${body.id}`)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const { body } = await (await createIncidentScenario()).reportIncident();
    const { officer } = await createIncidentScenario();

    expect((await officer.get(`/incidents/${body.id}`)).status).toBe(404);
  });
});

describe('follow-up on a report', () => {
  it('notifies the reporter of a comment', async () => {
    const { organization, worker, supervisor, reportIncident } = await createIncidentScenario();
    const { body } = await reportIncident();

    await supervisor.post(`/incidents/${body.id}/comments`, { comment: 'Was the light on?' });

    expect(await organization.listNotifications(worker)).toMatchObject([
      { title: 'Sue Supervisor commented on INC-0001' },
    ]);
  });

  it('lets the reporter add a photo later', async () => {
    const { organization, worker, reportIncident } = await createIncidentScenario();
    const { body: incident } = await reportIncident();
    const photos = [await organization.createUpload(worker)];

    const { body } = await worker.post(`/incidents/${incident.id}/photos`, { photos });

    expect(body.photos).toEqual(photos);
  });
});

describe('GET /incidents', () => {
  async function listNumbers(user, query) {
    return (await user.get(`/incidents?${query}`)).body.items.map((item) => item.number);
  }

  it.each([
    ['type=fire', ['INC-0002']],
    ['severity=2', ['INC-0001']],
    ['minSeverity=4', ['INC-0002']],
    ['psmTier=2', ['INC-0002']],
    ['status=submitted', ['INC-0001']],
    ['search=STAIRS', ['INC-0001']],
    ['search=inc-2', ['INC-0002']],
    ['from=2027-03-01', ['INC-0002']],
    ['to=2027-02-28', ['INC-0001']],
    ['mine=true', ['INC-0002']],
  ])('filters by %s', async (query, expectedNumbers) => {
    const { officer, reportIncident } = await createIncidentScenario();
    await reportIncident({ occurredAt: '2027-02-28T23:59:00+05:30' });
    const fire = { type: 'fire', severity: 4, description: 'Lagging caught fire' };
    const { body } = await reportIncident({ ...fire, occurredAt: '2027-03-01T00:00:00+05:30' });
    await officer.patch(`/incidents/${body.id}`, { version: 1, psmTier: 2 });

    expect(await listNumbers(officer, query)).toEqual(expectedNumbers);
  });

  it.each([
    ['first_aid', 'user', []],
    ['medical_treatment', 'user', ['recordable']],
    ['restricted_work', 'user', ['recordable', 'dart']],
    ['lost_time', 'user', ['recordable', 'dart', 'lost_time']],
    ['fatality', 'user', ['recordable', 'lost_time']],
    ['lost_time', 'visitor', []],
  ])('classifies %s of a %s as %j', async (outcome, personType, expectedClasses) => {
    const { worker, officer, manager, reportIncident } = await createIncidentScenario();
    const person = personType === 'user' ? { userId: worker.id } : { visitorName: 'Vera' };
    const { body } = await reportIncident();
    const injured = [{ ...person, outcome, dayCount: null }];
    await officer.patch(`/incidents/${body.id}`, { version: 1, injured });

    const matchingClasses = [];
    for (const injuryClass of ['recordable', 'dart', 'lost_time']) {
      const numbers = await listNumbers(manager, `injuryClass=${injuryClass}`);
      if (numbers.length > 0) matchingClasses.push(injuryClass);
    }

    expect(matchingClasses).toEqual(expectedClasses);
  });

  it('does not reveal an outcome to a supervisor through injuryClass', async () => {
    const { worker, officer, supervisor, reportIncident } = await createIncidentScenario();
    const { body } = await reportIncident();
    const injured = [{ userId: worker.id, outcome: 'lost_time', dayCount: 3 }];
    await officer.patch(`/incidents/${body.id}`, { version: 1, injured });

    expect(await listNumbers(supervisor, 'injuryClass=lost_time')).toEqual([]);
  });

  it('pages through incidents of the same time without a gap or repeat', async () => {
    const { worker, reportIncident } = await createIncidentScenario();
    await Promise.all([reportIncident(), reportIncident(), reportIncident()]);

    const { body: firstPage } = await worker.get('/incidents?limit=2');
    const lastNumbers = await listNumbers(worker, `cursor=${firstPage.nextCursor}`);

    const numbers = [...firstPage.items.map((item) => item.number), ...lastNumbers];
    expect(numbers.toSorted()).toEqual(['INC-0001', 'INC-0002', 'INC-0003']);
  });

  it('exports local times and no injured name', async () => {
    const { officer, reportIncident } = await createIncidentScenario();
    await reportIncident({ description: '=1+1', injured: [{ visitorName: 'Vera Visitor' }] });

    const { text } = await officer.get('/incidents/export');

    expect(text.split('\r\n')[1]).toBe(
      "INC-0001,2027-03-01 09:15,Main site,Injury,2,,Submitted,'=1+1,,1,Wanda Worker,,0,0",
    );
  });
});
