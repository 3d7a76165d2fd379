import { SITE_CENTRE } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

function sendClockEvent(worker, direction) {
  return worker.post('/attendance/clock', { direction, siteId: worker.siteIds[0], ...SITE_CENTRE });
}

test('check 5: headcount shows 2 after two clock-ins, and 1 after a clock-out', async ({
  page,
  organization,
}) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const firstWorker = await organization.createUser('Ravi Kumar');
  await sendClockEvent(firstWorker, 'in');
  await sendClockEvent(await organization.createUser('Asha Patel'), 'in');
  await page.clock.install();
  await openApp(page, supervisor, 'headcount');
  await expect(page.getByRole('button', { name: 'Site A: 2 on site' })).toBeVisible();

  await sendClockEvent(firstWorker, 'out');
  await page.clock.fastForward('00:15');

  await expect(page.getByRole('button', { name: 'Site A: 1 on site' })).toBeVisible();
});

test('a headcount figure opens only its people', async ({ page, organization }) => {
  const supervisor = await organization.createUser('Meera Nair', 'supervisor');
  const contractorFields = { type: 'contractor', contractorCompany: 'Apex' };
  await sendClockEvent(
    await organization.createUser('Lucía Ortega', 'worker', contractorFields),
    'in',
  );
  await sendClockEvent(await organization.createUser('Ravi Kumar'), 'in');
  await openApp(page, supervisor, 'headcount');

  await page.getByRole('button', { name: 'Contractors: 1' }).first().click();

  await expect(getVisibleText(page, 'Lucía Ortega')).toBeVisible();
  await expect(getVisibleText(page, 'Ravi Kumar')).toBeHidden();
});
