import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  AssistantIncidentDraft,
  AssistantJhaDraft,
  AssistantJhaDraftStep,
} from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

interface ReviewProps<Draft> {
  draft: Draft;
  onConfirm: (draft: Draft) => void;
}

export function DescriptionReview({ draft, onConfirm }: ReviewProps<AssistantIncidentDraft>) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text selectable>{draft.description}</Text>
      </Card>
      <Button
        icon="checkmark"
        label={t('assistantDrafts.incidentDescription.use')}
        onPress={() => onConfirm(draft)}
      />
    </>
  );
}

/** The user unticks the steps that do not fit the job. */
export function StepsReview({ draft, onConfirm }: ReviewProps<AssistantJhaDraft>) {
  const { t } = useTranslation();
  const [steps, setSteps] = useState(draft.steps);

  function toggleStep(toggledStep: AssistantJhaDraftStep) {
    setSteps(
      draft.steps.filter((step) =>
        step === toggledStep ? !steps.includes(step) : steps.includes(step),
      ),
    );
  }

  return (
    <>
      <RowGroup>
        {draft.steps.map((step, index) => (
          <CheckRow
            key={index}
            role="checkbox"
            title={step.text}
            subtitle={[
              `${t('jhas.fields.hazard')}: ${step.hazard}`,
              `${t('jhas.fields.control')}: ${step.control} (${t(`jhas.controlLevels.${step.controlLevel}`)})`,
            ].join('\n')}
            isChecked={steps.includes(step)}
            onPress={() => toggleStep(step)}
          />
        ))}
      </RowGroup>
      <Button
        icon="checkmark"
        label={t('assistantDrafts.jhaSteps.use', { count: steps.length })}
        disabled={steps.length === 0}
        onPress={() => onConfirm({ ...draft, steps })}
      />
    </>
  );
}
