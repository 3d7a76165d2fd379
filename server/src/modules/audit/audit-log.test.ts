import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';

/** A site is created at 23:30 on 1 March, and a user is disabled at 00:30 on 2 March. */
async function createAuditFixture() {
  const { admin, createUser, setTime } = await createAdministeredOrganization();
  const otherAdmin = await createUser({ roles: ['admin'] });
  const worker = await createUser({ displayName: 'Zoë' });
  setTime('2027-03-01T23:30:00+05:30');
  await admin.post('/sites', { name: 'Jetty', lat: 10, lng: 76 });
  setTime('2027-03-02T00:30:00+05:30');
  await otherAdmin.post(`/users/${worker.id}/disable`);
  return { admin, worker };
}

describe('GET /audit-events', () => {
  it("lists the organization's events newest first, with a record label", async () => {
    const { admin } = await createAuditFixture();

    const { body } = await admin.get('/audit-events');

    expect(body.items).toMatchObject([
      { recordType: 'user', recordLabel: 'Zoë', action: 'disabled' },
      { recordType: 'site', recordLabel: 'Jetty', actor: { displayName: 'Ada Admin' } },
    ]);
  });

  it.each([
    ['actorId', ({ admin }) => admin.id, 'Jetty'],
    ['recordId', ({ worker }) => worker.id, 'Zoë'],
    ['recordType', () => 'site', 'Jetty'],
    ['from', () => '2027-03-02', 'Zoë'],
    ['to', () => '2027-03-01', 'Jetty'],
  ])('filters by %s', async (parameter, getValue, expectedLabel) => {
    const fixture = await createAuditFixture();

    const { body } = await fixture.admin.get(`/audit-events?${parameter}=${getValue(fixture)}`);

    expect(body.items).toMatchObject([{ recordLabel: expectedLabel }]);
  });

  it('continues from the cursor', async () => {
    const { admin } = await createAuditFixture();
    const { body: firstPage } = await admin.get('/audit-events?limit=1');

    const { body } = await admin.get(`/audit-events?cursor=${firstPage.nextCursor}`);

    expect(body.items).toMatchObject([{ recordLabel: 'Jetty' }]);
  });
});
