import { SITE_CENTRE } from '../support/api';
import { getVisibleText, openApp, setOffline } from '../support/app';
import { expect, test } from '../support/test';

function reportIncident(reporter, site, fields = {}) {
  return reporter.post('/incidents', {
    siteId: site.id,
    type: 'injury',
    severity: 3,
    description: 'Hand caught in a coupling',
    ...SITE_CENTRE,
    ...fields,
  });
}

test('a report written offline arrives with its injured visitor', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  await openApp(page, worker);
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: /^Incident/ }).click();
  await page.getByRole('radio', { name: 'Injury' }).click();
  await page.getByRole('radio', { name: 'Minor' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Slipped on the stairs');
  await page.getByRole('button', { name: 'Add an injured visitor' }).click();
  await page.getByRole('textbox', { name: 'Visitor’s name' }).fill('Joseph Mathew');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(getVisibleText(page, 'Nobody else can see this yet')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await worker.get('/incidents')).items)
    .toMatchObject([{ description: 'Slipped on the stairs', severity: 2, injuredCount: 1 }]);
});

test('an investigator records the root cause, an outcome and the tier', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  const { id } = await reportIncident(worker, organization.site, {
    injured: [{ userId: worker.id }],
  });
  await openApp(page, officer, `incidents/${id}`);

  await page.getByRole('button', { name: 'Investigate', exact: true }).click();
  await page.getByRole('button', { name: 'Record findings' }).click();
  await page.getByRole('textbox', { name: 'Root cause' }).fill('The guard was never refitted');
  await page.getByRole('button', { name: /^Outcome/ }).click();
  await page.getByRole('radio', { name: 'Lost time' }).click();
  await page.getByRole('textbox', { name: 'Days away from work' }).fill('4');
  await page.getByRole('radio', { name: 'Tier 3' }).click();
  await page.getByRole('button', { name: 'Save findings' }).click();

  await expect(getVisibleText(page, 'Lost time · 4 days')).toBeVisible();
  expect(await officer.get(`/incidents/${id}`)).toMatchObject({
    status: 'investigating',
    rootCause: 'The guard was never refitted',
    psmTier: 3,
  });
});

test('check 7: an incident closes only after its linked task is done', async ({
  page,
  organization,
}) => {
  const worker = await organization.createUser('Ravi Kumar');
  const officer = await organization.createUser('Daniel Okoye', 'safety_officer');
  const { id, version } = await reportIncident(worker, organization.site);
  await officer.patch(`/incidents/${id}`, { version, rootCause: 'The guard was never refitted' });
  const { tasks } = await officer.post(`/incidents/${id}/actions`, {
    title: 'Refit the guard',
    assigneeId: worker.id,
  });
  const openClosureScreen = async () => {
    await openApp(page, officer, `incidents/${id}`);
    await page.getByRole('button', { name: 'Review and close' }).click();
  };

  await openClosureScreen();
  await expect(getVisibleText(page, 'Waiting for Ravi Kumar')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close incident' })).toBeDisabled();

  await worker.post(`/tasks/${tasks[0].id}/complete`, {});
  await openClosureScreen();
  await page.getByRole('button', { name: 'Close incident' }).click();

  await expect(getVisibleText(page, 'Daniel Okoye closed this')).toBeVisible();
  expect((await officer.get(`/incidents/${id}`)).status).toBe('closed');
});
