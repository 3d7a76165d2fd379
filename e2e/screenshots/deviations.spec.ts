import { test } from '../support/screenshot-test';

const createPathGetter = (query) => async (account) =>
  `deviations/${(await account.get(`/deviations?${query}`)).items[0].id}`;

test('deviation list and form', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'deviations');
  await capture('deviation-list', { maxHeight: 1100 });
  await page.getByRole('button', { name: t('deviations.request') }).click();
  await capture('deviation-form');
});

test('deviation details', async ({ openAs, capture }) => {
  await openAs('manager', createPathGetter('status=pending'));
  await capture('deviation-pending');
  await openAs('safetyOfficer', createPathGetter('expiringSoon=true'));
  await capture('deviation-expiring');
  await openAs('safetyOfficer', createPathGetter('status=rejected'));
  await capture('deviation-rejected');
});
