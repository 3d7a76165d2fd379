import type { Permission } from './permissions.ts';

const WORKER_PERMISSIONS: Permission[] = [
  'attendance.clock',
  'regularizations.request',
  'leave.request',
  'tasks.create',
  'incidents.report',
  'observations.report',
  'jhas.write',
  'permits.request',
  'scaffolds.read',
  'assistant.use',
];

export const BUILT_IN_ROLES: Record<string, Permission[]> = {
  worker: WORKER_PERMISSIONS,
  supervisor: [
    ...WORKER_PERMISSIONS,
    'safetyRecords.read',
    'attendance.supervise',
    'regularizations.decide',
    'leave.decide',
    'permits.decide',
    'permits.run',
    'headcount.read',
    'muster.run',
    'roster.edit',
    'manpower.read',
    'tasks.manage',
    'actions.assign',
    'actions.track',
    'deviations.request',
  ],
  safety_officer: [
    ...WORKER_PERMISSIONS,
    'safetyRecords.read',
    'inspections.run',
    'inspections.review',
    'checklists.edit',
    'incidents.investigate',
    'deviations.request',
    'deviations.decide',
    'scaffolds.inspect',
    'permits.run',
    'actions.assign',
    'actions.track',
    'headcount.read',
    'muster.run',
  ],
  manager: [
    ...WORKER_PERMISSIONS,
    'safetyRecords.read',
    'dashboards.read',
    'actions.track',
    'headcount.read',
    'inspections.review',
    'deviations.decide',
  ],
  admin: [...WORKER_PERMISSIONS, 'safetyRecords.read', 'dashboards.read', 'admin.manage'],
};

export function listBuiltInRoleIds(permission: Permission): string[] {
  return Object.entries(BUILT_IN_ROLES)
    .filter(([, permissions]) => permissions.includes(permission))
    .map(([roleId]) => roleId);
}

/** The union of the built-in roles among `roleIds` and `customPermissions`. */
export function mergePermissions(roleIds: string[], customPermissions: Permission[]): Permission[] {
  const builtInPermissions = roleIds.flatMap((roleId) => BUILT_IN_ROLES[roleId] ?? []);
  return [...new Set([...builtInPermissions, ...customPermissions])];
}
