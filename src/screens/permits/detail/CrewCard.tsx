import { useTranslation } from 'react-i18next';
import type { Permit, UserReference } from '../../../api/generated/lanyard.schemas';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useSheet } from '../../../components/Sheet';
import { formatUserNames } from '../permit-wording';

const MAX_AVATAR_COUNT = 3;
const MAX_NAME_COUNT = 2;
const AVATAR_SIZE = 32;

/** `showsAttendance` is false while clock-ins say nothing about the work, such as after closure. */
export function CrewCard({
  permit,
  showsAttendance,
}: {
  permit: Permit;
  showsAttendance: boolean;
}) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const absentUsers = showsAttendance ? permit.crewNotClockedIn : [];
  const title = t('permits.crewOf', { count: permit.crew.length });

  function abbreviateNames(users: UserReference[]): string {
    const names = formatUserNames(users.slice(0, MAX_NAME_COUNT));
    const count = users.length - MAX_NAME_COUNT;
    return count > 0 ? t('permits.crew.namesAndMore', { names, count }) : names;
  }

  function getSubtitle(): string {
    if (absentUsers.length > 0)
      return t('permits.crew.notClockedInNames', { names: abbreviateNames(absentUsers) });
    return showsAttendance ? t('permits.crew.allClockedIn') : abbreviateNames(permit.crew);
  }

  function renderUser({ id, displayName }: UserReference, role?: 'attendant' | 'fireWatch') {
    const isAbsent = absentUsers.some((user) => user.id === id);
    const details = [
      role && t(`permits.fields.${role}`),
      isAbsent && t('permits.crew.notClockedIn'),
    ];
    return (
      <ListRow
        key={role ?? id}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={details.filter(Boolean).join(' · ')}
        subtitleColor={isAbsent ? 'warning' : 'secondary'}
      />
    );
  }

  function showCrew() {
    return openSheet({ title }, () => (
      <>
        <RowGroup>{permit.crew.map((user) => renderUser(user))}</RowGroup>
        <RowGroup>
          {permit.attendant && renderUser(permit.attendant, 'attendant')}
          {permit.fireWatch && renderUser(permit.fireWatch, 'fireWatch')}
        </RowGroup>
      </>
    ));
  }

  return (
    <RowGroup>
      <ListRow
        leading={
          <Row gap="none">
            {permit.crew.slice(0, MAX_AVATAR_COUNT).map((user) => (
              <Avatar key={user.id} name={user.displayName} size={AVATAR_SIZE} />
            ))}
          </Row>
        }
        title={title}
        subtitle={getSubtitle()}
        subtitleColor={absentUsers.length > 0 ? 'warning' : 'secondary'}
        onPress={showCrew}
      />
    </RowGroup>
  );
}
