import { useTranslation } from 'react-i18next';
import type { UserDetail } from '../../../api/generated/lanyard.schemas';
import { useResetPasswordMutation, useSetUserDisabledMutation } from '../../../api/users';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { useServices } from '../../../services/services';
import { useUser } from '../../../store/session-store';
import { usePasswordSheet } from './use-password-sheet';

/** The account actions of `user`, each with its confirmation and its error message. */
export function useUserActions(user: UserDetail) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const showPassword = usePasswordSheet();
  const isCurrentUser = useUser().id === user.id;
  const setDisabled = useSetUserDisabledMutation(user.id);
  const resetPassword = useResetPasswordMutation(user.id);
  const name = user.displayName;

  async function issuePassword() {
    const isConfirmed =
      user.status === 'needsPassword' ||
      (await dialogs.confirm({
        title: t('admin.users.resetTitle', { name }),
        message: t('admin.users.resetMessage'),
        confirmLabel: t('admin.users.resetPassword'),
        isDestructive: true,
      }));
    if (isConfirmed)
      resetPassword.mutate(undefined, { onSuccess: showPassword, onError: showError });
  }

  async function disableAccount() {
    const isConfirmed = await dialogs.confirm({
      title: t('admin.disableTitle', { name }),
      message: t(isCurrentUser ? 'admin.users.disableOwnMessage' : 'admin.users.disableMessage'),
      confirmLabel: t('admin.users.disable'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDisabled.mutate(true, {
      onSuccess: () => showToast(t('admin.users.disabled')),
      onError: showError,
    });
  }

  function enableAccount() {
    setDisabled.mutate(false, {
      onSuccess: () => showToast(t('admin.users.enabled')),
      onError: showError,
    });
  }

  return {
    issuePassword,
    disableAccount,
    enableAccount,
    isPending: setDisabled.isPending || resetPassword.isPending,
  };
}
