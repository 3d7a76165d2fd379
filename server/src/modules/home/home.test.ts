import { describe, expect, it } from 'vitest';
import { createLeaveOrganization } from '../../../test/leave-fixtures.ts';
import { insertNotification } from '../../../test/notification-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { MODULE_IDS } from '../../access/permissions.ts';

const listPartNames = (home) => Object.keys(home).filter((name) => home[name] !== null);

const COMMON_PART_NAMES = [
  'user',
  'notifications',
  'attendance',
  'jhas',
  'tasks',
  'permits',
  'muster',
];

describe('GET /home', () => {
  it.each([
    ['worker', []],
    ['supervisor', ['approvals', 'headcount']],
    ['safety_officer', ['approvals', 'headcount', 'inspections']],
    ['manager', ['approvals', 'headcount', 'inspections']],
    ['admin', ['setup']],
  ])('gives the role %s the common parts and %j', async (role, extraPartNames) => {
    const organization = await createTestOrganization();
    const user = await organization.createUser({ roles: [role] });

    const { body } = await user.get('/home');

    expect(listPartNames(body).sort()).toEqual([...COMMON_PART_NAMES, ...extraPartNames].sort());
  });

  it('leaves out the parts of disabled modules', async () => {
    const organization = await createTestOrganization();
    const user = await organization.createUser({ roles: ['supervisor', 'safety_officer'] });
    for (const moduleId of MODULE_IDS) await organization.disableModule(moduleId);

    const { body } = await user.get('/home');

    expect(listPartNames(body)).toEqual(['user', 'notifications']);
  });

  it('has the unread count and the latest three notifications', async () => {
    const organization = await createTestOrganization();
    const user = await organization.createUser();
    for (const title of ['First', 'Second', 'Third', 'Fourth']) {
      await insertNotification(organization, user, title);
    }

    const { body } = await user.get('/home');

    expect(body.notifications).toMatchObject({
      unreadCount: 4,
      items: [{ title: 'Fourth' }, { title: 'Third' }, { title: 'Second' }],
    });
  });

  it('counts all pending approvals and has the first three', async () => {
    const { supervisor, requestLeave } = await createLeaveOrganization();
    for (const date of ['2027-03-08', '2027-03-09', '2027-03-10', '2027-03-11']) {
      await requestLeave({ from: date, to: date });
    }

    const { approvals } = (await supervisor.get('/home')).body;

    expect(approvals).toMatchObject({ teamCount: 4, siteCount: 4 });
    expect(approvals.items).toHaveLength(3);
  });
});
