import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UserNotification } from '../../api/generated/lanyard.schemas';
import { refreshStaleHome, useHomeQuery } from '../../api/home';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { hasAccess } from '../../features/access';
import { SkippedCrewNotices } from '../../features/clock/SkippedCrewNotices';
import { NotificationRow } from '../../features/notifications/NotificationRow';
import { isPinnedOnHome, UrgentAlertCard } from '../../features/notifications/UrgentAlertCard';
import { SyncBanner } from '../../features/outbox/SyncBanner';
import { CachedDataNotice, QueryPlaceholder } from '../../features/queries/QueryStatus';
import { SetupCard } from '../../features/setup/SetupCard';
import { appModules } from '../../modules';
import { useUser } from '../../store/session-store';
import { useTheme } from '../../theme/theme-context';
import { AttendanceCard } from './AttendanceCard';
import { AttentionSection } from './AttentionSection';
import { BellButton } from './BellButton';
import { HomeFigures } from './HomeFigures';
import { HomeHero } from './HomeHero';
import { MusterAlert } from './MusterAlert';

function LatestAlerts({ notifications }: { notifications: UserNotification[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (notifications.length === 0) return null;
  return (
    <Section
      title={t('home.latestAlerts')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Notifications') }}
    >
      <RowGroup>
        {notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function HomeScreen() {
  const user = useUser();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const query = useHomeQuery();
  const home = query.data;
  const notifications = home?.notifications.items ?? [];
  // Clocking must stay reachable when Home has never loaded, so a failed load shows the card too.
  const showsAttendance =
    hasAccess(user, appModules.attendance) &&
    user.sites.length > 0 &&
    (home !== undefined || query.isFetched);
  useFocusEffect(useCallback(() => void refreshStaleHome(), []));

  const hero = (
    <HomeHero>
      <BellButton unreadCount={home?.notifications.unreadCount ?? 0} />
    </HomeHero>
  );
  return (
    <>
      {/* Stays in place, so that the cards never scroll under the status bar's light text. */}
      <View style={{ height: insets.top, backgroundColor: colors.heroStart }} />
      <Screen hero={hero} onRefresh={query.refetch}>
        {home?.muster?.running.map((muster) => (
          <MusterAlert key={muster.id} muster={muster} />
        ))}
        {notifications.filter(isPinnedOnHome).map((notification) => (
          <UrgentAlertCard key={notification.id} notification={notification} />
        ))}
        {home && <HomeFigures home={home} />}
        <SyncBanner />
        <SkippedCrewNotices />
        {showsAttendance && <AttendanceCard isLoaded={home !== undefined} />}
        <CachedDataNotice query={query} />
        {home?.setup && home.setup.remainingStepCount > 0 && <SetupCard setup={home.setup} />}
        {home ? <AttentionSection home={home} /> : <QueryPlaceholder query={query} />}
        <LatestAlerts
          notifications={notifications.filter((notification) => !isPinnedOnHome(notification))}
        />
      </Screen>
    </>
  );
}
