import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Organization, TimezoneOption } from '../../../api/generated/lanyard.schemas';
import { useOrganizationQuery, useTimezoneListQuery } from '../../../api/organization';
import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/OptionPicker';
import { NameSchema } from '../../../features/forms/field-schemas';
import { FormSelectField, FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { formatTimezoneName, formatUtcOffset } from './timezones';
import { useOrganizationForm } from './use-organization-form';

const OrganizationFormSchema = z.object({ name: NameSchema, timezone: NameSchema });

function OrganizationForm({
  organization,
  timezones,
}: {
  organization: Organization;
  timezones: TimezoneOption[];
}) {
  const { t } = useTranslation();
  const { name, timezone } = organization;
  const controller = useOrganizationForm(organization, {
    schema: OrganizationFormSchema,
    defaultValues: { name, timezone },
    inlineRefusalFields: ['timezone'],
  });
  const { control } = controller.form;
  const isTimezoneChanged = useWatch({ control, name: 'timezone' }) !== timezone;

  const options: Option<string>[] = timezones.map((option) => ({
    value: option.name,
    label: formatTimezoneName(option.name),
    description: formatUtcOffset(option.utcOffsetMinutes),
  }));
  // The server accepts aliases, such as US/Eastern, that its list leaves out.
  if (!options.some((option) => option.value === timezone))
    options.unshift({ value: timezone, label: formatTimezoneName(timezone) });

  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.organization.name')}
        hint={t('admin.organization.nameHint')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="timezone"
        label={t('admin.organization.timezone')}
        hint={t('admin.organization.timezoneHint')}
        icon="globe-outline"
        options={options}
      />
      {isTimezoneChanged && (
        <Notice tone="warning" message={t('admin.organization.timezoneWarning')} />
      )}
    </FormScreen>
  );
}

export function OrganizationFormScreen() {
  const organizationQuery = useOrganizationQuery();
  const timezoneQuery = useTimezoneListQuery();
  return (
    <QueryGate query={organizationQuery}>
      {(organization) => (
        <QueryGate query={timezoneQuery}>
          {({ items }) => <OrganizationForm organization={organization} timezones={items} />}
        </QueryGate>
      )}
    </QueryGate>
  );
}
