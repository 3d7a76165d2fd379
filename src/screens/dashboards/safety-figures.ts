import { t } from 'i18next';
import type {
  DashboardActivePermits,
  DashboardInjuries,
  InjuryClass,
  SafetyDashboard,
} from '../../api/generated/lanyard.schemas';
import type {
  ComparisonContext,
  DashboardContext,
  DashboardFigure,
  PeriodFilters,
} from './dashboard-content';
import { describeChange } from './describe-change';

const NO_VALUE = '–';

const INJURY_CLASSES = {
  trir: 'recordable',
  dart: 'dart',
  ltif: 'lost_time',
} satisfies Record<string, InjuryClass>;

export function describeCompliance(
  { current, previous }: NonNullable<SafetyDashboard['inspections']>,
  filters: PeriodFilters,
  { navigate, formatters, hasPreviousPeriod }: ComparisonContext,
): DashboardFigure {
  const percentage = current.compliancePercent;
  return {
    label: t('dashboards.compliance'),
    value: percentage === null ? NO_VALUE : `${formatters.formatNumber(percentage)}%`,
    description: t('dashboards.inspectionCount', { count: current.inspectionCount }),
    note: describeChange(percentage, previous.compliancePercent, {
      hasPreviousPeriod,
      betterDirection: 'up',
      unit: 'points',
    }),
    onPress: () => navigate('InspectionList', { filters }),
  };
}

export function describeActivePermits(
  { count, endingWithinHourCount }: DashboardActivePermits,
  { navigate, formatters, siteId }: DashboardContext,
): DashboardFigure {
  return {
    label: t('dashboards.permits.active'),
    value: formatters.formatNumber(count),
    description: t('dashboards.rightNow'),
    note:
      endingWithinHourCount > 0
        ? { text: t('dashboards.permits.endingSoon', { count: endingWithinHourCount }) }
        : undefined,
    onPress: () => navigate('PermitList', { filters: { siteId, state: 'live' } }),
  };
}

export function describeInjuryRate(
  rateName: keyof typeof INJURY_CLASSES,
  { current, previous }: DashboardInjuries,
  filters: PeriodFilters,
  { navigate, formatters: { formatNumber }, hasPreviousPeriod }: ComparisonContext,
): DashboardFigure {
  const { rate, caseCount } = current[rateName];
  const values = {
    count: caseCount,
    hours: formatNumber(current.hours, current.hours < 10 ? 1 : 0),
  };
  return {
    label: t(`dashboards.rates.${rateName}`),
    value: rate === null ? NO_VALUE : formatNumber(rate, 2),
    description:
      rate === null
        ? t('dashboards.rates.casesWithoutHours', values)
        : t('dashboards.rates.casesInHours', values),
    note: describeChange(rate, previous[rateName].rate, {
      hasPreviousPeriod,
      betterDirection: 'down',
    }),
    onPress: () =>
      navigate('IncidentList', { filters: { ...filters, injuryClass: INJURY_CLASSES[rateName] } }),
  };
}

export function describeDaysSinceLostTime(
  { lastLostTimeInjury: injury }: DashboardInjuries,
  { navigate, formatters, siteId }: DashboardContext,
): DashboardFigure {
  const figure = {
    label: t('dashboards.lostTime.title'),
    onPress: () => navigate('IncidentList', { filters: { siteId, injuryClass: 'lost_time' } }),
  };
  if (!injury) return { ...figure, value: NO_VALUE, description: t('dashboards.lostTime.none') };
  return {
    ...figure,
    value: formatters.formatNumber(injury.daysSince),
    description: t('dashboards.lostTime.last', { date: formatters.formatDate(injury.date) }),
    note:
      injury.bestDayCount > 0
        ? { text: t('dashboards.lostTime.best', { dayCount: injury.bestDayCount }) }
        : undefined,
  };
}
