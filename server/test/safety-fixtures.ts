import { createTestOrganization } from './test-organization.ts';

/** An organization with a user of each role that incidents and observations involve. */
export async function createSafetyTeam() {
  const organization = await createTestOrganization();
  const createUser = (role, displayName) => organization.createUser({ roles: [role], displayName });
  return {
    organization,
    worker: await createUser('worker', 'Wanda Worker'),
    colleague: await createUser('worker', 'Colin Colleague'),
    supervisor: await createUser('supervisor', 'Sue Supervisor'),
    officer: await createUser('safety_officer', 'Omar Officer'),
    manager: await createUser('manager', 'Mia Manager'),
  };
}

/** A safety team, and a function that reports an incident as `worker` by default. */
export async function createIncidentScenario() {
  const team = await createSafetyTeam();
  const reportIncident = (fields, user = team.worker, headers) =>
    user.post(
      '/incidents',
      {
        siteId: team.organization.site.id,
        type: 'injury',
        severity: 2,
        lat: 10,
        lng: 76,
        description: 'Slipped on the pump house stairs',
        ...fields,
      },
      headers,
    );
  return { ...team, reportIncident };
}

/** A safety team, and the body of an unsafe observation at its site. */
export async function createObservationScenario() {
  const team = await createSafetyTeam();
  const report = {
    siteId: team.organization.site.id,
    kind: 'unsafe',
    category: 'housekeeping',
    lat: 10.0012345,
    lng: 76.0054321,
    note: 'Oil on the walkway',
  };
  return { ...team, report };
}
