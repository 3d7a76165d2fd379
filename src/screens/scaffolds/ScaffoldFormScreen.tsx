import { randomUUID } from 'expo-crypto';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OperationArguments } from '../../api/operations';
import { getScaffoldQueryKey } from '../../api/scaffolds';
import { RowGroup } from '../../components/Card';
import { FormSiteField, FormSwitchField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { SiteGate } from '../../features/sites/SiteGate';
import type { ScreenProps } from '../../types/routes';
import { EMPTY_INSPECTION, ScaffoldRegistrationSchema } from './scaffold-schemas';
import { IdentityFields, InspectionFields } from './ScaffoldFields';

type ScaffoldFormProps = Pick<ScreenProps<'ScaffoldForm'>, 'navigation'>;

function ScaffoldForm({ siteId, navigation }: ScaffoldFormProps & { siteId: string }) {
  const { t } = useTranslation();
  const controller = useDraftForm({
    draftKey: 'scaffold.new',
    title: t('scaffolds.registerTitle'),
    icon: 'layers',
    schema: ScaffoldRegistrationSchema,
    defaultValues: {
      id: randomUUID(),
      siteId,
      tag: '',
      location: '',
      isInspected: false,
      ...EMPTY_INSPECTION,
    },
    buildRequest: (scaffold) => ({
      operation: 'registerScaffold',
      args: [scaffold] satisfies OperationArguments<'registerScaffold'>,
      recordId: scaffold.id,
      title: scaffold.tag,
      text: scaffold.location,
      photoIds: scaffold.inspection?.photos,
      isUrgent: scaffold.inspection?.result === 'red',
      resultQueryKey: getScaffoldQueryKey(scaffold.id),
    }),
    successMessage: t('scaffolds.registered'),
    inlineRefusalFields: ['tag', 'reason'],
    onSubmitted: ({ id }) => navigation.replace('ScaffoldDetail', { id }),
  });
  const { control } = controller.form;
  const isInspected = useWatch({ control, name: 'isInspected' });
  return (
    <FormProvider {...controller.form}>
      <FormScreen controller={controller} submitLabel={t('scaffolds.registerSubmit')}>
        <FormSiteField control={control} name="siteId" />
        <IdentityFields />
        <RowGroup>
          <FormSwitchField
            control={control}
            name="isInspected"
            icon="clipboard-outline"
            label={t('scaffolds.firstInspection')}
            hint={t('scaffolds.firstInspectionHint')}
          />
        </RowGroup>
        {isInspected && <InspectionFields />}
      </FormScreen>
    </FormProvider>
  );
}

export function ScaffoldFormScreen({ navigation }: ScaffoldFormProps) {
  return <SiteGate>{(site) => <ScaffoldForm siteId={site.id} navigation={navigation} />}</SiteGate>;
}
