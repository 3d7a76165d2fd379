import { useTranslation } from 'react-i18next';
import type { LeaveOverview } from '../../../api/generated/lanyard.schemas';
import {
  useUserBalanceHistoryQuery,
  useUserLeaveOverviewQuery,
} from '../../../api/leave-administration';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { BalanceEntryRow } from '../../../features/leave/BalanceEntryRow';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { RecordList } from '../../../features/queries/RecordList';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';

function BalanceSummary({ overview }: { overview: LeaveOverview }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { displayName } = overview.user;
  return (
    <>
      <RowGroup>
        <ListRow leading={<Avatar name={displayName} />} title={displayName} />
      </RowGroup>
      <SectionHeader title={t('admin.balances.daysLeft')} />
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
