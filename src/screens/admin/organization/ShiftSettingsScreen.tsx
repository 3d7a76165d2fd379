import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Shift, type Organization, type ShiftHours } from '../../../api/generated/lanyard.schemas';
import { useOrganizationQuery } from '../../../api/organization';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { FormDateField } from '../../../features/forms/DateFields';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { SHIFT_TONES } from '../../../features/team/ShiftTile';
import { useFormatters } from '../../../features/use-formatters';
import { createIntegerSchema } from '../integer-schema';
import { useOrganizationForm } from './use-organization-form';

const MAX_OPEN_RECORD_HOURS = 48;

const ShiftHoursSchema = z.object({ start: z.string(), end: z.string() });
const ShiftFormSchema = z.object({
  shiftTimes: z.object({ A: ShiftHoursSchema, B: ShiftHoursSchema, C: ShiftHoursSchema }),
  openRecordHours: createIntegerSchema(1, MAX_OPEN_RECORD_HOURS),
});

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** The span of a shift within a day that runs from midnight to midnight. */
function ShiftBar({ shift, hours }: { shift: Shift; hours: ShiftHours }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [start, end] = [getMinuteOfDay(hours.start), getMinuteOfDay(hours.end)];
  const isOvernight = end < start;
  const duration = formatDuration(
    ((end - start + minutesInDay) % minutesInDay) * millisecondsInMinute,
  );
  const summary = isOvernight ? t('admin.shifts.overnight', { duration }) : duration;
  const color = SHIFT_TONES[shift];
  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="cardTitle">{t('common.shift', { shift })}</Text>
        <Text variant="captionStrong" color="secondary">
          {summary}
        </Text>
      </Row>
      <ProgressBar
        label={summary}
        segments={[
          { value: Math.min(start, end), color: isOvernight ? color : 'divider' },
          { value: Math.abs(end - start), color: isOvernight ? 'divider' : color },
          { value: minutesInDay - Math.max(start, end), color: isOvernight ? color : 'divider' },
        ]}
      />
    </>
  );
}

function ShiftForm({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const shifts = Object.values(Shift);
  const controller = useOrganizationForm(organization, {
    schema: ShiftFormSchema,
    defaultValues: {
      shiftTimes: organization.shiftTimes,
      openRecordHours: String(organization.openRecordHours),
    },
    inlineRefusalFields: shifts.map((shift) => `shiftTimes.${shift}.end` as const),
  });
  const { control } = controller.form;
  const shiftTimes = useWatch({ control, name: 'shiftTimes' });

  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      {shifts.map((shift) => (
        <Card key={shift}>
          <ShiftBar shift={shift} hours={shiftTimes[shift]} />
          {/* One under the other, because the inline time picker of iOS needs the full width. */}
          {(['start', 'end'] as const).map((edge) => (
            <FormDateField
              key={edge}
              control={control}
              name={`shiftTimes.${shift}.${edge}`}
              mode="time"
              label={t(`admin.shifts.${edge}`, { shift })}
            />
          ))}
        </Card>
      ))}
      <Section title={t('admin.shifts.missedClockOuts')}>
        <Card>
          <FormTextField
            control={control}
            name="openRecordHours"
            label={t('admin.shifts.openRecordHours')}
            hint={t('admin.shifts.openRecordHoursHint')}
            unit="h"
            keyboardType="number-pad"
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function ShiftSettingsScreen() {
  return (
    <QueryGate query={useOrganizationQuery()}>
      {(organization) => <ShiftForm organization={organization} />}
    </QueryGate>
  );
}
