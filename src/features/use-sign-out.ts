import { useTranslation } from 'react-i18next';
import { endCurrentSession } from '../api/session';
import { useOutboxItems } from '../outbox/use-outbox-items';
import { useServices } from '../services/services';
import { useShowError } from './error-messages';

/** Returns a function that signs out after a confirmation, which warns of unsent items. */
export function useSignOut() {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useShowError();
  const unsentCount = useOutboxItems().length;

  return async function confirmSignOut(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('auth.signOutTitle'),
      message:
        unsentCount > 0
          ? t('auth.signOutUnsent', { count: unsentCount })
          : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await endCurrentSession(services).catch(showError);
  };
}
