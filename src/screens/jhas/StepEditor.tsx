import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { JhaControlLevel } from '../../api/generated/lanyard.schemas';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useShowError } from '../../features/error-messages';
import { FormSelectField, FormTextField } from '../../features/forms/FormFields';
import { useServices } from '../../services/services';
import type { JhaContentValues } from './jha-values';
import { RiskField } from './RiskField';

interface StepEditorProps {
  index: number;
  stepCount: number;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
  onDone: () => void;
}

export function StepEditor({ index, stepCount, onMove, onRemove, onDone }: StepEditorProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const { control, getValues } = useFormContext<JhaContentValues>();
  const number = index + 1;
  const levelOptions = Object.values(JhaControlLevel).map((value) => ({
    value,
    label: t(`jhas.controlLevels.${value}`),
    description: t(`jhas.controlLevelDescriptions.${value}`),
  }));

  async function confirmRemoval() {
    const step = getValues(`steps.${index}`);
    const isBlank = !step.text && !step.hazard && !step.control;
    const isConfirmed =
      isBlank ||
      (await dialogs.confirm({
        title: t('jhas.form.removeStepTitle', { number }),
        message: step.text,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  return (
    <Card>
      <Row gap="none">
        <Text role="heading" variant="cardTitle" style={{ flex: 1 }}>
          {t('jhas.form.stepNumber', { number })}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t('jhas.form.moveUp', { number })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('jhas.form.moveDown', { number })}
          disabled={number === stepCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('jhas.form.removeStep', { number })}
          onPress={() => confirmRemoval().catch(showError)}
        />
      </Row>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        label={t('jhas.form.stepText')}
        autoFocus={getValues(`steps.${index}.text`) === ''}
        multiline
      />
      <FormTextField
        control={control}
        name={`steps.${index}.hazard`}
        label={t('jhas.form.hazard')}
        multiline
      />
      <FormTextField
        control={control}
        name={`steps.${index}.control`}
        label={t('jhas.form.control')}
        multiline
      />
      <FormSelectField
        control={control}
        name={`steps.${index}.controlLevel`}
        label={t('jhas.form.controlLevel')}
        icon="shield-checkmark-outline"
        options={levelOptions}
      />
      <Row gap="md" align="flex-start" wrap>
        <RiskField
          control={control}
          name={`steps.${index}.riskBefore`}
          label={t('jhas.risk.riskBefore')}
        />
        <RiskField
          control={control}
          name={`steps.${index}.riskAfter`}
          label={t('jhas.risk.riskAfter')}
        />
      </Row>
      <Button
        variant="secondary"
        isCompact
        icon="checkmark"
        label={t('common.done')}
        onPress={onDone}
      />
    </Card>
  );
}
