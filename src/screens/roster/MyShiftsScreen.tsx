import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Shift, type OwnShift } from '../../api/generated/lanyard.schemas';
import { useOwnRosterQuery } from '../../api/roster';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { DAYS_IN_WEEK, getMonth } from '../../features/calendar/calendar-dates';
import { MonthCard } from '../../features/calendar/MonthCard';
import { MonthGrid, type DayMark } from '../../features/calendar/MonthGrid';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { QueryPlaceholder } from '../../features/queries/QueryStatus';
import { SHIFT_TONES, ShiftTile, useGetShiftName } from '../../features/team/ShiftTile';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { addDaysToDate } from '../../utils/dates';

function isOnFullDayLeave({ leave }: OwnShift): boolean {
  return leave?.halfDay === false;
}

function NextShiftCard({ shifts }: { shifts: OwnShift[] }) {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate, formatTime } = useFormatters();
  const now = useCurrentTime();
  const nextShift = shifts.find(
    (shift) => shift.endsAt !== null && Date.parse(shift.endsAt) > now && !isOnFullDayLeave(shift),
  );
  if (!nextShift?.startsAt || !nextShift.endsAt)
    return (
      <StateMessage
        icon="today"
        title={t('roster.noShiftsTitle')}
        message={t('roster.noShiftsMessage')}
      />
    );
  const { shift, site, date, startsAt, endsAt } = nextShift;
  const msUntilStart = Date.parse(startsAt) - now;
  return (
    <Card>
      <Row gap="xs" wrap>
        {msUntilStart > 0 ? (
          <Badge tone="info" icon="time" label={t('roster.nextShift')} />
        ) : (
          <Badge
            tone="success"
            icon="ellipse"
            label={t('roster.endsIn', { duration: formatDuration(Date.parse(endsAt) - now) })}
          />
        )}
        <Badge tone="neutral" label={t('common.shift', { shift })} />
      </Row>
      <Column gap="none">
        <Text variant="display">{`${formatTime(startsAt)}–${formatTime(endsAt)}`}</Text>
        <Text color="secondary">{`${formatLongDate(date)} · ${site.name}`}</Text>
      </Column>
    </Card>
  );
}

function ShiftLegend() {
  const { t } = useTranslation();
  const { shiftTimes } = useUser().organization;
  return (
    <Row gap="xs" wrap>
      {Object.values(Shift).map((shift) => (
        <Badge
          key={shift}
          tone={SHIFT_TONES[shift]}
          label={`${shift} · ${shiftTimes[shift].start}–${shiftTimes[shift].end}`}
        />
      ))}
      <Badge tone="neutral" icon="bed-outline" label={t('roster.dayOff')} />
      <Badge tone="warning" icon="sunny" label={t('roster.onLeave')} />
    </Row>
  );
}

function ShiftCalendar({ currentMonth }: { currentMonth: string }) {
  const { t } = useTranslation();
  const getShiftName = useGetShiftName();
  const [month, setMonth] = useState(currentMonth);
  const query = useOwnRosterQuery(month);

  function getDayMark(date: string): DayMark | undefined {
    const ownShift = query.data?.shifts.find((candidate) => candidate.date === date);
    if (!ownShift) return undefined;
    if (isOnFullDayLeave(ownShift))
      return { label: t('roster.onLeave'), tone: 'warning', icon: 'sunny' };
    const { shift } = ownShift;
    const mark = { label: getShiftName(shift), tone: SHIFT_TONES[shift] };
    return shift === 'off' ? { ...mark, icon: 'bed-outline' } : { ...mark, letter: shift };
  }

  return (
    <>
      <MonthCard month={month} onChangeMonth={setMonth} footer={<ShiftLegend />}>
        <MonthGrid month={month} getDayMark={getDayMark} />
      </MonthCard>
      {(!query.data || query.isPlaceholderData) && <QueryPlaceholder query={query} />}
    </>
  );
}

function ShiftRow({ ownShift }: { ownShift: OwnShift }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const { date, shift, site, startsAt, endsAt, leave } = ownShift;
  const hasSeveralSites = useUser().sites.length > 1;
  const title = formatLongDate(date);
  if (leave && !leave.halfDay)
    return <ListRow icon="sunny" tone="warning" title={title} subtitle={leave.typeName} />;
  const details =
    startsAt && endsAt
      ? [
          t('common.shift', { shift }),
          `${formatTime(startsAt)}–${formatTime(endsAt)}`,
          hasSeveralSites && site.name,
          leave && t('roster.halfDayLeave'),
        ]
      : [t('roster.dayOff')];
  return (
    <ListRow
      leading={<ShiftTile shift={shift} />}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}

export function MyShiftsScreen() {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const query = useOwnRosterQuery(getMonth(today));

  function renderShifts(shifts: OwnShift[]) {
    const endDate = addDaysToDate(today, DAYS_IN_WEEK);
    const weekShifts = shifts.filter(({ date }) => date >= today && date < endDate);
    return (
      <>
        <NextShiftCard shifts={shifts} />
        <ShiftCalendar currentMonth={getMonth(today)} />
        {weekShifts.length > 0 && (
          <Section title={t('roster.nextSevenDays')}>
            <RowGroup>
              {weekShifts.map((ownShift) => (
                <ShiftRow key={ownShift.date} ownShift={ownShift} />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }

  return <QueryScreen query={query}>{({ shifts }) => renderShifts(shifts)}</QueryScreen>;
}
