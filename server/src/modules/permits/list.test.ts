import { beforeAll, describe, expect, it } from 'vitest';
import { createPermitFixtures, getTimestamp } from '../../../test/permit-fixtures.ts';

let fixture;

const listTitles = async (path, user = fixture.supervisor) =>
  (await user.get(path)).body.items.map((permit) => permit.title);

beforeAll(async () => {
  fixture = await createPermitFixtures();
  const createFields = (title, start, fields) => ({ title, start: getTimestamp(start), ...fields });
  await fixture.createActivePermit(createFields('Ended', '00:10', { end: getTimestamp('10:00') }));
  await fixture.createActivePermit(
    createFields('Soldadura válvula', '06:00', {
      type: 'work_at_height',
      additionalTypes: ['hot_work'],
    }),
  );
  await fixture.suspendPermit(
    await fixture.createActivePermit(
      createFields('Stopped', '07:00', { end: getTimestamp('14:00') }),
    ),
  );
  await fixture.createApprovedPermit(
    createFields('Unchecked', '08:00', { type: 'work_at_height' }),
  );
  await fixture.requestPermit(createFields('=1+1', '09:00'), fixture.officer);
  fixture.setTime('11:00');
});

describe('GET /permits', () => {
  it.each([
    ['status=requested', ['=1+1']],
    ['status=active', ['Stopped', 'Soldadura válvula']],
    ['status=closed', ['Ended']],
    ['state=live', ['Stopped', 'Soldadura válvula']],
    ['state=suspended', ['Stopped']],
    ['state=awaiting_closure_confirmation', ['Ended']],
    ['type=hot_work', ['Soldadura válvula']],
    ['search=VALVULA', ['Soldadura válvula']],
    ['search=ptw-1', ['Ended']],
    ['from=2027-03-01&to=2027-03-01&status=closed', ['Ended']],
    ['to=2027-02-28', []],
    ['mine=true', []],
  ])('filters by %s', async (query, expectedTitles) => {
    expect(await listTitles(`/permits?${query}`)).toEqual(expectedTitles);
  });

  it.each([
    ['limit=3', ['Soldadura válvula', 'Ended']],
    ['limit=1&state=live', ['Soldadura válvula']],
  ])('continues %s from nextCursor', async (query, expectedTitles) => {
    const { body } = await fixture.supervisor.get(`/permits?${query}`);

    expect(await listTitles(`/permits?${query}&cursor=${body.nextCursor}`)).toEqual(expectedTitles);
  });

  it('shows a worker only their own permits', async () => {
    expect(await listTitles('/permits', fixture.requester)).not.toContain('=1+1');
  });
});

describe('GET /height-permits', () => {
  it('lists height permits with their check state', async () => {
    const { body } = await fixture.officer.get('/height-permits');

    expect(body.items.map((permit) => permit.heightCheckState)).toEqual(['missing', 'passed']);
  });

  it('filters by check state', async () => {
    expect(await listTitles('/height-permits?heightCheckState=missing')).toEqual(['Unchecked']);
  });
});

describe('GET /permits/export', () => {
  it('writes the filtered rows with local times', async () => {
    const { text } = await fixture.supervisor.get('/permits/export?status=closed');

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      'PTW-0001,Ended,General,Closed,Awaiting hand-back,Main site,Pipe rack 4,2027-03-01 00:10,2027-03-01 10:00,Ravi,1,',
    ]);
  });
});

describe('the permit summary of Home', () => {
  it("counts a worker's permits and puts a suspended one first", async () => {
    const { body } = await fixture.requester.get('/home');

    expect(body.permits).toMatchObject({
      liveCount: 2,
      suspendedCount: 1,
      awaitingClosureConfirmationCount: 1,
      items: [{ title: 'Stopped' }, { title: 'Ended' }, {}],
    });
  });
});
