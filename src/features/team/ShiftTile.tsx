import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RosterShift } from '../../api/generated/lanyard.schemas';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, sizes, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';

export const SHIFT_TONES: Record<RosterShift, Tone> = {
  A: 'success',
  B: 'accent',
  C: 'info',
  off: 'neutral',
};

/** Returns a function that words a shift: "Shift A" or "Day off". */
export function useGetShiftName() {
  const { t } = useTranslation();
  return (shift: RosterShift) =>
    shift === 'off' ? t('roster.dayOff') : t('common.shift', { shift });
}

export function ShiftSymbol({ shift }: { shift: RosterShift }) {
  if (shift === 'off') return <Icon name="bed-outline" size={16} color="neutral" />;
  return (
    <Text variant="cardTitle" color={SHIFT_TONES[shift]} maxFontSizeMultiplier={1.4}>
      {shift}
    </Text>
  );
}

/** Decorative: the text beside it names the shift. */
export function ShiftTile({ shift }: { shift: RosterShift }) {
  const { tints } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tints[SHIFT_TONES[shift]] }]}>
      <ShiftSymbol shift={shift} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
