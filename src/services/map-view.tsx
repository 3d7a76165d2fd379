import Mapbox from '@rnmapbox/maps';
import { computeDestinationPoint } from 'geolib';
import { useEffect, useRef, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { getPinRadius, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { Coordinates } from '../utils/geometry';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  tone: Tone | 'position';
}

export interface MapViewProps {
  /** The area to show: the map fits a circle of `radiusM` around it. */
  viewport: Coordinates & { radiusM: number };
  geofence?: Coordinates & { radiusM: number };
  pins: MapPin[];
  isInteractive: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onPinPress?: (pinId: string) => void;
  onLoadError: () => void;
}

function movePoint({ lat, lng }: Coordinates, distanceM: number, bearing: number): number[] {
  const { longitude, latitude } = computeDestinationPoint({ lat, lng }, distanceM, bearing);
  return [longitude, latitude];
}

let isTelemetryDisabled = false;

/** On Android the call builds a native map, so it waits for the first real one and runs once. */
function disableTelemetry(): void {
  if (!isTelemetryDisabled) Mapbox.setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

function MapboxView({
  viewport,
  geofence,
  pins,
  isInteractive,
  onPress,
  onPinPress,
  onLoadError,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const hasLoadedRef = useRef(false);
  useEffect(disableTelemetry, []);
  const cornerDistanceM = viewport.radiusM * Math.SQRT2;
  const bounds = {
    ne: movePoint(viewport, cornerDistanceM, 45),
    sw: movePoint(viewport, cornerDistanceM, 225),
  };
  const ring =
    geofence &&
    Array.from({ length: 61 }, (_, index) =>
      movePoint(geofence, geofence.radiusM, (index % 60) * 6),
    );

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={() => (hasLoadedRef.current = true)}
      // Mapbox also reports single tiles that fail after the map has loaded.
      onMapLoadingError={() => !hasLoadedRef.current && onLoadError()}
      onPress={({ geometry }) => {
        const [lng, lat] = geometry.coordinates;
        if (lat !== undefined && lng !== undefined) onPress?.({ lat, lng });
      }}
    >
      <Mapbox.Camera defaultSettings={{ bounds }} bounds={bounds} animationDuration={0} />
      {ring && (
        <Mapbox.ShapeSource id="geofence" shape={{ type: 'Polygon', coordinates: [ring] }}>
          <Mapbox.FillLayer
            id="geofence-fill"
            style={{ fillColor: colors.success, fillOpacity: 0.14 }}
          />
          <Mapbox.LineLayer
            id="geofence-line"
            style={{ lineColor: colors.success, lineWidth: 2 }}
          />
        </Mapbox.ShapeSource>
      )}
      <Mapbox.ShapeSource
        id="pins"
        onPress={onPinPress && (({ features }) => onPinPress(features[0]?.properties?.pinId))}
        shape={{
          type: 'FeatureCollection',
          features: pins.map((pin) => ({
            type: 'Feature',
            properties: { pinId: pin.id, color: colors[pin.tone], radius: getPinRadius(pin.tone) },
            geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
          })),
        }}
      >
        <Mapbox.CircleLayer
          id="pin-circles"
          style={{
            circleRadius: ['get', 'radius'],
            circleColor: ['get', 'color'],
            circleStrokeWidth: 3,
            circleStrokeColor: colors.onMedia,
          }}
        />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}

export function createMapboxView(
  accessToken: string | undefined,
): ComponentType<MapViewProps> | null {
  if (!accessToken) return null;
  void Mapbox.setAccessToken(accessToken);
  return MapboxView;
}
