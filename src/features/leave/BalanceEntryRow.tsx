import { useTranslation } from 'react-i18next';
import type { LeaveBalanceEntry } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../use-formatters';

export function BalanceEntryRow({ entry }: { entry: LeaveBalanceEntry }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime, formatNumber } = useFormatters();
  const { leaveType, changeDays, remainingDays, reason, leaveRequest, actor, at } = entry;
  const isIncrease = changeDays > 0;
  const cause = leaveRequest
    ? t('leave.taken', { dates: formatDateRange(leaveRequest.from, leaveRequest.to) })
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
              {t('leave.balanceAfter', { days: remainingDays })}
            </Text>
          </Column>
        }
      />
    </RowGroup>
  );
}
