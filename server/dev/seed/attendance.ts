import { addMinutes, addSeconds, min, startOfMinute, subDays } from 'date-fns';
import sql from 'sql-template-tag';
import { assessPosition } from '../../src/modules/attendance/geofence.ts';
import type { ClockEvidence } from '../../src/modules/attendance/schemas.ts';
import {
  createRegularization,
  decideRegularization,
} from '../../src/modules/regularizations/service.ts';
import {
  buildFullDayLeaveCondition,
  buildShiftPeriodQuery,
} from '../../src/modules/roster/fragments.ts';
import type { DatedShift } from '../../src/modules/roster/shifts.ts';
import type { Site } from '../../src/modules/sites/schemas.ts';
import { insertRows } from '../insert-rows.ts';
import { createActorContext, type SeedContext, type SeedUser } from './seed-context.ts';

const AUDITED_DAYS = 14;
const PENDING_DAYS = 4;
const OFFSITE_REASONS = [
  'Sampling at the jetty first',
  'Collecting spares from the main stores',
  'Toolbox talk at the contractor gate',
  'Pipeline patrol starts outside the fence',
];
const REQUEST_REASONS = [
  'Phone battery died before the end of the shift',
  'Handover ran late and I left for the bus',
  'Phone was in the locker during hot work',
];

type Scenario = 'onTime' | 'late' | 'offsite' | 'offline' | 'crew' | 'absent' | 'missedClockOut';

const SCENARIO_WEIGHTS: { value: Scenario; weight: number }[] = [
  { value: 'onTime', weight: 880 },
  { value: 'late', weight: 45 },
  { value: 'offline', weight: 30 },
  { value: 'crew', weight: 15 },
  { value: 'absent', weight: 15 },
  { value: 'offsite', weight: 14 },
  { value: 'missedClockOut', weight: 1 },
];

interface ShiftRow extends DatedShift {
  userId: string;
  startsAt: string;
  endsAt: string;
}

interface WorkedShift extends ShiftRow {
  user: SeedUser;
  scenario: Scenario;
  clockIn: Date;
}

/** The rostered shifts that have started, outside leave, latest first. */
function selectStartedShifts({ database, organization, now }: SeedContext) {
  return database.queryRows<ShiftRow>(sql`
    SELECT r.user_id, r.work_date AS date, r.shift, period.starts_at, period.ends_at
    FROM roster_entries r, LATERAL (${buildShiftPeriodQuery(organization)}) period
    WHERE r.org_id = ${organization.id} AND period.starts_at <= ${now}
      AND NOT ${buildFullDayLeaveCondition('r')}
    ORDER BY r.work_date DESC
  `);
}

/** The latest shifts of the test logins and their teammates, by user id, latest first. */
function createFixedScenarios({ logins, users }: SeedContext): Map<string, Scenario[]> {
  const teammateScenarios: Scenario[][] = [
    ['offsite', 'missedClockOut'],
    ['late'],
    ['offline'],
    ['crew'],
    ['absent'],
  ];
  const teammates = users.filter(
    (user) => user.supervisorId === logins.supervisor.id && !Object.values(logins).includes(user),
  );
  return new Map<string, Scenario[]>([
    ...teammates.map((user, index) => [user.id, teammateScenarios[index] ?? []] as const),
    [
      logins.worker.id,
      [
        'absent',
        'onTime',
        'missedClockOut',
        'late',
        'absent',
        'offline',
        'onTime',
        'missedClockOut',
      ],
    ],
    [logins.contractor.id, ['onTime', 'missedClockOut']],
    [logins.supervisor.id, ['onTime']],
  ]);
}

async function planWorkedShifts(seed: SeedContext): Promise<WorkedShift[]> {
  const { faker, now } = seed;
  const fixedScenarios = createFixedScenarios(seed);
  const rows = await selectStartedShifts(seed);
  return seed.users.flatMap((user) =>
    rows
      .filter((row) => row.userId === user.id)
      .map((row, shiftIndex) => {
        const scenario =
          fixedScenarios.get(user.id)?.[shiftIndex] ??
          faker.helpers.weightedArrayElement(SCENARIO_WEIGHTS);
        const delaySeconds =
          scenario === 'late' ? { min: 720, max: 2700 } : { min: -1080, max: 180 };
        const clockIn = addSeconds(row.startsAt, faker.number.int(delaySeconds));
        return { ...row, user, scenario, clockIn };
      })
      .filter(({ scenario, clockIn }) => scenario !== 'absent' && clockIn < now),
  );
}

function findSupervisor({ users, logins }: SeedContext, user: SeedUser): SeedUser {
  return users.find(({ id }) => id === user.supervisorId) ?? logins.supervisor;
}

function generatePosition({ faker }: SeedContext, site: Site, isOffsite: boolean) {
  const generateCoordinate = (centre: number) =>
    Number((centre + faker.number.float({ min: -0.001, max: 0.001 })).toFixed(5));
  return assessPosition(site, {
    lat: generateCoordinate(site.lat + (isOffsite ? 0.007 : 0)),
    lng: generateCoordinate(site.lng),
    accuracyM: faker.number.int({ min: 4, max: 25 }),
  });
}

function createEvidence(
  seed: SeedContext,
  user: SeedUser,
  scenario: Scenario,
  time: Date,
): ClockEvidence {
  const [refinery, terminal] = seed.sites;
  const site = user.siteIds[0] === refinery.id ? refinery : terminal;
  const recorder = scenario === 'crew' && user.supervisorId ? findSupervisor(seed, user) : null;
  const recordedOffline = scenario === 'offline';
  return {
    position: recorder ? null : generatePosition(seed, site, scenario === 'offsite'),
    reason: scenario === 'offsite' ? seed.faker.helpers.arrayElement(OFFSITE_REASONS) : null,
    recordedOffline,
    receivedAt: (recordedOffline ? min([addMinutes(time, 40), seed.now]) : time).toISOString(),
    recordedBy: recorder && { id: recorder.id, displayName: recorder.displayName },
  };
}

function isForgotten({ now }: SeedContext, { scenario, endsAt }: WorkedShift): boolean {
  return scenario === 'missedClockOut' && addMinutes(endsAt, 180) < now;
}

function createRecordRow(seed: SeedContext, workedShift: WorkedShift) {
  const { user, scenario, clockIn } = workedShift;
  const clockOut = addSeconds(workedShift.endsAt, seed.faker.number.int({ min: 30, max: 1200 }));
  const isMissed = isForgotten(seed, workedShift);
  const isClosed = !isMissed && clockOut < seed.now;
  const outScenario = scenario === 'crew' ? 'crew' : 'onTime';
  return {
    org_id: seed.organization.id,
    user_id: user.id,
    site_id: user.siteIds[0],
    work_date: workedShift.date,
    shift: workedShift.shift,
    clock_in: clockIn,
    clock_out: isClosed ? clockOut : null,
    missed_clock_out: isMissed,
    in_evidence: createEvidence(seed, user, scenario, clockIn),
    out_evidence: isClosed ? createEvidence(seed, user, outScenario, clockOut) : null,
  };
}

async function insertClockAuditEvents({ database, organization, now }: SeedContext) {
  await database.execute(sql`
    INSERT INTO audit_events (org_id, record_type, record_id, action, actor_id, changes, created_at)
    SELECT a.org_id, 'attendanceRecord', a.id, event.action,
      coalesce((event.evidence #>> '{recordedBy,id}')::uuid, a.user_id),
      jsonb_build_array(jsonb_build_object('field', event.field, 'to', event.time)),
      (event.evidence ->> 'receivedAt')::timestamptz
    FROM attendance_records a, LATERAL (
      VALUES ('clockedIn', 'clockIn', a.clock_in, a.in_evidence),
        ('clockedOut', 'clockOut', a.clock_out, a.out_evidence)
    ) event (action, field, time, evidence)
    WHERE a.org_id = ${organization.id} AND event.time > ${subDays(now, AUDITED_DAYS)}
  `);
}

/** Requests a correction of a missed clock-out, which stays pending while it is recent. */
async function regularizeShift(seed: SeedContext, { user, date, clockIn, endsAt }: WorkedShift) {
  const { faker, now, logins } = seed;
  const requestedAt = addMinutes(endsAt, 150);
  const { id } = await createRegularization(createActorContext(seed, user, requestedAt), {
    date,
    requestedIn: startOfMinute(clockIn).toISOString(),
    requestedOut: addMinutes(endsAt, 10).toISOString(),
    reason: faker.helpers.arrayElement(REQUEST_REASONS),
  });
  if (requestedAt > subDays(now, PENDING_DAYS)) return;

  const isApproved = user === logins.worker || faker.datatype.boolean(0.8);
  await decideRegularization(
    createActorContext(seed, findSupervisor(seed, user), addMinutes(requestedAt, 900)),
    id,
    isApproved
      ? { decision: 'approve' }
      : {
          decision: 'reject',
          comment: 'The gate log shows an earlier exit. Please check the time.',
        },
  );
}

export async function seedAttendance(seed: SeedContext): Promise<void> {
  // Without statistics for the rows of this transaction, the planner scans them for every lookup.
  await seed.database.execute(sql`ANALYZE roster_entries, leave_requests`);
  const workedShifts = await planWorkedShifts(seed);
  const rows = workedShifts.map((workedShift) => createRecordRow(seed, workedShift));
  await insertRows(seed.database, 'attendance_records', rows);
  await insertClockAuditEvents(seed);

  // The contractor's missed clock-out stays unrequested, so that her Home prompts for it.
  const forgottenShifts = workedShifts.filter(
    (workedShift) =>
      isForgotten(seed, workedShift) &&
      workedShift.user.supervisorId !== null &&
      workedShift.user !== seed.logins.contractor,
  );
  for (const workedShift of forgottenShifts) await regularizeShift(seed, workedShift);
}
