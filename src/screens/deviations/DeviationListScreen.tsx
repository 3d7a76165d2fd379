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
import { FilterPill } from '../../components/FilterPill';
import { RecordCard } from '../../components/RecordCard';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/csv-export/CsvExportHeader';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import {
  FilterRow,
  PeriodFilterPill,
  TogglePill,
} from '../../features/safety-records/FilterControls';
import { useListFilters } from '../../features/safety-records/use-list-filters';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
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

interface DeviationFiltersProps {
  filters: ListDeviationsParams;
  onChange: (changes: ListDeviationsParams) => void;
}

function DeviationFilters({ filters, onChange }: DeviationFiltersProps) {
  const { t } = useTranslation();
  const userOptions = useUserOptions();
  const statusOptions = Object.values(DeviationStatus).map((value) => ({
    value,
    label: t(`deviations.status.${value}`),
  }));
  return (
    <FilterRow
      pills={[
        {
          key: 'status',
          value: filters.status,
          pill: (
            <FilterPill
              label={t('common.status')}
              options={statusOptions}
              value={filters.status}
              onChange={(status) => onChange({ status })}
            />
          ),
        },
        {
          key: 'expiringSoon',
          value: filters.expiringSoon,
          pill: (
            <TogglePill
              label={t('deviations.expiringSoon')}
              value={filters.expiringSoon}
              onChange={(expiringSoon) => onChange({ expiringSoon })}
            />
          ),
        },
        {
          key: 'period',
          value: filters.from ?? filters.to,
          pill: <PeriodFilterPill period={filters} onChange={onChange} />,
        },
        {
          key: 'siteId',
          value: filters.siteId,
          pill: (
            <SiteFilterPill siteId={filters.siteId} onChange={(siteId) => onChange({ siteId })} />
          ),
        },
        {
          key: 'requesterId',
          value: filters.requesterId,
          pill: (
            <FilterPill
              label={t('deviations.requester')}
              options={userOptions}
              value={filters.requesterId}
              onChange={(requesterId) => onChange({ requesterId })}
            />
          ),
        },
      ]}
    />
  );
}

export function DeviationListScreen({ route, navigation }: ScreenProps<'DeviationList'>) {
  const { t } = useTranslation();
  const canRequest = useHasPermission('deviations.request');
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<ListDeviationsParams>(route.params?.filters);
  const query = useDeviationListQuery(params);
  const unsentItems = useOperationItems(['createDeviation']);
  const drafts = useDrafts('deviation.');

  const header = (
    <>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
      <DeviationFilters filters={params} onChange={changeFilters} />
      <UnsentRows items={unsentItems} drafts={drafts} />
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
            onPress={() => navigation.navigate('DeviationDetail', { id: deviation.id })}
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
