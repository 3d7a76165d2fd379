import { useState } from 'react';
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
import { RecordList, useSearchText } from '../../../features/queries/RecordList';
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
  const [filters, setFilters] = useState<ListUsersParams>(route.params?.filters ?? {});
  const { search, searchFieldProps } = useSearchText();
  const query = useUserListQuery({ ...filters, search });
  const roles = useRoleListQuery().data?.items ?? [];
  const changeFilters = (changes: ListUsersParams) => setFilters({ ...filters, ...changes });
  const isFiltered = Boolean(search) || Object.values(filters).some(Boolean);

  function clearFilters() {
    setFilters({});
    searchFieldProps.onChangeText('');
  }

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
                options={Object.values(UserStatus).map((status) => ({
                  value: status,
                  label: t(`admin.users.statuses.${status}`),
                }))}
                value={filters.status}
                onChange={(status) => changeFilters({ status })}
              />
              <FilterPill
                label={t('admin.recordTypes.role')}
                options={getRoleOptions(roles)}
                value={filters.role}
                onChange={(role) => changeFilters({ role })}
              />
              <UserTypeFilterPill
                value={filters.type}
                onChange={(type) => changeFilters({ type })}
              />
              <SiteFilterPill
                siteId={filters.siteId}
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
        onClearFilters={isFiltered && clearFilters}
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
