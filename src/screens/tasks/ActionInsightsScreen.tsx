import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ActionClosure, ActionInsights } from '../../api/generated/lanyard.schemas';
import { useActionInsightsQuery, type TaskFilters } from '../../api/tasks';
import { Avatar } from '../../components/Avatar';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PillRow } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { spacing, type ColorName } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';

interface Bar {
  label: string;
  count: number;
  color: ColorName;
  hasAvatar?: boolean;
  /** Narrows the overdue actions to those that the bar counts. */
  filters: TaskFilters;
}

interface BarSectionProps {
  title: string;
  note?: string;
  bars: Bar[];
  onOpen: (filters: TaskFilters) => void;
}

function BarSection({ title, note, bars, onOpen }: BarSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (bars.length === 0) return null;
  const maxCount = Math.max(...bars.map((bar) => bar.count));
  return (
    <Section title={title} note={note}>
      <RowGroup>
        {bars.map(({ label, count, color, hasAvatar, filters }) => (
          <Touchable
            key={JSON.stringify(filters)}
            aria-label={`${label}: ${t('tasks.insights.overdueCount', { count })}`}
            onPress={() => onOpen(filters)}
            style={styles.bar}
          >
            {hasAvatar && <Avatar name={label} />}
            <Column gap="xs" fill>
              <Row justify="space-between">
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="cardTitle" style={styles.count}>
                  {formatNumber(count)}
                </Text>
              </Row>
              <ProgressBar label={label} segments={[{ value: count, color }]} total={maxCount} />
            </Column>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        ))}
      </RowGroup>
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
          {onTimePercent === null ? '–' : `${formatNumber(onTimePercent, 0)}%`}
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

function OverdueSections({
  insights,
  onOpen,
}: { insights: ActionInsights } & Pick<BarSectionProps, 'onOpen'>) {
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
        onOpen={onOpen}
        bars={insights.ageing.map(({ minDays, maxDays, from, to, overdueCount }, index) => ({
          label:
            maxDays === null
              ? t('tasks.insights.overDays', { days: minDays - 1 })
              : t('tasks.insights.dayRange', { minDays, maxDays }),
          count: overdueCount,
          color: index === 0 ? 'primary' : 'danger',
          filters: { from: from ?? undefined, to },
        }))}
      />
      <BarSection
        title={t('tasks.insights.byAssignee')}
        onOpen={onOpen}
        bars={insights.overdueByAssignee.map(({ assignee, overdueCount }) => ({
          label: assignee.displayName,
          count: overdueCount,
          color: 'primary',
          hasAvatar: true,
          filters: { assigneeId: assignee.id },
        }))}
      />
      <BarSection
        title={t('tasks.insights.byCompany')}
        onOpen={onOpen}
        bars={insights.overdueByCompany.map(({ contractorCompany, overdueCount }) => ({
          label: contractorCompany,
          count: overdueCount,
          color: 'primary',
          filters: { contractorCompany },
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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  count: { flexShrink: 0 },
});
