import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { expect, test } from '../support/screenshot-test';

const createPathGetter = (state) => async (account) =>
  `scaffolds/${(await account.get(`/scaffolds?state=${state}`)).items[0].id}`;

test('scaffold register', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'scaffolds');
  await capture('scaffold-list', { maxHeight: 1400 });
  await page.getByRole('button', { name: t('scaffolds.register'), exact: true }).click();
  await page.getByRole('switch').first().click();
  await capture('scaffold-form');
});

test('scanning a tag', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'scaffolds');
  await pressButton(page, t('scaffolds.scan'));
  await expect(getVisibleText(page, t('photos.scanHint'))).toBeVisible();
  await capture('scaffold-scanner', { hasHeading: false });
  await openAs('worker', 'scaffolds');
  await page.evaluate(() => localStorage.setItem('lanyard.cameraDenied', 'true'));
  await pressButton(page, t('scaffolds.scan'));
  await expect(getVisibleText(page, t('scaffolds.cameraDenied'))).toBeVisible();
  await capture('scaffold-camera-denied', { maxHeight: 932 });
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

test('changing a scaffold', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', createPathGetter('dismantled'));
  await capture('scaffold-dismantled', { maxHeight: 1200 });
  await openAs('safetyOfficer', createPathGetter('in_date'));
  await pressButton(page, t('common.moreActions'));
  await capture('scaffold-menu');
  await pressButton(page, t('common.edit'));
  await capture('scaffold-edit');
  await goBack(page);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('scaffolds.dismantle'));
  await capture('scaffold-dismantle');
});

test('scaffolds without a connection', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'scaffolds');
  await expect(getVisibleText(page, /^SC-/)).toBeVisible();
  await setOffline(page, true);
  await pressFirstMatchingButton(page, /SC-/);
  await capture('scaffold-offline');
  await goBack(page);
  await pressButton(page, t('scaffolds.register'));
  await page.getByRole('textbox', { name: t('scaffolds.tag') }).fill('SC-101');
  await page.getByRole('textbox', { name: t('scaffolds.location') }).fill('Tank 12, east stair');
  await pressButton(page, t('scaffolds.registerSubmit'));
  await expect(getVisibleText(page, t('outbox.pending'))).toBeVisible();
  await capture('scaffold-pending');
  await goBack(page);
  await capture('scaffold-list-pending', { maxHeight: 932 });
});
