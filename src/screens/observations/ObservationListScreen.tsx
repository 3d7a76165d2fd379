import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportObservations } from '../../api/generated';
import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';
import { useObservationListQuery } from '../../api/observations';
import { Button, IconButton } from '../../components/Button';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { useListFilters, type ListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { ObservationCard } from './ObservationCard';
import { ObservationFilters } from './ObservationFilters';
import { ObservationMapView } from './ObservationMapView';

/** The pins of every observation ever made would cover the site. */
const DEFAULT_MAP_DAY_COUNT = 30;

function ObservationList({ filters }: { filters: ListFilters<ListObservationsParams> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const canReport = useHasPermission('observations.report');
  const query = useObservationListQuery(filters.params);
  const unsentItems = useOperationItems(['reportObservation', 'reportAnonymousObservation']);
  const drafts = useDrafts('observation.');
  return (
    <RecordList
      query={query}
      renderItem={(observation) => <ObservationCard observation={observation} />}
      getGroupTitle={({ observedOn }) => formatRelativeDate(observedOn)}
      header={
        <>
          <ObservationFilters {...filters} />
          <UnsentRows items={unsentItems} drafts={drafts} />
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
  const [isMapShown, setIsMapShown] = useState(false);
  const { getToday } = useFormatters();

  function toggleMap() {
    const isUnfiltered = !filters.onClearFilters;
    if (!isMapShown && isUnfiltered)
      filters.changeFilters({ from: addDaysToDate(getToday(), 1 - DEFAULT_MAP_DAY_COUNT) });
    setIsMapShown(!isMapShown);
  }

  return (
    <>
      <CsvExportHeader
        baseName="observations"
        download={(options) => exportObservations(filters.params, options)}
      >
        {canReadSite && (
          <IconButton
            icon={isMapShown ? 'list' : 'map-outline'}
            label={t(isMapShown ? 'observations.map.showList' : 'observations.map.show')}
            onPress={toggleMap}
          />
        )}
      </CsvExportHeader>
      {isMapShown ? (
        <ObservationMapView filters={filters} onShowList={() => setIsMapShown(false)} />
      ) : (
        <ObservationList filters={filters} />
      )}
    </>
  );
}
