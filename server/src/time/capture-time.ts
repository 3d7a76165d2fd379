import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RequestContext } from '../context.ts';
import { ApiError } from '../errors/api-error.ts';
import { isSupportedTime } from './dates.ts';

const OFFLINE_DELAY_MS = 2 * millisecondsInMinute;

export interface CaptureTime {
  time: Date;
  /** The item arrived more than two minutes after capture, so `time` is phone-reported. */
  recordedOffline: boolean;
}

/**
 * Converts the phone's `capturedAt` to server time as `now - (sentAt - capturedAt)`, which cancels
 * a constant error in the phone's clock. The result is never later than `now`.
 */
export function resolveCaptureTime(
  { now, sentAt }: Pick<RequestContext, 'now' | 'sentAt'>,
  capturedAt: string | undefined,
): CaptureTime {
  if (capturedAt === undefined) return { time: now, recordedOffline: false };
  if (sentAt === null) {
    throw new ApiError(400, 'INVALID_INPUT', 'capturedAt requires the Sent-At header', {
      field: 'capturedAt',
    });
  }
  const delayMs = Math.max(0, sentAt.getTime() - Date.parse(capturedAt));
  const time = new Date(now.getTime() - delayMs);
  // The margin keeps the local date of `time` in the supported range, in every timezone.
  if (!isSupportedTime(time.getTime() - millisecondsInDay)) {
    throw new ApiError(
      400,
      'INVALID_INPUT',
      `capturedAt (${capturedAt}) is too far before Sent-At`,
      {
        field: 'capturedAt',
      },
    );
  }
  return { time, recordedOffline: delayMs > OFFLINE_DELAY_MS };
}
