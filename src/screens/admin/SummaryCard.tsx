import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface SummaryCardProps {
  /** An avatar or an icon tile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export const SUMMARY_ICON_SIZE = 56;

/** The card that opens an administration screen and names its subject. */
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
