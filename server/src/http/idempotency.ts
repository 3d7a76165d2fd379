import { createHash, createHmac } from 'node:crypto';
import sql from 'sql-template-tag';
import type { RequestContext } from '../context.ts';
import { ConflictError } from '../errors/api-error.ts';

/**
 * Runs `operation` once for `key`, inside the transaction of `context`, and replays its result for
 * a repeat. A concurrent repeat waits on the primary key until the first transaction ends.
 */
export async function runIdempotently(
  { database, actor, today }: RequestContext,
  { key, request }: { key: string; request: unknown },
  operation: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = createHash('sha256').update(`${actor.id}:${key}`).digest();
  const requestHash = createHmac('sha256', key).update(JSON.stringify(request)).digest();

  const insertedRowCount = await database.execute(sql`
    INSERT INTO idempotency_records (key_hash, org_id, request_hash, created_on)
    VALUES (${keyHash}, ${actor.orgId}, ${requestHash}, ${today})
    ON CONFLICT DO NOTHING
  `);
  if (insertedRowCount === 0) {
    const record = await database.queryRow<{ requestHash: Buffer; responseBody: unknown }>(sql`
      SELECT request_hash, response_body FROM idempotency_records WHERE key_hash = ${keyHash}
    `);
    if (!record.requestHash.equals(requestHash)) {
      throw new ConflictError(
        'IDEMPOTENCY_KEY_REUSED',
        `Idempotency-Key (${key}) was already used with a different request`,
      );
    }
    return record.responseBody;
  }

  const responseBody = await operation();
  await database.execute(sql`
    UPDATE idempotency_records SET response_body = ${JSON.stringify(responseBody)}
    WHERE key_hash = ${keyHash}
  `);
  return responseBody;
}
