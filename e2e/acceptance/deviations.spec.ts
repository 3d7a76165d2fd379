import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a deviation is requested and given to another approver, who can decide it', async ({
  page,
  organization,
}) => {
  const requester = await organization.createUser('Meera Nair', 'supervisor');
  await organization.createUser('Daniel Okoye', 'safety_officer');
  const approver = await organization.createUser('Anita Desai', 'manager');
  await openApp(page, requester, 'deviations');

  await page.getByRole('button', { name: 'Request a deviation' }).click();
  await page.getByRole('textbox', { name: 'Standard deviated from' }).fill('Weekly pump test');
  await page.getByRole('textbox', { name: 'Justification' }).fill('The pump is under repair.');
  await page
    .getByRole('textbox', { name: 'Compensating controls' })
    .fill('A hired pump stands by.');
  await page.getByRole('button', { name: 'Approver: Choose' }).click();
  await page.getByRole('radio', { name: 'Daniel Okoye' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('button', { name: 'Change approver' }).click();
  await page.getByRole('radio', { name: 'Anita Desai' }).click();
  await expect(getVisibleText(page, 'Waiting for Anita Desai')).toBeVisible();

  await openApp(page, approver, 'deviations');
  await page.getByRole('button', { name: /Weekly pump test/ }).click();
  await expect(page.getByRole('button', { name: /^Approve/ })).toBeVisible();
});
