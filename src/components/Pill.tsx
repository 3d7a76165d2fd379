import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radii, sizes, spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A 'button' pill opens a list of choices and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Pill({ label, isSelected, onPress, icon, role = 'radio' }: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {role === 'button' && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

/** Pills in one line that scrolls from edge to edge of the screen. */
export function PillRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
