import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, sizes, spacing, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ResultOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  tone: Tone;
}

interface ResultButtonsProps<Value> {
  label: string;
  options: ResultOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Three buttons fit an icon beside their label down to this width, at the default text size. */
const INLINE_ICON_MIN_WIDTH = 380;

/** The outcomes of a check side by side. The chosen one fills with its colour. */
export function ResultButtons<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ResultButtonsProps<Value>) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = options.length > 2 && width / fontScale < INLINE_ICON_MIN_WIDTH;
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'surface' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.button,
              isStacked && styles.stacked,
              { backgroundColor: colors[isSelected ? option.tone : 'input'] },
            ]}
          >
            <Icon name={option.icon} size={18} color={color} />
            <Text variant="bodyStrong" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.primaryButton,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
});
