import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildSourceTaskList } from '../tasks/source-tasks.ts';
import type {
  Inspection,
  InspectionAnswer,
  InspectionDetail,
  InspectionFilters,
  InspectionResult,
  NewInspection,
} from './schemas.ts';
import {
  buildInspectionReviewableCondition,
  buildInspectionVisibilityCondition,
  INSPECTION_COMPLIANCE_PERCENT,
} from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

const INSPECTION_COLUMNS = sql`
  ins.id, ins.number, ${buildSiteReference('ins.site_id')} AS site, ins.template_id,
  ins.template_name, ins.location, ins.status,
  ${buildUserReference('ins.inspector_id')} AS inspector,
  ${buildUserReference('ins.reviewer_id')} AS reviewer,
  ins.pass_count, ins.fail_count, ins.na_count,
  ${INSPECTION_COMPLIANCE_PERCENT} AS compliance_percent, ins.submitted_at
`;

function countResults(answers: InspectionAnswer[], result: InspectionResult): number {
  return answers.filter((answer) => answer.result === result).length;
}

export async function selectInspectionPage(
  { database, organization, actor }: RequestContext,
  query: InspectionFilters & PageQuery,
) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const isReviewable = buildInspectionReviewableCondition(actor);
  const rows = await database.queryRows<Inspection>(sql`
    SELECT ${INSPECTION_COLUMNS} FROM inspections ins
    WHERE ins.org_id = ${organization.id} AND ${buildInspectionVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`ins.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('ins', search, 'INS'))}
      ${buildFilter(query.status, (status) => sql`ins.status = ${status}`)}
      ${buildFilter(query.templateId, (templateId) => sql`ins.template_id = ${templateId}`)}
      ${buildFilter(query.inspectorId, (userId) => sql`ins.inspector_id = ${userId}`)}
      ${buildFilter(query.hasFails, (value) => sql`(ins.fail_count > 0) = ${value}`)}
      ${buildFilter(query.reviewable, (value) => sql`${isReviewable} = ${value}`)}
      ${buildLocalDateFilter('ins.submitted_at', query, organization.timezone)}
      ${buildFilter(sortKey, ([time, id]) => sql`(ins.submitted_at, ins.id) < (${new Date(time)}, ${id})`)}
    ORDER BY ins.submitted_at DESC, ins.id DESC LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row.submittedAt, row.id]);
}

export function selectInspection({ database, actor, today }: RequestContext, id: string) {
  type Row = Omit<InspectionDetail, 'allowedActions'> & { isVisible: boolean };
  return database.queryOptionalRow<Row>(sql`
    SELECT ${INSPECTION_COLUMNS}, ins.items, ins.answers, ins.recorded_offline,
      ins.created_at AS received_at, ins.review_comment, ins.reviewed_at,
      EXISTS (
        SELECT FROM users u JOIN user_sites us ON us.user_id = u.id
        WHERE u.org_id = ins.org_id AND us.site_id = ins.site_id AND u.id <> ins.inspector_id
          AND ${buildHasPermissionCondition('u', actor.orgId, 'inspections.review')}
      ) AS has_reviewer,
      ${buildSourceTaskList('inspection', 'ins.id', today)} AS tasks,
      ${buildAuditEventList('inspection', 'ins.id')} AS audit_events,
      ${buildInspectionVisibilityCondition(actor)} AS is_visible
    FROM inspections ins WHERE ins.org_id = ${actor.orgId} AND ins.id = ${id}
  `);
}

export async function lockInspection({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`
    SELECT FROM inspections WHERE org_id = ${organization.id} AND id = ${id} FOR UPDATE
  `);
}

interface InspectionHeader extends Omit<NewInspection, 'answers'> {
  id: string;
  number: string;
  templateName: string;
  captureTime: CaptureTime;
}

/** Inserts an inspection without answers. `updateInspectionAnswers` completes it. */
export async function insertInspection(
  { database, actor, now }: RequestContext,
  { captureTime, ...inspection }: InspectionHeader,
) {
  await database.execute(sql`
    INSERT INTO inspections (
      id, org_id, site_id, number, template_id, template_name, location, items, inspector_id,
      status, pass_count, fail_count, submitted_at, recorded_offline, created_at
    )
    VALUES (
      ${inspection.id}, ${actor.orgId}, ${inspection.siteId}, ${inspection.number},
      ${inspection.templateId}, ${inspection.templateName}, ${inspection.location || null},
      ${JSON.stringify(inspection.items)}, ${actor.id}, 'in_review', 0, 0, ${captureTime.time},
      ${captureTime.recordedOffline}, ${now}
    )
  `);
}

/** Stores `answers` and their counts, and puts the inspection in review. */
export async function updateInspectionAnswers(
  { database, organization }: ServiceContext,
  id: string,
  answers: InspectionAnswer[],
) {
  await database.execute(sql`
    UPDATE inspections
    SET answers = ${JSON.stringify(answers)}, pass_count = ${countResults(answers, 'pass')},
      fail_count = ${countResults(answers, 'fail')}, na_count = ${countResults(answers, 'na')},
      status = 'in_review', reviewer_id = NULL, review_comment = NULL, reviewed_at = NULL
    WHERE org_id = ${organization.id} AND id = ${id} AND status <> 'accepted'
  `);
}

export async function updateInspectionReview(
  { database, actor, now }: RequestContext,
  id: string,
  { status, comment }: { status: 'accepted' | 'returned'; comment: string | null },
) {
  await database.execute(sql`
    UPDATE inspections
    SET status = ${status}, reviewer_id = ${actor.id}, review_comment = ${comment}, reviewed_at = ${now}
    WHERE org_id = ${actor.orgId} AND id = ${id} AND status = 'in_review'
  `);
}
