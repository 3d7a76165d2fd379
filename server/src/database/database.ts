import { createHash } from 'node:crypto';
import pg from 'pg';
import { Sql } from 'sql-template-tag';

/** Runs SQL. Top-level column names are returned in camelCase. */
export interface Database {
  queryRows<Row>(query: Sql): Promise<Row[]>;
  queryOptionalRow<Row>(query: Sql): Promise<Row | undefined>;
  /** Throws when `query` returns no row. */
  queryRow<Row>(query: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(query: Sql): Promise<number>;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z0-9])/g, (_match, letter: string) => letter.toUpperCase());
}

class PreparedSql extends Sql {}

/**
 * Returns a view of `database` whose statements each connection parses and plans once. It suits a
 * frequent path with a small, fixed set of statement texts, because a connection keeps them all.
 * It does not suit a filtered list, where the best plan depends on the values.
 */
export function prepareStatements(database: Database): Database {
  const markPrepared = ({ strings, values }: Sql) => new PreparedSql(strings, values);
  return {
    queryRows: (query) => database.queryRows(markPrepared(query)),
    queryOptionalRow: (query) => database.queryOptionalRow(markPrepared(query)),
    queryRow: (query) => database.queryRow(markPrepared(query)),
    execute: (query) => database.execute(markPrepared(query)),
  };
}

export function createDatabase(connection: pg.Pool | pg.PoolClient): Database {
  function runQuery(query: Sql) {
    const { text, values } = query;
    const name =
      query instanceof PreparedSql
        ? createHash('sha256').update(text).digest('base64url')
        : undefined;
    return connection.query({ name, text, values, rowMode: 'array' });
  }

  async function queryRows<Row>(query: Sql): Promise<Row[]> {
    const result = await runQuery(query);
    const keys = result.fields.map((field) => convertToCamelCase(field.name));
    return result.rows.map((values) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = values[index]));
      return row as Row;
    });
  }

  return {
    queryRows,
    queryOptionalRow: async <Row>(query: Sql) => (await queryRows<Row>(query))[0],
    async queryRow<Row>(query: Sql) {
      const [row] = await queryRows<Row>(query);
      if (row === undefined) throw new Error(`Expected a row from query: ${query.text}`);
      return row;
    },
    execute: async (query) => (await runQuery(query)).rowCount ?? 0,
  };
}

/** Awaits `operation`, replacing a violation of a constraint named in `errors` with that error. */
export async function mapConstraintErrors<Result>(
  operation: Promise<Result>,
  errors: Record<string, () => Error>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const createError = error instanceof pg.DatabaseError && errors[error.constraint ?? ''];
    throw createError ? createError() : error;
  }
}
