import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../api/query-client';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { hasAccess, useHasPermission } from '../../features/access';
import { MissedClockOutNotice } from '../../features/clock/MissedClockOutNotice';
import { SkippedCrewNotices } from '../../features/clock/SkippedCrewNotices';
import { useClockState } from '../../features/clock/use-clock-state';
import { SyncBanner } from '../../features/outbox/SyncBanner';
import { SiteGate } from '../../features/sites/SiteGate';
import { appModules } from '../../modules';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { ClockCard } from './ClockCard';
import { MonthHistory } from './MonthHistory';

export function AttendanceScreen({ navigation }: ScreenProps<'Attendance'>) {
  const { t } = useTranslation();
  const user = useUser();
  const state = useClockState();
  const canRegularize = useHasPermission('regularizations.request');
  const canSupervise = useHasPermission('attendance.supervise');
  return (
    <SiteGate>
      {(site) => (
        <Screen onRefresh={refreshQueries}>
          {state.missedClockOutDate && <MissedClockOutNotice date={state.missedClockOutDate} />}
          <SkippedCrewNotices />
          <ClockCard activeSite={site} state={state} />
          <SyncBanner />
          {canSupervise && (
            <RowGroup>
              <ListRow
                icon="people"
                tone="info"
                title={t('attendance.team.title')}
                subtitle={t('attendance.team.summary')}
                onPress={() => navigation.navigate('TeamDay')}
              />
            </RowGroup>
          )}
          <MonthHistory />
          <RowGroup>
            {canRegularize && (
              <ListRow
                icon="pencil"
                title={t('attendance.regularization.listTitle')}
                onPress={() => navigation.navigate('RegularizationList')}
              />
            )}
            {hasAccess(user, appModules.myShifts) && (
              <ListRow
                icon={appModules.myShifts.icon}
                tone="info"
                title={t('modules.myShifts')}
                onPress={() => navigation.navigate('MyShifts')}
              />
            )}
          </RowGroup>
        </Screen>
      )}
    </SiteGate>
  );
}
