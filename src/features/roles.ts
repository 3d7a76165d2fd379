import i18next from 'i18next';

/** The display name of a built-in role id, or of one of `customRoles`. */
export function getRoleName(roleId: string, customRoles: { id: string; name: string }[]): string {
  const customRole = customRoles.find((role) => role.id === roleId);
  return (
    customRole?.name ?? i18next.t(`roles.${roleId}`, { defaultValue: i18next.t('roles.custom') })
  );
}
