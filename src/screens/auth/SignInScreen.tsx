import { zodResolver } from '@hookform/resolvers/zod';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { UnreachableError } from '../../api/errors';
import { startSession } from '../../api/session';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LogoMark } from '../../components/LogoMark';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getErrorMessage, useReportError } from '../../features/error-messages';
import { NameSchema } from '../../features/forms/field-schemas';
import { FormTextField } from '../../features/forms/FormFields';
import { useServices } from '../../services/services';
import { darkTheme, spacing } from '../../theme/theme';
import { ThemeContext } from '../../theme/theme-context';
import { Skyline } from './Skyline';

const CredentialsSchema = z.object({ username: NameSchema, password: z.string().min(1) });

/** Keeps the error and the button above the keyboard while the password is typed. */
const KEYBOARD_OFFSET = 130;

const { colors } = darkTheme;

export function SignInScreen({ expiredUsername }: { expiredUsername: string | null }) {
  const { t } = useTranslation();
  const services = useServices();
  const reportError = useReportError();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(CredentialsSchema),
    defaultValues: { username: expiredUsername ?? '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    try {
      await startSession(services, credentials);
    } catch (error) {
      reportError(error);
      setError('password', {
        message: error instanceof UnreachableError ? t('common.noAnswer') : getErrorMessage(error),
      });
    }
  });

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.content}
      >
        <LinearGradient
          colors={[colors.heroEnd, colors.dusk]}
          style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Column align="center" justify="center" gap="xs" style={styles.brand}>
            <LogoMark size={72} />
            <Text role="heading" variant="display" color="onHero">
              {t('common.appName')}
            </Text>
            <Text color="onHeroSecondary" align="center">
              {t('auth.tagline')}
            </Text>
          </Column>
          <Skyline height={width / 3} />
        </LinearGradient>
        <Column gap="lg" style={[styles.form, { paddingBottom: insets.bottom + spacing.xxl }]}>
          {expiredUsername !== null && <Notice tone="info" message={t('auth.sessionExpired')} />}
          <FormTextField
            control={control}
            name="username"
            label={t('auth.username')}
            icon="person-outline"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            control={control}
            name="password"
            label={t('auth.password')}
            icon="lock-closed-outline"
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submit()}
          />
          <Button
            label={t('auth.signIn')}
            isLoading={formState.isSubmitting}
            onPress={() => submit()}
          />
          <Text variant="caption" color="secondary" align="center">
            {t('auth.noAccount')}
          </Text>
        </Column>
      </KeyboardAwareScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.silhouette },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  brand: { flexGrow: 1, padding: spacing.xl },
  form: { padding: spacing.xl },
});
