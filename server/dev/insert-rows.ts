import sql, { raw } from 'sql-template-tag';
import type { Database } from '../src/database/database.ts';

/** Inserts `rows` in one statement. Their keys are column names, and every row has the same keys. */
export async function insertRows(database: Database, tableName: string, rows: object[]) {
  const [firstRow] = rows;
  if (!firstRow) return;
  const table = raw(tableName);
  const columns = raw(Object.keys(firstRow).join(', '));
  await database.execute(sql`
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})
  `);
}
