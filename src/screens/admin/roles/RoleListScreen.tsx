import { useTranslation } from 'react-i18next';
import type { Role } from '../../../api/generated/lanyard.schemas';
import { useRoleListQuery } from '../../../api/roles';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { StateMessage } from '../../../components/StateMessage';
import { Text } from '../../../components/Text';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';
import { getRoleOption } from './role-options';

export function RoleListScreen({ navigation }: ScreenProps<'RoleList'>) {
  const { t } = useTranslation();

  function renderRole(role: Role) {
    const { label, description, icon } = getRoleOption(role);
    return (
      <ListRow
        key={role.id}
        icon={icon}
        tone={role.isBuiltIn ? 'info' : 'accent'}
        title={label}
        subtitle={`${description}\n${t('admin.userCount', { count: role.userCount })}`}
        onPress={() => navigation.navigate('RoleDetail', { id: role.id })}
      />
    );
  }

  return (
    <QueryScreen
      query={useRoleListQuery()}
      renderFooter={() => (
        <Button
          icon="add"
          label={t('admin.roles.add')}
          onPress={() => navigation.navigate('RoleForm')}
        />
      )}
    >
      {({ items }) => {
        const customRoles = items.filter((role) => !role.isBuiltIn);
        return (
          <>
            <Text color="secondary">{t('admin.roles.intro')}</Text>
            <Section title={t('admin.roles.builtIn')}>
              <RowGroup>{items.filter((role) => role.isBuiltIn).map(renderRole)}</RowGroup>
            </Section>
            <Section title={t('admin.roles.custom')}>
              <RowGroup>{customRoles.map(renderRole)}</RowGroup>
              {customRoles.length === 0 && (
                <StateMessage
                  icon="shield-checkmark"
                  title={t('admin.roles.emptyTitle')}
                  message={t('admin.roles.emptyMessage')}
                />
              )}
            </Section>
          </>
        );
      }}
    </QueryScreen>
  );
}
