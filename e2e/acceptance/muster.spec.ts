import { SITE_CENTRE } from '../support/api';
import { getVisibleText, openApp, setOffline } from '../support/app';
import { expect, test } from '../support/test';

const ALL_CLEAR = 'Everyone on the list is accounted for';

async function createStaffedSite(organization) {
  const siteId = organization.site.id;
  const worker = await organization.createUser('Ravi Kumar');
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  await worker.post('/attendance/clock', { direction: 'in', siteId, ...SITE_CENTRE, accuracyM: 8 });
  const startDrill = () =>
    supervisor.post('/musters', { siteId, kind: 'drill', suspendPermits: false });
  return { worker, supervisor, startDrill };
}

test('a supervisor starts a drill, adds a missing visitor and ends it with a reason', async ({
  page,
  organization,
}) => {
  const { supervisor } = await createStaffedSite(organization);
  await openApp(page, supervisor, 'musters');

  await page.getByRole('button', { name: 'Start a muster' }).click();
  await page.getByRole('radio', { name: /Drill/ }).click();
  await page.getByRole('button', { name: 'Start roll call' }).click();
  await page.getByRole('button', { name: 'Confirm Ravi Kumar safe' }).click();
  await page.getByRole('button', { name: 'Add someone' }).click();
  await page.getByRole('button', { name: /A visitor/ }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Priya Menon');
  await page.getByRole('button', { name: 'Add to the list' }).click();
  await page.getByRole('button', { name: 'End muster' }).click();
  await page.getByRole('checkbox', { name: /1 person not accounted for/ }).click();
  await page.getByRole('textbox', { name: /to find them/ }).fill('Security is checking the gate');
  await page.getByRole('button', { name: 'End and keep the report' }).click();

  await expect(getVisibleText(page, /^Ended · /)).toBeVisible();
  expect((await supervisor.get('/musters')).items).toMatchObject([
    { status: 'ended', confirmedCount: 1, missingCount: 1, allClearAt: null },
  ]);
});

test('an offline confirmation gives the all-clear only after it has arrived', async ({
  page,
  organization,
}) => {
  const { supervisor, startDrill } = await createStaffedSite(organization);
  await openApp(page, supervisor, `musters/${(await startDrill()).id}`);
  await expect(getVisibleText(page, '1 person not accounted for')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Confirm Ravi Kumar safe' }).click();
  await expect(getVisibleText(page, 'This is not an all-clear')).toBeVisible();
  await setOffline(page, false);

  await expect(getVisibleText(page, ALL_CLEAR)).toBeVisible();
});

test('a worker who reports safe is still unaccounted for', async ({ page, organization }) => {
  const { worker, supervisor, startDrill } = await createStaffedSite(organization);
  const { id } = await startDrill();
  await openApp(page, worker, `musters/${id}`);

  await page.getByRole('button', { name: 'I’m safe' }).click();

  await expect(getVisibleText(page, 'A supervisor still needs to see you')).toBeVisible();
  expect(await supervisor.get(`/musters/${id}`)).toMatchObject({
    selfReportedCount: 1,
    unaccountedCount: 1,
  });
});
