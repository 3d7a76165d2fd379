import { getDistance } from 'geolib';

export interface Coordinates {
  lat: number;
  lng: number;
}

export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
}

/** The site that contains `position`, or else the one whose geofence is closest to it. */
export function findNearestSite<Site extends Coordinates & { radiusM: number }>(
  sites: Site[],
  position: Coordinates,
): Site | undefined {
  const measureGapM = (site: Site) => measureDistanceM(site, position) - site.radiusM;
  return [...sites].sort((first, second) => measureGapM(first) - measureGapM(second))[0];
}
