import { createRecordFixtures } from './record-fixtures.ts';
import { createTestOrganization } from './test-organization.ts';

/** An organization with record fixtures and a dashboard `reader` who has `role`. */
export async function setUpDashboard(role, options) {
  const organization = await createTestOrganization(options);
  const reader = await organization.createUser({ roles: [role] });
  const fixtures = await createRecordFixtures(organization);

  async function getDashboard(name, query) {
    return (await reader.get(`/dashboards/${name}?${new URLSearchParams(query)}`)).body;
  }

  return { organization, reader, fixtures, getDashboard };
}
