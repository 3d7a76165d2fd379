import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, type ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** 48 points high, for a button inside a card or row. */
  isCompact?: boolean;
  /** The button's share of a row's width. */
  flex?: number;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, ColorName>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  isCompact,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const isLink = variant === 'link';
  const color = LABEL_COLORS[variant];
  const backgroundColor = {
    primary: colors.primary,
    secondary: colors.input,
    danger: tints.danger,
    link: undefined,
  }[variant];
  const minHeight = isCompact || isLink ? sizes.touchTarget : sizes.primaryButton;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor, minHeight, flex },
        variant === 'secondary' && { borderWidth: 1, borderColor: colors.divider },
        isLink && styles.link,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={isLink ? 'captionStrong' : 'cardTitle'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isLoading,
  disabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.iconButton, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  link: { paddingHorizontal: 0, minWidth: sizes.touchTarget },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
