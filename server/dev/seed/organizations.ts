import { randomUUID } from 'node:crypto';
import { faker } from '@faker-js/faker';
import { subDays } from 'date-fns';
import sql from 'sql-template-tag';
import type { Database } from '../../src/database/database.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { getLocalDate } from '../../src/time/dates.ts';
import { createOrganization } from '../../src/workflows/create-organization.ts';
import { insertRows } from '../insert-rows.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './logins.ts';
import { HISTORY_DAYS, type SeedContext } from './seed-context.ts';
import { generateUsers } from './users.ts';

/** Creates an organization whose administrator has the test password. */
async function createSeedOrganization(
  database: Database,
  { name, timezone }: { name: string; timezone: string },
  admin: { username: string; displayName: string },
  createdAt: Date,
) {
  const input = { name, timezone, adminUsername: admin.username };
  const { organization, adminId } = await createOrganization(database, input, createdAt);
  await database.execute(sql`
    UPDATE users SET display_name = ${admin.displayName}, first_signed_in_at = ${createdAt},
      password_hash = ${await hashPassword(TEST_PASSWORD)}, one_time_password_expires_at = NULL
    WHERE id = ${adminId}
  `);
  return { organization, adminId };
}

/** Seeds the refinery with its sites and users, and a second organization that is still empty. */
export async function seedOrganizations(
  database: Database,
  dependencies: Dependencies,
): Promise<SeedContext> {
  faker.seed(27);
  const now = dependencies.getCurrentTime();
  const createdAt = subDays(now, HISTORY_DAYS + 7);
  const otherOrganization = { name: 'Nordvik Smelting', timezone: 'Europe/Oslo' };
  await createSeedOrganization(
    database,
    otherOrganization,
    TEST_LOGINS.otherOrganizationAdmin,
    now,
  );
  const { organization, adminId } = await createSeedOrganization(
    database,
    { name: 'Harbour Energy Works', timezone: 'Asia/Kolkata' },
    TEST_LOGINS.admin,
    createdAt,
  );

  const sites: SeedContext['sites'] = [
    { id: randomUUID(), name: 'Harbour Refinery', lat: 9.9772, lng: 76.3789, radiusM: 300 },
    { id: randomUUID(), name: 'North Tank Terminal', lat: 10.0261, lng: 76.2893, radiusM: 250 },
  ];
  const { users, logins } = generateUsers(faker, sites);
  logins.admin.id = adminId;

  const passwordHash = await hashPassword(TEST_PASSWORD);
  await insertRows(
    database,
    'sites',
    sites.map(({ radiusM, ...site }) => ({ ...site, org_id: organization.id, radius_m: radiusM })),
  );
  await insertRows(
    database,
    'users',
    users
      .filter((user) => user !== logins.admin)
      .map((user, index) => ({
        id: user.id,
        org_id: organization.id,
        username: user.username,
        display_name: user.displayName,
        roles: user.roles,
        type: user.contractorCompany ? 'contractor' : 'employee',
        contractor_company: user.contractorCompany,
        trade: user.trade,
        // Ofcom reserves this range for fiction, so tap-to-call reaches nobody.
        phone: `+44 7700 900${String(index).padStart(3, '0')}`,
        supervisor_id: user.supervisorId,
        disabled: user.disabled,
        password_hash: passwordHash,
        first_signed_in_at: createdAt,
        created_at: createdAt,
      })),
  );
  await insertRows(
    database,
    'user_sites',
    users.flatMap((user) =>
      user.siteIds.map((siteId) => ({
        org_id: organization.id,
        user_id: user.id,
        site_id: siteId,
      })),
    ),
  );

  const today = getLocalDate(now, organization.timezone);
  const { logger } = dependencies;
  return {
    database,
    organization,
    actor: null,
    now,
    today,
    logger,
    dependencies,
    faker,
    sites,
    users,
    logins,
  };
}
