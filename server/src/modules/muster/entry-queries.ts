import { addMinutes, subHours, subMinutes } from 'date-fns';
import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { ShiftSchema } from '../organizations/schemas.ts';
import { PERMIT_WORKER_IDS } from '../permits/visibility.ts';
import { getShiftPeriod, type ShiftPeriod } from '../roster/shifts.ts';
import { buildClockedInQuery, buildPermitInUseCondition } from './roll-call-queries.ts';
import type { NewMusterCheckIn, NewMusterVisitor } from './schemas.ts';

/** How long a missed clock-out still counts, once its record has stopped being current. */
const MISSED_CLOCK_OUT_HOURS = 24;
const SHIFT_HANDOVER_MINUTES = 30;

/** The shifts whose people may be on site now: the running ones, and both around a handover. */
function listCurrentShifts({ organization, now, today }: RequestContext): ShiftPeriod[] {
  return [-1, 0, 1]
    .map((dayOffset) => addDaysToDate(today, dayOffset))
    .flatMap((date) =>
      ShiftSchema.options.map((shift) => getShiftPeriod(organization, { date, shift })),
    )
    .filter(
      ({ startsAt, endsAt }) =>
        subMinutes(startsAt, SHIFT_HANDOVER_MINUTES) <= now &&
        now < addMinutes(endsAt, SHIFT_HANDOVER_MINUTES),
    );
}

/** Lists everyone who is or may be on site, each under their strongest source. Returns their ids. */
export async function insertInitialEntries(context: RequestContext, musterId: string) {
  const { database, organization, now } = context;
  const earliestClockIn = subHours(now, organization.openRecordHours + MISSED_CLOCK_OUT_HOURS);
  const rows = await database.queryRows<{ personId: string }>(sql`
    INSERT INTO muster_entries (org_id, muster_id, person_id, source)
    SELECT DISTINCT ON (candidate.user_id) m.org_id, m.id, candidate.user_id, candidate.source
    FROM musters m, LATERAL (
      SELECT user_id, 'clocked_in' AS source, 1 AS priority
      FROM (${buildClockedInQuery(context)}) clocked_in
      UNION ALL
      SELECT a.user_id, 'missed_clock_out', 2 FROM attendance_records a
      WHERE a.site_id = m.site_id AND a.clock_out IS NULL
        AND a.clock_in BETWEEN ${earliestClockIn} AND ${now}
        AND NOT EXISTS (
          SELECT FROM attendance_records later
          WHERE later.user_id = a.user_id AND later.clock_in > a.clock_in
        )
      UNION ALL
      SELECT unnest(${PERMIT_WORKER_IDS}), 'permit_crew', 3 FROM permits p
      WHERE ${buildPermitInUseCondition(now)}
      UNION ALL
      SELECT r.user_id, 'rostered', 4
      FROM json_to_recordset(${JSON.stringify(listCurrentShifts(context))})
        AS period (date date, shift text, "startsAt" timestamptz)
      JOIN roster_entries r
        ON r.site_id = m.site_id AND r.work_date = period.date AND r.shift = period.shift
      JOIN users u ON u.id = r.user_id AND NOT u.disabled
      WHERE NOT EXISTS (
        SELECT FROM attendance_records a
        WHERE a.user_id = r.user_id AND a.clock_in > ${earliestClockIn}
          AND coalesce(a.clock_out, a.clock_in) >= period."startsAt"
      ) AND NOT EXISTS (
        SELECT FROM leave_requests l
        WHERE l.user_id = r.user_id AND l.status = 'approved' AND NOT l.half_day
          AND r.work_date BETWEEN l.start_date AND l.end_date
      )
    ) candidate
    WHERE m.org_id = ${organization.id} AND m.id = ${musterId}
    ORDER BY candidate.user_id, candidate.priority
    RETURNING person_id
  `);
  return rows.map((row) => row.personId);
}

/** Stores the clock-ins that reads derive. Returns the ids of the users whom that adds or changes. */
export async function upsertLateClockIns(context: ServiceContext, musterId: string) {
  const rows = await context.database.queryRows<{ personId: string }>(sql`
    INSERT INTO muster_entries AS e (org_id, muster_id, person_id, source, change_transaction_id)
    SELECT m.org_id, m.id, clocked_in.user_id, 'late_clock_in', pg_current_xact_id()
    FROM musters m, LATERAL (${buildClockedInQuery(context)}) clocked_in
    WHERE m.org_id = ${context.organization.id} AND m.id = ${musterId}
    ON CONFLICT (muster_id, person_id)
      DO UPDATE SET source = excluded.source, change_transaction_id = pg_current_xact_id()
    WHERE e.source NOT IN ('clocked_in', 'late_clock_in')
    RETURNING person_id
  `);
  return rows.map((row) => row.personId);
}

export async function upsertSelfReport(context: RequestContext, musterId: string, time: Date) {
  const { database, actor } = context;
  await database.execute(sql`
    INSERT INTO muster_entries AS e (
      org_id, muster_id, person_id, source, self_reported_at, change_transaction_id
    )
    VALUES (${actor.orgId}, ${musterId}, ${actor.id}, 'check_in', ${time}, pg_current_xact_id())
    ON CONFLICT (muster_id, person_id) DO UPDATE
    SET self_reported_at = greatest(e.self_reported_at, excluded.self_reported_at),
      change_transaction_id = pg_current_xact_id()
  `);
}

export async function insertUserEntries(context: RequestContext, musterId: string, ids: string[]) {
  await context.database.execute(sql`
    INSERT INTO muster_entries (org_id, muster_id, person_id, source)
    SELECT ${context.actor.orgId}, ${musterId}, unnest(${ids}::uuid[]), 'check_in'
  `);
}

/** Throws a primary key violation when `visitor.id` is already on the list. */
export async function insertVisitorEntry(
  { database, actor }: RequestContext,
  musterId: string,
  visitor: NewMusterVisitor & { id: string },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO muster_entries (
      org_id, muster_id, person_id, source, visitor_name, visitor_company, visitor_phone
    )
    VALUES (
      ${actor.orgId}, ${musterId}, ${visitor.id}, 'visitor', ${visitor.name},
      ${visitor.company || null}, ${visitor.phone || null}
    )
  `);
}

export function selectStoredEntries(context: RequestContext, musterId: string, ids: string[]) {
  return context.database.queryRows<{ personId: string; displayName: string }>(sql`
    SELECT e.person_id, coalesce(e.visitor_name, u.display_name) AS display_name
    FROM muster_entries e LEFT JOIN users u ON u.id = e.user_id
    WHERE e.org_id = ${context.actor.orgId} AND e.muster_id = ${musterId}
      AND e.person_id = ANY (${ids})
    ORDER BY display_name
  `);
}

/** Keeps the latest check-in of each person by capture time. In a tie, `missing` wins. */
export async function updateCheckIns(
  { database, actor }: RequestContext,
  musterId: string,
  checkIn: Pick<NewMusterCheckIn, 'personIds' | 'status'> & CaptureTime,
): Promise<void> {
  const { personIds, status, time, recordedOffline } = checkIn;
  await database.execute(sql`
    UPDATE muster_entries
    SET check_in_status = ${status}, checked_in_at = ${time}, check_in_recorder_id = ${actor.id},
      check_in_recorded_offline = ${recordedOffline}, change_transaction_id = pg_current_xact_id()
    WHERE org_id = ${actor.orgId} AND muster_id = ${musterId} AND person_id = ANY (${personIds}) AND (
      checked_in_at IS NULL OR checked_in_at < ${time}
      OR (checked_in_at = ${time} AND ${status === 'missing'})
    )
  `);
}

export async function isUserId({ database, actor }: RequestContext, id: string): Promise<boolean> {
  const query = sql`SELECT id FROM users WHERE org_id = ${actor.orgId} AND id = ${id}`;
  return (await database.queryOptionalRow(query)) !== undefined;
}
