import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Organization, OrganizationChanges } from '../../../api/generated/lanyard.schemas';
import { useEditOrganizationMutation } from '../../../api/organization';
import { pickChangedFields } from '../../../features/forms/changed-fields';
import { useEditForm } from '../../../features/forms/use-edit-form';

interface OrganizationFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  inlineRefusalFields?: Path<Input>[];
}

/** A form over some of the settings of `organization`. It sends the ones that changed. */
export function useOrganizationForm<
  Input extends FieldValues,
  Output extends Partial<Omit<OrganizationChanges, 'version'>>,
>(organization: Organization, options: OrganizationFormOptions<Input, Output>) {
  const { t } = useTranslation();
  const editOrganization = useEditOrganizationMutation();
  const { version } = organization;
  return useEditForm(version, {
    ...options,
    save: (settings) =>
      editOrganization.mutateAsync({
        ...pickChangedFields<Partial<OrganizationChanges>>(organization, settings),
        version,
      }),
    successMessage: t('common.saved'),
  });
}
