import { useTranslation } from 'react-i18next';
import { useDecideApprovalMutation } from '../../api/approvals';
import type { ApprovalKind } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { useActionMenu } from '../../components/HeaderActions';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/services';
import { useShowError } from '../error-messages';
import { useTextPrompt } from '../forms/use-text-prompt';

interface DecisionButtonsProps {
  /** The id of the leave request, regularization, permit or deviation. */
  id: string;
  kind: ApprovalKind;
  /** Names the request in the confirmation and for screen readers. */
  title: string;
  /** For a hot work permit: the approver chooses whether it needs a gas test. */
  canWaiveGasTest?: boolean;
  /** For a permit: the version on screen, so that a later amendment is not approved unseen. */
  version?: number;
}

export function DecisionButtons({
  id,
  kind,
  title,
  canWaiveGasTest,
  version,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const promptForText = useTextPrompt();
  const openActionMenu = useActionMenu();
  const decide = useDecideApprovalMutation(id);

  function approveRequest(gasTestWaived?: boolean) {
    decide
      .mutateAsync({ decision: 'approve', kind, gasTestWaived, version })
      .then(() => showToast(t('approvals.approved')), showError);
  }

  async function confirmApproval() {
    if (canWaiveGasTest) {
      return openActionMenu(t('approvals.gasTestTitle'), [
        {
          icon: 'speedometer',
          label: t('approvals.withGasTest'),
          description: t('approvals.withGasTestHint'),
          onPress: () => approveRequest(false),
        },
        {
          icon: 'warning',
          isDestructive: true,
          label: t('approvals.withoutGasTest'),
          description: t('approvals.withoutGasTestHint'),
          onPress: () => approveRequest(true),
        },
      ]);
    }
    if (
      await dialogs.confirm({
        title: t('approvals.confirmTitle'),
        message: title,
        confirmLabel: t('approvals.approve'),
      })
    )
      approveRequest();
  }

  async function rejectRequest() {
    const isRejected = await promptForText({
      key: `approval.reject.${id}`,
      title: t('approvals.rejectTitle'),
      message: title,
      label: t('approvals.rejectReason'),
      submitLabel: t('approvals.reject'),
      isDestructive: true,
      onSubmit: (comment) => decide.mutateAsync({ decision: 'reject', kind, comment }),
    });
    if (isRejected) showToast(t('approvals.rejected'));
  }

  return (
    <Row align="stretch">
      <Button
        variant="danger"
        label={t('approvals.reject')}
        accessibilityLabel={t('approvals.rejectNamed', { title })}
        disabled={decide.isPending}
        onPress={rejectRequest}
      />
      <Button
        flex={1}
        label={t('approvals.approve')}
        accessibilityLabel={t('approvals.approveNamed', { title })}
        isLoading={decide.isPending}
        onPress={confirmApproval}
      />
    </Row>
  );
}
