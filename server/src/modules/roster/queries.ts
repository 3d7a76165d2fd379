import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { buildApprovedLeave, buildShiftPeriodQuery } from './fragments.ts';
import type {
  OwnShift,
  RosterCell,
  RosterQuery,
  RosterRange,
  RosterRow,
  RosterShift,
} from './schemas.ts';
import { buildScopeFilter, type TeamScope } from './scope.ts';

/** True when the entry aliased `r` belongs to a site other than `siteId` where its user still works. */
function buildOtherSiteCondition(siteId: string) {
  return sql`(r.site_id <> ${siteId} AND EXISTS (
    SELECT FROM user_sites other WHERE other.user_id = r.user_id AND other.site_id = r.site_id
  ))`;
}

interface StoredRosterRow extends Omit<RosterRow, 'shifts'> {
  /** Keyed by the days since `from`. A date without an entry has no key. */
  shiftsByDateIndex: Partial<Record<number, RosterShift>>;
}

export function selectRosterRows(
  { database, actor }: RequestContext,
  { siteId, from, to, search, scope }: RosterQuery & { scope: TeamScope },
) {
  return database.queryRows<StoredRosterRow>(sql`
    SELECT u.id AS user_id, u.display_name, u.trade, u.contractor_company, cells.*, leave.*
    FROM users u JOIN user_sites us ON us.user_id = u.id
    CROSS JOIN LATERAL (
      SELECT coalesce(json_object_agg(r.work_date - ${from}::date, r.shift), '{}') AS shifts_by_date_index,
        coalesce(
          json_agg(r.work_date) FILTER (WHERE ${buildOtherSiteCondition(siteId)}), '[]'
        ) AS other_site_dates
      FROM (
        SELECT * FROM roster_entries WHERE user_id = u.id AND work_date BETWEEN ${from} AND ${to}
        ORDER BY work_date
      ) r
    ) cells
    CROSS JOIN LATERAL (
      SELECT coalesce(json_agg(day::date) FILTER (WHERE NOT lr.half_day), '[]') AS leave_dates,
        coalesce(json_agg(day::date) FILTER (WHERE lr.half_day), '[]') AS half_day_leave_dates
      FROM leave_requests lr,
        generate_series(greatest(lr.start_date, ${from}), least(lr.end_date, ${to}), '1 day') day
      WHERE lr.user_id = u.id AND lr.status = 'approved'
        AND lr.start_date <= ${to} AND lr.end_date >= ${from}
    ) leave
    WHERE u.org_id = ${actor.orgId} AND us.site_id = ${siteId} AND NOT u.disabled
      ${buildScopeFilter(actor, scope)}
      ${buildFilter(search, (text) => buildSearchCondition('u', text))}
    ORDER BY u.display_name, u.id
  `);
}

export function selectOwnShifts(
  { database, organization, actor }: RequestContext,
  { from, to }: RosterRange,
) {
  return database.queryRows<OwnShift>(sql`
    SELECT r.work_date AS date, r.shift, ${buildSiteReference('r.site_id')} AS site,
      period.starts_at, period.ends_at,
      CASE WHEN r.shift <> 'off' THEN ${buildApprovedLeave('r')} END AS leave
    FROM roster_entries r LEFT JOIN LATERAL (${buildShiftPeriodQuery(organization)}) period ON true
    WHERE r.org_id = ${actor.orgId} AND r.user_id = ${actor.id}
      AND r.work_date BETWEEN ${from} AND ${to}
    ORDER BY r.work_date
  `);
}

/** The cells that the site has set for its enabled members in the range. */
export function selectSiteCells(
  { database, organization }: ServiceContext,
  { siteId, from, to, userIds }: RosterRange & { siteId: string; userIds?: string[] },
) {
  return database.queryRows<RosterCell>(sql`
    SELECT r.user_id, r.work_date AS date, r.shift
    FROM roster_entries r JOIN users u ON u.id = r.user_id
    JOIN user_sites us ON us.user_id = r.user_id AND us.site_id = r.site_id
    WHERE r.org_id = ${organization.id} AND r.site_id = ${siteId} AND NOT u.disabled
      AND r.work_date BETWEEN ${from} AND ${to}
      ${buildFilter(userIds, (ids) => sql`r.user_id = ANY (${ids})`)}
  `);
}

export interface CellChange extends RosterCell {
  entryId: string;
  previousShift: RosterShift | null;
  belongsToOtherSite: boolean;
}

/** The `cells` that differ from the stored entries, in date order. */
export function selectCellChanges(
  { database, organization }: ServiceContext,
  siteId: string,
  cells: RosterCell[],
) {
  return database.queryRows<CellChange>(sql`
    SELECT cell."userId", cell.date, cell.shift, coalesce(r.id, gen_random_uuid()) AS entry_id,
      r.shift AS previous_shift,
      coalesce(${buildOtherSiteCondition(siteId)}, false) AS belongs_to_other_site
    FROM json_to_recordset(${JSON.stringify(cells)}) AS cell ("userId" uuid, date date, shift text)
    LEFT JOIN roster_entries r
      ON r.org_id = ${organization.id} AND r.user_id = cell."userId" AND r.work_date = cell.date
    WHERE cell.shift IS DISTINCT FROM r.shift OR r.site_id <> ${siteId}
    ORDER BY cell.date
  `);
}

export async function writeCellChanges(
  { database, organization }: ServiceContext,
  siteId: string,
  changes: CellChange[],
): Promise<void> {
  const clearedEntryIds = changes
    .filter(({ shift }) => shift === null)
    .map(({ entryId }) => entryId);
  await database.execute(sql`
    DELETE FROM roster_entries WHERE org_id = ${organization.id} AND id = ANY (${clearedEntryIds})
  `);
  await database.execute(sql`
    INSERT INTO roster_entries (id, org_id, user_id, site_id, work_date, shift)
    SELECT "entryId", ${organization.id}, "userId", ${siteId}, date, shift
    FROM json_to_recordset(${JSON.stringify(changes)})
      AS change ("entryId" uuid, "userId" uuid, date date, shift text)
    WHERE shift IS NOT NULL
    ON CONFLICT (user_id, work_date) DO UPDATE SET site_id = excluded.site_id, shift = excluded.shift
  `);
}
