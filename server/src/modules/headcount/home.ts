import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { IdSchema } from '../../http/schemas.ts';
import { buildCurrentRecordCondition } from '../attendance/visibility.ts';

export const HeadcountHomeSummarySchema = z
  .object({
    onSiteCount: z.int(),
    sites: z.array(
      z.object({ siteId: IdSchema, onSiteCount: z.int() }).openapi('HeadcountHomeSite'),
    ),
  })
  .openapi('HeadcountHomeSummary');
type HeadcountHomeSummary = z.infer<typeof HeadcountHomeSummarySchema>;

export async function getHeadcountHomeSummary(
  context: RequestContext,
): Promise<HeadcountHomeSummary> {
  const { database, organization, actor, now } = context;
  const sites = await database.queryRows<HeadcountHomeSummary['sites'][number]>(sql`
    SELECT s.id AS site_id, count(a.id) AS on_site_count
    FROM sites s LEFT JOIN attendance_records a
      ON a.site_id = s.id AND ${buildCurrentRecordCondition(organization, now)}
    WHERE s.org_id = ${organization.id}
      AND s.id = ANY (${listPermittedSiteIds(actor, 'headcount.read')})
    GROUP BY s.id ORDER BY s.name
  `);
  return { onSiteCount: sites.reduce((sum, site) => sum + site.onSiteCount, 0), sites };
}
