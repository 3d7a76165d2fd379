import sql, { empty, raw, type Sql } from 'sql-template-tag';

/** `AND <condition>` when the filter `value` was given, otherwise nothing. */
export function buildFilter<Value>(
  value: Value | undefined,
  buildCondition: (value: Value) => Sql,
): Sql {
  return value === undefined ? empty : sql`AND (${buildCondition(value)})`;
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
