import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAttendanceDayQuery } from '../../api/attendance';
import type { AttendanceDay } from '../../api/generated/lanyard.schemas';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton, StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { CLOCK_ORDER_KEY } from '../../features/clock/use-clock-state';
import { useShowError } from '../../features/error-messages';
import { FormDateField } from '../../features/forms/DateFields';
import { FormSwitchField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { useRefusedClockEvents } from '../../features/refused-clock-events/use-refused-clock-events';
import { useFormatters } from '../../features/use-formatters';
import { useIsOnline } from '../../store/connection-store';
import { deleteOutboxItem } from '../../store/outbox-store';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import {
  createRegularizationSchema,
  isTooOldToRegularize,
  MAX_REGULARIZATION_AGE_DAYS,
  REGULARIZATION_DRAFT_PREFIX,
  resolvePeriod,
  suggestTimes,
  type CorrectedTimes,
} from './regularization-form';
import { RegularizationRow } from './RegularizationLinks';
import { useFormatTimeRange } from './use-time-range';

interface DayProps {
  date: string;
  /** Undefined when the phone is offline and has not cached the month. */
  day: AttendanceDay | undefined;
}

function RecordedDay({ date, day }: DayProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const times = day?.records.map(({ clockIn, clockOut }) => formatTimeRange(clockIn, clockOut));
  return (
    <Card>
      <Row gap="md">
        <IconTile name="calendar" tone="accent" />
        <Column gap="none" fill>
          <Text variant="cardTitle">{formatLongDate(date)}</Text>
          {times && (
            <Text variant="caption" color="secondary">
              {times.length > 0
                ? t('attendance.regularization.recordedTimes', { times: times.join(', ') })
                : t('attendance.noClockIn')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function PeriodNotice({ date, times }: { date: string; times: CorrectedTimes }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!times.requestedIn || !times.requestedOut || times.requestedIn === times.requestedOut)
    return null;
  const { requestedIn, requestedOut } = resolvePeriod(date, times, formatters);
  const endDate = formatters.getLocalDate(requestedOut);
  const values = {
    duration: formatters.formatDuration(Date.parse(requestedOut) - Date.parse(requestedIn)),
    date: formatters.formatDate(endDate),
  };
  return endDate === date ? (
    <Notice tone="info" icon="time" message={t('attendance.regularization.duration', values)} />
  ) : (
    <Notice
      tone="info"
      icon="moon"
      message={t('attendance.regularization.overnightDuration', values)}
    />
  );
}

function RegularizationForm({ date, day: latestDay }: DayProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const showError = useShowError();
  const { shiftTimes } = useUser().organization;
  // Submitting refreshes the day, which would show the new request as an earlier one.
  const [day] = useState(latestDay);
  const refusedEvents = useRefusedClockEvents().filter((event) => event.workDate === date);

  const controller = useDraftForm({
    draftKey: `${REGULARIZATION_DRAFT_PREFIX}${date}`,
    title: `${t('attendance.regularization.title')} · ${formatters.formatDate(date)}`,
    icon: 'pencil',
    schema: createRegularizationSchema(date, formatters),
    defaultValues: {
      id: randomUUID(),
      reason: '',
      ...suggestTimes(date, day, refusedEvents, formatters),
    },
    buildRequest: ({ id, reason, ...times }) => ({
      operation: 'createRegularization',
      args: [{ id, date, reason, ...resolvePeriod(date, times, formatters) }],
      recordId: id,
      // The server must know the day's clock events before it judges the request.
      orderKey: CLOCK_ORDER_KEY,
      text: reason,
    }),
    successMessage: t('attendance.regularization.sent'),
    inlineRefusalFields: ['requestedIn', 'requestedOut'],
    onSubmitted() {
      // The request replaces the refused events, which would otherwise stay marked as not sent.
      for (const { itemId } of refusedEvents) deleteOutboxItem(itemId).catch(showError);
      navigation.goBack();
    },
  });
  const { control } = controller.form;
  const [requestedIn, requestedOut, startsNextDay] = useWatch({
    control,
    name: ['requestedIn', 'requestedOut', 'startsNextDay'],
  });
  const dayShift = day?.records[0]?.shift ?? day?.rosteredShift;
  const possibleShifts =
    dayShift && dayShift !== 'off' ? [shiftTimes[dayShift]] : Object.values(shiftTimes);
  const canBeAfterMidnight = possibleShifts.some(
    ({ start, end }) => end <= start && requestedIn !== '' && requestedIn < end,
  );

  return (
    <FormScreen
      controller={controller}
      submitLabel={t('attendance.regularization.submit')}
      submitIcon="send"
    >
      <RecordedDay date={date} day={day} />
      {day?.regularization?.status === 'pending' && (
        <RowGroup>
          <RegularizationRow
            title={t('attendance.errors.REGULARIZATION_ALREADY_PENDING')}
            request={day.regularization}
          />
        </RowGroup>
      )}
      {day?.leave?.halfDay === false && (
        <Notice tone="warning" message={t('attendance.regularization.leaveWarning')} />
      )}
      <FormDateField
        control={control}
        name="requestedIn"
        mode="time"
        label={t('attendance.regularization.startedAt')}
      />
      {(canBeAfterMidnight || startsNextDay) && (
        <RowGroup>
          <FormSwitchField
            control={control}
            name="startsNextDay"
            icon="moon"
            label={t('attendance.regularization.startsNextDay')}
            hint={formatters.formatLongDate(addDaysToDate(date, 1))}
          />
        </RowGroup>
      )}
      <FormDateField
        control={control}
        name="requestedOut"
        mode="time"
        label={t('attendance.regularization.finishedAt')}
      />
      <PeriodNotice date={date} times={{ requestedIn, requestedOut, startsNextDay }} />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('attendance.regularization.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

export function RegularizationFormScreen({ route }: ScreenProps<'RegularizationForm'>) {
  const { t } = useTranslation();
  const { date } = route.params;
  const { getToday } = useFormatters();
  const query = useAttendanceDayQuery(date);
  // Only the state at opening counts: a returning connection must not unmount the form.
  const [wasOnline] = useState(useIsOnline());

  if (isTooOldToRegularize(date, getToday())) {
    return (
      <Screen>
        <StateMessage
          icon="calendar"
          title={t('attendance.regularization.tooOld')}
          message={t('attendance.errors.REGULARIZATION_TOO_OLD', {
            maxAgeDays: MAX_REGULARIZATION_AGE_DAYS,
          })}
        />
      </Screen>
    );
  }
  if (wasOnline && !query.isFetchedAfterMount) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return <RegularizationForm key={date} date={date} day={query.data} />;
}
