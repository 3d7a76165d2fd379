import * as Location from 'expo-location';
import type { Coordinates } from '../utils/geometry';

export interface PositionFix extends Coordinates {
  accuracyM?: number;
  mocked: boolean;
}

type LocationAccess = 'granted' | 'denied' | 'switchedOff';

export interface LocationService {
  /** Shows the system prompt when the user has not answered it yet. */
  requestAccess(): Promise<LocationAccess>;
  /** May never settle indoors, so the caller sets a timeout. */
  getPosition(): Promise<PositionFix>;
}

export const locationService: LocationService = {
  async requestAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async getPosition() {
    const { coords, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? undefined,
      mocked: mocked ?? false,
    };
  },
};
