import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { MapViewProps } from '../../src/services/map-view';
import { getPinRadius } from '../../src/theme/theme';
import { useTheme } from '../../src/theme/theme-context';
import type { Coordinates } from '../../src/utils/geometry';

const METRES_PER_DEGREE = 111_320;
const PIN_TARGET_SIZE = 40;

const PALETTES = {
  light: { land: '#EDEADB', water: '#CDE3EA', road: '#FFFFFF', building: '#D9D4BF' },
  dark: { land: '#26241E', water: '#1B3038', road: '#3B372E', building: '#343127' },
};

/** A drawn site plan in place of Mapbox. Pins and taps use real coordinates. */
export function FakeMapView({ viewport, geofence, pins, onPress, onPinPress }: MapViewProps) {
  const { colors, isDark } = useTheme();
  const viewRef = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const pointsPerMetre = Math.min(width, height) / 2 / viewport.radiusM;
  const pointsPerLat = METRES_PER_DEGREE * pointsPerMetre;
  const pointsPerLng = pointsPerLat * Math.cos((viewport.lat * Math.PI) / 180);

  const projectPoint = ({ lat, lng }: Coordinates) => ({
    cx: width / 2 + (lng - viewport.lng) * pointsPerLng,
    cy: height / 2 - (lat - viewport.lat) * pointsPerLat,
  });

  function pickPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    viewRef.current?.measureInWindow((left, top) =>
      onPress?.({
        lat: viewport.lat - (pageY - top - height / 2) / pointsPerLat,
        lng: viewport.lng + (pageX - left - width / 2) / pointsPerLng,
      }),
    );
  }

  return (
    <View
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Pressable aria-label="Map" disabled={!onPress} onPress={pickPoint}>
        <Svg width={width} height={height}>
          <Rect width={width} height={height} fill={palette.land} />
          <G transform={`scale(${width / 360} ${height / 190})`}>
            <Path d="M300 0c-14 60 26 100 14 190h46V0z" fill={palette.water} />
            <Path
              d="M0 44L292 30M0 150l310 14M72 0l16 190M216 0l-12 190"
              stroke={palette.road}
              strokeWidth={7}
            />
            <Path
              d="M104 56h46v28h-46zM230 64h36v52h-36zM18 70h40v44H18z"
              fill={palette.building}
            />
            <Circle cx={146} cy={126} r={13} fill={palette.building} />
            <Circle cx={178} cy={124} r={13} fill={palette.building} />
          </G>
          {geofence && (
            <Circle
              {...projectPoint(geofence)}
              r={geofence.radiusM * pointsPerMetre}
              fill={colors.success}
              fillOpacity={0.14}
              stroke={colors.success}
              strokeWidth={2}
            />
          )}
          {pins.map((pin) => (
            <Circle
              key={pin.id}
              {...projectPoint(pin)}
              r={getPinRadius(pin.tone)}
              fill={colors[pin.tone]}
              stroke={colors.onMedia}
              strokeWidth={3}
            />
          ))}
        </Svg>
      </Pressable>
      {onPinPress &&
        pins.map((pin) => {
          const { cx, cy } = projectPoint(pin);
          const position = { left: cx - PIN_TARGET_SIZE / 2, top: cy - PIN_TARGET_SIZE / 2 };
          return (
            <Pressable
              key={pin.id}
              role="button"
              aria-label={pin.label}
              onPress={() => onPinPress(pin.id)}
              style={[styles.pinTarget, position]}
            />
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  pinTarget: { position: 'absolute', width: PIN_TARGET_SIZE, height: PIN_TARGET_SIZE },
});
