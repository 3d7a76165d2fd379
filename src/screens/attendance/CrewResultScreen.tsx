import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { useShowError } from '../../features/error-messages';
import { useFormatters } from '../../features/use-formatters';
import { deleteCrewResult } from '../../store/crew-result-store';
import type { ScreenProps } from '../../types/routes';

export function CrewResultScreen({ route, navigation }: ScreenProps<'CrewResult'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const showError = useShowError();
  const { id, direction, capturedAt, clockedCount, skipped } = route.params.result;

  function dismissResult() {
    deleteCrewResult(id).catch(showError);
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label={t('common.done')} onPress={dismissResult} />}>
      <StateMessage
        icon="people"
        tone="warning"
        title={t('attendance.crew.resultTitle', {
          clockedCount,
          totalCount: clockedCount + skipped.length,
        })}
        message={`${t(`attendance.${direction}`)} · ${formatDateTime(capturedAt)}`}
      />
      <Section title={t('attendance.crew.skippedTitle')}>
        <RowGroup>
          {skipped.map(({ user, code }) => (
            <ListRow
              key={user.id}
              leading={<Avatar name={user.displayName} />}
              title={user.displayName}
              subtitle={t(`attendance.crew.skipReasons.${code}`)}
              subtitleColor="warning"
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
