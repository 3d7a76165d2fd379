import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildSiteReference } from '../../database/fragments.ts';
import { MusterSummarySchema } from './schemas.ts';
import { buildMusterVisibilityCondition } from './visibility.ts';
import { ENTRY_REPORT_STATUS } from './roll-call-queries.ts';

const RunningMusterSchema = MusterSummarySchema.pick({
  id: true,
  number: true,
  kind: true,
  site: true,
  instructions: true,
  startedAt: true,
})
  .extend({
    hasReported: z.boolean().openapi({ description: 'The caller reported safe or was confirmed' }),
  })
  .openapi('RunningMuster');

export const MusterHomeSummarySchema = z
  .object({ running: z.array(RunningMusterSchema) })
  .openapi('MusterHomeSummary');
type MusterHomeSummary = z.infer<typeof MusterHomeSummarySchema>;

export async function getMusterHomeSummary(context: RequestContext): Promise<MusterHomeSummary> {
  const { database, actor } = context;
  const running = await database.queryRows<z.infer<typeof RunningMusterSchema>>(sql`
    SELECT m.id, m.number, m.kind, ${buildSiteReference('m.site_id')} AS site, m.instructions,
      m.started_at, EXISTS (
        SELECT FROM muster_entries e WHERE e.muster_id = m.id AND e.person_id = ${actor.id}
          AND ${ENTRY_REPORT_STATUS} <> 'missing'
      ) AS has_reported
    FROM musters m
    WHERE m.org_id = ${actor.orgId} AND m.ended_at IS NULL
      AND ${buildMusterVisibilityCondition(actor)}
    ORDER BY m.started_at DESC
  `);
  return { running };
}
