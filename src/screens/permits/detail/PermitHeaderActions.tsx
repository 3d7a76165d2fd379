import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Permit, PermitAction } from '../../../api/generated/lanyard.schemas';
import { HeaderActions, MenuButton } from '../../../components/HeaderActions';
import { useHasPermission } from '../../../features/access';
import { PdfExportButton } from '../../../features/export/PdfExportButton';
import { useCurrentTime, useFormatters } from '../../../features/use-formatters';
import { useIsOnline } from '../../../store/connection-store';
import type { PermitPhase } from '../permit-state';
import { buildPermitPdf } from './permit-pdf';
import type { PermitActions } from './use-permit-actions';

interface PermitHeaderActionsProps {
  permit: Permit;
  phase: PermitPhase;
  actions: PermitActions;
}

export function PermitHeaderActions({ permit, phase, actions }: PermitHeaderActionsProps) {
  const { id } = permit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const canRequest = useHasPermission('permits.request');
  const isAllowed = (action: PermitAction) => permit.allowedActions.includes(action);
  const isOnline = useIsOnline();
  const hasStarted = Date.parse(permit.start) <= useCurrentTime();
  // Another phone may have activated it since it was cached. Whoever may activate it may stop it.
  const mayBeActive = !isOnline && phase === 'approved' && hasStarted && isAllowed('activate');

  return (
    <HeaderActions title={permit.number}>
      <PdfExportButton buildDocument={() => buildPermitPdf(permit, phase, formatters)} />
      <MenuButton
        actions={[
          mayBeActive && {
            icon: 'hand-left',
            label: t('permits.actions.suspend'),
            description: t('permits.suspension.mayBeActive'),
            isDestructive: true,
            onPress: actions.suspendPermit,
          },
          isAllowed('recordGasTest') && {
            icon: 'speedometer',
            label: t('permits.actions.recordGasTest'),
            onPress: () => actions.applyFix({ action: 'recordGasTest' }),
          },
          isAllowed('recordHeightCheck') && {
            icon: 'arrow-up-circle',
            label: t('permits.actions.recordHeightCheck'),
            onPress: () => actions.applyFix({ action: 'recordHeightCheck' }),
          },
          isAllowed('amend') && {
            icon: 'people',
            label: t('permits.actions.amend'),
            onPress: () => navigation.navigate('PermitAmendment', { id }),
          },
          isAllowed('close') && {
            icon: 'return-down-back',
            label: t('permits.actions.close'),
            onPress: actions.openClosureForm,
          },
          canRequest && {
            icon: 'copy',
            label: t('permits.actions.copy'),
            onPress: actions.openCopyForm,
          },
          isAllowed('withdraw') && {
            icon: 'close-circle',
            label: t('permits.withdrawal.submit'),
            isDestructive: true,
            onPress: actions.withdrawPermit,
          },
        ]}
      />
    </HeaderActions>
  );
}
