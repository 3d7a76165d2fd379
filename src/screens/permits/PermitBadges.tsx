import { useTranslation } from 'react-i18next';
import type { HeightCheckState, PermitType } from '../../api/generated/lanyard.schemas';
import { Badge, type BadgeProps } from '../../components/Badge';
import { PERMIT_TYPE_ICONS } from '../../features/permits/permit-type-icons';
import type { PermitPhase } from './permit-state';

type Appearance = Omit<BadgeProps, 'label'>;

const PHASE_APPEARANCES: Record<PermitPhase, Appearance> = {
  requested: { tone: 'warning' },
  approved: { tone: 'info' },
  active: { tone: 'success', icon: 'play' },
  suspended: { tone: 'danger', icon: 'hand-left' },
  awaitingClosureConfirmation: { tone: 'warning', icon: 'return-down-back' },
  closed: { tone: 'neutral' },
  withdrawn: { tone: 'neutral' },
  expired: { tone: 'neutral' },
  rejected: { tone: 'danger' },
};

const HEIGHT_CHECK_APPEARANCES: Record<HeightCheckState, Appearance> = {
  missing: { tone: 'warning', icon: 'ellipse-outline' },
  failed: { tone: 'danger', icon: 'close-circle' },
  fitness_missing: { tone: 'warning', icon: 'fitness' },
  passed: { tone: 'success', icon: 'checkmark-circle' },
};

export function PermitPhaseBadge({ phase }: { phase: PermitPhase }) {
  const { t } = useTranslation();
  return <Badge {...PHASE_APPEARANCES[phase]} label={t(`permits.phases.${phase}`)} />;
}

export function PermitTypeBadge({ type }: { type: PermitType }) {
  const { t } = useTranslation();
  return <Badge tone="accent" icon={PERMIT_TYPE_ICONS[type]} label={t(`permits.types.${type}`)} />;
}

export function HeightCheckBadge({ state }: { state: HeightCheckState }) {
  const { t } = useTranslation();
  return <Badge {...HEIGHT_CHECK_APPEARANCES[state]} label={t(`permits.height.states.${state}`)} />;
}
