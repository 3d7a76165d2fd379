import { useTranslation } from 'react-i18next';
import { useEndSessionMutation, useSessionListQuery } from '../../api/auth';
import type { DeviceSession } from '../../api/generated/lanyard.schemas';
import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { RecordList } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import { useSignOut } from '../../features/use-sign-out';
import { useServices } from '../../services/services';
import { spacing } from '../../theme/theme';

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { formatDateTime } = useFormatters();
  const showError = useShowError();
  const signOut = useSignOut();
  const endSession = useEndSessionMutation();
  const device = session.deviceName ?? t('auth.unknownDevice');
  const signOutLabel = t('auth.signOutDevice', { device });

  async function signOutOtherDevice() {
    const isConfirmed = await dialogs.confirm({
      title: signOutLabel,
      message: t('auth.signOutDeviceMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    endSession.mutate(session.id, {
      onSuccess: () => showToast(t('auth.deviceSignedOut')),
      onError: showError,
    });
  }

  const usage = session.isCurrent
    ? t('auth.thisDevice')
    : t('auth.lastUsed', { time: formatDateTime(session.lastUsedAt) });
  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait"
        tone={session.isCurrent ? 'success' : 'neutral'}
        title={device}
        subtitle={`${usage}\n${t('auth.signedIn', { time: formatDateTime(session.createdAt) })}`}
        trailing={
          <IconButton
            icon="log-out-outline"
            color="danger"
            label={signOutLabel}
            isLoading={endSession.isPending}
            onPress={session.isCurrent ? signOut : signOutOtherDevice}
            style={{ marginHorizontal: -spacing.md }}
          />
        }
      />
    </RowGroup>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <RecordList
      query={useSessionListQuery()}
      header={<Text color="secondary">{t('auth.devicesHint')}</Text>}
      renderItem={(session) => <DeviceRow session={session} />}
      emptyState={{
        icon: 'phone-portrait',
        title: t('auth.devices'),
        message: t('errors.SESSION_REQUIRED'),
      }}
    />
  );
}
