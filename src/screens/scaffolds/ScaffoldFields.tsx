import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { ResultButtons } from '../../components/ResultButtons';
import { useCaptureTime } from '../../features/capture-time/use-capture-time';
import { FormTextField } from '../../features/forms/FormFields';
import { useFormField } from '../../features/forms/use-form-field';
import { FormPhotoField } from '../../features/photos/PhotoGrid';
import { useUser } from '../../store/session-store';
import type { InspectionValues } from './scaffold-schemas';

const RESULT_FIELDS = ['result'] as const;

/** Needs a `FormProvider` whose values include `tag` and `location`. */
export function IdentityFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ tag: string; location: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="tag"
        label={t('scaffolds.tag')}
        hint={t('scaffolds.tagHint')}
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="location"
        label={t('scaffolds.location')}
        placeholder={t('scaffolds.locationPlaceholder')}
        icon="location-outline"
      />
    </>
  );
}

/** Needs a `FormProvider` whose values include `InspectionValues`. */
export function InspectionFields() {
  const { t } = useTranslation();
  const { scaffoldValidityDays } = useUser().organization;
  const form = useFormContext<InspectionValues>();
  const { control } = form;
  useCaptureTime(form, RESULT_FIELDS);
  const label = t('scaffolds.resultLabel');
  const { value, onChange, fieldProps } = useFormField<
    InspectionValues,
    InspectionValues['result']
  >({ control, name: 'result', label });
  const greenHint = t('scaffolds.greenHint', {
    days: t('time.days', { count: scaffoldValidityDays }),
  });
  return (
    <>
      <Card>
        <Field {...fieldProps} hint={value === 'red' ? undefined : greenHint}>
          <ResultButtons
            label={label}
            value={value}
            onChange={onChange}
            options={[
              {
                value: 'green',
                label: t('scaffolds.resultShort.green'),
                accessibilityLabel: t('scaffolds.result.green'),
                icon: 'checkmark-circle',
                tone: 'success',
              },
              {
                value: 'red',
                label: t('scaffolds.resultShort.red'),
                accessibilityLabel: t('scaffolds.result.red'),
                icon: 'close-circle',
                tone: 'danger',
              },
            ]}
          />
        </Field>
      </Card>
      <FormTextField
        control={control}
        name="reason"
        label={t(value === 'red' ? 'scaffolds.redReason' : 'scaffolds.note')}
        multiline
      />
      <FormPhotoField control={control} name="photos" label={t('photos.title')} />
    </>
  );
}
