import { useTranslation } from 'react-i18next';
import { exportHeightPermits } from '../../../api/generated';
import type { ListPermitsParams } from '../../../api/generated/lanyard.schemas';
import { useHeightPermitListQuery } from '../../../api/permits';
import { SearchField } from '../../../components/TextField';
import { useHasPermission } from '../../../features/access';
import { CsvExportHeader } from '../../../features/export/CsvExportHeader';
import { useListFilters } from '../../../features/filters/use-list-filters';
import { UnsentRows } from '../../../features/outbox/UnsentRows';
import { RecordList } from '../../../features/queries/RecordList';
import { useCurrentTime } from '../../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../../outbox/use-outbox-items';
import { PermitCard } from './PermitCard';
import { PermitFilterRow } from './PermitFilterRow';
import { RequestPermitButton } from './RequestPermitButton';

export function HeightPermitListScreen() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const canRequest = useHasPermission('permits.request');
  const {
    params: filters,
    searchFieldProps,
    changeFilters,
    onClearFilters,
  } = useListFilters<ListPermitsParams>();
  const query = useHeightPermitListQuery(filters);
  const unsentChecks = useOperationItems(['recordHeightCheck']);
  const drafts = useDrafts('permit.heightCheck.');

  return (
    <>
      <CsvExportHeader
        baseName="work-at-height"
        download={(options) => exportHeightPermits(filters, options)}
      />
      <RecordList
        query={query}
        renderItem={(permit) => <PermitCard permit={permit} now={now} showsHeightCheck />}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
            <PermitFilterRow filters={filters} onChange={changeFilters} isHeightList />
            <UnsentRows items={unsentChecks} drafts={drafts} />
          </>
        }
        footer={canRequest && <RequestPermitButton type="work_at_height" />}
        emptyState={{
          icon: 'arrow-up-circle',
          title: t('permits.height.empty.title'),
          message: t('permits.height.empty.message'),
        }}
        onClearFilters={onClearFilters}
      />
    </>
  );
}
