import type {
  UserDetail,
  UserImport,
  UserImportRow,
} from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, createProfile, SITE } from './account';
import type { Handlers } from './server';

export const ONE_TIME_PASSWORD = 'k7mp-x4tq-9wzd';

export function createUserDetail(fields: Partial<UserDetail> = {}): UserDetail {
  return {
    ...COLLEAGUE,
    orgId: 'organization-1',
    username: 'asha.patel',
    roles: ['worker'],
    customRoles: [],
    siteIds: [SITE.id],
    sites: [SITE],
    type: 'employee',
    contractorCompany: null,
    trade: 'Fitter',
    disabled: false,
    status: 'active',
    phone: null,
    language: 'en',
    supervisorId: null,
    supervisor: null,
    isLastAdministrator: false,
    firstSignedInAt: null,
    oneTimePasswordExpiresAt: null,
    createdAt: '2027-01-04T08:00:00Z',
    version: 1,
    allowedActions: ['edit', 'disable', 'resetPassword'],
    auditEvents: [],
    ...fields,
  };
}

export function createUserImport(fields: Partial<UserImport> = {}): UserImport {
  return {
    id: 'import-1',
    fileName: 'people.csv',
    matchedHeadings: ['Username', 'Full name'],
    ignoredHeadings: [],
    rowCount: 2000,
    counts: { create: 2000, update: 0, unchanged: 0, refused: 0, keptBalances: 0 },
    processedRowCount: 0,
    appliedAt: null,
    allowedActions: ['apply'],
    ...fields,
  };
}

export function createImportHandlers(userImport: UserImport, rows: UserImportRow[] = []): Handlers {
  return {
    previewUserImport: () => userImport,
    getUserImport: () => userImport,
    listUserImportRows: () => ({ items: rows, nextCursor: null }),
  };
}

/** An organization with one other user, `user`, and one leave type. */
export function createAdminHandlers(user = createUserDetail()): Handlers {
  const { permissions } = createProfile();
  return {
    listUsers: () => ({ items: [user], nextCursor: null }),
    getUser: () => user,
    createUser: (fields) => ({ ...user, ...fields, oneTimePassword: ONE_TIME_PASSWORD }),
    editUser: (_id, changes) => ({ ...user, ...changes }),
    disableUser: () => ({ ...user, disabled: true }),
    resetUserPassword: () => ({ ...user, oneTimePassword: ONE_TIME_PASSWORD }),
    getOneTimePasswordSummary: () => ({ needsPasswordCount: 2, validPasswordCount: 3 }),
    listRoles: () => ({
      items: [{ id: 'worker', name: 'Worker', isBuiltIn: true, permissions, userCount: 1 }],
      assignablePermissions: permissions,
    }),
    listSites: () => ({ items: [{ ...SITE, disabled: false, userCount: 1 }], nextCursor: null }),
    listLeaveTypes: () => ({
      items: [{ id: 'leave-type-1', name: 'Annual leave', disabled: false, version: 1 }],
      nextCursor: null,
    }),
    listLeaveBalances: () => ({ items: [], nextCursor: null }),
    adjustLeaveBalances: () => ({ userCount: 1, changedCount: 1 }),
    listAuditEvents: () => ({ items: [], nextCursor: null }),
  };
}

/** Two batches of one password each, for the users that the summary counts. */
export const issueTwoBatches: Handlers['issueOneTimePasswords'] = ({ cursor }) => {
  const username = cursor ? 'second' : 'first';
  const password = { oneTimePassword: ONE_TIME_PASSWORD, expiresAt: '2027-02-01T08:00:00Z' };
  return {
    items: [{ userId: username, username, displayName: username, ...password }],
    nextCursor: cursor ? null : 'cursor-1',
    remainingCount: cursor ? 0 : 1,
    csv: `${username}\n`,
  };
};
