import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface RecordCardProps {
  /** The number and kind, such as "TSK-0142 · Inspection". */
  overline: string;
  title: string;
  badge: ReactNode;
  personName?: string;
  time?: { label: string; icon?: IconName; color?: ColorName };
  /** Marks the leading edge, for a record that needs attention. */
  highlight?: Tone;
  children?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** One row of a module's list: number, title, status, person and time. */
export function RecordCard({
  overline,
  title,
  badge,
  personName,
  time,
  highlight,
  children,
  onPress,
  onLongPress,
}: RecordCardProps) {
  const { colors } = useTheme();
  const highlightStyle = highlight && { ...styles.highlight, borderLeftColor: colors[highlight] };
  return (
    <Card onPress={onPress} onLongPress={onLongPress} style={[styles.card, highlightStyle]}>
      <Row justify="space-between">
        <Text variant="captionStrong" color="secondary" numberOfLines={1}>
          {overline}
        </Text>
        {badge}
      </Row>
      <Text variant="cardTitle" numberOfLines={2}>
        {title}
      </Text>
      {children}
      <Row justify="space-between" wrap>
        {personName !== undefined && (
          <Row style={styles.shrink}>
            <Avatar name={personName} size={28} />
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {personName}
            </Text>
          </Row>
        )}
        {time && (
          <Row gap="xs" style={styles.shrink}>
            <Icon name={time.icon ?? 'time-outline'} size={15} color={time.color} />
            <Text variant="captionStrong" color={time.color ?? 'secondary'}>
              {time.label}
            </Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  highlight: { borderLeftWidth: spacing.xs, paddingLeft: spacing.md },
  shrink: { flexShrink: 1 },
});
