import { getVisibleText, openApp, setOffline } from '../support/app';
import { expect, test } from '../support/test';

test('an observation takes five taps from Home, and a supervisor turns it into an action', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  await openApp(page, worker);

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: /^Observation/ }).click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await page.getByRole('radio', { name: 'Housekeeping' }).click();
  await page.getByRole('button', { name: 'Send observation' }).click();
  await expect(getVisibleText(page, 'Observation sent')).toBeVisible();

  await openApp(page, supervisor, 'observations');
  await page.getByRole('button', { name: /Housekeeping/ }).click();
  await page.getByRole('button', { name: 'Add action' }).click();
  await page.getByRole('textbox', { name: 'What must be done?' }).fill('Clear the walkway');
  await page.getByRole('button', { name: /^Who does it/ }).click();
  await page.getByRole('radio', { name: 'Ravi Kumar' }).click();
  await page.getByRole('button', { name: 'Add action' }).click();

  await expect(getVisibleText(page, 'Meera Nair added an action')).toBeVisible();
  expect((await worker.get('/tasks')).items).toMatchObject([
    { title: 'Clear the walkway', source: 'observation' },
  ]);
});

test('check 10: an observation with a photo is pending offline and uploads after reconnecting', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page, worker, 'observations');
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Report an observation' }).click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await page.getByRole('radio', { name: 'Electrical' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Send observation' }).click();
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await worker.get('/observations')).items)
    .toMatchObject([{ category: 'electrical', photos: [expect.any(String)] }]);
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeHidden();
});
