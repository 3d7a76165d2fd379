import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { JhaStep, Site } from '../../api/generated/lanyard.schemas';
import { getJhaQueryKey } from '../../api/jhas';
import type { OperationArguments } from '../../api/operations';
import { FormSiteField } from '../../features/forms/FormFields';
import { RestoredDraftNotice, SubmitButton } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { SiteGate } from '../../features/sites/SiteGate';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { NewJhaSchema } from './jha-values';
import { JhaFormBody } from './JhaFormBody';

interface NewJhaFormProps {
  site: Site;
  draftKey: string;
  job: string;
  steps: JhaStep[];
}

function NewJhaForm({ site, draftKey, job, steps }: NewJhaFormProps) {
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();
  const defaultValues: z.input<typeof NewJhaSchema> = {
    job,
    steps,
    crewIds: user.siteIds.includes(site.id) ? [user.id] : [],
    id: randomUUID(),
    siteId: site.id,
  };
  const controller = useDraftForm({
    draftKey,
    title: job || t('jhas.create'),
    icon: 'list',
    schema: NewJhaSchema,
    defaultValues,
    buildRequest: (jha) => ({
      operation: 'createJha',
      args: [jha] satisfies OperationArguments<'createJha'>,
      recordId: jha.id,
      title: jha.job,
      resultQueryKey: getJhaQueryKey(jha.id),
    }),
    successMessage: t('jhas.form.saved'),
    inlineRefusalFields: ['crewIds'],
    onSubmitted: ({ id }) => navigation.dispatch(StackActions.replace('JhaDetail', { id })),
  });
  const { control } = controller.form;
  const siteId = useWatch({ control, name: 'siteId' });

  return (
    <FormProvider {...controller.form}>
      <JhaFormBody
        siteId={siteId}
        header={
          <>
            <RestoredDraftNotice onDiscard={controller.discardDraft} />
            <FormSiteField control={control} name="siteId" />
          </>
        }
        submitButton={<SubmitButton controller={controller} submitLabel={t('jhas.form.submit')} />}
      />
    </FormProvider>
  );
}

export function JhaFormScreen({ route }: ScreenProps<'JhaForm'>) {
  const { job = '', steps = [] } = route.params ?? {};
  // A prefilled form has its own draft, so that it neither replaces nor restores another.
  const draftKey = `jha.new.${JSON.stringify([job, steps])}`;
  return (
    <SiteGate>
      {(site) => (
        <NewJhaForm key={draftKey} site={site} draftKey={draftKey} job={job} steps={steps} />
      )}
    </SiteGate>
  );
}
