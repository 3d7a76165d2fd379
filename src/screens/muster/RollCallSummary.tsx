import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MusterEntry } from '../../api/generated/lanyard.schemas';
import { useSuspendMusterPermitsMutation, type RollCall } from '../../api/muster';
import { Card, RowGroup } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { FactRow, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { useFormatters } from '../../features/use-formatters';
import { useServices } from '../../services/services';
import { MusterHeading } from './MusterHeading';
import { OutcomeNotice } from './MusterParts';
import { countStatuses, type RollCallOutcome } from './roll-call';

interface RollCallSummaryProps {
  muster: RollCall;
  entries: MusterEntry[];
  outcome: RollCallOutcome;
}

export function RollCallSummary({ muster, entries, outcome }: RollCallSummaryProps) {
  const { t } = useTranslation();
  const counts = countStatuses(entries);
  const accountedCount = counts.confirmed + counts.off_site;
  const unseenCount = counts.missing + counts.unconfirmed;
  return (
    <Card>
      <MusterHeading muster={muster} />
      <OutcomeNotice outcome={outcome} />
      <FigureStrip
        figures={[
          {
            label: t('muster.figures.unseen'),
            value: unseenCount,
            color: unseenCount > 0 ? 'danger' : 'text',
          },
          {
            label: t('muster.figures.selfReported'),
            value: counts.self_reported,
            color: counts.self_reported > 0 ? 'info' : 'text',
          },
          { label: t('muster.figures.accounted'), value: accountedCount },
        ]}
      />
      <ProgressBar
        label={t('muster.figures.progress', { accountedCount, total: entries.length })}
        segments={[
          { value: counts.missing, color: 'danger' },
          { value: counts.unconfirmed, color: 'primary' },
          { value: counts.self_reported, color: 'info' },
          { value: accountedCount, color: outcome.kind === 'unverified' ? 'neutral' : 'success' },
        ]}
      />
    </Card>
  );
}

export function LivePermitsNotice({ muster }: { muster: RollCall }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const suspension = useSuspendMusterPermitsMutation(muster.id);
  if (!muster.allowedActions.includes('suspendPermits')) return null;

  async function suspendPermits() {
    const label = t('muster.permits.suspend');
    const isConfirmed = await dialogs.confirm({
      title: label,
      message: t('muster.permits.suspendHint'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed)
      suspension.mutate(undefined, {
        onSuccess: () => showToast(t('muster.permits.success')),
        onError: showError,
      });
  }

  return (
    <Notice
      tone="warning"
      icon="hand-left"
      message={t('muster.permits.stillLive', { count: muster.unsuspendedPermitCount })}
      onPress={suspension.isPending ? undefined : suspendPermits}
    />
  );
}

/** How an ended muster finished. It renders nothing while the muster runs. */
export function MusterReportFacts({ muster }: { muster: RollCall }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  if (!muster.endedAt) return null;
  return (
    <RowGroup>
      <FactRow
        label={t('muster.report.ended')}
        value={[formatDateTime(muster.endedAt), muster.ender?.displayName]
          .filter(Boolean)
          .join(' · ')}
      />
      {muster.endComment && <FactRow label={t('common.commentLabel')} value={muster.endComment} />}
      {muster.suspendedPermitCount > 0 && (
        <ListRow
          icon="hand-left"
          tone="danger"
          title={t('muster.permits.suspendedCount', { count: muster.suspendedPermitCount })}
          subtitle={t('muster.permits.resumeHint')}
          onPress={() =>
            navigation.navigate('PermitList', {
              filters: { siteId: muster.siteId, state: 'suspended' },
            })
          }
        />
      )}
      <ListRow
        icon="time"
        title={t('timeline.title')}
        onPress={() => navigation.navigate('MusterTimeline', { id: muster.id })}
      />
    </RowGroup>
  );
}
