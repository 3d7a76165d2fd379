import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LeaveType } from '../../../api/generated/lanyard.schemas';
import {
  useCreateLeaveTypeMutation,
  useEditLeaveTypeMutation,
  useLeaveTypeListQuery,
} from '../../../api/leave-administration';
import { RowGroup } from '../../../components/Card';
import { pickChangedFields } from '../../../features/forms/changed-fields';
import { NameSchema } from '../../../features/forms/field-schemas';
import { FormSwitchField, FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useEditForm } from '../../../features/forms/use-edit-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';

const LeaveTypeFormSchema = z.object({ name: NameSchema, isEnabled: z.boolean() });

interface LeaveTypeFormProps {
  /** Undefined for a new leave type. */
  leaveType?: LeaveType;
  save: (fields: Pick<LeaveType, 'name' | 'disabled'>) => Promise<unknown>;
}

function LeaveTypeForm({ leaveType, save }: LeaveTypeFormProps) {
  const { t } = useTranslation();
  const controller = useEditForm(leaveType?.version, {
    schema: LeaveTypeFormSchema,
    defaultValues: { name: leaveType?.name ?? '', isEnabled: !leaveType?.disabled },
    save: ({ name, isEnabled }) => save({ name, disabled: !isEnabled }),
    inlineRefusalFields: ['name'],
    successMessage: t('common.saved'),
  });
  const { control } = controller.form;
  return (
    <FormScreen
      controller={controller}
      submitLabel={t(leaveType ? 'common.save' : 'admin.leaveTypes.add')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('admin.leaveTypes.name')}
        placeholder={t('admin.leaveTypes.namePlaceholder')}
        hint={leaveType ? undefined : t('admin.leaveTypes.nameHint')}
      />
      {leaveType && (
        <RowGroup>
          <FormSwitchField
            control={control}
            name="isEnabled"
            label={t('admin.leaveTypes.inUse')}
            hint={t('admin.leaveTypes.inUseHint')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

function EditLeaveTypeForm({ id }: { id: string }) {
  const query = useLeaveTypeListQuery();
  const editLeaveType = useEditLeaveTypeMutation(id);
  return (
    <QueryGate query={{ ...query, data: query.data?.items.find((item) => item.id === id) }}>
      {(leaveType) => (
        <LeaveTypeForm
          leaveType={leaveType}
          save={(fields) =>
            editLeaveType.mutateAsync({
              ...pickChangedFields(leaveType, fields),
              version: leaveType.version,
            })
          }
        />
      )}
    </QueryGate>
  );
}

export function LeaveTypeFormScreen({ route }: ScreenProps<'LeaveTypeForm'>) {
  const createLeaveType = useCreateLeaveTypeMutation();
  const id = route.params?.id;
  return id ? (
    <EditLeaveTypeForm id={id} />
  ) : (
    <LeaveTypeForm save={({ name }) => createLeaveType.mutateAsync({ name })} />
  );
}
