import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LeaveOverview } from '../../api/generated/lanyard.schemas';
import { useLeaveOverviewQuery } from '../../api/leave';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { showToast } from '../../components/Toast';
import { DateField, FormDateField } from '../../features/forms/DateFields';
import { NameSchema, TextSchema } from '../../features/forms/field-schemas';
import {
  FormChipField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { useFormatters } from '../../features/use-formatters';
import { useActiveSite } from '../../store/session-store';
import { addDaysToDate } from '../../utils/dates';
import { LeaveCostNotice } from './LeaveCostNotice';

const MAX_CHIP_COUNT = 6;

const LeaveFormSchema = z.object({
  id: z.string(),
  leaveTypeId: NameSchema,
  from: z.string(),
  to: z.string(),
  halfDay: z.boolean(),
  reason: TextSchema,
});

function LeaveForm({ overview }: { overview: LeaveOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, getToday } = useFormatters();
  const siteId = useActiveSite()?.id;
  const tomorrow = addDaysToDate(getToday(), 1);
  const typeOptions = overview.balances.map(({ leaveType, remainingDays }) => ({
    value: leaveType.id,
    label: leaveType.name,
    description: t('leave.remaining', { count: remainingDays }),
  }));

  const controller = useDraftForm({
    draftKey: 'leave.new',
    title: t('leave.requestTitle'),
    icon: 'sunny',
    schema: LeaveFormSchema,
    defaultValues: {
      id: randomUUID(),
      leaveTypeId: typeOptions[0]?.value ?? '',
      from: tomorrow,
      to: tomorrow,
      halfDay: false,
      reason: '',
    },
    buildRequest: (values) => ({
      operation: 'createLeaveRequest',
      args: [{ ...values, siteId, halfDay: values.halfDay && values.from === values.to }],
      recordId: values.id,
      title: `${t('leave.requestTitle')}, ${formatDateRange(values.from, values.to)}`,
      text: values.reason,
    }),
    successMessage: t('leave.sent'),
    onSubmitted: (_values, request) => {
      if (request?.hasApprover === false) showToast(t('leave.noApprover'), 'error');
      navigation.goBack();
    },
  });
  const { control, setValue } = controller.form;
  const [leaveTypeId, from, to, halfDay] = useWatch({
    control,
    name: ['leaveTypeId', 'from', 'to', 'halfDay'],
  });
  const TypeField = typeOptions.length > MAX_CHIP_COUNT ? FormSelectField : FormChipField;

  function changeFirstDay(date: string) {
    setValue('from', date);
    if (to < date || to === from) setValue('to', date);
  }

  return (
    <FormScreen controller={controller} submitLabel={t('leave.send')} submitIcon="send">
      <TypeField
        control={control}
        name="leaveTypeId"
        label={t('leave.type')}
        options={typeOptions}
      />
      <DateField label={t('leave.from')} value={from} onChange={changeFirstDay} />
      <FormDateField control={control} name="to" label={t('leave.to')} minimumDate={from} />
      {from === to && (
        <FormSwitchField
          control={control}
          name="halfDay"
          label={t('leave.halfDay')}
          icon="contrast"
        />
      )}
      <LeaveCostNotice overview={overview} request={{ leaveTypeId, from, to, halfDay }} />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('leave.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

export function LeaveFormScreen() {
  const { t } = useTranslation();
  const noTypesMessage = (
    <Screen>
      <StateMessage icon="sunny" title={t('leave.noTypes')} message={t('leave.noTypesHint')} />
    </Screen>
  );
  return (
    <QueryGate query={useLeaveOverviewQuery()}>
      {(overview) =>
        overview.balances.length > 0 ? <LeaveForm overview={overview} /> : noTypesMessage
      }
    </QueryGate>
  );
}
