import i18next from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SiteDetail } from '../../../api/generated/lanyard.schemas';
import { useCreateSiteMutation, useEditSiteMutation, useSiteQuery } from '../../../api/sites';
import { HeaderActions } from '../../../components/HeaderActions';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { pickChangedFields } from '../../../features/forms/changed-fields';
import { CoordinatesSchema, NameSchema } from '../../../features/forms/field-schemas';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useEditForm } from '../../../features/forms/use-edit-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';
import { createIntegerSchema } from '../integer-schema';
import { SitePositionField } from './SitePositionField';

const DEFAULT_RADIUS_M = 300;
const RADIUS_PRESETS_M = [100, DEFAULT_RADIUS_M, 500, 1000];
const RadiusSchema = createIntegerSchema(10, 50_000);

const SiteFormSchema = z
  .object({
    name: NameSchema,
    position: CoordinatesSchema.nullable().pipe(
      z.object(CoordinatesSchema.shape, { error: () => i18next.t('admin.sites.positionRequired') }),
    ),
    radiusM: RadiusSchema,
  })
  .transform(({ name, position, radiusM }) => ({ name, ...position, radiusM }));

interface SiteFormProps {
  /** Undefined for a new site. */
  site?: SiteDetail;
  save: (fields: z.output<typeof SiteFormSchema>) => Promise<unknown>;
}

function SiteForm({ site, save }: SiteFormProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const controller = useEditForm(site?.version, {
    schema: SiteFormSchema,
    defaultValues: {
      name: site?.name ?? '',
      position: site ? { lat: site.lat, lng: site.lng } : null,
      radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
    },
    save,
    inlineRefusalFields: ['name'],
    successMessage: t(site ? 'common.saved' : 'admin.sites.added'),
  });
  const { control, setValue } = controller.form;
  const radiusM = RadiusSchema.safeParse(useWatch({ control, name: 'radiusM' })).data;

  return (
    <FormScreen controller={controller} submitLabel={t(site ? 'common.save' : 'admin.sites.add')}>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.sites.name')}
        placeholder={t('admin.sites.namePlaceholder')}
        autoCapitalize="words"
      />
      <SitePositionField
        control={control}
        name="position"
        label={t('admin.sites.centre')}
        radiusM={radiusM ?? DEFAULT_RADIUS_M}
      />
      <FormTextField
        control={control}
        name="radiusM"
        label={t('admin.sites.radius')}
        hint={t('admin.sites.radiusHint')}
        unit="m"
        keyboardType="number-pad"
      />
      <SegmentedControl
        options={RADIUS_PRESETS_M.map((presetM) => ({
          value: String(presetM),
          label: formatDistance(presetM),
        }))}
        value={String(radiusM)}
        onChange={(value) =>
          setValue('radiusM', value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormScreen>
  );
}

function EditSiteForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const editSite = useEditSiteMutation(id);
  return (
    <>
      <HeaderActions title={t('admin.sites.edit')} />
      <QueryGate query={useSiteQuery(id)}>
        {(site) => (
          <SiteForm
            site={site}
            save={(fields) =>
              editSite.mutateAsync({ ...pickChangedFields(site, fields), version: site.version })
            }
          />
        )}
      </QueryGate>
    </>
  );
}

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>) {
  const createSite = useCreateSiteMutation();
  const id = route.params?.id;
  return id ? (
    <EditSiteForm id={id} />
  ) : (
    <SiteForm save={(fields) => createSite.mutateAsync(fields)} />
  );
}
