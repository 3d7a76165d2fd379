import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { IdSchema } from '../../http/schemas.ts';
import { buildAwaitingSignatureCondition } from './summary-queries.ts';

const HOME_ROW_COUNT = 3;

const JhaHomeItemSchema = z
  .object({ id: IdSchema, number: z.string(), job: z.string() })
  .openapi('JhaHomeItem');

export const JhaHomeSummarySchema = z
  .object({ awaitingSignatureCount: z.int(), awaitingSignature: z.array(JhaHomeItemSchema) })
  .openapi('JhaHomeSummary');
type JhaHomeSummary = z.infer<typeof JhaHomeSummarySchema>;

/** The JHAs that wait for the caller's signature, newest first. */
export function getJhaHomeSummary({ database, actor }: RequestContext): Promise<JhaHomeSummary> {
  return database.queryRow<JhaHomeSummary>(sql`
    WITH unsigned AS (
      SELECT j.id, j.number, j.job, row_number() OVER (ORDER BY j.created_at DESC, j.id DESC) AS rank
      FROM jhas j WHERE j.org_id = ${actor.orgId} AND ${buildAwaitingSignatureCondition(actor)}
    )
    SELECT count(*) AS awaiting_signature_count,
      coalesce(
        json_agg(json_build_object('id', id, 'number', number, 'job', job) ORDER BY rank)
          FILTER (WHERE rank <= ${HOME_ROW_COUNT}),
        '[]'
      ) AS awaiting_signature
    FROM unsigned
  `);
}
