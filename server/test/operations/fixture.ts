import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createFakeAssistantModel } from '../../dev/fake-assistant-model.ts';
import { getTimestamp, requireSuccess } from '../permit-fixtures.ts';
import { createTestOrganization } from '../test-organization.ts';
import { buildFormData, getOperation } from './rollback-server.ts';
import { buildValidRequest } from './valid-requests.ts';

const SITE_ROLES = ['worker', 'supervisor', 'safety_officer', 'manager'];
const ALL_ROLES = [...SITE_ROLES, 'admin'];

/**
 * An organization and its users, without records. The main site's users also work at an annex,
 * where nothing is running or scheduled. `marker` is in their names and in the text of each record.
 */
export async function createFixture() {
  const organization = await createTestOrganization({
    integrations: { assistantModel: createFakeAssistantModel() },
  });
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const password = 'harbour-lights-27';
  const otherSite = await organization.createSite();
  const annexSite = await organization.createSite();

  async function createUser(roles, options) {
    const sites = [organization.site, annexSite];
    const displayName = `${marker} ${roles}`;
    const user = await organization.createUser({ roles, sites, password, displayName, ...options });
    return { ...user, uploadId: await organization.createUpload(user) };
  }

  const supervisor = await createUser(['supervisor']);
  const users = {
    supervisor,
    owner: await createUser(['worker'], { supervisor_id: supervisor.id }),
    worker: await createUser(['worker']),
    officer: await createUser(['safety_officer']),
    manager: await createUser(['manager']),
    admin: await createUser(['admin']),
    otherSite: await createUser(SITE_ROLES, { sites: [otherSite], displayName: 'Other site' }),
    disabled: await createUser(ALL_ROLES, { disabled: true }),
    allRoles: await createUser(ALL_ROLES),
    crewMember: await createUser(['worker']),
  };
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } });
  const { items: leaveTypes } = await requireSuccess(users.admin.get('/leave-types'));
  const { items: templates } = await requireSuccess(users.officer.get('/checklist-templates'));

  return {
    organization,
    marker,
    password,
    users,
    siteId: organization.site.id,
    annexSiteId: annexSite.id,
    otherSiteId: otherSite.id,
    leaveType: leaveTypes[0],
    template: templates.find(({ name }) => name === 'Site walk'),
    photoFile: new File([await image.jpeg().toBuffer()], 'photo.jpg'),
    records: {},
  };
}

/** Returns a function that commits the valid request of an operation, with `fields` in its body. */
function createWriter(fixture) {
  return (user, operationId, fields, recordId) => {
    const { method, path, maxMultipartBytes } = getOperation(operationId);
    const { params, body } = buildValidRequest(operationId, fixture, user);
    const url = path.replace('{id}', recordId ?? params?.id);
    const content = maxMultipartBytes ? buildFormData(body) : { ...body, ...fields };
    return requireSuccess(user[method](url, content));
  };
}

async function createWorkforceRecords({ users, records }, write) {
  const { owner, crewMember, supervisor, admin } = users;
  await write(admin, 'adjustLeaveBalances');
  await write(supervisor, 'setRosterCells');
  const leaveDates = { from: '2027-03-15', to: '2027-03-16' };
  records.leaveRequest = await write(owner, 'createLeaveRequest', leaveDates);
  records.regularization = await write(owner, 'createRegularization', {
    date: '2027-02-25',
    requestedIn: '2027-02-25T06:00:00+05:30',
    requestedOut: '2027-02-25T14:00:00+05:30',
  });
  const clock = (user, direction, time) =>
    write(user, 'recordClockEvent', { direction, capturedAt: getTimestamp(time) });
  records.attendanceRecord = await clock(owner, 'in', '06:00');
  await clock(owner, 'out', '07:00');
  await clock(crewMember, 'in', '06:00');
}

async function createSafetyRecords({ siteId, users, records }, write) {
  const { owner, officer, manager, allRoles } = users;
  records.photo = await write(owner, 'uploadPhoto');
  records.incident = await write(owner, 'reportIncident', { photos: [records.photo.id] });
  records.investigatedIncident = await write(owner, 'reportIncident');
  records.closedIncident = await write(owner, 'reportIncident');
  for (const { id } of [records.investigatedIncident, records.closedIncident]) {
    const { version } = await write(officer, 'assignIncidentInvestigator', {}, id);
    await write(officer, 'editIncident', { version }, id);
  }
  await write(officer, 'closeIncident', {}, records.closedIncident.id);
  records.observation = await write(owner, 'reportObservation');
  await write(owner, 'reportAnonymousObservation');
  await write(officer, 'addObservationAction');

  records.task = await write(owner, 'createTask');
  records.delegatedTask = await write(owner, 'createTask', { assigneeId: users.crewMember.id });
  records.doneTask = await write(owner, 'createTask', { assigneeId: users.crewMember.id });
  await write(users.crewMember, 'completeTask', {}, records.doneTask.id);

  records.schedule = await write(officer, 'createInspectionSchedule', {
    siteId,
    frequency: 'daily',
  });
  records.inspection = await write(allRoles, 'submitInspection');
  records.returnedInspection = await write(officer, 'submitInspection');
  await write(manager, 'returnInspection', {}, records.returnedInspection.id);
  records.jha = await write(owner, 'createJha');
  records.scaffold = await write(officer, 'registerScaffold', { tag: 'SC-1' });
  records.deviation = await write(users.supervisor, 'createDeviation');
}

async function createPermits({ organization, users, records }, write) {
  const { owner, supervisor } = users;
  /** A permit of `owner` that is approved, and then taken through `operationIds`. */
  async function createApprovedPermit(operationIds, fields) {
    const { id } = await write(owner, 'createPermit', fields);
    await write(supervisor, 'decideApproval', {}, id);
    for (const operationId of operationIds) await write(supervisor, operationId, {}, id);
    return requireSuccess(owner.get(`/permits/${id}`));
  }
  records.requestedPermit = await write(owner, 'createPermit', { jhaId: records.jha.id });
  records.approvedPermit = await createApprovedPermit([]);
  records.activePermit = await createApprovedPermit(['activatePermit']);
  records.suspendedPermit = await createApprovedPermit(['activatePermit', 'suspendPermit']);
  records.heightPermit = await createApprovedPermit([], {
    type: 'work_at_height',
    additionalTypes: ['confined_space'],
  });

  const now = organization.dependencies.getCurrentTime();
  organization.setTime(getTimestamp('08:30'));
  records.expiredPermit = await createApprovedPermit(['activatePermit'], {
    end: getTimestamp('09:00'),
    scaffoldIds: [],
  });
  organization.setTime(now);
}

/** Creates the records of every module at the main site, through the API. */
export async function createRecords(fixture) {
  const { siteId, users, records } = fixture;
  const write = createWriter(fixture);
  await createWorkforceRecords(fixture, write);
  await createSafetyRecords(fixture, write);
  await createPermits(fixture, write);

  records.muster = await write(users.supervisor, 'startMuster', { siteId });
  records.role = await write(users.admin, 'createRole', { name: 'Fire warden' });
  records.userImport = await write(users.admin, 'previewUserImport');
  records.emptySite = await write(users.admin, 'createSite', { name: 'Empty site' });
  records.disabledSite = await write(users.admin, 'createSite', { name: 'Disabled site' });
  await write(users.admin, 'disableSite', {}, records.disabledSite.id);
  await write(users.owner, 'sendChatMessage');
  [records.notification] = (await requireSuccess(users.owner.get('/notifications'))).items;
  [records.session] = (await requireSuccess(users.owner.get('/sessions'))).items;
  records.incident = await requireSuccess(users.officer.get(`/incidents/${records.incident.id}`));
  records.organization = await requireSuccess(users.admin.get('/organization'));
  return fixture;
}
