import type { RequestContext } from '../context.ts';
import type { Jha, JhaEdit } from '../modules/jhas/schemas.ts';
import { applyJhaEdit, getJha } from '../modules/jhas/service.ts';
import { suspendPermitsOfJha } from '../modules/permits/suspension-service.ts';

/** Edits a JHA. New steps suspend its active permits, because the crew has not signed them. */
export async function editJha(context: RequestContext, id: string, edit: JhaEdit): Promise<Jha> {
  const { haveStepsChanged } = await applyJhaEdit(context, id, edit);
  if (haveStepsChanged) await suspendPermitsOfJha(context, id);
  return getJha(context, id);
}
