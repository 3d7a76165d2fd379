import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button } from '../../components/Button';
import { RecyclingList } from '../../components/RecyclingList';
import { spacing } from '../../theme/theme';
import { AssistantMessage } from './AssistantMessage';
import type { ChatEntry, useChat } from './use-chat';
import { UserMessage } from './UserMessage';

/** Within this distance of the end, the list follows new content. */
const END_THRESHOLD = spacing.xxl;

export function MessageList({ chat }: { chat: ReturnType<typeof useChat> }) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const isAtEndRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const { entries, query, isBusy } = chat;
  const lastEntryId = entries.at(-1)?.id;

  useEffect(() => {
    isAtEndRef.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [lastEntryId, isBusy]);

  /** FlashList's own scrollToEnd is asynchronous, and throws if the list unmounts meanwhile. */
  function keepEndInView() {
    if (isAtEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function trackScrollPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const hasScrolledUp = contentOffset.y < lastOffsetRef.current;
    lastOffsetRef.current = contentOffset.y;
    if (endDistance <= END_THRESHOLD) isAtEndRef.current = true;
    else if (hasScrolledUp) isAtEndRef.current = false;
  }

  return (
    // The keyboard and a growing composer both shorten the list, which would hide its last message.
    <View style={styles.list} onLayout={keepEndInView}>
      <RecyclingList
        ref={listRef}
        data={entries}
        extraData={isBusy}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.role}
        renderItem={({ item: entry }) => (
          <View style={styles.row}>
            {entry.role === 'assistant' ? (
              <AssistantMessage message={entry} />
            ) : (
              <UserMessage
                entry={entry}
                isBusy={isBusy}
                onRetry={() => chat.sendMessage(entry.text, entry.id)}
                onDiscard={() => chat.discardMessage(entry.id)}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          query.hasNextPage ? (
            <View style={styles.row}>
              <Button
                variant="secondary"
                isCompact
                label={t('assistant.showEarlier')}
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            </View>
          ) : null
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={keepEndInView}
        onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
