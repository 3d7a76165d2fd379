import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamDayQuery } from '../../api/attendance';
import {
  TeamDayFilter,
  type GetTeamDayParams,
  type Site,
  type TeamDayCounts,
  type TeamMemberDay,
  type TeamScope,
} from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { FilterPill } from '../../components/FilterPill';
import { HeaderActions } from '../../components/HeaderActions';
import { PillRow } from '../../components/Pill';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { PeriodStepper } from '../../features/calendar/PeriodStepper';
import { SkippedCrewNotices } from '../../features/clock/SkippedCrewNotices';
import { useListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { SiteGate } from '../../features/sites/SiteGate';
import { PersonCard } from '../../features/team/PersonCard';
import { ScopeControl, ShiftFilterPill, SitePill } from '../../features/team/TeamPills';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useUser } from '../../store/session-store';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { DayBadges } from './DayBadges';
import { TimesheetButton } from './TimesheetButton';
import { useFormatTimeRange } from './use-time-range';

const FIGURE_COLORS = [
  ['present', 'success'],
  ['late', 'warning'],
  ['absent', 'danger'],
] as const;

function MemberCard({ day }: { day: TeamMemberDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeRange = useFormatTimeRange();
  const { date, userId, records, rosteredShift } = day;
  const shift = records[0]?.shift ?? rosteredShift;
  const summary = [
    shift !== null && shift !== 'off' && t('common.shift', { shift }),
    ...records.map((record) =>
      formatTimeRange(record.clockIn, record.clockOut, !record.missedClockOut),
    ),
  ]
    .filter(Boolean)
    .join(' · ');
  const reason = records
    .map((record) => record.offsiteReason ?? record.outEvidence?.reason)
    .find(Boolean);
  return (
    <PersonCard
      user={day.user}
      onPress={() => navigation.navigate('AttendanceDay', { date, userId })}
    >
      <DayBadges day={day}>
        {summary !== '' && <Text variant="captionStrong">{summary}</Text>}
      </DayBadges>
      {Boolean(reason) && (
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {`${t('common.reason')}: ${reason}`}
        </Text>
      )}
    </PersonCard>
  );
}

interface CountFilterProps {
  counts: TeamDayCounts | undefined;
  filter: TeamDayFilter | undefined;
  onChange: (filter: TeamDayFilter | undefined) => void;
}

function CountFigures({ counts, filter, onChange }: CountFilterProps) {
  const { t } = useTranslation();
  const figures = FIGURE_COLORS.map(([name, color]) => ({
    label: t(`attendance.team.filters.${name}`),
    value: counts?.[name] ?? '–',
    color: counts?.[name] ? color : undefined,
    isSelected: filter === name,
    onPress: () => onChange(filter === name ? undefined : name),
  }));
  return <FigureStrip figures={figures} />;
}

function CountFilterPill({ counts, filter, onChange }: CountFilterProps) {
  const { t } = useTranslation();
  const options = Object.values(TeamDayFilter)
    .filter((name) => name !== 'all')
    .map((name) => ({
      value: name,
      label: `${t(`attendance.team.filters.${name}`)} · ${counts?.[name] ?? '–'}`,
    }));
  return (
    <FilterPill<TeamDayFilter>
      label={t('common.status')}
      options={options}
      value={filter}
      onChange={onChange}
    />
  );
}

function TeamDay({ initialSite }: { initialSite: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate, getToday } = useFormatters();
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<Pick<GetTeamDayParams, 'filter' | 'search' | 'shift'>>();
  const [site, setSite] = useState(initialSite);
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenScope, setChosenScope] = useState<TeamScope>();
  const siteId = site.id;
  const query = useTeamDayQuery({ ...params, siteId, date: chosenDate, scope: chosenScope });
  const unsentItems = useOperationItems(['recordCrewClockEvent']);
  const firstPage = query.data?.pages[0];
  const date = chosenDate ?? firstPage?.date ?? getToday();
  const scope = chosenScope ?? firstPage?.scope;
  const countFilterProps: CountFilterProps = {
    counts: firstPage?.counts,
    filter: params.filter,
    onChange: (filter) => changeFilters({ filter }),
  };

  return (
    <RecordList
      query={query}
      renderItem={(day) => <MemberCard day={day} />}
      header={
        <>
          <HeaderActions>
            <TimesheetButton params={{ ...params, siteId, scope }} />
          </HeaderActions>
          <SkippedCrewNotices />
          <ScopeControl scope={scope} onChange={setChosenScope} />
          <Card style={styles.summary}>
            <View style={styles.stepper}>
              <PeriodStepper
                title={formatLongDate(date)}
                unit="day"
                isLastPeriod={date >= getToday()}
                onStep={(step) => setChosenDate(addDaysToDate(date, step))}
              />
            </View>
            <CountFigures {...countFilterProps} />
          </Card>
          <SearchField {...searchFieldProps} placeholder={t('attendance.searchPeople')} />
          <PillRow>
            <CountFilterPill {...countFilterProps} />
            <ShiftFilterPill shift={params.shift} onChange={(shift) => changeFilters({ shift })} />
            <SitePill site={site} onChange={setSite} />
          </PillRow>
          <UnsentRows items={unsentItems} />
        </>
      }
      emptyState={{
        icon: 'people',
        title: t('attendance.team.emptyTitle'),
        message: t('attendance.team.emptyMessage'),
      }}
      onClearFilters={onClearFilters}
      footer={
        <Button
          icon="people"
          label={t('attendance.crew.title')}
          onPress={() => navigation.navigate('CrewClock', { siteId, scope: scope ?? 'site' })}
        />
      }
    />
  );
}

export function TeamDayScreen({ route }: ScreenProps<'TeamDay'>) {
  const requestedSite = useUser().sites.find(({ id }) => id === route.params?.siteId);
  return (
    <SiteGate>{(activeSite) => <TeamDay initialSite={requestedSite ?? activeSite} />}</SiteGate>
  );
}

const styles = StyleSheet.create({
  stepper: { marginRight: -spacing.md },
  summary: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
