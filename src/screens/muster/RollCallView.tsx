import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  MusterAction,
  MusterCheckInStatus,
  MusterEntryStatus,
} from '../../api/generated/lanyard.schemas';
import { useMusterTimelineQuery, type RollCall } from '../../api/muster';
import { Button, IconButton } from '../../components/Button';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { useSheet } from '../../components/Sheet';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useExport } from '../../features/export/use-export';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { CachedDataNotice } from '../../features/queries/QueryStatus';
import { useSearchText } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import { useIsOnline } from '../../store/connection-store';
import { EntrySheet } from './EntrySheet';
import { useMusterReports } from './muster-outbox';
import { buildMusterPdf } from './muster-pdf';
import { PersonList } from './PersonList';
import { ENTRY_STATUSES, type RollCallEntry } from './roll-call';
import { RollCallButtons } from './RollCallButtons';
import { RollCallRow } from './RollCallRow';
import { LivePermitsNotice, MusterReportFacts, RollCallSummary } from './RollCallSummary';
import { StatusPills } from './StatusPills';
import { usePinnedRows } from './use-pinned-rows';
import { useMatchingEntries, useRollCall } from './use-roll-call';

/** The roll call of a running muster, or the report of an ended one. `muster` is the data of `query`. */
export function RollCallView({
  muster,
  query,
}: {
  muster: RollCall;
  query: UseQueryResult<RollCall>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const openSheet = useSheet();
  const { exportPdf, isExporting } = useExport();
  const { search, searchFieldProps } = useSearchText();
  const [statusFilter, setStatusFilter] = useState<MusterEntryStatus>();
  const { serverEntries, entries, unsentItems, outcome } = useRollCall(muster, query);
  const { recordCheckIn, reportSafe } = useMusterReports(muster.id);
  const { pinnedRows, pinRow } = usePinnedRows();
  const timelineQuery = useMusterTimelineQuery(muster.id, { enabled: false });
  const isDisconnected = !useIsOnline() || query.isError;

  const isAllowed = (action: MusterAction) => muster.allowedActions.includes(action);
  const canCheckIn = isAllowed('checkIn');
  const matchingEntries = useMatchingEntries(serverEntries, entries, search);
  const groups = (statusFilter ? [statusFilter] : ENTRY_STATUSES).map((status) => ({
    title: t(`muster.statuses.${status}`),
    persons: matchingEntries.filter(
      (entry) => (pinnedRows[entry.personId]?.status ?? entry.status) === status,
    ),
  }));

  function confirmEntry(entry: RollCallEntry, height: number) {
    pinRow(entry.personId, { status: entry.status, height });
    return recordCheckIn(entry, 'safe');
  }

  async function openEntry(entry: RollCallEntry) {
    const status = await openSheet<MusterCheckInStatus>({ title: entry.displayName }, (close) => (
      <EntrySheet entry={entry} siteId={muster.siteId} onCheckIn={canCheckIn ? close : undefined} />
    ));
    if (status) await recordCheckIn(entry, status);
  }

  function clearFilters() {
    setStatusFilter(undefined);
    searchFieldProps.onChangeText('');
  }

  async function exportReport() {
    const { data: timeline } = isDisconnected ? timelineQuery : await timelineQuery.refetch();
    const report = { muster, entries, outcome, fetchedAt: query.dataUpdatedAt };
    await exportPdf(buildMusterPdf({ ...report, auditEvents: timeline?.auditEvents }, formatters));
  }

  const canReportSafe =
    isAllowed('reportSafe') && !unsentItems.some((item) => item.operation === 'reportMusterSafe');
  return (
    <>
      <HeaderActions title={muster.number}>
        <IconButton
          icon="share-outline"
          label={t('common.exportPdf')}
          isLoading={isExporting || timelineQuery.isFetching}
          onPress={exportReport}
        />
        <MenuButton
          actions={[
            canReportSafe && {
              icon: 'shield-checkmark',
              label: t('muster.own.reportSafe'),
              onPress: reportSafe,
            },
            {
              icon: 'time',
              label: t('timeline.title'),
              onPress: () => navigation.navigate('MusterTimeline', { id: muster.id }),
            },
          ]}
        />
      </HeaderActions>
      <PersonList
        groups={groups}
        getId={(entry) => entry.personId}
        renderPerson={(entry) => (
          <RollCallRow
            entry={entry}
            minHeight={pinnedRows[entry.personId]?.height}
            onOpen={() => openEntry(entry)}
            onConfirm={canCheckIn ? (height) => confirmEntry(entry, height) : undefined}
          />
        )}
        header={
          <>
            <RollCallSummary muster={muster} entries={entries} outcome={outcome} />
            <UnsentRows
              items={unsentItems.filter((item) => item.status === 'failed' || item.isUrgent)}
            />
            <LivePermitsNotice muster={muster} />
            <MusterReportFacts muster={muster} />
            {entries.length > 0 && (
              <>
                <SearchField {...searchFieldProps} placeholder={t('muster.search')} />
                <StatusPills
                  entries={entries}
                  showsEmpty={muster.status === 'running'}
                  value={statusFilter}
                  onChange={setStatusFilter}
                />
              </>
            )}
          </>
        }
        emptyMessage={
          entries.length > 0 && (
            <StateMessage
              icon="search"
              title={t('common.noResults')}
              message={t('common.noResultsHint')}
              action={{ label: t('common.clearFilters'), onPress: clearFilters }}
            />
          )
        }
        footer={
          (canCheckIn || canReportSafe || isDisconnected) && (
            <>
              <CachedDataNotice query={query} />
              {isDisconnected && unsentItems.length > 0 && (
                <Text variant="captionStrong" color="warning" align="center">
                  {t('muster.unsentCount', { count: unsentItems.length })}
                </Text>
              )}
              {canCheckIn && (
                <RollCallButtons
                  muster={muster}
                  entries={entries}
                  isAllClear={outcome.kind === 'allClear'}
                />
              )}
              {!canCheckIn && canReportSafe && (
                <Button
                  icon="shield-checkmark"
                  label={t('muster.own.reportSafe')}
                  onPress={reportSafe}
                />
              )}
            </>
          )
        }
        onRefresh={query.refetch}
      />
    </>
  );
}
