import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserListItem, UserReference } from '../../../api/generated/lanyard.schemas';
import { useUserListQuery } from '../../../api/users';
import { Avatar } from '../../../components/Avatar';
import { Divider } from '../../../components/Layout';
import { CheckRow } from '../../../components/ListRow';
import { RecyclingList } from '../../../components/RecyclingList';
import { StateMessage } from '../../../components/StateMessage';
import { SearchField } from '../../../components/TextField';
import { QueryPlaceholder } from '../../../features/queries/QueryStatus';
import { useSearchText } from '../../../features/queries/RecordList';

interface UserSearchProps {
  onPick: (user: UserReference) => void;
  isSelected: (user: UserListItem) => boolean;
  /** A row above the users. */
  header?: ReactElement;
}

/** Searches on the server, because the directory lacks disabled users and site-less administrators. */
export function UserSearch({ onPick, isSelected, header }: UserSearchProps) {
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
        renderItem={({ item: user }) => (
          <CheckRow
            role="radio"
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.username}
            isChecked={isSelected(user)}
            onPress={() => onPick({ id: user.id, displayName: user.displayName })}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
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
