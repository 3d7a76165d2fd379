import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { findRecordPath } from '../support/records';
import { expect, test } from '../support/screenshot-test';

test('inspection list and detail', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await capture('inspection-list', { maxHeight: 1000 });
  await openAs('manager', async (account) => {
    const { items } = await account.get('/inspections?reviewable=true');
    return `inspections/${(items.find(({ failCount }) => failCount > 0) ?? items[0]).id}`;
  });
  await capture('inspection-review');
  await pressButton(page, t('inspections.review.return.button'));
  await capture('inspection-return');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('inspections.review.accept.button'));
  await capture('inspection-accept');
  await openAs('manager', findRecordPath('inspections', '/inspections?status=accepted'));
  await capture('inspection-accepted', { maxHeight: 1200 });
});

test('inspection resubmission', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', async (account) => {
    const { items } = await account.get(`/inspections?status=returned&inspectorId=${account.id}`);
    return `inspections/${items[0].id}`;
  });
  await capture('inspection-returned');
  await pressButton(page, t('inspections.correct'));
  await capture('inspection-resubmit', { maxHeight: 1200 });
});

test('answering an inspection', async ({ page, t, openAs, capture }) => {
  const getResult = (index, result) =>
    page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { name: t(`inspections.result.${result}`) });
  await openAs('safetyOfficer', 'inspections');
  await pressButton(page, t('inspections.new'));
  await page.getByRole('radio', { name: /Scaffold/ }).click();
  await capture('inspection-start');
  await pressButton(page, t('inspections.start'));
  await getResult(0, 'pass').click();
  await getResult(1, 'fail').click();
  await page
    .getByRole('textbox', { name: t('inspections.commentOn', { number: 2 }) })
    .fill('Missing on level 3, north side.');
  await pressButton(page, t('inspections.photoOf', { number: 2 }));
  await pressButton(page, t('photos.camera'));
  await pressButton(page, t('photos.shutter'));
  await getResult(2, 'na').click();
  await capture('inspection-answers', { maxHeight: 1200 });
  await page.getByRole('button', { name: /Daniel Okoye/ }).click();
  await capture('inspection-action');
  await pressButton(page, t('common.done'));
  await setOffline(page, true);
  await goBack(page);
  await expect(getVisibleText(page, t('outbox.draft'))).toBeVisible();
  await capture('inspection-list-draft', { maxHeight: 932 });

  await pressButton(page, t('inspections.new'));
  await capture('inspection-start-with-draft');
  await page.getByRole('radio', { name: t('inspections.itemCount', { count: 5 }) }).click();
  await pressButton(page, t('inspections.start'));
  for (const [index, result] of ['pass', 'pass', 'fail', 'pass', 'na'].entries()) {
    await page
      .getByRole('radiogroup', { name: new RegExp(`^${index + 1}\\. `) })
      .getByRole('radio', { name: t(`inspections.result.${result}`) })
      .click();
  }
  await pressButton(page, t('inspections.submit'));
  await expect(getVisibleText(page, t('safetyRecords.onlyOnThisPhone'))).toBeVisible();
  await capture('inspection-unsent');
});

test('checklists', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await pressButton(page, t('inspections.checklists.title'));
  await capture('checklist-list');
  await page.getByRole('radio', { name: t('inspections.checklists.archivedFilter') }).click();
  await capture('checklist-list-archived');
  await page.getByRole('radio', { name: t('inspections.checklists.current') }).click();
  await pressButton(page, t('inspections.checklists.new'));
  await pressButton(page, t('inspections.checklists.save'));
  await capture('checklist-form-errors');
  await goBack(page);
  await page.getByRole('button', { name: /Scaffold/ }).click();
  await capture('checklist-detail');
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('inspections.checklists.edit'));
  await capture('checklist-form');
  await page.getByRole('button', { name: /^1\. / }).click();
  await capture('checklist-item');
  await pressButton(page, t('common.close'));
  await pressFirstMatchingButton(page, t('inspections.checklists.sectionActions', { section: '' }));
  await capture('checklist-section-menu');
});

test('inspection schedules', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await pressButton(page, t('inspections.schedules.title'));
  await capture('schedule-list');
  await pressButton(page, t('inspections.schedules.new'));
  await capture('schedule-form');
  await goBack(page);
  await pressFirstMatchingButton(page, /Daniel Okoye/);
  await capture('schedule-menu');
  await pressButton(page, t('inspections.schedules.edit'));
  await capture('schedule-edit');
});
