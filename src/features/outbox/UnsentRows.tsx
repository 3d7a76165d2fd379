import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Draft } from '../../store/draft-store';
import type { OutboxItem } from '../../store/outbox-store';
import { spacing, type ColorName, type Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import { getRefusalMessage } from '../error-messages';
import { useFormatters } from '../use-formatters';

export function OutboxBadge({ status }: { status: OutboxItem['status'] }) {
  const { t } = useTranslation();
  if (status === 'failed')
    return <Badge tone="danger" icon="alert-circle" label={t('outbox.notSent')} />;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('outbox.pending')} />;
}

interface UnsentRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  badge: ReactNode;
  onPress: () => void;
}

/** The badge is under the title, which needs the row's whole width on a small phone. */
function UnsentRow({
  icon,
  tone = 'accent',
  title,
  subtitle,
  subtitleColor = 'secondary',
  badge,
  onPress,
}: UnsentRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Column gap="xs" fill>
        <Text variant="bodyStrong">{title}</Text>
        <Row wrap>
          {badge}
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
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
    <UnsentRow
      icon={item.icon}
      title={item.title}
      subtitle={warning || summary}
      subtitleColor={warning ? 'danger' : 'secondary'}
      badge={<OutboxBadge status={item.status} />}
      onPress={onPress}
    />
  );
}

export function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  return (
    <UnsentRow
      icon={draft.icon}
      tone="info"
      title={draft.title}
      subtitle={formatAge(draft.savedAt)}
      badge={<Badge tone="neutral" label={t('outbox.draft')} />}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
