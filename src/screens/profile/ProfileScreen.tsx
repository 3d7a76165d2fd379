import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SummaryCard } from '../../components/SummaryCard';
import { useHasPermission } from '../../features/access';
import { getRoleName } from '../../features/roles';
import { NoSiteMessage } from '../../features/sites/SiteGate';
import { useFormatters } from '../../features/use-formatters';
import { useSignOut } from '../../features/use-sign-out';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const user = useUser();
  const isAdministrator = useHasPermission('admin.manage');
  const signOut = useSignOut();

  return (
    <Screen>
      <SummaryCard
        leading={<Avatar name={user.displayName} size={64} isPrimary />}
        title={user.displayName}
        subtitle={[
          [user.username, user.trade].filter(Boolean).join(' · '),
          user.contractorCompany ?? user.organization.name,
        ].join('\n')}
      >
        <Row wrap>
          {user.roles.map((roleId) => (
            <Badge
              key={roleId}
              tone="accent"
              icon="shield-checkmark"
              label={getRoleName(roleId, user.customRoles)}
            />
          ))}
          <Badge tone="neutral" label={t(`common.${user.type}`)} />
        </Row>
      </SummaryCard>
      <Section title={t('auth.sites')}>
        <RowGroup>
          {user.sites.map((site) => (
            <ListRow
              key={site.id}
              icon="business"
              tone="info"
              title={site.name}
              subtitle={t('auth.siteRadius', { distance: formatDistance(site.radiusM) })}
            />
          ))}
        </RowGroup>
        {user.sites.length === 0 && <NoSiteMessage />}
      </Section>
      <Section title={t('auth.account')}>
        <RowGroup>
          {isAdministrator && (
            <ListRow
              icon="create"
              title={t('auth.editDetails')}
              onPress={() => navigation.navigate('UserForm', { id: user.id })}
            />
          )}
          <ListRow
            icon="lock-closed"
            title={t('auth.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="phone-portrait"
            title={t('auth.devices')}
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon="settings"
            title={t('modules.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </Section>
      <Button variant="danger" icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
    </Screen>
  );
}
