import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  OneTimePasswordBatch,
  OneTimePasswordBatchRequest,
} from '../../../api/generated/lanyard.schemas';
import { useIssuePasswordsMutation } from '../../../api/users';
import { useShowError } from '../../../features/error-messages';
import { useFormatters } from '../../../features/use-formatters';
import { useServices } from '../../../services/services';

export interface PasswordRun {
  /** The request of the next batch. A retry sends it unchanged, which replaces a lost batch. */
  request: OneTimePasswordBatchRequest;
  csv: string;
  issuedCount: number;
  remainingCount: number;
  /** How many of the issued passwords were in the file when the share sheet last closed. */
  sharedCount: number;
}

function appendBatch(run: PasswordRun, batch: OneTimePasswordBatch): PasswordRun {
  return {
    ...run,
    request: { ...run.request, cursor: batch.nextCursor ?? undefined },
    csv: run.csv + batch.csv,
    issuedCount: run.issuedCount + batch.items.length,
    remainingCount: batch.remainingCount,
  };
}

/** Issues one-time passwords in batches. They exist only in memory, so leaving asks first. */
export function usePasswordRun() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs, sharing } = useServices();
  const { getToday } = useFormatters();
  const showError = useShowError();
  const [run, setRun] = useState<PasswordRun>();
  const hasLeftRef = useRef(false);
  const issuePasswords = useIssuePasswordsMutation({
    onBatch: (batch) => setRun((currentRun) => currentRun && appendBatch(currentRun, batch)),
    isCancelled: () => hasLeftRef.current,
  });

  function confirmLeaving(): Promise<boolean> {
    // The share sheet does not report a cancellation, so only the user knows if the file was kept.
    if (!issuePasswords.isPending && run?.sharedCount === run?.issuedCount) {
      return dialogs.confirm({
        title: t('admin.passwords.hasFileTitle'),
        message: t('admin.passwords.hasFileMessage'),
        confirmLabel: t('admin.passwords.hasFile'),
      });
    }
    return dialogs.confirm({
      title: t('admin.passwords.leaveTitle'),
      message: t('admin.passwords.leaveMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  const hasPasswords = run !== undefined && run.issuedCount > 0;
  usePreventRemove(issuePasswords.isPending || hasPasswords, async ({ data }) => {
    hasLeftRef.current = await confirmLeaving();
    if (hasLeftRef.current) navigation.dispatch(data.action);
  });

  function startRun(
    options: Pick<OneTimePasswordBatchRequest, 'siteId' | 'replacesValidPasswords'>,
    userCount: number,
  ) {
    const request = { ...options, runId: randomUUID() };
    setRun({ request, csv: '', issuedCount: 0, remainingCount: userCount, sharedCount: 0 });
    issuePasswords.mutate(request);
  }

  function shareFile({ csv, issuedCount }: PasswordRun) {
    sharing
      .shareCsv(`${t('admin.passwords.fileName')}-${getToday()}.csv`, new TextEncoder().encode(csv))
      .then(() => setRun((currentRun) => currentRun && { ...currentRun, sharedCount: issuedCount }))
      .catch(showError);
  }

  return {
    run,
    isComplete: issuePasswords.isSuccess,
    error: issuePasswords.error,
    startRun,
    resumeRun: ({ request }: PasswordRun) => issuePasswords.mutate(request),
    shareFile,
  };
}
