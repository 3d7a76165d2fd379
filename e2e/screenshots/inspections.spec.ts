import { getVisibleText, goBack, setOffline } from '../support/app';
import { expect, test } from '../support/screenshot-test';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('inspection list and detail', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await capture('inspection-list', { maxHeight: 1000 });
  await openAs('manager', async (account) => {
    const { items } = await account.get('/inspections?reviewable=true');
    return `inspections/${(items.find(({ failCount }) => failCount > 0) ?? items[0]).id}`;
  });
  await capture('inspection-review');
  await getButton(page, t('inspections.review.return.button')).click();
  await capture('inspection-return');
});

test('inspection resubmission', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', async (account) => {
    const { items } = await account.get(`/inspections?status=returned&inspectorId=${account.id}`);
    return `inspections/${items[0].id}`;
  });
  await capture('inspection-returned');
  await getButton(page, t('inspections.correct')).click();
  await capture('inspection-resubmit', { maxHeight: 1200 });
});

test('answering an inspection', async ({ page, t, openAs, capture }) => {
  const getResult = (index, result) =>
    page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { name: t(`inspections.result.${result}`) });
  await openAs('safetyOfficer', 'inspections');
  await getButton(page, t('inspections.new')).click();
  await page.getByRole('radio', { name: /Scaffold/ }).click();
  await capture('inspection-start');
  await getButton(page, t('inspections.start')).click();
  await getResult(0, 'pass').click();
  await getResult(1, 'fail').click();
  await page
    .getByRole('textbox', { name: t('inspections.commentOn', { number: 2 }) })
    .fill('Missing on level 3, north side.');
  await getButton(page, t('inspections.photoOf', { number: 2 })).click();
  await getButton(page, t('photos.camera')).click();
  await getButton(page, t('photos.shutter')).click();
  await getResult(2, 'na').click();
  await capture('inspection-answers', { maxHeight: 1200 });
  await page.getByRole('button', { name: /Daniel Okoye/ }).click();
  await capture('inspection-action');
  await getButton(page, t('common.done')).click();
  await setOffline(page, true);
  await goBack(page);
  await expect(getVisibleText(page, t('outbox.draft'))).toBeVisible();
  await capture('inspection-list-draft', { maxHeight: 932 });
});

test('checklists', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await getButton(page, t('inspections.checklists.title')).click();
  await capture('checklist-list');
  await page.getByRole('button', { name: /Scaffold/ }).click();
  await capture('checklist-detail');
  await getButton(page, t('common.moreActions')).click();
  await getButton(page, t('inspections.checklists.edit')).click();
  await capture('checklist-form');
  await page.getByRole('button', { name: /^1\. / }).click();
  await capture('checklist-item');
});

test('inspection schedules', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'inspections');
  await getButton(page, t('inspections.schedules.title')).click();
  await capture('schedule-list');
  await getButton(page, t('inspections.schedules.new')).click();
  await capture('schedule-form');
});
