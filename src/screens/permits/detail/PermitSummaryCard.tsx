import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { StatusStepper } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useCurrentTime, useFormatters } from '../../../features/use-formatters';
import type { IconName } from '../../../types/icon-name';
import {
  getRemainingMs,
  isEndingSoon,
  isLivePhase,
  listPermitTypes,
  type PermitPhase,
} from '../permit-state';
import { formatPermitPeriod } from '../permit-wording';
import { PermitPhaseBadge, PermitTypeBadge } from '../PermitBadges';

const STEPS = ['requested', 'approved', 'active', 'closed'] as const;

/** Null for a permit that left the workflow before any work was done. */
function getStepIndex(permit: Permit, phase: PermitPhase): number | null {
  if (phase === 'requested' || phase === 'approved') return STEPS.indexOf(phase);
  if (!permit.activatedAt) return null;
  return STEPS.indexOf(phase === 'closed' ? 'closed' : 'active');
}

function IconCaption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="caption" color="secondary">
        {text}
      </Text>
    </Row>
  );
}

interface PermitSummaryCardProps {
  permit: Permit;
  /** Absent for a request that the server has not received. */
  phase?: PermitPhase;
}

export function PermitSummaryCard({ permit, phase }: PermitSummaryCardProps) {
  const now = useCurrentTime();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const stepIndex = phase ? getStepIndex(permit, phase) : null;
  const timeColor = isEndingSoon(permit, now) ? 'danger' : 'text';

  function getStepLabel(step: (typeof STEPS)[number]): string {
    const isInterrupted = phase === 'suspended' || phase === 'awaitingClosureConfirmation';
    return step === 'active' && isInterrupted
      ? t(`permits.interruptedSteps.${phase}`)
      : t(`permits.phases.${step}`);
  }

  return (
    <Card>
      <Row gap="xs" wrap>
        {listPermitTypes(permit).map((type) => (
          <PermitTypeBadge key={type} type={type} />
        ))}
        {phase && <PermitPhaseBadge phase={phase} />}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {permit.title}
        </Text>
        <IconCaption icon="location-outline" text={permit.location} />
        <IconCaption icon="time-outline" text={formatPermitPeriod(permit, formatters)} />
      </Column>
      {permit.description !== '' && <Text selectable>{permit.description}</Text>}
      {phase && isLivePhase(phase) && (
        <Row>
          <Icon name="hourglass-outline" color={timeColor} />
          <Text variant="cardTitle" color={timeColor}>
            {t('permits.timeLeft', {
              duration: formatters.formatDuration(getRemainingMs(permit, now)),
            })}
          </Text>
        </Row>
      )}
      {stepIndex !== null && (
        <StatusStepper steps={STEPS.map(getStepLabel)} currentIndex={stepIndex} />
      )}
    </Card>
  );
}
