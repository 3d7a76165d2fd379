import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/test';

function answerItem(page, number, result) {
  return page
    .getByRole('radiogroup', { name: new RegExp(`^${number}\\. `) })
    .getByRole('radio', { name: result })
    .click();
}

async function getSiteWalk(account) {
  const { items } = await account.get('/checklist-templates');
  return items.find((template) => template.items.length === 5);
}

async function addChecklistItem(page, section, text) {
  await pressButton(page, `Add item to ${section}`);
  await page.getByRole('textbox', { name: 'What to check' }).fill(text);
  await pressButton(page, 'Done');
}

test('check 6: 3 pass, 1 fail and 1 N/A create one corrective task and show 75% compliance', async ({
  page,
  organization,
}) => {
  const inspector = await organization.createUser('Daniel Okoye', 'safety_officer');
  const siteWalk = await getSiteWalk(inspector);
  await openApp(page, inspector, 'inspections');
  await pressButton(page, 'New inspection');
  await page.getByRole('radio', { name: siteWalk.name }).click();
  await pressButton(page, 'Start inspection');

  for (const [index, result] of ['Pass', 'Pass', 'Pass', 'Fail', 'N/A'].entries())
    await answerItem(page, index + 1, result);
  await pressButton(page, 'Photo of item 4');
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButton(page, 'Submit for review');

  await expect(page.getByRole('heading', { name: 'INS-0001' })).toBeVisible();
  await expect(getVisibleText(page, '75% compliance')).toBeVisible();
  const { items: tasks } = await inspector.get('/tasks');
  expect(tasks).toMatchObject([{ source: 'inspection', title: siteWalk.items[3].text }]);
});

test('a returned inspection is resubmitted without a second task, and then accepted', async ({
  page,
  organization,
}) => {
  const inspector = await organization.createUser('Daniel Okoye', 'safety_officer');
  const reviewer = await organization.createUser('Anita Desai', 'manager');
  const { id: templateId, items } = await getSiteWalk(inspector);
  const answers = items.map(({ id }, index) => ({ itemId: id, result: index ? 'pass' : 'fail' }));
  const { id } = await inspector.post('/inspections', {
    siteId: organization.site.id,
    templateId,
    items,
    answers,
  });

  await openApp(page, reviewer, `inspections/${id}`);
  await pressButton(page, 'Return');
  await page.getByRole('textbox', { name: 'What needs correcting?' }).fill('Item 2 does not apply');
  await pressButton(page, 'Return inspection');
  await expect(getVisibleText(page, 'Returned by Anita Desai')).toBeVisible();
  await openApp(page, inspector, `inspections/${id}`);
  await pressButton(page, 'Correct and resubmit');
  await answerItem(page, 2, 'N/A');
  await pressButton(page, 'Resubmit for review');
  await expect(getVisibleText(page, 'Changed: item 2, Pass → N/A')).toBeVisible();
  await openApp(page, reviewer, `inspections/${id}`);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept inspection');

  await expect(getVisibleText(page, 'Inspection accepted')).toBeVisible();
  expect((await inspector.get(`/inspections/${id}`)).tasks).toHaveLength(1);
});

test('a new checklist keeps its sections and order, and can be scheduled', async ({
  page,
  organization,
}) => {
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  await openApp(page, officer, 'inspections');
  await pressButton(page, 'Checklists');
  await pressButton(page, 'New checklist');
  await page.getByRole('textbox', { name: 'Name' }).fill('Forklift check');
  await pressButton(page, 'Add section');
  await page.getByRole('textbox', { name: 'Section name' }).fill('Cab');
  await pressButton(page, 'Done');
  await addChecklistItem(page, 'Cab', 'Horn works');
  await addChecklistItem(page, 'Cab', 'Seat belt locks');
  await pressButton(page, 'Move item 2 up');
  await pressButton(page, 'Save checklist');

  await pressButton(page, /Add a schedule/);
  await pressButton(page, 'Save schedule');

  await expect(getVisibleText(page, 'Due today')).toBeVisible();
  const [{ templateId }] = (await officer.get('/inspection-schedules')).items;
  expect((await officer.get(`/checklist-templates/${templateId}`)).items).toMatchObject([
    { section: 'Cab', text: 'Seat belt locks' },
    { section: 'Cab', text: 'Horn works' },
  ]);
});
