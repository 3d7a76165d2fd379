import { SITE_CENTRE } from '../support/api';
import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/test';

const HOUR_MS = 3_600_000;

async function createApprovedPermit(organization, fields) {
  const worker = await organization.createUser('Ravi Kumar');
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const permit = await worker.post('/permits', {
    siteId: organization.site.id,
    title: 'Replace flare line supports',
    location: 'Pipe rack 4',
    ...SITE_CENTRE,
    start: new Date(Date.now() - HOUR_MS).toISOString(),
    end: new Date(Date.now() + 7 * HOUR_MS).toISOString(),
    hazards: ['Noise'],
    crewIds: [worker.id],
    ...fields,
  });
  await supervisor.post(`/approvals/${permit.id}/decision`, { decision: 'approve' });
  return { worker, supervisor, path: `permits/${permit.id}` };
}

test('check 8: a work-at-height permit with one failed check cannot be activated', async ({
  page,
  organization,
}) => {
  const { worker, path } = await createApprovedPermit(organization, { type: 'work_at_height' });
  await openApp(page, worker, path);
  await pressButton(page, 'Do height check');
  await page.getByRole('radio', { name: 'Harness: Not OK' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('Stitching is damaged');
  for (const answer of (await page.getByRole('radio', { name: /: OK$/ }).all()).slice(1))
    await answer.click();
  await page.getByRole('radio', { name: 'Ravi Kumar: Fit' }).click();
  await pressButton(page, 'Save failed check');

  await pressButton(page, 'Activate');

  await expect(getVisibleText(page, 'Work cannot start yet')).toBeVisible();
  await expect(getVisibleText(page, 'Height check has a failed item')).toBeVisible();
  await expect(worker.post(`/${path}/activate`)).rejects.toThrow('PERMIT_NOT_READY');
});

test('check 9: a new permit cannot select a red-tagged scaffold', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  const registerScaffold = (tag) =>
    officer.post('/scaffolds', {
      siteId: organization.site.id,
      tag,
      location: 'Tank 12',
      inspection: { result: 'green' },
    });
  await registerScaffold('SC-001');
  const { id } = await registerScaffold('SC-002');
  await officer.post(`/scaffolds/${id}/inspect`, { result: 'red', reason: 'Tie missing' });
  await openApp(page, worker, 'permits');

  await pressButton(page, 'Request a permit');
  await pressButton(page, 'Scaffolds: Choose');

  await expect(page.getByRole('checkbox', { name: /SC-002.*Tie missing/ })).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: /SC-001/ })).toBeEnabled();
});

test('a worker requests a permit, and a supervisor approves it from its detail', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  await openApp(page, worker, 'permits');
  await pressButton(page, 'Request a permit');
  await page.getByRole('textbox', { name: 'What is the job?' }).fill('Replace pump seal');
  await page.getByRole('textbox', { name: 'Area or equipment' }).fill('Pump house');
  await page.getByRole('checkbox', { name: 'Stored pressure' }).click();
  await pressButton(page, 'Send for approval');
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  const [{ id }] = (await worker.get('/permits')).items;

  await openApp(page, supervisor, `permits/${id}`);
  await page.getByRole('button', { name: /^Approve/ }).click();

  await expect(page.getByRole('button', { name: 'Activate' })).toBeVisible();
  expect(await worker.get(`/permits/${id}`)).toMatchObject({
    status: 'approved',
    hazards: ['Stored pressure'],
  });
});

test('a confined space permit is readied, activated, stopped, resumed and handed back', async ({
  page,
  organization,
}) => {
  const { supervisor, path } = await createApprovedPermit(organization, { type: 'confined_space' });
  await openApp(page, supervisor, path);

  await pressButton(page, 'Name attendant');
  await page.getByRole('radio', { name: /Meera Nair/ }).click();
  await pressButton(page, 'Record gas test');
  for (const [name, value] of Object.entries({
    Oxygen: '20,9',
    Flammables: '0',
    'Hydrogen sulphide': '0',
    'Carbon monoxide': '2',
  })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await pressButton(page, 'Save gas test');
  await pressButton(page, 'Activate');
  await pressButton(page, 'Stop work');
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The blower has tripped');
  await pressButton(page, 'Stop work now');
  await pressButton(page, 'Resume');
  await pressButton(page, 'Resume work');
  await pressButton(page, 'Hand back');
  await page.getByRole('checkbox', { name: /The whole crew is out/ }).click();
  await page.getByRole('checkbox', { name: /The area is safe/ }).click();
  await pressButton(page, 'Confirm hand-back');

  await expect(getVisibleText(page, 'Meera Nair handed the permit back')).toBeVisible();
  expect(await supervisor.get(`/${path}`)).toMatchObject({
    status: 'closed',
    resumedAt: expect.any(String),
    gasTests: [{ oxygenPercent: 20.9 }],
  });
});
