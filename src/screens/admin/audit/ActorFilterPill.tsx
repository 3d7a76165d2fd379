import { useTranslation } from 'react-i18next';
import type { UserReference } from '../../../api/generated/lanyard.schemas';
import { useUserListQuery } from '../../../api/users';
import { Avatar } from '../../../components/Avatar';
import { Divider } from '../../../components/Layout';
import { CheckRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RecyclingList } from '../../../components/RecyclingList';
import { useSheet } from '../../../components/Sheet';
import { StateMessage } from '../../../components/StateMessage';
import { SearchField } from '../../../components/TextField';
import { QueryPlaceholder } from '../../../features/queries/QueryStatus';
import { useSearchText } from '../../../features/queries/RecordList';

/** Searches on the server, because the directory lacks disabled users and site-less administrators. */
function ActorSearch({
  selectedId,
  onPick,
}: {
  selectedId?: string;
  onPick: (actor: UserReference | null) => void;
}) {
  const { t } = useTranslation();
  const { search, searchFieldProps } = useSearchText();
  const query = useUserListQuery({ search });
  const users = query.data?.pages.flatMap((page) => page.items);
  return (
    <>
      <SearchField {...searchFieldProps} placeholder={t('admin.users.search')} />
      <RecyclingList
        nestedScrollEnabled
        data={users}
        keyExtractor={(user) => user.id}
        renderItem={({ item: { id, displayName, username } }) => (
          <CheckRow
            role="radio"
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={username}
            isChecked={id === selectedId}
            onPress={() => onPick({ id, displayName })}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <CheckRow
            role="radio"
            icon="people"
            title={t('admin.auditLog.anyone')}
            isChecked={!selectedId}
            onPress={() => onPick(null)}
          />
        }
        ListEmptyComponent={
          users ? (
            <StateMessage
              icon="search"
              title={t('common.noResults')}
              message={t('common.noResultsHint')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
      />
    </>
  );
}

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
      (close) => <ActorSearch selectedId={actor?.id} onPick={close} />,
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
