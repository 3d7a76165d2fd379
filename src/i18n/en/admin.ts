import { adminPeople } from './admin-people';
import { adminSettings } from './admin-settings';
import { shared } from './shared';

export const admin = {
  ...adminPeople,
  ...adminSettings,
  title: 'Administration',
  history: 'History',
  optional: 'Optional',
  notInUse: 'Not in use',
  daysUnit: 'days',
  disableTitle: 'Disable {{name}}?',
  wholeNumberRequired: 'Enter a whole number.',
  countOfTotal: '{{selectedCount, number}} of {{total, number}}',
  userCount_one: '{{count, number}} person',
  userCount_other: '{{count, number}} people',
  hub: {
    siteCount_one: 'Site',
    siteCount_other: 'Sites',
    modulesOn: 'Modules on',
    withoutPassword: 'Need a password',
    access: 'People and access',
    users: 'Add, edit, disable, reset a password',
    imports: 'From a CSV or Excel file',
    passwords: 'For everyone’s first sign-in',
    roles: 'Who may do what',
    sites: 'Map pin and clock-in radius',
    modules: 'Turn parts of the app on or off',
    limits: 'Gas tests and scaffold tags',
    organization: 'Your organization and its clock',
    balances: 'Adjust for one person or many',
    leaveTypes: 'The kinds of leave on offer',
    auditLog: 'Who changed what, and when',
  },
  setup: {
    title: 'Finish setting up',
    progress: '{{doneCount}} of {{total}} done',
    withoutPassword_one: '{{count, number}} person cannot sign in yet',
    withoutPassword_other: '{{count, number}} people cannot sign in yet',
    steps: {
      addSite: 'Add your first site',
      addUsers: 'Add your people',
      assignApprover: 'Name a supervisor',
      setLeaveBalances: 'Set leave balances',
      issuePasswords: 'Hand out passwords',
    },
    hints: {
      addSite: 'The place where people clock in',
      addUsers: 'From a spreadsheet, or one by one',
      assignApprover: 'Give someone the Supervisor role, to approve leave and permits',
      setLeaveBalances: 'For everyone at once',
      issuePasswords: 'One each, for the first sign-in',
    },
  },
  auditLog: {
    title: 'Audit log',
    emptyTitle: 'Nothing has changed yet',
    anyone: 'Anyone',
    record: 'Record',
    deletedRecord: 'Deleted record',
    comment: '“{{comment}}”',
    openRecord: 'Open this record',
    moreChanges_one: 'and {{count, number}} more change',
    moreChanges_other: 'and {{count, number}} more changes',
    showChanges: 'Show all changes',
    filterByRecord: 'All changes to this record',
    filterByActor: 'All changes by {{name}}',
  },
  recordTypes: {
    organization: 'Organization',
    site: 'Site',
    role: 'Role',
    user: 'Person',
    roster: 'Roster',
    leaveType: 'Leave type',
    leaveRequest: 'Leave request',
    attendanceRecord: 'Attendance',
    regularizationRequest: 'Regularization',
    task: 'Task',
    incident: 'Incident',
    observation: 'Observation',
    checklistTemplate: 'Checklist',
    inspection: 'Inspection',
    jha: 'JHA',
    scaffold: 'Scaffold',
    deviation: 'Deviation',
    permit: 'Permit',
    muster: 'Muster',
  },
  errors: {
    USERNAME_TAKEN: 'That username is taken. Choose another.',
    LAST_ADMINISTRATOR: 'This is the only administrator. Make someone else an administrator first.',
    UNKNOWN_ROLE: 'One of these roles no longer exists. Choose the roles again.',
    UNKNOWN_SITE: 'One of these sites no longer exists. Choose the sites again.',
    SITE_REQUIRED: 'Choose at least one site. Only administrators need none.',
    INVALID_SUPERVISOR: 'Choose another person whose account is enabled.',
    ROLE_NAME_TAKEN: 'Another role has this name.',
    ROLE_IN_USE:
      'This role is still in use (people: {{userCount, number}}). Take it from them first.',
    PERMISSION_NOT_ASSIGNABLE: 'Only the Administrator role can administer the organization.',
    SITE_NAME_TAKEN: 'Another site has this name.',
    UNKNOWN_TIMEZONE: 'The server does not know this timezone. Choose a nearby city.',
    SHIFT_HAS_NO_DURATION: 'Shift {{shift}} cannot start and end at the same time.',
    GAS_LIMITS_INCONSISTENT:
      'This cannot be above the other limit for this gas, {{maximum, number}}.',
    IMPORT_FILE_NOT_UTF8:
      'This file is not saved as {{encoding}}, so names could be misread. Save it as “CSV {{encoding}}” or XLSX.',
    IMPORT_FILE_UNREADABLE: 'This file could not be read. Save it as CSV or XLSX and try again.',
    IMPORT_CSV_MALFORMED:
      'Row {{rowNumber}} could not be read. Look for a quotation mark that is not closed.',
    IMPORT_HEADER_MISSING:
      'The file needs the headings Username and Full name. The template has them.',
    IMPORT_DUPLICATE_COLUMN:
      'The columns “{{otherHeading}}” and “{{heading}}” mean the same. Remove one.',
    IMPORT_NO_ROWS: 'The file has headings but no people.',
    IMPORT_TOO_MANY_ROWS:
      'The file has more than {{maximum, number}} rows. Split it into several files.',
    IMPORT_HAS_REFUSED_ROWS: 'Correct the refused rows and choose the file again.',
    IMPORT_PREVIEW_STALE:
      'Something changed after this check, so nothing was imported. Choose the file again.',
    IMPORT_ALREADY_RUNNING: 'An import is still running. Wait a moment and try again.',
    LEAVE_BALANCE_OUT_OF_RANGE:
      'Nothing was changed. {{displayName}} has {{remainingDays, number}} left, and a balance must stay between 0 and {{maximum, number}}.',
    LEAVE_TYPE_NAME_TAKEN: 'Another leave type has this name.',
  },
  audit: {
    organization: {
      actions: {
        created: '{{name}} created the organization',
        updated: '{{name}} changed the settings',
      },
      fields: {
        ...adminSettings.gasLimits,
        modules: adminSettings.modules.names,
        timezone: adminSettings.organization.timezone,
        openRecordHours: 'Longest time clocked in (hours)',
        scaffoldValidityDays: 'Validity of a green tag (days)',
        shiftA: 'Shift A',
        shiftB: 'Shift B',
        shiftC: 'Shift C',
      },
    },
    site: {
      actions: {
        created: '{{name}} added the site',
        updated: '{{name}} changed the site',
        disabled: '{{name}} disabled the site',
        enabled: '{{name}} enabled the site',
      },
      fields: {
        lat: shared.location.lat,
        lng: shared.location.lng,
        radiusM: 'Radius (m)',
      },
    },
    role: {
      actions: {
        created: '{{name}} added the role',
        updated: '{{name}} changed the role',
        deleted: '{{name}} deleted the role',
      },
      fields: {
        permissions: adminSettings.permissions,
      },
    },
    user: {
      actions: {
        created: '{{name}} created the account',
        updated: '{{name}} changed the account',
        disabled: '{{name}} disabled the account',
        enabled: '{{name}} enabled the account',
        passwordReset: '{{name}} reset the password',
        passwordIssued: '{{name}} issued a one-time password',
        passwordChanged: '{{name}} chose a new password',
        leaveBalanceAdjusted: '{{name}} adjusted a leave balance',
      },
      fields: {
        ...adminPeople.userFields,
        leaveType: 'Leave type',
        remainingDays: adminSettings.balances.daysLeft,
      },
      values: {
        roles: shared.roles,
        language: adminPeople.languages,
        type: {
          employee: shared.common.employee,
          contractor: shared.common.contractor,
        },
      },
    },
    leaveType: {
      actions: {
        created: '{{name}} added the leave type',
        updated: '{{name}} changed the leave type',
      },
      fields: {
        disabled: 'Not in use',
      },
    },
  },
};
