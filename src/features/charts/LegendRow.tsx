import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { useFormatters } from '../use-formatters';
import { getAccessibilityLabel, type ChartDatum, type FigureNote } from './chart-types';

export function NoteText({ note }: { note: FigureNote | undefined }) {
  if (!note) return null;
  return (
    <Text variant="captionStrong" color={note.color ?? 'secondary'}>
      {note.text}
    </Text>
  );
}

/** A value with the chevron that marks it as pressable. */
export function LinkedValue({ value }: { value: number }) {
  const { formatNumber } = useFormatters();
  return (
    <Row gap="xs">
      <Text variant="cardTitle">{formatNumber(value)}</Text>
      <Icon name="chevron-forward" size={14} />
    </Row>
  );
}

export function LegendRow({ datum }: { datum: ChartDatum }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={getAccessibilityLabel(datum)} onPress={datum.onPress} style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: colors[datum.color] }]} />
      <Column gap="none" fill>
        <Text>{datum.label}</Text>
        <NoteText note={datum.note} />
      </Column>
      <LinkedValue value={datum.value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
