import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { crewResultStore } from '../../store/crew-result-store';
import { useUser } from '../../store/session-store';
import { useFormatters } from '../use-formatters';

/** One notice for each crew clock event that skipped somebody, until the supervisor has read it. */
export function SkippedCrewNotices() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { id: userId } = useUser();
  const results = crewResultStore.useStore((state) => state.results);
  return results
    .filter((result) => result.userId === userId)
    .map((result) => (
      <Notice
        key={result.id}
        tone="warning"
        icon="people"
        title={t(`attendance.crew.skipped.${result.direction}`, { count: result.skipped.length })}
        message={t('attendance.crew.skippedHint', { time: formatDateTime(result.capturedAt) })}
        onPress={() => navigation.navigate('CrewResult', { result })}
      />
    ));
}
