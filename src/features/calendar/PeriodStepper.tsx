import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface PeriodStepperProps {
  title: string;
  unit: 'day' | 'week' | 'month';
  onStep: (step: -1 | 1) => void;
  isLastPeriod?: boolean;
  /** A control between the title and the arrows. */
  action?: ReactNode;
}

export function PeriodStepper({ title, unit, onStep, isLastPeriod, action }: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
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

const styles = StyleSheet.create({ title: { flex: 1 } });
