import i18next from 'i18next';
import type { Role } from '../../../api/generated/lanyard.schemas';
import type { Option } from '../../../components/OptionPicker';
import { getRoleName } from '../../../features/roles';
import type { IconName } from '../../../types/icon-name';

const BUILT_IN_ROLE_ICONS: Record<string, IconName | undefined> = {
  worker: 'hammer',
  supervisor: 'people',
  safety_officer: 'medkit',
  manager: 'stats-chart',
  admin: 'key',
};

export function getRoleOption({ id, name, isBuiltIn, permissions }: Role) {
  const permissionCountText = i18next.t('admin.roles.permissionCount', {
    count: permissions.length,
  });
  return {
    value: id,
    label: isBuiltIn ? getRoleName(id, []) : name,
    description: i18next.t(`admin.roles.descriptions.${id}`, { defaultValue: permissionCountText }),
    icon: BUILT_IN_ROLE_ICONS[id] ?? 'shield-checkmark',
  } satisfies Option<string>;
}

export function getRoleOptions(roles: Role[]): Option<string>[] {
  return roles.map(getRoleOption);
}
