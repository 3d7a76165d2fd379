import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OperationArguments } from '../../api/operations';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { useCurrentScaffolds } from '../../features/scaffolds/use-scaffold-options';
import { useServices } from '../../services/services';
import type { ScreenProps } from '../../types/routes';
import { getPermitWarning } from './permit-warning';
import { createReportOptions } from './scaffold-outbox';
import { EMPTY_INSPECTION, ScaffoldInspectionSchema } from './scaffold-schemas';
import { InspectionFields } from './ScaffoldFields';
import { ScaffoldTagRow } from './ScaffoldTag';
import { useScaffold } from './use-scaffold';

export function ScaffoldInspectionScreen({ route, navigation }: ScreenProps<'ScaffoldInspection'>) {
  const { id, tag } = route.params;
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const { query, creation } = useScaffold(id);
  const { scaffolds, resolveScaffold } = useCurrentScaffolds();
  const scaffold = query.data
    ? resolveScaffold(query.data, query.dataUpdatedAt)
    : scaffolds.find((each) => each.id === id);
  const activePermitCount = query.data?.activePermitCount;
  const controller = useDraftForm({
    draftKey: `scaffold.inspect.${id}`,
    title: t('scaffolds.inspectionOf', { tag }),
    icon: 'layers',
    schema: ScaffoldInspectionSchema,
    defaultValues: EMPTY_INSPECTION,
    buildRequest: (inspection) => ({
      ...createReportOptions(id, { isUnsent: creation !== undefined }),
      operation: 'inspectScaffold',
      args: [id, inspection] satisfies OperationArguments<'inspectScaffold'>,
      text: inspection.reason,
      photoIds: inspection.photos,
      isUrgent: inspection.result === 'red',
    }),
    successMessage: t('scaffolds.inspectionSaved'),
    inlineRefusalFields: ['reason'],
    onSubmitted: ({ result }, savedScaffold) => {
      if (savedScaffold && savedScaffold.tagStatus !== result)
        showToast(t('scaffolds.superseded'), 'pending');
      navigation.goBack();
    },
  });
  const isRed = useWatch({ control: controller.form.control, name: 'result' }) === 'red';
  const permitWarning = getPermitWarning(activePermitCount);

  async function confirmAndSubmit() {
    const needsConfirmation = isRed && activePermitCount !== 0 && (await controller.form.trigger());
    const isConfirmed =
      !needsConfirmation ||
      (await dialogs.confirm({
        title: t('scaffolds.confirmRedTitle', { tag }),
        message: permitWarning,
        confirmLabel: t('scaffolds.confirmRed'),
        isDestructive: true,
      }));
    if (isConfirmed) controller.submit();
  }

  return (
    <FormProvider {...controller.form}>
      <FormScreen
        controller={{ ...controller, submit: () => void confirmAndSubmit().catch(showError) }}
        submitLabel={t('scaffolds.saveInspection')}
      >
        {scaffold && <ScaffoldTagRow scaffold={scaffold} />}
        <InspectionFields />
        {isRed && activePermitCount !== 0 && <Notice tone="warning" message={permitWarning} />}
      </FormScreen>
    </FormProvider>
  );
}
