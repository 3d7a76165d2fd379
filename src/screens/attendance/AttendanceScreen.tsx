import { refreshQueries } from '../../api/query-client';
import { Screen } from '../../components/Screen';
import { MissedClockOutNotice } from '../../features/clock/MissedClockOutNotice';
import { useClockState } from '../../features/clock/use-clock-state';
import { SyncBanner } from '../../features/outbox/SyncBanner';
import { SiteGate } from '../../features/sites/SiteGate';
import { ClockCard } from './ClockCard';

export function AttendanceScreen() {
  const state = useClockState();
  return (
    <SiteGate>
      {(site) => (
        <Screen onRefresh={refreshQueries}>
          {state.missedClockOutDate && <MissedClockOutNotice date={state.missedClockOutDate} />}
          <ClockCard activeSite={site} state={state} />
          <SyncBanner />
        </Screen>
      )}
    </SiteGate>
  );
}
