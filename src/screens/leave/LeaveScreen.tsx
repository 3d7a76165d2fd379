import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportLeaveRequests } from '../../api/generated';
import {
  LeaveStatus,
  ListLeaveRequestsScope,
  type LeaveRequestListItem,
  type ListLeaveRequestsParams,
} from '../../api/generated/lanyard.schemas';
import { useLeaveOverviewQuery, useLeaveRequestListQuery } from '../../api/leave';
import { Button } from '../../components/Button';
import { FilterPill } from '../../components/FilterPill';
import { PillRow } from '../../components/Pill';
import { RecordCard } from '../../components/RecordCard';
import { Section, SectionHeader } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { RequestStatusBadge } from '../../features/approvals/RequestStatus';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { useListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { BalanceList } from './BalanceList';

/** The user's own request names its approver, and anybody else's names the requester. */
function LeaveRequestCard({ request, isOwn }: { request: LeaveRequestListItem; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const openRecord = useOpenRecord();
  return (
    <RecordCard
      overline={request.leaveType.name}
      title={formatDateRange(request.from, request.to)}
      badge={<RequestStatusBadge status={request.status} />}
      personName={(isOwn ? request.approver : request.user)?.displayName}
      time={{
        icon: 'sunny-outline',
        label: request.halfDay ? t('leave.halfDay') : t('time.days', { count: request.days }),
      }}
      onPress={() => openRecord('leaveRequest', request.id)}
    />
  );
}

export function LeaveScreen({ navigation }: ScreenProps<'Leave'>) {
  const { t } = useTranslation();
  const canDecide = useHasPermission('leave.decide');
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<Pick<ListLeaveRequestsParams, 'search' | 'status'>>();
  const [scope, setScope] = useState<ListLeaveRequestsScope>('mine');
  const isOwn = scope === 'mine';
  const filters = isOwn ? { scope } : { ...params, scope };
  const query = useLeaveRequestListQuery(filters);
  const balances = useLeaveOverviewQuery().data?.balances;
  const unsentItems = useOperationItems(['createLeaveRequest']);
  const drafts = useDrafts('leave.');

  const ownHeader = (
    <>
      {balances !== undefined && balances.length > 0 && (
        <Section
          title={t('leave.balances')}
          action={{ label: t('leave.history'), onPress: () => navigation.navigate('LeaveHistory') }}
        >
          <BalanceList balances={balances} />
        </Section>
      )}
      <SectionHeader title={t('leave.requests')} />
      <UnsentRows items={unsentItems} drafts={drafts} />
    </>
  );
  const teamHeader = (
    <>
      <SearchField {...searchFieldProps} placeholder={t('attendance.searchPeople')} />
      <PillRow>
        <FilterPill
          label={t('common.status')}
          options={createEnumOptions(LeaveStatus, (value) => t(`approvals.statuses.${value}`))}
          value={params.status}
          onChange={(status) => changeFilters({ status })}
        />
      </PillRow>
    </>
  );

  return (
    <>
      <CsvExportHeader
        baseName="leave"
        download={(options) => exportLeaveRequests(filters, options)}
      />
      <RecordList
        query={query}
        header={
          <>
            {canDecide && (
              <SegmentedControl
                options={createEnumOptions(ListLeaveRequestsScope, (value) =>
                  t(`leave.scopes.${value}`),
                )}
                value={scope}
                onChange={setScope}
              />
            )}
            {isOwn ? ownHeader : teamHeader}
          </>
        }
        renderItem={(request) => <LeaveRequestCard request={request} isOwn={isOwn} />}
        emptyState={{
          icon: 'sunny',
          tone: 'info',
          title: t('leave.emptyTitle'),
          message: t('leave.emptyMessage'),
        }}
        onClearFilters={!isOwn && onClearFilters}
        footer={
          isOwn && (
            <Button
              icon="add"
              label={t('leave.request')}
              onPress={() => navigation.navigate('LeaveForm')}
            />
          )
        }
      />
    </>
  );
}
