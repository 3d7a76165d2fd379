import { t } from 'i18next';
import type {
  DashboardActions,
  DashboardIncidents,
  DashboardInjuries,
  ObservationKind,
  SafetyDashboard,
} from '../../api/generated/lanyard.schemas';
import { hasAccess } from '../../features/access';
import { COLUMN_COLOR, HIGHLIGHT_COLOR } from '../../features/charts/chart-types';
import { MIN_SERIOUS_SEVERITY } from '../../features/safety-records/severity';
import { appModules } from '../../modules';
import type {
  ComparisonContext,
  DashboardBlock,
  DashboardContent,
  DashboardContext,
  PeriodFilters,
} from './dashboard-content';
import { describeChange } from './describe-change';
import {
  describeActivePermits,
  describeCompliance,
  describeDaysSinceLostTime,
  describeInjuryRate,
} from './safety-figures';

/** The action list's `overdue` filter for each of the tracker's states. */
const OVERDUE_FILTERS = { unfinished: undefined, on_track: false, overdue: true };

function describeIncidents(
  { count, previousCount, months }: DashboardIncidents,
  filters: PeriodFilters,
  { navigate, formatters: { formatDateWithPattern }, hasPreviousPeriod }: ComparisonContext,
): DashboardBlock {
  const columns = months.map(({ from, to, ...counts }) => ({
    label: formatDateWithPattern(from, 'MMM'),
    accessibilityLabel: t('dashboards.incidents.month', {
      month: formatDateWithPattern(from, 'MMMM yyyy'),
      ...counts,
    }),
    value: counts.count,
    highlightedValue: counts.seriousCount,
    onPress: () => navigate('IncidentList', { filters: { ...filters, from, to } }),
  }));
  return {
    type: 'chart',
    title: t('dashboards.incidents.title'),
    chart: {
      type: 'columns',
      columns,
      data: [
        {
          label: t('dashboards.incidents.all'),
          value: count,
          color: COLUMN_COLOR,
          note: describeChange(count, previousCount, {
            hasPreviousPeriod,
            betterDirection: 'down',
          }),
          onPress: () => navigate('IncidentList', { filters }),
        },
        {
          label: t('dashboards.incidents.serious'),
          value: months.reduce((total, month) => total + month.seriousCount, 0),
          color: HIGHLIGHT_COLOR,
          onPress: () =>
            navigate('IncidentList', {
              filters: { ...filters, minSeverity: MIN_SERIOUS_SEVERITY },
            }),
        },
      ],
    },
  };
}

function describeActions(
  { onTrackCount, overdueCount }: DashboardActions,
  { navigate, user, siteId }: DashboardContext,
): DashboardBlock {
  /** An administrator reads this dashboard, but has no access to the action tracker. */
  function openActions(state: keyof typeof OVERDUE_FILTERS) {
    if (hasAccess(user, appModules.actionTracker)) {
      navigate('ActionTracker', { filters: { siteId, state } });
    } else {
      navigate('OpenActionList', { filters: { siteId, overdue: OVERDUE_FILTERS[state] } });
    }
  }
  return {
    type: 'chart',
    title: t('dashboards.actions.title'),
    caption: t('dashboards.actions.caption'),
    chart: {
      type: 'donut',
      onPressTotal: () => openActions('unfinished'),
      data: [
        {
          label: t('dashboards.actions.onTrack'),
          value: onTrackCount,
          color: 'primary',
          onPress: () => openActions('on_track'),
        },
        {
          label: t('dashboards.actions.overdue'),
          value: overdueCount,
          color: 'danger',
          onPress: () => openActions('overdue'),
        },
      ],
    },
  };
}

function describeObservations(
  { current, previous }: NonNullable<SafetyDashboard['observations']>,
  filters: PeriodFilters,
  { navigate, hasPreviousPeriod }: ComparisonContext,
): DashboardBlock {
  // More reports of either kind can mean better reporting, so the change stays uncoloured.
  const describeKind = (kind: ObservationKind) => ({
    label: t(`observations.kinds.${kind}`),
    value: current[`${kind}Count`],
    note: describeChange(current[`${kind}Count`], previous[`${kind}Count`], { hasPreviousPeriod }),
    onPress: () => navigate('ObservationList', { filters: { ...filters, kind } }),
  });
  return {
    type: 'chart',
    title: t('modules.observations'),
    chart: {
      type: 'donut',
      onPressTotal: () => navigate('ObservationList', { filters }),
      data: [
        { ...describeKind('safe'), color: 'info' },
        { ...describeKind('unsafe'), color: 'primary' },
      ],
    },
  };
}

function describeInjuryRates(
  injuries: DashboardInjuries,
  filters: PeriodFilters,
  context: ComparisonContext,
): DashboardBlock {
  return {
    type: 'figures',
    title: t('dashboards.rates.title'),
    caption: t('dashboards.rates.caption'),
    figures: (['trir', 'dart', 'ltif'] as const).map((rateName) =>
      describeInjuryRate(rateName, injuries, filters, context),
    ),
  };
}

function describeSuspendedPermits(
  count: number,
  { navigate, siteId }: DashboardContext,
): DashboardBlock | null {
  if (count === 0) return null;
  return {
    type: 'alerts',
    title: t('dashboards.permits.stopped'),
    alerts: [
      {
        icon: 'hand-left',
        tone: 'danger',
        title: t('dashboards.permits.suspended', { count }),
        subtitle: t('dashboards.rightNow'),
        onPress: () => navigate('PermitList', { filters: { siteId, state: 'suspended' } }),
      },
    ],
  };
}

export function describeSafetyDashboard(
  dashboard: SafetyDashboard,
  baseContext: DashboardContext,
): DashboardContent {
  const { period, previousPeriod, hasPreviousPeriod, generatedAt } = dashboard;
  const context = { ...baseContext, hasPreviousPeriod };
  const { incidents, injuries, actions, inspections, activePermits, observations } = dashboard;
  const filters = { ...period, siteId: context.siteId };
  const figures = [
    inspections && describeCompliance(inspections, filters, context),
    activePermits && describeActivePermits(activePermits, context),
    injuries && describeInjuryRate('trir', injuries, filters, context),
    injuries && describeDaysSinceLostTime(injuries, context),
  ].filter((figure) => figure !== null);
  const blocks: (DashboardBlock | null)[] = [
    figures.length > 0 ? { type: 'tiles', title: t('dashboards.keyFigures'), figures } : null,
    activePermits && describeSuspendedPermits(activePermits.suspendedCount, context),
    incidents && describeIncidents(incidents, filters, context),
    actions && describeActions(actions, context),
    observations && describeObservations(observations, filters, context),
    injuries && describeInjuryRates(injuries, filters, context),
  ];
  return {
    period,
    previousPeriod,
    hasPreviousPeriod,
    generatedAt,
    blocks: blocks.filter((block) => block !== null),
  };
}
