import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Organization } from '../../../api/generated/lanyard.schemas';
import { useOrganizationQuery } from '../../../api/organization';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { createDecimalSchema } from '../../../features/forms/field-schemas';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { createIntegerSchema } from '../integer-schema';
import { useOrganizationForm } from './use-organization-form';

const MIN_GAS_LIMIT = 0.01;
const MAX_SCAFFOLD_VALIDITY_DAYS = 365;
const PercentSchema = createDecimalSchema(MIN_GAS_LIMIT, 100);
const PpmSchema = createDecimalSchema(MIN_GAS_LIMIT, 10_000);

const LimitFormSchema = z.object({
  gasLimits: z.object({
    oxygenMinPercent: PercentSchema,
    oxygenMaxPercent: PercentSchema,
    flammablesMaxPercentLel: PercentSchema,
    hotWorkFlammablesMaxPercentLel: PercentSchema,
    hydrogenSulphideMaxPpm: PpmSchema,
    carbonMonoxideMaxPpm: PpmSchema,
  }),
  scaffoldValidityDays: createIntegerSchema(1, MAX_SCAFFOLD_VALIDITY_DAYS),
});

const GAS_GROUPS = [
  { name: 'oxygen', unit: 'percent', limits: ['oxygenMinPercent', 'oxygenMaxPercent'] },
  {
    name: 'flammables',
    unit: 'percentLel',
    limits: ['flammablesMaxPercentLel', 'hotWorkFlammablesMaxPercentLel'],
  },
  { name: 'toxicGases', unit: 'ppm', limits: ['hydrogenSulphideMaxPpm', 'carbonMonoxideMaxPpm'] },
] as const;

function LimitForm({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const gasLimitTexts = Object.entries(organization.gasLimits).map(([name, value]) => [
    name,
    String(value),
  ]);
  const controller = useOrganizationForm(organization, {
    schema: LimitFormSchema,
    defaultValues: {
      gasLimits: Object.fromEntries(gasLimitTexts),
      scaffoldValidityDays: String(organization.scaffoldValidityDays),
    },
    inlineRefusalFields: ['gasLimits.oxygenMinPercent', 'gasLimits.hotWorkFlammablesMaxPercentLel'],
  });
  const { control } = controller.form;

  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      <Notice tone="info" message={t('admin.limits.intro')} />
      {GAS_GROUPS.map(({ name, unit, limits }) => (
        <Section key={name} title={t(`admin.limits.groups.${name}`)}>
          <Card>
            {limits.map((limit) => (
              <FormTextField
                key={limit}
                control={control}
                name={`gasLimits.${limit}`}
                label={t(`admin.gasLimits.${limit}`)}
                unit={t(`admin.limits.units.${unit}`)}
                keyboardType="decimal-pad"
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('modules.scaffolds')}>
        <Card>
          <FormTextField
            control={control}
            name="scaffoldValidityDays"
            label={t('admin.limits.scaffoldValidity')}
            hint={t('admin.limits.scaffoldValidityHint')}
            unit={t('admin.daysUnit')}
            keyboardType="number-pad"
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function SafetyLimitsScreen() {
  return (
    <QueryGate query={useOrganizationQuery()}>
      {(organization) => <LimitForm organization={organization} />}
    </QueryGate>
  );
}
