import { SITE_CENTRE } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

test('check 11: a user without the admin role does not see the admin dashboard tile', async ({
  page,
  organization,
}) => {
  const manager = await organization.createUser('Anita Desai', 'manager');

  await openApp(page, manager, 'modules');

  await expect(page.getByRole('button', { name: 'Safety dashboard' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Admin dashboard' })).toHaveCount(0);
});

test('an administrator opens the admin dashboard from its tile', async ({ page, organization }) => {
  await openApp(page, organization.admin, 'modules');

  await page.getByRole('button', { name: 'Admin dashboard' }).click();

  await expect(getVisibleText(page, 'Site A has no approver')).toBeVisible();
});

test('a figure opens exactly the incidents that it counts', async ({ page, organization }) => {
  const manager = await organization.createUser('Anita Desai', 'manager');
  const incident = { siteId: organization.site.id, type: 'fire', ...SITE_CENTRE };
  await manager.post('/incidents', { ...incident, severity: 4, description: 'Pump seal fire' });
  await manager.post('/incidents', { ...incident, severity: 1, description: 'Smoking bin' });
  await openApp(page, manager, 'dashboards/safety');

  await page.getByRole('button', { name: 'Severity 4–5: 1' }).click();

  await expect(page.getByRole('button', { name: /INC-/ })).toHaveText([/Pump seal fire/]);
});
