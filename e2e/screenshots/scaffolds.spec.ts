import { test } from '../support/screenshot-test';

const createPathGetter = (state) => async (account) =>
  `scaffolds/${(await account.get(`/scaffolds?state=${state}`)).items[0].id}`;

test('scaffold register', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'scaffolds');
  await capture('scaffold-list', { maxHeight: 1400 });
  await page.getByRole('button', { name: t('scaffolds.register'), exact: true }).click();
  await page.getByRole('switch').first().click();
  await capture('scaffold-form');
});

test('scaffold tags', async ({ page, t, openAs, capture }) => {
  await openAs('worker', createPathGetter('unsafe'));
  await capture('scaffold-red', { maxHeight: 1200 });
  await openAs('safetyOfficer', createPathGetter('inspection_due'));
  await capture('scaffold-due', { maxHeight: 1200 });
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('button', { name: t('scaffolds.label') }).click();
  await capture('scaffold-label');
  await openAs('safetyOfficer', createPathGetter('in_date'));
  await capture('scaffold-green', { maxHeight: 1200 });
  await page.getByRole('button', { name: t('scaffolds.inspect') }).click();
  await page.getByRole('radio', { name: t('scaffolds.result.red') }).click();
  await capture('scaffold-inspection');
});
