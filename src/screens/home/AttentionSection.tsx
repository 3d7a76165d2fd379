import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DraftRow } from '../../features/outbox/UnsentRows';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import { listAttentionItems } from './attention-items';

const COLLAPSED_ITEM_COUNT = 4;
const MAX_DRAFT_COUNT = 2;

export function AttentionSection({ home }: { home: Home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const queuedInspections = useOperationItems(['submitInspection'])
    .filter((item) => item.status !== 'failed')
    .map((item) => item.args[0]);
  const items = listAttentionItems(home, queuedInspections, useFormatters());
  const drafts = useDrafts().slice(-MAX_DRAFT_COUNT);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - shownItems.length;
  const tasksAction = {
    label: t('home.allTasks'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
  };

  return (
    <Section title={t('home.needsYou')} action={home.tasks ? tasksAction : undefined}>
      <RowGroup>
        {shownItems.map(({ key, action, ...content }) => (
          <ListRow key={key} {...content} onPress={() => navigation.dispatch(action)} />
        ))}
        {drafts.map((draft) => (
          <DraftRow key={draft.key} draft={draft} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={t('home.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {items.length + drafts.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('home.nothingDue')}
            subtitle={t('home.nothingDueHint')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
