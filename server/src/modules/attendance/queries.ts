import { subDays } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildSiteReference } from '../../database/fragments.ts';
import { addDaysToDate, getLocalDate } from '../../time/dates.ts';
import type { DatedShift } from '../roster/shifts.ts';
import type { Site } from '../sites/schemas.ts';
import { getOldestRegularizationDate } from './regularization-window.ts';
import type { AttendanceRecord, ClockEvidence } from './schemas.ts';
import { buildMissedClockOutCondition, buildWithinOpenPeriodCondition } from './visibility.ts';

/** The columns of an `AttendanceRecord`, for the row aliased `a`. */
export function buildRecordColumns({ organization, now }: ServiceContext): Sql {
  return sql`
    a.id, a.user_id, a.site_id, ${buildSiteReference('a.site_id')} AS site, a.work_date AS date,
    a.shift, a.status, a.clock_in, a.clock_out, a.in_evidence, a.out_evidence,
    ${buildMissedClockOutCondition(organization, now)} AS missed_clock_out,
    a.in_evidence #> '{position,lat}' AS in_lat, a.in_evidence #> '{position,lng}' AS in_lng,
    a.in_evidence ->> 'reason' AS offsite_reason
  `;
}

/** The working shifts of `userId` from the day before `date` to the day after, as JSON. */
function buildRosteredShiftList(userId: string, date: string): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object('date', work_date, 'shift', shift)), '[]')
    FROM roster_entries
    WHERE user_id = ${userId} AND shift <> 'off'
      AND work_date BETWEEN ${addDaysToDate(date, -1)} AND ${addDaysToDate(date, 1)}
  )`;
}

export interface ClockState {
  site: Site & { disabled: boolean };
  rosteredShifts: DatedShift[];
  /** The latest record that starts at or before the event. */
  previousRecord: {
    id: string;
    isClosed: boolean;
    isInOpenIndex: boolean;
    isWithinOpenPeriod: boolean;
    startsAtEventTime: boolean;
  } | null;
  /**
   * The record in the open-record index, unless it starts after the event. It differs from
   * `previousRecord` when a later day has been regularized.
   */
  earlierOpenRecordId: string | null;
  /** The first record that starts after the event, which a delayed event can have. */
  nextRecord: { isClosed: boolean; isInOpenIndex: boolean; clockIn: string } | null;
}

/**
 * Locks the user and reads what a clock event at `time` depends on. If it waits for the lock, the
 * records that it returns can be stale; the table's constraints then reject the write.
 */
export function lockClockState(
  { database, organization }: ServiceContext,
  { userId, siteId, time }: { userId: string; siteId: string; time: Date },
) {
  const isInOpenIndex = sql`a.clock_out IS NULL AND NOT a.missed_clock_out`;
  return database.queryRow<ClockState>(sql`
    SELECT
      json_build_object(
        'id', s.id, 'name', s.name, 'lat', s.lat, 'lng', s.lng, 'radiusM', s.radius_m,
        'disabled', s.disabled
      ) AS site,
      ${buildRosteredShiftList(userId, getLocalDate(time, organization.timezone))} AS rostered_shifts,
      (
        SELECT json_build_object(
          'id', a.id, 'isClosed', a.clock_out IS NOT NULL, 'isInOpenIndex', ${isInOpenIndex},
          'isWithinOpenPeriod', ${buildWithinOpenPeriodCondition(organization, time)},
          'startsAtEventTime', a.clock_in = ${time}
        )
        FROM attendance_records a WHERE a.user_id = u.id AND a.clock_in <= ${time}
        ORDER BY a.clock_in DESC LIMIT 1
      ) AS previous_record,
      (
        SELECT a.id FROM attendance_records a
        WHERE a.user_id = u.id AND ${isInOpenIndex} AND a.clock_in <= ${time}
      ) AS earlier_open_record_id,
      (
        SELECT json_build_object(
          'isClosed', a.clock_out IS NOT NULL, 'isInOpenIndex', ${isInOpenIndex},
          'clockIn', a.clock_in
        )
        FROM attendance_records a WHERE a.user_id = u.id AND a.clock_in > ${time}
        ORDER BY a.clock_in LIMIT 1
      ) AS next_record
    FROM users u JOIN sites s ON s.org_id = u.org_id
    WHERE u.org_id = ${organization.id} AND u.id = ${userId} AND s.id = ${siteId}
    FOR NO KEY UPDATE OF u
  `);
}

interface NewAttendanceRecord extends DatedShift {
  userId: string;
  siteId: string;
  clockIn: Date;
  missedClockOut: boolean;
  evidence: ClockEvidence;
}

export function insertAttendanceRecord(context: ServiceContext, record: NewAttendanceRecord) {
  return context.database.queryRow<AttendanceRecord>(sql`
    INSERT INTO attendance_records AS a (
      org_id, user_id, site_id, work_date, shift, clock_in, missed_clock_out, in_evidence
    )
    VALUES (
      ${context.organization.id}, ${record.userId}, ${record.siteId}, ${record.date},
      ${record.shift}, ${record.clockIn}, ${record.missedClockOut}, ${record.evidence}
    )
    RETURNING ${buildRecordColumns(context)}
  `);
}

export async function updateMissedClockOut({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`
    UPDATE attendance_records SET missed_clock_out = true
    WHERE org_id = ${organization.id} AND id = ${id} AND clock_out IS NULL
  `);
}

export function updateClockOut(
  context: ServiceContext,
  { id, clockOut, evidence }: { id: string; clockOut: Date; evidence: ClockEvidence },
) {
  return context.database.queryOptionalRow<AttendanceRecord>(sql`
    UPDATE attendance_records a
    SET clock_out = ${clockOut}, out_evidence = ${evidence}, missed_clock_out = false
    WHERE org_id = ${context.organization.id} AND id = ${id} AND clock_out IS NULL
    RETURNING ${buildRecordColumns(context)}
  `);
}

export function selectOwnLatestRecord(context: RequestContext) {
  const { database, actor, now } = context;
  return database.queryOptionalRow<AttendanceRecord>(sql`
    SELECT ${buildRecordColumns(context)} FROM attendance_records a
    WHERE a.org_id = ${actor.orgId} AND a.user_id = ${actor.id} AND a.clock_in > ${subDays(now, 30)}
    ORDER BY a.clock_in DESC LIMIT 1
  `);
}

export async function selectRosteredShifts(
  { database }: ServiceContext,
  userId: string,
  date: string,
) {
  const row = await database.queryRow<{ rosteredShifts: DatedShift[] }>(sql`
    SELECT ${buildRosteredShiftList(userId, date)} AS rostered_shifts
  `);
  return row.rosteredShifts;
}

/** The latest day with a missed clock-out that the actor can regularize and has not asked to. */
export async function selectOwnMissedClockOutDate(context: RequestContext) {
  const { database, organization, actor, now, today } = context;
  const row = await database.queryRow<{ date: string | null }>(sql`
    SELECT max(a.work_date) AS date FROM attendance_records a
    WHERE a.org_id = ${actor.orgId} AND a.user_id = ${actor.id}
      AND a.work_date >= ${getOldestRegularizationDate(today)}
      AND ${buildMissedClockOutCondition(organization, now)}
      AND NOT EXISTS (
        SELECT FROM regularization_requests rr
        WHERE rr.user_id = a.user_id AND rr.work_date = a.work_date AND rr.status = 'pending'
      )
  `);
  return row.date;
}
