import { useTranslation } from 'react-i18next';
import type { Jha } from '../../api/generated/lanyard.schemas';
import { getJhaQueryKey } from '../../api/jhas';
import { useShowError } from '../../features/error-messages';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useServices } from '../../services/services';
import { deleteOutboxItem } from '../../store/outbox-store';

/** The user's signature on the JHA `id`, which is queued while offline. */
export function useJhaSignature(id: string) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const { submitAction, isSubmitting } = useOutboxAction();
  const items = useOperationItems(['signJha'], id);
  const refusedItems = items.filter(({ status }) => status === 'failed');

  async function confirmAndSign({ number, job, stepsVersion }: Jha) {
    const name = number || job;
    const isConfirmed = await dialogs.confirm({
      title: t('jhas.detail.signTitle', { name }),
      message: t('jhas.detail.signMessage'),
      confirmLabel: t('jhas.detail.sign'),
    });
    if (!isConfirmed) return;
    // A refused signature would hold back the one that replaces it.
    for (const item of refusedItems) await deleteOutboxItem(item.id);
    await submitAction(
      {
        operation: 'signJha',
        args: [id, { stepsVersion, capturedAt: new Date().toISOString() }],
        recordId: id,
        title: `${t('jhas.fields.signature')} · ${name}`,
        icon: 'create',
        resultQueryKey: getJhaQueryKey(id),
      },
      t('jhas.detail.signed'),
    );
  }

  return {
    signJha: (jha: Jha) => confirmAndSign(jha).catch(showError),
    isSigning: isSubmitting,
    isSignaturePending: !isSubmitting && items.length > refusedItems.length,
  };
}
