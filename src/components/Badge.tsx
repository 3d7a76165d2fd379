import { StyleSheet } from 'react-native';
import { radii, spacing, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
