import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';

async function createRoleFixture() {
  const organization = await createAdministeredOrganization();
  const { body: role } = await organization.admin.post('/roles', {
    name: 'Timekeeper',
    permissions: ['headcount.read'],
  });
  return { ...organization, role };
}

describe('roles', () => {
  it('lists the built-in roles before the custom ones, with their holders', async () => {
    const { admin } = await createRoleFixture();

    const { body } = await admin.get('/roles');

    expect(body.items.map(({ name, userCount }) => [name, userCount])).toEqual([
      ['Worker', 0],
      ['Supervisor', 0],
      ['Safety officer', 0],
      ['Manager', 0],
      ['Administrator', 1],
      ['Timekeeper', 0],
    ]);
  });

  it('applies edited permissions to a holder on the next request', async () => {
    const { admin, role, createUser } = await createRoleFixture();
    const holder = await createUser({ roles: [role.id] });

    await admin.patch(`/roles/${role.id}`, { version: 1, permissions: ['manpower.read'] });

    expect((await holder.get('/manpower')).status).toBe(200);
  });

  it('rejects admin.manage in a new role', async () => {
    const { admin } = await createRoleFixture();

    const { body } = await admin.post('/roles', { name: 'Root', permissions: ['admin.manage'] });

    expect(body.code).toBe('PERMISSION_NOT_ASSIGNABLE');
  });

  it('rejects admin.manage in an edit', async () => {
    const { admin, role } = await createRoleFixture();

    const edits = { version: 1, permissions: ['admin.manage'] };
    const { body } = await admin.patch(`/roles/${role.id}`, edits);

    expect(body.code).toBe('PERMISSION_NOT_ASSIGNABLE');
  });

  it.each(['timekeeper', 'Administrator'])('returns 409 for the used name %s', async (name) => {
    const { admin } = await createRoleFixture();

    const { body } = await admin.post('/roles', { name, permissions: ['headcount.read'] });

    expect(body.code).toBe('ROLE_NAME_TAKEN');
  });

  it('deletes a role that no user holds', async () => {
    const { admin, role } = await createRoleFixture();

    await admin.delete(`/roles/${role.id}`);

    expect((await admin.get(`/roles/${role.id}`)).status).toBe(404);
  });

  it('returns 409 when a role to delete has a holder', async () => {
    const { admin, role, createUser } = await createRoleFixture();
    await createUser({ roles: [role.id] });

    const { body } = await admin.delete(`/roles/${role.id}`);

    expect(body).toMatchObject({ code: 'ROLE_IN_USE', details: { userCount: 1 } });
  });
});
