import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Language, NotificationKind } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CheckRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useReportError, useShowError } from '../../features/error-messages';
import { useLanguageChoice } from '../../features/language';
import { NOTIFICATION_KIND_STYLES } from '../../features/notifications/NotificationRow';
import { useSignOut } from '../../features/use-sign-out';
import { useServices } from '../../services/services';
import { settingsStore, type ThemePreference } from '../../store/settings-store';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

/** Checks again when the user returns from the phone's Settings. */
function useAreAlertsBlocked(): boolean {
  const { localNotifications } = useServices();
  const reportError = useReportError();
  const [isPermitted, setIsPermitted] = useState(true);
  useEffect(() => {
    const checkPermission = () =>
      void localNotifications.isPermitted().then(setIsPermitted, reportError);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [localNotifications, reportError]);
  return !isPermitted;
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const showError = useShowError();
  const signOut = useSignOut();
  const areAlertsBlocked = useAreAlertsBlocked();
  const { selectedLanguage, chooseLanguage } = useLanguageChoice();
  const { themePreference, mutedNotificationKinds } = settingsStore.useStore();

  const saveSettings: typeof settingsStore.update = (getChanges) =>
    settingsStore.update(getChanges).catch(showError);

  function toggleAlerts(kind: NotificationKind, isOn: boolean) {
    const otherMutedKinds = mutedNotificationKinds.filter((mutedKind) => mutedKind !== kind);
    return saveSettings(() => ({
      mutedNotificationKinds: isOn ? otherMutedKinds : [...otherMutedKinds, kind],
    }));
  }

  return (
    <Screen>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={themePreference}
          onChange={(value) => saveSettings(() => ({ themePreference: value }))}
        />
      </Section>
      <Section title={t('settings.language')}>
        <RowGroup>
          <CheckRow
            role="radio"
            title={t('settings.phoneLanguage')}
            isChecked={selectedLanguage === 'device'}
            onPress={() => chooseLanguage('device')}
          />
          {Object.values(Language).map((value) => (
            <CheckRow
              key={value}
              role="radio"
              title={t(`settings.languages.${value}`)}
              subtitle={value === 'es' ? t('settings.machineTranslated') : undefined}
              isChecked={selectedLanguage === value}
              onPress={() => chooseLanguage(value)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('settings.alerts')}>
        {areAlertsBlocked && (
          <Notice
            tone="warning"
            icon="notifications-off"
            message={t('settings.alertsBlocked')}
            onPress={() => Linking.openSettings().catch(showError)}
          />
        )}
        <RowGroup>
          {Object.values(NotificationKind).map((kind) => (
            <SwitchRow
              key={kind}
              {...NOTIFICATION_KIND_STYLES[kind]}
              title={t(`notifications.kinds.${kind}`)}
              value={!mutedNotificationKinds.includes(kind)}
              onChange={(isOn) => toggleAlerts(kind, isOn)}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="secondary">
          {t('settings.alertsHint')}
        </Text>
      </Section>
      <Button variant="danger" icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
      <Text variant="caption" color="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
