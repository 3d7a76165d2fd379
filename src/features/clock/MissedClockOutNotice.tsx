import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../use-formatters';

export function MissedClockOutNotice({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('clock.missedClockOut', { date: formatDate(date) })}
      onPress={() => navigation.navigate('RegularizationForm', { date })}
    />
  );
}
