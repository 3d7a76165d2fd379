import { StackActions, useNavigation } from '@react-navigation/native';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Role, UserDetail } from '../../../api/generated/lanyard.schemas';
import { useRoleListQuery } from '../../../api/roles';
import { useCreateUserMutation, useEditUserMutation, useUserQuery } from '../../../api/users';
import { HeaderActions } from '../../../components/HeaderActions';
import { pickChangedFields } from '../../../features/forms/changed-fields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useEditForm } from '../../../features/forms/use-edit-form';
import { useOnlineForm } from '../../../features/forms/use-online-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useActiveSite, useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { usePasswordSheet } from './use-password-sheet';
import { getUserFormValues, UserFormSchema, type UserFormValues } from './user-form';
import { UserFormFields } from './UserFormFields';

const INLINE_REFUSAL_FIELDS: Path<UserFormValues>[] = [
  'username',
  'roles',
  'siteIds',
  'supervisorId',
];

function NewUserForm({ roles }: { roles: Role[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useUser();
  const site = useActiveSite();
  const showPassword = usePasswordSheet();
  const createUser = useCreateUserMutation();
  const controller = useOnlineForm({
    schema: UserFormSchema,
    defaultValues: getUserFormValues({ language, siteIds: site ? [site.id] : [] }),
    save: (values) => createUser.mutateAsync(values),
    inlineRefusalFields: INLINE_REFUSAL_FIELDS,
    successMessage: t('admin.users.added'),
    async onSaved(user) {
      await showPassword(user);
      navigation.dispatch(StackActions.replace('UserDetail', { id: user.id }));
    },
  });
  return (
    <FormScreen controller={controller} submitLabel={t('admin.users.add')} submitIcon="person-add">
      <UserFormFields form={controller.form} roles={roles} />
    </FormScreen>
  );
}

function EditUserForm({ user, roles }: { user: UserDetail; roles: Role[] }) {
  const { t } = useTranslation();
  const editUser = useEditUserMutation(user.id);
  const controller = useEditForm(user.version, {
    schema: UserFormSchema,
    defaultValues: getUserFormValues(user),
    save: (values) =>
      editUser.mutateAsync({ ...pickChangedFields(user, values), version: user.version }),
    inlineRefusalFields: INLINE_REFUSAL_FIELDS,
    successMessage: t('common.saved'),
  });
  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      <UserFormFields form={controller.form} roles={roles} user={user} />
    </FormScreen>
  );
}

function EditUserLoader({ id, roles }: { id: string; roles: Role[] }) {
  return (
    <QueryGate query={useUserQuery(id)}>
      {(user) => <EditUserForm user={user} roles={roles} />}
    </QueryGate>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <>
      {id !== undefined && <HeaderActions title={t('admin.users.edit')} />}
      <QueryGate query={useRoleListQuery()}>
        {({ items }) =>
          id ? <EditUserLoader id={id} roles={items} /> : <NewUserForm roles={items} />
        }
      </QueryGate>
    </>
  );
}
