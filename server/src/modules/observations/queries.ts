import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { DateSchema, IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildSourceTaskList } from '../tasks/source-tasks.ts';
import { buildPhotoIdList } from '../uploads/record-photos.ts';
import type {
  NewObservation,
  Observation,
  ObservationFilter,
  ObservationListQuery,
  ObservationMap,
  ObservationSummary,
} from './schemas.ts';
import { buildObservationVisibilityCondition } from './visibility.ts';

const MAX_MAP_PIN_COUNT = 300;

/** Stands for the missing time of an anonymous observation. It matches 'epoch' in the indexes. */
const EPOCH = new Date(0).toISOString();
const SORT_TIME = sql`coalesce(ob.observed_at, 'epoch')`;
const SortKeySchema = z.tuple([DateSchema, TimestampSchema, IdSchema]);

const SUMMARY_COLUMNS = sql`
  ob.id, ob.kind, ob.category, ob.note, ob.lat, ob.lng, ob.anonymous, ob.observed_on, ob.observed_at,
  ${buildSiteReference('ob.site_id')} AS site,
  ${buildUserReference('ob.reporter_id')} AS reporter,
  ${buildPhotoIdList('observation', 'ob.id')} AS photos,
  (SELECT count(*) FROM tasks WHERE source = 'observation' AND source_id = ob.id) AS task_count,
  (SELECT count(*) FROM tasks WHERE source = 'observation' AND source_id = ob.id AND stage = 'active') AS open_task_count
`;

export async function selectObservationPage(
  { database, actor }: RequestContext,
  query: ObservationListQuery,
): Promise<Page<ObservationSummary>> {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const hasAction = sql`EXISTS (SELECT FROM tasks WHERE source = 'observation' AND source_id = ob.id)`;
  const isMine = sql`(NOT ob.anonymous AND ob.reporter_id = ${actor.id})`;
  const rows = await database.queryRows<ObservationSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM observations ob
    WHERE ob.org_id = ${actor.orgId} AND ${buildObservationVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`ob.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('ob', search))}
      ${buildFilter(query.from, (from) => sql`ob.observed_on >= ${from}`)}
      ${buildFilter(query.to, (to) => sql`ob.observed_on <= ${to}`)}
      ${buildFilter(query.kind, (kind) => sql`ob.kind = ${kind}`)}
      ${buildFilter(query.category, (category) => sql`ob.category = ${category}`)}
      ${buildFilter(query.hasAction, (value) => (value ? hasAction : sql`NOT ${hasAction}`))}
      ${buildFilter(query.mine, (value) => sql`${isMine} = ${value}`)}
      ${buildFilter(
        sortKey,
        ([date, time, id]) =>
          sql`(ob.observed_on, ${SORT_TIME}, ob.id) < (${date}, ${new Date(time)}, ${id})`,
      )}
    ORDER BY ob.observed_on DESC, ${SORT_TIME} DESC, ob.id DESC
    LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row.observedOn, row.observedAt ?? EPOCH, row.id]);
}

export async function selectObservationMap(
  context: RequestContext,
  filter: ObservationFilter,
): Promise<ObservationMap> {
  const page = await selectObservationPage(context, { ...filter, limit: MAX_MAP_PIN_COUNT });
  return { items: page.items, isTruncated: page.nextCursor !== null };
}

export function selectObservation({ database, actor, today }: RequestContext, id: string) {
  return database.queryOptionalRow<
    Omit<Observation, 'allowedActions'> & { isVisible: boolean }
  >(sql`
    SELECT ${SUMMARY_COLUMNS}, ob.received_at,
      ${buildSourceTaskList('observation', 'ob.id', today)} AS tasks,
      ${buildAuditEventList('observation', 'ob.id')} AS audit_events,
      ${buildObservationVisibilityCondition(actor)} AS is_visible
    FROM observations ob WHERE ob.org_id = ${actor.orgId} AND ob.id = ${id}
  `);
}

type ObservationRecord = NewObservation & {
  id: string;
  /** Null for an anonymous observation. */
  reporterId: string | null;
  observedOn: string;
  observedAt: Date | null;
  receivedAt: Date | null;
};

export function insertObservation(
  { database, organization }: RequestContext,
  observation: ObservationRecord,
) {
  const { id, siteId, kind, category, lat, lng, note, reporterId } = observation;
  return database.queryRow<{ siteName: string }>(sql`
    INSERT INTO observations (
      id, org_id, site_id, kind, category, lat, lng, note, anonymous, reporter_id,
      observed_on, observed_at, received_at
    ) VALUES (
      ${id}, ${organization.id}, ${siteId}, ${kind}, ${category}, ${lat}, ${lng}, ${note},
      ${reporterId === null}, ${reporterId},
      ${observation.observedOn}, ${observation.observedAt}, ${observation.receivedAt}
    )
    RETURNING (SELECT name FROM sites WHERE sites.id = site_id) AS site_name
  `);
}
