import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Shift, type RosterTotals } from '../../api/generated/lanyard.schemas';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { DAY_INSET, useScreenWeekPadding } from '../../features/calendar/week-layout';
import { SHIFT_TONES } from '../../features/team/ShiftTile';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

const MAX_FONT_SCALE = 1.3;

/** The number of users on each shift, under each date. Screen readers get it from the header. */
export function ShiftTotals({ totals }: { totals: RosterTotals[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useScreenWeekPadding();
  return (
    <Column aria-hidden gap="xs" style={styles.totals}>
      <Text variant="label" color="secondary" style={styles.totalsTitle}>
        {t('roster.totals')}
      </Text>
      <Row gap="none" style={{ paddingHorizontal }}>
        {totals.map((dayTotals) => (
          <View key={dayTotals.date} style={styles.dayTotals}>
            {Object.values(Shift).map((shift) => (
              <Row key={shift} gap="none" justify="space-between">
                <Text
                  variant="badge"
                  color={SHIFT_TONES[shift]}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {shift}
                </Text>
                <Text
                  variant="badge"
                  color={dayTotals[shift] > 0 ? 'text' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {dayTotals[shift]}
                </Text>
              </Row>
            ))}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  totals: { paddingVertical: spacing.md, backgroundColor: colors.surface },
  totalsTitle: { paddingHorizontal: spacing.lg },
  dayTotals: {
    flex: 1,
    gap: 2,
    marginHorizontal: DAY_INSET,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.input,
  },
}));
