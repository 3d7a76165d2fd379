import { getVisibleText, goBack, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

test('headcount', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'headcount');
  await capture('headcount');
  await page
    .getByRole('button', { name: t('headcount.groups.rostered') })
    .first()
    .click();
  await capture('headcount-rostered', { maxHeight: 932 });
  await goBack(page);
  await page.getByRole('button', { name: t('headcount.missedClockOutsHint') }).click();
  await capture('headcount-missed', { maxHeight: 932 });
  await goBack(page);
  await setOffline(page, true);
  await page
    .getByRole('button', { name: t('headcount.types.contractor') })
    .first()
    .click();
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await goBack(page);
  await capture('headcount-offline', { maxHeight: 932 });
});
