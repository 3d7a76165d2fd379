import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestOrganization } from '../../test/test-organization.ts';

const RED = { result: 'red', reason: 'Tie removed' };

/** A scaffold tagged green at 08:00, and a permit with `status` that uses it. */
async function createScaffoldWithPermit(status = 'active') {
  const organization = await createTestOrganization();
  const officer = await organization.createUser({ roles: ['safety_officer'] });
  const worker = await organization.createUser();
  const { body: scaffold } = await officer.post('/scaffolds', {
    siteId: organization.site.id,
    tag: 'SC-1',
    location: 'Pipe rack',
    inspection: { result: 'green', capturedAt: '2027-03-01T08:00:00+05:30' },
  });
  const permitId = randomUUID();
  const startsAt = '2027-03-01T08:30:00+05:30';
  await organization.insertRows('permits', [
    {
      id: permitId,
      site_id: organization.site.id,
      number: 'PTW-0001',
      type: 'general',
      title: 'Paint supports',
      location: 'Pipe rack',
      lat: 10,
      lng: 76,
      starts_at: startsAt,
      ends_at: '2027-03-01T16:00:00+05:30',
      hazards: [],
      requester_id: worker.id,
      status,
      activated_at: status === 'active' ? startsAt : null,
      created_at: startsAt,
    },
  ]);
  await organization.insertRows('permit_crew_members', [
    { permit_id: permitId, user_id: worker.id },
  ]);
  await organization.insertRows('permit_scaffolds', [
    { permit_id: permitId, scaffold_id: scaffold.id },
  ]);
  return { organization, officer, worker, permitId, path: `/scaffolds/${scaffold.id}` };
}

describe('the permits of a scaffold', () => {
  it.each([
    ['inspect', RED],
    ['dismantle', {}],
  ])('suspends an active permit on %s with %j', async (verb, requestBody) => {
    const { officer, path } = await createScaffoldWithPermit();

    const { body } = await officer.post(`${path}/${verb}`, requestBody);

    expect(body.permits).toMatchObject([{ suspendedAt: expect.any(String) }]);
  });

  it('notifies the crew of a suspended permit', async () => {
    const { organization, officer, worker, permitId, path } = await createScaffoldWithPermit();

    await officer.post(`${path}/inspect`, RED);

    expect(await organization.listNotifications(worker)).toMatchObject([{ recordId: permitId }]);
  });

  it.each([
    ['a green tag', 'active', { result: 'green' }],
    [
      'a red that precedes the green',
      'active',
      { ...RED, capturedAt: '2027-03-01T07:00:00+05:30' },
    ],
    ['a red tag before activation', 'approved', RED],
  ])('suspends nothing for %s', async (_case, status, inspection) => {
    const { officer, path } = await createScaffoldWithPermit(status);

    const { body } = await officer.post(`${path}/inspect`, inspection);

    expect(body.permits).toMatchObject([{ suspendedAt: null }]);
  });

  it('counts a permit without listing it for a worker outside its crew', async () => {
    const { organization, path } = await createScaffoldWithPermit();
    const otherWorker = await organization.createUser();

    const { body } = await otherWorker.get(path);

    expect(body).toMatchObject({ permits: [], activePermitCount: 1 });
  });
});
