import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { Permission } from '../../access/permissions.ts';
import type { ServiceContext } from '../../context.ts';

export const MIN_SERIOUS_SEVERITY = 4;

export function isSeriousSeverity(severity: number): boolean {
  return severity >= MIN_SERIOUS_SEVERITY;
}

/** The holders of `permission` at the site who can also open its safety records. */
export async function selectSafetyReaderIds(
  context: ServiceContext,
  permission: Permission,
  siteId: string,
): Promise<string[]> {
  const readerIds = await selectPermissionHolderIds(context, 'safetyRecords.read', siteId);
  const holderIds = await selectPermissionHolderIds(context, permission, siteId);
  return holderIds.filter((id) => readerIds.includes(id));
}

/**
 * Who is told of an incident of `severity`: those who investigate or assign actions (safety
 * officers and supervisors), and for a serious one also those who track actions (managers).
 */
export async function selectIncidentRecipientIds(
  context: ServiceContext,
  siteId: string,
  severity: number,
): Promise<string[]> {
  return [
    ...(await selectPermissionHolderIds(context, 'incidents.investigate', siteId)),
    ...(await selectSafetyReaderIds(context, 'actions.assign', siteId)),
    ...(isSeriousSeverity(severity)
      ? await selectSafetyReaderIds(context, 'actions.track', siteId)
      : []),
  ];
}
