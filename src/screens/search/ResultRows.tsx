import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SearchRecord, SearchUser } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasAccess } from '../../features/access';
import { getRecordIcon, useOpenRecord } from '../../features/record-links';
import { getRecordTitle } from '../../features/search/record-title';
import { useFormatters } from '../../features/use-formatters';
import { appModules } from '../../modules';
import { useUser } from '../../store/session-store';
import { spacing } from '../../theme/theme';
import { describeStatus } from './describe-status';

export function RecordResultRow({ record }: { record: SearchRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openRecord = useOpenRecord();
  const { recordType, id, number, date, site } = record;
  return (
    <Touchable onPress={() => openRecord(recordType, id)} style={styles.row}>
      <IconTile name={getRecordIcon(recordType)} tone="accent" />
      <Column gap="xs" fill>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="captionStrong" color="secondary">
            {number ?? t('observations.title')}
          </Text>
          <Badge {...describeStatus(record)} />
        </Row>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getRecordTitle(record)}
        </Text>
        <Text variant="caption" color="secondary">
          {t(`search.dates.${recordType}`, { date: formatDate(date) })} · {site.name}
        </Text>
      </Column>
    </Touchable>
  );
}

export function UserResultRow({ user }: { user: SearchUser }) {
  const { t } = useTranslation();
  const currentUser = useUser();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();

  function getPressHandler() {
    if (hasAccess(currentUser, appModules.administration)) return () => openRecord('user', user.id);
    if (hasAccess(currentUser, appModules.manpower)) {
      return () =>
        navigation.navigate('Manpower', { filters: { search: user.displayName, scope: 'site' } });
    }
    return undefined;
  }

  const details = [user.trade, user.contractorCompany, user.disabled && t('search.disabledUser')];
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={getPressHandler()}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
