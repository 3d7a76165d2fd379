import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, UnreachableError } from '../../../api/errors';
import { UserImportOutcome, type UserImport } from '../../../api/generated/lanyard.schemas';
import {
  useApplyImportMutation,
  useImportRowListQuery,
  useUserImportQuery,
} from '../../../api/user-imports';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { FigureStrip, type Figure } from '../../../components/FigureStrip';
import { IconTile } from '../../../components/Icon';
import { Divider } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { getErrorMessage } from '../../../features/error-messages';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { RecordList } from '../../../features/queries/RecordList';
import { useFormatters } from '../../../features/use-formatters';
import { spacing } from '../../../theme/theme';
import type { ScreenProps } from '../../../types/routes';
import type { AdminRoutes } from '../../../types/routes/admin';
import { ImportFileButton } from './ImportFileButton';
import { ImportRowCard, OUTCOME_TONES } from './ImportRowCard';
import { ImportStepper } from './ImportStepper';
import { LabelledProgress } from './LabelledProgress';

type ApplyMutation = ReturnType<typeof useApplyImportMutation>;

/** After these errors the server may still be applying the import. */
function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof UnreachableError || hasErrorCode(error, 'IMPORT_ALREADY_RUNNING');
}

function PreviewFooter({ userImport, apply }: { userImport: UserImport; apply: ApplyMutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, processedRowCount, rowCount } = userImport;
  const canApply =
    userImport.allowedActions.includes('apply') &&
    !hasErrorCode(apply.error, 'IMPORT_PREVIEW_STALE');
  const errorNotice = apply.error && (
    <Notice tone="danger" message={getErrorMessage(apply.error)} />
  );

  if (!canApply) {
    return (
      <>
        {errorNotice}
        <ImportFileButton
          label={t('admin.imports.chooseFileAgain')}
          onPreviewed={(id) =>
            navigation.dispatch(StackActions.replace('UserImportPreview', { id }))
          }
        />
      </>
    );
  }
  return (
    <>
      {errorNotice}
      {(apply.isPending || (isOutcomeUnknown(apply.error) && processedRowCount > 0)) && (
        <LabelledProgress
          label={t('admin.imports.progress', { processedRowCount, rowCount })}
          value={processedRowCount}
          total={rowCount}
        />
      )}
      <Button
        icon="checkmark"
        label={t('admin.imports.apply', { count: counts.create + counts.update })}
        isLoading={apply.isPending}
        onPress={() => apply.mutate()}
      />
    </>
  );
}

function PreviewNotices({ userImport: { counts, ignoredHeadings } }: { userImport: UserImport }) {
  const { t } = useTranslation();
  return (
    <>
      {counts.refused > 0 && (
        <Notice
          tone="danger"
          title={t('admin.imports.refusedCount', { count: counts.refused })}
          message={t('admin.imports.refusedHint')}
        />
      )}
      {counts.create + counts.update + counts.refused === 0 && (
        <Notice tone="success" message={t('admin.imports.nothingToChange')} />
      )}
      {ignoredHeadings.length > 0 && (
        <Notice
          tone="warning"
          message={t('admin.imports.ignoredHeadings', { headings: ignoredHeadings.join(', ') })}
        />
      )}
      {counts.keptBalances > 0 && (
        <Notice
          tone="info"
          message={t('admin.imports.keptBalanceCount', { count: counts.keptBalances })}
        />
      )}
    </>
  );
}

function ImportPreview({ userImport, apply }: { userImport: UserImport; apply: ApplyMutation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { id, fileName, rowCount, counts } = userImport;
  const [outcome, setOutcome] = useState<UserImportOutcome | undefined>(
    counts.refused > 0 ? 'refused' : undefined,
  );
  const query = useImportRowListQuery(id, outcome);

  const figures = Object.values(UserImportOutcome).map((value): Figure => ({
    label: t(`admin.imports.outcomeCounts.${value}`),
    value: formatNumber(counts[value]),
    color: counts[value] > 0 ? OUTCOME_TONES[value] : 'secondary',
    isSelected: value === outcome,
    onPress: () => setOutcome(value === outcome ? undefined : value),
  }));

  return (
    <RecordList
      query={query}
      header={
        <>
          <SummaryCard
            leading={<IconTile name="document-text" tone="info" size={SUMMARY_ICON_SIZE} />}
            title={fileName}
            subtitle={t('admin.imports.rowCount', { count: rowCount })}
          >
            <ImportStepper step="preview" />
          </SummaryCard>
          <Card style={{ paddingHorizontal: spacing.xs }}>
            <FigureStrip figures={figures} />
          </Card>
          <PreviewNotices userImport={userImport} />
        </>
      }
      renderItem={(row) => <ImportRowCard row={row} />}
      emptyState={{
        icon: 'document-text',
        title: t('common.noResults'),
        message: t('admin.errors.IMPORT_NO_ROWS'),
      }}
      onClearFilters={outcome !== undefined && (() => setOutcome(undefined))}
      footer={<PreviewFooter userImport={userImport} apply={apply} />}
    />
  );
}

function ImportResult({ userImport: { counts, fileName } }: { userImport: UserImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const replaceScreen = (route: keyof AdminRoutes) =>
    navigation.dispatch(StackActions.replace(route));
  const hasNewUsers = counts.create > 0;
  return (
    <Screen
      footer={
        hasNewUsers ? (
          <Button
            icon="key"
            label={t('admin.setup.steps.issuePasswords')}
            onPress={() => replaceScreen('OneTimePasswords')}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <SummaryCard
        leading={<IconTile name="checkmark-done" tone="success" size={SUMMARY_ICON_SIZE} isRound />}
        title={t('admin.imports.applied')}
        subtitle={fileName}
      >
        <ImportStepper step="done" />
        <Divider />
        <FigureStrip
          figures={(['create', 'update', 'unchanged'] as const).map((outcome) => ({
            label: t(`admin.imports.outcomeCounts.${outcome}`),
            value: formatNumber(counts[outcome]),
            color: counts[outcome] > 0 ? OUTCOME_TONES[outcome] : 'secondary',
          }))}
        />
      </SummaryCard>
      {hasNewUsers && <Notice tone="info" icon="key" message={t('admin.imports.passwordsNext')} />}
      <RowGroup>
        <ListRow
          icon="people"
          tone="info"
          title={t('admin.imports.seeUsers')}
          onPress={() => navigation.dispatch(StackActions.push('UserList'))}
        />
      </RowGroup>
    </Screen>
  );
}

export function UserImportPreviewScreen({ route }: ScreenProps<'UserImportPreview'>) {
  const { id } = route.params;
  const apply = useApplyImportMutation(id);
  const query = useUserImportQuery(id, apply.isPending || isOutcomeUnknown(apply.error));
  return (
    <QueryGate query={query}>
      {(userImport) =>
        userImport.appliedAt ? (
          <ImportResult userImport={userImport} />
        ) : (
          <ImportPreview userImport={userImport} apply={apply} />
        )
      }
    </QueryGate>
  );
}
