import type { Database } from '../database/database.ts';
import { insertAuditEvents } from '../modules/audit/queries.ts';
import { createOneTimePassword } from '../modules/auth/passwords.ts';
import { insertDefaultChecklists } from '../modules/inspections/defaults.ts';
import { insertDefaultLeaveTypes } from '../modules/leave/defaults.ts';
import { insertOrganization } from '../modules/organizations/queries.ts';
import { insertFirstAdministrator } from '../modules/users/first-administrator.ts';

interface NewOrganization {
  name: string;
  timezone: string;
  adminUsername: string;
}

/** Creates an organization with its first administrator, leave types and checklists. */
export async function createOrganization(database: Database, input: NewOrganization, now: Date) {
  const organization = await insertOrganization(database, input, now);
  const oneTimePassword = await createOneTimePassword(now);
  const adminId = await insertFirstAdministrator(database, {
    orgId: organization.id,
    username: input.adminUsername,
    oneTimePassword,
    now,
  });
  await insertDefaultLeaveTypes(database, organization.id, now);
  await insertDefaultChecklists(database, organization.id, now);
  await insertAuditEvents({ database, organization, actor: null, now }, [
    { recordType: 'organization', recordId: organization.id, action: 'created' },
    { recordType: 'user', recordId: adminId, action: 'created' },
  ]);
  return { organization, adminId, oneTimePassword: oneTimePassword.password };
}
