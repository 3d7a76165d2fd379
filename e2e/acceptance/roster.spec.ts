import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, organization }) => {
  await organization.createUser('Ravi Kumar');
  await openApp(page, await organization.createUser('Meera Nair', 'supervisor'), 'roster');
});

async function chooseMenuAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name }).click();
}

test('a saved shift is copied into the next week', async ({ page }) => {
  await page.getByRole('radio', { name: 'Shift B' }).click();
  await page.getByRole('button', { name: 'Ravi Kumar, Monday' }).click();
  await page.getByRole('button', { name: 'Save 1 change' }).click();
  await expect(getVisibleText(page, 'Roster changed for 1 person.')).toBeVisible();
  await page.getByRole('button', { name: 'Next week' }).click();

  await chooseMenuAction(page, 'Copy last week');

  await expect(page.getByRole('button', { name: /Ravi Kumar, Monday.*Shift B$/ })).toBeVisible();
});

test('a pattern repeats across weeks', async ({ page }) => {
  await chooseMenuAction(page, 'Fill a pattern');
  await page.getByRole('radio', { name: 'Rotating' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Fill roster' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByRole('button', { name: /Ravi Kumar, Thursday.*Shift B$/ })).toBeVisible();
});
