export const TEST_PASSWORD = 'harbour-lights-27';

export const TEST_LOGINS = {
  worker: { username: 'ravi.kumar', displayName: 'Ravi Kumar' },
  contractor: { username: 'lucia.ortega', displayName: 'Lucía Ortega' },
  supervisor: { username: 'meera.nair', displayName: 'Meera Nair' },
  safetyOfficer: { username: 'daniel.okoye', displayName: 'Daniel Okoye' },
  manager: { username: 'anita.desai', displayName: 'Anita Desai' },
  admin: { username: 'farid.khan', displayName: 'Farid Khan' },
  disabled: { username: 'tom.becker', displayName: 'Tom Becker' },
  otherOrganizationAdmin: { username: 'ingrid.berg', displayName: 'Ingrid Berg' },
};

export function printTestLogins(): void {
  console.log(`Test logins (password ${TEST_PASSWORD}):`);
  for (const [role, { username }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${username.padEnd(14)} ${role}`);
  }
}
