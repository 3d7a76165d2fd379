import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Jha } from '../../api/generated/lanyard.schemas';
import { fetchJha, getJhaQueryKey } from '../../api/jhas';
import type { OperationArguments } from '../../api/operations';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useShowError } from '../../features/error-messages';
import { EditConflictNotice } from '../../features/forms/EditConflictNotice';
import { RestoredDraftNotice, SubmitButton } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connection-store';
import type { ScreenProps } from '../../types/routes';
import { createEditValues, JhaEditSchema, pickChanges } from './jha-values';
import { JhaFormBody } from './JhaFormBody';
import { useJha } from './use-jha';

function JhaEditForm({ jha, isStored }: { jha: Jha; isStored: boolean }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);
  const controller = useDraftForm({
    draftKey: `jha.edit.${jha.id}`,
    title: `${t('jhas.edit')} · ${jha.number || jha.job}`,
    icon: 'list',
    schema: JhaEditSchema,
    defaultValues: createEditValues(jha),
    buildRequest: (values) => ({
      operation: 'editJha',
      args: [
        jha.id,
        { ...pickChanges(values), version: jha.version },
      ] satisfies OperationArguments<'editJha'>,
      recordId: jha.id,
      resultQueryKey: getJhaQueryKey(jha.id),
    }),
    successMessage: t('jhas.form.saved'),
    inlineRefusalFields: ['crewIds'],
  });
  const { form } = controller;
  const draftVersion = useWatch({ control: form.control, name: 'version' });

  /** What changing the steps would undo. Empty when there is nothing. */
  function describeConsequences({ signedCount, runningPermitCount }: Jha): string {
    return [
      signedCount > 0 && t('jhas.form.clearsSignatures', { count: signedCount }),
      runningPermitCount > 0 && t('jhas.form.suspendsPermits', { count: runningPermitCount }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function refetchJha(): Promise<Jha> {
    setIsRefetching(true);
    return fetchJha(jha.id).finally(() => setIsRefetching(false));
  }

  async function confirmStepChange(): Promise<boolean> {
    const values = JhaEditSchema.safeParse(form.getValues()).data;
    if (!values || !pickChanges(values).steps) return true;
    // The crew may have signed while the form was open.
    const message = describeConsequences(isOnline && isStored ? await refetchJha() : jha);
    if (!message) return true;
    return dialogs.confirm({
      title: t('jhas.form.changeStepsTitle'),
      message,
      confirmLabel: t('jhas.form.changeSteps'),
      isDestructive: true,
    });
  }

  async function confirmAndSubmit() {
    if (await confirmStepChange()) controller.submit();
  }

  const submit = () => void confirmAndSubmit().catch(showError);
  const submitLabel = t('jhas.form.submit');
  const consequences = describeConsequences(jha);
  return (
    <FormProvider {...form}>
      <JhaFormBody
        siteId={jha.site.id}
        savedCrew={jha.crew}
        header={
          <>
            <RestoredDraftNotice onDiscard={controller.discardDraft} />
            <EditConflictNotice draftVersion={draftVersion} currentVersion={jha.version} />
            {consequences !== '' && <Notice tone="warning" message={consequences} />}
          </>
        }
        submitButton={
          isRefetching ? (
            <Button label={submitLabel} isLoading onPress={submit} />
          ) : (
            <SubmitButton controller={{ ...controller, submit }} submitLabel={submitLabel} />
          )
        }
      />
    </FormProvider>
  );
}

export function JhaEditScreen({ route }: ScreenProps<'JhaEdit'>) {
  const { query, creation } = useJha(route.params.id);
  return (
    <QueryGate query={query}>{(jha) => <JhaEditForm jha={jha} isStored={!creation} />}</QueryGate>
  );
}
