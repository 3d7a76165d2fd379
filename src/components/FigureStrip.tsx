import { View } from 'react-native';
import { radii, sizes, spacing, type ColorName } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string | number;
  color?: ColorName;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Two to four figures side by side. Put it in a `Card`. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch">
      {figures.map(({ label, value, color, isSelected, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <View key={label} style={[styles.cell, index > 0 && styles.dividedCell]}>
            <Container
              accessible
              aria-label={`${label}: ${value}`}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.figure, isSelected && styles.selected]}
            >
              <Text variant="pageTitle" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </Text>
              <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.5}>
                {label}
              </Text>
            </Container>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { flex: 1, paddingHorizontal: 2 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.input },
}));
