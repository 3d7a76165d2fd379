import { useTranslation } from 'react-i18next';
import {
  UserStatus,
  type ListUsersParams,
  type UserListItem,
} from '../../../api/generated/lanyard.schemas';
import { useRoleListQuery } from '../../../api/roles';
import { useUserListQuery } from '../../../api/users';
import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HeaderActions } from '../../../components/HeaderActions';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import { createOptionFilter, createSiteFilter } from '../../../features/filters/filter-definitions';
import { FilterRow } from '../../../features/filters/FilterControls';
import { useListFilters } from '../../../features/filters/use-list-filters';
import { createEnumOptions } from '../../../features/options';
import { RecordList } from '../../../features/queries/RecordList';
import type { ScreenProps } from '../../../types/routes';
import { getRoleOptions } from '../roles/role-options';
import { useUserTypeOptions } from '../user-type-options';
import { UserBadges } from './UserBadges';

function UserCard({ user, onPress }: { user: UserListItem; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={user.displayName} />
        <Column gap="xs" fill>
          <Column gap="none">
            <Text variant="cardTitle" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {[user.username, user.trade, user.contractorCompany].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <UserBadges user={user} />
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

export function UserListScreen({ navigation, route }: ScreenProps<'UserList'>) {
  const { t } = useTranslation();
  const filters = useListFilters<ListUsersParams>(route.params?.filters);
  const query = useUserListQuery(filters.params);
  const roles = useRoleListQuery().data?.items ?? [];
  const typeOptions = useUserTypeOptions();
  const statusOptions = createEnumOptions(UserStatus, (status) =>
    t(`admin.users.statuses.${status}`),
  );
  const pills = [
    createOptionFilter(filters, 'status', t('common.status'), statusOptions),
    createOptionFilter(filters, 'role', t('admin.recordTypes.role'), getRoleOptions(roles)),
    createOptionFilter(filters, 'type', t('admin.users.employment'), typeOptions),
    createSiteFilter(filters),
  ];

  return (
    <>
      <HeaderActions>
        <IconButton
          icon="download-outline"
          label={t('admin.imports.title')}
          onPress={() => navigation.navigate('UserImport')}
        />
      </HeaderActions>
      <RecordList
        query={query}
        header={
          <>
            <SearchField {...filters.searchFieldProps} placeholder={t('admin.users.search')} />
            <FilterRow pills={pills} />
          </>
        }
        renderItem={(user) => (
          <UserCard user={user} onPress={() => navigation.push('UserDetail', { id: user.id })} />
        )}
        emptyState={{
          icon: 'people',
          title: t('admin.users.emptyTitle'),
          message: t('admin.setup.hints.addUsers'),
        }}
        onClearFilters={filters.onClearFilters}
        footer={
          <Button
            icon="person-add"
            label={t('admin.users.add')}
            onPress={() => navigation.navigate('UserForm')}
          />
        }
      />
    </>
  );
}
