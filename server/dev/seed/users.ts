import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import { TEST_LOGINS } from './logins.ts';
import type { SeedContext, SeedUser } from './seed-context.ts';

const FIRST_NAMES =
  `Aarav Aisha Amit Anjali Arjun Asha Biju Deepa Divya Elena Farah Gopal Hari Imran
  Jacob Jaya Joseph Kavya Kiran Lakshmi Leela Manoj Maria Mohan Naveen Neha Nikhil Omar Pooja Priya
  Rahul Rekha Rohan Sanjay Sara Shreya Sunil Suresh Tara Thomas Varun Vijay Yusuf Zara`.split(
    /\s+/,
  );
const LAST_NAMES = `Abraham Ali Bose Chandra Cherian Das Fernandes George Gupta Iyer Joshi Kapoor
  Krishnan Kurian Mathew Mehta Menon Nambiar Patel Pereira Pillai Prasad Rahman Rao Reddy Shah Sharma
  Shetty Singh Varghese Verma`.split(/\s+/);
const EMPLOYEE_TRADES = [
  'Process operator',
  'Fitter',
  'Electrician',
  'Instrument technician',
  'Lab analyst',
];
const CONTRACTORS = [
  { contractorCompany: 'Coastal Scaffolding', trade: 'Scaffolder' },
  { contractorCompany: 'Apex Mechanical', trade: 'Welder' },
  { contractorCompany: 'Apex Mechanical', trade: 'Rigger' },
  { contractorCompany: 'Malabar Insulation', trade: 'Insulator' },
];

/** The staff of the two sites: the test logins, their colleagues and about 190 workers. */
export function generateUsers(faker: Faker, [refinery, terminal]: SeedContext['sites']) {
  const users: SeedUser[] = [];

  function generateName(): Pick<SeedUser, 'username' | 'displayName'> {
    const { arrayElement } = faker.helpers;
    const displayName = `${arrayElement(FIRST_NAMES)} ${arrayElement(LAST_NAMES)}`;
    const username = displayName
      .toLowerCase()
      .replace(' ', '.')
      .replace(/[^a-z.]/g, '');
    return users.some((user) => user.username === username)
      ? generateName()
      : { username, displayName };
  }

  function addUser(role: string, trade: string, fields: Partial<SeedUser> = {}): SeedUser {
    const user: SeedUser = {
      id: randomUUID(),
      ...generateName(),
      roles: [role],
      siteIds: [refinery.id],
      trade,
      contractorCompany: null,
      supervisorId: null,
      disabled: false,
      ...fields,
    };
    users.push(user);
    return user;
  }

  const siteIds: SeedUser['siteIds'] = [refinery.id, terminal.id];
  const supervisor = addUser('supervisor', 'Shift supervisor', {
    ...TEST_LOGINS.supervisor,
    siteIds,
  });
  const supervisorId = supervisor.id;
  const logins = {
    supervisor,
    worker: addUser('worker', 'Fitter', { ...TEST_LOGINS.worker, supervisorId }),
    contractor: addUser('worker', 'Welder', {
      ...TEST_LOGINS.contractor,
      contractorCompany: 'Apex Mechanical',
      supervisorId,
    }),
    disabled: addUser('worker', 'Fitter', {
      ...TEST_LOGINS.disabled,
      supervisorId,
      disabled: true,
    }),
    safetyOfficer: addUser('safety_officer', 'HSE officer', {
      ...TEST_LOGINS.safetyOfficer,
      siteIds,
    }),
    manager: addUser('manager', 'Plant manager', { ...TEST_LOGINS.manager, siteIds }),
    admin: addUser('admin', 'Systems administrator', { ...TEST_LOGINS.admin, siteIds }),
  };

  for (const [site, workerCount] of [
    [refinery, 140],
    [terminal, 46],
  ] as const) {
    const siteFields: Partial<SeedUser> = { siteIds: [site.id] };
    addUser('safety_officer', 'HSE officer', siteFields);
    const supervisors = [1, 2, 3].map(() => addUser('supervisor', 'Shift supervisor', siteFields));
    if (site === refinery) supervisors.push(supervisor);
    for (let index = 0; index < workerCount; index++) {
      addUser('worker', faker.helpers.arrayElement(EMPLOYEE_TRADES), {
        ...siteFields,
        supervisorId: faker.helpers.arrayElement(supervisors).id,
        ...(index % 3 === 0 && faker.helpers.arrayElement(CONTRACTORS)),
      });
    }
  }
  return { users, logins };
}
