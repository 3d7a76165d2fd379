import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Buttons under the message. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Notice({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  onPress,
  children,
}: NoticeProps) {
  const style = [styles.notice, { backgroundColor: useTheme().tints[tone] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column gap="none" fill>
        {title !== undefined && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'captionStrong'} color={tone} style={styles.message}>
          {message}
        </Text>
        {children}
      </Column>
    </>
  );
  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.button,
  },
  message: { lineHeight: 20 },
});
