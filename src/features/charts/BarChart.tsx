import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { getAccessibilityLabel, type ChartDatum } from './chart-types';
import { createLengthScale } from './geometry';
import { LinkedValue, NoteText } from './LegendRow';

const BAR_SHAPE = { height: 10, rx: 5 };
/** A shorter bar loses its round ends and reads as empty. */
const MIN_PERCENTAGE = 3;

/** Horizontal bars, which leave room for long labels. */
export function BarChart({ data }: { data: ChartDatum[] }) {
  const { colors } = useTheme();
  const getPercentage = createLengthScale(data, 100);
  return (
    <View>
      {data.map((datum, index) => (
        <Touchable
          key={index}
          aria-label={getAccessibilityLabel(datum)}
          onPress={datum.onPress}
          style={styles.row}
        >
          <Row>
            <Row fill wrap>
              <Text>{datum.label}</Text>
              <NoteText note={datum.note} />
            </Row>
            <LinkedValue value={datum.value} />
          </Row>
          <Svg width="100%" height={BAR_SHAPE.height}>
            <Rect {...BAR_SHAPE} width="100%" fill={colors.input} />
            <Rect
              {...BAR_SHAPE}
              width={
                datum.value > 0 ? `${Math.max(getPercentage(datum.value), MIN_PERCENTAGE)}%` : 0
              }
              fill={colors[datum.color]}
            />
          </Svg>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
