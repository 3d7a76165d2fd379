import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UserAction, UserDetail } from '../../../api/generated/lanyard.schemas';
import { useUserQuery } from '../../../api/users';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { HeaderActions, MenuButton, type MenuAction } from '../../../components/HeaderActions';
import { FactRow, ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SummaryCard } from '../../../components/SummaryCard';
import { hasAccess } from '../../../features/access';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { Timeline } from '../../../features/timeline/Timeline';
import { useFormatters } from '../../../features/use-formatters';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { useUserActions } from './use-user-actions';
import { UserBadges } from './UserBadges';

/** Pins the next step for the account's status, and puts the other actions in the header's menu. */
function UserActions({ user }: { user: UserDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issuePassword, disableAccount, enableAccount, isPending } = useUserActions(user);
  const isAllowed = (action: UserAction) => user.allowedActions.includes(action);
  const needsPassword = user.status === 'needsPassword';

  const editAction: MenuAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('UserForm', { id: user.id }),
  };
  const passwordAction: MenuAction | false = isAllowed('resetPassword') && {
    label: t(needsPassword ? 'admin.users.issuePassword' : 'admin.users.resetPassword'),
    icon: 'key-outline',
    onPress: issuePassword,
  };
  const enableAction: MenuAction | false = isAllowed('enable') && {
    label: t('admin.users.enable'),
    icon: 'checkmark-circle-outline',
    onPress: enableAccount,
  };
  const disableAction: MenuAction | false = isAllowed('disable') && {
    label: t('admin.users.disable'),
    icon: 'ban',
    isDestructive: true,
    onPress: disableAccount,
  };
  const nextAction = enableAction || (needsPassword && passwordAction) || editAction;

  return (
    <>
      <HeaderActions>
        <MenuButton
          isLoading={isPending}
          actions={[editAction, passwordAction, disableAction].filter(
            (action) => action !== nextAction,
          )}
        />
      </HeaderActions>
      <Button
        label={nextAction.label}
        icon={nextAction.icon}
        isLoading={isPending}
        onPress={nextAction.onPress}
      />
    </>
  );
}

function AccountNotice({ user }: { user: UserDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (user.isLastAdministrator)
    return <Notice tone="info" message={t('admin.users.lastAdministrator')} />;
  if (user.status === 'disabled')
    return <Notice tone="neutral" icon="ban" message={t('admin.users.disabledHint')} />;
  if (user.status === 'needsPassword')
    return <Notice tone="warning" icon="key" message={t('admin.users.needsPasswordHint')} />;
  if (user.status === 'active' || !user.oneTimePasswordExpiresAt) return null;
  const time = formatDateTime(user.oneTimePasswordExpiresAt);
  return (
    <Notice tone="info" icon="hourglass" message={t('admin.users.awaitingSignInHint', { time })} />
  );
}

export function UserDetailScreen({ navigation, route }: ScreenProps<'UserDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isLeaveEnabled = hasAccess(useUser(), { moduleId: 'leave' });
  const query = useUserQuery(route.params.id);

  function renderUser(user: UserDetail) {
    const { supervisor, firstSignedInAt } = user;
    return (
      <>
        <SummaryCard
          leading={<Avatar name={user.displayName} size={64} />}
          title={user.displayName}
          subtitle={[user.username, user.trade].filter(Boolean).join(' · ')}
        >
          <UserBadges user={user} showsActive />
        </SummaryCard>
        <AccountNotice user={user} />
        <Section title={t('admin.users.work')}>
          <RowGroup>
            <ListRow
              icon="location"
              tone="info"
              title={user.sites.map((site) => site.name).join(', ') || t('common.allSites')}
              subtitle={t('admin.userFields.sites')}
            />
            <ListRow
              icon="briefcase"
              tone="info"
              title={user.contractorCompany ?? t(`common.${user.type}`)}
              subtitle={t(user.contractorCompany ? 'common.contractor' : 'admin.users.employment')}
            />
            {supervisor && (
              <ListRow
                leading={<Avatar name={supervisor.displayName} />}
                title={supervisor.displayName}
                subtitle={t('admin.userFields.supervisor')}
                onPress={() => navigation.push('UserDetail', { id: supervisor.id })}
              />
            )}
            {isLeaveEnabled && (
              <ListRow
                icon="sunny"
                tone="success"
                title={t('admin.balances.title')}
                onPress={() => navigation.navigate('UserLeaveBalances', { userId: user.id })}
              />
            )}
          </RowGroup>
        </Section>
        <Section title={t('auth.account')}>
          <RowGroup>
            {user.phone !== null && (
              <FactRow label={t('admin.userFields.phone')} value={user.phone} />
            )}
            <FactRow
              label={t('admin.userFields.language')}
              value={t(`admin.languages.${user.language}`)}
            />
            <FactRow
              label={t('admin.users.firstSignIn')}
              value={
                firstSignedInAt ? formatDateTime(firstSignedInAt) : t('admin.users.neverSignedIn')
              }
            />
            <ListRow
              icon="reader"
              tone="neutral"
              title={t('admin.users.activity')}
              onPress={() =>
                navigation.push('AuditLog', {
                  actor: { id: user.id, displayName: user.displayName },
                })
              }
            />
          </RowGroup>
        </Section>
        <Timeline recordType="user" events={user.auditEvents} title={t('admin.history')} />
      </>
    );
  }

  return (
    <QueryScreen query={query} renderFooter={(user) => <UserActions user={user} />}>
      {renderUser}
    </QueryScreen>
  );
}
