import { getVisibleText, pressButton, setOffline } from '../support/app';
import { findRecordPath, overrideRecordFields } from '../support/records';
import { expect, test } from '../support/screenshot-test';

const DETAILS = [
  ['deviation-pending', 'safetyOfficer', 'status=pending'],
  ['deviation-waiting', 'supervisor', 'status=pending'],
  ['deviation-rejected', 'safetyOfficer', 'status=rejected'],
  ['deviation-expired', 'safetyOfficer', 'status=expired'],
  ['deviation-expiring', 'supervisor', 'expiringSoon=true'],
];

test('deviation list and form', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'deviations');
  await capture('deviation-list', { maxHeight: 1100 });
  await page.getByRole('button', { name: t('deviations.request') }).click();
  await capture('deviation-form');
});

test('deviation details and renewal', async ({ page, t, openAs, capture }) => {
  for (const [name, loginName, query] of DETAILS) {
    await openAs(loginName, findRecordPath('deviations', `/deviations?${query}`));
    await capture(name);
  }
  await pressButton(page, t('deviations.renew'));
  await capture('deviation-renewal');
  await setOffline(page, true);
  await pressButton(page, t('deviations.submit'));
  await expect(getVisibleText(page, t('safetyRecords.onlyOnThisPhone'))).toBeVisible();
  await capture('deviation-unsent');
});

test('deviation without an approver', async ({ page, openAs, capture }) => {
  await overrideRecordFields(page, 'deviations', { approver: null, hasApprover: false });
  await openAs('supervisor', findRecordPath('deviations', '/deviations?status=pending'));
  await capture('deviation-no-approver');
});
