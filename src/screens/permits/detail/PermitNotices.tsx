import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import { useCreatedPermitQuery } from '../../../api/permits';
import { Notice } from '../../../components/Notice';
import { useOpenRecord } from '../../../features/record-links';
import { useFormatters } from '../../../features/use-formatters';
import type { PermitPhase } from '../permit-state';
import { formatPermitPeriod, formatPermitTypes } from '../permit-wording';

/** Why the permit is in `phase`, and what happens next. */
export function PhaseNotice({ permit, phase }: { permit: Permit; phase: PermitPhase }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const hasApprover = useCreatedPermitQuery(permit.id).data?.hasApprover ?? true;

  if (phase === 'requested' && !permit.allowedActions.includes('decide')) {
    return hasApprover ? (
      <Notice tone="info" icon="hourglass" message={t('permits.notices.awaitingApproval')} />
    ) : (
      <Notice tone="warning" message={t('permits.notices.noApprover')} />
    );
  }
  if (phase === 'rejected') {
    return (
      <Notice
        tone="danger"
        title={t('permits.notices.rejectedBy', { name: permit.approver?.displayName })}
        message={permit.decisionComment ?? ''}
      />
    );
  }
  if (phase === 'awaitingClosureConfirmation') {
    return (
      <Notice
        tone="warning"
        title={t('permits.notices.ended', { time: formatDateTime(permit.end) })}
        message={t('permits.notices.needsClosure')}
      />
    );
  }
  if (phase !== 'suspended' || !permit.suspendedAt) return null;
  const cause = permit.suspensionCause ?? 'manual';
  const lines = [
    t(`permits.suspension.causes.${cause}`, { reason: permit.suspensionReason }),
    !permit.allowedActions.includes('resume') && t('permits.suspension.resumeHint'),
  ];
  return (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t('permits.notices.suspended', { time: formatDateTime(permit.suspendedAt) })}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

export function NearbyPermitNotices({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openRecord = useOpenRecord();
  return permit.nearbyPermits.map((nearbyPermit) => (
    <Notice
      key={nearbyPermit.id}
      tone="warning"
      title={t(
        nearbyPermit.status === 'active'
          ? 'permits.notices.nearbyActive'
          : 'permits.notices.nearbyApproved',
        {
          number: nearbyPermit.number,
          distance: formatters.formatDistance(nearbyPermit.distanceM),
        },
      )}
      message={`${formatPermitTypes(nearbyPermit)} · ${formatPermitPeriod(nearbyPermit, formatters)}`}
      onPress={nearbyPermit.isVisible ? () => openRecord('permit', nearbyPermit.id) : undefined}
    />
  ));
}
