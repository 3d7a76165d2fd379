import type { RequestContext } from '../context.ts';
import { suspendPermitsOfScaffold } from '../modules/permits/suspension-service.ts';
import type { NewScaffoldInspection } from '../modules/scaffolds/schemas.ts';
import {
  getScaffold,
  lockStandingScaffold,
  recordDismantling,
  recordScaffoldInspection,
} from '../modules/scaffolds/service.ts';

/** Records an inspection. One that tags the scaffold red also suspends its active permits. */
export async function inspectScaffold(
  context: RequestContext,
  id: string,
  inspection: NewScaffoldInspection,
) {
  const scaffold = await lockStandingScaffold(context, id);
  const { setsTag } = await recordScaffoldInspection(context, scaffold, inspection);
  if (setsTag && inspection.result === 'red') await suspendPermitsOfScaffold(context, id);
  return getScaffold(context, id);
}

/** Dismantles a scaffold and suspends its active permits. */
export async function dismantleScaffold(context: RequestContext, id: string, comment?: string) {
  const scaffold = await lockStandingScaffold(context, id);
  await recordDismantling(context, scaffold, comment);
  await suspendPermitsOfScaffold(context, id);
  return getScaffold(context, id);
}
