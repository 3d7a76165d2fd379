import { useTranslation } from 'react-i18next';
import type { InspectionDetail } from '../../api/generated/lanyard.schemas';
import { Notice } from '../../components/Notice';

export function ReturnedNotice({ inspection }: { inspection: InspectionDetail }) {
  const { t } = useTranslation();
  if (inspection.status !== 'returned') return null;
  return (
    <Notice
      tone="warning"
      icon="arrow-undo"
      title={t('inspections.returnedBy', { name: inspection.reviewer?.displayName })}
      message={inspection.reviewComment ?? ''}
    />
  );
}
