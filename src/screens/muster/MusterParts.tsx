import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MusterKind } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { hasAccess } from '../../features/access';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { describeOutcome } from './muster-wording';
import type { RollCallOutcome } from './roll-call';

const OUTCOME_TONES = {
  unaccounted: 'danger',
  allClear: 'success',
  empty: 'warning',
  unverified: 'warning',
} as const;

export function MusterKindBadge({ kind }: { kind: MusterKind }) {
  const { t } = useTranslation();
  const label = t(`muster.kinds.${kind}`);
  return kind === 'emergency' ? (
    <Badge tone="danger" icon="warning" label={label} />
  ) : (
    <Badge tone="info" icon="stopwatch" label={label} />
  );
}

export function OutcomeNotice({ outcome }: { outcome: RollCallOutcome }) {
  return (
    <Notice tone={OUTCOME_TONES[outcome.kind]} {...describeOutcome(outcome, useFormatters())} />
  );
}

/** The way to the cached headcount, for when the server cannot give a roll call. */
export function CachedHeadcountNotice({ siteId }: { siteId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasAccess(useUser(), { moduleId: 'headcount', permissions: ['headcount.read'] }))
    return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('muster.headcount.noConnection')}
      message={t('muster.headcount.open')}
      onPress={() => navigation.navigate('MusterHeadcount', { siteId })}
    />
  );
}
