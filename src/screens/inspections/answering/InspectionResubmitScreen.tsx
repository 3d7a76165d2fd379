import { useTranslation } from 'react-i18next';
import type { InspectionDetail } from '../../../api/generated/lanyard.schemas';
import { getInspectionQueryKey, useInspectionQuery } from '../../../api/inspections';
import type { OperationArguments } from '../../../api/operations';
import { FormTextField } from '../../../features/forms/FormFields';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';
import { listAnsweredItems } from '../inspection-record';
import { ReturnedNotice } from '../ReturnedNotice';
import {
  AnswerFormSchema,
  buildRequestAnswers,
  createBlankAnswer,
  listPhotoIds,
} from './answer-values';
import { AnswerList } from './AnswerList';

function ResubmitForm({ inspection }: { inspection: InspectionDetail }) {
  const { t } = useTranslation();
  const { id, number, templateName, inspector, site } = inspection;
  const draftKey = `inspection.resubmit.${id}`;
  const controller = useDraftForm({
    draftKey,
    title: `${number} · ${templateName}`,
    icon: 'clipboard',
    schema: AnswerFormSchema,
    defaultValues: {
      answers: inspection.answers.map(({ itemId, result, comment, photo }) => ({
        ...createBlankAnswer(itemId, inspector.id),
        result,
        comment: comment ?? '',
        photo,
      })),
      reviewerNote: '',
    },
    buildRequest: ({ answers, reviewerNote }) => ({
      operation: 'resubmitInspection',
      args: [
        id,
        { answers: buildRequestAnswers(answers), comment: reviewerNote },
      ] satisfies OperationArguments<'resubmitInspection'>,
      recordId: id,
      text: reviewerNote,
      photoIds: listPhotoIds(answers),
      resultQueryKey: getInspectionQueryKey(id),
    }),
    successMessage: t('inspections.submitted'),
  });
  return (
    <AnswerList
      controller={controller}
      title={templateName}
      draftKey={draftKey}
      siteId={site.id}
      items={listAnsweredItems(inspection)}
      submitLabel={t('inspections.resubmit')}
      header={<ReturnedNotice inspection={inspection} />}
      footer={
        <FormTextField
          control={controller.form.control}
          name="reviewerNote"
          label={t('inspections.resubmitNote')}
          multiline
        />
      }
    />
  );
}

export function InspectionResubmitScreen({ route }: ScreenProps<'InspectionResubmit'>) {
  const query = useInspectionQuery(route.params.id);
  return (
    <QueryGate query={query}>{(inspection) => <ResubmitForm inspection={inspection} />}</QueryGate>
  );
}
