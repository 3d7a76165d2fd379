import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getRoleName } from '../../features/roles';
import { useFormatters } from '../../features/use-formatters';
import { useSignOut } from '../../features/use-sign-out';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const user = useUser();
  const signOut = useSignOut();

  return (
    <Screen>
      <Card>
        <Row gap="lg">
          <Avatar name={user.displayName} size={64} isPrimary />
          <Column gap="none" fill>
            <Text variant="screenTitle">{user.displayName}</Text>
            <Text variant="caption" color="secondary">
              {[user.username, user.trade].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" color="secondary">
              {user.contractorCompany ?? user.organization.name}
            </Text>
          </Column>
        </Row>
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
      </Card>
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
          {user.sites.length === 0 && (
            <ListRow
              icon="business"
              tone="neutral"
              title={t('common.noSite')}
              subtitle={t('common.noSiteHint')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('auth.account')}>
        <RowGroup>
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
