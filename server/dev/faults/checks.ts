import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../src/database/database.ts';

const PERMIT_WARNINGS = sql`
  SELECT p.title FROM permits p
  JOIN notifications n ON n.record_id = p.id AND n.user_id = p.requester_id
  WHERE n.deduplication_key LIKE 'permitEnd:%'
`;

/** Each query must return the label of each round exactly once. */
const LABEL_QUERIES: Record<string, Sql> = {
  'closed attendance records': sql`
    SELECT in_evidence ->> 'reason' FROM attendance_records WHERE clock_out IS NOT NULL
  `,
  tasks: sql`SELECT title FROM tasks`,
  'task comments': sql`
    SELECT comment FROM audit_events WHERE record_type = 'task' AND comment IS NOT NULL
  `,
  'assignment notifications': sql`
    SELECT t.title FROM tasks t
    JOIN notifications n ON n.record_id = t.id AND n.user_id = t.assignee_id
    WHERE n.created_at = t.created_at
  `,
  observations: sql`SELECT note FROM observations WHERE NOT anonymous`,
  'anonymous observations': sql`SELECT note FROM observations WHERE anonymous`,
  'active permits': sql`SELECT title FROM permits WHERE status = 'active'`,
  'leave adjustments': sql`SELECT reason FROM leave_balance_entries`,
  "job's permit warnings": PERMIT_WARNINGS,
};

export function compareValues(expectedValues: string[], actualValues: string[]) {
  const distinctValues = new Set(actualValues);
  return {
    expected: expectedValues.length,
    lost: expectedValues.filter((value) => !distinctValues.has(value)).length,
    doubled: actualValues.length - distinctValues.size,
  };
}

async function selectValues(database: Database, query: Sql): Promise<string[]> {
  const rows = await database.queryRows<{ value: string }>(sql`
    SELECT value::text FROM (${query}) result (value)
  `);
  return rows.map((row) => row.value);
}

export async function compareStoredWrites(database: Database, labels: string[]) {
  const results: Record<string, ReturnType<typeof compareValues>> = {};
  for (const [name, query] of Object.entries(LABEL_QUERIES)) {
    results[name] = compareValues(labels, await selectValues(database, query));
  }
  return results;
}

export function selectPushedNotificationIds(database: Database): Promise<string[]> {
  return selectValues(
    database,
    sql`SELECT id FROM notifications WHERE user_id IN (SELECT user_id FROM push_tokens)`,
  );
}

/** True once every permit has its warning and the push job has nothing left to send. */
export async function areJobsFinished(database: Database, roundCount: number): Promise<boolean> {
  const warnings = await selectValues(database, PERMIT_WARNINGS);
  const unpushedRow = await database.queryOptionalRow(sql`
    SELECT id FROM notifications WHERE pushed_at IS NULL LIMIT 1
  `);
  return warnings.length >= roundCount && !unpushedRow;
}
