import type { ChecklistItem } from '../../../api/generated/lanyard.schemas';

export const MAX_CHECKLIST_ITEM_COUNT = 300;

export interface EditorItem {
  id: string;
  text: string;
}

/** A section while it is edited. Unlike a saved one, it may be empty. */
export interface EditorSection {
  id: string;
  title: string | null;
  items: EditorItem[];
}

type MoveOffset = -1 | 1;

export function moveElement<Element>(
  elements: Element[],
  index: number,
  offset: MoveOffset,
): Element[] {
  const movedElements = [...elements];
  movedElements.splice(Math.max(0, index + offset), 0, ...movedElements.splice(index, 1));
  return movedElements;
}

/** Moves an item by one position. From the edge of its section, it enters the adjacent section. */
export function moveItem(
  sections: EditorSection[],
  item: EditorItem,
  offset: MoveOffset,
): EditorSection[] {
  const sourceIndex = sections.findIndex(({ items }) => items.some(({ id }) => id === item.id));
  const source = sections[sourceIndex];
  if (!source) return sections;
  const itemIndex = source.items.findIndex(({ id }) => id === item.id);
  if (source.items[itemIndex + offset]) {
    return replaceSection(sections, {
      ...source,
      items: moveElement(source.items, itemIndex, offset),
    });
  }
  const target = sections[sourceIndex + offset];
  if (!target) return sections;
  const items = offset === 1 ? [item, ...target.items] : [...target.items, item];
  return replaceSection(replaceSection(sections, removeItem(source, item.id)), {
    ...target,
    items,
  });
}

export function replaceSection(
  sections: EditorSection[],
  newSection: EditorSection,
): EditorSection[] {
  return sections.map((section) => (section.id === newSection.id ? newSection : section));
}

export function removeItem(section: EditorSection, itemId: string): EditorSection {
  return { ...section, items: section.items.filter(({ id }) => id !== itemId) };
}

export function flattenSections(sections: EditorSection[]): ChecklistItem[] {
  return sections.flatMap(({ title, items }) =>
    items.map(({ id, text }) => ({ id, text, section: title })),
  );
}
