import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScaffoldDetail } from '../../api/generated/lanyard.schemas';
import { useEditScaffoldMutation, useScaffoldQuery } from '../../api/scaffolds';
import { FormScreen } from '../../features/forms/FormScreen';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import type { ScreenProps } from '../../types/routes';
import { ScaffoldIdentitySchema } from './scaffold-schemas';
import { IdentityFields } from './ScaffoldFields';
import { ScaffoldTagRow } from './ScaffoldTag';

function ScaffoldEditForm({ scaffold }: { scaffold: ScaffoldDetail }) {
  const { t } = useTranslation();
  // The version must be the one that the fields were filled from, not that of a later refetch.
  const [{ id, version, tag, location }] = useState(scaffold);
  const editMutation = useEditScaffoldMutation(id);
  const controller = useOnlineForm({
    schema: ScaffoldIdentitySchema,
    defaultValues: { tag, location },
    save: (values) => editMutation.mutateAsync({ ...values, version }),
    successMessage: t('common.saved'),
    inlineRefusalFields: ['tag'],
  });
  return (
    <FormProvider {...controller.form}>
      <FormScreen controller={controller} submitLabel={t('common.save')}>
        <ScaffoldTagRow scaffold={scaffold} />
        <IdentityFields />
      </FormScreen>
    </FormProvider>
  );
}

export function ScaffoldEditScreen({ route }: ScreenProps<'ScaffoldEdit'>) {
  const query = useScaffoldQuery(route.params.id);
  return (
    <QueryGate query={query}>{(scaffold) => <ScaffoldEditForm scaffold={scaffold} />}</QueryGate>
  );
}
