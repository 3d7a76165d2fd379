import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { useActionMenu, type MenuAction } from '../../../components/HeaderActions';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/services';
import { sizes, spacing } from '../../../theme/theme';
import {
  flattenSections,
  MAX_CHECKLIST_ITEM_COUNT,
  moveElement,
  moveItem,
  removeItem,
  replaceSection,
  type EditorItem,
  type EditorSection,
} from './section-edits';
import { useNamePrompt } from './use-name-prompt';

interface SectionEditorProps {
  sections: EditorSection[];
  section: EditorSection;
  onChange: (sections: EditorSection[]) => void;
}

function SectionMenuButton({
  sections,
  section,
  onChange,
  title,
}: SectionEditorProps & { title: string }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const openActionMenu = useActionMenu();
  const promptForName = useNamePrompt();
  const index = sections.indexOf(section);

  async function renameSection() {
    const newTitle = await promptForName({
      title: t('inspections.checklists.rename'),
      label: t('inspections.checklists.sectionName'),
      initialText: section.title ?? '',
    });
    if (newTitle) onChange(replaceSection(sections, { ...section, title: newTitle }));
  }

  async function deleteSection() {
    const isConfirmed =
      section.items.length === 0 ||
      (await dialogs.confirm({
        title,
        message: t('inspections.checklists.deleteSectionMessage'),
        confirmLabel: t('inspections.checklists.deleteSection'),
        isDestructive: true,
      }));
    if (isConfirmed) onChange(sections.filter(({ id }) => id !== section.id));
  }

  const actions: (MenuAction | false)[] = [
    { label: t('inspections.checklists.rename'), icon: 'create-outline', onPress: renameSection },
    index > 0 && {
      label: t('inspections.checklists.moveUp'),
      icon: 'arrow-up',
      onPress: () => onChange(moveElement(sections, index, -1)),
    },
    index < sections.length - 1 && {
      label: t('inspections.checklists.moveDown'),
      icon: 'arrow-down',
      onPress: () => onChange(moveElement(sections, index, 1)),
    },
    sections.length > 1 && {
      label: t('inspections.checklists.deleteSection'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteSection,
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      color="secondary"
      label={t('inspections.checklists.sectionActions', { section: title })}
      onPress={() =>
        openActionMenu(
          title,
          actions.filter((action) => action !== false),
        )
      }
    />
  );
}

export function SectionEditor({ sections, section, onChange }: SectionEditorProps) {
  const { t } = useTranslation();
  const promptForName = useNamePrompt();
  const sectionIndex = sections.indexOf(section);
  const precedingItemCount = flattenSections(sections.slice(0, sectionIndex)).length;
  const isFull = flattenSections(sections).length >= MAX_CHECKLIST_ITEM_COUNT;
  const title =
    section.title ??
    t(sections.length > 1 ? 'inspections.checklists.noSection' : 'inspections.checklists.items');
  const itemField = {
    label: t('inspections.checklists.itemText'),
    hint: t('inspections.checklists.itemHint'),
  };
  const changeItems = (items: EditorItem[]) =>
    onChange(replaceSection(sections, { ...section, items }));

  async function addItem() {
    const text = await promptForName({ ...itemField, title: t('inspections.checklists.addItem') });
    if (text) changeItems([...section.items, { id: randomUUID(), text }]);
  }

  async function editItem({ id, text: initialText }: EditorItem) {
    const text = await promptForName({
      ...itemField,
      title: t('inspections.checklists.editItem'),
      initialText,
      canDelete: true,
    });
    if (text === null) changeItems(removeItem(section, id).items);
    else if (text) changeItems(section.items.map((item) => (item.id === id ? { id, text } : item)));
  }

  function renderItem(item: EditorItem, index: number) {
    const number = precedingItemCount + index + 1;
    return (
      <Row key={item.id} gap="none" style={styles.item}>
        <Touchable
          accessibilityHint={t('inspections.checklists.editItem')}
          onPress={() => editItem(item)}
          style={styles.itemText}
        >
          <Text>{`${number}. ${item.text}`}</Text>
        </Touchable>
        <IconButton
          icon="chevron-up"
          color="accent"
          label={t('inspections.checklists.moveItemUp', { number })}
          disabled={sectionIndex === 0 && index === 0}
          onPress={() => onChange(moveItem(sections, item, -1))}
        />
        <IconButton
          icon="chevron-down"
          color="accent"
          label={t('inspections.checklists.moveItemDown', { number })}
          disabled={sectionIndex === sections.length - 1 && index === section.items.length - 1}
          onPress={() => onChange(moveItem(sections, item, 1))}
        />
      </Row>
    );
  }

  return (
    <Column gap="none">
      <Row gap="none">
        <Column fill>
          <SectionHeader title={title} />
        </Column>
        <SectionMenuButton
          sections={sections}
          section={section}
          title={title}
          onChange={onChange}
        />
      </Row>
      <RowGroup>
        {section.items.map(renderItem)}
        <Button
          variant="link"
          icon="add"
          label={
            isFull
              ? t('validation.tooMany', { maximum: MAX_CHECKLIST_ITEM_COUNT })
              : t('inspections.checklists.addItem')
          }
          accessibilityLabel={t('inspections.checklists.addItemTo', { section: title })}
          disabled={isFull}
          onPress={addItem}
        />
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { marginRight: -spacing.md },
  itemText: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.sm,
  },
});
