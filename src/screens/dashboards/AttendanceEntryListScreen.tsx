import { useTranslation } from 'react-i18next';
import { useAttendanceEntryListQuery } from '../../api/dashboards';
import {
  DashboardAttendanceState,
  type DashboardAttendanceEntry,
} from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOptionPicker } from '../../components/OptionPicker';
import { Pill, PillRow } from '../../components/Pill';
import { createEnumOptions } from '../../features/options';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';

function AttendanceEntryRow({ entry }: { entry: DashboardAttendanceEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openRecord = useOpenRecord();
  const { user, site, clockIn, clockOut } = entry;
  const times =
    clockIn &&
    (clockOut
      ? `${formatTime(clockIn)}–${formatTime(clockOut)}`
      : t('dashboards.attendance.since', { time: formatTime(clockIn) }));
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={[times, site.name].filter(Boolean).join(' · ')}
        onPress={() => openRecord('user', user.id)}
      />
    </RowGroup>
  );
}

export function AttendanceEntryListScreen({
  route,
  navigation,
}: ScreenProps<'AttendanceEntryList'>) {
  const { t } = useTranslation();
  const { pickOption } = useOptionPicker();
  const { filters } = route.params;
  const query = useAttendanceEntryListQuery(filters);

  async function pickState() {
    const options = createEnumOptions(DashboardAttendanceState, (value) =>
      t(`dashboards.attendance.states.${value}`),
    );
    const state = await pickOption(t('common.status'), options, filters.state);
    if (state) navigation.setParams({ filters: { ...filters, state } });
  }

  return (
    <RecordList
      query={query}
      header={
        <PillRow>
          <Pill
            role="button"
            label={t(`dashboards.attendance.states.${filters.state}`)}
            isSelected
            onPress={pickState}
          />
          <SiteFilterPill
            siteId={filters.siteId}
            onChange={(siteId) => navigation.setParams({ filters: { ...filters, siteId } })}
          />
        </PillRow>
      }
      renderItem={(entry) => <AttendanceEntryRow entry={entry} />}
      emptyState={{
        icon: 'people',
        title: t('dashboards.attendance.emptyTitle'),
        message: t('dashboards.attendance.emptyMessage'),
      }}
    />
  );
}
