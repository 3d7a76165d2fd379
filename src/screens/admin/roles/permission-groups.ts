import type { Permission } from '../../../api/generated/lanyard.schemas';

const GROUP_NAMES = [
  'timeAndLeave',
  'people',
  'tasks',
  'safety',
  'controlOfWork',
  'other',
] as const;

/** A record, so that the compiler rejects a permission that has no group. */
const GROUP_BY_PERMISSION: Record<Permission, (typeof GROUP_NAMES)[number]> = {
  'attendance.clock': 'timeAndLeave',
  'attendance.supervise': 'timeAndLeave',
  'regularizations.request': 'timeAndLeave',
  'regularizations.decide': 'timeAndLeave',
  'leave.request': 'timeAndLeave',
  'leave.decide': 'timeAndLeave',
  'headcount.read': 'people',
  'roster.edit': 'people',
  'manpower.read': 'people',
  'muster.run': 'people',
  'tasks.create': 'tasks',
  'tasks.manage': 'tasks',
  'actions.assign': 'tasks',
  'actions.track': 'tasks',
  'safetyRecords.read': 'safety',
  'incidents.report': 'safety',
  'incidents.investigate': 'safety',
  'observations.report': 'safety',
  'inspections.run': 'safety',
  'inspections.review': 'safety',
  'checklists.edit': 'safety',
  'jhas.write': 'safety',
  'permits.request': 'controlOfWork',
  'permits.decide': 'controlOfWork',
  'permits.run': 'controlOfWork',
  'scaffolds.read': 'controlOfWork',
  'scaffolds.inspect': 'controlOfWork',
  'deviations.request': 'controlOfWork',
  'deviations.decide': 'controlOfWork',
  'dashboards.read': 'other',
  'assistant.use': 'other',
  'admin.manage': 'other',
};

const ORDERED_PERMISSIONS = Object.keys(GROUP_BY_PERMISSION) as Permission[];

/** Splits `permissions` into the groups that hold at least one of them. */
export function groupPermissions(permissions: Permission[]) {
  return GROUP_NAMES.map((name) => ({
    name,
    permissions: ORDERED_PERMISSIONS.filter(
      (permission) => GROUP_BY_PERMISSION[permission] === name && permissions.includes(permission),
    ),
  })).filter((group) => group.permissions.length > 0);
}
