import type { ReactNode } from 'react';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SummaryCardProps {
  /** An avatar or an icon tile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export const SUMMARY_ICON_SIZE = 56;

/** The card that opens a screen and names its subject. */
export function SummaryCard({ leading, title, subtitle, children }: SummaryCardProps) {
  return (
    <Card>
      <Row gap="md">
        {leading}
        <Column gap="none" fill>
          <Text variant="screenTitle">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
