import { hasPermission, isModuleEnabled } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { getAttendanceState } from '../attendance/state-service.ts';
import { getProfile } from '../auth/service.ts';
import type { Home } from './schemas.ts';

export async function getHome(context: RequestContext): Promise<Home> {
  const { database, organization, actor } = context;
  const canClock =
    isModuleEnabled(organization, 'attendance') && hasPermission(actor, 'attendance.clock');
  const [user, attendance] = await Promise.all([
    getProfile(database, actor.id),
    canClock ? getAttendanceState(context) : null,
  ]);
  return { user, attendance };
}
