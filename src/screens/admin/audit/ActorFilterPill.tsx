import { useTranslation } from 'react-i18next';
import type { UserReference } from '../../../api/generated/lanyard.schemas';
import { CheckRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useSheet } from '../../../components/Sheet';
import { UserSearch } from '../users/UserSearch';

interface ActorFilterPillProps {
  actor: UserReference | undefined;
  onChange: (actor: UserReference | undefined) => void;
}

export function ActorFilterPill({ actor, onChange }: ActorFilterPillProps) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const label = t('admin.recordTypes.user');

  async function pickActor() {
    const pickedActor = await openSheet<UserReference | null>(
      { title: label, size: 'list' },
      (close) => (
        <UserSearch
          isSelected={({ id }) => id === actor?.id}
          onPick={close}
          header={
            <CheckRow
              role="radio"
              icon="people"
              title={t('admin.auditLog.anyone')}
              isChecked={!actor}
              onPress={() => close(null)}
            />
          }
        />
      ),
    );
    if (pickedActor !== undefined) onChange(pickedActor ?? undefined);
  }

  return (
    <Pill
      role="button"
      icon="person-outline"
      label={actor?.displayName ?? label}
      isSelected={actor !== undefined}
      onPress={pickActor}
    />
  );
}
