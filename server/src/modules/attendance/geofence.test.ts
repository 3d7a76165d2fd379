import { expect, it } from 'vitest';
import { assessPosition } from './geofence.ts';

it('measures Cambridge to Paris within 0.2% of the published 404,279 m', () => {
  const site = { lat: 52.205, lng: 0.119, radiusM: 300 };

  const { distanceM } = assessPosition(site, { lat: 48.857, lng: 2.351 });

  expect(Math.abs(distanceM / 404_279 - 1)).toBeLessThan(0.002);
});
