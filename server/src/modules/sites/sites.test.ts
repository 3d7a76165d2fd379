import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';

const JETTY = { name: 'Jetty', lat: 10, lng: 76 };

describe('sites', () => {
  it('defaults the radius to 300 m', async () => {
    const { admin } = await createAdministeredOrganization();

    const { body } = await admin.post('/sites', JETTY);

    expect(body).toMatchObject({ ...JETTY, radiusM: 300 });
  });

  it('returns 409 for a name that differs only in letter case', async () => {
    const { admin } = await createAdministeredOrganization();

    const { body } = await admin.post('/sites', { ...JETTY, name: 'MAIN SITE' });

    expect(body.code).toBe('SITE_NAME_TAKEN');
  });

  it('names the field of a latitude outside its range', async () => {
    const { admin } = await createAdministeredOrganization();

    const { status, body } = await admin.post('/sites', { ...JETTY, lat: -111.5 });

    expect([status, body.details.field]).toEqual([400, 'lat']);
  });

  it('keeps the radius when an edit omits it', async () => {
    const { admin, createSite } = await createAdministeredOrganization();
    const site = await createSite({ radiusM: 80 });

    const { body } = await admin.patch(`/sites/${site.id}`, { version: 1, name: 'Jetty' });

    expect(body).toMatchObject({ name: 'Jetty', radiusM: 80, version: 2 });
  });

  it('counts the enabled members of each matching site', async () => {
    const { admin, createUser, createSite } = await createAdministeredOrganization();
    await createSite(JETTY);
    await createUser({ disabled: true });

    const { body } = await admin.get('/sites?search=main');

    expect(body.items).toMatchObject([{ name: 'Main site', userCount: 1 }]);
  });

  it('admits no new member to a disabled site', async () => {
    const { admin, site, createUsername } = await createAdministeredOrganization();
    await admin.post(`/sites/${site.id}/disable`);

    const user = { username: createUsername('zoe'), displayName: 'Zoë', siteIds: [site.id] };
    const { body } = await admin.post('/users', user);

    expect(body.code).toBe('SITE_DISABLED');
  });

  it("returns 404 for another organization's site", async () => {
    const { admin } = await createAdministeredOrganization();
    const other = await createAdministeredOrganization();

    const { status } = await admin.post(`/sites/${other.site.id}/disable`);

    expect(status).toBe(404);
  });
});
