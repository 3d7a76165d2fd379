import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import {
  useActivatePermitMutation,
  useAssignStandbyMutation,
  useResumePermitMutation,
  useWithdrawPermitMutation,
} from '../../../api/permits';
import { useOptionPicker } from '../../../components/OptionPicker';
import { useSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { useTextPrompt } from '../../../features/forms/use-text-prompt';
import { useOutboxAction } from '../../../features/outbox/use-outbox-action';
import { useOpenRecord } from '../../../features/record-links';
import { useUserOptions } from '../../../features/users/use-user-options';
import { useServices } from '../../../services/services';
import { createReportOptions } from '../permit-outbox';
import type { ReadinessFix, ReadinessLine } from './readiness';
import { ReadinessRows } from './ReadinessRows';

const COMMON_STOP_REASONS = ['gas', 'fire', 'injury', 'equipment', 'weather'] as const;

export function usePermitActions(permit: Permit) {
  const { id, number } = permit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const openSheet = useSheet();
  const openRecord = useOpenRecord();
  const promptForText = useTextPrompt();
  const { pickOption } = useOptionPicker();
  const { submitAction } = useOutboxAction();
  const userOptions = useUserOptions(permit.siteId);
  const activation = useActivatePermitMutation(id);
  const resumption = useResumePermitMutation(id);
  const withdrawal = useWithdrawPermitMutation(id);
  const standbyAssignment = useAssignStandbyMutation(id);

  async function activatePermit() {
    const isConfirmed = await dialogs.confirm({
      title: t('permits.activation.title', { number }),
      message: t('permits.activation.message'),
      confirmLabel: t('permits.actions.activate'),
    });
    if (!isConfirmed) return;
    activation.mutate(undefined, {
      onSuccess: () => showToast(t('permits.activation.success')),
      onError: showError,
    });
  }

  function suspendPermit() {
    return promptForText({
      key: `permit.suspend.${id}`,
      title: t('permits.actions.suspend'),
      message: t('permits.suspension.message'),
      label: t('permits.suspension.reason'),
      suggestions: COMMON_STOP_REASONS.map((key) => t(`permits.suspension.commonReasons.${key}`)),
      submitLabel: t('permits.suspension.submit'),
      isDestructive: true,
      onSubmit: (reason) =>
        submitAction(
          {
            ...createReportOptions(id),
            operation: 'suspendPermit',
            args: [id, { reason, capturedAt: new Date().toISOString() }],
            title: `${t('permits.actions.suspend')} · ${number}`,
            text: reason,
            icon: 'hand-left',
            isUrgent: true,
          },
          t('permits.suspension.success'),
        ),
    });
  }

  async function promptForTransition(
    transition: 'resumption' | 'withdrawal',
    save: (comment: string) => Promise<unknown>,
  ) {
    const isSaved = await promptForText({
      key: `permit.${transition}.${id}`,
      title: t(`permits.${transition}.title`, { number }),
      message: t(`permits.${transition}.message`),
      label: t('permits.optionalComment'),
      submitLabel: t(`permits.${transition}.submit`),
      isOptional: true,
      isDestructive: transition === 'withdrawal',
      onSubmit: save,
    });
    if (isSaved) showToast(t(`permits.${transition}.success`));
  }

  async function assignStandby(role: 'attendant' | 'fireWatch') {
    const userId = await pickOption(t(`permits.fields.${role}`), userOptions, permit[role]?.id);
    if (!userId) return;
    standbyAssignment.mutate(
      role === 'attendant' ? { attendantId: userId } : { fireWatchId: userId },
      {
        onSuccess: () => showToast(t('common.saved')),
        onError: showError,
      },
    );
  }

  function applyFix(fix: ReadinessFix) {
    switch (fix.action) {
      case 'recordGasTest':
        return navigation.navigate('GasTestForm', { id });
      case 'recordHeightCheck':
        return navigation.navigate('HeightCheckForm', { id });
      case 'assignAttendant':
        return assignStandby('attendant');
      case 'assignFireWatch':
        return assignStandby('fireWatch');
      case 'openJha':
        return openRecord('jha', fix.recordId);
      case 'openScaffold':
        return openRecord('scaffold', fix.recordId);
    }
  }

  async function explainBlockers(blockers: ReadinessLine[]) {
    const fix = await openSheet<ReadinessFix>(
      { title: t('permits.readiness.blockedTitle') },
      (close) => (
        <>
          <Text color="secondary">
            {t('permits.readiness.blockedMessage', { count: blockers.length })}
          </Text>
          <ReadinessRows lines={blockers} onFix={close} />
        </>
      ),
    );
    if (fix) await applyFix(fix);
  }

  return {
    activatePermit,
    suspendPermit,
    resumePermit: () => promptForTransition('resumption', resumption.mutateAsync),
    withdrawPermit: () => promptForTransition('withdrawal', withdrawal.mutateAsync),
    openClosureForm: () => navigation.navigate('PermitClosure', { id }),
    openCopyForm: () => navigation.navigate('PermitForm', { sourcePermitId: id }),
    applyFix,
    explainBlockers,
    isSaving: activation.isPending || standbyAssignment.isPending,
  };
}

export type PermitActions = ReturnType<typeof usePermitActions>;
