import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangePasswordMutation } from '../../api/auth';
import { Language } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { resolveLanguage, useLanguageChoice } from '../../features/language';
import { createEnumOptions } from '../../features/options';
import { useSignOut } from '../../features/use-sign-out';
import { useOneTimePasswordStore, useUser } from '../../store/session-store';
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/limits';

const PasswordFormSchema = z
  .object({
    currentPassword: z.string().min(1),
    newPassword: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: () => i18next.t('auth.passwordsDiffer'),
  });

/** A new account has the language that its administrator set, which its user may not read. */
function LanguageSwitch() {
  const { t } = useTranslation();
  const { selectedLanguage, chooseLanguage } = useLanguageChoice();
  return (
    <SegmentedControl
      options={createEnumOptions(Language, (language) => t(`settings.languages.${language}`))}
      value={resolveLanguage(selectedLanguage, undefined)}
      onChange={chooseLanguage}
    />
  );
}

/** Opens from Profile, and stands alone while the user still has a one-time password. */
export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, mustChangePassword } = useUser();
  const oneTimePassword = useOneTimePasswordStore((state) => state.password);
  const signOut = useSignOut();
  const changePassword = useChangePasswordMutation();
  const controller = useOnlineForm({
    schema: PasswordFormSchema,
    defaultValues: { currentPassword: oneTimePassword, newPassword: '', repeatedPassword: '' },
    save: ({ currentPassword, newPassword }) =>
      changePassword.mutateAsync({ currentPassword, newPassword }),
    inlineRefusalFields: ['currentPassword', 'newPassword'],
    successMessage: t('auth.passwordChanged'),
    onSaved: () => !mustChangePassword && navigation.goBack(),
  });
  const { control } = controller.form;

  return (
    <FormScreen controller={controller} submitLabel={t('auth.savePassword')}>
      {mustChangePassword && <LanguageSwitch />}
      <Notice
        tone="info"
        icon="lock-closed"
        message={
          mustChangePassword
            ? t('auth.choosePasswordIntro', { name: displayName })
            : t('auth.changePasswordIntro')
        }
      />
      <FormTextField
        control={control}
        name="currentPassword"
        label={t(mustChangePassword ? 'auth.oneTimePassword' : 'auth.currentPassword')}
        isPassword
        autoComplete="current-password"
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint', { minimum: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label={t('auth.repeatPassword')}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={controller.submit}
      />
      {mustChangePassword && <Button variant="link" label={t('auth.signOut')} onPress={signOut} />}
    </FormScreen>
  );
}
