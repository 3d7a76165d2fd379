import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportObservations } from '../../api/generated';
import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';
import { useObservationListQuery } from '../../api/observations';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { useListFilters, type ListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { OutboxItem } from '../../store/outbox-store';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { ObservationCard } from './ObservationCard';
import { ObservationFilters } from './ObservationFilters';
import { ObservationMapView } from './ObservationMapView';

/** The pins of every observation ever made would cover the site. */
const DEFAULT_MAP_DAY_COUNT = 30;

const VIEWS = ['list', 'map'] as const;

type ObservationView = (typeof VIEWS)[number];

interface ObservationListProps {
  filters: ListFilters<ListObservationsParams>;
  viewSwitch: ReactNode;
}

function ObservationList({ filters, viewSwitch }: ObservationListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const canReport = useHasPermission('observations.report');
  const query = useObservationListQuery(filters.params);
  const unsentItems = useOperationItems(['reportObservation', 'reportAnonymousObservation']);
  const drafts = useDrafts('observation.');

  function openUnsentItem({ isAnonymous, recordId }: OutboxItem) {
    // Once it is sent, the detail screen would request an anonymous report under its author's session.
    if (isAnonymous) navigation.navigate('UnsentItems');
    else navigation.navigate('ObservationDetail', { id: recordId });
  }

  return (
    <RecordList
      query={query}
      renderItem={(observation) => <ObservationCard observation={observation} />}
      getGroupTitle={({ observedOn }) => formatRelativeDate(observedOn)}
      header={
        <>
          {viewSwitch}
          <ObservationFilters {...filters} />
          <UnsentRows items={unsentItems} drafts={drafts} onOpenItem={openUnsentItem} />
        </>
      }
      footer={
        canReport && (
          <Button
            icon="add"
            label={t('observations.report')}
            onPress={() => navigation.navigate('ObservationForm')}
          />
        )
      }
      emptyState={{
        icon: 'eye',
        tone: 'accent',
        title: t('observations.list.emptyTitle'),
        message: t('observations.list.emptyMessage'),
      }}
      onClearFilters={filters.onClearFilters}
    />
  );
}

export function ObservationListScreen({ route }: ScreenProps<'ObservationList'>) {
  const { t } = useTranslation();
  const canReadSite = useHasPermission('safetyRecords.read');
  const filters = useListFilters<ListObservationsParams>(route.params?.filters);
  const [view, setView] = useState<ObservationView>('list');
  const { getToday } = useFormatters();

  function changeView(newView: ObservationView) {
    const isUnfiltered = !filters.onClearFilters;
    if (newView === 'map' && isUnfiltered)
      filters.changeFilters({ from: addDaysToDate(getToday(), 1 - DEFAULT_MAP_DAY_COUNT) });
    setView(newView);
  }

  const viewSwitch = canReadSite && (
    <SegmentedControl
      options={VIEWS.map((value) => ({ value, label: t(`observations.views.${value}`) }))}
      value={view}
      onChange={changeView}
    />
  );

  return (
    <>
      <CsvExportHeader
        baseName="observations"
        download={(options) => exportObservations(filters.params, options)}
      />
      {view === 'map' ? (
        <ObservationMapView
          filters={filters}
          viewSwitch={viewSwitch}
          onShowList={() => setView('list')}
        />
      ) : (
        <ObservationList filters={filters} viewSwitch={viewSwitch} />
      )}
    </>
  );
}
