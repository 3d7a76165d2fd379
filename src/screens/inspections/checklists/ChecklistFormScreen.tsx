import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ChecklistTemplate } from '../../../api/generated/lanyard.schemas';
import {
  useChecklistQuery,
  useCreateChecklistMutation,
  useEditChecklistMutation,
} from '../../../api/inspections';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { HeaderActions } from '../../../components/HeaderActions';
import { NameSchema } from '../../../features/forms/field-schemas';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useEditForm } from '../../../features/forms/use-edit-form';
import { useFormField } from '../../../features/forms/use-form-field';
import { QueryGate } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';
import { groupItemsBySection } from '../item-groups';
import { flattenSections, type EditorSection } from './section-edits';
import { SectionEditor } from './SectionEditor';
import { useNamePrompt } from './use-name-prompt';

const ChecklistSchema = z.object({
  name: NameSchema,
  sections: z.custom<EditorSection[]>().refine((sections) => flattenSections(sections).length > 0, {
    error: () => i18next.t('inspections.checklists.itemRequired'),
  }),
});

function ChecklistForm({
  checklist,
  isCopy = false,
}: {
  checklist?: ChecklistTemplate;
  isCopy?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForName = useNamePrompt();
  const createMutation = useCreateChecklistMutation();
  const editMutation = useEditChecklistMutation();
  const editedChecklist = isCopy ? undefined : checklist;
  const controller = useEditForm(editedChecklist?.version, {
    schema: ChecklistSchema,
    defaultValues: {
      name: isCopy
        ? t('inspections.checklists.copyName', { name: checklist?.name })
        : (checklist?.name ?? ''),
      sections: checklist
        ? groupItemsBySection(checklist.items)
        : [{ id: 'first', title: null, items: [] }],
    },
    save: ({ name, sections }) => {
      const values = { name, items: flattenSections(sections) };
      return editedChecklist
        ? editMutation.mutateAsync({
            ...values,
            id: editedChecklist.id,
            version: editedChecklist.version,
          })
        : createMutation.mutateAsync(values);
    },
    successMessage: t('inspections.checklists.saved'),
    inlineRefusalFields: ['name'],
    onSaved: ({ id }) =>
      editedChecklist
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('ChecklistDetail', { id })),
  });
  const { control } = controller.form;
  const {
    value: sections,
    onChange,
    fieldProps,
  } = useFormField<z.input<typeof ChecklistSchema>, EditorSection[]>({
    control,
    name: 'sections',
    label: t('inspections.checklists.items'),
  });

  async function addSection() {
    const title = await promptForName({
      title: t('inspections.checklists.addSection'),
      label: t('inspections.checklists.sectionName'),
    });
    if (!title) return;
    const usedSections = sections.filter(
      (section) => section.title !== null || section.items.length > 0,
    );
    onChange([...usedSections, { id: randomUUID(), title, items: [] }]);
  }

  return (
    <FormScreen controller={controller} submitLabel={t('inspections.checklists.save')}>
      {editedChecklist && <HeaderActions title={t('inspections.checklists.edit')} />}
      <FormTextField
        control={control}
        name="name"
        label={t('inspections.checklists.name')}
        hint={editedChecklist && t('inspections.checklists.editHint')}
      />
      {sections.map((section) => (
        <SectionEditor key={section.id} sections={sections} section={section} onChange={onChange} />
      ))}
      {fieldProps.error !== undefined && <FieldError message={fieldProps.error} />}
      <Button
        variant="secondary"
        icon="albums-outline"
        label={t('inspections.checklists.addSection')}
        onPress={addSection}
      />
    </FormScreen>
  );
}

function StoredChecklistForm({ id, isCopy }: { id: string; isCopy?: boolean }) {
  return (
    <QueryGate query={useChecklistQuery(id)}>
      {(checklist) => <ChecklistForm checklist={checklist} isCopy={isCopy} />}
    </QueryGate>
  );
}

export function ChecklistFormScreen({ route: { params } }: ScreenProps<'ChecklistForm'>) {
  return params ? <StoredChecklistForm {...params} /> : <ChecklistForm />;
}
