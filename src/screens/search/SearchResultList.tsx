import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchRecordType, SearchResults } from '../../api/generated/lanyard.schemas';
import { useSearchQuery } from '../../api/search';
import { RowGroup } from '../../components/Card';
import { Pill, PillRow } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Skeleton, StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { getVisibleData, QueryPlaceholder } from '../../features/queries/QueryStatus';
import { RecordResultRow, UserResultRow } from './ResultRows';

const OVERVIEW_LIMIT = 5;
/** The API's maximum for one group. */
const GROUP_LIMIT = 50;

type GroupName = SearchRecordType | 'user';

function listGroups({ groups, users }: SearchResults) {
  const recordGroups = groups.map(({ recordType, items, hasMore }) => ({
    name: recordType,
    hasMore,
    rows: items.map((record) => <RecordResultRow key={record.id} record={record} />),
  }));
  const userGroup = {
    name: 'user' as const,
    hasMore: users.hasMore,
    rows: users.items.map((user) => <UserResultRow key={user.id} user={user} />),
  };
  return [userGroup, ...recordGroups].filter(({ rows }) => rows.length > 0);
}

export function SearchResultList({ search }: { search: string }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ search: string; groupName: GroupName }>();
  // A new search starts from all groups, because the selected one may have no match.
  const selectedName = selection?.search === search ? selection.groupName : undefined;
  const query = useSearchQuery({ search, limit: selectedName ? GROUP_LIMIT : OVERVIEW_LIMIT });
  const results = getVisibleData(query);
  const groups = results ? listGroups(results) : [];
  const selectGroup = (groupName: GroupName) => setSelection({ search, groupName });

  if (!results) return <QueryPlaceholder query={query} />;
  if (groups.length === 0) {
    if (query.isPlaceholderData) return <Skeleton />;
    return (
      <StateMessage
        icon="search"
        title={t('common.noResults')}
        message={t('search.noResultsHint')}
      />
    );
  }
  return (
    <>
      {groups.length > 1 && (
        <PillRow>
          <Pill
            label={t('common.all')}
            isSelected={!selectedName}
            onPress={() => setSelection(undefined)}
          />
          {groups.map(({ name }) => (
            <Pill
              key={name}
              label={t(`search.groups.${name}`)}
              isSelected={name === selectedName}
              onPress={() => selectGroup(name)}
            />
          ))}
        </PillRow>
      )}
      {groups
        .filter(({ name }) => !selectedName || name === selectedName)
        .map(({ name, rows, hasMore }) => (
          <Section
            key={name}
            title={t(`search.groups.${name}`)}
            action={
              hasMore && !selectedName
                ? { label: t('common.seeAll'), onPress: () => selectGroup(name) }
                : undefined
            }
          >
            <RowGroup>{rows}</RowGroup>
            {hasMore && rows.length === GROUP_LIMIT && (
              <Text variant="caption" color="secondary" align="center">
                {t('search.truncated', { limit: GROUP_LIMIT })}
              </Text>
            )}
          </Section>
        ))}
      {query.isPlaceholderData && <Skeleton rowCount={1} />}
    </>
  );
}
