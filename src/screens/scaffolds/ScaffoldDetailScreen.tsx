import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import type { ScaffoldOption } from '../../api/generated/lanyard.schemas';
import { useScaffoldOptionsQuery } from '../../api/scaffolds';
import { Button } from '../../components/Button';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { useHasPermission } from '../../features/access';
import { PdfExportButton } from '../../features/export/PdfExportButton';
import { useTextPrompt } from '../../features/forms/use-text-prompt';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import {
  CachedDataNotice,
  getVisibleData,
  QueryPlaceholder,
} from '../../features/queries/QueryStatus';
import { useCurrentScaffolds } from '../../features/scaffolds/use-scaffold-options';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { getPermitWarning } from './permit-warning';
import { createReportOptions, useUnsentReports } from './scaffold-outbox';
import { buildScaffoldPdf } from './scaffold-pdf';
import { ScaffoldHistory } from './ScaffoldHistory';
import { ScaffoldTag } from './ScaffoldTag';
import { useScaffold } from './use-scaffold';

function useDismantlePrompt({ isUnsent }: { isUnsent: boolean }) {
  const { t } = useTranslation();
  const promptForText = useTextPrompt();
  const { submitAction } = useOutboxAction();
  return ({ id, tag }: ScaffoldOption, activePermitCount: number | undefined) =>
    promptForText({
      key: `scaffold.dismantle.${id}`,
      title: t('scaffolds.dismantleTitle', { tag }),
      message: `${t('scaffolds.dismantleMessage')} ${getPermitWarning(activePermitCount)}`,
      label: t('scaffolds.note'),
      submitLabel: t('scaffolds.dismantle'),
      isOptional: true,
      isDestructive: true,
      onSubmit: (comment) =>
        submitAction(
          {
            ...createReportOptions(id, { isUnsent }),
            operation: 'dismantleScaffold',
            args: [id, { comment }],
            title: t('scaffolds.dismantling', { tag }),
            text: comment,
            icon: 'layers',
            isUrgent: activePermitCount !== 0,
          },
          t('scaffolds.dismantled'),
        ),
    });
}

export function ScaffoldDetailScreen({ route, navigation }: ScreenProps<'ScaffoldDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { query, creation } = useScaffold(id);
  const optionsQuery = useScaffoldOptionsQuery();
  const { scaffolds, resolveScaffold } = useCurrentScaffolds();
  const unsentReports = useUnsentReports(id);
  const hasInspectPermission = useHasPermission('scaffolds.inspect');
  const promptToDismantle = useDismantlePrompt({ isUnsent: creation !== undefined });

  // A label scanned offline has no cached detail, so its tag comes from the prefetched options.
  const detail = getVisibleData(query);
  const option =
    query.error instanceof ApiError ? undefined : scaffolds.find((each) => each.id === id);
  const scaffold = detail ? resolveScaffold(detail, query.dataUpdatedAt) : option;
  if (!scaffold) {
    return (
      <Screen onRefresh={query.refetch}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const { tag, location, state, lastInspectedAt } = scaffold;
  const allowedActions =
    state === 'dismantled'
      ? []
      : (detail?.allowedActions ?? (hasInspectPermission ? ['inspect'] : []));
  const inspectorName =
    detail?.lastInspectedAt === lastInspectedAt && detail.lastInspector?.displayName;
  const inspectButton = allowedActions.includes('inspect') && (
    <Button
      icon="clipboard-outline"
      label={t('scaffolds.inspect')}
      onPress={() => navigation.navigate('ScaffoldInspection', { id, tag })}
    />
  );
  return (
    <Screen onRefresh={query.refetch} footer={inspectButton}>
      <HeaderActions>
        {detail && !creation && (
          <PdfExportButton buildDocument={() => buildScaffoldPdf(detail, scaffold, formatters)} />
        )}
        <MenuButton
          actions={[
            state !== 'dismantled' && {
              label: t('scaffolds.label'),
              description: t('scaffolds.labelHint'),
              icon: 'qr-code-outline',
              onPress: () => navigation.navigate('ScaffoldLabel', { id, tag, location }),
            },
            allowedActions.includes('edit') && {
              label: t('common.edit'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('ScaffoldEdit', { id }),
            },
            allowedActions.includes('dismantle') && {
              label: t('scaffolds.dismantle'),
              icon: 'remove-circle-outline',
              isDestructive: true,
              onPress: () => promptToDismantle(scaffold, detail?.activePermitCount),
            },
          ]}
        />
      </HeaderActions>
      <UnsentRecordNotice creation={creation} />
      <CachedDataNotice query={detail ? query : optionsQuery} />
      <ScaffoldTag scaffold={scaffold}>
        {lastInspectedAt !== null && (
          <>
            <Divider />
            <Text variant="caption" color="secondary" align="center">
              {[
                `${t('scaffolds.lastInspected')}: ${formatters.formatDateTime(lastInspectedAt)}`,
                inspectorName,
              ]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </>
        )}
      </ScaffoldTag>
      <UnsentRows items={unsentReports} />
      {detail && <ScaffoldHistory scaffold={detail} />}
      {!detail && !query.error && <Skeleton />}
      {!detail && Boolean(query.error) && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('scaffolds.cachedTagTitle')}
          message={t('scaffolds.cachedTagMessage')}
        />
      )}
    </Screen>
  );
}
