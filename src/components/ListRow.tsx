import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type ColorName, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, such as an avatar. */
  leading?: ReactNode;
}

function RowBody({
  title,
  subtitle,
  subtitleColor = 'secondary',
  icon,
  tone = 'accent',
  leading,
}: RowContent) {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContent {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowBody {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowBody {...content} />
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

interface CheckRowProps extends RowContent {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const CHECK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

/** A disabled row is not dimmed, because its subtitle may give the reason. */
export function CheckRow({ role, isChecked, onPress, disabled, ...content }: CheckRowProps) {
  const icon = CHECK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.opaque]}
    >
      <RowBody {...content} />
      <Icon
        name={disabled && !isChecked ? 'ban' : icon}
        size={26}
        color={isChecked ? 'accent' : 'inputBorder'}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row toggles, because a switch alone is too small for a gloved thumb. A tick marks "on". */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowBody {...content} />
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: value ? colors.primary : colors.inputBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onMedia }]}>
          {value && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
      </View>
    </Touchable>
  );
}

/** A labelled value on a detail screen. */
export function FactRow({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: ColorName;
}) {
  return (
    <Column gap="none" style={styles.fact}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color={valueColor} selectable>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.md,
  },
  opaque: { opacity: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fact: { paddingVertical: spacing.md },
});
