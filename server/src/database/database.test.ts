import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { pool } from '../../test/test-server.ts';
import { prepareStatements } from './database.ts';

it('reuses one prepared statement for the same text with different values', async () => {
  const result = await pool.runTransaction(async (database) => {
    const doubleValue = (value: number) =>
      prepareStatements(database).queryRow(sql`SELECT ${value}::integer * 2 AS doubled_value`);
    const rows = [await doubleValue(1), await doubleValue(2)];
    const statements = await database.queryRows(sql`
      SELECT generic_plans + custom_plans AS execution_count FROM pg_prepared_statements
      WHERE statement LIKE '%doubled_value'
    `);
    return { rows, statements };
  });

  expect(result).toEqual({
    rows: [{ doubledValue: 2 }, { doubledValue: 4 }],
    statements: [{ executionCount: 2 }],
  });
});
