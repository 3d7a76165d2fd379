import { useTranslation } from 'react-i18next';
import type { Jha } from '../../api/generated/lanyard.schemas';
import { getJhaQueryKey } from '../../api/jhas';
import type { ButtonProps } from '../../components/Button';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { useHasPermission } from '../../features/access';
import { useExport } from '../../features/export/use-export';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { CommentTimeline, RecordFooter } from '../../features/safety-records/RecordComments';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { buildJhaPdf } from './jha-pdf';
import { CrewSection, JhaSummaryCard, PermitSection, StepSection } from './JhaSections';
import { useEditedJha } from './use-jha';
import { useJhaSignature } from './use-jha-signature';

export function JhaDetailScreen({ route, navigation }: ScreenProps<'JhaDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const canWrite = useHasPermission('jhas.write');
  const { exportPdf, isExporting } = useExport();
  const { signJha, isSigning, isSignaturePending } = useJhaSignature(id);
  const { query, creation, hasUnsentSteps } = useEditedJha(id);
  const unsentItems = useOperationItems(['editJha', 'signJha'], id);
  const drafts = useDrafts(`jha.edit.${id}`);
  const openEditForm = () => navigation.navigate('JhaEdit', { id });

  function getNextAction(jha: Jha): ButtonProps | undefined {
    // A refused edit would hold back a signature or another edit.
    if (isSignaturePending || unsentItems.some(({ operation }) => operation === 'editJha'))
      return undefined;
    if (jha.allowedActions.includes('sign')) {
      return {
        icon: 'create',
        label: t('jhas.detail.sign'),
        isLoading: isSigning,
        onPress: () => signJha(jha),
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
          recordName={jha.number || jha.job}
          queryKey={getJhaQueryKey(id)}
          nextAction={getNextAction(jha)}
        />
      )}
    >
      {(jha) => (
        <>
          <HeaderActions title={jha.number || t('modules.jhas')}>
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
                !creation &&
                  unsentItems.length === 0 && {
                    icon: 'share-outline',
                    label: t('common.exportPdf'),
                    onPress: () => exportPdf(buildJhaPdf(jha, formatters)),
                  },
              ]}
            />
          </HeaderActions>
          <UnsentRecordNotice creation={creation} />
          <JhaSummaryCard
            jha={{ ...jha, awaitingMySignature: jha.awaitingMySignature && !isSignaturePending }}
          />
          <UnsentRows items={unsentItems} drafts={drafts} />
          <StepSection jha={jha} />
          <CrewSection jha={jha} isSignaturePending={isSignaturePending && !hasUnsentSteps} />
          <PermitSection jha={jha} />
          <CommentTimeline recordType="jha" recordId={id} events={jha.auditEvents} />
        </>
      )}
    </QueryScreen>
  );
}
