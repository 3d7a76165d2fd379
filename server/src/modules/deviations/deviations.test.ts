import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { pool } from '../../../test/test-server.ts';
import { deviationExpiryWarningJob } from './jobs.ts';

const EXPIRY_TIME = '2027-04-01T00:00:00+05:30';

async function createDeviationFixture() {
  const organization = await createTestOrganization();
  const requester = await organization.createUser({ roles: ['safety_officer'] });
  const approver = await organization.createUser({ roles: ['manager'] });
  const requestDeviation = (fields = {}) =>
    requester.post('/deviations', {
      siteId: organization.site.id,
      standard: 'Relief valve testing',
      justification: 'Cannot be isolated',
      compensatingControls: 'Lower pressure',
      expiresAt: '2027-04-01',
      approverId: approver.id,
      ...fields,
    });
  const decideDeviation = (id, decision = 'approve', user = approver) =>
    user.post(`/approvals/${id}/decision`, { decision, comment: 'Reviewed' });
  const getDeviation = async (id) => (await requester.get(`/deviations/${id}`)).body;
  return { organization, requester, approver, requestDeviation, decideDeviation, getDeviation };
}

/** A deviation that expires on 1 April, and is pending unless `decision` is given. */
async function createRequestedDeviation(decision = undefined) {
  const fixture = await createDeviationFixture();
  const { body: deviation } = await fixture.requestDeviation();
  if (decision) await fixture.decideDeviation(deviation.id, decision);
  return { ...fixture, deviation, id: deviation.id };
}

describe('POST /deviations', () => {
  it('stores a pending request and notifies its approver', async () => {
    const { organization, approver, deviation } = await createRequestedDeviation();

    expect(deviation).toMatchObject({ number: 'DEV-0001', status: 'pending', hasApprover: true });
    expect(await organization.listNotifications(approver)).toMatchObject([
      { recordId: deviation.id },
    ]);
  });

  it('returns 422 for an expiry date of today', async () => {
    const { requestDeviation } = await createDeviationFixture();

    const { body } = await requestDeviation({ expiresAt: '2027-03-01' });

    expect(body.code).toBe('DEVIATION_EXPIRY_NOT_IN_FUTURE');
  });

  it('returns 422 when the requester names themselves', async () => {
    const { requester, requestDeviation } = await createDeviationFixture();

    const { body } = await requestDeviation({ approverId: requester.id });

    expect(body.code).toBe('DEVIATION_APPROVER_NOT_ELIGIBLE');
  });

  it('requires an approver when the site has one', async () => {
    const { requestDeviation } = await createDeviationFixture();

    const { body } = await requestDeviation({ approverId: undefined });

    expect(body.code).toBe('DEVIATION_APPROVER_REQUIRED');
  });

  it('saves the request and says so when nobody else can decide it', async () => {
    const { approver, requestDeviation } = await createDeviationFixture();
    await pool.execute(sql`UPDATE users SET disabled = true WHERE id = ${approver.id}`);

    const { body } = await requestDeviation({ approverId: undefined });

    expect(body).toMatchObject({ status: 'pending', approver: null, hasApprover: false });
  });

  it("offers only the site's other deciders as approvers", async () => {
    const { organization, requester, approver } = await createDeviationFixture();
    await organization.createUser({ roles: ['supervisor'] });
    await organization.createUser({ roles: ['manager'], sites: [await organization.createSite()] });

    const { body } = await requester.get('/deviations/approvers');

    expect(body.items).toMatchObject([{ id: approver.id, siteIds: [organization.site.id] }]);
  });
});

describe('deciding a deviation', () => {
  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('records the decision %s and notifies the requester', async (decision, status) => {
    const { organization, requester, id, getDeviation } = await createRequestedDeviation(decision);

    expect(await getDeviation(id)).toMatchObject({ status, comment: 'Reviewed' });
    expect(await organization.listNotifications(requester)).toMatchObject([
      { title: `Deviation DEV-0001 ${status}` },
    ]);
  });

  it("appears in the named approver's inbox only", async () => {
    const { organization, approver, id } = await createRequestedDeviation();
    const otherManager = await organization.createUser({ roles: ['manager'] });

    expect((await approver.get('/approvals')).body.items).toMatchObject([{ id }]);
    expect((await otherManager.get('/approvals')).body.items).toEqual([]);
  });

  it('returns 403 for a decider who is not the named approver', async () => {
    const { organization, id, decideDeviation } = await createRequestedDeviation();
    const otherManager = await organization.createUser({ roles: ['manager'] });

    const response = await decideDeviation(id, 'approve', otherManager);

    expect(response.status).toBe(403);
  });

  it('applies one of two concurrent decisions', async () => {
    const { id, decideDeviation } = await createRequestedDeviation();

    const responses = await Promise.all([decideDeviation(id), decideDeviation(id, 'reject')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 409 once the request has expired', async () => {
    const { organization, id, decideDeviation } = await createRequestedDeviation();
    organization.setTime(EXPIRY_TIME);

    const response = await decideDeviation(id);

    expect(response.status).toBe(409);
  });
});

describe('POST /deviations/{id}/change-approver', () => {
  it('moves the decision to the new approver', async () => {
    const { organization, requester, id, decideDeviation } = await createRequestedDeviation();
    const otherManager = await organization.createUser({ roles: ['manager'] });

    await requester.post(`/deviations/${id}/change-approver`, { approverId: otherManager.id });

    expect((await decideDeviation(id)).status).toBe(403);
    expect((await decideDeviation(id, 'approve', otherManager)).status).toBe(200);
  });

  it('returns 403 for anybody but the requester', async () => {
    const { organization, approver, id } = await createRequestedDeviation();
    const supervisor = await organization.createUser({ roles: ['supervisor'] });

    const response = await supervisor.post(`/deviations/${id}/change-approver`, {
      approverId: approver.id,
    });

    expect(response.status).toBe(403);
  });

  it('returns 409 after the decision', async () => {
    const { requester, approver, id } = await createRequestedDeviation('approve');

    const response = await requester.post(`/deviations/${id}/change-approver`, {
      approverId: approver.id,
    });

    expect(response.status).toBe(409);
  });
});

describe('expiry', () => {
  it.each([
    ['approve', '2027-03-31T23:59:00+05:30', 'approved'],
    ['approve', EXPIRY_TIME, 'expired'],
    ['reject', EXPIRY_TIME, 'rejected'],
  ])('reads the decision %s at %s as %s with no job run', async (decision, time, status) => {
    const { organization, id, getDeviation } = await createRequestedDeviation(decision);

    organization.setTime(time);

    expect((await getDeviation(id)).status).toBe(status);
  });

  async function runJobOnDates({ organization, requester }, dates) {
    for (const date of dates) {
      organization.setTime(`${date}T00:20:00+05:30`);
      await organization.runJob(deviationExpiryWarningJob);
    }
    const notifications = await organization.listNotifications(requester);
    return notifications.filter(({ kind }) => kind === 'safety').map(({ title }) => title);
  }

  it('warns the requester once, 7 days before', async () => {
    const fixture = await createRequestedDeviation('approve');

    const warnings = await runJobOnDates(fixture, ['2027-03-24', '2027-03-25', '2027-03-26']);

    expect(warnings).toEqual(['Deviation DEV-0001 expires in 7 days']);
  });

  it('gives no warning once a renewal is approved', async () => {
    const fixture = await createRequestedDeviation('approve');
    const { body } = await fixture.requestDeviation({
      previousId: fixture.id,
      expiresAt: '2027-06-01',
    });
    await fixture.decideDeviation(body.id);

    expect(await runJobOnDates(fixture, ['2027-03-25'])).toEqual([]);
  });
});

describe('renewal', () => {
  it('links the new request and the old one both ways', async () => {
    const { id, requestDeviation, getDeviation } = await createRequestedDeviation('approve');

    const { body } = await requestDeviation({ previousId: id, expiresAt: '2027-06-01' });

    expect(body).toMatchObject({ status: 'pending', previous: { id, status: 'approved' } });
    expect(await getDeviation(id)).toMatchObject({ renewal: { id: body.id }, allowedActions: [] });
  });

  it('accepts one of two concurrent renewals', async () => {
    const { id, requestDeviation } = await createRequestedDeviation('approve');

    const responses = await Promise.all([1, 2].map(() => requestDeviation({ previousId: id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('accepts another renewal after one is rejected', async () => {
    const { id, requestDeviation, decideDeviation } = await createRequestedDeviation('approve');
    const { body } = await requestDeviation({ previousId: id });
    await decideDeviation(body.id, 'reject');

    const response = await requestDeviation({ previousId: id });

    expect(response.status).toBe(200);
  });

  it('returns 409 while the old request is pending', async () => {
    const { id, requestDeviation } = await createRequestedDeviation();

    const { body } = await requestDeviation({ previousId: id });

    expect(body.code).toBe('WRONG_STATUS');
  });
});

describe('reading deviations', () => {
  it.each([
    ['', ['DEV-0002', 'DEV-0001']],
    ['status=pending', ['DEV-0002']],
    ['expiringSoon=true', ['DEV-0001']],
    ['search=shower', ['DEV-0002']],
    ['from=2027-03-26', ['DEV-0002']],
    ['to=2027-03-25', ['DEV-0001']],
  ])('filters the list by "%s"', async (query, expectedNumbers) => {
    const { organization, approver, requestDeviation } = await createRequestedDeviation('approve');
    organization.setTime('2027-03-26T00:10:00+05:30');
    await requestDeviation({ standard: 'Safety showers' });

    const { body } = await approver.get(`/deviations?${query}`);

    expect(body.items.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it('continues from a cursor between rows of the same time', async () => {
    const { approver, requestDeviation } = await createRequestedDeviation();
    await requestDeviation();
    const { body: firstPage } = await approver.get('/deviations?limit=1');

    const { body } = await approver.get(`/deviations?cursor=${firstPage.nextCursor}`);

    const numbers = [...firstPage.items, ...body.items].map(({ number }) => number);
    expect(numbers.sort()).toEqual(['DEV-0001', 'DEV-0002']);
  });

  it('exports the derived status', async () => {
    const { organization, approver } = await createRequestedDeviation('approve');
    organization.setTime(EXPIRY_TIME);

    const { text } = await approver.get('/deviations/export');

    expect(text).toContain(
      'DEV-0001,Main site,Relief valve testing,Cannot be isolated,Lower pressure,Expired',
    );
  });

  it("returns 403 for another site's deviation", async () => {
    const { organization, id } = await createRequestedDeviation();
    const sites = [await organization.createSite()];
    const otherSiteManager = await organization.createUser({ roles: ['manager'], sites });

    const response = await otherSiteManager.get(`/deviations/${id}`);

    expect(response.status).toBe(403);
  });

  it("returns 404 for another organization's deviation", async () => {
    const { id } = await createRequestedDeviation();
    const { approver } = await createDeviationFixture();

    const response = await approver.get(`/deviations/${id}`);

    expect(response.status).toBe(404);
  });
});
