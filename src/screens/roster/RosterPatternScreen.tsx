import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  RosterShift,
  type GetRosterParams,
  type RosterRow,
} from '../../api/generated/lanyard.schemas';
import { useFillRosterPatternMutation, useRosterQuery } from '../../api/roster';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { DAYS_IN_WEEK } from '../../features/calendar/calendar-dates';
import { FormDateField } from '../../features/forms/DateFields';
import { FormChipField, FormMultiSelectField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useFormField } from '../../features/forms/use-form-field';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { describeEmployment } from '../../features/team/PersonCard';
import { useFormatters } from '../../features/use-formatters';
import { useServices } from '../../services/services';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { PatternField } from './PatternField';
import { showRosterUpdate } from './show-roster-update';

const WEEK_COUNTS = [1, 2, 4, 8, 13];
const MAX_USER_COUNT = 1000;

const PatternSchema = z.object({
  pattern: z.array(z.enum(RosterShift)).min(1),
  userIds: z.array(z.string()).min(1).max(MAX_USER_COUNT),
  from: z.string().min(1),
  weekCount: z.number(),
});

type PatternValues = z.infer<typeof PatternSchema>;

function getEndDate(from: string, weekCount: number): string {
  return addDaysToDate(from, weekCount * DAYS_IN_WEEK - 1);
}

function PatternForm({ params, rows }: { params: GetRosterParams; rows: RosterRow[] }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const mutation = useFillRosterPatternMutation();
  const controller = useOnlineForm({
    schema: PatternSchema,
    defaultValues: { pattern: [], userIds: [], from: params.from, weekCount: 4 },
    save: ({ weekCount, ...values }) =>
      mutation.mutateAsync({
        ...values,
        siteId: params.siteId,
        to: getEndDate(values.from, weekCount),
      }),
    successMessage: t('common.saved'),
    onSaved(update) {
      showRosterUpdate(update);
      navigation.goBack();
    },
  });
  const { control, setValue, trigger } = controller.form;
  const [from, weekCount, userIds] = useWatch({ control, name: ['from', 'weekCount', 'userIds'] });
  const {
    value: pattern,
    onChange,
    fieldProps,
  } = useFormField<PatternValues, RosterShift[]>({
    control,
    name: 'pattern',
    label: t('roster.pattern.label'),
  });
  const userOptions = rows.map((row) => ({
    value: row.userId,
    label: row.displayName,
    description: describeEmployment(row),
    hasAvatar: true,
  }));

  async function confirmAndSubmit() {
    // Submitting an invalid form only shows its errors, which needs no confirmation.
    const canSubmit =
      !(await trigger()) ||
      (await dialogs.confirm({
        title: t('roster.pattern.confirmTitle'),
        message: t('roster.overwriteMessage', { count: userIds.length }),
        confirmLabel: t('roster.pattern.submit'),
      }));
    if (canSubmit) controller.submit();
  }

  function selectAllUsers() {
    setValue(
      'userIds',
      rows.map((row) => row.userId),
      { shouldDirty: true, shouldValidate: true },
    );
  }

  return (
    <FormScreen
      controller={{ ...controller, submit: confirmAndSubmit }}
      submitLabel={t('roster.pattern.submit')}
      submitIcon="repeat"
    >
      <PatternField {...fieldProps} value={pattern} onChange={onChange} />
      <Column gap="none">
        <FormMultiSelectField
          control={control}
          name="userIds"
          icon="people-outline"
          label={t('roster.pattern.people')}
          options={userOptions}
          maxCount={MAX_USER_COUNT}
        />
        {rows.length <= MAX_USER_COUNT && userIds.length < rows.length && (
          <Button
            variant="link"
            label={t('roster.pattern.selectAll', { total: rows.length })}
            onPress={selectAllUsers}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Column>
      <FormDateField control={control} name="from" label={t('roster.pattern.from')} />
      <FormChipField
        control={control}
        name="weekCount"
        label={t('roster.pattern.length')}
        options={WEEK_COUNTS.map((count) => ({
          value: count,
          label: t('roster.pattern.weeks', { count }),
        }))}
      />
      <Notice
        tone="info"
        message={t('roster.pattern.summary', {
          from: formatDate(from),
          to: formatDate(getEndDate(from, weekCount)),
        })}
      />
    </FormScreen>
  );
}

export function RosterPatternScreen({ route }: ScreenProps<'RosterPattern'>) {
  const query = useRosterQuery(route.params);
  return (
    <QueryGate query={query}>
      {({ rows }) => <PatternForm params={route.params} rows={rows} />}
    </QueryGate>
  );
}
