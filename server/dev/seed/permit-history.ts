import { randomUUID } from 'node:crypto';
import { addHours, addMinutes, subHours, subMinutes } from 'date-fns';
import { formatRecordNumber } from '../../src/database/record-numbers.ts';
import {
  GAS_TEST_VALIDITY_HOURS,
  hasPermitType,
  isGasTestRequired,
} from '../../src/modules/permits/readiness.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { insertRows } from '../insert-rows.ts';
import {
  getJobFields,
  PASSING_HEIGHT_CHECKS,
  PERMIT_JOBS,
  SAFE_GAS_READINGS,
} from './permit-jobs.ts';
import { HISTORY_DAYS, listSiteUsers, type SeedContext, type SeedUser } from './seed-context.ts';

const LAST_DAYS_AGO = 3;
const REJECTION_COMMENT =
  'The line is not isolated yet. Ask again once operations have locked it out.';

/** In insertion order. */
const TABLE_NAMES = [
  'permits',
  'permit_crew_members',
  'gas_tests',
  'height_checks',
  'audit_events',
] as const;
type HistoryRows = Record<(typeof TABLE_NAMES)[number], object[]>;

function generatePastPermit(seed: SeedContext, date: string) {
  const { faker, logins } = seed;
  const job = getJobFields(seed.sites, faker.helpers.objectValue(PERMIT_JOBS));
  const workers = listSiteUsers(seed, job.siteId, 'worker');
  const isByLogin = !job.additionalTypes.length && faker.datatype.boolean(0.1);
  const candidates = workers.filter((user) => user === logins.worker || user === logins.contractor);
  const requester = faker.helpers.arrayElement(
    isByLogin && candidates.length ? candidates : workers,
  );
  const colleagues = workers.filter((user) => user !== requester);
  const startTime = faker.helpers.arrayElement(['07:00', '08:00', '09:00', '14:30']);
  const start = getInstant(date, startTime, seed.organization.timezone);
  return {
    ...job,
    id: randomUUID(),
    requester,
    crew: [requester, ...faker.helpers.arrayElements(colleagues, { min: 1, max: 4 })],
    standby: faker.helpers.arrayElement(colleagues),
    approver: faker.helpers.arrayElement(listSiteUsers(seed, job.siteId, 'supervisor')),
    start,
    end: addHours(start, faker.number.int({ min: 4, max: 7 })),
    outcome: faker.helpers.weightedArrayElement([
      { weight: 80, value: 'completed' },
      { weight: 11, value: 'expired' },
      { weight: 5, value: 'withdrawn' },
      { weight: 4, value: 'rejected' },
    ] as const),
  };
}

function appendPermitRows(
  seed: SeedContext,
  rows: HistoryRows,
  permit: ReturnType<typeof generatePastPermit>,
): void {
  const { id, requester, approver, crew, start, end, outcome } = permit;
  const owner = { org_id: seed.organization.id, permit_id: id };
  const isRejected = outcome === 'rejected';
  const wasActivated = outcome === 'completed' || outcome === 'expired';
  const createdAt = subHours(start, 18);
  const decidedAt = addMinutes(createdAt, 50);
  const checkedAt = addMinutes(start, 5);
  const activatedAt = addMinutes(start, 12);
  const closedAt = {
    completed: subMinutes(end, 35),
    expired: end,
    withdrawn: subMinutes(start, 20),
    rejected: null,
  }[outcome];
  const confirmedAt = outcome === 'expired' ? addMinutes(end, 15) : closedAt;

  function appendEvent(action: string, actor: SeedUser | null, time: Date | null) {
    rows.audit_events.push({
      org_id: owner.org_id,
      record_type: 'permit',
      record_id: id,
      action,
      actor_id: actor?.id ?? null,
      comment: action === 'rejected' ? REJECTION_COMMENT : null,
      created_at: time,
    });
  }

  const getCheckColumns = (recorder: SeedUser, time: Date) => ({
    ...owner,
    recorder_id: recorder.id,
    captured_at: time,
    received_at: time,
  });

  rows.permits.push({
    id,
    org_id: owner.org_id,
    site_id: permit.siteId,
    number: formatRecordNumber('PTW', rows.permits.length + 1),
    type: permit.type,
    additional_types: permit.additionalTypes,
    title: permit.title,
    location: permit.location,
    lat: permit.lat,
    lng: permit.lng,
    hazards: permit.hazards,
    starts_at: start,
    ends_at: end,
    requester_id: requester.id,
    approver_id: approver.id,
    attendant_id: hasPermitType(permit, 'confined_space') ? permit.standby.id : null,
    fire_watch_id: hasPermitType(permit, 'hot_work') ? permit.standby.id : null,
    decided_at: decidedAt,
    decision_comment: isRejected ? REJECTION_COMMENT : null,
    status: isRejected ? 'rejected' : 'closed',
    activated_at: wasActivated ? activatedAt : null,
    closed_at: closedAt,
    closure_reason: isRejected ? null : outcome,
    closure_confirmed_at: wasActivated ? confirmedAt : null,
    closure_confirmer_id: wasActivated ? requester.id : null,
    created_at: createdAt,
  });
  rows.permit_crew_members.push(...crew.map((user) => ({ ...owner, user_id: user.id })));
  appendEvent('requested', requester, createdAt);
  appendEvent(isRejected ? 'rejected' : 'approved', approver, decidedAt);
  if (outcome === 'withdrawn') appendEvent('withdrawn', requester, closedAt);
  if (!wasActivated || !closedAt) return;

  if (isGasTestRequired({ ...permit, gasTestWaived: false })) {
    const intervalMinutes = GAS_TEST_VALIDITY_HOURS * 60 - 10;
    for (let time = checkedAt; time < closedAt; time = addMinutes(time, intervalMinutes)) {
      rows.gas_tests.push({
        ...getCheckColumns(approver, time),
        oxygen_percent: SAFE_GAS_READINGS.oxygenPercent,
        flammables_percent_lel: 0,
        hydrogen_sulphide_ppm: 0,
        carbon_monoxide_ppm: seed.faker.number.int(6),
        failed_readings: [],
      });
      appendEvent('gasTestPassed', approver, time);
    }
  }
  if (hasPermitType(permit, 'work_at_height')) {
    rows.height_checks.push({
      ...getCheckColumns(requester, checkedAt),
      checks: PASSING_HEIGHT_CHECKS,
      declarations: crew.map((user) => ({
        user: { id: user.id, displayName: user.displayName },
        fitness: 'fit',
      })),
      fitness_declared: true,
      passed: true,
    });
    appendEvent('heightCheckPassed', requester, checkedAt);
  }
  appendEvent('activated', requester, activatedAt);
  if (outcome === 'expired') appendEvent('expired', null, closedAt);
  appendEvent(outcome === 'expired' ? 'closureConfirmed' : 'closed', requester, confirmedAt);
}

/** Inserts the finished permits of the last six months, about two a day. */
export async function seedPermitHistory(seed: SeedContext): Promise<void> {
  const rows: HistoryRows = {
    permits: [],
    permit_crew_members: [],
    gas_tests: [],
    height_checks: [],
    audit_events: [],
  };
  for (let daysAgo = HISTORY_DAYS; daysAgo >= LAST_DAYS_AGO; daysAgo--) {
    const permitCount = seed.faker.number.int({ min: 1, max: 3 });
    for (let index = 0; index < permitCount; index++) {
      appendPermitRows(seed, rows, generatePastPermit(seed, addDaysToDate(seed.today, -daysAgo)));
    }
  }
  for (const tableName of TABLE_NAMES) await insertRows(seed.database, tableName, rows[tableName]);
  await insertRows(seed.database, 'record_counters', [
    { org_id: seed.organization.id, prefix: 'PTW', last_value: rows.permits.length },
  ]);
}
