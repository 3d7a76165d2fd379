import { useTranslation } from 'react-i18next';
import type { Jha } from '../../api/generated/lanyard.schemas';
import { getJhaQueryKey, useJhaQuery } from '../../api/jhas';
import type { ButtonProps } from '../../components/Button';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { useHasPermission } from '../../features/access';
import { useShowError } from '../../features/error-messages';
import { useExport } from '../../features/export/use-export';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { CommentTimeline, RecordFooter } from '../../features/safety-records/RecordComments';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useServices } from '../../services/services';
import type { ScreenProps } from '../../types/routes';
import { buildJhaPdf } from './jha-pdf';
import { CrewSection, JhaSummaryCard, PermitSection, StepSection } from './JhaSections';

export function JhaDetailScreen({ route, navigation }: ScreenProps<'JhaDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const formatters = useFormatters();
  const showError = useShowError();
  const canWrite = useHasPermission('jhas.write');
  const { exportPdf, isExporting } = useExport();
  const { submitAction, isSubmitting } = useOutboxAction();
  const query = useJhaQuery(id);
  const unsentItems = useOperationItems(['editJha', 'signJha'], id);
  const isSignaturePending = unsentItems.some(
    ({ operation, status }) => operation === 'signJha' && status !== 'failed',
  );
  const openEditForm = () => navigation.navigate('JhaEdit', { id });

  async function signJha({ number, stepsVersion }: Jha) {
    const isConfirmed = await dialogs.confirm({
      title: t('jhas.detail.signTitle', { number }),
      message: t('jhas.detail.signMessage'),
      confirmLabel: t('jhas.detail.sign'),
    });
    if (!isConfirmed) return;
    await submitAction(
      {
        operation: 'signJha',
        args: [id, { stepsVersion, capturedAt: new Date().toISOString() }],
        recordId: id,
        title: `${t('jhas.fields.signature')} · ${number}`,
        icon: 'create',
        resultQueryKey: getJhaQueryKey(id),
      },
      t('jhas.detail.signed'),
    );
  }

  function getNextAction(jha: Jha): ButtonProps | undefined {
    // An unsent edit replaces the steps on screen, and a refused signature holds back a new one.
    if (unsentItems.length > 0 && !isSubmitting) return undefined;
    if (jha.allowedActions.includes('sign')) {
      return {
        icon: 'create',
        label: t('jhas.detail.sign'),
        isLoading: isSubmitting,
        onPress: () => signJha(jha).catch(showError),
      };
    }
    if (!jha.allowedActions.includes('edit') || (jha.stepCount > 0 && jha.crewCount > 0))
      return undefined;
    return {
      icon: 'add',
      label: t(jha.stepCount === 0 ? 'jhas.detail.addSteps' : 'jhas.detail.addCrew'),
      onPress: openEditForm,
    };
  }

  return (
    <QueryScreen
      query={query}
      renderFooter={(jha) => (
        <RecordFooter
          recordType="jha"
          recordId={id}
          recordName={jha.number}
          queryKey={getJhaQueryKey(id)}
          nextAction={getNextAction(jha)}
        />
      )}
    >
      {(jha) => (
        <>
          <HeaderActions title={jha.number}>
            <MenuButton
              isLoading={isExporting}
              actions={[
                jha.allowedActions.includes('edit') && {
                  icon: 'create-outline',
                  label: t('jhas.edit'),
                  onPress: openEditForm,
                },
                canWrite && {
                  icon: 'copy-outline',
                  label: t('jhas.form.copyAction'),
                  onPress: () => navigation.push('JhaForm', { job: jha.job, steps: jha.steps }),
                },
                {
                  icon: 'share-outline',
                  label: t('common.exportPdf'),
                  onPress: () => exportPdf(buildJhaPdf(jha, formatters)),
                },
              ]}
            />
          </HeaderActions>
          <JhaSummaryCard jha={jha} />
          <UnsentRows items={unsentItems} />
          <StepSection jha={jha} />
          <CrewSection jha={jha} isSignaturePending={isSignaturePending} />
          <PermitSection jha={jha} />
          <CommentTimeline recordType="jha" recordId={id} events={jha.auditEvents} />
        </>
      )}
    </QueryScreen>
  );
}
