import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A short figure at the trailing edge, such as "3 of 4 ready". */
  note?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, note, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <View style={styles.dot} />
      <Text role="heading" variant="label" color="secondary" style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="captionStrong" color="secondary">
          {note}
        </Text>
      )}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: spacing.xl, marginTop: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
}));
