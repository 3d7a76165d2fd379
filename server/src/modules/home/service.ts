import { hasAnyPermission, hasPermission, isModuleEnabled } from '../../access/actor.ts';
import type { ModuleId, Permission } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { prepareStatements } from '../../database/database.ts';
import { getApprovalHomeSummary } from '../approvals/service.ts';
import { listDecidableSources } from '../approvals/sources.ts';
import { getAttendanceState } from '../attendance/state-service.ts';
import { getProfile } from '../auth/service.ts';
import { getHeadcountHomeSummary } from '../headcount/home.ts';
import { getInspectionHomeSummary } from '../inspections/home.ts';
import { getJhaHomeSummary } from '../jhas/home.ts';
import { getMusterHomeSummary } from '../muster/home.ts';
import { selectLatestNotifications } from '../notifications/queries.ts';
import { getSetupHomeSummary } from '../organizations/home.ts';
import { getPermitHomeSummary } from '../permits/home.ts';
import { getTaskHomeSummary } from '../tasks/home.ts';
import type { Home } from './schemas.ts';

/** Loads the parts in turn, so that one request holds one pooled connection at a shift change. */
export async function getHome(requestContext: RequestContext): Promise<Home> {
  const database = prepareStatements(requestContext.database);
  const context = { ...requestContext, database };
  const { organization, actor } = context;

  /** Null unless `module` is on and the actor has one of `permissions`, if it names any. */
  async function loadPart<Part>(
    getPart: (context: RequestContext) => Promise<Part>,
    module: ModuleId,
    permissions: Permission[] = [],
  ): Promise<Part | null> {
    const isPermitted = permissions.length === 0 || hasAnyPermission(actor, permissions);
    return isPermitted && isModuleEnabled(organization, module) ? getPart(context) : null;
  }

  const canDecide = listDecidableSources(context).length > 0;
  return {
    user: await getProfile(database, actor.id),
    notifications: await selectLatestNotifications(context),
    attendance: await loadPart(getAttendanceState, 'attendance', ['attendance.clock']),
    approvals: canDecide ? await getApprovalHomeSummary(context) : null,
    headcount: await loadPart(getHeadcountHomeSummary, 'headcount', ['headcount.read']),
    inspections: await loadPart(getInspectionHomeSummary, 'inspections', [
      'inspections.run',
      'inspections.review',
    ]),
    jhas: await loadPart(getJhaHomeSummary, 'jhas'),
    tasks: await loadPart(getTaskHomeSummary, 'tasks'),
    permits: await loadPart(getPermitHomeSummary, 'permits'),
    muster: await loadPart(getMusterHomeSummary, 'muster'),
    setup: hasPermission(actor, 'admin.manage') ? await getSetupHomeSummary(context) : null,
  };
}
