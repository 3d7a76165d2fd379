import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ModuleId, type Organization } from '../../../api/generated/lanyard.schemas';
import { useOrganizationQuery } from '../../../api/organization';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { FormScreen } from '../../../features/forms/FormScreen';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { appModules, moduleGroups, type AppModule } from '../../../modules';
import { useOrganizationForm } from './use-organization-form';

const ModuleFormSchema = z.object({ disabledModules: z.array(z.enum(ModuleId)) });

const SWITCHABLE_GROUPS = moduleGroups.filter(({ group }) => group !== 'account');

function getModuleTile(moduleId: ModuleId): Pick<AppModule, 'group' | 'icon'> {
  if (moduleId === 'assistant') return { group: 'management', icon: 'sparkles' };
  return appModules[moduleId === 'dashboards' ? 'safetyDashboard' : moduleId];
}

function ModuleForm({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const controller = useOrganizationForm(organization, {
    schema: ModuleFormSchema,
    defaultValues: { disabledModules: organization.disabledModules },
  });
  const { field } = useController({ control: controller.form.control, name: 'disabledModules' });

  function setModuleEnabled(moduleId: ModuleId, isEnabled: boolean) {
    field.onChange(
      isEnabled ? field.value.filter((id) => id !== moduleId) : [...field.value, moduleId],
    );
  }

  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      <Text color="secondary">{t('admin.modules.intro')}</Text>
      {SWITCHABLE_GROUPS.map(({ group, tone }) => (
        <Section key={group} title={t(`moduleGroups.${group}`)}>
          <RowGroup>
            {Object.values(ModuleId)
              .filter((moduleId) => getModuleTile(moduleId).group === group)
              .map((moduleId) => {
                const isEnabled = !field.value.includes(moduleId);
                return (
                  <SwitchRow
                    key={moduleId}
                    icon={getModuleTile(moduleId).icon}
                    tone={isEnabled ? tone : 'neutral'}
                    title={t(`admin.modules.names.${moduleId}`)}
                    value={isEnabled}
                    onChange={(value) => setModuleEnabled(moduleId, value)}
                  />
                );
              })}
          </RowGroup>
        </Section>
      ))}
    </FormScreen>
  );
}

export function ModuleSettingsScreen() {
  return (
    <QueryGate query={useOrganizationQuery()}>
      {(organization) => <ModuleForm organization={organization} />}
    </QueryGate>
  );
}
