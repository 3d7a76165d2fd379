import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../../test/test-organization.ts';

const GREEN = { result: 'green' };
const RED = { result: 'red', reason: 'Tie removed' };
const EARLIER = '2027-03-01T01:00:00.000Z';

const listTags = ({ body }) => body.items.map((item) => item.tag);

async function createScaffoldFixture() {
  const organization = await createTestOrganization();
  const officer = await organization.createUser({ roles: ['safety_officer'] });
  const worker = await organization.createUser();
  const registerScaffold = (fields = {}) =>
    officer.post('/scaffolds', {
      siteId: organization.site.id,
      tag: 'SC-1',
      location: 'Pipe rack',
      ...fields,
    });
  return { organization, officer, worker, registerScaffold };
}

async function createRegisteredScaffold() {
  const fixture = await createScaffoldFixture();
  const { body: scaffold } = await fixture.registerScaffold();
  const path = `/scaffolds/${scaffold.id}`;
  const inspectScaffold = (inspection) => fixture.officer.post(`${path}/inspect`, inspection);
  return { ...fixture, scaffold, path, inspectScaffold };
}

describe('POST /scaffolds', () => {
  it('registers a scaffold as red and not yet inspected', async () => {
    const { scaffold } = await createRegisteredScaffold();

    expect(scaffold).toMatchObject({
      tagStatus: 'red',
      state: 'not_inspected',
      lastInspectedAt: null,
    });
  });

  it('registers a scaffold with its first inspection', async () => {
    const { registerScaffold } = await createScaffoldFixture();

    const { body } = await registerScaffold({ inspection: GREEN });

    expect(body).toMatchObject({
      tagStatus: 'green',
      state: 'in_date',
      dueAt: '2027-03-08T03:45:00.000Z',
    });
  });

  it('returns 409 for a tag in use at the site, ignoring case', async () => {
    const { registerScaffold } = await createRegisteredScaffold();

    const response = await registerScaffold({ tag: 'sc-1' });

    expect(response).toMatchObject({ status: 409, body: { code: 'SCAFFOLD_TAG_TAKEN' } });
  });

  it('accepts the same tag at another site', async () => {
    const { organization } = await createRegisteredScaffold();
    const site = await organization.createSite();
    const officer = await organization.createUser({ roles: ['safety_officer'], sites: [site] });

    const response = await officer.post('/scaffolds', {
      siteId: site.id,
      tag: 'SC-1',
      location: 'Jetty',
    });

    expect(response.status).toBe(200);
  });
});

describe('POST /scaffolds/{id}/inspect', () => {
  it('returns 422 for red without a reason', async () => {
    const { inspectScaffold } = await createRegisteredScaffold();

    const { body } = await inspectScaffold({ result: 'red', reason: ' ' });

    expect(body).toMatchObject({ code: 'SCAFFOLD_REASON_REQUIRED', details: { field: 'reason' } });
  });

  it('keeps a delayed green in the history without overriding a later red', async () => {
    const { inspectScaffold } = await createRegisteredScaffold();
    await inspectScaffold(RED);

    const { body } = await inspectScaffold({ ...GREEN, capturedAt: EARLIER });

    expect(body).toMatchObject({
      state: 'unsafe',
      redReason: 'Tie removed',
      inspections: [{ result: 'red' }, { result: 'green', recordedOffline: true }],
    });
  });

  it.each([
    ['first', [RED, GREEN]],
    ['second', [GREEN, RED]],
  ])('lets red win a tie when it arrives %s', async (_order, [first, second]) => {
    const { inspectScaffold } = await createRegisteredScaffold();
    await inspectScaffold(first);

    const { body } = await inspectScaffold(second);

    expect([body.tagStatus, body.inspections[0].result]).toEqual(['red', 'red']);
  });

  it('clears a red tag with a later green', async () => {
    const { inspectScaffold } = await createRegisteredScaffold();
    await inspectScaffold({ ...RED, capturedAt: EARLIER });

    const { body } = await inspectScaffold(GREEN);

    expect(body).toMatchObject({ state: 'in_date', redReason: null });
  });

  it.each([
    ['2027-03-08T09:14:00+05:30', 'in_date'],
    ['2027-03-08T09:15:00+05:30', 'inspection_due'],
  ])('reads a green of 1 March 09:15 at %s as %s', async (time, expectedState) => {
    const { organization, worker, path, inspectScaffold } = await createRegisteredScaffold();
    await inspectScaffold(GREEN);
    organization.setTime(time);

    const { body } = await worker.get(path);

    expect(body).toMatchObject({ tagStatus: 'green', state: expectedState });
  });

  it('keeps the photos of each inspection', async () => {
    const { organization, officer, inspectScaffold } = await createRegisteredScaffold();
    const photos = [await organization.createUpload(officer)];

    const { body } = await inspectScaffold({ ...RED, photos });

    expect(body.inspections).toMatchObject([{ photos }]);
  });

  it('notifies supervisors once when the tag turns red', async () => {
    const { organization, inspectScaffold } = await createRegisteredScaffold();
    const supervisor = await organization.createUser({ roles: ['supervisor'] });

    await inspectScaffold(RED);
    await inspectScaffold(RED);

    expect(await organization.listNotifications(supervisor)).toMatchObject([
      { title: 'Scaffold SC-1 is red-tagged' },
    ]);
  });

  it('returns 403 for a worker', async () => {
    const { worker, path } = await createRegisteredScaffold();

    const response = await worker.post(`${path}/inspect`, GREEN);

    expect(response.status).toBe(403);
  });
});

describe('changing a scaffold', () => {
  it('refuses an inspection after dismantling', async () => {
    const { officer, path, inspectScaffold } = await createRegisteredScaffold();
    await officer.post(`${path}/dismantle`, {});

    const response = await inspectScaffold(GREEN);

    expect(response).toMatchObject({ status: 409, body: { code: 'SCAFFOLD_DISMANTLED' } });
  });

  it('keeps the tag status when the location is edited on a stale screen', async () => {
    const { officer, path, inspectScaffold } = await createRegisteredScaffold();
    await inspectScaffold(RED);

    const { body } = await officer.patch(path, { version: 1, location: 'Pipe rack 4' });

    expect(body).toMatchObject({ location: 'Pipe rack 4', state: 'unsafe' });
  });
});

describe('reading scaffolds', () => {
  async function createRegister() {
    const fixture = await createRegisteredScaffold();
    await fixture.officer.post(`${fixture.path}/dismantle`, {});
    await fixture.registerScaffold({ tag: 'SC-2', inspection: RED });
    await fixture.registerScaffold({ tag: 'SC-3', location: 'Jetty', inspection: GREEN });
    return fixture;
  }

  it.each([
    ['', ['SC-2', 'SC-3', 'SC-1']],
    ['state=unsafe', ['SC-2']],
    ['tagStatus=dismantled', ['SC-1']],
    ['search=jetty', ['SC-3']],
  ])('filters the list by "%s"', async (query, expectedTags) => {
    const { worker } = await createRegister();

    const response = await worker.get(`/scaffolds?${query}`);

    expect(listTags(response)).toEqual(expectedTags);
  });

  it('continues from a cursor', async () => {
    const { worker } = await createRegister();
    const { body } = await worker.get('/scaffolds?limit=1');

    const response = await worker.get(`/scaffolds?cursor=${body.nextCursor}`);

    expect(listTags(response)).toEqual(['SC-3', 'SC-1']);
  });

  it('tells the picker why a scaffold cannot be used', async () => {
    const { worker } = await createRegister();

    const { body } = await worker.get('/scaffolds/options');

    expect(body.items).toMatchObject([
      { state: 'unsafe', redReason: 'Tie removed' },
      { state: 'in_date' },
      { state: 'dismantled' },
    ]);
  });

  it('pages the picker when limit is given', async () => {
    const { worker } = await createRegister();
    const { body } = await worker.get('/scaffolds/options?limit=2');

    const response = await worker.get(`/scaffolds/options?limit=2&cursor=${body.nextCursor}`);

    expect([listTags(response), response.body.nextCursor]).toEqual([['SC-1'], null]);
  });

  it('drops a scaffold from the picker 30 days after dismantling', async () => {
    const { organization, worker } = await createRegister();
    organization.setTime('2027-04-01T00:00:00Z');

    const response = await worker.get('/scaffolds/options');

    expect(listTags(response)).toEqual(['SC-2', 'SC-3']);
  });

  it('exports the filtered register in local time', async () => {
    const { worker } = await createRegister();

    const { text } = await worker.get('/scaffolds/export?state=unsafe');

    expect(text).toContain('SC-2,Main site,Pipe rack,Red: do not use,Tie removed,2027-03-01 09:15');
    expect(text).not.toContain('SC-3');
  });

  it("returns 403 for another site's scaffold", async () => {
    const { organization, path } = await createRegisteredScaffold();
    const otherSiteWorker = await organization.createUser({
      sites: [await organization.createSite()],
    });

    const response = await otherSiteWorker.get(path);

    expect(response.status).toBe(403);
  });

  it("returns 404 for another organization's scaffold", async () => {
    const { path } = await createRegisteredScaffold();
    const { officer } = await createScaffoldFixture();

    const response = await officer.get(path);

    expect(response.status).toBe(404);
  });
});
