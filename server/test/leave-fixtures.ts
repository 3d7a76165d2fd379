import { createTestOrganization } from './test-organization.ts';

/** An organization whose worker has 5 days of annual leave and reports to its supervisor. */
export async function createLeaveOrganization() {
  const organization = await createTestOrganization();
  const admin = await organization.createUser({ roles: ['admin'] });
  const supervisor = await organization.createUser({ roles: ['supervisor'] });
  const { body: leaveTypes } = await admin.get('/leave-types');
  const leaveTypeId = leaveTypes.items.find((type) => type.name === 'Annual leave').id;

  function adjustBalances(users, fields) {
    const target = { scope: 'selected', userIds: users.map((user) => user.id) };
    const adjustment = { target, leaveTypeId, mode: 'set', days: 5, reason: 'Opening balance' };
    return admin.post('/leave-balances/adjust', { ...adjustment, ...fields });
  }

  async function createRequester(options) {
    const user = await organization.createUser(options);
    await adjustBalances([user]);
    return user;
  }

  const worker = await createRequester({ displayName: 'Asha Patel', supervisor_id: supervisor.id });

  /** Requests 8 and 9 March 2027 unless `fields` says otherwise. */
  function requestLeave(fields, user = worker) {
    const request = { leaveTypeId, from: '2027-03-08', to: '2027-03-09', reason: 'Family wedding' };
    return user.post('/leave-requests', { ...request, ...fields });
  }

  function decideRequest(id, body = { decision: 'approve' }, user = supervisor) {
    return user.post(`/approvals/${id}/decision`, body);
  }

  async function getBalance(user = worker) {
    const { body } = await user.get('/leave-overview');
    return body.balances.find((balance) => balance.leaveType.id === leaveTypeId);
  }

  function insertRosterEntry(date, shift, site = organization.site) {
    const entry = { user_id: worker.id, site_id: site.id, work_date: date, shift };
    return organization.insertRows('roster_entries', [entry]);
  }

  return {
    organization,
    admin,
    supervisor,
    worker,
    leaveTypeId,
    adjustBalances,
    createRequester,
    requestLeave,
    decideRequest,
    getBalance,
    insertRosterEntry,
  };
}
