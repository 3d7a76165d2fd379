import { test } from '../support/screenshot-test';

test('my shifts', async ({ openAs, capture }) => {
  await openAs('worker', 'shifts');
  await capture('my-shifts');
});

test('roster grid', async ({ page, t, viewport, openAs, capture }) => {
  await openAs('supervisor', 'roster');
  await capture('roster', { maxHeight: 1200 });
  await page.getByRole('radio', { name: t('common.shift', { shift: 'C' }) }).click();
  await page
    .getByRole('button', { name: t('common.shift', { shift: 'A' }) })
    .first()
    .click();
  await capture('roster-edited', { maxHeight: viewport.height });
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('button', { name: t('roster.pattern.title') }).click();
  await page.getByRole('radio', { name: t('roster.pattern.presets.rotation') }).click();
  await capture('roster-pattern');
});
