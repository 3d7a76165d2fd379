import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TaskFilters } from '../../api/tasks';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useHasPermission } from '../../features/access';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';
import { TaskListView } from './TaskListView';
import { useTaskList, type TaskListController } from './use-task-list';

const DEFAULT_FILTERS: TaskFilters = { state: 'unverified' };

const SUMMARY_FIGURES = [
  { state: 'overdue', countKey: 'overdueCount', color: 'danger' },
  { state: 'on_track', countKey: 'onTrackCount', color: 'primary' },
  { state: 'to_verify', countKey: 'toVerifyCount', color: 'success' },
] as const;

/** Each figure toggles its filter. */
function TrackerSummary({ list }: { list: TaskListController }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const summary = list.summaryQuery.data;
  return (
    <Card style={styles.summary}>
      <FigureStrip
        figures={SUMMARY_FIGURES.map(({ state, countKey }) => {
          const isSelected = list.filters.state === state;
          return {
            label: t(`tasks.state.${state}`),
            value: summary ? formatNumber(summary[countKey]) : '–',
            color: state === 'overdue' && summary?.overdueCount ? 'danger' : 'text',
            isSelected,
            onPress: () =>
              list.updateFilters({ state: isSelected ? 'unverified' : state, status: undefined }),
          };
        })}
      />
      <Row gap="lg">
        <Column fill>
          <ProgressBar
            label={t('tasks.summaryBar')}
            segments={SUMMARY_FIGURES.map(({ countKey, color }) => ({
              value: summary?.[countKey] ?? 0,
              color,
            }))}
          />
        </Column>
        <Button
          variant="link"
          icon="stats-chart"
          label={t('tasks.insights.title')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ActionInsights', { siteId: list.filters.siteId }),
            )
          }
        />
      </Row>
    </Card>
  );
}

function ActionTracker({ initialFilters }: { initialFilters: TaskFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAssign = useHasPermission('actions.assign');
  const list = useTaskList('correctiveActions', initialFilters);
  const createAction = {
    label: t('tasks.newAction'),
    icon: 'add',
    onPress: () => navigation.navigate('TaskForm', { corrective: true }),
  } as const;
  return (
    <>
      <HeaderActions>
        <MenuButton
          actions={[canAssign && createAction, ...list.menuActions]}
          isLoading={list.isExporting}
        />
      </HeaderActions>
      <TaskListView
        list={list}
        header={<TrackerSummary list={list} />}
        emptyState={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('tasks.empty.trackerTitle'),
          message: t('tasks.empty.trackerMessage'),
          action: canAssign ? createAction : undefined,
        }}
      />
    </>
  );
}

export function ActionTrackerScreen({ route }: ScreenProps<'ActionTracker'>) {
  const filters = route.params?.filters ?? DEFAULT_FILTERS;
  return <ActionTracker key={JSON.stringify(filters)} initialFilters={filters} />;
}

const styles = StyleSheet.create({ summary: { gap: 0, paddingBottom: spacing.xs } });
