import { useTranslation } from 'react-i18next';
import type { LeaveBalanceEntry, LeaveOverview } from '../../../api/generated/lanyard.schemas';
import {
  useUserBalanceHistoryQuery,
  useUserLeaveOverviewQuery,
} from '../../../api/leave-administration';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { RecordList } from '../../../features/queries/RecordList';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../SummaryCard';

function BalanceEntryRow({ entry }: { entry: LeaveBalanceEntry }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  const { leaveType, changeDays, remainingDays, reason, leaveRequest, actor, at } = entry;
  const isIncrease = changeDays > 0;
  const cause = leaveRequest
    ? t('admin.balances.leaveTaken', {
        from: formatDate(leaveRequest.from),
        to: formatDate(leaveRequest.to),
      })
    : reason;
  const byline = [actor?.displayName, formatDateTime(at)].filter(Boolean).join(' · ');
  return (
    <RowGroup>
      <ListRow
        title={leaveType.name}
        subtitle={`${cause}\n${byline}`}
        trailing={
          <Column gap="none" align="flex-end">
            <Text variant="screenTitle" color={isIncrease ? 'success' : 'danger'}>
              {`${isIncrease ? '+' : '−'}${formatNumber(Math.abs(changeDays))}`}
            </Text>
            <Text variant="caption" color="secondary">
              {t('admin.balances.remaining', { days: remainingDays })}
            </Text>
          </Column>
        }
      />
    </RowGroup>
  );
}

function BalanceSummary({ overview }: { overview: LeaveOverview }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { displayName } = overview.user;
  return (
    <>
      <SummaryCard
        leading={<Avatar name={displayName} size={SUMMARY_ICON_SIZE} />}
        title={displayName}
        subtitle={t('admin.balances.daysLeft')}
      />
      <RowGroup>
        {overview.balances.map(({ leaveType, remainingDays, pendingDays, takenDays }) => (
          <ListRow
            key={leaveType.id}
            title={leaveType.name}
            subtitle={t('admin.balances.usage', { takenDays, pendingDays })}
            trailing={<Text variant="pageTitle">{formatNumber(remainingDays)}</Text>}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('admin.history')} />
    </>
  );
}

export function UserLeaveBalancesScreen({ navigation, route }: ScreenProps<'UserLeaveBalances'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const overviewQuery = useUserLeaveOverviewQuery(userId);
  const historyQuery = useUserBalanceHistoryQuery({ userId });
  return (
    <QueryGate query={overviewQuery}>
      {(overview) => (
        <RecordList
          query={historyQuery}
          header={<BalanceSummary overview={overview} />}
          renderItem={(entry) => <BalanceEntryRow entry={entry} />}
          emptyState={{
            icon: 'sunny',
            title: t('admin.balances.emptyTitle'),
            message: t('admin.balances.emptyMessage'),
          }}
          footer={
            <Button
              icon="create-outline"
              label={t('admin.balances.adjust')}
              onPress={() => navigation.navigate('LeaveAdjustmentForm', { user: overview.user })}
            />
          }
        />
      )}
    </QueryGate>
  );
}
