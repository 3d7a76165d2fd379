import { useTranslation } from 'react-i18next';
import { getInspectionQueryKey } from '../../../api/inspections';
import type { OperationArguments } from '../../../api/operations';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import {
  AnswerFormSchema,
  buildRequestAnswers,
  createBlankAnswer,
  listPhotoIds,
} from './answer-values';
import { AnswerList } from './AnswerList';

export function InspectionFormScreen({ route, navigation }: ScreenProps<'InspectionForm'>) {
  const { id, siteId, location, template } = route.params;
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const draftKey = `inspection.new.${template.id}.${id}`;
  const controller = useDraftForm({
    draftKey,
    title: [template.name, location].filter(Boolean).join(' · '),
    icon: 'clipboard',
    schema: AnswerFormSchema,
    defaultValues: {
      answers: template.items.map((item) => createBlankAnswer(item.id, userId)),
      reviewerNote: '',
    },
    buildRequest: ({ answers }) => ({
      operation: 'submitInspection',
      args: [
        {
          id,
          siteId,
          location: location || undefined,
          templateId: template.id,
          templateName: template.name,
          items: template.items,
          answers: buildRequestAnswers(answers),
          capturedAt: new Date().toISOString(),
        },
      ] satisfies OperationArguments<'submitInspection'>,
      recordId: id,
      photoIds: listPhotoIds(answers),
      resultQueryKey: getInspectionQueryKey(id),
    }),
    successMessage: t('inspections.submitted'),
    onSubmitted: () => navigation.replace('InspectionDetail', { id }),
  });
  return (
    <AnswerList
      controller={controller}
      title={template.name}
      draftKey={draftKey}
      siteId={siteId}
      items={template.items}
      submitLabel={t('inspections.submit')}
    />
  );
}
