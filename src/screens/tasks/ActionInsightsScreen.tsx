import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionClosure, ActionInsights } from '../../api/generated/lanyard.schemas';
import { useActionInsightsQuery, type TaskFilters } from '../../api/tasks';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { PillRow } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { BarChart } from '../../features/charts/BarChart';
import type { ChartDatum } from '../../features/charts/chart-types';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';

function BarSection({ title, note, data }: { title: string; note?: string; data: ChartDatum[] }) {
  if (data.length === 0) return null;
  return (
    <Section title={title} note={note}>
      <Card>
        <BarChart data={data} />
      </Card>
    </Section>
  );
}

function ClosureCard({ closure }: { closure: ActionClosure }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { periodDays, closedCount, onTimeCount, onTimePercent } = closure;
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="cardTitle">
          {t('tasks.insights.onTime')}
        </Text>
        <Text variant="display">
          {onTimePercent === null
            ? '–'
            : t('tasks.insights.onTimePercent', { percent: formatNumber(onTimePercent, 0) })}
        </Text>
      </Column>
      <ProgressBar
        label={t('tasks.insights.onTime')}
        segments={[
          { value: onTimeCount, color: 'success' },
          { value: closedCount - onTimeCount, color: 'danger' },
        ]}
      />
      <Text variant="caption" color="secondary">
        {closedCount === 0
          ? t('tasks.insights.noneClosed', { periodDays })
          : t('tasks.insights.closure', { onTimeCount, closedCount, periodDays })}
      </Text>
    </Card>
  );
}

interface OverdueSectionsProps {
  insights: ActionInsights;
  /** `filters` narrows the overdue actions to those that a bar counts. */
  onOpen: (filters: TaskFilters) => void;
}

function OverdueSections({ insights, onOpen }: OverdueSectionsProps) {
  const { t } = useTranslation();
  const totalCount = insights.ageing.reduce((sum, bucket) => sum + bucket.overdueCount, 0);
  if (totalCount === 0) {
    return (
      <StateMessage
        icon="checkmark-done"
        tone="success"
        title={t('tasks.empty.noOverdueTitle')}
        message={t('tasks.empty.noOverdueMessage')}
      />
    );
  }
  return (
    <>
      <BarSection
        title={t('tasks.insights.ageing')}
        note={t('tasks.insights.overdueCount', { count: totalCount })}
        data={insights.ageing.map(({ minDays, maxDays, from, to, overdueCount }, index) => ({
          label:
            maxDays === null
              ? t('tasks.insights.overDays', { days: minDays - 1 })
              : t('tasks.insights.dayRange', { minDays, maxDays }),
          value: overdueCount,
          color: index === 0 ? 'primary' : 'danger',
          onPress: () => onOpen({ from: from ?? undefined, to }),
        }))}
      />
      <BarSection
        title={t('tasks.insights.byAssignee')}
        data={insights.overdueByAssignee.map(({ assignee, overdueCount }) => ({
          label: assignee.displayName,
          value: overdueCount,
          color: 'primary',
          onPress: () => onOpen({ assigneeId: assignee.id }),
        }))}
      />
      <BarSection
        title={t('tasks.insights.byCompany')}
        data={insights.overdueByCompany.map(({ contractorCompany, overdueCount }) => ({
          label: contractorCompany,
          value: overdueCount,
          color: 'primary',
          onPress: () => onOpen({ contractorCompany }),
        }))}
      />
    </>
  );
}

export function ActionInsightsScreen({ route, navigation }: ScreenProps<'ActionInsights'>) {
  const { sites } = useUser();
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const query = useActionInsightsQuery(siteId);
  const openOverdueActions = (filters: TaskFilters) =>
    navigation.push('ActionTracker', { filters: { ...filters, siteId, state: 'overdue' } });
  return (
    <QueryScreen
      query={query}
      header={
        sites.length > 1 && (
          <PillRow>
            <SiteFilterPill siteId={siteId} onChange={setSiteId} />
          </PillRow>
        )
      }
    >
      {(insights) => (
        <>
          <ClosureCard closure={insights.closure} />
          <OverdueSections insights={insights} onOpen={openOverdueActions} />
        </>
      )}
    </QueryScreen>
  );
}
