import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { StepValues } from './jha-values';
import { calculateRiskScore, getRiskLabel, getRiskTone } from './risk';

/** The risk scores before and after the controls. It renders nothing without a score. */
export function RiskChange({
  scoreBefore,
  scoreAfter,
}: {
  scoreBefore: number | null;
  scoreAfter: number | null;
}) {
  const { t } = useTranslation();
  const hasBothScores = scoreBefore !== null && scoreAfter !== null;

  function renderScore(score: number | null, name: string) {
    if (score === null) return null;
    const namedLabel = `${name}: ${getRiskLabel(score)}`;
    return (
      <Row accessible aria-label={namedLabel}>
        <Badge tone={getRiskTone(score)} label={hasBothScores ? getRiskLabel(score) : namedLabel} />
      </Row>
    );
  }

  if (scoreBefore === null && scoreAfter === null) return null;
  return (
    <Row gap="xs" wrap>
      {renderScore(scoreBefore, t('jhas.risk.riskBefore'))}
      {hasBothScores && <Icon name="arrow-forward" size={14} />}
      {renderScore(scoreAfter, t('jhas.risk.riskAfter'))}
    </Row>
  );
}

function StepFact({
  isHazard = false,
  label,
  text,
}: {
  isHazard?: boolean;
  label: string;
  text: string;
}) {
  if (text === '') return null;
  return (
    <Row align="flex-start">
      <Icon
        name={isHazard ? 'warning' : 'shield-checkmark'}
        size={18}
        color={isHazard ? 'danger' : 'success'}
      />
      <Column gap="none" fill>
        <Text variant="captionStrong" color="secondary">
          {label}
        </Text>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

/** The content of a step's card. */
export function StepSummary({ number, step }: { number: number; step: StepValues }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controlLabel = [
    t('jhas.fields.control'),
    step.controlLevel && t(`jhas.controlLevels.${step.controlLevel}`),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Row>
        <Column style={styles.number}>
          <Text variant="captionStrong" color="background" align="center">
            {number}
          </Text>
        </Column>
        <Text variant="cardTitle">{step.text || t('jhas.form.stepNumber', { number })}</Text>
      </Row>
      <StepFact isHazard label={t('jhas.fields.hazard')} text={step.hazard} />
      <StepFact label={controlLabel} text={step.control} />
      <RiskChange
        scoreBefore={calculateRiskScore(step.riskBefore)}
        scoreAfter={calculateRiskScore(step.riskAfter)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  number: {
    minWidth: 26,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
