import { describe, expect, it } from 'vitest';
import { createInspectionFixture } from '../../../test/inspection-fixtures.ts';

const listNumbers = ({ body }) => body.items.map((item) => item.number);

/** INS-0001 is accepted and has a fail. INS-0002 is in review, and is just past local midnight. */
async function createTwoInspections() {
  const fixture = await createInspectionFixture();
  const { body: first } = await fixture.submitInspection(undefined, { location: 'Área de bombas' });
  await fixture.reviewer.post(`/inspections/${first.id}/accept`, {});
  fixture.organization.setTime('2027-03-02T00:10:00+05:30');
  await fixture.submitInspection(['na', 'na', 'na', 'na', 'na']);
  return { ...fixture, first };
}

describe('GET /inspections', () => {
  it.each([
    ['', ['INS-0002', 'INS-0001']],
    ['status=accepted', ['INS-0001']],
    ['reviewable=true', ['INS-0002']],
    ['hasFails=true', ['INS-0001']],
    ['search=area', ['INS-0001']],
    ['search=ins-2', ['INS-0002']],
    ['from=2027-03-02', ['INS-0002']],
    ['to=2027-03-01', ['INS-0001']],
  ])('filters by "%s"', async (query, expectedNumbers) => {
    const { reviewer } = await createTwoInspections();

    const response = await reviewer.get(`/inspections?${query}`);

    expect(listNumbers(response)).toEqual(expectedNumbers);
  });

  it('continues from a cursor', async () => {
    const { reviewer } = await createTwoInspections();
    const { body } = await reviewer.get('/inspections?limit=1');

    const response = await reviewer.get(`/inspections?cursor=${body.nextCursor}`);

    expect(listNumbers(response)).toEqual(['INS-0001']);
  });

  it("hides another site's inspections", async () => {
    const { organization, first } = await createTwoInspections();
    const sites = [await organization.createSite()];
    const otherSiteManager = await organization.createUser({ roles: ['manager'], sites });

    expect(listNumbers(await otherSiteManager.get('/inspections'))).toEqual([]);
    expect((await otherSiteManager.get(`/inspections/${first.id}`)).status).toBe(403);
  });

  it("returns 404 for another organization's inspection", async () => {
    const { first } = await createTwoInspections();
    const { reviewer } = await createInspectionFixture();

    const response = await reviewer.get(`/inspections/${first.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /inspections/export', () => {
  it("writes the filtered rows in local time and the user's language", async () => {
    const { organization } = await createTwoInspections();
    const manager = await organization.createUser({ roles: ['manager'], language: 'es' });

    const { text } = await manager.get('/inspections/export?status=in_review');

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      expect.stringMatching(
        /^INS-0002,Site walk,Main site,,2027-03-02 00:10,.+,En revisión,,0,0,5,No aplica$/,
      ),
    ]);
  });
});
