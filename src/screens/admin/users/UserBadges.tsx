import { useTranslation } from 'react-i18next';
import type { UserListItem, UserStatus } from '../../../api/generated/lanyard.schemas';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { getRoleName } from '../../../features/roles';

const STATUS_STYLES: Record<UserStatus, Pick<BadgeProps, 'tone' | 'icon'>> = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  needsPassword: { tone: 'warning', icon: 'key' },
  awaitingSignIn: { tone: 'info', icon: 'hourglass' },
  disabled: { tone: 'neutral', icon: 'ban' },
};

function UserStatusBadge({ status }: { status: UserStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`admin.users.statuses.${status}`)} />;
}

/** The status, unless it is the usual one, and then the roles. */
export function UserBadges({ user, showsActive }: { user: UserListItem; showsActive?: boolean }) {
  return (
    <Row gap="xs" wrap>
      {(showsActive || user.status !== 'active') && <UserStatusBadge status={user.status} />}
      {user.roles.map((roleId) => (
        <Badge
          key={roleId}
          tone={roleId === 'worker' ? 'neutral' : 'accent'}
          label={getRoleName(roleId, user.customRoles)}
        />
      ))}
    </Row>
  );
}
