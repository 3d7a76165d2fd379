import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { exportPermits } from '../../../api/generated';
import type { ListPermitsParams } from '../../../api/generated/lanyard.schemas';
import { usePermitListQuery } from '../../../api/permits';
import { SearchField } from '../../../components/TextField';
import { useHasPermission } from '../../../features/access';
import { CsvExportHeader } from '../../../features/export/CsvExportHeader';
import { useListFilters } from '../../../features/filters/use-list-filters';
import { UnsentRows } from '../../../features/outbox/UnsentRows';
import { RecordList } from '../../../features/queries/RecordList';
import { useOpenRecord } from '../../../features/record-links';
import { useCurrentTime } from '../../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../../outbox/use-outbox-items';
import type { ScreenProps } from '../../../types/routes';
import { useUnsentReports } from '../permit-outbox';
import { ClosureBacklogNotice, LiveBoard } from './LiveBoard';
import { PermitCard } from './PermitCard';
import { isLiveFilter, PermitFilterRow } from './PermitFilterRow';
import { RequestPermitButton } from './RequestPermitButton';

export function PermitListScreen({ route }: ScreenProps<'PermitList'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const openRecord = useOpenRecord();
  const isFocused = useIsFocused();
  const canRequest = useHasPermission('permits.request');
  const canReadSite = useHasPermission('safetyRecords.read');
  const {
    params: filters,
    searchFieldProps,
    changeFilters,
    onClearFilters,
  } = useListFilters<ListPermitsParams>(
    route.params?.filters ?? (canReadSite ? { state: 'live' } : {}),
  );
  const isLive = isLiveFilter(filters);
  const query = usePermitListQuery(filters, { isPolling: isLive && isFocused });
  const unsentReports = useUnsentReports();
  const unsentRequests = useOperationItems(['createPermit']);
  const drafts = useDrafts('permit.');

  // The map and the figures need every live permit, not only the first page.
  const { fetchNextPage } = query;
  const needsNextPage = isLive && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const isBoardComplete = isLive && !query.isPlaceholderData && !query.hasNextPage;
  const isNarrowed = Object.values(filters).filter(Boolean).length > (isLive ? 1 : 0);
  const emptyKey = isLive ? 'permits.board.noneLive' : 'permits.board.empty';
  return (
    <>
      <CsvExportHeader baseName="permits" download={(options) => exportPermits(filters, options)} />
      <RecordList
        query={query}
        renderItem={(permit) => <PermitCard permit={permit} now={now} />}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
            <PermitFilterRow filters={filters} onChange={changeFilters} />
            <UnsentRows
              items={[...unsentReports, ...unsentRequests]}
              drafts={drafts}
              onOpenItem={({ orderKey, recordId }) => openRecord('permit', orderKey ?? recordId)}
            />
            {isLive && (
              <ClosureBacklogNotice
                siteId={filters.siteId}
                onPress={() =>
                  changeFilters({ state: 'awaiting_closure_confirmation', status: undefined })
                }
              />
            )}
            {isBoardComplete && (
              <LiveBoard
                permits={query.data?.pages.flatMap((page) => page.items) ?? []}
                now={now}
              />
            )}
          </>
        }
        footer={canRequest && <RequestPermitButton />}
        emptyState={{
          icon: 'document-text',
          title: t(`${emptyKey}.title`),
          message: t(`${emptyKey}.message`),
          action: onClearFilters
            ? { label: t('common.seeAll'), onPress: onClearFilters }
            : undefined,
        }}
        onClearFilters={isNarrowed && onClearFilters}
      />
    </>
  );
}
