import { useTranslation } from 'react-i18next';
import { useOwnLeaveHistoryQuery } from '../../api/leave';
import { BalanceEntryRow } from '../../features/leave/BalanceEntryRow';
import { RecordList } from '../../features/queries/RecordList';

export function LeaveHistoryScreen() {
  const { t } = useTranslation();
  return (
    <RecordList
      query={useOwnLeaveHistoryQuery()}
      renderItem={(entry) => <BalanceEntryRow entry={entry} />}
      emptyState={{
        icon: 'wallet',
        tone: 'info',
        title: t('leave.historyEmptyTitle'),
        message: t('leave.historyEmptyMessage'),
      }}
    />
  );
}
