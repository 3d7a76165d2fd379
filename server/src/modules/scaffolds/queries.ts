import { z } from '@hono/zod-openapi';
import { subDays } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import {
  buildDownloadLimit,
  createPage,
  decodeCursor,
  type DownloadQuery,
  type PageQuery,
} from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import {
  buildPermitActiveCondition,
  buildPermitStatus,
  buildPermitVisibilityCondition,
} from '../permits/visibility.ts';
import type {
  NewScaffold,
  Scaffold,
  ScaffoldDetail,
  ScaffoldFilters,
  ScaffoldOption,
} from './schemas.ts';
import {
  buildScaffoldDueTime,
  buildScaffoldState,
  buildScaffoldVisibilityCondition,
} from './visibility.ts';

const MAX_LISTED_INSPECTION_COUNT = 100;
const DISMANTLED_OPTION_DAYS = 30;

/** Standing scaffolds come before dismantled ones. */
const SORT_KEY = sql`sc.tag_status = 'dismantled', sc.tag, sc.id`;
const SortKeySchema = z.tuple([z.boolean(), NameSchema, IdSchema]);

function getSortKey({ tagStatus, tag, id }: ScaffoldOption) {
  return [tagStatus === 'dismantled', tag, id];
}

function buildCursorFilter(cursor: string | undefined): Sql {
  return buildFilter(
    decodeCursor(cursor, SortKeySchema),
    ([isDismantled, tag, id]) => sql`(${SORT_KEY}) > (${isDismantled}, ${tag}, ${id})`,
  );
}

function buildOptionColumns({ organization, now }: ServiceContext): Sql {
  return sql`
    sc.id, sc.site_id, sc.tag, sc.location, sc.tag_status,
    ${buildScaffoldState(organization, now)} AS state, sc.red_reason, sc.last_inspected_at,
    ${buildScaffoldDueTime(organization)} AS due_at
  `;
}

function buildScaffoldColumns(context: ServiceContext): Sql {
  return sql`
    ${buildOptionColumns(context)}, ${buildSiteReference('sc.site_id')} AS site,
    ${buildUserReference('sc.last_inspector_id')} AS last_inspector, sc.dismantled_at,
    sc.created_at, sc.version
  `;
}

const INSPECTION_LIST = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', si.id, 'result', si.result, 'reason', si.reason, 'photos', si.photo_ids,
    'inspector', ${buildUserReference('si.inspector_id')}, 'inspectedAt', si.inspected_at,
    'recordedOffline', si.recorded_offline, 'receivedAt', si.created_at
  ) ORDER BY si.inspected_at DESC, si.result = 'red' DESC, si.created_at DESC), '[]')
  FROM (
    SELECT * FROM scaffold_inspections WHERE scaffold_id = sc.id
    ORDER BY inspected_at DESC LIMIT ${MAX_LISTED_INSPECTION_COUNT}
  ) si
)`;

function buildPermitList({ actor, now }: RequestContext): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', p.id, 'number', p.number, 'title', p.title, 'status', p.status,
      'suspendedAt', p.suspended_at, 'start', p.starts_at, 'end', p.ends_at
    ) ORDER BY p.starts_at, p.id), '[]')
    FROM permit_scaffolds ps JOIN permits p ON p.id = ps.permit_id
    WHERE ps.scaffold_id = sc.id AND ${buildPermitStatus(now)} IN ('requested', 'approved', 'active')
      AND ${buildPermitVisibilityCondition(actor)}
  )`;
}

export async function selectScaffoldPage(
  context: RequestContext,
  query: ScaffoldFilters & PageQuery,
) {
  const { database, organization, actor, now } = context;
  const rows = await database.queryRows<Scaffold>(sql`
    SELECT ${buildScaffoldColumns(context)} FROM scaffolds sc
    WHERE sc.org_id = ${organization.id} AND ${buildScaffoldVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`sc.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('sc', search))}
      ${buildFilter(query.tagStatus, (tagStatus) => sql`sc.tag_status = ${tagStatus}`)}
      ${buildFilter(query.state, (state) => sql`${buildScaffoldState(organization, now)} = ${state}`)}
      ${buildCursorFilter(query.cursor)}
    ORDER BY ${SORT_KEY} LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, getSortKey);
}

/** Every standing scaffold, and those dismantled recently enough that a user may look for them. */
export async function selectScaffoldOptionPage(
  context: RequestContext,
  query: Pick<ScaffoldFilters, 'siteId'> & DownloadQuery,
) {
  const { database, actor, now } = context;
  const rows = await database.queryRows<ScaffoldOption>(sql`
    SELECT ${buildOptionColumns(context)} FROM scaffolds sc
    WHERE sc.org_id = ${actor.orgId} AND ${buildScaffoldVisibilityCondition(actor)}
      AND (sc.tag_status <> 'dismantled' OR sc.dismantled_at > ${subDays(now, DISMANTLED_OPTION_DAYS)})
      ${buildFilter(query.siteId, (siteId) => sql`sc.site_id = ${siteId}`)}
      ${buildCursorFilter(query.cursor)}
    ORDER BY ${SORT_KEY} ${buildDownloadLimit(query)}
  `);
  return createPage(rows, query.limit ?? Infinity, getSortKey);
}

export function selectScaffold(context: RequestContext, id: string) {
  type Row = Omit<ScaffoldDetail, 'allowedActions'> & { isVisible: boolean };
  const { database, actor, now } = context;
  return database.queryOptionalRow<Row>(sql`
    SELECT ${buildScaffoldColumns(context)}, ${INSPECTION_LIST} AS inspections,
      ${buildPermitList(context)} AS permits,
      (
        SELECT count(*) FROM permit_scaffolds ps JOIN permits p ON p.id = ps.permit_id
        WHERE ps.scaffold_id = sc.id AND ${buildPermitActiveCondition(now)}
      ) AS active_permit_count,
      ${buildAuditEventList('scaffold', 'sc.id')} AS audit_events,
      ${buildScaffoldVisibilityCondition(actor)} AS is_visible
    FROM scaffolds sc WHERE sc.org_id = ${actor.orgId} AND sc.id = ${id}
  `);
}

export function lockScaffold(context: ServiceContext, id: string) {
  return context.database.queryOptionalRow<Scaffold>(sql`
    SELECT ${buildScaffoldColumns(context)} FROM scaffolds sc
    WHERE sc.org_id = ${context.organization.id} AND sc.id = ${id} FOR UPDATE OF sc
  `);
}

export function insertScaffold(context: ServiceContext, scaffold: NewScaffold & { id: string }) {
  const { database, organization, now } = context;
  return database.queryRow<Scaffold>(sql`
    INSERT INTO scaffolds AS sc (id, org_id, site_id, tag, location, created_at)
    VALUES (
      ${scaffold.id}, ${organization.id}, ${scaffold.siteId}, ${scaffold.tag}, ${scaffold.location},
      ${now}
    )
    RETURNING ${buildScaffoldColumns(context)}
  `);
}

export async function updateScaffold(
  { database, organization }: ServiceContext,
  { id, tag, location }: Pick<Scaffold, 'id' | 'tag' | 'location'>,
) {
  await database.execute(sql`
    UPDATE scaffolds SET tag = ${tag}, location = ${location}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${id}
  `);
}

export interface CapturedInspection extends CaptureTime {
  id: string;
  scaffoldId: string;
  result: 'green' | 'red';
  reason: string | null;
  photoIds: string[];
}

export async function insertScaffoldInspection(
  { database, actor, now }: RequestContext,
  inspection: CapturedInspection,
) {
  await database.execute(sql`
    INSERT INTO scaffold_inspections (
      id, org_id, scaffold_id, inspector_id, result, reason, photo_ids, inspected_at,
      recorded_offline, created_at
    )
    VALUES (
      ${inspection.id}, ${actor.orgId}, ${inspection.scaffoldId}, ${actor.id}, ${inspection.result},
      ${inspection.reason}, ${inspection.photoIds}, ${inspection.time},
      ${inspection.recordedOffline}, ${now}
    )
  `);
}

/** Sets the tag unless a later inspection has, with red winning a tie. Returns whether it did. */
export async function updateScaffoldTagStatus(
  { database, actor }: RequestContext,
  { scaffoldId, result, reason, time }: CapturedInspection,
): Promise<boolean> {
  const isRed = result === 'red';
  const rowCount = await database.execute(sql`
    UPDATE scaffolds
    SET tag_status = ${result}, last_inspected_at = ${time}, last_inspector_id = ${actor.id},
      red_reason = ${isRed ? reason : null}
    WHERE org_id = ${actor.orgId} AND id = ${scaffoldId} AND tag_status <> 'dismantled' AND (
      last_inspected_at IS NULL OR last_inspected_at < ${time}
      OR (last_inspected_at = ${time} AND ${isRed})
    )
  `);
  return rowCount > 0;
}

export async function updateScaffoldDismantled(
  { database, organization, now }: ServiceContext,
  id: string,
) {
  await database.execute(sql`
    UPDATE scaffolds SET tag_status = 'dismantled', dismantled_at = ${now}, red_reason = NULL
    WHERE org_id = ${organization.id} AND id = ${id} AND tag_status <> 'dismantled'
  `);
}
