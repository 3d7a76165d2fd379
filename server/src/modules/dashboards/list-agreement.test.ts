import { beforeAll, describe, expect, it } from 'vitest';
import { setUpDashboard } from '../../../test/dashboard-fixtures.ts';

/** Local times on both sides of the boundaries of the default period, and within it. */
const TIMES = [
  '2026-09-30T23:59:00+05:30',
  '2026-10-01T00:00:00+05:30',
  '2026-12-31T23:59:00+05:30',
  '2027-01-01T00:00:00+05:30',
  '2027-02-25T12:00:00+05:30',
  '2027-03-01T00:30:00+05:30',
];

/** Inserts records of every type at `site`, in states that vary with each of `TIMES`. */
async function insertSiteHistory({ organization, fixtures }, site) {
  for (const [index, time] of TIMES.entries()) {
    const selectValue = (...values) => values[index % values.length];
    const date = time.slice(0, 10);
    const site_id = site.id;
    const user = await organization.createUser({
      sites: [site],
      roles: [selectValue('worker', 'supervisor')],
      disabled: index === 0,
      ...selectValue({}, {}, { type: 'contractor', contractor_company: 'Acme' }),
    });
    const outcome = selectValue('first_aid', 'medical_treatment', 'restricted_work', 'lost_time');
    await fixtures.insertInjury([{ user_id: user.id, outcome }], {
      site_id,
      occurred_at: time,
      severity: selectValue(3, 4, 5),
      psm_tier: selectValue(1, 2, 3, 4, null),
    });
    await fixtures.insertTask({
      site_id,
      assignee_id: user.id,
      due_date: date,
      status: selectValue('open', 'in_progress', 'done'),
    });
    await fixtures.insertTask({ site_id, corrective: selectValue(true, false) });
    await fixtures.insertInspection({ site_id, submitted_at: time, fail_count: index });
    await fixtures.insertObservation({
      site_id,
      kind: selectValue('safe', 'unsafe'),
      observed_on: date,
      observed_at: time,
    });
    await fixtures.insertPermit({
      site_id,
      type: selectValue('general', 'hot_work', 'work_at_height'),
      additional_types: selectValue([], ['confined_space']),
      status: selectValue('requested', 'active'),
      suspended_at: selectValue(null, null, null, time),
      starts_at: time,
      created_at: time,
    });
    await fixtures.insertDeviation({
      site_id,
      status: selectValue('pending', 'approved', 'rejected'),
      expiry_date: selectValue('2027-06-01', '2027-03-05', '2027-06-01', '2027-03-01'),
      created_at: time,
    });
    const clock_out = selectValue(null, '2027-03-01T08:00:00+05:30');
    await fixtures.insertAttendanceRecord({ site_id, user_id: user.id, clock_out });
  }
}

/** Each entry maps a dashboard to its figures, as [count, list path, list filters]. */
const FIGURES_BY_DASHBOARD = {
  safety: {
    incidents: ({ incidents, period, previousPeriod }) => [
      [incidents.count, '/incidents', period],
      [incidents.previousCount, '/incidents', previousPeriod],
    ],
    'incidents by month': ({ incidents }) =>
      incidents.months.flatMap(({ from, to, count, seriousCount }) => [
        [count, '/incidents', { from, to }],
        [seriousCount, '/incidents', { from, to, minSeverity: 4 }],
      ]),
    'injury cases': ({ injuries: { current }, period }) => [
      [current.trir.caseCount, '/incidents', { ...period, injuryClass: 'recordable' }],
      [current.dart.caseCount, '/incidents', { ...period, injuryClass: 'dart' }],
      [current.ltif.caseCount, '/incidents', { ...period, injuryClass: 'lost_time' }],
    ],
    actions: ({ actions }) => [
      [actions.onTrackCount, '/dashboards/safety/actions', { overdue: false }],
      [actions.overdueCount, '/dashboards/safety/actions', { overdue: true }],
    ],
    inspections: ({ inspections, period, previousPeriod }) => [
      [inspections.current.inspectionCount, '/inspections', period],
      [inspections.previous.inspectionCount, '/inspections', previousPeriod],
    ],
    'active permits': ({ activePermits }) => [
      [activePermits.count, '/permits', { state: 'live' }],
      [activePermits.suspendedCount, '/permits', { state: 'suspended' }],
    ],
    observations: ({ observations: { current }, period }) => [
      [current.safeCount, '/observations', { ...period, kind: 'safe' }],
      [current.unsafeCount, '/observations', { ...period, kind: 'unsafe' }],
    ],
  },
  'process-safety': {
    'deviations by status': ({ deviations, period }) =>
      deviations.byStatus.map(({ status, count }) => [count, '/deviations', { ...period, status }]),
    'expiring deviations': ({ deviations }) => [
      [deviations.expiringCount, '/deviations', { expiringSoon: true }],
    ],
    'permits by type': ({ permitsByType, period }) =>
      permitsByType.map(({ type, count }) => [count, '/permits', { ...period, type }]),
    'incidents by tier': ({ incidentsByTier, period }) =>
      incidentsByTier.map(({ tier, count }) => [count, '/incidents', { ...period, psmTier: tier }]),
  },
  admin: {
    users: ({ users }) => [
      [users.count, '/users', {}],
      [users.disabledCount, '/users', { status: 'disabled' }],
      [users.employeeCount, '/users', { type: 'employee' }],
      [users.contractorCount, '/users', { type: 'contractor' }],
      ...users.byRole.map(({ roleId, count }) => [count, '/users', { role: roleId }]),
      ...users.bySite.map(({ site, count }) => [count, '/users', { siteId: site.id }]),
    ],
    attendance: ({ attendance }) =>
      attendance.map(({ state, count }) => [count, '/dashboards/admin/attendance', { state }]),
    approvals: ({ approvalsByAge }) =>
      approvalsByAge.map(({ age, count }) => [count, '/dashboards/admin/approvals', { age }]),
    "disabled users' tasks": ({ attention }) =>
      attention.disabledAssignees.map(({ user, openTaskCount }) => [
        openTaskCount,
        '/tasks',
        { assigneeId: user.id, state: 'unfinished' },
      ]),
  },
};

describe.each([
  { role: 'manager', hasSiteFilter: false, dashboardNames: ['safety', 'process-safety'] },
  { role: 'admin', hasSiteFilter: false, dashboardNames: Object.keys(FIGURES_BY_DASHBOARD) },
  { role: 'admin', hasSiteFilter: true, dashboardNames: Object.keys(FIGURES_BY_DASHBOARD) },
])(
  'for role $role with hasSiteFilter $hasSiteFilter',
  ({ role, hasSiteFilter, dashboardNames }) => {
    let setup;
    let siteFilter;

    beforeAll(async () => {
      setup = await setUpDashboard(role);
      const otherSite = await setup.organization.createSite();
      await insertSiteHistory(setup, setup.organization.site);
      await insertSiteHistory(setup, otherSite);
      siteFilter = hasSiteFilter ? { siteId: otherSite.id } : {};
    });

    async function listItems(path, filters) {
      const query = new URLSearchParams({ ...siteFilter, ...filters, limit: 100 });
      const { status, body } = await setup.reader.get(`${path}?${query}`);
      expect(status, `${path}?${query}`).toBe(200);
      return body.items;
    }

    const cases = dashboardNames.flatMap((dashboardName) =>
      Object.entries(FIGURES_BY_DASHBOARD[dashboardName]).map((entry) => [...entry, dashboardName]),
    );

    it.each(cases)('%s equal their lists', async (_name, listFigures, dashboardName) => {
      const figures = listFigures(await setup.getDashboard(dashboardName, siteFilter));

      const lists = await Promise.all(figures.map(([, path, filters]) => listItems(path, filters)));

      expect(lists.map((items) => items.length)).toEqual(figures.map(([count]) => count));
      expect(lists.flat()).not.toHaveLength(0);
    });

    it('the pooled answers equal those of the listed inspections', async () => {
      const { inspections, period } = await setup.getDashboard('safety', siteFilter);

      const items = await listItems('/inspections', period);

      expect(inspections.current).toMatchObject({
        passCount: items.reduce((total, item) => total + item.passCount, 0),
        failCount: items.reduce((total, item) => total + item.failCount, 0),
      });
    });
  },
);

it("gives a manager the action tracker's figures", async () => {
  const setup = await setUpDashboard('manager');
  await insertSiteHistory(setup, setup.organization.site);

  const { actions } = await setup.getDashboard('safety');
  const { body: summary } = await setup.reader.get('/corrective-actions/summary');

  expect(summary).toMatchObject(actions);
});
