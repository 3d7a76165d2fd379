import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  unit: 'day' | 'week' | 'month';
  onStep: (step: -1 | 1) => void;
  isLastPeriod?: boolean;
  /** A control between the title and the arrows. */
  action?: ReactNode;
}

export function PeriodStepper({
  title,
  subtitle,
  unit,
  onStep,
  isLastPeriod,
  action,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Column gap="none" fill>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
      <IconButton
        icon="chevron-back"
        label={t(`attendance.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t(`attendance.next.${unit}`)}
        disabled={isLastPeriod}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
