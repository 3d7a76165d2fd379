import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { DecisionButtons } from '../../../features/approvals/DecisionButtons';
import { UnsentRows } from '../../../features/outbox/UnsentRows';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { CachedDataNotice, type QueryState } from '../../../features/queries/QueryStatus';
import { Timeline } from '../../../features/timeline/Timeline';
import { UnsentRecordNotice } from '../../../features/unsent-records/UnsentRecordNotice';
import { useCurrentTime, useFormatters } from '../../../features/use-formatters';
import type { OutboxItem } from '../../../store/outbox-store';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { applyUnsentClosure, useUnsentReports } from '../permit-outbox';
import {
  applyUnsentStop,
  getPermitPhase,
  isOpenPhase,
  listPermitTypes,
  type PermitPhase,
} from '../permit-state';
import { describeSuspensionEvents } from '../permit-wording';
import { CheckHistory } from './CheckHistory';
import { CrewCard } from './CrewCard';
import { listFooterButtons } from './footer-buttons';
import { HazardSection, PermitFacts } from './PermitFacts';
import { PermitHeaderActions } from './PermitHeaderActions';
import { NearbyPermitNotices, PhaseNotice } from './PermitNotices';
import { PermitSummaryCard } from './PermitSummaryCard';
import { listReadinessLines, type ReadinessLine } from './readiness';
import { ReadinessRows } from './ReadinessRows';
import { usePermit } from './use-permit';
import { usePermitActions } from './use-permit-actions';

function getReadinessTitleKey(phase: PermitPhase) {
  if (phase === 'suspended') return 'resumeTitle';
  return phase === 'active' ? 'activeTitle' : 'title';
}

function PermitDetail({ permit, query }: { permit: Permit; query: QueryState<Permit> }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const formatters = useFormatters();
  const { id: userId } = useUser();
  const actions = usePermitActions(permit);
  const unsentReports = useUnsentReports(permit.id);

  const hasUnsentStop = unsentReports.some((item) => item.isUrgent);
  const phase = applyUnsentStop(getPermitPhase(permit, now), hasUnsentStop);
  const isOpen = isOpenPhase(phase);
  const lines: ReadinessLine[] = listReadinessLines({ permit, userId, now, formatters });
  if (hasUnsentStop) {
    lines.push({
      key: 'unsentStop',
      status: 'failed',
      title: t('permits.readiness.unsentStop'),
      detail: t('permits.readiness.unsentStopHint'),
    });
  }
  const blockers = lines.filter((line) => line.status !== 'met');

  function renderFooter() {
    if (phase === 'requested' && permit.allowedActions.includes('decide')) {
      const types = listPermitTypes(permit);
      const canWaiveGasTest = types.includes('hot_work') && !types.includes('confined_space');
      return (
        <DecisionButtons
          id={permit.id}
          kind="permit"
          title={permit.title}
          version={permit.version}
          canWaiveGasTest={canWaiveGasTest}
        />
      );
    }
    const buttons = listFooterButtons({ permit, phase, blockers, actions, userId });
    return (
      buttons.length > 0 && (
        <Row wrap>
          {buttons.map((button) => (
            <Button key={button.label} {...button} style={styles.footerButton} />
          ))}
        </Row>
      )
    );
  }

  return (
    <Screen onRefresh={query.refetch} footer={renderFooter()}>
      <PermitHeaderActions permit={permit} phase={phase} actions={actions} />
      <CachedDataNotice query={query} />
      <UnsentRows items={unsentReports} />
      <PermitSummaryCard permit={permit} phase={phase} />
      <PhaseNotice permit={permit} phase={phase} />
      {phase === 'requested' && <HazardSection hazards={permit.hazards} />}
      {isOpen && (
        <Section
          title={t(`permits.readiness.${getReadinessTitleKey(phase)}`)}
          note={t('permits.readiness.progress', {
            metCount: lines.length - blockers.length,
            total: lines.length,
          })}
        >
          <ReadinessRows lines={lines} onFix={actions.applyFix} />
          <NearbyPermitNotices permit={permit} />
        </Section>
      )}
      <CrewCard permit={permit} showsAttendance={isOpen && phase !== 'requested'} />
      {phase !== 'requested' && <HazardSection hazards={permit.hazards} />}
      <CheckHistory permit={permit} />
      <PermitFacts permit={permit} showsLinks={!isOpen} />
      <Timeline recordType="permit" events={describeSuspensionEvents(permit.auditEvents)} />
    </Screen>
  );
}

/** A request that is still in the outbox. It has no number, status or readiness yet. */
function UnsentPermitDetail({ permit, creation }: { permit: Permit; creation: OutboxItem }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <UnsentRecordNotice creation={creation} />
      <PermitSummaryCard permit={permit} />
      <Notice tone="info" icon="hourglass" message={t('permits.notices.unsent')} />
      <HazardSection hazards={permit.hazards} />
      <CrewCard permit={permit} showsAttendance={false} />
      <PermitFacts permit={permit} showsLinks />
    </Screen>
  );
}

export function PermitDetailScreen({ route }: ScreenProps<'PermitDetail'>) {
  const { query, creation } = usePermit(route.params.id, { isPolling: useIsFocused() });
  const unsentReports = useUnsentReports(route.params.id);
  return (
    <QueryGate query={query}>
      {(permit) =>
        creation ? (
          <UnsentPermitDetail permit={permit} creation={creation} />
        ) : (
          <PermitDetail permit={applyUnsentClosure(permit, unsentReports)} query={query} />
        )
      }
    </QueryGate>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
