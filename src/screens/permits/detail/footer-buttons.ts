import i18next from 'i18next';
import type { Permit, PermitAction } from '../../../api/generated/lanyard.schemas';
import type { ButtonProps } from '../../../components/Button';
import type { PermitPhase } from '../permit-state';
import type { ReadinessLine } from './readiness';
import type { PermitActions } from './use-permit-actions';

interface FooterContext {
  permit: Permit;
  phase: PermitPhase;
  blockers: ReadinessLine[];
  actions: PermitActions;
  userId: string;
}

/** Activate or Resume. While it is blocked it explains why, and the first fix is the main button. */
function listStartButtons(
  transition: 'activate' | 'resume',
  { blockers, actions }: FooterContext,
): ButtonProps[] {
  const label = i18next.t(`permits.actions.${transition}`);
  if (blockers.length === 0) {
    const onPress = transition === 'activate' ? actions.activatePermit : actions.resumePermit;
    return [{ label, icon: 'play', isLoading: actions.isSaving, onPress }];
  }
  const blockedButton: ButtonProps = {
    label,
    icon: 'lock-closed',
    variant: 'secondary',
    onPress: () => actions.explainBlockers(blockers),
  };
  const fix = blockers.find((blocker) => blocker.fix)?.fix;
  if (!fix) return [blockedButton];
  return [
    blockedButton,
    { label: fix.label, isLoading: actions.isSaving, onPress: () => actions.applyFix(fix) },
  ];
}

/** The buttons pinned under a permit, in reading order. */
export function listFooterButtons(context: FooterContext): ButtonProps[] {
  const { permit, phase, actions, userId } = context;
  const isAllowed = (action: PermitAction) => permit.allowedActions.includes(action);
  if (phase === 'approved' && isAllowed('activate')) return listStartButtons('activate', context);
  if (phase === 'suspended' && isAllowed('resume')) return listStartButtons('resume', context);
  if (phase === 'rejected' && permit.requester.id === userId) {
    const label = i18next.t('permits.actions.requestAgain');
    return [{ label, icon: 'copy', onPress: actions.openCopyForm }];
  }

  const buttons: ButtonProps[] = [];
  if (phase === 'active' && isAllowed('suspend')) {
    buttons.push({
      label: i18next.t('permits.actions.suspend'),
      icon: 'hand-left',
      variant: 'danger',
      onPress: actions.suspendPermit,
    });
  }
  if (isAllowed('close') || isAllowed('confirmClosure')) {
    buttons.push({
      label: i18next.t('permits.actions.close'),
      variant: phase === 'suspended' ? 'secondary' : 'primary',
      onPress: actions.openClosureForm,
    });
  }
  return buttons;
}
