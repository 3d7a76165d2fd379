import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import { useFormatters } from '../use-formatters';
import { COLUMN_COLOR, HIGHLIGHT_COLOR, type ChartColumn, type ChartDatum } from './chart-types';
import { createLengthScale } from './geometry';
import { LegendRow } from './LegendRow';

const PLOT_HEIGHT = 112;
const BAR_WIDTH = 28;
const BAR_RADIUS = 5;
/** The page gutter and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

function Bar({ height, highlightedHeight }: { height: number; highlightedHeight: number }) {
  const { colors } = useTheme();
  if (height === 0) return null;
  const shape = { width: BAR_WIDTH, rx: BAR_RADIUS };
  return (
    <View>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect {...shape} height={height} fill={colors[COLUMN_COLOR]} />
        {highlightedHeight > 0 && (
          <Rect
            {...shape}
            height={highlightedHeight}
            fill={colors[HIGHLIGHT_COLOR]}
            stroke={colors.surface}
          />
        )}
      </Svg>
    </View>
  );
}

export function ColumnChart({ columns, data }: { columns: ChartColumn[]; data: ChartDatum[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const getHeight = createLengthScale(columns, PLOT_HEIGHT);
  const minWidth = sizes.touchTarget * Math.max(1, fontScale);
  const overflowWidth = columns.length * minWidth - (width - HORIZONTAL_INSET);
  // Six columns fit a 320-point screen only by using the card's padding. More of them scroll.
  const bleedWidth = Math.min(Math.max(0, overflowWidth / 2), spacing.lg);
  const isScrollable = overflowWidth > 2 * spacing.lg;

  return (
    <Column gap="sm">
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={{ marginHorizontal: -bleedWidth }}
        contentContainerStyle={[styles.columns, isScrollable && { paddingHorizontal: bleedWidth }]}
      >
        {columns.map((column) => (
          <Touchable
            key={column.accessibilityLabel}
            aria-label={column.accessibilityLabel}
            onPress={column.onPress}
            style={[styles.column, { minWidth }]}
          >
            <View style={styles.plot}>
              <View style={styles.gridLines} />
              <Text
                variant="captionStrong"
                color={column.value > 0 ? 'text' : 'secondary'}
                style={styles.value}
              >
                {formatNumber(column.value)}
              </Text>
              <Bar
                height={getHeight(column.value)}
                highlightedHeight={getHeight(column.highlightedValue)}
              />
            </View>
            <Text variant="caption" color="secondary" align="center">
              {column.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {isScrollable && (
        <Text variant="caption" color="secondary" align="center">
          {t('dashboards.swipeForEarlier')}
        </Text>
      )}
      <View>
        {data.map((datum) => (
          <LegendRow key={datum.label} datum={datum} />
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  columns: { flexGrow: 1 },
  column: { flex: 1, gap: spacing.xs },
  plot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: PLOT_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  value: { paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
  gridLines: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: PLOT_HEIGHT / 2,
    height: PLOT_HEIGHT / 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
