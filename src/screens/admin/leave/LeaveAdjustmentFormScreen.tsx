import { useNavigation } from '@react-navigation/native';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  LeaveAdjustment,
  LeaveAdjustmentResult,
  LeaveType,
  LeaveTypePage,
  UserReference,
} from '../../../api/generated/lanyard.schemas';
import {
  useAdjustBalancesMutation,
  useLeaveTypeListQuery,
} from '../../../api/leave-administration';
import { Avatar } from '../../../components/Avatar';
import { Card, RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { showToast } from '../../../components/Toast';
import {
  FormChipField,
  FormMultiSelectField,
  FormSelectField,
  FormTextField,
} from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useOnlineForm } from '../../../features/forms/use-online-form';
import { createRecordOptions } from '../../../features/options';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useUserOptions } from '../../../features/users/use-user-options';
import { useServices } from '../../../services/services';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { useUserTypeOptions } from '../user-type-options';
import {
  AdjustmentFormSchema,
  MAX_REASON_LENGTH,
  type AdjustmentFormValues,
} from './adjustment-form';

function TargetFields({
  control,
}: {
  control: Control<AdjustmentFormValues, unknown, LeaveAdjustment>;
}) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const userOptions = useUserOptions();
  const typeOptions = useUserTypeOptions();
  const scope = useWatch({ control, name: 'scope' });
  return (
    <Card>
      <FormChipField
        control={control}
        name="scope"
        label={t('admin.balances.scope')}
        options={[
          { value: 'all', label: t('admin.balances.everyone') },
          { value: 'selected', label: t('admin.balances.selectedUsers') },
        ]}
      />
      {scope === 'selected' && (
        <FormMultiSelectField
          control={control}
          name="userIds"
          label={t('admin.users.title')}
          icon="people-outline"
          options={userOptions}
        />
      )}
      {scope === 'all' && sites.length > 1 && (
        <FormSelectField
          control={control}
          name="siteId"
          label={t('common.site')}
          icon="location-outline"
          options={[
            { value: '', label: t('common.allSites') },
            ...sites.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {scope === 'all' && (
        <FormSelectField
          control={control}
          name="type"
          label={t('admin.users.employment')}
          icon="briefcase-outline"
          options={[{ value: '', label: t('admin.balances.allUserTypes') }, ...typeOptions]}
        />
      )}
    </Card>
  );
}

interface AdjustmentFormProps {
  leaveTypes: LeaveType[];
  /** Without it, the form asks whose balances to adjust. */
  user?: UserReference;
}

function AdjustmentForm({ leaveTypes, user }: AdjustmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const adjustBalances = useAdjustBalancesMutation();
  const controller = useOnlineForm<AdjustmentFormValues, LeaveAdjustment, LeaveAdjustmentResult>({
    schema: AdjustmentFormSchema,
    defaultValues: {
      scope: user ? 'selected' : 'all',
      userIds: user ? [user.id] : [],
      siteId: '',
      type: '',
      leaveTypeId: leaveTypes[0]?.id,
      mode: 'add',
      days: '',
      reason: '',
    },
    save: (adjustment) => adjustBalances.mutateAsync(adjustment),
    inlineRefusalFields: ['days', 'leaveTypeId'],
    successMessage: t('common.saved'),
    onSaved({ changedCount }) {
      showToast(t('admin.balances.changed', { count: changedCount }));
      navigation.goBack();
    },
  });
  const { control, handleSubmit } = controller.form;

  async function confirmAndSubmit({ target, leaveTypeId, mode, days }: LeaveAdjustment) {
    const isSingleUser = target.scope === 'selected' && target.userIds.length === 1;
    const leaveType = leaveTypes.find(({ id }) => id === leaveTypeId)?.name;
    const isConfirmed =
      isSingleUser ||
      (await dialogs.confirm({
        title: t(`admin.balances.confirmTitles.${mode}`, {
          days: t('time.days', { count: days }),
          leaveType,
        }),
        message: t('admin.balances.confirmMessage'),
        confirmLabel: t('admin.balances.apply'),
      }));
    if (isConfirmed) controller.submit();
  }

  return (
    <FormScreen
      controller={{ ...controller, submit: () => void handleSubmit(confirmAndSubmit)() }}
      submitLabel={t('admin.balances.apply')}
      submitIcon="checkmark"
    >
      {user ? (
        <RowGroup>
          <ListRow leading={<Avatar name={user.displayName} />} title={user.displayName} />
        </RowGroup>
      ) : (
        <TargetFields control={control} />
      )}
      <FormSelectField
        control={control}
        name="leaveTypeId"
        label={t('admin.recordTypes.leaveType')}
        icon="sunny-outline"
        options={createRecordOptions(leaveTypes)}
      />
      <FormChipField
        control={control}
        name="mode"
        label={t('admin.balances.mode')}
        options={(['add', 'subtract', 'set'] as const).map((mode) => ({
          value: mode,
          label: t(`admin.balances.modes.${mode}`),
          description: t(`admin.balances.modeHints.${mode}`),
        }))}
      />
      <FormTextField
        control={control}
        name="days"
        label={t('admin.balances.days')}
        unit={t('admin.daysUnit')}
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('admin.balances.reasonPlaceholder')}
        hint={t('admin.balances.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function LeaveAdjustmentFormScreen({
  navigation,
  route,
}: ScreenProps<'LeaveAdjustmentForm'>) {
  const { t } = useTranslation();

  function renderForm({ items }: LeaveTypePage) {
    const leaveTypes = items.filter((leaveType) => !leaveType.disabled);
    if (leaveTypes.length > 0)
      return <AdjustmentForm leaveTypes={leaveTypes} user={route.params?.user} />;
    return (
      <Screen>
        <StateMessage
          icon="sunny"
          title={t('admin.leaveTypes.emptyTitle')}
          message={t('admin.leaveTypes.intro')}
          action={{
            label: t('admin.leaveTypes.title'),
            onPress: () => navigation.push('LeaveTypeList'),
          }}
        />
      </Screen>
    );
  }

  return <QueryGate query={useLeaveTypeListQuery()}>{renderForm}</QueryGate>;
}
