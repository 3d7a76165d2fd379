import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { Page } from '../../api/list-query';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenFooter, useBottomInset, useRefreshControl } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { Skeleton, StateMessage, type StateMessageProps } from '../../components/StateMessage';
import { spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { CachedDataNotice, getVisibleData, QueryPlaceholder } from './QueryStatus';

const SEARCH_DEBOUNCE_MS = 250;

/** State for a `SearchField`. `search` follows the typed text, and is undefined while it is blank. */
export function useSearchText(initialText = '') {
  const [value, onChangeText] = useState(initialText);
  const [debouncedText] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return { search: debouncedText || undefined, searchFieldProps: { value, onChangeText } };
}

interface RecordListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form a group. */
  getGroupTitle?: (item: Item) => string;
  /** Summary, search, filters and unsent items. It scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: StateMessageProps;
  /** Pass it while a search or filter is on: an empty list then says "No results". */
  onClearFilters?: (() => void) | false;
}

/** An endless list with pull to refresh, and its loading, empty, error and offline states. */
export function RecordList<Item extends { id: string | number }>({
  query,
  renderItem,
  getGroupTitle,
  header,
  footer,
  emptyState,
  onClearFilters,
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query)?.pages.flatMap((page) => page.items);
  const rows = (items ?? []).map((item, index, allItems) => {
    const previousItem = allItems[index - 1];
    const groupTitle = getGroupTitle?.(item);
    return {
      item,
      heading:
        previousItem && getGroupTitle?.(previousItem) === groupTitle ? undefined : groupTitle,
    };
  });

  function renderEmptyList() {
    if (!items) return <QueryPlaceholder query={query} />;
    if (query.isPlaceholderData) return <Skeleton />;
    if (!onClearFilters) return <StateMessage {...emptyState} />;
    return (
      <StateMessage
        icon="search"
        title={t('common.noResults')}
        message={t('common.noResultsHint')}
        action={{ label: t('common.clearFilters'), onPress: onClearFilters }}
      />
    );
  }

  function renderNextPageState() {
    if (query.isFetchingNextPage) return <Skeleton rowCount={1} />;
    if (!items || !query.hasNextPage) return null;
    return (
      <Button
        variant="secondary"
        label={t('common.loadMore')}
        onPress={() => query.fetchNextPage()}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <RecyclingList
        data={rows}
        keyExtractor={({ item }) => String(item.id)}
        renderItem={({ item: { item, heading } }) => (
          <Column gap="sm" style={styles.row}>
            {heading !== undefined && <SectionHeader title={heading} />}
            {renderItem(item)}
          </Column>
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            {header}
            <CachedDataNotice query={query} />
          </Column>
        }
        ListEmptyComponent={<View style={styles.row}>{renderEmptyList()}</View>}
        ListFooterComponent={
          <View style={[styles.row, { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) }]}>
            {renderNextPageState()}
          </View>
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
        refreshControl={refreshControl}
      />
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
