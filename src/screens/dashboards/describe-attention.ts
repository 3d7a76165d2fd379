import { t } from 'i18next';
import type { DashboardAttention } from '../../api/generated/lanyard.schemas';
import type { DashboardAlert, DashboardBlock, DashboardContext } from './dashboard-content';

/** An operator sets these on the server, so no screen can resolve them. */
function describeMissingIntegration(name: 'pushRelay' | 'assistantModel'): DashboardAlert {
  return {
    icon: name === 'pushRelay' ? 'notifications-off' : 'sparkles',
    tone: 'info',
    title: t(`dashboards.attention.${name}`),
    subtitle: t(`dashboards.attention.${name}Hint`),
  };
}

export function describeAttention(
  attention: DashboardAttention,
  { navigate, siteId }: DashboardContext,
): DashboardBlock {
  const siteAlerts = attention.sitesWithoutApprover.map(
    ({ site, approvalKinds }): DashboardAlert => ({
      icon: 'business',
      tone: 'danger',
      title: t('dashboards.attention.noApprover', { site: site.name }),
      subtitle: t('dashboards.attention.noApproverHint', {
        kinds: approvalKinds.map((kind) => t(`approvals.filters.${kind}`).toLowerCase()).join(', '),
      }),
      onPress: () => navigate('UserList', { filters: { siteId: site.id } }),
    }),
  );
  const assigneeAlerts = attention.disabledAssignees.map(
    ({ user, openTaskCount }): DashboardAlert => ({
      icon: 'person-remove',
      tone: 'warning',
      title: t('dashboards.attention.disabledAssignee', { name: user.displayName }),
      subtitle: t('dashboards.attention.openTasks', { count: openTaskCount }),
      onPress: () =>
        navigate('TaskList', { filters: { siteId, assigneeId: user.id, state: 'unfinished' } }),
    }),
  );
  const alerts = [...siteAlerts, ...assigneeAlerts];
  if (attention.isPushRelayMissing) alerts.push(describeMissingIntegration('pushRelay'));
  if (attention.isAssistantModelMissing) alerts.push(describeMissingIntegration('assistantModel'));
  if (alerts.length === 0) {
    alerts.push({
      icon: 'checkmark-done',
      tone: 'success',
      title: t('dashboards.attention.none'),
      subtitle: t('dashboards.attention.noneHint'),
    });
  }
  return { type: 'alerts', title: t('dashboards.attention.title'), alerts };
}
