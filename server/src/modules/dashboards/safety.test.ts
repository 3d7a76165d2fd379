import { describe, expect, it } from 'vitest';
import { setUpDashboard } from '../../../test/dashboard-fixtures.ts';
import { insertRecordOfEachType } from '../../../test/record-fixtures.ts';
import { addDaysToDate } from '../../time/dates.ts';

/** Within the period before the default one, which starts on 1 October 2026. */
const PREVIOUS_TIME = '2026-09-15T10:00:00+05:30';

/** Ten users each clock 100 shifts of ten hours. */
async function insertTenThousandHours(organization) {
  const dates = Array.from({ length: 100 }, (_, index) => addDaysToDate('2026-11-01', index));
  for (let userIndex = 0; userIndex < 10; userIndex += 1) {
    const user = await organization.createUser();
    const rows = dates.map((date) => ({
      user_id: user.id,
      site_id: organization.site.id,
      work_date: date,
      shift: 'A',
      clock_in: `${date}T06:00:00+05:30`,
      clock_out: `${date}T16:00:00+05:30`,
    }));
    await organization.insertRows('attendance_records', rows);
  }
}

describe('hasPreviousPeriod', () => {
  it('is false while the organization is younger than the previous period', async () => {
    const { organization, getDashboard } = await setUpDashboard('manager');
    organization.setTime('2027-04-15T10:00:00+05:30');

    expect((await getDashboard('safety', { period: 'last30Days' })).hasPreviousPeriod).toBe(false);
  });

  it('is true once the organization existed throughout the previous period', async () => {
    const { organization, getDashboard } = await setUpDashboard('manager');
    organization.setTime('2027-05-15T10:00:00+05:30');

    expect((await getDashboard('safety', { period: 'last30Days' })).hasPreviousPeriod).toBe(true);
  });
});

describe('dashboard access', () => {
  it.each([
    ['worker', 'safety'],
    ['supervisor', 'process-safety'],
    ['manager', 'admin'],
    ['manager', 'admin/approvals'],
    ['manager', 'admin/attendance?state=on_site'],
  ])('answers 403 to a %s for /dashboards/%s', async (role, path) => {
    const { reader } = await setUpDashboard(role);

    expect((await reader.get(`/dashboards/${path}`)).status).toBe(403);
  });

  it("answers 403 for a site outside the manager's sites", async () => {
    const { organization, reader } = await setUpDashboard('manager');
    const otherSite = await organization.createSite();

    expect((await reader.get(`/dashboards/safety?siteId=${otherSite.id}`)).status).toBe(403);
  });

  it('counts nothing of another site or organization', async () => {
    const { organization, fixtures, getDashboard } = await setUpDashboard('manager');
    const expectedDashboard = await getDashboard('safety');
    const site_id = (await organization.createSite()).id;
    await insertRecordOfEachType(fixtures, 'Text', { site_id });
    await fixtures.insertAttendanceRecord({ site_id, clock_out: '2027-03-01T08:00:00+05:30' });
    await insertRecordOfEachType((await setUpDashboard('manager')).fixtures, 'Text');

    expect(await getDashboard('safety')).toEqual(expectedDashboard);
  });

  it("leaves out a disabled module's sections", async () => {
    const { organization, getDashboard } = await setUpDashboard('manager');
    await organization.disableModule('incidents');

    expect(await getDashboard('safety')).toMatchObject({ incidents: null, injuries: null });
  });

  it.each(['tasks', 'actionTracker'])(
    'leaves out the actions while %s is disabled',
    async (moduleId) => {
      const { organization, getDashboard } = await setUpDashboard('manager');
      await organization.disableModule(moduleId);

      expect((await getDashboard('safety')).actions).toBeNull();
    },
  );
});

describe('GET /dashboards/safety', () => {
  it('counts incidents by local month, with empty months', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertIncident({ occurred_at: '2027-01-31T23:59:00+05:30' });
    await fixtures.insertIncident({ occurred_at: '2027-03-01T00:00:00+05:30', severity: 4 });

    const { incidents } = await getDashboard('safety', { period: 'last3Months' });

    expect(incidents.months).toEqual([
      { from: '2027-01-01', to: '2027-01-31', count: 1, seriousCount: 0 },
      { from: '2027-02-01', to: '2027-02-28', count: 0, seriousCount: 0 },
      { from: '2027-03-01', to: '2027-03-01', count: 1, seriousCount: 1 },
    ]);
  });

  it('counts the previous period separately', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertIncident({ occurred_at: PREVIOUS_TIME });

    expect((await getDashboard('safety')).incidents).toMatchObject({ count: 0, previousCount: 1 });
  });

  it('splits the open corrective actions into on track and overdue', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertTask({ due_date: '2027-03-01' });
    await fixtures.insertTask({ due_date: '2027-02-28', status: 'in_progress' });
    await fixtures.insertTask({ due_date: '2027-02-28', status: 'done' });
    await fixtures.insertTask({ due_date: '2027-02-28', corrective: false });

    expect((await getDashboard('safety')).actions).toEqual({ onTrackCount: 1, overdueCount: 1 });
  });

  it('pools compliance over all submitted answers', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertInspection({ pass_count: 0, fail_count: 1 });
    await fixtures.insertInspection({ pass_count: 9, fail_count: 0 });

    expect((await getDashboard('safety')).inspections.current.compliancePercent).toBe(90);
  });

  it('has no compliance without answers', async () => {
    const { getDashboard } = await setUpDashboard('manager');

    expect((await getDashboard('safety')).inspections.current.compliancePercent).toBeNull();
  });

  it('counts a permit as active only until its end', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    for (const endTime of ['09:15', '10:00', '16:00']) {
      await fixtures.insertPermit({ status: 'active', ends_at: `2027-03-01T${endTime}:00+05:30` });
    }

    const { activePermits } = await getDashboard('safety');

    expect(activePermits).toEqual({ count: 2, suspendedCount: 0, endingWithinHourCount: 1 });
  });
});

describe('GET /dashboards/safety/actions', () => {
  it('pages by due date', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('admin');
    const laterAction = await fixtures.insertTask({ due_date: '2027-03-05' });
    await fixtures.insertTask({ due_date: '2027-02-01' });

    const { nextCursor } = await getDashboard('safety/actions', { limit: 1 });
    const page = await getDashboard('safety/actions', { cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ id: laterAction.id }], nextCursor: null });
  });
});

describe('injury rates', () => {
  it('gives TRIR 20.0 and DART 20.0 for one restricted-work case in 10,000 hours (COMAR 09.12.24.09)', async () => {
    const { organization, fixtures, getDashboard } = await setUpDashboard('manager');
    await insertTenThousandHours(organization);
    await fixtures.insertInjury([{ user_id: fixtures.owner.id, outcome: 'restricted_work' }]);

    expect((await getDashboard('safety')).injuries.current).toEqual({
      hours: 10_000,
      trir: { caseCount: 1, rate: 20 },
      dart: { caseCount: 1, rate: 20 },
      ltif: { caseCount: 0, rate: 0 },
    });
  });

  it.each([
    ['first_aid', [0, 0, 0]],
    ['medical_treatment', [20, 0, 0]],
    ['lost_time', [20, 20, 100]],
    ['fatality', [20, 0, 100]],
  ])(
    'gives one %s case in 10,000 hours a TRIR, DART and LTIF of %j',
    async (outcome, expectedRates) => {
      const { organization, fixtures, getDashboard } = await setUpDashboard('manager');
      await insertTenThousandHours(organization);
      await fixtures.insertInjury([{ user_id: fixtures.owner.id, outcome }]);

      const { trir, dart, ltif } = (await getDashboard('safety')).injuries.current;

      expect([trir.rate, dart.rate, ltif.rate]).toEqual(expectedRates);
    },
  );

  it('counts injured workers, not incidents or visitors', async () => {
    const { reader, fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertInjury([
      { user_id: fixtures.owner.id, outcome: 'lost_time' },
      { user_id: reader.id, outcome: 'lost_time' },
      { visitor_name: 'Visitor', outcome: 'lost_time' },
    ]);

    expect((await getDashboard('safety')).injuries.current.trir.caseCount).toBe(2);
  });

  it('has no rate when the only attendance record has no clock-out', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertAttendanceRecord();
    await fixtures.insertInjury([{ user_id: fixtures.owner.id, outcome: 'lost_time' }]);

    const { current } = (await getDashboard('safety')).injuries;

    expect(current).toMatchObject({ hours: 0, trir: { caseCount: 1, rate: null } });
  });

  it('counts the days since the last lost-time injury, and the longest gap', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    const injured = [{ user_id: fixtures.owner.id, outcome: 'lost_time' }];
    await fixtures.insertInjury(injured, { occurred_at: '2026-09-23T10:00:00+05:30' });
    const last = await fixtures.insertInjury(injured, { occurred_at: '2027-01-13T01:00:00+05:30' });

    expect((await getDashboard('safety')).injuries.lastLostTimeInjury).toEqual({
      incidentId: last.id,
      date: '2027-01-13',
      daysSince: 47,
      bestDayCount: 112,
    });
  });
});

describe('GET /dashboards/process-safety', () => {
  it('counts an approved deviation as expired from its expiry date', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertDeviation({ status: 'approved', expiry_date: '2027-03-01' });

    const { byStatus } = (await getDashboard('process-safety')).deviations;

    expect(byStatus.filter(({ count }) => count > 0)).toMatchObject([{ status: 'expired' }]);
  });

  it('lists a deviation that is about to expire, whenever it was requested', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    const columns = { status: 'approved', created_at: '2025-01-01T00:00:00Z' };
    const { id } = await fixtures.insertDeviation({ ...columns, expiry_date: '2027-03-08' });
    await fixtures.insertDeviation({ ...columns, expiry_date: '2027-03-09' });

    const { deviations } = await getDashboard('process-safety');

    expect(deviations).toMatchObject({ expiringCount: 1, expiring: [{ id }] });
  });

  it('counts a permit under each of its types', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertPermit({ type: 'hot_work', additional_types: ['confined_space'] });

    const { permitsByType } = await getDashboard('process-safety');

    const countedTypes = permitsByType.filter(({ count }) => count > 0).map(({ type }) => type);
    expect(countedTypes).toEqual(['hot_work', 'confined_space']);
  });

  it('counts incidents in all four tiers for both periods', async () => {
    const { fixtures, getDashboard } = await setUpDashboard('manager');
    await fixtures.insertIncident({ psm_tier: 1, occurred_at: PREVIOUS_TIME });
    await fixtures.insertIncident({ psm_tier: 3 });
    await fixtures.insertIncident({ psm_tier: null });

    expect((await getDashboard('process-safety')).incidentsByTier).toEqual([
      { tier: 1, count: 0, previousCount: 1 },
      { tier: 2, count: 0, previousCount: 0 },
      { tier: 3, count: 1, previousCount: 0 },
      { tier: 4, count: 0, previousCount: 0 },
    ]);
  });
});
