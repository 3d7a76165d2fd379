import { t } from 'i18next';
import type {
  AdminDashboard,
  DashboardApprovalAge,
  DashboardAttendanceState,
  DashboardUsers,
  ListUsersParams,
} from '../../api/generated/lanyard.schemas';
import { getRoleName } from '../../features/roles';
import type { ColorName } from '../../theme/theme';
import type { DashboardBlock, DashboardContent, DashboardContext } from './dashboard-content';
import { describeAttention } from './describe-attention';
import { describeSafetyDashboard } from './describe-safety';

const ATTENDANCE_COLORS: Record<DashboardAttendanceState, ColorName> = {
  on_site: 'success',
  clocked_out: 'inputBorder',
  on_leave: 'info',
  not_clocked_in: 'primary',
};

const APPROVAL_AGE_COLORS: Record<DashboardApprovalAge, ColorName> = {
  under_1_day: 'success',
  '1_to_3_days': 'info',
  '3_to_7_days': 'primary',
  over_7_days: 'danger',
};

function describeAttendance(
  stateCounts: NonNullable<AdminDashboard['attendance']>,
  { navigate, siteId }: DashboardContext,
): DashboardBlock {
  const data = stateCounts.map(({ state, count }) => ({
    label: t(`dashboards.attendance.states.${state}`),
    value: count,
    color: ATTENDANCE_COLORS[state],
    onPress: () => navigate('AttendanceEntryList', { filters: { siteId, state } }),
  }));
  return { type: 'chart', title: t('dashboards.attendance.title'), chart: { type: 'bars', data } };
}

function describeApprovals(
  ageCounts: AdminDashboard['approvalsByAge'],
  { navigate, siteId }: DashboardContext,
): DashboardBlock {
  const openApprovals = (age?: DashboardApprovalAge) =>
    navigate('PendingApprovalList', { filters: { siteId, age } });
  const data = ageCounts.map(({ age, count }) => ({
    label: t(`dashboards.approvals.ages.${age}`),
    value: count,
    color: APPROVAL_AGE_COLORS[age],
    onPress: () => openApprovals(age),
  }));
  return {
    type: 'chart',
    title: t('dashboards.approvals.title'),
    caption: t('dashboards.approvals.caption'),
    chart: { type: 'donut', data, onPressTotal: () => openApprovals() },
  };
}

function describeUsers(
  users: DashboardUsers,
  { navigate, formatters: { formatNumber }, siteId }: DashboardContext,
): DashboardBlock[] {
  const createOpenHandler = (filters: ListUsersParams) => () =>
    navigate('UserList', { filters: { siteId, ...filters } });
  const figures = (
    [
      ['all', users.count, {}],
      ['disabled', users.disabledCount, { status: 'disabled' }],
      ['employees', users.employeeCount, { type: 'employee' }],
      ['contractors', users.contractorCount, { type: 'contractor' }],
    ] as const
  ).map(([name, count, filters]) => ({
    label: t(`dashboards.users.${name}`),
    value: formatNumber(count),
    onPress: createOpenHandler(filters),
  }));
  const roleData = users.byRole.map(({ roleId, name, count }) => ({
    label: name ?? getRoleName(roleId, []),
    value: count,
    color: 'primary' as const,
    onPress: createOpenHandler({ role: roleId }),
  }));
  const siteData = users.bySite.map(({ site, count }) => ({
    label: site.name,
    value: count,
    color: 'info' as const,
    onPress: createOpenHandler({ siteId: site.id }),
  }));
  const blocks: DashboardBlock[] = [
    { type: 'tiles', title: t('dashboards.users.title'), figures },
    { type: 'chart', title: t('dashboards.users.byRole'), chart: { type: 'bars', data: roleData } },
  ];
  if (siteData.length > 0) {
    const title = t('dashboards.users.bySite');
    blocks.push({ type: 'chart', title, chart: { type: 'bars', data: siteData } });
  }
  return blocks;
}

function addHeading(title: string, blocks: DashboardBlock[]): DashboardBlock[] {
  return blocks.length > 0 ? [{ type: 'heading', title }, ...blocks] : [];
}

export function describeAdminDashboard(
  { safety, users, attendance, approvalsByAge, attention }: AdminDashboard,
  context: DashboardContext,
): DashboardContent {
  const safetyContent = describeSafetyDashboard(safety, context);
  const currentBlocks = [
    attendance && describeAttendance(attendance, context),
    describeApprovals(approvalsByAge, context),
  ].filter((block) => block !== null);
  return {
    ...safetyContent,
    blocks: [
      describeAttention(attention, context),
      ...addHeading(t('dashboards.rightNow'), currentBlocks),
      ...addHeading(t('dashboards.users.title'), describeUsers(users, context)),
      ...addHeading(t('moduleGroups.safety'), safetyContent.blocks),
    ],
  };
}
