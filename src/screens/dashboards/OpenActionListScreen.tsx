import { useTranslation } from 'react-i18next';
import { useOpenActionListQuery } from '../../api/dashboards';
import { Pill, PillRow } from '../../components/Pill';
import { RecordList } from '../../features/queries/RecordList';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { TaskCard } from '../../features/tasks/TaskCard';
import type { ScreenProps } from '../../types/routes';

const OVERDUE_OPTIONS = [
  { overdue: undefined, labelKey: 'common.all' },
  { overdue: true, labelKey: 'dashboards.actions.overdue' },
  { overdue: false, labelKey: 'dashboards.actions.onTrack' },
] as const;

export function OpenActionListScreen({ route, navigation }: ScreenProps<'OpenActionList'>) {
  const { t } = useTranslation();
  const { filters } = route.params;
  const query = useOpenActionListQuery(filters);
  const updateFilters = (changes: typeof filters) =>
    navigation.setParams({ filters: { ...filters, ...changes } });

  return (
    <RecordList
      query={query}
      header={
        <PillRow>
          {OVERDUE_OPTIONS.map(({ overdue, labelKey }) => (
            <Pill
              key={labelKey}
              label={t(labelKey)}
              isSelected={filters.overdue === overdue}
              onPress={() => updateFilters({ overdue })}
            />
          ))}
          <SiteFilterPill
            siteId={filters.siteId}
            onChange={(siteId) => updateFilters({ siteId })}
          />
        </PillRow>
      }
      renderItem={(action) => <TaskCard task={{ ...action, allowedActions: [] }} />}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('dashboards.actions.emptyTitle'),
        message: t('dashboards.actions.emptyMessage'),
      }}
      onClearFilters={
        (filters.overdue !== undefined || filters.siteId !== undefined) &&
        (() => navigation.setParams({ filters: {} }))
      }
    />
  );
}
