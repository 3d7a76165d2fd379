import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may read the `inspections` row aliased `ins`. */
export function buildInspectionVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(actor, 'safetyRecords.read', 'inspections.review');
  return sql`(ins.site_id = ANY (${siteIds}) OR ins.inspector_id = ${actor.id})`;
}

/** pass / (pass + fail) x 100 for the row aliased `ins`, to one decimal. NULL when all are N/A. */
export const INSPECTION_COMPLIANCE_PERCENT = sql`
  round(100.0 * ins.pass_count / nullif(ins.pass_count + ins.fail_count, 0), 1)
`;

/** True when the row aliased `ins` awaits a review that `actor` may give. */
export function buildInspectionReviewableCondition(actor: Actor): Sql {
  return sql`(
    ins.status = 'in_review' AND ins.inspector_id <> ${actor.id}
    AND ins.site_id = ANY (${listPermittedSiteIds(actor, 'inspections.review')})
  )`;
}
