import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaveBalance } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';

function BalanceRow({ balance }: { balance: LeaveBalance }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { leaveType, remainingDays, pendingDays, takenDays } = balance;
  const usage = [
    takenDays > 0 && t('leave.takenDays', { count: takenDays }),
    pendingDays > 0 && t('leave.pendingDays', { count: pendingDays }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <Column gap="none" fill>
          <Text variant="bodyStrong">{leaveType.name}</Text>
          <Text variant="caption" color="secondary">
            {usage || t('leave.noneTaken')}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="screenTitle">{formatNumber(remainingDays)}</Text>
          <Text variant="caption" color="secondary">
            {t('leave.daysLeft', { count: remainingDays })}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label={t('leave.remaining', { count: remainingDays })}
        segments={[
          { value: remainingDays - pendingDays, color: 'success' },
          { value: Math.min(pendingDays, remainingDays), color: 'primary' },
        ]}
        total={remainingDays + takenDays}
      />
    </Column>
  );
}

export function BalanceList({ balances }: { balances: LeaveBalance[] }) {
  const { t } = useTranslation();
  if (balances.every(({ remainingDays, takenDays }) => remainingDays === 0 && takenDays === 0))
    return <Notice tone="info" icon="wallet" message={t('leave.noBalance')} />;
  return (
    <RowGroup>
      {balances.map((balance) => (
        <BalanceRow key={balance.leaveType.id} balance={balance} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
