import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

const getFutureDate = (dayCount) =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);

async function createWorkerWithFiveDays({ admin, createUser }) {
  const worker = await createUser('Asha Patel');
  const supervisor = await createUser('Meera Nair', 'supervisor');
  const leaveTypeId = (await admin.get('/leave-types')).items.find(
    ({ name }) => name === 'Annual leave',
  ).id;
  await admin.post('/leave-balances/adjust', {
    target: { scope: 'selected', userIds: [worker.id] },
    leaveTypeId,
    mode: 'set',
    days: 5,
    reason: 'Opening balance',
  });
  return { worker, supervisor, leaveTypeId };
}

test('check 2: 6 days on a balance of 5 are refused, and 2 days become pending', async ({
  page,
  organization,
}) => {
  const { worker } = await createWorkerWithFiveDays(organization);
  await openApp(page, worker, 'leave');
  await page.getByRole('button', { name: 'Request leave' }).click();
  await page.getByRole('radio', { name: 'Annual leave' }).click();
  await page.getByRole('button', { name: 'First day' }).click();
  await page.getByLabel('First day', { exact: true }).fill(getFutureDate(10));
  await page.getByRole('button', { name: 'Last day' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Family visit');

  await page.getByLabel('Last day', { exact: true }).fill(getFutureDate(15));
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('alert')).toContainText('5 left, and this request needs 6');
  await page.getByLabel('Last day', { exact: true }).fill(getFutureDate(11));
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('button', { name: /Awaiting approval.*2 days/ })).toBeVisible();
});

test('check 3: approval leaves a balance of 3 and notifies the worker', async ({
  page,
  organization,
}) => {
  const { worker, supervisor, leaveTypeId } = await createWorkerWithFiveDays(organization);
  await worker.post('/leave-requests', {
    leaveTypeId,
    from: getFutureDate(10),
    to: getFutureDate(11),
    reason: 'Family visit',
  });
  await openApp(page, supervisor, 'approvals');

  await page.getByRole('button', { name: /^Approve/ }).click();
  await expect(getVisibleText(page, 'Nothing to decide')).toBeVisible();

  await openApp(page, worker);
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await page.getByRole('button', { name: /approved/ }).click();
  await expect(getVisibleText(page, '3 days left')).toBeVisible();
});

test('manpower totals by company open the people of that company', async ({
  page,
  organization,
}) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  await organization.createUser('Lucía Ortega', 'worker', {
    type: 'contractor',
    contractorCompany: 'Apex',
    phone: '+44 7700 900001',
  });
  await openApp(page, supervisor, 'manpower');

  await page.getByRole('radio', { name: 'Companies' }).click();
  await page.getByRole('button', { name: /Apex/ }).click();

  await expect(page.getByLabel('People: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Lucía Ortega' })).toBeVisible();
});
