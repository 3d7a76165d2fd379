import { useTranslation } from 'react-i18next';
import type { Role, UserReference } from '../../../api/generated/lanyard.schemas';
import { useAssignRoleMutation } from '../../../api/users';
import { Button } from '../../../components/Button';
import { useSheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { useServices } from '../../../services/services';
import { UserSearch } from '../users/UserSearch';
import { getRoleOption } from './role-options';

export function AssignRoleButton({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const openSheet = useSheet();
  const showError = useShowError();
  const assignRole = useAssignRoleMutation(role.id);
  const label = t('admin.roles.assign');

  async function pickUserAndAssign() {
    const user = await openSheet<UserReference>({ title: label, size: 'list' }, (close) => (
      <UserSearch isSelected={({ roles }) => roles.includes(role.id)} onPick={close} />
    ));
    if (!user) return;
    const names = { name: user.displayName, role: getRoleOption(role).label };
    const isConfirmed = await dialogs.confirm({
      title: t('admin.roles.assignTitle', names),
      message: t('admin.roles.assignMessage'),
      confirmLabel: t('admin.roles.assignConfirm'),
    });
    if (!isConfirmed) return;
    assignRole.mutate(user.id, {
      onSuccess: () => showToast(t('admin.roles.assigned', names)),
      onError: showError,
    });
  }

  return (
    <Button
      icon="person-add"
      label={label}
      isLoading={assignRole.isPending}
      onPress={pickUserAndAssign}
    />
  );
}
