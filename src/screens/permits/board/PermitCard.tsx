import { useTranslation } from 'react-i18next';
import type { PermitSummary } from '../../../api/generated/lanyard.schemas';
import { Row } from '../../../components/Layout';
import { RecordCard } from '../../../components/RecordCard';
import { Text } from '../../../components/Text';
import { useOpenRecord } from '../../../features/record-links';
import { useFormatters } from '../../../features/use-formatters';
import { useUnsentReports } from '../permit-outbox';
import {
  applyUnsentStop,
  getPermitPhase,
  getRemainingMs,
  isEndingSoon,
  isLivePhase,
  isOpenPhase,
  listPermitTypes,
} from '../permit-state';
import { HeightCheckBadge, PermitPhaseBadge, PermitTypeBadge } from '../PermitBadges';

interface PermitCardProps {
  permit: PermitSummary;
  now: number;
  /** Shows the state of the height check in place of the types. */
  showsHeightCheck?: boolean;
}

export function PermitCard({ permit, now, showsHeightCheck }: PermitCardProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const openRecord = useOpenRecord();
  const hasUnsentStop = useUnsentReports(permit.id).some((item) => item.isUrgent);
  const phase = applyUnsentStop(getPermitPhase(permit, now), hasUnsentStop);
  const heightCheckState = showsHeightCheck && permit.heightCheckState;
  const hasFailedCheck = isOpenPhase(phase) && permit.heightCheckState === 'failed';

  function getTime() {
    if (phase === 'awaitingClosureConfirmation')
      return { label: t('permits.notices.ended', { time: formatDateTime(permit.end) }) };
    if (!isLivePhase(phase)) return { label: formatDateTime(permit.start) };
    return {
      label: t('permits.timeLeft', { duration: formatDuration(getRemainingMs(permit, now)) }),
      icon: 'hourglass-outline',
      color: isEndingSoon(permit, now) ? 'danger' : 'text',
    } as const;
  }

  function getHighlight() {
    if (phase === 'suspended' || hasFailedCheck) return 'danger';
    return phase === 'awaitingClosureConfirmation' ? 'warning' : undefined;
  }

  return (
    <RecordCard
      overline={permit.number}
      title={permit.title}
      badge={<PermitPhaseBadge phase={phase} />}
      personName={permit.requester.displayName}
      time={getTime()}
      highlight={getHighlight()}
      onPress={() => openRecord('permit', permit.id)}
    >
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {`${permit.location} · ${t('permits.crewOf', { count: permit.crewCount })}`}
      </Text>
      <Row gap="xs" wrap>
        {heightCheckState ? (
          <HeightCheckBadge state={heightCheckState} />
        ) : (
          listPermitTypes(permit).map((type) => <PermitTypeBadge key={type} type={type} />)
        )}
        {hasFailedCheck && !heightCheckState && <HeightCheckBadge state="failed" />}
      </Row>
    </RecordCard>
  );
}
