import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RosterShift } from '../../api/generated/lanyard.schemas';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SHIFT_TONES, ShiftSymbol, useGetShiftName } from '../../features/team/ShiftTile';
import { useUser } from '../../store/session-store';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import type { CellValue } from './roster-edits';

interface ShiftPaletteProps {
  /** Makes the buttons a radio group. */
  selectedValue?: CellValue;
  /** Names the last button, whose value is null. */
  removeLabel: string;
  onPress: (value: CellValue) => void;
}

export function ShiftPalette({ selectedValue, removeLabel, onPress }: ShiftPaletteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const { shiftTimes } = useUser().organization;
  const getShiftName = useGetShiftName();
  const isRadioGroup = selectedValue !== undefined;

  function getCaption(value: CellValue): string {
    if (value === null) return removeLabel;
    return value === 'off' ? t('roster.off') : shiftTimes[value].start;
  }

  return (
    <Row role={isRadioGroup ? 'radiogroup' : undefined} gap="xs" align="stretch">
      {[...Object.values(RosterShift), null].map((value) => (
        <Touchable
          key={value ?? 'remove'}
          role={isRadioGroup ? 'radio' : 'button'}
          aria-checked={isRadioGroup ? value === selectedValue : undefined}
          aria-label={value ? getShiftName(value) : removeLabel}
          onPress={() => onPress(value)}
          style={[
            styles.button,
            value ? { backgroundColor: tints[SHIFT_TONES[value]] } : styles.removeButton,
            value === selectedValue && styles.selected,
          ]}
        >
          <View style={styles.symbol}>
            {value ? <ShiftSymbol shift={value} /> : <Icon name="backspace-outline" />}
          </View>
          <Text
            variant="badge"
            color={value ? SHIFT_TONES[value] : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {getCaption(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    minHeight: sizes.primaryButton,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  symbol: { minHeight: spacing.xl, justifyContent: 'center' },
  removeButton: { borderColor: colors.divider },
  selected: { borderColor: colors.text },
}));
