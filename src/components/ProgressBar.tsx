import { View } from 'react-native';
import { radii, spacing, type ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  segments: { value: number; color: ColorName }[];
  /** The length of the whole bar. The default is the sum of the segments. */
  total?: number;
}

export function ProgressBar({ label, segments, total }: ProgressBarProps) {
  const { colors } = useTheme();
  const sum = segments.reduce((subtotal, segment) => subtotal + segment.value, 0);
  const remainder = (total ?? sum) - sum;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={{
        flexDirection: 'row',
        gap: 2,
        height: spacing.sm,
        borderRadius: radii.pill,
        overflow: 'hidden',
        backgroundColor: colors.divider,
      }}
    >
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={{ flex: value, backgroundColor: colors[color] }} />,
      )}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}

/** The steps of a workflow. The last step shows as complete once it is reached. */
export function StatusStepper({ steps, currentIndex }: { steps: string[]; currentIndex: number }) {
  const { colors } = useTheme();
  function getStepColor(index: number): string {
    if (index > currentIndex) return colors.divider;
    return index < currentIndex || index === steps.length - 1 ? colors.success : colors.primary;
  }
  return (
    <Row accessible role="progressbar" aria-label={steps[currentIndex]} gap="xs" align="flex-start">
      {steps.map((step, index) => (
        <Column key={step} gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
          <View
            style={{ height: 5, borderRadius: radii.pill, backgroundColor: getStepColor(index) }}
          />
          <Text
            variant="badge"
            maxFontSizeMultiplier={1.3}
            color={index === currentIndex ? 'text' : 'secondary'}
          >
            {step}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
