import { getVisibleText, pressButton, pressFirstMatchingButton, setOffline } from '../support/app';
import { chooseMenuAction, findRecordPath } from '../support/records';
import { expect, test } from '../support/screenshot-test';

const LIST_HEIGHT = { maxHeight: 1100 };

const findTaskPath = (listPath, isMatch) => findRecordPath('tasks', listPath, isMatch);
const findOwnAction = findTaskPath('/tasks?scope=mine&state=unfinished', (task) => task.corrective);

test('task lists', async ({ page, t, openAs, capture }) => {
  await openAs('worker');
  await page.getByRole('tab', { name: t('tabs.Tasks') }).click();
  await capture('tasks-tab', LIST_HEIGHT);
  await chooseMenuAction(page, t, t('tasks.selection.start'));
  await capture('tasks-tab-selection', LIST_HEIGHT);
  await pressButton(page, t('tasks.selection.stop'));
  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, t('common.noResults'))).toBeVisible();
  await capture('tasks-no-results', { maxHeight: 932 });
  await openAs('supervisor', 'tasks');
  await capture('tasks-team', LIST_HEIGHT);
  await pressButton(page, t('tasks.fields.dueDate'));
  await capture('tasks-due-filter');
});

test('action tracker', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'actions');
  await capture('tracker', LIST_HEIGHT);
  await chooseMenuAction(page, t, t('tasks.selection.start'));
  await page.getByRole('button', { name: /TSK-/ }).nth(1).click();
  await capture('tracker-selection', LIST_HEIGHT);
  await pressButton(page, t('tasks.actions.reassign'));
  await capture('tracker-reassign-sheet', { maxHeight: 932 });
  await pressButton(page, t('common.close'));
  await pressButton(page, t('tasks.selection.stop'));
  await pressButton(page, t('tasks.insights.title'));
  await capture('tracker-insights');
  await page.getByRole('button', { name: /^8–30/ }).click();
  await capture('tracker-filtered', LIST_HEIGHT);
});

test('camera and photo viewer', async ({ page, t, openAs, capture }) => {
  await openAs('worker', findOwnAction);
  await pressButton(page, t('tasks.actions.complete'));
  await pressButton(page, t('photos.camera'));
  await expect(page.getByRole('button', { name: t('photos.shutter') })).toBeEnabled();
  await capture('camera', { hasHeading: false });
  await pressButton(page, t('photos.shutter'));
  await pressButton(page, t('photos.position', { number: 1, total: 1 }));
  await expect(page.getByRole('button', { name: t('photos.remove') })).toBeVisible();
  await capture('photo-viewer', { hasHeading: false });
});

test('an assignee finishes an action offline', async ({ page, t, openAs, capture }) => {
  await openAs('worker', findOwnAction);
  await expect(getVisibleText(page, t('tasks.detail.followUp'))).toBeVisible();
  await capture('task-detail');
  await setOffline(page, true);
  await pressButton(page, t('tasks.actions.complete'));
  await pressButton(page, t('photos.camera'));
  await pressButton(page, t('photos.shutter'));
  await page.getByRole('textbox').fill('New guard fitted and torqued.');
  await capture('task-completion');
  await pressButton(page, t('tasks.completion.submit'));
  await expect(getVisibleText(page, t('outbox.pending'))).toBeVisible();
  await capture('task-detail-pending');
});

test('a supervisor reviews actions', async ({ page, t, openAs, capture }) => {
  const canVerify = (task) => task.allowedActions.includes('verify');
  await openAs('supervisor', findTaskPath('/corrective-actions?state=to_verify', canVerify));
  await capture('task-to-verify');
  await pressButton(page, t('tasks.actions.verify'));
  await capture('task-verify-sheet');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('tasks.actions.reopen'));
  await capture('task-send-back-sheet');
  await openAs('supervisor', findTaskPath('/tasks?state=needs_reassignment'));
  await capture('task-needs-reassignment');
  await pressButton(page, t('common.moreActions'));
  await capture('task-menu');
});

test('task states', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', findTaskPath('/corrective-actions?status=verified'));
  await capture('task-verified');
  await openAs('manager', findTaskPath('/corrective-actions?state=to_verify'));
  await capture('task-awaiting-verification');
  await openAs('supervisor', async (account) => {
    const { items } = await account.get('/tasks?status=in_progress');
    const tasks = await Promise.all(items.map(({ id }) => account.get(`/tasks/${id}`)));
    return `tasks/${tasks.find((task) => task.auditEvents.some(({ action }) => action === 'reopened')).id}`;
  });
  await capture('task-sent-back');
  const canDelete = (task) => task.allowedActions.includes('delete');
  await openAs('safetyOfficer', findTaskPath('/corrective-actions?status=open', canDelete));
  await chooseMenuAction(page, t, t('common.delete'));
  await capture('task-delete-sheet');
  await openAs('manager', 'actions');
  await expect(getVisibleText(page, 'TSK-')).toBeVisible();
  await setOffline(page, true);
  await pressFirstMatchingButton(page, /TSK-/);
  await expect(getVisibleText(page, t('tasks.detail.partial'))).toBeVisible();
  await capture('task-partial');
});

test('task forms', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'actions');
  await chooseMenuAction(page, t, t('tasks.newAction'));
  await page.evaluate(() => localStorage.setItem('lanyard.cameraDenied', 'true'));
  await pressButton(page, t('photos.camera'));
  await capture('task-form');
  await page.getByRole('textbox', { name: t('tasks.fields.title') }).fill('Refit the handrail');
  await setOffline(page, true);
  await pressButton(page, t('tasks.form.createAction'));
  await expect(getVisibleText(page, t('safetyRecords.onlyOnThisPhone'))).toBeVisible();
  await capture('task-unsent');
});

test('an edit conflict', async ({ page, t, openAs, capture }) => {
  let task;
  const supervisor = await openAs('supervisor', async (account) => {
    const fields = { title: 'Relabel the caustic line', description: 'Use the yellow labels.' };
    task = await account.post('/tasks', { ...fields, siteId: account.sites[0].id });
    return `tasks/${task.id}`;
  });
  await chooseMenuAction(page, t, t('common.edit'));
  await page.getByLabel(t('tasks.fields.description')).fill('Labels are in the stores, bin 14.');
  await page.getByRole('radio', { name: t('tasks.priority.high') }).click();
  await capture('task-edit');
  const theirEdit = { version: 1, description: 'Start at the dosing skid.', priority: 'low' };
  await supervisor.patch(`/tasks/${task.id}`, theirEdit);
  await pressButton(page, t('tasks.edit.save'));
  await expect(getVisibleText(page, t('tasks.conflict.title'))).toBeVisible();
  await capture('task-conflict');
  await supervisor.post(`/tasks/${task.id}/delete`, {});
});
