import type { ChecklistItem } from '../../api/generated/lanyard.schemas';

interface ItemGroup<Item> {
  /** The id of its first item. */
  id: string;
  title: string | null;
  items: (Item & { number: number })[];
}

/** Groups consecutive `items` with the same section, and numbers them from 1 across the groups. */
export function groupItemsBySection<Item extends ChecklistItem>(items: Item[]): ItemGroup<Item>[] {
  const groups: ItemGroup<Item>[] = [];
  items.forEach((item, index) => {
    const numberedItem = { ...item, number: index + 1 };
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.title === item.section) lastGroup.items.push(numberedItem);
    else groups.push({ id: item.id, title: item.section, items: [numberedItem] });
  });
  return groups;
}
