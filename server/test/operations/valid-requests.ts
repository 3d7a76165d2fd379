import { randomUUID } from 'node:crypto';
import { HeightCheckLabelSchema } from '../../src/modules/permits/check-schemas.ts';
import { CLOSURE_CONFIRMATION, getTimestamp, SAFE_GAS_READINGS } from '../permit-fixtures.ts';

const POSITION = { lat: 10, lng: 76 };
const WEEK = { from: '2027-03-08', to: '2027-03-14' };

/** A request for the path id of `record`, which is undefined until the fixture has created it. */
function buildRecordRequest(record, body) {
  return { params: { id: record?.id }, body };
}

/** A PATCH request for the current version of `record`. */
function buildEditRequest(record, fields) {
  return buildRecordRequest(record, { version: record?.version ?? 1, ...fields });
}

function buildWorkforceRequests({ marker, siteId, users, records, leaveType }) {
  const { owner, worker } = users;
  const leaveTypeId = leaveType.id;
  const userIds = [owner.id];
  return {
    recordClockEvent: { body: { direction: 'in', siteId, ...POSITION, accuracyM: 5 } },
    recordCrewClockEvent: { body: { direction: 'in', siteId, userIds: [worker.id] } },
    getAttendanceHistory: { query: { userId: owner.id } },
    getAttendanceDay: { params: { date: '2027-03-01' }, query: { userId: owner.id } },
    getAttendanceRecord: buildRecordRequest(records.attendanceRecord),
    exportTimesheet: { query: { month: '2027-03' } },
    createRegularization: {
      body: {
        siteId,
        date: '2027-02-26',
        requestedIn: '2027-02-26T06:00:00+05:30',
        requestedOut: '2027-02-26T14:00:00+05:30',
        reason: marker,
      },
    },
    getRegularization: buildRecordRequest(records.regularization),
    createLeaveType: { body: { name: 'Study leave' } },
    updateLeaveType: buildEditRequest(leaveType, { name: 'Renamed leave' }),
    getLeaveOverview: { query: { userId: owner.id } },
    listLeaveBalanceEntries: { query: { userId: owner.id } },
    adjustLeaveBalances: {
      body: {
        target: { scope: 'all', siteId },
        leaveTypeId,
        mode: 'add',
        days: 20,
        reason: marker,
      },
    },
    createLeaveRequest: { body: { siteId, leaveTypeId, ...WEEK, reason: marker } },
    getLeaveCost: { query: { leaveTypeId, ...WEEK } },
    getLeaveRequest: buildRecordRequest(records.leaveRequest),
    cancelLeaveRequest: buildRecordRequest(records.leaveRequest),
    decideApproval: buildRecordRequest(records.leaveRequest, { decision: 'approve' }),
    getRoster: { query: { siteId, from: '2027-03-01', to: '2027-03-07' } },
    getOwnRoster: { query: WEEK },
    setRosterCells: {
      body: { siteId, cells: [{ userId: owner.id, date: '2027-03-01', shift: 'A' }] },
    },
    copyPreviousRosterWeek: { body: { siteId, from: WEEK.from, userIds } },
    fillRosterPattern: { body: { siteId, ...WEEK, userIds, pattern: ['A', 'off'] } },
    listDashboardAttendanceEntries: { query: { state: 'on_site' } },
  };
}

function buildTaskRequests({ marker, siteId, users, records }, uploadId) {
  const { task, delegatedTask, doneTask } = records;
  const comment = { comment: marker };
  return {
    createTask: { body: { siteId, title: marker, assigneeId: users.owner.id } },
    reassignTasks: { body: { taskIds: [delegatedTask?.id], assigneeId: users.allRoles.id } },
    remindTaskAssignees: { body: { taskIds: [delegatedTask?.id] } },
    getTask: buildRecordRequest(task),
    editTask: buildEditRequest(task, { title: 'Renamed', reason: marker }),
    deleteTask: buildRecordRequest(task, {}),
    startTask: buildRecordRequest(task, {}),
    completeTask: buildRecordRequest(task, comment),
    verifyTask: buildRecordRequest(doneTask, comment),
    reopenTask: buildRecordRequest(doneTask, comment),
    addTaskComment: buildRecordRequest(task, comment),
    addTaskPhotos: buildRecordRequest(task, { photos: [uploadId] }),
  };
}

function buildReportRequests({ marker, siteId, users, records, photoFile }, uploadId) {
  const { incident, investigatedIncident, closedIncident, observation } = records;
  const comment = { comment: marker };
  const action = { title: marker, assigneeId: users.crewMember.id };
  const injuredPerson = { userId: users.crewMember.id };
  const newObservation = { siteId, kind: 'unsafe', category: 'ppe', ...POSITION, note: marker };
  return {
    reportIncident: {
      body: {
        siteId,
        type: 'injury',
        severity: 2,
        ...POSITION,
        description: marker,
        injured: [injuredPerson],
      },
    },
    getIncident: buildRecordRequest(incident),
    editIncident: buildEditRequest(incident, {
      rootCause: marker,
      injured: [{ ...injuredPerson, outcome: 'lost_time', dayCount: 2 }],
    }),
    assignIncidentInvestigator: buildRecordRequest(incident, { investigatorId: users.officer.id }),
    addIncidentAction: buildRecordRequest(investigatedIncident, action),
    closeIncident: buildRecordRequest(investigatedIncident, comment),
    reopenIncident: buildRecordRequest(closedIncident, { reason: marker }),
    addIncidentPhotos: buildRecordRequest(incident, { photos: [uploadId] }),
    commentOnIncident: buildRecordRequest(incident, comment),
    reportObservation: { body: newObservation },
    reportAnonymousObservation: { body: newObservation },
    getObservation: buildRecordRequest(observation),
    addObservationAction: buildRecordRequest(observation, action),
    commentOnObservation: buildRecordRequest(observation, comment),
    uploadPhoto: { body: { id: randomUUID(), file: photoFile } },
    uploadAnonymousPhoto: { body: { id: randomUUID(), file: photoFile } },
    getPhoto: buildRecordRequest(records.photo),
  };
}

function buildInspectionRequests({ marker, siteId, annexSiteId, users, records, template }) {
  const { schedule, inspection, returnedInspection, scaffold } = records;
  const { id: templateId, items } = template;
  const comment = { comment: marker };
  const answers = items.map(({ id }, index) => ({
    itemId: id,
    result: index === 0 ? 'fail' : 'pass',
    comment: marker,
  }));
  return {
    createChecklistTemplate: { body: { name: 'Ladder check', items } },
    getChecklistTemplate: buildRecordRequest(template),
    editChecklistTemplate: buildEditRequest(template, { name: 'Renamed', items }),
    createInspectionSchedule: {
      body: {
        siteId: annexSiteId,
        templateId,
        inspectorId: users.officer.id,
        frequency: 'weekly',
        startDate: '2027-02-22',
      },
    },
    listInspectors: { query: { siteId } },
    editInspectionSchedule: buildEditRequest(schedule, { frequency: 'monthly' }),
    deleteInspectionSchedule: buildRecordRequest(schedule),
    submitInspection: { body: { siteId, templateId, location: marker, items, answers } },
    getInspection: buildRecordRequest(inspection),
    acceptInspection: buildRecordRequest(inspection, comment),
    returnInspection: buildRecordRequest(inspection, comment),
    resubmitInspection: buildRecordRequest(returnedInspection, { answers }),
    registerScaffold: {
      body: { siteId, tag: 'SC-2', location: marker, inspection: { result: 'green' } },
    },
    getScaffold: buildRecordRequest(scaffold),
    editScaffold: buildEditRequest(scaffold, { location: 'Pipe rack 4' }),
    inspectScaffold: buildRecordRequest(scaffold, { result: 'red', reason: marker }),
    dismantleScaffold: buildRecordRequest(scaffold, comment),
  };
}

function buildWorkControlRequests({ marker, siteId, annexSiteId, users, records }) {
  const { jha, deviation, requestedPermit, activePermit, heightPermit, muster } = records;
  const comment = { comment: marker };
  const crewIds = [users.crewMember.id];
  const risk = { likelihood: 2, severity: 3 };
  const step = { text: marker, hazard: marker, control: marker, controlLevel: 'ppe' };
  const steps = [{ ...step, riskBefore: risk, riskAfter: risk }];
  return {
    createJha: { body: { siteId, job: marker, steps, crewIds: [users.owner.id, ...crewIds] } },
    getJha: buildRecordRequest(jha),
    editJha: buildEditRequest(jha, { job: 'Renamed', steps, crewIds }),
    signJha: buildRecordRequest(jha, { stepsVersion: jha?.stepsVersion }),
    commentOnJha: buildRecordRequest(jha, comment),
    createDeviation: {
      body: {
        siteId,
        standard: marker,
        justification: marker,
        compensatingControls: marker,
        expiresAt: '2027-04-01',
        approverId: users.manager.id,
      },
    },
    getDeviation: buildRecordRequest(deviation),
    changeDeviationApprover: buildRecordRequest(deviation, { approverId: users.officer.id }),
    createPermit: {
      body: {
        siteId,
        type: 'general',
        title: marker,
        location: marker,
        ...POSITION,
        start: getTimestamp('08:00'),
        end: getTimestamp('16:00'),
        hazards: [marker],
        crewIds,
        attendantId: users.crewMember.id,
        scaffoldIds: [records.scaffold?.id],
      },
    },
    getPermit: buildRecordRequest(activePermit),
    amendPermit: buildEditRequest(activePermit, { end: getTimestamp('17:00'), ...comment }),
    assignPermitStandby: buildRecordRequest(heightPermit, { attendantId: users.allRoles.id }),
    withdrawPermit: buildRecordRequest(requestedPermit, comment),
    activatePermit: buildRecordRequest(records.approvedPermit),
    suspendPermit: buildRecordRequest(activePermit, { reason: marker }),
    resumePermit: buildRecordRequest(records.suspendedPermit, comment),
    closePermit: buildRecordRequest(activePermit, CLOSURE_CONFIRMATION),
    confirmPermitClosure: buildRecordRequest(records.expiredPermit, CLOSURE_CONFIRMATION),
    recordGasTest: buildRecordRequest(heightPermit, SAFE_GAS_READINGS),
    recordHeightCheck: buildRecordRequest(heightPermit, {
      checks: HeightCheckLabelSchema.options.map((label) => ({ label, ok: true })),
      declarations: [{ userId: users.crewMember.id, fitness: 'fit' }],
    }),
    startMuster: {
      body: { siteId: annexSiteId, kind: 'drill', instructions: marker, suspendPermits: false },
    },
    getMuster: buildRecordRequest(muster),
    getMusterChanges: buildRecordRequest(muster),
    reportMusterSafe: buildRecordRequest(muster, {}),
    recordMusterCheckIn: buildRecordRequest(muster, { personIds: crewIds, status: 'safe' }),
    addMusterVisitor: buildRecordRequest(muster, { name: marker, safe: true }),
    suspendMusterPermits: buildRecordRequest(muster),
    endMuster: buildRecordRequest(muster, { acknowledgedUnaccountedCount: 100, ...comment }),
  };
}

function buildAccountRequests({ marker, password, users, records }) {
  return {
    signIn: { body: { username: users.owner.username, password } },
    changePassword: { body: { currentPassword: password, newPassword: 'copper-kettle-84' } },
    updateProfile: { body: { language: 'es' } },
    endSession: buildRecordRequest(records.session),
    markNotificationRead: buildRecordRequest(records.notification),
    registerPushToken: { body: { token: marker, mutedKinds: ['tasks'] } },
    searchRecords: { query: { search: marker } },
    sendChatMessage: { body: { message: 'Which tasks, incidents and permits are open?' } },
    generateAssistantDraft: { body: { type: 'jhaSteps', notes: 'Replace a gasket' } },
  };
}

function buildAdministrationRequests({ siteId, users, records }) {
  const { role, emptySite, userImport } = records;
  const username = `user-${randomUUID()}`;
  const importFile = new File([`Username,Full name,Sites\n${username},Zoe,Main site\n`], 'a.csv');
  return {
    editOrganization: buildEditRequest(records.organization, { name: 'Renamed' }),
    createRole: { body: { name: 'Storekeeper', permissions: ['tasks.create'] } },
    getRole: buildRecordRequest(role),
    editRole: buildEditRequest(role, { name: 'Renamed' }),
    deleteRole: buildRecordRequest(role),
    createSite: { body: { name: 'Jetty', ...POSITION } },
    getSite: buildRecordRequest(emptySite),
    editSite: buildEditRequest(emptySite, { name: 'Renamed' }),
    disableSite: buildRecordRequest(emptySite),
    enableSite: buildRecordRequest(records.disabledSite),
    previewUserImport: { body: { file: importFile } },
    getUserImport: buildRecordRequest(userImport),
    listUserImportRows: buildRecordRequest(userImport),
    applyUserImport: buildRecordRequest(userImport),
    createUser: {
      body: { username, displayName: 'Zoe', siteIds: [siteId], supervisorId: users.supervisor.id },
    },
    issueOneTimePasswords: { body: { runId: randomUUID() } },
    getUser: buildRecordRequest(users.owner),
    editUser: buildEditRequest(users.owner, { displayName: 'Renamed' }),
    disableUser: buildRecordRequest(users.owner),
    enableUser: buildRecordRequest(users.disabled),
    resetUserPassword: buildRecordRequest(users.owner),
  };
}

/**
 * The `{ params, query, body }` with which `operationId` succeeds on the main site's records, when
 * `user` is permitted. An operation that is not listed needs no input.
 */
export function buildValidRequest(operationId, fixture, user) {
  const requests = {
    ...buildWorkforceRequests(fixture),
    ...buildTaskRequests(fixture, user?.uploadId),
    ...buildReportRequests(fixture, user?.uploadId),
    ...buildInspectionRequests(fixture),
    ...buildWorkControlRequests(fixture),
    ...buildAccountRequests(fixture),
    ...buildAdministrationRequests(fixture),
  };
  return requests[operationId] ?? {};
}
