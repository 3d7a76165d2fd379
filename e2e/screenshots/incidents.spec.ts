import {
  getVisibleText,
  goBack,
  pressButton,
  pressFirstMatchingButton,
  setOffline,
} from '../support/app';
import { chooseMenuAction, findRecordPath, overrideRecordFields } from '../support/records';
import { expect, test } from '../support/screenshot-test';

const findIncidentPath = (query, isMatch) =>
  findRecordPath('incidents', `/incidents?${query}`, isMatch);

test('incident list', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', 'incidents');
  await capture('incident-list', { maxHeight: 932 });
  await page.getByRole('searchbox').fill('no such incident');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('incident-no-results');
});

test('incident report', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'incidents');
  await page.getByRole('button', { name: t('incidents.report') }).click();
  await page.getByRole('button', { name: t('incidents.form.submit') }).click();
  await capture('incident-form-errors');

  await page.getByRole('radio', { name: t('incidents.types.injury') }).click();
  await page.getByRole('radio', { name: t('safetyRecords.severities.4') }).click();
  await page
    .getByRole('textbox', { name: t('incidents.form.description') })
    .fill('Hand caught in the coupling of P-204');
  await page.getByRole('button', { name: t('incidents.injured.addVisitorLabel') }).click();
  await page
    .getByRole('textbox', { name: t('incidents.injured.visitorName') })
    .fill('Joseph Mathew');
  await capture('incident-form');

  await page.getByRole('button', { name: t('assistantDrafts.incidentDescription.button') }).click();
  await page.getByRole('button', { name: t('assistantDrafts.generate') }).click();
  const confirmButton = page.getByRole('button', {
    name: t('assistantDrafts.incidentDescription.use'),
  });
  await expect(confirmButton).toBeVisible();
  await capture('incident-assistant-draft');
  await confirmButton.click();

  await setOffline(page, true);
  await page.getByRole('button', { name: t('incidents.form.submit') }).click();
  await expect(getVisibleText(page, t('outbox.pending'), { exact: true })).toBeVisible();
  await capture('incident-unsent');
  await goBack(page);
  await capture('incident-pending', { maxHeight: 932 });
});

test('incident investigation', async ({ page, t, openAs, capture }) => {
  await openAs('safetyOfficer', findIncidentPath('status=submitted'));
  await capture('incident-submitted');
  await pressButton(page, t('common.moreActions'));
  await capture('incident-menu');
  await pressButton(page, t('incidents.detail.assign'));
  await capture('incident-assign-sheet');

  const investigatedPath = findIncidentPath(
    'status=investigating',
    ({ openTaskCount }) => openTaskCount > 0,
  );
  await openAs('safetyOfficer', investigatedPath);
  await capture('incident-investigating');
  await chooseMenuAction(page, t, t('incidents.detail.reviewClosure'));
  await capture('incident-closure');
  await openAs('safetyOfficer', investigatedPath);
  await chooseMenuAction(page, t, t('incidents.detail.recordFindings'));
  await capture('incident-findings');
  await openAs('safetyOfficer', investigatedPath);
  await chooseMenuAction(page, t, t('safetyRecords.correctiveActions.add'));
  await capture('incident-action');
  await page
    .getByRole('textbox', { name: t('safetyRecords.correctiveActions.what') })
    .fill('Brief the workshop');
  await pressFirstMatchingButton(page, t('safetyRecords.correctiveActions.assignee'));
  await page.getByRole('radio').first().click();
  await setOffline(page, true);
  await pressButton(page, t('safetyRecords.correctiveActions.add'));
  await expect(getVisibleText(page, t('outbox.pending'), { exact: true })).toBeVisible();
  await capture('incident-action-pending');
});

test('closed incidents', async ({ page, t, openAs, capture }) => {
  await openAs('manager', findIncidentPath('status=closed&type=injury'));
  await capture('incident-closed');
  await openAs('safetyOfficer', findIncidentPath('status=closed'));
  await chooseMenuAction(page, t, t('incidents.detail.reopenTitle'));
  await capture('incident-reopen-sheet');

  await overrideRecordFields(page, 'incidents', {
    status: 'investigating',
    allowedActions: ['edit', 'close'],
  });
  await openAs('safetyOfficer', findIncidentPath('status=closed'));
  await pressButton(page, t('incidents.detail.reviewClosure'));
  await capture('incident-closure-ready');
});
