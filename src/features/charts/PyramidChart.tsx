import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { useFormatters } from '../use-formatters';
import { getAccessibilityLabel, getContrastColor, type ChartDatum } from './chart-types';
import { createPyramidLayerPath } from './geometry';
import { NoteText } from './LegendRow';

/** The coordinate system of one layer, which stretches to the size of its row. */
const LAYER_BOX = { width: 100, height: 100 };

/** The first datum is the top. A layer's width shows its rank, and its number shows its value. */
export function PyramidChart({ data }: { data: ChartDatum[] }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.pyramid}>
      {data.map((datum, index) => (
        <Touchable
          key={datum.label}
          aria-label={getAccessibilityLabel(datum)}
          onPress={datum.onPress}
          style={styles.row}
        >
          <View style={styles.layer}>
            <View style={StyleSheet.absoluteFill}>
              <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${LAYER_BOX.width} ${LAYER_BOX.height}`}
                preserveAspectRatio="none"
              >
                <Path
                  d={createPyramidLayerPath(index, data.length, LAYER_BOX)}
                  fill={colors[datum.color]}
                />
              </Svg>
            </View>
            <Text
              variant="screenTitle"
              color={getContrastColor(datum.color)}
              maxFontSizeMultiplier={1.2}
            >
              {formatNumber(datum.value)}
            </Text>
          </View>
          <Column gap="none" fill>
            <Text variant="bodyStrong">{datum.label}</Text>
            <Text variant="caption" color="secondary">
              {datum.description}
            </Text>
            <NoteText note={datum.note} />
          </Column>
          <Icon name="chevron-forward" size={14} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pyramid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 76 },
  layer: { width: '48%', alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
