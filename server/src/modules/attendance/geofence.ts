import { getDistance } from 'geolib';
import type { Site } from '../sites/schemas.ts';
import type { ClockEvent, ClockPosition, PositionFlag } from './schemas.ts';

type ReportedPosition = Pick<ClockEvent, 'lat' | 'lng' | 'accuracyM' | 'mocked' | 'manualPin'>;

/** Measures `position` against the site's geofence. Any flag makes a reason mandatory. */
export function assessPosition(
  site: Pick<Site, 'lat' | 'lng' | 'radiusM'>,
  { lat, lng, accuracyM, mocked, manualPin }: ReportedPosition,
): ClockPosition {
  const distanceM = getDistance({ lat: site.lat, lng: site.lng }, { lat, lng });
  const flags: PositionFlag[] = [];
  if (distanceM > site.radiusM) flags.push('outside_geofence');
  if (accuracyM !== undefined && accuracyM > site.radiusM) flags.push('low_accuracy');
  if (mocked) flags.push('mocked');
  if (manualPin) flags.push('manual_pin');
  return { lat, lng, accuracyM: accuracyM ?? null, distanceM, flags };
}
