import { refreshQueries } from '../../api/query-client';
import { HeaderActions } from '../../components/HeaderActions';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/routes';
import { MonthHistory } from './MonthHistory';

export function AttendanceHistoryScreen({ route }: ScreenProps<'AttendanceHistory'>) {
  const { user, month } = route.params;
  return (
    <Screen onRefresh={refreshQueries}>
      <HeaderActions title={user.displayName} />
      <MonthHistory userId={user.id} initialMonth={month} />
    </Screen>
  );
}
