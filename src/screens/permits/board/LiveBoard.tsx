import { useTranslation } from 'react-i18next';
import type { PermitSummary } from '../../../api/generated/lanyard.schemas';
import { usePermitListQuery } from '../../../api/permits';
import { Card } from '../../../components/Card';
import { FigureStrip } from '../../../components/FigureStrip';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { SiteMap } from '../../../features/location/SiteMap';
import { useOpenRecord } from '../../../features/record-links';
import { useActiveSite, useUser } from '../../../store/session-store';
import { spacing, type Tone } from '../../../theme/theme';
import { useUnsentReports } from '../permit-outbox';
import { getPermitPhase, isEndingSoon, isLivePhase } from '../permit-state';

interface LiveBoardProps {
  permits: PermitSummary[];
  now: number;
}

/** The figures and the map above the live permits. The map shows one site at a time. */
export function LiveBoard({ permits, now }: LiveBoardProps) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const activeSite = useActiveSite();
  const openRecord = useOpenRecord();
  const unsentStops = useUnsentReports().filter((item) => item.isUrgent);
  const livePermits = permits.filter((permit) => isLivePhase(getPermitPhase(permit, now)));
  const mappedPermit =
    livePermits.find(({ siteId }) => siteId === activeSite?.id) ?? livePermits[0];
  if (!mappedPermit) return null;

  const isSuspended = (permit: PermitSummary) =>
    permit.suspendedAt !== null || unsentStops.some(({ args: [id] }) => id === permit.id);

  function getPinTone(permit: PermitSummary): Tone {
    if (isSuspended(permit)) return 'danger';
    return isEndingSoon(permit, now) ? 'warning' : 'success';
  }

  const suspendedCount = livePermits.filter(isSuspended).length;
  const endingCount = livePermits.filter((permit) => isEndingSoon(permit, now)).length;
  const pins = livePermits
    .filter(({ siteId }) => siteId === mappedPermit.siteId)
    .map((permit) => ({
      id: permit.id,
      lat: permit.lat,
      lng: permit.lng,
      label: `${permit.number} · ${permit.location}`,
      tone: getPinTone(permit),
    }));
  return (
    <Card>
      <FigureStrip
        figures={[
          {
            label: t('permits.board.working'),
            value: livePermits.length - suspendedCount,
            color: 'success',
          },
          {
            label: t('permits.board.stopped'),
            value: suspendedCount,
            color: suspendedCount > 0 ? 'danger' : 'text',
          },
          {
            label: t('permits.board.endingSoon'),
            value: endingCount,
            color: endingCount > 0 ? 'warning' : 'text',
          },
        ]}
      />
      <SiteMap
        site={sites.find(({ id }) => id === mappedPermit.siteId)}
        pins={pins}
        isInteractive
        onPinPress={(permitId) => openRecord('permit', permitId)}
        caption={
          <Text variant="caption" color="secondary" style={{ marginTop: spacing.sm }}>
            {t('permits.board.mapCaption', { site: mappedPermit.site.name })}
          </Text>
        }
      />
    </Card>
  );
}

/** A permit that ended without a hand-back is no longer live, but its crew may still be at work. */
export function ClosureBacklogNotice({
  siteId,
  onPress,
}: {
  siteId: string | undefined;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const query = usePermitListQuery({ state: 'awaiting_closure_confirmation', siteId });
  const count = query.data?.pages.flatMap((page) => page.items).length ?? 0;
  if (count === 0) return null;
  const message = t(
    query.hasNextPage ? 'permits.board.closureBacklogOver' : 'permits.board.closureBacklog',
    { count },
  );
  return <Notice tone="warning" message={message} onPress={onPress} />;
}
