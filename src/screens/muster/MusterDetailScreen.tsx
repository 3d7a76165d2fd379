import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api/errors';
import { useRollCallQuery } from '../../api/muster';
import { Card } from '../../components/Card';
import { HeaderActions } from '../../components/HeaderActions';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  CachedDataNotice,
  getVisibleData,
  QueryPlaceholder,
} from '../../features/queries/QueryStatus';
import { useIsOnline } from '../../store/connection-store';
import type { ScreenProps } from '../../types/routes';
import { MusterHeading } from './MusterHeading';
import { CachedHeadcountNotice } from './MusterParts';
import { OwnStatus } from './OwnStatus';
import { RollCallView } from './RollCallView';

export function MusterDetailScreen({ route }: ScreenProps<'MusterDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useRollCallQuery(id, { isPolling: useIsFocused() });
  const muster = getVisibleData(query);
  if (muster?.entries) return <RollCallView muster={muster} query={query} />;

  if (!muster) {
    const isUnreachable = !isOnline || query.error instanceof UnreachableError;
    return (
      <Screen onRefresh={query.refetch}>
        {isUnreachable && <OwnStatus musterId={id} muster={undefined} />}
        {isUnreachable && <CachedHeadcountNotice />}
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={query.refetch}>
      <HeaderActions title={muster.number} />
      <CachedDataNotice query={query} />
      <Card>
        <MusterHeading muster={muster} />
      </Card>
      <OwnStatus musterId={id} muster={muster} />
      <Text variant="caption" color="secondary" align="center">
        {t('muster.own.alarmNote')}
      </Text>
    </Screen>
  );
}
