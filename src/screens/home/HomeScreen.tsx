import { useHomeQuery } from '../../api/home';
import { Screen } from '../../components/Screen';
import { hasAccess } from '../../features/access';
import { SyncBanner } from '../../features/outbox/SyncBanner';
import { CachedDataNotice, QueryPlaceholder } from '../../features/queries/QueryStatus';
import { appModules } from '../../modules';
import { useUser } from '../../store/session-store';
import { AttendanceCard } from './AttendanceCard';
import { HomeHero } from './HomeHero';

export function HomeScreen() {
  const user = useUser();
  const query = useHomeQuery();
  // Clocking must stay reachable when Home has never loaded, so a failed load shows the card too.
  const showsAttendance =
    hasAccess(user, appModules.attendance) && user.sites.length > 0 && !query.isPending;
  return (
    <Screen hero={<HomeHero />} onRefresh={query.refetch}>
      {showsAttendance && <AttendanceCard />}
      <SyncBanner />
      <CachedDataNotice query={query} />
      {!query.data && <QueryPlaceholder query={query} />}
    </Screen>
  );
}
