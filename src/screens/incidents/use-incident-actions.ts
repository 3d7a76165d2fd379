import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Incident, IncidentAction } from '../../api/generated/lanyard.schemas';
import { useAssignInvestigatorMutation, useReopenIncidentMutation } from '../../api/incidents';
import type { ButtonProps } from '../../components/Button';
import type { MenuAction } from '../../components/HeaderActions';
import { useOptionPicker } from '../../components/OptionPicker';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { useTextPrompt } from '../../features/forms/use-text-prompt';
import { useUser } from '../../store/session-store';

/** An investigator's actions on `incident`. Each is undefined unless the server allows it. */
export function useIncidentActions(incident: Incident) {
  const { id, status, allowedActions } = incident;
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();
  const showError = useShowError();
  const promptForText = useTextPrompt();
  const { pickOption } = useOptionPicker();
  const assignment = useAssignInvestigatorMutation(id);
  const reopening = useReopenIncidentMutation(id);

  function assignInvestigator(investigatorId: string) {
    const message = t(
      investigatorId === user.id ? 'incidents.detail.started' : 'incidents.detail.assigned',
    );
    assignment.mutate(investigatorId, { onSuccess: () => showToast(message), onError: showError });
  }

  async function pickInvestigator() {
    const options = incident.investigatorCandidates.map((candidate) => ({
      value: candidate.id,
      label: candidate.displayName,
      hasAvatar: true,
    }));
    const investigatorId = await pickOption(
      t('incidents.detail.assign'),
      options,
      incident.investigator?.id,
    );
    if (investigatorId) assignInvestigator(investigatorId);
  }

  async function promptForReopening() {
    const isReopened = await promptForText({
      key: `incident.reopen.${id}`,
      title: t('incidents.detail.reopenTitle'),
      message: t('incidents.detail.reopenMessage'),
      label: t('common.reason'),
      submitLabel: t('incidents.detail.reopen'),
      onSubmit: reopening.mutateAsync,
    });
    if (isReopened) showToast(t('incidents.detail.reopened'));
  }

  const getIfAllowed = (name: IncidentAction, action: MenuAction) =>
    allowedActions.includes(name) ? action : undefined;
  const actions = {
    recordFindings: getIfAllowed('edit', {
      icon: 'create-outline',
      label: t('incidents.detail.recordFindings'),
      onPress: () => navigation.navigate('IncidentFindings', { id }),
    }),
    addAction: getIfAllowed('addCorrectiveAction', {
      icon: 'flag-outline',
      label: t('safetyRecords.correctiveActions.add'),
      onPress: () => navigation.navigate('IncidentActionForm', { id }),
    }),
    assign: getIfAllowed('assignInvestigator', {
      icon: 'person-outline',
      label: t('incidents.detail.assign'),
      onPress: pickInvestigator,
    }),
    // `close` is allowed only once nothing blocks it, and this screen is what lists the blockers.
    reviewClosure: getIfAllowed('edit', {
      icon: 'checkmark-done',
      label: t('incidents.detail.reviewClosure'),
      onPress: () => navigation.navigate('IncidentClosure', { id }),
    }),
    reopen: getIfAllowed('reopen', {
      icon: 'refresh',
      label: t('incidents.detail.reopenTitle'),
      onPress: promptForReopening,
    }),
  };

  function getNextAction(): ButtonProps | undefined {
    if (status === 'submitted' && actions.assign) {
      return {
        icon: 'search',
        label: t('incidents.detail.start'),
        isLoading: assignment.isPending,
        onPress: () => assignInvestigator(user.id),
      };
    }
    return incident.closureBlockers.isRootCauseMissing
      ? actions.recordFindings
      : actions.reviewClosure;
  }

  return { actions, nextAction: getNextAction(), isAssigning: assignment.isPending };
}
