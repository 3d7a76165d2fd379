import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Role, RoleDetail, RoleList } from '../../../api/generated/lanyard.schemas';
import { useCustomRoleQuery, useDeleteRoleMutation, useRoleListQuery } from '../../../api/roles';
import { IconButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { HeaderActions, MenuButton } from '../../../components/HeaderActions';
import { Icon, IconTile } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { QueryGate, QueryScreen } from '../../../features/queries/QueryScreen';
import { Timeline } from '../../../features/timeline/Timeline';
import { useServices } from '../../../services/services';
import type { ScreenProps } from '../../../types/routes';
import { AssignRoleButton } from './AssignRoleButton';
import { groupPermissions } from './permission-groups';
import { getRoleOption } from './role-options';

function RoleSummary({ role }: { role: Role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, description, icon } = getRoleOption(role);
  const openUserList = () =>
    navigation.dispatch(StackActions.push('UserList', { filters: { role: role.id } }));
  return (
    <>
      <SummaryCard
        leading={
          <IconTile
            name={icon}
            tone={role.isBuiltIn ? 'info' : 'accent'}
            size={SUMMARY_ICON_SIZE}
          />
        }
        title={label}
        subtitle={description}
      />
      <RowGroup>
        <ListRow
          icon="people"
          tone="info"
          title={t('admin.userCount', { count: role.userCount })}
          subtitle={t('admin.roles.holders')}
          onPress={role.userCount > 0 ? openUserList : undefined}
        />
      </RowGroup>
      {groupPermissions(role.permissions).map(({ name, permissions }) => (
        <Section key={name} title={t(`admin.roles.groups.${name}`)}>
          <Card>
            {permissions.map((permission) => (
              <Row key={permission} align="flex-start">
                <Icon name="checkmark-circle" color="success" />
                <Text>{t(`admin.permissions.${permission}`)}</Text>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

function CustomRoleDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const query = useCustomRoleQuery(id);
  const deleteRole = useDeleteRoleMutation(id);

  async function confirmDeletion(role: RoleDetail) {
    const isConfirmed = await dialogs.confirm({
      title: t('admin.roles.deleteTitle', { name: role.name }),
      message: t('admin.roles.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRole.mutate(undefined, {
      onSuccess() {
        showToast(t('admin.roles.deleted'));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return (
    <QueryScreen query={query} renderFooter={(role) => <AssignRoleButton role={role} />}>
      {(role) => (
        <>
          <HeaderActions>
            <MenuButton
              isLoading={deleteRole.isPending}
              actions={[
                {
                  label: t('common.edit'),
                  icon: 'create-outline',
                  onPress: () => navigation.navigate('RoleForm', { id }),
                },
                {
                  label: t('admin.roles.copy'),
                  icon: 'copy-outline',
                  onPress: () => navigation.navigate('RoleForm', { sourceRoleId: id }),
                },
                role.allowedActions.includes('delete') && {
                  label: t('admin.roles.delete'),
                  icon: 'trash-outline',
                  isDestructive: true,
                  onPress: () => confirmDeletion(role),
                },
              ]}
            />
          </HeaderActions>
          <RoleSummary role={role} />
          <Timeline recordType="role" events={role.auditEvents} title={t('admin.history')} />
        </>
      )}
    </QueryScreen>
  );
}

export function RoleDetailScreen({ navigation, route }: ScreenProps<'RoleDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRoleListQuery();

  function renderRole({ items }: RoleList) {
    const builtInRole = items.find((role) => role.id === id && role.isBuiltIn);
    if (!builtInRole) return <CustomRoleDetail id={id} />;
    return (
      <Screen onRefresh={query.refetch} footer={<AssignRoleButton role={builtInRole} />}>
        <HeaderActions>
          <IconButton
            icon="copy-outline"
            label={t('admin.roles.copy')}
            onPress={() => navigation.navigate('RoleForm', { sourceRoleId: id })}
          />
        </HeaderActions>
        <RoleSummary role={builtInRole} />
        <Notice tone="info" icon="lock-closed" message={t('admin.roles.builtInHint')} />
      </Screen>
    );
  }

  return <QueryGate query={query}>{renderRole}</QueryGate>;
}
