import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { addDaysToDate, getInstant } from '../time/dates.ts';

/** `AND <condition>` when the filter `value` was given, otherwise nothing. */
export function buildFilter<Value>(
  value: Value | undefined,
  buildCondition: (value: Value) => Sql,
): Sql {
  return value === undefined ? empty : sql`AND (${buildCondition(value)})`;
}

/** Limits the timestamp `column` to the inclusive dates `from` and `to` in `timezone`. */
export function buildLocalDateFilter(
  column: string,
  { from, to }: { from?: string; to?: string },
  timezone: string,
): Sql {
  const timestamp = raw(column);
  const getDayStart = (date: string) => getInstant(date, '00:00', timezone);
  return sql`
    ${buildFilter(from, (date) => sql`${timestamp} >= ${getDayStart(date)}`)}
    ${buildFilter(to, (date) => sql`${timestamp} < ${getDayStart(addDaysToDate(date, 1))}`)}
  `;
}

/** A `{ id, displayName }` JSON object for the user id in `column`, or NULL. */
export function buildUserReference(column: string): Sql {
  return sql`(
    SELECT json_build_object('id', referenced.id, 'displayName', referenced.display_name)
    FROM users referenced WHERE referenced.id = ${raw(column)}
  )`;
}

/** A `{ id, name }` JSON object for the site id in `column`. */
export function buildSiteReference(column: string): Sql {
  return sql`(
    SELECT json_build_object('id', referenced.id, 'name', referenced.name)
    FROM sites referenced WHERE referenced.id = ${raw(column)}
  )`;
}

/**
 * `date`, hidden from the planner. It expects no rows on a literal date that is later than its
 * statistics, and would then join the rows of that day in a quadratic nested loop.
 */
export function buildOpaqueDate(date: string): Sql {
  return sql`(SELECT ${date}::date)`;
}
