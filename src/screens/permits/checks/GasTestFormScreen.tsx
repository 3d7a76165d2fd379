import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../../api/operations';
import { usePermitQuery } from '../../../api/permits';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useCaptureTime } from '../../../features/capture-time/use-capture-time';
import { createDecimalSchema, OptionalTextSchema } from '../../../features/forms/field-schemas';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';
import { parseDecimal } from '../../../utils/numbers';
import { createReportOptions } from '../permit-outbox';
import { PermitReferenceCard } from '../PermitReferenceCard';
import { formatGasLimit, formatGasReading, GAS_READING_NAMES, isWithinLimit } from './gas-readings';

const PercentSchema = createDecimalSchema(0, 100);
const PpmSchema = createDecimalSchema(0, 1_000_000);

const GasTestSchema = z.object({
  id: z.string(),
  oxygenPercent: PercentSchema,
  flammablesPercentLel: PercentSchema,
  hydrogenSulphidePpm: PpmSchema,
  carbonMonoxidePpm: PpmSchema,
  comment: OptionalTextSchema,
  capturedAt: z.string(),
});

function GasTestForm({ permit }: { permit: Permit }) {
  const { gasLimits } = permit;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const controller = useDraftForm({
    draftKey: `permit.gasTest.${permit.id}`,
    title: `${t('permits.gas.title')} · ${permit.number}`,
    icon: 'speedometer',
    schema: GasTestSchema,
    defaultValues: {
      id: randomUUID(),
      oxygenPercent: '',
      flammablesPercentLel: '',
      hydrogenSulphidePpm: '',
      carbonMonoxidePpm: '',
      comment: '',
      capturedAt: new Date().toISOString(),
    },
    buildRequest: (test) => ({
      ...createReportOptions(permit.id),
      operation: 'recordGasTest',
      args: [permit.id, test] satisfies OperationArguments<'recordGasTest'>,
      text: GAS_READING_NAMES.map((name) => formatGasReading(name, test, formatters)).join('\n'),
      isUrgent: GAS_READING_NAMES.some((name) => !isWithinLimit(name, test[name], gasLimits)),
    }),
    successMessage: t('permits.gas.success'),
  });
  useCaptureTime(controller.form, GAS_READING_NAMES);
  const { control } = controller.form;
  const values = useWatch({ control });
  const readings = GAS_READING_NAMES.map((name) => {
    const value = parseDecimal(values[name] ?? '');
    return { name, isEntered: !Number.isNaN(value), isSafe: isWithinLimit(name, value, gasLimits) };
  });
  const hasFailure = readings.some(({ isEntered, isSafe }) => isEntered && !isSafe);

  return (
    <FormScreen
      controller={controller}
      submitLabel={t(hasFailure ? 'permits.gas.submitFailure' : 'permits.gas.submit')}
    >
      <PermitReferenceCard permit={permit} />
      <Card>
        {readings.map(({ name, isEntered, isSafe }) => (
          <Column key={name} gap="xs">
            <FormTextField
              control={control}
              name={name}
              label={t(`permits.gas.readings.${name}`)}
              unit={t(`permits.gas.units.${name}`)}
              keyboardType="decimal-pad"
            />
            <Row justify="space-between" wrap>
              <Text variant="caption" color="secondary">
                {formatGasLimit(name, gasLimits, formatters)}
              </Text>
              {isEntered && isSafe && (
                <Badge tone="success" icon="checkmark" label={t('permits.gas.withinLimit')} />
              )}
              {isEntered && !isSafe && (
                <Badge tone="danger" icon="close" label={t('permits.gas.outsideLimit')} />
              )}
            </Row>
          </Column>
        ))}
      </Card>
      {hasFailure ? (
        <Notice
          tone="danger"
          title={t('permits.gas.failureTitle')}
          message={t('permits.checks.failureMessage')}
        />
      ) : (
        <Notice tone="info" message={t('permits.gas.validity')} />
      )}
      <FormTextField
        control={control}
        name="comment"
        label={t('permits.optionalComment')}
        placeholder={t('permits.gas.commentPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

export function GasTestFormScreen({ route }: ScreenProps<'GasTestForm'>) {
  return (
    <QueryGate query={usePermitQuery(route.params.id)}>
      {(permit) => <GasTestForm permit={permit} />}
    </QueryGate>
  );
}
