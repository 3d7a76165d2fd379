import { useNavigation } from '@react-navigation/native';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Language, type Role, type UserDetail } from '../../../api/generated/lanyard.schemas';
import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/OptionPicker';
import { SectionHeader } from '../../../components/Section';
import {
  FormChipField,
  FormMultiSelectField,
  FormSelectField,
  FormTextField,
} from '../../../features/forms/FormFields';
import { createEnumOptions, createRecordOptions } from '../../../features/options';
import { useUserOptions } from '../../../features/users/use-user-options';
import { useUser } from '../../../store/session-store';
import { getRoleOptions } from '../roles/role-options';
import { useUserTypeOptions } from '../user-type-options';
import {
  MAX_PHONE_LENGTH,
  suggestUsername,
  type UserFormOutput,
  type UserFormValues,
} from './user-form';

interface UserFormFieldsProps {
  form: UseFormReturn<UserFormValues, unknown, UserFormOutput>;
  roles: Role[];
  /** Undefined for a new user. */
  user?: UserDetail;
}

/** `options`, followed by each of `storedOptions` that they lack, such as a disabled site. */
function mergeOptions(options: Option<string>[], storedOptions: Option<string>[]) {
  const isListed = ({ value }: Option<string>) => options.some((option) => option.value === value);
  return [...options, ...storedOptions.filter((option) => !isListed(option))];
}

export function UserFormFields({ form, roles, user }: UserFormFieldsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useUser();
  const typeOptions = useUserTypeOptions();
  const userOptions = useUserOptions();
  const { control } = form;
  const [type, roleIds] = useWatch({ control, name: ['type', 'roles'] });

  const siteOptions = mergeOptions(
    createRecordOptions(currentUser.sites),
    createRecordOptions(user?.sites ?? []),
  );
  const supervisorOptions = mergeOptions(
    [
      { value: '', label: t('admin.users.noSupervisor'), icon: 'people' },
      ...userOptions.filter((option) => option.value !== user?.id),
    ],
    user?.supervisor
      ? [{ value: user.supervisor.id, label: user.supervisor.displayName, hasAvatar: true }]
      : [],
  );

  function fillUsername() {
    if (form.getValues('username') !== '') return;
    form.setValue('username', suggestUsername(form.getValues('displayName')), {
      shouldDirty: true,
      shouldValidate: form.getFieldState('username').invalid,
    });
  }

  return (
    <>
      {siteOptions.length === 0 && (
        <Notice
          tone="warning"
          message={t('admin.sites.addFirst')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('admin.userFields.displayName')}
        autoCapitalize="words"
        autoComplete="off"
        onEndEditing={fillUsername}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('admin.userFields.username')}
        hint={t('admin.users.usernameHint')}
        icon="at"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SectionHeader title={t('admin.users.access')} />
      <FormMultiSelectField
        control={control}
        name="roles"
        label={t('admin.userFields.roles')}
        icon="shield-checkmark-outline"
        options={getRoleOptions(roles)}
      />
      {user?.id === currentUser.id && !roleIds.includes('admin') && (
        <Notice tone="warning" message={t('admin.users.losesAdministration')} />
      )}
      <FormMultiSelectField
        control={control}
        name="siteIds"
        label={t('admin.userFields.sites')}
        icon="location-outline"
        options={siteOptions}
      />
      <FormSelectField
        control={control}
        name="supervisorId"
        label={t('admin.userFields.supervisor')}
        hint={t('admin.users.supervisorHint')}
        icon="person-outline"
        options={supervisorOptions}
      />
      <SectionHeader title={t('admin.users.work')} />
      <FormChipField
        control={control}
        name="type"
        label={t('admin.users.employment')}
        options={typeOptions}
      />
      {type === 'contractor' && (
        <FormTextField
          control={control}
          name="contractorCompany"
          label={t('admin.userFields.contractorCompany')}
          autoCapitalize="words"
        />
      )}
      <FormTextField
        control={control}
        name="trade"
        label={t('admin.userFields.trade')}
        placeholder={t('admin.optional')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('admin.userFields.phone')}
        placeholder={t('admin.optional')}
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="off"
        maxLength={MAX_PHONE_LENGTH}
      />
      {/* From the first sign-in on, the user chooses the language. */}
      {!user?.firstSignedInAt && (
        <FormChipField
          control={control}
          name="language"
          label={t('admin.userFields.language')}
          hint={t('admin.users.languageHint')}
          options={createEnumOptions(Language, (value) => t(`admin.languages.${value}`))}
        />
      )}
    </>
  );
}
