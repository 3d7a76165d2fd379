import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { CLOCK_RESULT_QUERY_KEY } from '../../api/clock';
import { hasErrorCode } from '../../api/errors';
import type { ClockDirection, Site } from '../../api/generated/lanyard.schemas';
import { CLOCK_ORDER_KEY } from '../../features/clock/use-clock-state';
import { getErrorMessage, useReportError } from '../../features/error-messages';
import { usePosition } from '../../features/location/use-position';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { useUser } from '../../store/session-store';
import { findNearestSite, type Coordinates } from '../../utils/geometry';
import { findPositionFlag, type ClockPosition } from './clock-position';

/** A screen that stays open must not clock with a position from long ago. */
const FIX_MAX_AGE_MS = 120_000;
/** The button changes direction after a tap, so a gloved double tap would undo the first one. */
const COOLDOWN_MS = 1500;

export function useClockForm(activeSite: Site, direction: ClockDirection) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const reportError = useReportError();
  const isFocused = useIsFocused();
  const { position: gps, locateAgain } = usePosition();
  const { submitAction, isSubmitting } = useOutboxAction();
  const [manualPin, setManualPin] = useState<Coordinates | null>(null);
  const [reason, setReason] = useState('');
  const [isReasonDemanded, setIsReasonDemanded] = useState(false);
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const endCooldown = useDebouncedCallback(() => setIsCoolingDown(false), COOLDOWN_MS);
  const [errors, setErrors] = useState<{ reason?: string; submit?: string }>({});

  useEffect(() => {
    if (gps.status !== 'located' || !isFocused) return;
    const timer = setTimeout(locateAgain, gps.locatedAt + FIX_MAX_AGE_MS - Date.now());
    return () => clearTimeout(timer);
  }, [gps, isFocused, locateAgain]);

  const failure = gps.status === 'located' || gps.status === 'locating' ? undefined : gps.status;
  const manualPosition = failure && manualPin ? { ...manualPin, manualPin: true } : undefined;
  const position: ClockPosition | undefined = gps.status === 'located' ? gps.fix : manualPosition;
  const site = (position && findNearestSite(sites, position)) ?? activeSite;
  const flag = failure ? 'manual_pin' : position && findPositionFlag(site, position);
  // The server may know a smaller geofence than the phone's cached one.
  const needsReason = flag !== undefined || isReasonDemanded;

  async function submit() {
    const offsiteReason = needsReason ? reason.trim() : undefined;
    if (!position) return setErrors({ submit: t('clock.pinRequired') });
    if (offsiteReason === '') return setErrors({ reason: t('clock.reasonRequired') });
    setErrors({});
    try {
      await submitAction(
        {
          operation: 'recordClockEvent',
          args: [
            {
              ...position,
              direction,
              siteId: site.id,
              offsiteReason,
              capturedAt: new Date().toISOString(),
            },
          ],
          recordId: randomUUID(),
          orderKey: CLOCK_ORDER_KEY,
          resultQueryKey: CLOCK_RESULT_QUERY_KEY,
          title: `${t(`clock.${direction}`)} · ${site.name}`,
          text: offsiteReason,
          icon: 'time',
        },
        t(direction === 'in' ? 'clock.clockedIn' : 'clock.clockedOut'),
      );
      setIsCoolingDown(true);
      endCooldown();
      setReason('');
      setIsReasonDemanded(false);
    } catch (error) {
      reportError(error);
      if (hasErrorCode(error, 'CLOCK_REASON_REQUIRED')) setIsReasonDemanded(true);
      setErrors({ submit: getErrorMessage(error) });
    }
  }

  function changeReason(text: string) {
    setReason(text);
    setErrors({});
  }

  const isLocating = gps.status === 'locating';
  return {
    site,
    position,
    flag,
    failure,
    isLocating,
    locateAgain,
    manualPin,
    setManualPin,
    needsReason,
    reason,
    changeReason,
    errors,
    submit,
    isSubmitting,
    isCoolingDown,
  };
}
