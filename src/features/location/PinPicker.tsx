import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import type { MapViewProps } from '../../services/map-view';
import type { Coordinates } from '../../utils/geometry';
import { parseDecimal } from '../../utils/numbers';
import { MapCaption, SiteMap } from './SiteMap';

interface PinPickerProps {
  site: MapViewProps['geofence'];
  value: Coordinates | null;
  /** Receives null while the typed coordinates are invalid. */
  onChange: (coordinates: Coordinates | null) => void;
}

const AXIS_LIMITS = { lat: 90, lng: 180 };
// The iOS decimal pad has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function CoordinateFields({ value, onChange }: Omit<PinPickerProps, 'site'>) {
  const { t } = useTranslation();
  const [typedTexts, setTypedTexts] = useState<Record<keyof Coordinates, string>>();
  const texts = typedTexts ?? {
    lat: value?.lat.toFixed(5) ?? '',
    lng: value?.lng.toFixed(5) ?? '',
  };
  const isValid = (axis: keyof Coordinates, text: string) =>
    Math.abs(parseDecimal(text)) <= AXIS_LIMITS[axis];

  function changeText(axis: keyof Coordinates, text: string) {
    const newTexts = { ...texts, [axis]: text };
    const { lat, lng } = newTexts;
    setTypedTexts(newTexts);
    onChange(
      isValid('lat', lat) && isValid('lng', lng)
        ? { lat: parseDecimal(lat), lng: parseDecimal(lng) }
        : null,
    );
  }

  return (
    <Row align="flex-start">
      {(['lat', 'lng'] as const).map((axis) => {
        const isInvalid = !['', '-'].includes(texts[axis]) && !isValid(axis, texts[axis]);
        const range = { minimum: -AXIS_LIMITS[axis], maximum: AXIS_LIMITS[axis] };
        return (
          <Column key={axis} fill>
            <TextField
              label={t(`location.${axis}`)}
              keyboardType={KEYBOARD_TYPE}
              value={texts[axis]}
              onChangeText={(text) => changeText(axis, text)}
              error={isInvalid ? t('validation.outOfRange', range) : undefined}
            />
          </Column>
        );
      })}
    </Row>
  );
}

/** Picks a spot on the map, or by typed coordinates when the map cannot be shown or used. */
export function PinPicker({ site, value, onChange }: PinPickerProps) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const fields = <CoordinateFields value={value} onChange={onChange} />;
  const pins = value
    ? [{ ...value, id: 'pin', tone: 'danger' as const, label: t('location.pin') }]
    : [];
  if (isTyping) {
    return (
      <Column gap="none">
        {fields}
        <Row>
          <Button variant="link" label={t('location.showMap')} onPress={() => setIsTyping(false)} />
        </Row>
      </Column>
    );
  }
  return (
    <SiteMap
      site={site}
      pins={pins}
      isInteractive
      onPress={onChange}
      fallback={fields}
      caption={
        <MapCaption
          text={t('location.tapMap')}
          linkLabel={t('location.typeCoordinates')}
          onPress={() => setIsTyping(true)}
        />
      }
    />
  );
}
