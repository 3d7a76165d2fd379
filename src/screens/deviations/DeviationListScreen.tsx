import { useTranslation } from 'react-i18next';
import { useDeviationListQuery } from '../../api/deviations';
import { exportDeviations } from '../../api/generated';
import {
  DeviationStatus,
  type Deviation,
  type ListDeviationsParams,
} from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RecordCard } from '../../components/RecordCard';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import {
  createOptionFilter,
  createPeriodFilter,
  createSiteFilter,
  createToggleFilter,
} from '../../features/filters/filter-definitions';
import { FilterRow } from '../../features/filters/FilterControls';
import { useListFilters, type ListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { describeExpiry, getCurrentStatus, STATUS_TONES } from './deviation-status';

function DeviationCard({ deviation, onPress }: { deviation: Deviation; onPress: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const status = getCurrentStatus(deviation, formatters.getToday());
  const warningTone = deviation.expiringSoon ? 'warning' : undefined;
  const expiry = {
    label: describeExpiry(deviation, formatters),
    icon: 'hourglass-outline',
    color: warningTone,
  } as const;
  return (
    <RecordCard
      overline={`${deviation.number} · ${deviation.site.name}`}
      title={deviation.standard}
      badge={<Badge tone={STATUS_TONES[status]} label={t(`deviations.status.${status}`)} />}
      personName={deviation.requester.displayName}
      time={
        status === 'rejected' ? { label: formatters.formatDateTime(deviation.createdAt) } : expiry
      }
      highlight={warningTone}
      onPress={onPress}
    />
  );
}

function DeviationFilters(filters: ListFilters<ListDeviationsParams>) {
  const { t } = useTranslation();
  const userOptions = useUserOptions();
  const statusOptions = createEnumOptions(DeviationStatus, (value) =>
    t(`deviations.status.${value}`),
  );
  return (
    <FilterRow
      pills={[
        createOptionFilter(filters, 'status', t('common.status'), statusOptions),
        createToggleFilter(filters, 'expiringSoon', t('deviations.expiringSoon')),
        createPeriodFilter(filters),
        createSiteFilter(filters),
        createOptionFilter(filters, 'requesterId', t('deviations.requester'), userOptions),
      ]}
    />
  );
}

export function DeviationListScreen({ route, navigation }: ScreenProps<'DeviationList'>) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const canRequest = useHasPermission('deviations.request');
  const filters = useListFilters<ListDeviationsParams>(route.params?.filters);
  const { params, searchFieldProps, onClearFilters } = filters;
  const query = useDeviationListQuery(params);
  const unsentItems = useOperationItems(['createDeviation']);
  const drafts = useDrafts('deviation.');

  const header = (
    <>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
      <DeviationFilters {...filters} />
      <UnsentRows
        items={unsentItems}
        drafts={drafts}
        onOpenItem={({ recordId }) => openRecord('deviation', recordId)}
      />
    </>
  );

  return (
    <>
      <CsvExportHeader
        baseName="deviations"
        download={(options) => exportDeviations(params, options)}
      />
      <RecordList
        query={query}
        header={header}
        renderItem={(deviation) => (
          <DeviationCard
            deviation={deviation}
            onPress={() => openRecord('deviation', deviation.id)}
          />
        )}
        emptyState={{
          icon: 'git-branch',
          title: t('deviations.emptyTitle'),
          message: t('deviations.emptyMessage'),
        }}
        onClearFilters={onClearFilters}
        footer={
          canRequest && (
            <Button
              icon="add"
              label={t('deviations.request')}
              onPress={() => navigation.navigate('DeviationForm')}
            />
          )
        }
      />
    </>
  );
}
