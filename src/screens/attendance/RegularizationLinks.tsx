import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RegularizationReference } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { REQUEST_STATUS_STYLES } from '../../features/approvals/RequestStatus';
import { useOpenRecord } from '../../features/record-links';
import { useFormatTimeRange } from './use-time-range';

interface RegularizationRowProps {
  request: RegularizationReference;
  title?: string;
}

export function RegularizationRow({ request, title }: RegularizationRowProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const formatTimeRange = useFormatTimeRange();
  const status = t(`approvals.statuses.${request.status}`);
  return (
    <ListRow
      {...REQUEST_STATUS_STYLES[request.status]}
      title={title ?? t('attendance.regularization.title')}
      subtitle={`${status} · ${formatTimeRange(request.requestedIn, request.requestedOut)}`}
      onPress={() => openRecord('regularizationRequest', request.id)}
    />
  );
}

export function RegularizeButton({ date, isPrimary }: { date: string; isPrimary: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="pencil"
      label={t('attendance.regularizeDay')}
      onPress={() => navigation.navigate('RegularizationForm', { date })}
    />
  );
}
