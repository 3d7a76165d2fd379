import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';

/** A supervisor, a rostered fitter in their team, and a contractor on shift C since yesterday. */
async function createManpowerOrganization() {
  const organization = await createTestOrganization({ now: '2027-03-02T02:00:00+05:30' });
  const siteId = organization.site.id;
  const supervisor = await organization.createUser({ roles: ['supervisor'], displayName: 'Meera' });
  const fitter = await organization.createUser({
    displayName: 'Ravi',
    trade: 'Fitter',
    supervisor_id: supervisor.id,
  });
  const welder = await organization.createUser({
    displayName: 'Lucía',
    type: 'contractor',
    contractor_company: 'Apex',
    trade: 'Welder',
    phone: '07700 900001',
  });
  await organization.createUser({ disabled: true });
  await organization.createUser({ sites: [await organization.createSite()] });
  await organization.insertRows('roster_entries', [
    { user_id: fitter.id, site_id: siteId, work_date: '2027-03-02', shift: 'A' },
    { user_id: welder.id, site_id: siteId, work_date: '2027-03-02', shift: 'off' },
  ]);
  await organization.insertRows('attendance_records', [
    {
      user_id: welder.id,
      site_id: siteId,
      work_date: '2027-03-01',
      shift: 'C',
      clock_in: '2027-03-01T22:00:00+05:30',
    },
  ]);
  return { organization, supervisor, fitter };
}

describe('GET /manpower', () => {
  it("lists the site's enabled users with their shift and on-site state", async () => {
    const { supervisor } = await createManpowerOrganization();

    const { body } = await supervisor.get('/manpower');

    expect(body.items).toMatchObject([
      {
        displayName: 'Lucía',
        phone: '07700 900001',
        shift: 'C',
        currentSite: { name: 'Main site' },
      },
      { displayName: 'Meera', shift: null, currentSite: null },
      { displayName: 'Ravi', shift: 'A', currentSite: null },
    ]);
  });

  it.each([
    ['search=LUCIA', ['Lucía']],
    ['search=apex', ['Lucía']],
    ['contractorCompany=Apex', ['Lucía']],
    ['contractorCompany=', ['Meera', 'Ravi']],
    ['trade=Fitter', ['Ravi']],
    ['type=contractor', ['Lucía']],
    ['shift=A', ['Ravi']],
    ['onSite=true', ['Lucía']],
    ['scope=team', ['Ravi']],
  ])('filters by %s', async (query, expectedNames) => {
    const { supervisor } = await createManpowerOrganization();

    const { body } = await supervisor.get(`/manpower?${query}`);

    expect(body.items.map((user) => user.displayName)).toEqual(expectedNames);
  });

  it('continues after the cursor', async () => {
    const { supervisor } = await createManpowerOrganization();
    const { nextCursor } = (await supervisor.get('/manpower?limit=2')).body;

    const { body } = await supervisor.get(`/manpower?cursor=${nextCursor}`);

    expect(body.items).toMatchObject([{ displayName: 'Ravi' }]);
  });

  it('does not count a missed clock-out as on site', async () => {
    const { organization, supervisor } = await createManpowerOrganization();
    organization.setTime('2027-03-02T17:00:00+05:30');

    expect((await supervisor.get('/manpower?onSite=true')).body.items).toEqual([]);
  });

  it('marks a user on approved leave', async () => {
    const { supervisor, requestLeave, decideRequest } = await createLeaveOrganization();
    await decideRequest((await requestLeave({ from: '2027-03-01', to: '2027-03-01' })).body.id);

    const { body } = await supervisor.get('/manpower?search=asha');

    expect(body.items).toMatchObject([{ onLeave: true }]);
  });

  it("returns 403 for a site that is not the caller's", async () => {
    const { organization, supervisor } = await createManpowerOrganization();
    const otherSite = await organization.createSite();

    expect((await supervisor.get(`/manpower?siteId=${otherSite.id}`)).status).toBe(403);
  });

  it('returns 403 to a worker', async () => {
    const { fitter } = await createManpowerOrganization();

    expect((await fitter.get('/manpower')).status).toBe(403);
  });
});

describe('GET /manpower/totals', () => {
  it('counts by company and by trade', async () => {
    const { supervisor } = await createManpowerOrganization();

    const { body } = await supervisor.get('/manpower/totals');

    expect(body).toMatchObject({
      userCount: 3,
      employeeCount: 2,
      contractorCount: 1,
      onSiteCount: 1,
      companies: [
        { name: null, userCount: 2, onSiteCount: 0 },
        { name: 'Apex', userCount: 1, onSiteCount: 1 },
      ],
      trades: [{ name: 'Fitter' }, { name: 'Welder' }, { name: null }],
    });
  });
});

describe('GET /manpower/export', () => {
  it('exports the filtered list with local times', async () => {
    const { supervisor } = await createManpowerOrganization();

    const { text } = await supervisor.get('/manpower/export?type=contractor');

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      'Lucía,Contractor,Apex,Welder,07700 900001,,C,On site,Main site,2027-03-01 22:00',
    ]);
  });
});
