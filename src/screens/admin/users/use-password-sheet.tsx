import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type { UserWithPassword } from '../../../api/generated/lanyard.schemas';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useSheet } from '../../../components/Sheet';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { useShowError } from '../../../features/error-messages';
import { useFormatters } from '../../../features/use-formatters';

function PasswordPanel({ user, onDone }: { user: UserWithPassword; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatFullDateTime } = useFormatters();
  const showError = useShowError();
  const { displayName, username, oneTimePassword, oneTimePasswordExpiresAt: expiresAt } = user;
  const expiry =
    expiresAt && t('admin.users.passwordValidUntil', { time: formatFullDateTime(expiresAt) });

  function sharePassword() {
    const instructions = t('admin.users.passwordMessage', {
      lng: user.language,
      name: displayName,
      username,
      password: oneTimePassword,
    });
    Share.share({ message: instructions }).catch(showError);
  }

  return (
    <>
      <SummaryCard
        leading={<Avatar name={displayName} size={SUMMARY_ICON_SIZE} />}
        title={displayName}
        subtitle={`${t('auth.username')}: ${username}`}
      >
        <Divider />
        <Text
          testID="one-time-password"
          variant="screenTitle"
          color="accent"
          align="center"
          selectable
        >
          {oneTimePassword}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {expiry}
        </Text>
      </SummaryCard>
      <Notice tone="warning" icon="eye-off" message={t('admin.users.passwordShownOnce')} />
      <Button icon="share-outline" label={t('admin.users.sharePassword')} onPress={sharePassword} />
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
    </>
  );
}

/** Returns a function that shows a one-time password, which no route, store or cache ever holds. */
export function usePasswordSheet() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return (user: UserWithPassword) =>
    openSheet({ title: t('auth.oneTimePassword') }, (close) => (
      <PasswordPanel user={user} onDone={() => close()} />
    ));
}
