import { getVisibleText, goBack, pressButton, setOffline } from '../support/app';
import { overrideResponse } from '../support/override-response';
import { expect, test } from '../support/screenshot-test';

test('headcount', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'headcount');
  await capture('headcount');
  await page
    .getByRole('button', { name: t('headcount.types.employee') })
    .first()
    .click();
  await capture('headcount-on-site', { maxHeight: 932 });
  await goBack(page);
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

test('nobody on site', async ({ page, t, openAs, capture }) => {
  const noCounts = { total: 0, employees: 0, contractors: 0, rostered: 0 };
  await overrideResponse(page, '/headcount', ({ sites }) => ({
    sites: sites.map((site) => ({
      ...site,
      ...noCounts,
      missedClockOuts: 0,
      shifts: site.shifts.map((shift) => ({ ...shift, ...noCounts })),
    })),
  }));
  await overrideResponse(page, '/headcount/users', { items: [], nextCursor: null });
  const { sites } = await openAs('manager', 'headcount');
  await capture('headcount-empty', { maxHeight: 932 });
  await pressButton(page, t('headcount.siteTotal', { site: sites[0].name, total: 0 }));
  await capture('headcount-users-empty');
});
