import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { useUser } from '../../store/session-store';
import type { Coordinates } from '../../utils/geometry';
import { useFormField, type FormFieldProps } from '../forms/use-form-field';
import { PinPicker } from './PinPicker';
import { usePosition } from './use-position';

/**
 * A map pin. Give the form the site's centre as the default, so that it can be sent at once. While
 * the pin is still at the centre of one of the user's sites, it follows `siteId` and then the GPS fix.
 */
export function FormLocationField<Values extends FieldValues>({
  siteId,
  ...props
}: FormFieldProps<Values, Coordinates | null> & { siteId: string }) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const { position } = usePosition();
  const { value, onChange, fieldProps } = useFormField<Values, Coordinates | null>(props);
  const site = sites.find(({ id }) => id === siteId);
  const isAtSiteCentre = sites.some(({ lat, lng }) => lat === value?.lat && lng === value.lng);
  const suggestion = position.status === 'located' ? position.fix : site;

  const applySuggestion = useEffectEvent(() => {
    if (!suggestion || !isAtSiteCentre || suggestion.lat === value?.lat) return;
    onChange({ lat: suggestion.lat, lng: suggestion.lng });
  });
  useEffect(() => applySuggestion(), [suggestion]);

  const centreHint = t(
    position.status === 'locating' ? 'location.locating' : 'location.usingSiteCentre',
  );
  return (
    <Field
      {...fieldProps}
      hint={isAtSiteCentre && position.status !== 'located' ? centreHint : props.hint}
    >
      <PinPicker site={site} value={value} onChange={onChange} />
    </Field>
  );
}
