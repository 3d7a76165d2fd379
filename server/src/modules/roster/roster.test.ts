import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';

async function createRoster() {
  const organization = await createAttendanceOrganization();
  const { supervisor, worker, site } = organization;
  const getGrid = async (query = 'from=2027-03-01&to=2027-03-03') =>
    (await supervisor.get(`/roster?siteId=${site.id}&${query}`)).body;
  const editRoster = (action, body) =>
    supervisor.post(`/roster/${action}`, { siteId: site.id, ...body });
  /** `shiftsByDay` maps "MM-DD" to a shift. */
  const setCells = (shiftsByDay, user = worker) =>
    editRoster('cells', {
      cells: Object.entries(shiftsByDay).map(([day, shift]) => ({
        userId: user.id,
        date: `2027-${day}`,
        shift,
      })),
    });
  return { ...organization, getGrid, editRoster, setCells };
}

describe('GET /roster', () => {
  it('has one cell for each date', async () => {
    const { worker, insertRoster, getGrid } = await createRoster();
    await insertRoster(worker, { '03-01': 'A', '03-03': 'off', '03-04': 'B' });

    expect((await getGrid()).rows).toMatchObject([
      { displayName: 'Ravi', shifts: ['A', null, 'off'] },
    ]);
  });

  it('totals each shift, with users on leave apart', async () => {
    const { worker, createTeamMember, insertRoster, insertLeave, getGrid } = await createRoster();
    await insertRoster(worker, { '03-01': 'A' });
    await insertRoster(await createTeamMember(), { '03-01': 'A' });
    await insertLeave(worker, '02-27', '03-01');

    expect((await getGrid()).totals[0]).toEqual({
      date: '2027-03-01',
      A: 1,
      B: 0,
      C: 0,
      off: 0,
      leave: 1,
    });
  });

  it.each(['from=2027-03-02&to=2027-03-01', 'from=2027-01-01&to=2127-01-01'])(
    'refuses the range %s',
    async (query) => {
      const { getGrid } = await createRoster();

      expect(await getGrid(query)).toMatchObject({
        code: 'INVALID_INPUT',
        details: { field: 'to' },
      });
    },
  );

  it('returns a month for 500 users in under 200 kB', async () => {
    const { site, insertRows, editRoster, getGrid } = await createRoster();
    const userIds = Array.from({ length: 500 }, () => randomUUID());
    const createdAt = getTimestamp('01-01T09:00');
    await insertRows(
      'users',
      userIds.map((id) => ({
        id,
        username: id,
        display_name: 'Asha Patel',
        roles: ['worker'],
        created_at: createdAt,
      })),
    );
    await insertRows(
      'user_sites',
      userIds.map((id) => ({ user_id: id, site_id: site.id })),
    );
    await editRoster('fill-pattern', {
      userIds,
      from: '2027-03-01',
      to: '2027-03-31',
      pattern: ['A'],
    });

    const grid = await getGrid('from=2027-03-01&to=2027-03-31&scope=site');

    expect(grid.totals[30].A).toBe(500);
    expect(JSON.stringify(grid).length).toBeLessThan(200_000);
  });
});

describe('POST /roster/cells', () => {
  it('sets, replaces and clears cells in one batch', async () => {
    const { setCells, getGrid } = await createRoster();
    await setCells({ '03-01': 'A', '03-02': 'A' });

    await setCells({ '03-01': 'C', '03-02': null, '03-03': 'off' });

    expect((await getGrid()).rows[0].shifts).toEqual(['C', null, 'off']);
  });

  it('keeps the last value of a repeated cell', async () => {
    const { worker, editRoster, getGrid } = await createRoster();

    await editRoster('cells', {
      cells: ['A', 'B'].map((shift) => ({ userId: worker.id, date: '2027-03-01', shift })),
    });

    expect((await getGrid()).rows[0].shifts[0]).toBe('B');
  });

  it('sends one notification for several changed days', async () => {
    const { worker, setCells, listNotifications } = await createRoster();

    await setCells({ '03-05': 'B', '03-02': 'A' });

    expect(await listNotifications(worker)).toMatchObject([
      { recordType: 'roster', body: '2 days changed between 2 March and 5 March.' },
    ]);
  });

  it('sends one notification when the same change is saved twice at once', async () => {
    const { worker, setCells, listNotifications } = await createRoster();

    await Promise.all([setCells({ '03-02': 'B' }), setCells({ '03-02': 'B' })]);

    expect(await listNotifications(worker)).toMatchObject([
      { body: 'You are on shift B on 2 March.' },
    ]);
  });

  it('skips a cell that another site has set', async () => {
    const { site, createSite, createUser, insertRoster, setCells } = await createRoster();
    const otherSite = await createSite();
    const user = await createUser({ sites: [site, otherSite] });
    await insertRoster(user, { '03-01': 'A' }, otherSite.id);

    const { body } = await setCells({ '03-01': 'B', '03-02': 'B' }, user);

    expect(body).toMatchObject({ changedCellCount: 1, skippedCellCount: 1 });
  });

  it('takes over a cell from a site that the user has left', async () => {
    const { worker, createSite, insertRoster, setCells } = await createRoster();
    await insertRoster(worker, { '03-01': 'A' }, (await createSite()).id);

    expect((await setCells({ '03-01': 'A' })).body.changedCellCount).toBe(1);
  });

  it('returns 422 for an unknown user', async () => {
    const { setCells } = await createRoster();

    expect((await setCells({ '03-01': 'A' }, { id: randomUUID() })).status).toBe(422);
  });

  it('returns 403 to a worker', async () => {
    const { worker, site } = await createRoster();
    const cells = [{ userId: worker.id, date: '2027-03-01', shift: 'off' }];

    expect((await worker.post('/roster/cells', { siteId: site.id, cells })).status).toBe(403);
  });
});

describe('POST /roster/copy-week', () => {
  it('copies the set cells of the previous week and keeps the others', async () => {
    const { worker, insertRoster, editRoster, getGrid } = await createRoster();
    await insertRoster(worker, { '02-22': 'B', '02-24': 'off', '03-01': 'A', '03-02': 'C' });

    await editRoster('copy-week', { from: '2027-03-01' });

    expect((await getGrid()).rows[0].shifts).toEqual(['B', 'C', 'off']);
  });

  it('changes nothing when the previous week is empty', async () => {
    const { editRoster } = await createRoster();

    expect((await editRoster('copy-week', { from: '2027-03-01' })).body.changedCellCount).toBe(0);
  });
});

describe('POST /roster/fill-pattern', () => {
  it('repeats the pattern from the first date', async () => {
    const { worker, editRoster, getGrid } = await createRoster();

    await editRoster('fill-pattern', {
      userIds: [worker.id, worker.id],
      from: '2027-03-01',
      to: '2027-03-03',
      pattern: ['C', 'off'],
    });

    expect((await getGrid()).rows[0].shifts).toEqual(['C', 'off', 'C']);
  });
});

describe('GET /roster/mine', () => {
  it("lists the caller's shifts with their times", async () => {
    const { worker, supervisor, insertRoster } = await createRoster();
    await insertRoster(worker, { '03-01': 'C', '03-02': 'off' });
    await insertRoster(supervisor, { '03-03': 'A' });

    const { body } = await worker.get('/roster/mine?from=2027-03-01&to=2027-03-07');

    expect(body.shifts).toMatchObject([
      { shift: 'C', startsAt: getTimestamp('03-01T22:00'), endsAt: getTimestamp('03-02T06:00') },
      { shift: 'off', startsAt: null },
    ]);
  });
});
