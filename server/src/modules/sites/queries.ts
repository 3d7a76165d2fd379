import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { NewSite, SiteDetail, SiteListItem, SiteListQuery } from './schemas.ts';

function buildSiteColumns(orgId: string): Sql {
  return sql`
    s.id, s.name, s.lat, s.lng, s.radius_m, s.disabled,
    (
      SELECT count(*) FROM user_sites us
      WHERE us.site_id = s.id
        AND us.user_id NOT IN (SELECT id FROM users WHERE org_id = ${orgId} AND disabled)
    ) AS user_count
  `;
}

export function selectSites(
  { database, organization }: ServiceContext,
  { search, disabled, limit }: SiteListQuery,
  after?: [string, string],
) {
  return database.queryRows<SiteListItem>(sql`
    SELECT ${buildSiteColumns(organization.id)}
    FROM (SELECT *, normalize_search_text(name) AS search_text FROM sites) s
    WHERE s.org_id = ${organization.id}
      ${buildFilter(search, (text) => buildSearchCondition('s', text))}
      ${buildFilter(disabled, (value) => sql`s.disabled = ${value}`)}
      ${buildFilter(after, ([name, id]) => sql`(s.name, s.id) > (${name}, ${id})`)}
    ORDER BY s.name, s.id LIMIT ${limit + 1}
  `);
}

export function selectSite({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<Omit<SiteDetail, 'allowedActions'>>(sql`
    SELECT ${buildSiteColumns(organization.id)}, s.version, ${buildAuditEventList('site', 's.id')} AS audit_events
    FROM sites s WHERE s.org_id = ${organization.id} AND s.id = ${id}
  `);
}

export interface SiteOption {
  id: string;
  name: string;
  disabled: boolean;
}

export function selectSiteOptions({ database, organization }: ServiceContext) {
  return database.queryRows<SiteOption>(sql`
    SELECT id, name, disabled FROM sites WHERE org_id = ${organization.id} ORDER BY name
  `);
}

export function insertSite({ database, organization }: ServiceContext, site: NewSite) {
  return database.queryRow<{ id: string }>(sql`
    INSERT INTO sites (org_id, name, lat, lng, radius_m)
    VALUES (${organization.id}, ${site.name}, ${site.lat}, ${site.lng}, ${site.radiusM})
    RETURNING id
  `);
}

export async function updateSite({ database, organization }: ServiceContext, site: SiteListItem) {
  await database.execute(sql`
    UPDATE sites SET name = ${site.name}, lat = ${site.lat}, lng = ${site.lng},
      radius_m = ${site.radiusM}, disabled = ${site.disabled}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${site.id}
  `);
}
