import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Warns that the record has changed since `draftVersion`, on which the form's values are based. */
export function EditConflictNotice({
  draftVersion,
  currentVersion,
}: {
  draftVersion: number;
  currentVersion: number;
}) {
  const { t } = useTranslation();
  if (draftVersion === currentVersion) return null;
  return <Notice tone="warning" message={t('forms.changedMeanwhile')} />;
}
