import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperationName } from '../../api/operations';
import { showToast } from '../../components/Toast';
import { enqueueRequest, sendEnqueuedItem, type OutboxRequest } from '../../outbox/outbox';
import { useServices } from '../../services/services';
import { deleteOutboxItem } from '../../store/outbox-store';
import { useUser } from '../../store/session-store';

/**
 * For a write that works offline and has no form of its own: a transition, comment or signature.
 * `submitAction` rejects with an `ApiError` when the server refuses at once, so the caller shows it.
 */
export function useOutboxAction() {
  const { t } = useTranslation();
  const services = useServices();
  const { id: userId } = useUser();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitAction<Name extends OperationName>(
    request: OutboxRequest<Name>,
    successMessage?: string,
  ): Promise<void> {
    setIsSubmitting(true);
    try {
      const item = await enqueueRequest(userId, request);
      const outcome = await sendEnqueuedItem(services, item);
      if (outcome.status === 'failed') {
        // Photos exist only on this phone, so their item stays until the user discards it.
        if (!item.photoIds?.length) await deleteOutboxItem(item.id);
        throw outcome.error;
      }
      if (outcome.status === 'pending') {
        showToast(
          t(request.isUrgent ? 'outbox.savedButNobodyTold' : 'outbox.savedForLater'),
          'pending',
        );
      } else if (successMessage) {
        showToast(successMessage);
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  return { submitAction, isSubmitting };
}
