import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Draft } from '../../store/draft-store';
import type { OutboxItem } from '../../store/outbox-store';
import { getRefusalMessage } from '../error-messages';
import { useFormatters } from '../use-formatters';

export function OutboxBadge({ status }: { status: OutboxItem['status'] }) {
  const { t } = useTranslation();
  if (status === 'failed')
    return <Badge tone="danger" icon="alert-circle" label={t('outbox.notSent')} />;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('outbox.pending')} />;
}

function OutboxRow({ item, onPress }: { item: OutboxItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const warning = [
    item.refusal && getRefusalMessage(item.refusal),
    item.isUrgent && t('outbox.nobodyTold'),
  ]
    .filter(Boolean)
    .join(' ');
  const photoCount = item.photoIds?.length ?? 0;
  const summary = [
    formatDateTime(item.createdAt),
    photoCount > 0 && t('photos.count', { count: photoCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={item.icon}
      title={item.title}
      subtitle={warning || summary}
      subtitleColor={warning ? 'danger' : 'secondary'}
      trailing={<OutboxBadge status={item.status} />}
      onPress={onPress}
    />
  );
}

export function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={draft.icon}
      tone="info"
      title={draft.title}
      subtitle={formatAge(draft.savedAt)}
      trailing={<Badge tone="neutral" label={t('outbox.draft')} />}
      onPress={() => navigation.dispatch(StackActions.push(draft.route.name, draft.route.params))}
    />
  );
}

interface UnsentRowsProps {
  items: OutboxItem[];
  drafts?: Draft[];
  /** Opens a pending item. The default, and a failed item, opens the unsent-items screen. */
  onOpenItem?: (item: OutboxItem) => void;
}

/** The outbox items and drafts at the top of a module's list, or on a record's detail screen. */
export function UnsentRows({ items, drafts = [], onOpenItem }: UnsentRowsProps) {
  const navigation = useNavigation();
  const openItem = (item: OutboxItem) =>
    onOpenItem && item.status !== 'failed' ? onOpenItem(item) : navigation.navigate('UnsentItems');
  return (
    <RowGroup>
      {items.map((item) => (
        <OutboxRow key={item.id} item={item} onPress={() => openItem(item)} />
      ))}
      {drafts.map((draft) => (
        <DraftRow key={draft.key} draft={draft} />
      ))}
    </RowGroup>
  );
}
