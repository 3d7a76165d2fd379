import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { useFormField, type FormFieldProps } from '../../../features/forms/use-form-field';
import { PinPicker } from '../../../features/location/PinPicker';
import { usePosition, type PositionState } from '../../../features/location/use-position';
import { useFormatters } from '../../../features/use-formatters';
import type { Coordinates } from '../../../utils/geometry';

/** Mounting it reads the position, so the permission prompt appears only after the user's tap. */
function PositionReader({ onResult }: { onResult: (position: PositionState) => void }) {
  const { position } = usePosition();
  const reportResult = useEffectEvent(onResult);
  useEffect(() => {
    if (position.status !== 'locating') reportResult(position);
  }, [position]);
  return null;
}

/** The centre of a site, with the geofence of `radiusM` drawn around it. */
export function SitePositionField<Values extends FieldValues>({
  radiusM,
  ...props
}: FormFieldProps<Values, Coordinates | null> & { radiusM: number }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { value, onChange, fieldProps } = useFormField<Values, Coordinates | null>(props);
  const [position, setPosition] = useState<PositionState>();
  const [locatedAt, setLocatedAt] = useState(0);

  function applyPosition(result: PositionState) {
    setPosition(result);
    if (result.status !== 'located') return;
    onChange({ lat: result.fix.lat, lng: result.fix.lng });
    setLocatedAt(result.locatedAt);
  }

  const isLocating = position?.status === 'locating';
  const isAtFix = position?.status === 'located' && position.fix.lat === value?.lat;
  const accuracyM = isAtFix ? position.fix.accuracyM : undefined;
  return (
    <Field
      {...fieldProps}
      hint={
        accuracyM === undefined
          ? undefined
          : t('admin.sites.positionFound', { distance: formatDistance(accuracyM) })
      }
    >
      {/* The key discards typed coordinates when a fix replaces them. */}
      <PinPicker
        key={locatedAt}
        site={value ? { ...value, radiusM } : undefined}
        value={value}
        onChange={onChange}
      />
      <Button
        variant="secondary"
        icon="locate"
        isCompact
        label={t('admin.sites.useMyPosition')}
        isLoading={isLocating}
        onPress={() => setPosition({ status: 'locating' })}
      />
      {isLocating && <PositionReader onResult={applyPosition} />}
      {position && position.status !== 'located' && position.status !== 'locating' && (
        <Notice tone="warning" message={t(`admin.sites.positionFailures.${position.status}`)} />
      )}
    </Field>
  );
}
