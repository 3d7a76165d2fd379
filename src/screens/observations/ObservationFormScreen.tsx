import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ObservationCategory,
  ObservationKind,
  type Site,
} from '../../api/generated/lanyard.schemas';
import { getObservationQueryKey } from '../../api/observations';
import type { OperationArguments } from '../../api/operations';
import { RowGroup } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { createChoiceSchema } from '../../features/forms/choice-schema';
import { CoordinatesSchema, OptionalTextSchema } from '../../features/forms/field-schemas';
import { FormSiteField, FormSwitchField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { FormTileField } from '../../features/forms/FormTileField';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { FormLocationField } from '../../features/location/FormLocationField';
import { FormPhotoField } from '../../features/photos/PhotoGrid';
import { SiteGate } from '../../features/sites/SiteGate';
import { getObservationName, listCategoryOptions, listKindOptions } from './observation-labels';

const ObservationSchema = z.object({
  id: z.string(),
  kind: createChoiceSchema(z.enum(ObservationKind)),
  category: createChoiceSchema(z.enum(ObservationCategory)),
  photos: z.array(z.string()),
  note: OptionalTextSchema,
  isAnonymous: z.boolean(),
  siteId: z.string(),
  location: CoordinatesSchema.nullable().pipe(CoordinatesSchema),
});

function ObservationForm({ site }: { site: Site }) {
  const { t } = useTranslation();
  const defaultValues: z.input<typeof ObservationSchema> = {
    id: randomUUID(),
    kind: null,
    category: null,
    photos: [],
    note: '',
    isAnonymous: false,
    siteId: site.id,
    location: { lat: site.lat, lng: site.lng },
  };
  const controller = useDraftForm({
    draftKey: 'observation.new',
    title: t('observations.title'),
    icon: 'eye',
    schema: ObservationSchema,
    defaultValues,
    buildRequest: ({ isAnonymous, location, ...fields }) => ({
      operation: isAnonymous ? 'reportAnonymousObservation' : 'reportObservation',
      args: [
        { ...fields, ...location, capturedAt: new Date().toISOString() },
      ] satisfies OperationArguments<'reportObservation'>,
      recordId: fields.id,
      title: getObservationName(fields),
      text: fields.note,
      photoIds: fields.photos,
      isAnonymous,
      resultQueryKey: isAnonymous ? undefined : getObservationQueryKey(fields.id),
    }),
    successMessage: t('observations.form.sent'),
    inlineRefusalFields: ['photos'],
  });
  const { control } = controller.form;
  const [siteId, isAnonymous] = useWatch({ control, name: ['siteId', 'isAnonymous'] });

  return (
    <FormScreen
      controller={controller}
      submitLabel={t(
        isAnonymous ? 'observations.form.submitAnonymously' : 'observations.form.submit',
      )}
      submitIcon={isAnonymous ? 'eye-off' : 'send'}
    >
      <FormTileField
        control={control}
        name="kind"
        label={t('observations.form.kind')}
        options={listKindOptions()}
        isLarge
      />
      <FormTileField
        control={control}
        name="category"
        label={t('observations.form.category')}
        options={listCategoryOptions()}
      />
      <FormPhotoField control={control} name="photos" label={t('photos.title')} />
      <Column gap="sm">
        <RowGroup>
          <FormSwitchField
            control={control}
            name="isAnonymous"
            label={t('observations.form.anonymous')}
            hint={t('observations.form.anonymousHint')}
          />
        </RowGroup>
        {isAnonymous && (
          <Notice
            tone="info"
            icon="eye-off"
            message={t('observations.form.anonymousExplanation')}
          />
        )}
      </Column>
      <FormTextField control={control} name="note" label={t('observations.form.note')} multiline />
      <FormSiteField control={control} name="siteId" />
      <FormLocationField
        control={control}
        name="location"
        label={t('location.title')}
        siteId={siteId}
      />
    </FormScreen>
  );
}

export function ObservationFormScreen() {
  return <SiteGate>{(site) => <ObservationForm site={site} />}</SiteGate>;
}
