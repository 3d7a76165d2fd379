import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/theme-context';
import { useFormatters } from '../use-formatters';
import type { ChartDatum } from './chart-types';
import { createDonutSlices, sumValues } from './geometry';
import { LegendRow } from './LegendRow';

const DIAMETER = 100;
const RADIUS = DIAMETER / 2;
/** A narrower legend moves under the ring. */
const MIN_LEGEND_WIDTH = 136;

interface DonutChartProps {
  title: string;
  data: ChartDatum[];
  onPressTotal: () => void;
}

export function DonutChart({ title, data, onPressTotal }: DonutChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const total = formatNumber(sumValues(data));
  return (
    <Row gap="lg" justify="center" wrap>
      <Touchable
        aria-label={t('dashboards.total', { title, total })}
        onPress={onPressTotal}
        style={styles.ring}
      >
        <Svg
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
          style={StyleSheet.absoluteFill}
        >
          {createDonutSlices(data, RADIUS).map(({ path, color }) => (
            <Path key={path} d={path} fill={colors[color]} />
          ))}
        </Svg>
        <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.total}>
          {total}
        </Text>
      </Touchable>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LEGEND_WIDTH * fontScale }}>
        {data.map((datum) => (
          <LegendRow key={datum.label} datum={datum} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  total: { maxWidth: DIAMETER * 0.64 },
});
