import type { ClockEvent, PositionFlag, Site } from '../../api/generated/lanyard.schemas';
import { measureDistanceM } from '../../utils/geometry';

export type ClockPosition = Pick<ClockEvent, 'lat' | 'lng' | 'accuracyM' | 'mocked' | 'manualPin'>;

/** Why `position` needs a reason, if it does. The server decides too; this copy works offline. */
export function findPositionFlag(site: Site, position: ClockPosition): PositionFlag | undefined {
  if (position.manualPin) return 'manual_pin';
  if (position.mocked) return 'mocked';
  if ((position.accuracyM ?? 0) > site.radiusM) return 'low_accuracy';
  return measureDistanceM(site, position) > site.radiusM ? 'outside_geofence' : undefined;
}
