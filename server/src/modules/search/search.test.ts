import { describe, expect, it } from 'vitest';
import { createRecordFixtures, insertRecordOfEachType } from '../../../test/record-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';

async function setUpSearch() {
  const organization = await createTestOrganization();
  const manager = await organization.createUser({ roles: ['manager'] });
  return { organization, manager, fixtures: await createRecordFixtures(organization) };
}

async function getResults(user, search) {
  return (await user.get(`/search?${new URLSearchParams({ search })}`)).body;
}

async function listRecordIds(user, search) {
  const { groups } = await getResults(user, search);
  return groups.flatMap((group) => group.items.map((record) => record.id));
}

async function listUserIds(user, search) {
  return (await getResults(user, search)).users.items.map((item) => item.id);
}

describe('GET /search', () => {
  it('finds every record type by text, ignoring case, accents and word order', async () => {
    const { manager, fixtures } = await setUpSearch();
    const records = await insertRecordOfEachType(fixtures, 'Válvula leaking');

    const recordIds = await listRecordIds(manager, ' LEAK valvula ');

    expect(recordIds).toEqual(Object.values(records).map((record) => record.id));
  });

  it.each(['142', '#142', 'tsk-142', 'TSK-0142'])('finds TSK-0142 by "%s"', async (search) => {
    const { manager, fixtures } = await setUpSearch();
    const task = await fixtures.insertTask({ number: 'TSK-0142' });

    expect(await listRecordIds(manager, search)).toEqual([task.id]);
  });

  it('lists a number match once, before newer text matches', async () => {
    const { manager, fixtures } = await setUpSearch();
    const numberMatch = await fixtures.insertTask({
      number: 'TSK-0142',
      title: 'Tank 142',
      created_at: '2026-01-01T00:00:00Z',
    });
    const textMatch = await fixtures.insertTask({ title: 'Pump 142' });

    expect(await listRecordIds(manager, '142')).toEqual([numberMatch.id, textMatch.id]);
  });

  it('finds a scaffold by its tag', async () => {
    const { manager, fixtures } = await setUpSearch();
    const scaffold = await fixtures.insertScaffold({ tag: 'SC-009' });

    expect(await listRecordIds(manager, 'sc-009')).toEqual([scaffold.id]);
  });

  it('shows a suspended permit as suspended', async () => {
    const { manager, fixtures } = await setUpSearch();
    const permit = await fixtures.insertPermit({
      status: 'active',
      activated_at: '2027-03-01T08:00:00+05:30',
      suspended_at: '2027-03-01T08:30:00+05:30',
      suspension_cause: 'manual',
      suspension_reason: 'Smell of gas',
    });

    const { groups } = await getResults(manager, permit.number);

    expect(groups[0].items[0].status).toBe('suspended');
  });

  it('shows an expired permit without a closure confirmation as awaiting it', async () => {
    const { organization, manager, fixtures } = await setUpSearch();
    const permit = await fixtures.insertPermit({
      status: 'active',
      activated_at: '2027-03-01T08:00:00+05:30',
    });
    organization.setTime('2027-03-01T16:00:00+05:30');

    const { groups } = await getResults(manager, permit.number);

    expect(groups[0].items[0].status).toBe('awaitingClosureConfirmation');
  });

  it('shows a permit past its end as closed', async () => {
    const { organization, manager, fixtures } = await setUpSearch();
    const permit = await fixtures.insertPermit();
    organization.setTime('2027-03-01T16:00:00+05:30');

    const { groups } = await getResults(manager, permit.number);

    expect(groups[0].items[0].status).toBe('closed');
  });

  it("finds only the site's scaffold among a colleague's records for a worker", async () => {
    const { organization, fixtures } = await setUpSearch();
    const { scaffold } = await insertRecordOfEachType(fixtures, 'Flange');

    expect(await listRecordIds(await organization.createUser(), 'flange')).toEqual([scaffold.id]);
  });

  it('does not find an invisible record by its number', async () => {
    const { organization, fixtures } = await setUpSearch();
    const task = await fixtures.insertTask();

    expect(await listRecordIds(await organization.createUser(), task.number)).toEqual([]);
  });

  it('finds no record of another site or organization', async () => {
    const { organization, manager, fixtures } = await setUpSearch();
    const otherSite = await organization.createSite();
    await insertRecordOfEachType(fixtures, 'Flange', { site_id: otherSite.id });
    await insertRecordOfEachType((await setUpSearch()).fixtures, 'Flange');

    expect(await listRecordIds(manager, 'flange')).toEqual([]);
  });

  it('skips a disabled module', async () => {
    const { organization, manager, fixtures } = await setUpSearch();
    await fixtures.insertIncident({ description: 'Flange' });
    await organization.disableModule('incidents');

    expect(await listRecordIds(manager, 'flange')).toEqual([]);
  });

  it('skips injury details, even for the reporter', async () => {
    const { fixtures } = await setUpSearch();
    await fixtures.insertInjury([{ visitor_name: 'Vera Visitor' }]);

    expect(await listRecordIds(fixtures.owner, 'vera')).toEqual([]);
  });

  it('treats a wildcard as text', async () => {
    const { manager, fixtures } = await setUpSearch();
    const task = await fixtures.insertTask({ title: 'Tank at 95%' });
    await fixtures.insertTask({ title: 'Tank is full' });

    expect(await listRecordIds(manager, '%')).toEqual([task.id]);
  });

  it('marks a group that has more matches than limit', async () => {
    const { manager, fixtures } = await setUpSearch();
    await fixtures.insertTask({ title: 'Flange' });
    await fixtures.insertTask({ title: 'Flange' });

    const { body } = await manager.get('/search?search=flange&limit=1');

    expect(body.groups).toMatchObject([{ items: [{ title: 'Flange' }], hasMore: true }]);
  });

  it("finds only the enabled users of the caller's sites", async () => {
    const { organization, manager } = await setUpSearch();
    const colleague = await organization.createUser({ displayName: 'Zoë Park' });
    await organization.createUser({ displayName: 'Zoe Left', disabled: true });
    await organization.createUser({ displayName: 'Zoe', sites: [await organization.createSite()] });

    expect(await listUserIds(manager, 'zoe')).toEqual([colleague.id]);
  });

  it('finds a disabled user for an administrator', async () => {
    const { organization } = await setUpSearch();
    const disabledUser = await organization.createUser({ displayName: 'Zoe', disabled: true });
    const administrator = await organization.createUser({ roles: ['admin'] });

    expect(await listUserIds(administrator, 'zoe')).toEqual([disabledUser.id]);
  });

  it('answers 400 for a blank search', async () => {
    const { manager } = await setUpSearch();

    expect((await manager.get('/search?search=%20')).status).toBe(400);
  });
});
