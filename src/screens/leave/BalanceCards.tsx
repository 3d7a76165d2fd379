import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaveBalance } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';

export function BalanceCards({ balances }: { balances: LeaveBalance[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row align="stretch" wrap>
      {balances.map(({ leaveType, remainingDays, pendingDays, takenDays }) => {
        const usage = t('leave.usage', { taken: takenDays, pending: pendingDays });
        return (
          <Card key={leaveType.id} style={styles.card}>
            <Column gap="none">
              <Text variant="captionStrong">{leaveType.name}</Text>
              <Row gap="xs" align="baseline" wrap>
                <Text variant="pageTitle">{formatNumber(remainingDays)}</Text>
                <Text variant="caption" color="secondary">
                  {t('leave.daysLeft', { count: remainingDays })}
                </Text>
              </Row>
            </Column>
            <ProgressBar
              label={usage}
              segments={[
                { value: remainingDays - pendingDays, color: 'success' },
                { value: Math.min(pendingDays, remainingDays), color: 'primary' },
              ]}
              total={remainingDays + takenDays}
            />
            <Text variant="caption" color="secondary">
              {usage}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', gap: spacing.sm, padding: spacing.md },
});
