import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../../test/test-organization.ts';

function listNames({ body }) {
  return body.users.map((user) => user.displayName);
}

async function createColleagues() {
  const organization = await createTestOrganization();
  const worker = await organization.createUser({ displayName: 'Cleo' });
  await organization.createUser({ displayName: 'Ana' });
  await organization.createUser({ displayName: 'Bea' });
  return { organization, worker };
}

describe('GET /directory', () => {
  it('returns every colleague by name when limit is absent', async () => {
    const { worker } = await createColleagues();

    const response = await worker.get('/directory');

    expect([listNames(response), response.body.nextCursor]).toEqual([['Ana', 'Bea', 'Cleo'], null]);
  });

  it('continues after the cursor of a page', async () => {
    const { worker } = await createColleagues();
    const { body } = await worker.get('/directory?limit=2');

    const response = await worker.get(`/directory?limit=2&cursor=${body.nextCursor}`);

    expect([listNames(response), response.body.nextCursor]).toEqual([['Cleo'], null]);
  });

  it('omits disabled users and the users of other sites', async () => {
    const { organization, worker } = await createColleagues();
    await organization.createUser({ disabled: true });
    await organization.createUser({ sites: [await organization.createSite()] });

    expect(listNames(await worker.get('/directory'))).toEqual(['Ana', 'Bea', 'Cleo']);
  });

  it('names only the sites that a colleague shares with the caller', async () => {
    const { organization, worker } = await createColleagues();
    const sites = [organization.site, await organization.createSite()];
    await organization.createUser({ displayName: 'Abe', sites });

    const { body } = await worker.get('/directory');

    expect(body.users[0]).toMatchObject({ displayName: 'Abe', siteIds: [organization.site.id] });
  });
});
