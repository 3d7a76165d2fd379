import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { getRefusalMessage, useShowError } from '../../features/error-messages';
import { DraftRow, OutboxBadge } from '../../features/outbox/UnsentRows';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { useRefusedClockEvents } from '../../features/refused-clock-events/use-refused-clock-events';
import { useFormatters } from '../../features/use-formatters';
import { retryItem, sendOutbox } from '../../outbox/outbox';
import { useDrafts, useOutboxItems } from '../../outbox/use-outbox-items';
import { useServices } from '../../services/services';
import { useConnectionStore, useIsOnline } from '../../store/connection-store';
import { deleteDraft } from '../../store/draft-store';
import { deleteOutboxItem, type OutboxItem } from '../../store/outbox-store';

function FailedItemActions({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const clockEvent = useRefusedClockEvents().find((event) => event.itemId === item.id);

  async function discardItem() {
    const isConfirmed = await services.dialogs.confirm({
      title: t('outbox.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOutboxItem(item.id);
    await deleteDraft(item.userId, `outbox.${item.id}`);
  }

  function getNextStep() {
    if (clockEvent) {
      return {
        label: t('outbox.regularize'),
        onPress: () => navigation.navigate('RegularizationForm', { date: clockEvent.workDate }),
      };
    }
    if (!item.form)
      return {
        label: t('common.retry'),
        onPress: () => retryItem(services, item).catch(showError),
      };
    const { name, params } = item.form.route;
    return {
      label: t('common.edit'),
      onPress: () =>
        navigation.dispatch(StackActions.push(name, { ...params, outboxItemId: item.id })),
    };
  }

  return (
    <Row align="stretch">
      <Button
        variant="danger"
        isCompact
        label={t('common.discard')}
        onPress={() => discardItem().catch(showError)}
      />
      <Button isCompact flex={1} {...getNextStep()} />
    </Row>
  );
}

function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row gap="md">
        <IconTile name={item.icon} tone="accent" />
        <Column gap="xs" fill>
          <Text variant="bodyStrong">{item.title}</Text>
          <Row wrap>
            <OutboxBadge status={item.status} />
            <Text variant="caption" color="secondary">
              {formatDateTime(item.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
      {Boolean(item.text) && <Text selectable>{item.text}</Text>}
      {item.photoIds && item.photoIds.length > 0 && <PhotoGrid photoIds={item.photoIds} />}
      {item.refusal && <Notice tone="danger" message={getRefusalMessage(item.refusal)} />}
      {item.isUrgent && <Notice tone="danger" icon="radio" message={t('outbox.nobodyTold')} />}
      {item.status === 'failed' && <FailedItemActions item={item} />}
    </Card>
  );
}

function ItemSection({ title, items }: { title: string; items: OutboxItem[] }) {
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${items.length}`}>
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
    </Section>
  );
}

export function UnsentItemsScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useShowError();
  const isOnline = useIsOnline();
  const items = useOutboxItems();
  // The edits of a failed item belong to that item's card.
  const drafts = useDrafts().filter((draft) => !draft.key.startsWith('outbox.'));
  const [isSending, setIsSending] = useState(false);
  const waitingItems = items.filter((item) => item.status !== 'failed');

  async function sendNow() {
    setIsSending(true);
    await sendOutbox(services, { ignoresBackoff: true }).catch(showError);
    setIsSending(false);
    if (!useConnectionStore.getState().isOnline) showToast(t('common.noAnswer'), 'error');
  }

  return (
    <Screen
      footer={
        waitingItems.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t('outbox.sendNow')}
            isLoading={isSending}
            onPress={sendNow}
          />
        )
      }
    >
      {!isOnline && waitingItems.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('outbox.offlineCount', { count: waitingItems.length })}
        />
      )}
      {items.length === 0 && (
        <StateMessage
          icon="cloud-done"
          tone="success"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      )}
      <ItemSection
        title={t('outbox.needsYou')}
        items={items.filter((item) => item.status === 'failed')}
      />
      <ItemSection title={t('outbox.waiting')} items={waitingItems} />
      {drafts.length > 0 && (
        <Section title={t('outbox.drafts')}>
          <RowGroup>
            {drafts.map((draft) => (
              <DraftRow key={draft.key} draft={draft} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
