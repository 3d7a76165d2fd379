import { z } from '@hono/zod-openapi';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import { ConflictError, NotFoundError, requireCurrentVersion } from '../../errors/api-error.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { lockOrganization } from '../organizations/queries.ts';
import { insertSite, selectSite, selectSites, updateSite } from './queries.ts';
import type { NewSite, SiteChanges, SiteDetail, SiteListQuery } from './schemas.ts';

function mapNameConflict<Result>(write: Promise<Result>, name: string) {
  return mapConstraintErrors(write, {
    sites_name_key: () =>
      new ConflictError('SITE_NAME_TAKEN', `name (${name}) is used by another site`, {
        field: 'name',
      }),
  });
}

export async function listSites(context: RequestContext, query: SiteListQuery) {
  const after = decodeCursor(query.cursor, z.tuple([NameSchema, IdSchema]));
  const rows = await selectSites(context, query, after);
  return createPage(rows, query.limit, (site) => [site.name, site.id]);
}

export async function getSite(context: RequestContext, id: string): Promise<SiteDetail> {
  const site = await selectSite(context, id);
  if (!site) throw new NotFoundError('site', id);
  return { ...site, allowedActions: ['edit', site.disabled ? 'enable' : 'disable'] };
}

export async function createSite(context: RequestContext, site: NewSite) {
  const { id } = await mapNameConflict(insertSite(context, site), site.name);
  await insertAuditEvents(context, [{ recordType: 'site', recordId: id, action: 'created' }]);
  return getSite(context, id);
}

export async function editSite(
  context: RequestContext,
  id: string,
  { version, ...edits }: SiteChanges,
) {
  await lockOrganization(context);
  const site = await getSite(context, id);
  requireCurrentVersion(version, site.version);
  const { name, lat, lng, radiusM } = site;
  const changes = listFieldChanges({ name, lat, lng, radiusM }, edits);
  if (changes.length === 0) return site;

  const editedSite = { ...site, ...edits };
  await mapNameConflict(updateSite(context, editedSite), editedSite.name);
  await insertAuditEvents(context, [
    { recordType: 'site', recordId: id, action: 'updated', changes },
  ]);
  return getSite(context, id);
}

export async function setSiteDisabled(context: RequestContext, id: string, disabled: boolean) {
  await lockOrganization(context);
  const site = await getSite(context, id);
  if (site.disabled === disabled) return site;

  await updateSite(context, { ...site, disabled });
  await insertAuditEvents(context, [
    { recordType: 'site', recordId: id, action: disabled ? 'disabled' : 'enabled' },
  ]);
  return getSite(context, id);
}
