import { StackActions, useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Permission,
  type NewRole,
  type RoleDetail,
  type RoleList,
} from '../../../api/generated/lanyard.schemas';
import {
  useCreateRoleMutation,
  useCustomRoleQuery,
  useEditRoleMutation,
  useRoleListQuery,
} from '../../../api/roles';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { HeaderActions } from '../../../components/HeaderActions';
import { CheckRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { pickChangedFields } from '../../../features/forms/changed-fields';
import { NameSchema } from '../../../features/forms/field-schemas';
import type { FormController } from '../../../features/forms/form-controller';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useEditForm } from '../../../features/forms/use-edit-form';
import { useFormField } from '../../../features/forms/use-form-field';
import { useOnlineForm } from '../../../features/forms/use-online-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';
import { groupPermissions } from './permission-groups';

const RoleFormSchema = z.object({
  name: NameSchema,
  permissions: z
    .array(z.enum(Permission))
    .min(1, { error: () => i18next.t('admin.roles.permissionRequired') }),
});

interface RoleFieldsProps {
  controller: FormController<NewRole, NewRole>;
  assignablePermissions: Permission[];
  submitLabel: string;
}

function RoleFields({ controller, assignablePermissions, submitLabel }: RoleFieldsProps) {
  const { t } = useTranslation();
  const { control } = controller.form;
  const { value, onChange, fieldProps } = useFormField<NewRole, Permission[]>({
    control,
    name: 'permissions',
    label: t('admin.roles.permissions'),
  });

  function togglePermission(permission: Permission) {
    onChange(
      value.includes(permission)
        ? value.filter((item) => item !== permission)
        : [...value, permission],
    );
  }

  return (
    <FormScreen controller={controller} submitLabel={submitLabel}>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.roles.name')}
        placeholder={t('admin.roles.namePlaceholder')}
      />
      <Field {...fieldProps}>
        <Text variant="caption" color="secondary">
          {t('admin.roles.permissionsHint')}
        </Text>
      </Field>
      {groupPermissions(assignablePermissions).map(({ name, permissions }) => (
        <Section
          key={name}
          title={t(`admin.roles.groups.${name}`)}
          note={t('admin.countOfTotal', {
            selectedCount: permissions.filter((permission) => value.includes(permission)).length,
            total: permissions.length,
          })}
        >
          <RowGroup>
            {permissions.map((permission) => (
              <CheckRow
                key={permission}
                role="checkbox"
                title={t(`admin.permissions.${permission}`)}
                isChecked={value.includes(permission)}
                onPress={() => togglePermission(permission)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </FormScreen>
  );
}

function NewRoleForm({
  roleList,
  sourceRoleId = 'worker',
}: {
  roleList: RoleList;
  sourceRoleId?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createRole = useCreateRoleMutation();
  const { items, assignablePermissions } = roleList;
  const sourceRole = items.find((role) => role.id === sourceRoleId);
  const controller = useOnlineForm<NewRole, NewRole, RoleDetail>({
    schema: RoleFormSchema,
    defaultValues: {
      name: '',
      permissions: assignablePermissions.filter((permission) =>
        sourceRole?.permissions.includes(permission),
      ),
    },
    save: (role) => createRole.mutateAsync(role),
    inlineRefusalFields: ['name', 'permissions'],
    successMessage: t('admin.roles.added'),
    onSaved: ({ id }) => navigation.dispatch(StackActions.replace('RoleDetail', { id })),
  });
  return (
    <RoleFields
      controller={controller}
      assignablePermissions={assignablePermissions}
      submitLabel={t('admin.roles.add')}
    />
  );
}

function EditRoleForm({ role, roleList }: { role: RoleDetail; roleList: RoleList }) {
  const { t } = useTranslation();
  const editRole = useEditRoleMutation(role.id);
  const controller = useEditForm<NewRole, NewRole, RoleDetail>(role.version, {
    schema: RoleFormSchema,
    defaultValues: { name: role.name, permissions: role.permissions },
    save: (values) =>
      editRole.mutateAsync({ ...pickChangedFields(role, values), version: role.version }),
    inlineRefusalFields: ['name', 'permissions'],
    successMessage: t('common.saved'),
  });
  return (
    <RoleFields
      controller={controller}
      assignablePermissions={roleList.assignablePermissions}
      submitLabel={t('common.save')}
    />
  );
}

function EditRoleLoader({ id, roleList }: { id: string; roleList: RoleList }) {
  return (
    <QueryGate query={useCustomRoleQuery(id)}>
      {(role) => <EditRoleForm role={role} roleList={roleList} />}
    </QueryGate>
  );
}

export function RoleFormScreen({ route }: ScreenProps<'RoleForm'>) {
  const { t } = useTranslation();
  const { id, sourceRoleId } = route.params ?? {};
  return (
    <>
      {id !== undefined && <HeaderActions title={t('admin.roles.edit')} />}
      <QueryGate query={useRoleListQuery()}>
        {(roleList) =>
          id ? (
            <EditRoleLoader id={id} roleList={roleList} />
          ) : (
            <NewRoleForm roleList={roleList} sourceRoleId={sourceRoleId} />
          )
        }
      </QueryGate>
    </>
  );
}
