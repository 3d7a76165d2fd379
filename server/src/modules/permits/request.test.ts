import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPermitFixtures, getTimestamp } from '../../../test/permit-fixtures.ts';

describe('POST /permits', () => {
  it('numbers the request and notifies the approver', async () => {
    const fixture = await createPermitFixtures();

    const { body } = await fixture.requestPermit();

    expect(body).toMatchObject({ number: 'PTW-0001', status: 'requested', hasApprover: true });
    expect(await fixture.listTitles(fixture.supervisor)).toEqual(['PTW-0001 needs your approval']);
  });

  it('saves a request that nobody else can decide, and says so', async () => {
    const fixture = await createPermitFixtures();

    const { body } = await fixture.requestPermit({}, fixture.supervisor);

    expect(body).toMatchObject({ status: 'requested', hasApprover: false });
  });

  it('ignores repeated values in its lists', async () => {
    const fixture = await createPermitFixtures();
    const scaffoldId = await fixture.createScaffold();

    const { body } = await fixture.requestPermit({
      additionalTypes: ['general', 'hot_work', 'hot_work'],
      crewIds: [fixture.crewMember.id, fixture.crewMember.id],
      scaffoldIds: [scaffoldId, scaffoldId],
    });

    expect(body).toMatchObject({
      additionalTypes: ['hot_work'],
      crewCount: 1,
      scaffolds: [{ id: scaffoldId }],
    });
  });

  it.each([
    ['PERMIT_END_BEFORE_START', { start: getTimestamp('17:00') }],
    ['PERMIT_END_PASSED', { end: getTimestamp('09:00') }],
    ['USER_NOT_AT_SITE', { crewIds: [randomUUID()] }],
    ['USER_NOT_AT_SITE', { fireWatchId: randomUUID() }],
    ['PERMIT_JHA_UNAVAILABLE', { jhaId: randomUUID() }],
    ['PERMIT_SCAFFOLD_UNAVAILABLE', { scaffoldIds: [randomUUID()] }],
  ])('returns 422 %s for invalid input (case %#)', async (code, fields) => {
    const fixture = await createPermitFixtures();

    expect(await fixture.requestPermit(fields)).toMatchObject({ status: 422, body: { code } });
  });

  it.each([
    ['red', { tag_status: 'red' }],
    ['dismantled', { tag_status: 'dismantled' }],
    ['overdue', { last_inspected_at: '2027-02-21T09:00:00+05:30' }],
  ])('refuses a scaffold that is %s', async (state, columns) => {
    const fixture = await createPermitFixtures();
    const scaffoldId = await fixture.createScaffold(columns);

    const response = await fixture.requestPermit({ scaffoldIds: [scaffoldId] });

    expect(response).toMatchObject({ status: 422, body: { details: { scaffoldId, state } } });
  });
});

describe('deciding a permit', () => {
  it("returns 403 for the approver's own request", async () => {
    const fixture = await createPermitFixtures();
    const { body: permit } = await fixture.requestPermit({}, fixture.supervisor);

    expect(await fixture.decidePermit(permit)).toMatchObject({
      status: 403,
      body: { code: 'OWN_RECORD' },
    });
  });

  it('applies one of two concurrent decisions', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createRequestedPermit();

    const responses = await Promise.all([
      fixture.decidePermit(permit),
      fixture.decidePermit(permit),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await fixture.listTitles(fixture.requester)).toEqual(['PTW-0001 was approved']);
  });

  it('shows the approver the hazards, the JHA and nearby permits', async () => {
    const fixture = await createPermitFixtures();
    await fixture.createActivePermit();
    await fixture.createRequestedPermit({ jhaId: await fixture.createJha() });

    const { body } = await fixture.supervisor.get('/approvals');

    expect(body.items).toMatchObject([
      {
        summary: {
          hazards: ['Pinch points'],
          jha: { status: 'signed' },
          nearbyPermits: [{ number: 'PTW-0001' }],
        },
      },
    ]);
  });

  it('drops a request from the inbox at its end', async () => {
    const fixture = await createPermitFixtures();
    await fixture.createRequestedPermit();
    fixture.setTime('16:00');

    expect((await fixture.supervisor.get('/approvals')).body.items).toEqual([]);
  });
});

describe('PATCH /permits/{id}', () => {
  const amendPermit = (user, { id, version }, fields) =>
    user.patch(`/permits/${id}`, { version, ...fields });

  it('records an extension and a crew change by an approver', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createActivePermit();

    const { body } = await amendPermit(fixture.supervisor, permit, {
      end: getTimestamp('18:00'),
      crewIds: [fixture.requester.id],
    });

    expect(body.auditEvents.at(-1).changes).toEqual([
      { field: 'crew', from: 'Lucia', to: 'Ravi' },
      { field: 'end', from: getTimestamp('16:00'), to: getTimestamp('18:00') },
    ]);
  });

  it.each(['requester', 'officer'])('returns 403 to the %s after approval', async (role) => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit();

    const response = await amendPermit(fixture[role], permit, { end: getTimestamp('18:00') });

    expect(response.status).toBe(403);
  });

  it('refuses to shorten an approved permit', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit();

    const { body } = await amendPermit(fixture.supervisor, permit, { end: getTimestamp('12:00') });

    expect(body.code).toBe('PERMIT_END_NOT_EXTENDED');
  });

  it('returns 409 for a stale version', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createApprovedPermit();
    await amendPermit(fixture.supervisor, permit, { end: getTimestamp('17:00') });

    const { body } = await amendPermit(fixture.supervisor, permit, { end: getTimestamp('18:00') });

    expect(body.code).toBe('STALE_VERSION');
  });
});

describe('a decision with a version', () => {
  it('returns 409 when the requester has since amended the permit', async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createRequestedPermit();
    const { version } = permit;
    await fixture.requester.patch(`/permits/${permit.id}`, { version, end: getTimestamp('23:00') });

    const { body } = await fixture.decidePermit(permit, { version });

    expect(body.code).toBe('STALE_VERSION');
  });

  it("accepts the version of the inbox's summary", async () => {
    const fixture = await createPermitFixtures();
    const permit = await fixture.createRequestedPermit();
    const [{ summary }] = (await fixture.supervisor.get('/approvals?scope=site')).body.items;

    const { body } = await fixture.decidePermit(permit, { version: summary.version });

    expect([summary.version, body.status]).toEqual([permit.version, 'approved']);
  });
});
