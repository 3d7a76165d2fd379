import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChecklistItem } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { groupItemsBySection } from './item-groups';

const INITIAL_ITEM_COUNT = 30;

interface ItemSectionsProps<Item> {
  items: Item[];
  /** Heads the items that have no section. */
  defaultTitle: string;
  renderItem: (item: Item & { number: number }) => ReactNode;
}

/** A checklist's items under their section headings. A long checklist starts shortened. */
export function ItemSections<Item extends ChecklistItem>({
  items,
  defaultTitle,
  renderItem,
}: ItemSectionsProps<Item>) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {groupItemsBySection(items.slice(0, shownCount)).map((group) => (
        <Section key={group.id} title={group.title ?? defaultTitle}>
          <RowGroup>
            {group.items.map((item) => (
              <View key={item.id}>{renderItem(item)}</View>
            ))}
          </RowGroup>
        </Section>
      ))}
      {items.length > shownCount && (
        <Button
          variant="secondary"
          label={t('inspections.showAll', { total: items.length })}
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </>
  );
}
