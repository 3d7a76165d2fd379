import { readFile } from 'node:fs/promises';
import { getVisibleText, openApp, setOffline } from '../support/app';
import { expect, test } from '../support/test';

test('a scaffold is registered, tagged green and dismantled', async ({ page, organization }) => {
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  await openApp(page, officer, 'scaffolds');

  await page.getByRole('button', { name: 'Register', exact: true }).click();
  await page.getByRole('textbox', { name: 'Tag number' }).fill('SC-001');
  await page.getByRole('textbox', { name: 'Location' }).fill('Pipe rack 4');
  await page.getByRole('button', { name: 'Register scaffold' }).click();
  await expect(page.getByRole('heading', { name: 'Do not use' })).toBeVisible();
  await page.getByRole('button', { name: 'Inspect scaffold' }).click();
  await page.getByRole('radio', { name: 'Green tag' }).click();
  await page.getByRole('button', { name: 'Save inspection' }).click();
  await expect(page.getByRole('heading', { name: 'Safe to use' })).toBeVisible();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Mark as dismantled' }).click();
  await expect(page.getByRole('heading', { name: 'Dismantle SC-001?' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark as dismantled' }).click();

  await expect(getVisibleText(page, 'Scaffold dismantled')).toBeVisible();
  expect((await officer.get('/scaffolds')).items).toMatchObject([{ state: 'dismantled' }]);
});

test('a red tag set offline arrives after reconnecting', async ({ page, organization }) => {
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  const { id } = await officer.post('/scaffolds', {
    siteId: organization.site.id,
    tag: 'SC-001',
    location: 'Pipe rack 4',
    inspection: { result: 'green' },
  });
  await openApp(page, officer, 'scaffolds');
  await expect(getVisibleText(page, 'In date')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: /SC-001/ }).click();
  await page.getByRole('button', { name: 'Inspect scaffold' }).click();
  await page.getByRole('radio', { name: 'Red tag' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('A tie was removed');
  await page.getByRole('button', { name: 'Save inspection' }).click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(async () => (await officer.get(`/scaffolds/${id}`)).state).toBe('unsafe');
});

test('the printed label holds the QR code as an image', async ({ page, organization }) => {
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  const { id } = await officer.post('/scaffolds', {
    siteId: organization.site.id,
    tag: 'SC-001',
    location: 'Pipe rack 4',
  });
  await openApp(page, officer, `scaffolds/${id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'QR label' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Print as PDF' }).click();

  const html = await readFile(await (await download).path(), 'utf8');
  expect(html).toContain('<img src="data:image/png;base64,iVBOR');
});
