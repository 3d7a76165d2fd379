import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { MapPin, MapViewProps } from '../../services/map-view';
import { useServices } from '../../services/services';
import { useUser } from '../../store/session-store';
import { radii, sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { measureDistanceM, type Coordinates } from '../../utils/geometry';
import { useShowError } from '../error-messages';

/** The distance that the map shows around a pin that has no site. */
const DEFAULT_VIEW_RADIUS_M = 300;
const VIEWPORT_MARGIN = 1.15;
/** Past this distance from the site, the map shows the pin's surroundings and not the site. */
const MAX_VIEWPORT_RADIUS_M = 20_000;

type Area = MapViewProps['viewport'];

interface SiteMapProps extends Partial<
  Pick<MapViewProps, 'onPress' | 'onPinPress' | 'isInteractive'>
> {
  /** The geofence to draw. The map fits it and every pin. */
  site: Area | undefined;
  pins: MapPin[];
  /** Takes the place of the map when no token is set or the tiles fail. */
  fallback?: ReactNode;
  /** Shows under the map, and not under the fallback. */
  caption?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function fitViewport(site: Area | undefined, pins: MapPin[]): Area {
  const [firstPin] = pins;
  const pinArea = firstPin && {
    lat: firstPin.lat,
    lng: firstPin.lng,
    radiusM: DEFAULT_VIEW_RADIUS_M,
  };
  const centre = site ?? pinArea ?? { lat: 20, lng: 0, radiusM: 5_000_000 };
  const radiusM = Math.max(centre.radiusM, ...pins.map((pin) => measureDistanceM(centre, pin)));
  if (pinArea && radiusM > MAX_VIEWPORT_RADIUS_M) return pinArea;
  return { lat: centre.lat, lng: centre.lng, radiusM: radiusM * VIEWPORT_MARGIN };
}

export function SiteMap({
  site,
  pins,
  fallback,
  caption,
  style,
  isInteractive = false,
  ...handlers
}: SiteMapProps) {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const [hasLoadError, setHasLoadError] = useState(false);
  if (!MapView || hasLoadError) return fallback;
  return (
    <View>
      <View
        style={[
          {
            height: sizes.map,
            borderRadius: radii.input,
            overflow: 'hidden',
            backgroundColor: colors.input,
          },
          style,
        ]}
      >
        <MapView
          viewport={fitViewport(site, pins)}
          geofence={site}
          pins={pins}
          isInteractive={isInteractive}
          onLoadError={() => setHasLoadError(true)}
          {...handlers}
        />
      </View>
      {caption}
    </View>
  );
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

interface MapCaptionProps {
  text: string;
  linkLabel: string;
  onPress: () => void;
}

/** The line under a map: a short text and a link. */
export function MapCaption({ text, linkLabel, onPress }: MapCaptionProps) {
  return (
    <Row gap="md" style={{ paddingVertical: spacing.xs }}>
      <Text variant="caption" color="secondary" selectable style={{ flex: 1 }}>
        {text}
      </Text>
      <Button variant="link" label={linkLabel} onPress={onPress} style={{ maxWidth: '60%' }} />
    </Row>
  );
}

/** A saved pin, with its coordinates and a link to Google Maps. */
export function LocationCard({ siteId, lat, lng }: Coordinates & { siteId: string }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const site = useUser().sites.find(({ id }) => id === siteId);
  const openGoogleMaps = () =>
    Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`).catch(
      showError,
    );
  return (
    <Card style={{ gap: 0, paddingBottom: 0 }}>
      <SiteMap
        site={site}
        pins={[{ id: 'pin', lat, lng, tone: 'danger', label: t('location.pin') }]}
      />
      <MapCaption
        text={formatCoordinates({ lat, lng })}
        linkLabel={t('location.openInGoogleMaps')}
        onPress={openGoogleMaps}
      />
    </Card>
  );
}
