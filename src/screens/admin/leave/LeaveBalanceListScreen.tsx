import { useTranslation } from 'react-i18next';
import type {
  LeaveBalanceListItem,
  ListLeaveBalancesParams,
} from '../../../api/generated/lanyard.schemas';
import { useLeaveBalanceListQuery } from '../../../api/leave-administration';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import { createOptionFilter, createSiteFilter } from '../../../features/filters/filter-definitions';
import { FilterRow } from '../../../features/filters/FilterControls';
import { useListFilters } from '../../../features/filters/use-list-filters';
import { RecordList } from '../../../features/queries/RecordList';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';
import { useUserTypeOptions } from '../user-type-options';

function BalanceCard({ item, onPress }: { item: LeaveBalanceListItem; onPress: () => void }) {
  const { formatNumber } = useFormatters();
  const { user, trade, contractorCompany, balances } = item;
  const occupation = [trade, contractorCompany].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={user.displayName} />
        <Column gap="none" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          {occupation !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {occupation}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row gap="xs" wrap>
        {balances.map(({ leaveType, remainingDays }) => (
          <Badge
            key={leaveType.id}
            tone={remainingDays > 0 ? 'success' : 'neutral'}
            label={`${leaveType.name} ${formatNumber(remainingDays)}`}
          />
        ))}
      </Row>
    </Card>
  );
}

export function LeaveBalanceListScreen({ navigation }: ScreenProps<'LeaveBalanceList'>) {
  const { t } = useTranslation();
  const filters = useListFilters<ListLeaveBalancesParams>();
  const query = useLeaveBalanceListQuery(filters.params);
  const typeOptions = useUserTypeOptions();
  const pills = [
    createOptionFilter(filters, 'type', t('admin.users.employment'), typeOptions),
    createSiteFilter(filters),
  ];

  return (
    <RecordList
      query={query}
      header={
        <>
          <SearchField {...filters.searchFieldProps} placeholder={t('admin.users.search')} />
          <FilterRow pills={pills} />
        </>
      }
      getGroupTitle={() => t('admin.balances.daysLeft')}
      renderItem={(item) => (
        <BalanceCard
          item={item}
          onPress={() => navigation.navigate('UserLeaveBalances', { userId: item.user.id })}
        />
      )}
      emptyState={{
        icon: 'people',
        title: t('admin.users.emptyTitle'),
        message: t('admin.setup.hints.addUsers'),
      }}
      onClearFilters={filters.onClearFilters}
      footer={
        <Button
          icon="people"
          label={t('admin.balances.adjustMany')}
          onPress={() => navigation.navigate('LeaveAdjustmentForm')}
        />
      }
    />
  );
}
