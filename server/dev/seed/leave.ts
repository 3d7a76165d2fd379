import { addHours, subHours } from 'date-fns';
import sql from 'sql-template-tag';
import type { ApprovalDecision } from '../../src/modules/approvals/approval-source.ts';
import type { LeaveType } from '../../src/modules/leave/balance-schemas.ts';
import { setLeaveBalances } from '../../src/modules/leave/balance-service.ts';
import { CALCULATED_DAYS } from '../../src/modules/leave/fragments.ts';
import {
  createLeaveRequest,
  decideLeaveRequest,
  getLeaveCost,
} from '../../src/modules/leave/request-service.ts';
import { selectLeaveTypes } from '../../src/modules/leave/type-queries.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { insertRows } from '../insert-rows.ts';
import {
  createActorContext,
  HISTORY_DAYS,
  listSiteUsers,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';

interface LeavePolicy {
  openingDays: number;
  maxRequestDays: number;
  reasons: string[];
}

/** `openingDays` covers a request of `maxRequestDays` in each of `HISTORY_PERIODS`. */
const POLICIES: Record<string, LeavePolicy> = {
  'Annual leave': {
    openingDays: 24,
    maxRequestDays: 5,
    reasons: ['Visiting family', 'Family wedding', 'School holidays', 'Temple festival at home'],
  },
  'Casual leave': {
    openingDays: 8,
    maxRequestDays: 2,
    reasons: ['Bank appointment', 'Moving house', 'Driving licence renewal', 'Parents’ meeting'],
  },
  'Sick leave': {
    openingDays: 10,
    maxRequestDays: 3,
    reasons: ['Fever', 'Dental treatment', 'Follow-up at the hospital'],
  },
};

/** Start days relative to today. The gaps keep one user's requests from overlapping. */
const HISTORY_PERIODS = [
  { min: -170, max: -105 },
  { min: -98, max: -40 },
  { min: -33, max: -10 },
];
/** Takes the place of the last period for one user in five, so that somebody is off this week. */
const CURRENT_PERIOD = { min: -3, max: 4 };

type SeedLeaveType = LeaveType & LeavePolicy;

function findApprover(seed: SeedContext, user: SeedUser): SeedUser {
  const supervisors = listSiteUsers(seed, user.siteIds[0], 'supervisor');
  return (
    supervisors.find((supervisor) => supervisor.id === user.supervisorId) ??
    seed.faker.helpers.arrayElement(supervisors.filter((supervisor) => supervisor !== user))
  );
}

function generateApprovedRequests(seed: SeedContext, leaveTypes: SeedLeaveType[], user: SeedUser) {
  const { faker, organization, today } = seed;
  const canBeOffNow = user.supervisorId !== null && !Object.values(seed.logins).includes(user);
  const periods =
    canBeOffNow && faker.datatype.boolean(0.2)
      ? HISTORY_PERIODS.with(-1, CURRENT_PERIOD)
      : HISTORY_PERIODS;
  return periods.map((period) => {
    const leaveType = faker.helpers.arrayElement(leaveTypes);
    const startDate = addDaysToDate(today, faker.number.int(period));
    const dayCount = faker.number.int({ min: 1, max: leaveType.maxRequestDays });
    const requestDate = addDaysToDate(startDate, -faker.number.int({ min: 6, max: 8 }));
    return {
      org_id: organization.id,
      user_id: user.id,
      site_id: user.siteIds[0],
      leave_type_id: leaveType.id,
      start_date: startDate,
      end_date: addDaysToDate(startDate, dayCount - 1),
      half_day: false,
      days: dayCount,
      reason: faker.helpers.arrayElement(leaveType.reasons),
      status: 'approved',
      approver_id: findApprover(seed, user).id,
      created_at: getInstant(requestDate, '10:20', organization.timezone),
    };
  });
}

/** Gives the inserted requests the days, deductions and audit events that approval writes. */
async function applyApprovals({ database }: SeedContext): Promise<void> {
  const approvedAt = sql`l.created_at + interval '5 hours'`;
  await database.execute(sql`UPDATE leave_requests l SET days = ${CALCULATED_DAYS}`);
  await database.execute(sql`DELETE FROM leave_requests WHERE days = 0`);
  await database.execute(sql`
    INSERT INTO leave_balance_entries (
      org_id, user_id, leave_type_id, change_days, remaining_days, leave_request_id, actor_id,
      created_at
    )
    SELECT l.org_id, l.user_id, l.leave_type_id, -l.days,
      b.remaining_days - sum(l.days) OVER (PARTITION BY user_id, leave_type_id ORDER BY l.created_at),
      l.id, l.approver_id, ${approvedAt}
    FROM leave_requests l JOIN leave_balances b USING (user_id, leave_type_id) ORDER BY l.created_at
  `);
  await database.execute(sql`
    UPDATE leave_balances b SET remaining_days = (
      SELECT sum(change_days) FROM leave_balance_entries e
      WHERE e.user_id = b.user_id AND e.leave_type_id = b.leave_type_id
    )
  `);
  await database.execute(sql`
    INSERT INTO audit_events (org_id, record_type, record_id, action, actor_id, created_at)
    SELECT org_id, 'leaveRequest', id, 'requested', user_id, created_at FROM leave_requests
    UNION ALL
    SELECT org_id, 'leaveRequest', id, 'approved', approver_id, ${approvedAt} FROM leave_requests l
  `);
}

interface RecentRequest {
  user: SeedUser;
  startsInDays: number;
  dayCount: number;
  ageHours: number;
  decision?: ApprovalDecision;
}

async function seedRecentRequest(seed: SeedContext, leaveType: SeedLeaveType, plan: RecentRequest) {
  const context = createActorContext(seed, plan.user, subHours(seed.now, plan.ageHours));
  const from = addDaysToDate(seed.today, plan.startsInDays);
  const period = { leaveTypeId: leaveType.id, from, to: addDaysToDate(from, plan.dayCount - 1) };
  const { days, hasOverlap } = await getLeaveCost(context, period);
  if (days === 0 || hasOverlap) return;
  const reason = seed.faker.helpers.arrayElement(leaveType.reasons);
  const { id } = await createLeaveRequest(context, { ...period, reason });
  if (!plan.decision) return;
  const approver = findApprover(seed, plan.user);
  const approverContext = createActorContext(seed, approver, addHours(context.now, 3));
  await decideLeaveRequest(approverContext, id, plan.decision);
}

function listRecentRequests({ users, logins }: SeedContext): RecentRequest[] {
  const { worker, contractor, supervisor, safetyOfficer, manager, admin } = logins;
  const approval = { decision: 'approve' } as const;
  const rejection = {
    decision: 'reject',
    comment: 'The crude unit turnaround starts that week. Can you move it to the week after?',
  } as const;
  const crew = users.filter((user) => user.supervisorId && !Object.values(logins).includes(user));
  const requesters = [
    ...crew.filter((user) => user.supervisorId === supervisor.id).slice(0, 2),
    ...crew.filter((user) => user.supervisorId !== supervisor.id).slice(0, 3),
  ];
  return [
    { user: worker, startsInDays: 20, dayCount: 3, ageHours: 120, decision: rejection },
    { user: worker, startsInDays: 10, dayCount: 3, ageHours: 8, decision: approval },
    { user: worker, startsInDays: 27, dayCount: 3, ageHours: 50 },
    { user: contractor, startsInDays: 9, dayCount: 4, ageHours: 22 },
    ...[supervisor, safetyOfficer, manager, admin].map((user, index) => ({
      user,
      startsInDays: 15 + index * 5,
      dayCount: 4,
      ageHours: 30,
      decision: approval,
    })),
    ...requesters.map((user, index) => ({
      user,
      startsInDays: 9 + index * 3,
      dayCount: 3,
      ageHours: 4 + index * 11,
    })),
  ];
}

export async function seedLeave(seed: SeedContext): Promise<void> {
  const users = seed.users.filter((user) => !user.disabled);
  const leaveTypes = (await selectLeaveTypes(seed)).flatMap((leaveType) => {
    const policy = POLICIES[leaveType.name];
    return policy ? [{ ...leaveType, ...policy }] : [];
  });
  const openedAt = subHours(seed.now, HISTORY_DAYS * 24);
  await setLeaveBalances(
    createActorContext(seed, seed.logins.admin, openedAt),
    users.flatMap((user) =>
      leaveTypes.map((type) => ({
        userId: user.id,
        leaveTypeId: type.id,
        remainingDays: type.openingDays,
      })),
    ),
    'Opening balance',
  );

  const requests = users.flatMap((user) => generateApprovedRequests(seed, leaveTypes, user));
  await insertRows(seed.database, 'leave_requests', requests);
  await applyApprovals(seed);

  const annualLeave = leaveTypes.find((leaveType) => leaveType.name === 'Annual leave');
  if (!annualLeave) throw new Error('The default leave types must include "Annual leave"');
  for (const plan of listRecentRequests(seed)) await seedRecentRequest(seed, annualLeave, plan);
}
