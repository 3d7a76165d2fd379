import { hasSitePermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import {
  selectAuditEvents,
  selectChangedPersonIds,
  selectEntries,
  selectRollCallCursor,
} from './entry-list-queries.ts';
import { selectMuster } from './queries.ts';
import type { Muster, MusterChanges } from './schemas.ts';
import { listRollCallSiteIds } from './visibility.ts';

type RollCall = Omit<Muster, 'auditEvents'>;

function listAllowedActions(
  { actor }: RequestContext,
  muster: Pick<Muster, 'status' | 'siteId' | 'ownEntry' | 'unsuspendedPermitCount'>,
): Muster['allowedActions'] {
  if (muster.status === 'ended') return [];
  const actions: Muster['allowedActions'] = [];
  const ownStatus = muster.ownEntry?.status;
  if (ownStatus !== 'self_reported' && ownStatus !== 'confirmed') actions.push('reportSafe');
  if (!hasSitePermission(actor, 'muster.run', muster.siteId)) return actions;
  if (muster.unsuspendedPermitCount > 0) actions.push('suspendPermits');
  return [...actions, 'checkIn', 'addVisitor', 'end'];
}

/** The muster with its whole roll call, or with only the entries of `personIds` and the actor. */
async function getRollCall(
  context: RequestContext,
  id: string,
  personIds?: string[],
): Promise<RollCall> {
  const { actor } = context;
  const muster = await selectMuster(context, id);
  const canReadRollCall = listRollCallSiteIds(actor).includes(muster.siteId);
  const isComplete = canReadRollCall && !personIds;
  // The cursor is read first, so that a change between the two reads is repeated and never lost.
  const rollCallCursor = isComplete ? await selectRollCallCursor(context) : null;
  const selectedIds = isComplete ? undefined : [actor.id, ...(personIds ?? [])];
  const entries = await selectEntries(context, id, selectedIds);
  const ownEntry = entries.find((entry) => entry.personId === actor.id) ?? null;
  return {
    ...muster,
    ownEntry,
    entries: canReadRollCall ? entries : null,
    rollCallCursor,
    allowedActions: listAllowedActions(context, { ...muster, ownEntry }),
  };
}

export async function getMuster(context: RequestContext, id: string): Promise<Muster> {
  const rollCall = await getRollCall(context, id);
  return { ...rollCall, auditEvents: rollCall.entries ? await selectAuditEvents(context, id) : [] };
}

/** The response to a write that changed the entries of `personIds`. */
export async function getMusterAfterWrite(
  context: RequestContext,
  id: string,
  { personIds, affectedOnly }: { personIds: string[]; affectedOnly?: boolean },
): Promise<Muster> {
  if (!affectedOnly) return getMuster(context, id);
  return { ...(await getRollCall(context, id, personIds)), auditEvents: [] };
}

export async function getMusterChanges(
  context: RequestContext,
  id: string,
  cursor: string | undefined,
): Promise<MusterChanges> {
  const rollCall = await getRollCall(context, id);
  const { entries } = rollCall;
  const rollCallChecksum = (entries ?? []).reduce((sum, entry) => sum + entry.checksum, 0);
  if (!entries || !cursor) return { ...rollCall, rollCallChecksum };

  const changedIds = await selectChangedPersonIds(context, id, cursor);
  const changedEntries = entries.filter((entry) => changedIds.has(entry.personId));
  return { ...rollCall, entries: changedEntries, rollCallChecksum };
}
