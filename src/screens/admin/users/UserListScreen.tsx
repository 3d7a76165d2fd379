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
import { FilterPill } from '../../../components/FilterPill';
import { HeaderActions } from '../../../components/HeaderActions';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PillRow } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { SearchField } from '../../../components/TextField';
import { useListFilters } from '../../../features/filters/use-list-filters';
import { createEnumOptions } from '../../../features/options';
import { RecordList } from '../../../features/queries/RecordList';
import { SiteFilterPill } from '../../../features/sites/SiteFilterPill';
import type { ScreenProps } from '../../../types/routes';
import { getRoleOptions } from '../roles/role-options';
import { UserTypeFilterPill } from '../UserTypeFilterPill';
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
            <Text variant="caption" color="secondary" numberOfLines={1}>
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
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<ListUsersParams>(route.params?.filters);
  const query = useUserListQuery(params);
  const roles = useRoleListQuery().data?.items ?? [];

  return (
    <>
      <HeaderActions>
        <IconButton
          icon="document-attach-outline"
          label={t('admin.imports.title')}
          onPress={() => navigation.navigate('UserImport')}
        />
      </HeaderActions>
      <RecordList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('admin.users.search')} />
            <PillRow>
              <FilterPill
                label={t('common.status')}
                options={createEnumOptions(UserStatus, (status) =>
                  t(`admin.users.statuses.${status}`),
                )}
                value={params.status}
                onChange={(status) => changeFilters({ status })}
              />
              <FilterPill
                label={t('admin.recordTypes.role')}
                options={getRoleOptions(roles)}
                value={params.role}
                onChange={(role) => changeFilters({ role })}
              />
              <UserTypeFilterPill
                value={params.type}
                onChange={(type) => changeFilters({ type })}
              />
              <SiteFilterPill
                siteId={params.siteId}
                onChange={(siteId) => changeFilters({ siteId })}
              />
            </PillRow>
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
        onClearFilters={onClearFilters}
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
