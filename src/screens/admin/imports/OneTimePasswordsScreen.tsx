import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneTimePasswordSummaryQuery } from '../../../api/users';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FigureStrip } from '../../../components/FigureStrip';
import { IconTile } from '../../../components/Icon';
import { Divider } from '../../../components/Layout';
import { SwitchRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PillRow } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { getErrorMessage } from '../../../features/error-messages';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { SiteFilterPill } from '../../../features/sites/SiteFilterPill';
import { useFormatters } from '../../../features/use-formatters';
import { useServices } from '../../../services/services';
import { useUser } from '../../../store/session-store';
import { LabelledProgress } from './LabelledProgress';
import { usePasswordRun, type PasswordRun } from './use-password-run';

type RunController = ReturnType<typeof usePasswordRun>;

function RunOptions({ onStart }: { onStart: RunController['startRun'] }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { formatNumber } = useFormatters();
  const hasSeveralSites = useUser().sites.length > 1;
  const [siteId, setSiteId] = useState<string>();
  const [isReplacing, setIsReplacing] = useState(false);
  const query = useOneTimePasswordSummaryQuery(siteId);
  const replacedCount = isReplacing ? (query.data?.validPasswordCount ?? 0) : 0;
  const userCount = (query.data?.needsPasswordCount ?? 0) + replacedCount;

  async function confirmAndStart() {
    const replacesValidPasswords = replacedCount > 0;
    const isConfirmed =
      !replacesValidPasswords ||
      (await dialogs.confirm({
        title: t('admin.passwords.replaceTitle', { count: replacedCount }),
        message: t('admin.passwords.replaceMessage'),
        confirmLabel: t('admin.passwords.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) onStart({ siteId, replacesValidPasswords }, userCount);
  }

  return (
    <QueryScreen
      query={query}
      header={
        hasSeveralSites && (
          <PillRow>
            <SiteFilterPill siteId={siteId} onChange={setSiteId} />
          </PillRow>
        )
      }
      renderFooter={() =>
        userCount > 0 && (
          <Button
            icon="key"
            label={t('admin.passwords.issue', { count: userCount })}
            disabled={query.isPlaceholderData}
            onPress={confirmAndStart}
          />
        )
      }
    >
      {({ needsPasswordCount, validPasswordCount }) => (
        <>
          <SummaryCard
            leading={<IconTile name="key" tone="accent" size={SUMMARY_ICON_SIZE} />}
            title={t('admin.passwords.heading')}
            subtitle={t('admin.passwords.intro')}
          >
            <Divider />
            <FigureStrip
              figures={[
                {
                  label: t('admin.hub.withoutPassword'),
                  value: formatNumber(needsPasswordCount),
                  color: needsPasswordCount > 0 ? 'accent' : 'text',
                },
                { label: t('admin.passwords.unused'), value: formatNumber(validPasswordCount) },
              ]}
            />
          </SummaryCard>
          {validPasswordCount > 0 && (
            <RowGroup>
              <SwitchRow
                title={t('admin.passwords.replaceUnused')}
                subtitle={t('admin.passwords.replaceUnusedHint')}
                value={isReplacing}
                onChange={setIsReplacing}
              />
            </RowGroup>
          )}
          {userCount === 0 ? (
            <StateMessage
              icon="checkmark-done"
              tone="success"
              title={t('admin.passwords.emptyTitle')}
              message={t('admin.passwords.emptyMessage')}
            />
          ) : (
            <Notice tone="info" icon="document-lock" message={t('admin.passwords.fileHint')} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function RunProgress({ run, controller }: { run: PasswordRun; controller: RunController }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isComplete, error, resumeRun, shareFile } = controller;
  const { issuedCount, remainingCount, sharedCount } = run;
  const total = issuedCount + remainingCount;
  const phase = error ? 'stopped' : 'issuing';
  const isFinished = isComplete && sharedCount === issuedCount;

  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          title={getErrorMessage(error)}
          message={t('admin.passwords.interrupted')}
        />
      )}
      {error && (
        <Button icon="refresh" label={t('admin.passwords.resume')} onPress={() => resumeRun(run)} />
      )}
      {isFinished && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      <Button
        variant={error || isFinished ? 'secondary' : 'primary'}
        icon="share-outline"
        label={t('admin.passwords.shareFile')}
        disabled={issuedCount === 0 || !(isComplete || error)}
        onPress={() => shareFile(run)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <SummaryCard
        leading={
          <IconTile
            name={isComplete ? 'checkmark-done' : 'key'}
            tone={isComplete ? 'success' : 'accent'}
            size={SUMMARY_ICON_SIZE}
            isRound
          />
        }
        title={
          isComplete
            ? t('admin.passwords.ready', { count: issuedCount })
            : t(`admin.passwords.${phase}`)
        }
        subtitle={t(isComplete ? 'admin.passwords.readyHint' : `admin.passwords.${phase}Hint`)}
      >
        <LabelledProgress
          label={t('admin.countOfTotal', { selectedCount: issuedCount, total })}
          value={issuedCount}
          total={total}
        />
      </SummaryCard>
      <Notice tone="warning" icon="eye-off" message={t('admin.passwords.shownOnce')} />
    </Screen>
  );
}

export function OneTimePasswordsScreen() {
  const controller = usePasswordRun();
  return controller.run ? (
    <RunProgress run={controller.run} controller={controller} />
  ) : (
    <RunOptions onStart={controller.startRun} />
  );
}
