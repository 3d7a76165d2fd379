import { subHours } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { Organization } from '../organizations/schemas.ts';

/** True when `actor` may read the `scaffolds` row aliased `sc`. */
export function buildScaffoldVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(
    actor,
    'scaffolds.read',
    'scaffolds.inspect',
    'safetyRecords.read',
  );
  return sql`(sc.site_id = ANY (${siteIds}))`;
}

function getValidityHours(organization: Organization): number {
  return organization.scaffoldValidityDays * 24;
}

/** True when the row aliased `sc` is green and its inspection is still valid at `now`. */
export function buildScaffoldInDateCondition(organization: Organization, now: Date): Sql {
  const oldestValidTime = subHours(now, getValidityHours(organization));
  return sql`(sc.tag_status = 'green' AND sc.last_inspected_at > ${oldestValidTime})`;
}

/** The time at which the green tag of the row aliased `sc` lapses. NULL unless it is green. */
export function buildScaffoldDueTime(organization: Organization): Sql {
  return sql`(CASE WHEN sc.tag_status = 'green'
    THEN sc.last_inspected_at + make_interval(hours => ${getValidityHours(organization)})
  END)`;
}

/** The `ScaffoldState` of the row aliased `sc`. Only 'in_date' may be used by a permit. */
export function buildScaffoldState(organization: Organization, now: Date): Sql {
  return sql`(CASE
    WHEN sc.tag_status = 'dismantled' THEN 'dismantled'
    WHEN sc.last_inspected_at IS NULL THEN 'not_inspected'
    WHEN sc.tag_status = 'red' THEN 'unsafe'
    WHEN ${buildScaffoldInDateCondition(organization, now)} THEN 'in_date'
    ELSE 'inspection_due'
  END)`;
}
