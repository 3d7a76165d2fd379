import { useTranslation } from 'react-i18next';
import { usePendingApprovalListQuery } from '../../api/dashboards';
import {
  DashboardApprovalAge,
  type DashboardPendingApproval,
} from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { FilterPill } from '../../components/FilterPill';
import { PillRow } from '../../components/Pill';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { APPROVAL_KINDS } from '../../features/approvals/describe-approval';
import { createEnumOptions } from '../../features/options';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';

function PendingApprovalCard({ approval }: { approval: DashboardPendingApproval }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openRecord = useOpenRecord();
  const { id, kind, requester, approver, site, createdAt } = approval;
  const { recordType, tone } = APPROVAL_KINDS[kind];
  return (
    <RecordCard
      overline={site.name}
      title={requester.displayName}
      badge={<Badge tone={tone} label={t(`approvals.kinds.${kind}`)} />}
      time={{ label: t('approvals.asked', { time: formatDateTime(createdAt) }) }}
      onPress={() => openRecord(recordType, id)}
    >
      <Text variant="caption" color="secondary">
        {approver
          ? t('dashboards.approvals.waitingFor', { name: approver.displayName })
          : t('dashboards.approvals.waitingForSite')}
      </Text>
    </RecordCard>
  );
}

export function PendingApprovalListScreen({
  route,
  navigation,
}: ScreenProps<'PendingApprovalList'>) {
  const { t } = useTranslation();
  const { filters } = route.params;
  const query = usePendingApprovalListQuery(filters);
  const updateFilters = (changes: typeof filters) =>
    navigation.setParams({ filters: { ...filters, ...changes } });
  const ageOptions = createEnumOptions(DashboardApprovalAge, (value) =>
    t(`dashboards.approvals.ages.${value}`),
  );

  return (
    <RecordList
      query={query}
      header={
        <PillRow>
          <FilterPill
            icon="hourglass-outline"
            label={t('dashboards.approvals.age')}
            options={ageOptions}
            value={filters.age}
            onChange={(age) => updateFilters({ age })}
          />
          <SiteFilterPill
            siteId={filters.siteId}
            onChange={(siteId) => updateFilters({ siteId })}
          />
        </PillRow>
      }
      renderItem={(approval) => <PendingApprovalCard approval={approval} />}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('dashboards.approvals.emptyTitle'),
        message: t('dashboards.approvals.emptyMessage'),
      }}
      onClearFilters={
        (filters.age !== undefined || filters.siteId !== undefined) &&
        (() => navigation.setParams({ filters: {} }))
      }
    />
  );
}
