import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { OutboxItem } from '../../store/outbox-store';
import { getRefusalMessage } from '../error-messages';

/** Heads the detail screen of a record while its `creation` is in the outbox. */
export function UnsentRecordNotice({ creation }: { creation: OutboxItem | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!creation) return null;
  const { refusal, isUrgent } = creation;
  const warning = [refusal && getRefusalMessage(refusal), isUrgent && t('outbox.nobodyTold')]
    .filter(Boolean)
    .join(' ');
  return (
    <Notice
      tone={warning ? 'danger' : 'warning'}
      icon={refusal ? 'alert-circle' : 'cloud-upload-outline'}
      title={t(refusal ? 'outbox.notSent' : 'outbox.pending')}
      message={warning || t('safetyRecords.onlyOnThisPhone')}
      onPress={() => navigation.navigate('UnsentItems')}
    />
  );
}
