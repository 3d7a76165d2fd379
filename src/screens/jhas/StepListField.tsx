import { useState } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AssistantDraft, Jha } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { AssistantDraftButton } from '../../features/assistant-drafts/AssistantDraftButton';
import { spacing } from '../../theme/theme';
import { EarlierJhaPicker } from './EarlierJhaPicker';
import {
  BLANK_STEP,
  MAX_STEP_COUNT,
  StepSchema,
  type JhaContentValues,
  type StepValues,
} from './jha-values';
import { StepEditor } from './StepEditor';
import { StepSummary } from './StepSummary';

function CollapsedStep({ index, onEdit }: { index: number; onEdit: () => void }) {
  const { t } = useTranslation();
  const { control } = useFormContext<JhaContentValues>();
  const step = useWatch({ control, name: `steps.${index}` });
  return (
    <Card>
      <StepSummary number={index + 1} step={step} />
      {!StepSchema.safeParse(step).success && <FieldError message={t('jhas.form.unfinished')} />}
      <Row style={{ marginVertical: -spacing.md }}>
        <Button
          variant="link"
          icon="create-outline"
          label={t('jhas.form.editStep', { number: index + 1 })}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}

/** Edits `steps` of the enclosing `FormProvider`, with one step open at a time. */
export function StepListField() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { control, getValues, setValue } = useFormContext<JhaContentValues>();
  const { fields: steps, append, move, remove } = useFieldArray({ control, name: 'steps' });
  const { errors } = useFormState({ control, name: 'steps' });
  const [openIndex, setOpenIndex] = useState<number>();
  const hasSteps = steps.length > 0;

  function addBlankStep() {
    append(BLANK_STEP, { shouldFocus: false });
    setOpenIndex(steps.length);
  }

  function appendSteps(job: string, newSteps: StepValues[]) {
    if (getValues('job').trim() === '') setValue('job', job, { shouldValidate: true });
    append(newSteps, { shouldFocus: false });
  }

  function applyDraft(draft: AssistantDraft) {
    if (draft.type === 'jhaSteps')
      appendSteps(
        draft.job,
        draft.steps.map((step) => ({ ...BLANK_STEP, ...step })),
      );
  }

  async function copyEarlierJha() {
    const jha = await openSheet<Jha>({ title: t('jhas.form.copy'), size: 'list' }, (close) => (
      <EarlierJhaPicker onPick={close} />
    ));
    if (jha) appendSteps(jha.job, jha.steps);
  }

  function moveStep(index: number, newIndex: number) {
    move(index, newIndex);
    setOpenIndex(newIndex);
  }

  function removeStep(index: number) {
    remove(index);
    setOpenIndex(undefined);
  }

  const listError = errors.steps?.message ?? errors.steps?.root?.message;
  return (
    <Section
      title={t('jhas.fields.steps')}
      note={hasSteps ? t('jhas.stepCount', { count: steps.length }) : undefined}
    >
      {!hasSteps && <Text color="secondary">{t('jhas.form.noSteps')}</Text>}
      {steps.map(({ id }, index) =>
        index === openIndex ? (
          <StepEditor
            key={id}
            index={index}
            stepCount={steps.length}
            onMove={(newIndex) => moveStep(index, newIndex)}
            onRemove={() => removeStep(index)}
            onDone={() => setOpenIndex(undefined)}
          />
        ) : (
          <CollapsedStep key={id} index={index} onEdit={() => setOpenIndex(index)} />
        ),
      )}
      {listError !== undefined && <FieldError message={listError} />}
      {steps.length < MAX_STEP_COUNT && (
        <>
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('jhas.form.addStep')}
            onPress={addBlankStep}
          />
          {!hasSteps && (
            <Button
              variant="secondary"
              isCompact
              icon="copy-outline"
              label={t('jhas.form.copy')}
              onPress={copyEarlierJha}
            />
          )}
          <AssistantDraftButton
            type="jhaSteps"
            getNotes={() => getValues('job')}
            onConfirm={applyDraft}
          />
        </>
      )}
    </Section>
  );
}
