import { useTranslation } from 'react-i18next';
import type { MusterCheckInStatus } from '../../api/generated/lanyard.schemas';
import { getAcknowledgementQueryKey } from '../../api/muster';
import { useShowError } from '../../features/error-messages';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useUser } from '../../store/session-store';
import type { MusterOutboxItem } from './roll-call';

/** Each person is their own record, so that one refused check-in holds back nobody else's. */
export function createEntryOptions(musterId: string, personId: string) {
  return {
    recordId: personId,
    orderKey: musterId,
    resultQueryKey: getAcknowledgementQueryKey(musterId),
  };
}

/** The fields that every check-in, visitor and self-report sends. */
export function createEntryFields() {
  return { capturedAt: new Date().toISOString(), affectedOnly: true };
}

export function useUnsentMusterItems(musterId: string): MusterOutboxItem[] {
  return useOperationItems(['recordMusterCheckIn', 'addMusterVisitor', 'reportMusterSafe']).filter(
    ({ args: [id] }) => id === musterId,
  );
}

export function useMusterReports(musterId: string) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const showError = useShowError();
  const { submitAction, isSubmitting } = useOutboxAction();

  function recordCheckIn(
    person: { personId: string; displayName: string },
    status: MusterCheckInStatus,
  ) {
    const title = t(`muster.checkIn.${status}.summary`, { name: person.displayName });
    return submitAction(
      {
        ...createEntryOptions(musterId, person.personId),
        operation: 'recordMusterCheckIn',
        args: [musterId, { personIds: [person.personId], status, ...createEntryFields() }],
        title,
        icon: 'megaphone',
        isUrgent: status === 'missing',
      },
      title,
    ).catch(showError);
  }

  function reportSafe() {
    return submitAction(
      {
        ...createEntryOptions(musterId, userId),
        operation: 'reportMusterSafe',
        args: [musterId, createEntryFields()],
        title: t('muster.own.reportSafe'),
        icon: 'megaphone',
        isUrgent: true,
      },
      t('muster.own.success'),
    ).catch(showError);
  }

  return { recordCheckIn, reportSafe, isSubmitting };
}
