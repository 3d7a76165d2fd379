import type { RequestContext } from '../../context.ts';
import { createCsvResponse, formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import type {
  AttendanceDay,
  AttendanceDayStatus,
  TeamDayFilter,
  TeamMemberDay,
  TimesheetQuery,
} from './day-schemas.ts';
import { getMonthRange, listAttendanceDays } from './history-service.ts';
import { selectTeamMemberPage } from './team-queries.ts';
import { resolveTeam } from './team-service.ts';

const MAX_DAYS_PER_MONTH = 31;

type Column = CsvColumn<TeamMemberDay>;

/** A day whose status has no wording here is left out of the timesheet. */
const STATUS_TEXT: Partial<Record<AttendanceDayStatus, Record<Language, string>>> = {
  present: { en: 'Present', es: 'Presente' },
  regularized: { en: 'Regularized', es: 'Regularizado' },
  leave: { en: 'Leave', es: 'Permiso' },
  off: { en: 'Off', es: 'Descanso' },
  absent: { en: 'Absent', es: 'Ausente' },
};

const YES_TEXT = { en: 'Yes', es: 'Sí' };

function joinDistinct(values: (string | undefined)[]): string {
  return [...new Set(values.filter((value) => value !== undefined))].join('; ');
}

function createFlagColumn(
  heading: Column['heading'],
  isSet: (day: TeamMemberDay) => boolean,
): Column {
  return { heading, getValue: (day, { actor }) => (isSet(day) ? YES_TEXT[actor.language] : null) };
}

const COLUMNS: Column[] = [
  { heading: { en: 'Name', es: 'Nombre' }, getValue: (day) => day.user.displayName },
  { heading: { en: 'Username', es: 'Usuario' }, getValue: (day) => day.user.username },
  {
    heading: { en: 'Contractor', es: 'Contratista' },
    getValue: (day) => day.user.contractorCompany,
  },
  { heading: { en: 'Trade', es: 'Oficio' }, getValue: (day) => day.user.trade },
  { heading: { en: 'Date', es: 'Fecha' }, getValue: (day) => day.date },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (day, { actor }) => STATUS_TEXT[day.status]?.[actor.language] ?? null,
  },
  {
    heading: { en: 'Site', es: 'Centro' },
    getValue: (day) => joinDistinct(day.records.map((record) => record.site.name)),
  },
  {
    heading: { en: 'Shift', es: 'Turno' },
    getValue: (day) =>
      joinDistinct(day.records.map((record) => record.shift)) ||
      (day.rosteredShift === 'off' ? null : day.rosteredShift),
  },
  {
    heading: { en: 'First clock-in', es: 'Primera entrada' },
    getValue: (day, context) => formatCsvTime(day.records[0]?.clockIn, context),
  },
  {
    heading: { en: 'Last clock-out', es: 'Última salida' },
    getValue: (day, context) => formatCsvTime(day.records.at(-1)?.clockOut, context),
  },
  {
    heading: { en: 'Hours', es: 'Horas' },
    getValue: (day) => Number((day.workedMinutes / 60).toFixed(2)),
  },
  { heading: { en: 'Minutes late', es: 'Minutos de retraso' }, getValue: (day) => day.lateMinutes },
  {
    heading: { en: 'Leave type', es: 'Tipo de permiso' },
    getValue: (day) => day.leave?.typeName ?? null,
  },
  createFlagColumn({ en: 'Half day', es: 'Medio día' }, (day) => day.leave?.halfDay === true),
  createFlagColumn(
    { en: 'Worked during leave', es: 'Trabajó durante el permiso' },
    (day) => day.hasLeaveClash,
  ),
  createFlagColumn(
    { en: 'Missed clock-out', es: 'Salida sin fichar' },
    (day) => day.hasMissedClockOut,
  ),
  createFlagColumn(
    { en: 'Location flagged', es: 'Ubicación con aviso' },
    (day) => day.hasFlaggedPosition,
  ),
  createFlagColumn(
    { en: 'Recorded offline', es: 'Registrado sin conexión' },
    (day) => day.recordedOffline,
  ),
  {
    heading: { en: 'Clocked by', es: 'Fichado por' },
    getValue: (day) =>
      joinDistinct(
        day.records
          .flatMap((record) => [record.inEvidence, record.outEvidence])
          .map((evidence) => evidence?.recordedBy?.displayName),
      ),
  },
];

/** The filters of the team day, for days that are already loaded. */
const FILTER_PREDICATES: Record<TeamDayFilter, (day: AttendanceDay) => boolean> = {
  all: () => true,
  present: (day) => day.status === 'present' || day.status === 'regularized',
  clockedIn: (day) => day.isClockedIn,
  notClockedIn: (day) => !day.isClockedIn,
  late: (day) => day.lateMinutes > 0,
  absent: (day) => day.status === 'absent',
  leave: (day) => day.status === 'leave',
  offsite: (day) => day.hasFlaggedPosition,
  recordedOffline: (day) => day.recordedOffline,
  missedClockOut: (day) => day.hasMissedClockOut,
  leaveClash: (day) => day.hasLeaveClash,
};

function isDayExported(day: AttendanceDay, { shift, filter = 'all' }: TimesheetQuery): boolean {
  const dayShifts = [day.rosteredShift, ...day.records.map((record) => record.shift)];
  return (
    day.status in STATUS_TEXT &&
    (shift === undefined || dayShifts.includes(shift)) &&
    FILTER_PREDICATES[filter](day)
  );
}

/** One row for each user and matching day of the month, without positions. */
export async function exportTimesheet(context: RequestContext, query: TimesheetQuery) {
  const range = getMonthRange(query.month);
  const selection = { ...(await resolveTeam(context, query)), ...range };
  return createCsvResponse(context, COLUMNS, async ({ cursor, limit }) => {
    const userLimit = Math.ceil(limit / MAX_DAYS_PER_MONTH);
    const page = await selectTeamMemberPage(context, selection, { cursor, limit: userLimit });
    const userIds = page.items.map(({ user }) => user.id);
    const days = await listAttendanceDays(context, { userIds, ...range });
    const items = page.items.flatMap(({ user }) =>
      days
        .filter((day) => day.userId === user.id && isDayExported(day, query))
        .map((day) => ({ ...day, user })),
    );
    return { items, nextCursor: page.nextCursor };
  });
}
