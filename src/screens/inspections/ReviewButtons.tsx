import { useTranslation } from 'react-i18next';
import type { InspectionDetail } from '../../api/generated/lanyard.schemas';
import { useReviewInspectionMutation } from '../../api/inspections';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/Toast';
import { useTextPrompt } from '../../features/forms/use-text-prompt';

export function ReviewButtons({ inspection: { id, number } }: { inspection: InspectionDetail }) {
  const { t } = useTranslation();
  const promptForText = useTextPrompt();
  const reviewMutation = useReviewInspectionMutation(id);

  async function reviewInspection(action: 'accept' | 'return') {
    const isReviewed = await promptForText({
      key: `inspection.${action}.${id}`,
      title: t(`inspections.review.${action}.title`, { number }),
      message: t(`inspections.review.${action}.message`),
      label: t(`inspections.review.${action}.label`),
      submitLabel: t(`inspections.review.${action}.submit`),
      isOptional: action === 'accept',
      onSubmit: (comment) => reviewMutation.mutateAsync({ action, comment }),
    });
    if (isReviewed) showToast(t(`inspections.review.${action}.done`));
  }

  return (
    <Row>
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('inspections.review.return.button')}
        onPress={() => reviewInspection('return')}
      />
      <Button
        flex={1}
        icon="checkmark"
        label={t('inspections.review.accept.button')}
        onPress={() => reviewInspection('accept')}
      />
    </Row>
  );
}
