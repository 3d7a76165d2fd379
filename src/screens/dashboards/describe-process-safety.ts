import { t } from 'i18next';
import type {
  DashboardDeviations,
  DeviationStatus,
  PermitType,
  ProcessSafetyDashboard,
} from '../../api/generated/lanyard.schemas';
import type { ColorName } from '../../theme/theme';
import type {
  ComparisonContext,
  DashboardAlert,
  DashboardBlock,
  DashboardContent,
  DashboardContext,
  PeriodFilters,
} from './dashboard-content';
import { describeChange } from './describe-change';

const TIERS = [
  { tier: 1, color: 'danger' },
  { tier: 2, color: 'primary' },
  { tier: 3, color: 'info' },
  { tier: 4, color: 'neutral' },
] as const;

const DEVIATION_COLORS: Record<DeviationStatus, ColorName> = {
  pending: 'primary',
  approved: 'success',
  rejected: 'danger',
  expired: 'inputBorder',
};

const PERMIT_COLORS: Record<PermitType, ColorName> = {
  general: 'inputBorder',
  hot_work: 'danger',
  work_at_height: 'primary',
  confined_space: 'info',
};

function describeTiers(
  tierCounts: NonNullable<ProcessSafetyDashboard['incidentsByTier']>,
  filters: PeriodFilters,
  { navigate, hasPreviousPeriod }: ComparisonContext,
): DashboardBlock {
  const data = TIERS.map(({ tier, color }) => {
    const { count = 0, previousCount = 0 } = tierCounts.find((row) => row.tier === tier) ?? {};
    return {
      label: t('dashboards.tiers.label', { tier }),
      description: t(`incidents.tiers.${tier}`),
      value: count,
      color,
      note: describeChange(count, previousCount, { hasPreviousPeriod, betterDirection: 'down' }),
      onPress: () => navigate('IncidentList', { filters: { ...filters, psmTier: tier } }),
    };
  });
  return {
    type: 'chart',
    title: t('dashboards.tiers.title'),
    caption: t('dashboards.tiers.caption'),
    chart: { type: 'pyramid', data },
  };
}

function describeDeviationStatuses(
  { byStatus }: DashboardDeviations,
  filters: PeriodFilters,
  { navigate, hasPreviousPeriod }: ComparisonContext,
): DashboardBlock {
  const data = byStatus.map(({ status, count, previousCount }) => ({
    label: t(`deviations.status.${status}`),
    value: count,
    color: DEVIATION_COLORS[status],
    note: describeChange(count, previousCount, { hasPreviousPeriod }),
    onPress: () => navigate('DeviationList', { filters: { ...filters, status } }),
  }));
  return {
    type: 'chart',
    title: t('dashboards.deviations.title'),
    caption: t('dashboards.deviations.caption'),
    chart: { type: 'donut', data, onPressTotal: () => navigate('DeviationList', { filters }) },
  };
}

function describeExpiringDeviations(
  { expiring, expiringCount }: DashboardDeviations,
  { navigate, formatters, siteId }: DashboardContext,
): DashboardBlock {
  const title = t('dashboards.deviations.expiring', { total: expiringCount });
  if (expiringCount === 0) {
    const alert: DashboardAlert = {
      icon: 'checkmark-done',
      tone: 'success',
      title: t('dashboards.deviations.noneExpiring'),
      subtitle: t('dashboards.deviations.noneExpiringHint'),
    };
    return { type: 'alerts', title, alerts: [alert] };
  }
  return {
    type: 'alerts',
    title,
    onSeeAll: () => navigate('DeviationList', { filters: { siteId, expiringSoon: true } }),
    alerts: expiring.map(({ id, number, standard, expiresAt, site }) => ({
      icon: 'hourglass',
      tone: 'warning',
      title: standard,
      subtitle: [
        number,
        t('deviations.expiresOn', { date: formatters.formatDate(expiresAt) }),
        site.name,
      ].join(' · '),
      onPress: () => navigate('DeviationDetail', { id }),
    })),
  };
}

function describePermitTypes(
  typeCounts: NonNullable<ProcessSafetyDashboard['permitsByType']>,
  filters: PeriodFilters,
  { navigate, hasPreviousPeriod }: ComparisonContext,
): DashboardBlock {
  const data = typeCounts.map(({ type, count, previousCount }) => ({
    label: t(`permits.types.${type}`),
    value: count,
    color: PERMIT_COLORS[type],
    note: describeChange(count, previousCount, { hasPreviousPeriod }),
    onPress: () => navigate('PermitList', { filters: { ...filters, type } }),
  }));
  return {
    type: 'chart',
    title: t('dashboards.permits.byType'),
    caption: t('dashboards.permits.byTypeCaption'),
    chart: { type: 'bars', data },
  };
}

export function describeProcessSafetyDashboard(
  { incidentsByTier, deviations, permitsByType, ...header }: ProcessSafetyDashboard,
  baseContext: DashboardContext,
): DashboardContent {
  const context = { ...baseContext, hasPreviousPeriod: header.hasPreviousPeriod };
  const filters = { ...header.period, siteId: context.siteId };
  const blocks = [
    incidentsByTier && describeTiers(incidentsByTier, filters, context),
    deviations && describeDeviationStatuses(deviations, filters, context),
    permitsByType && describePermitTypes(permitsByType, filters, context),
    deviations && describeExpiringDeviations(deviations, context),
  ];
  return { ...header, blocks: blocks.filter((block) => block !== null) };
}
