import { readFile } from 'node:fs/promises';
import { getVisibleText, goBack, openApp, pressButton, setOffline } from '../support/app';
import { expect, test } from '../support/test';

async function chooseMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name }).click();
}

async function takePhoto(page) {
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
}

async function readExport(page, menuActionName) {
  const downloadPromise = page.waitForEvent('download');
  await chooseMenuAction(page, menuActionName);
  return readFile(await (await downloadPromise).path(), 'utf8');
}

async function createTeam(organization) {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const worker = await organization.createUser('Ravi Kumar');
  const createAction = (title, fields = {}) =>
    supervisor.post('/tasks', { title, assigneeId: worker.id, corrective: true, ...fields });
  return { supervisor, worker, createAction };
}

test('an action is created, finished offline with a photo, and verified by someone else', async ({
  page,
  organization,
}) => {
  const { supervisor, worker } = await createTeam(organization);
  await openApp(page, supervisor, 'actions');
  await pressButton(page, 'New corrective action');
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Replace pump guard');
  await page.getByRole('button', { name: /^Assignee:/ }).click();
  await page.getByRole('radio', { name: 'Ravi Kumar' }).click();
  await pressButton(page, 'Create action');
  await expect(getVisibleText(page, 'TSK-0001')).toBeVisible();
  const [{ id }] = (await worker.get('/tasks')).items;

  await openApp(page, worker, 'tasks');
  await expect(getVisibleText(page, 'Replace pump guard')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: /Replace pump guard/ }).click();
  await pressButton(page, 'Mark done');
  await takePhoto(page);
  await page.getByRole('textbox', { name: 'What did you do?' }).fill('New guard fitted.');
  await pressButton(page, 'Send for verification');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Waiting for the creator or a supervisor')).toBeVisible();

  await openApp(page, supervisor, 'actions');
  await pressButton(page, 'To verify: 1');
  await page.getByRole('button', { name: /Replace pump guard/ }).click();
  await expect(getVisibleText(page, 'New guard fitted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toHaveJSProperty(
    'complete',
    true,
  );
  await pressButton(page, 'Verify');
  await pressButton(page, 'Verify and close');

  await expect(getVisibleText(page, 'Meera Nair verified the work')).toBeVisible();
  expect(await worker.get(`/tasks/${id}`)).toMatchObject({
    status: 'verified',
    photos: [expect.any(String)],
  });
});

test('an action that is sent back shows its assignee why', async ({ page, organization }) => {
  const { supervisor, worker, createAction } = await createTeam(organization);
  const { id } = await createAction('Replace pump guard');
  await worker.post(`/tasks/${id}/complete`, {});
  await openApp(page, supervisor, `tasks/${id}`);

  await pressButton(page, 'Send back');
  await page.getByRole('textbox').fill('Two bolts are missing.');
  await pressButton(page, 'Send back to Ravi Kumar');
  await expect(getVisibleText(page, 'Sent back to Ravi Kumar')).toBeVisible();
  await openApp(page, worker, `tasks/${id}`);

  await expect(getVisibleText(page, 'Sent back by Meera Nair')).toBeVisible();
  await expect(getVisibleText(page, 'Two bolts are missing.')).toBeVisible();
});

test('a due date that is moved on a stale screen keeps the newer status', async ({
  page,
  organization,
}) => {
  const { supervisor, worker, createAction } = await createTeam(organization);
  const { id } = await createAction('Replace pump guard');
  await openApp(page, supervisor, `tasks/${id}`);
  await chooseMenuAction(page, 'Edit');
  await page.getByRole('button', { name: /^Due date:/ }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2099-01-15');
  await page.getByRole('textbox', { name: 'Why is the date moving?' }).fill('Part is on order');
  await worker.post(`/tasks/${id}/complete`, {});

  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, /^Was /)).toBeVisible();
  expect(await worker.get(`/tasks/${id}`)).toMatchObject({ status: 'done', dueDate: '2099-01-15' });
});

test('several actions are reassigned at once', async ({ page, organization }) => {
  const { supervisor, createAction } = await createTeam(organization);
  const contractor = await organization.createUser('Lucía Ortega');
  await createAction('Replace pump guard');
  await createAction('Fit toe boards');
  await openApp(page, supervisor, 'actions');
  await expect(getVisibleText(page, 'Fit toe boards')).toBeVisible();

  await chooseMenuAction(page, 'Select several');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Reassign');
  await page.getByRole('radio', { name: 'Lucía Ortega' }).click();

  await expect(getVisibleText(page, '2 tasks reassigned to Lucía Ortega')).toBeVisible();
  expect((await contractor.get('/tasks?scope=mine')).items).toHaveLength(2);
});

test('going back ends a selection and stays in the tracker', async ({ page, organization }) => {
  const { supervisor, createAction } = await createTeam(organization);
  await createAction('Replace pump guard');
  await openApp(page, supervisor, 'actions');
  await expect(getVisibleText(page, 'Replace pump guard')).toBeVisible();
  await chooseMenuAction(page, 'Select several');

  await goBack(page);

  await expect(page.getByRole('button', { name: 'Select all' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Action tracker' })).toBeVisible();
});

test('the CSV holds the searched rows, with a formula as text', async ({ page, organization }) => {
  const { supervisor, createAction } = await createTeam(organization);
  await createAction('=1+1');
  await createAction('Fit toe boards');
  await openApp(page, supervisor, 'actions');
  await expect(getVisibleText(page, 'Fit toe boards')).toBeVisible();
  await page.getByRole('searchbox').fill('tsk-1');
  await expect(getVisibleText(page, 'Fit toe boards')).toBeHidden();

  const csv = await readExport(page, 'Export as CSV');

  expect(csv).toContain("'=1+1");
  expect(csv).not.toContain('Fit toe boards');
});

test('the PDF embeds the evidence photos as data', async ({ page, organization }) => {
  const { worker, createAction } = await createTeam(organization);
  const { id } = await createAction('Replace pump guard');
  await openApp(page, worker, `tasks/${id}`);
  await takePhoto(page);
  await expect(getVisibleText(page, 'Photo added', { exact: true })).toBeVisible();

  const html = await readExport(page, 'Export as PDF');

  expect(html).toContain('<h1>Replace pump guard</h1>');
  expect(html).toContain('src="data:image/jpeg;base64,/9j/');
});

test('a file that is not an image is refused', async ({ page, organization }) => {
  const { worker, createAction } = await createTeam(organization);
  const { id } = await createAction('Replace pump guard');
  await openApp(page, worker, `tasks/${id}`);

  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  await (
    await chooserPromise
  ).setFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(getVisibleText(page, 'That file could not be saved as a photo')).toBeVisible();
});
