import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COLLEAGUE, createProfile } from '../../../dev/in-memory-server/account';
import {
  createAttendanceDay,
  createAttendanceHandlers,
  createMissedRecord,
} from '../../../dev/in-memory-server/attendance';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';
import { saveOutboxItem } from '../../store/outbox-store';
import { settingsStore } from '../../store/settings-store';

const MISSED_DAY = createAttendanceDay('2027-02-26', {
  status: 'present',
  hasMissedClockOut: true,
  records: [createMissedRecord('2027-02-26', '2027-02-26T06:02:00+05:30')],
});

function renderAttendance({ handlers, ...options } = {}) {
  return renderApp({
    path: 'attendance',
    handlers: { ...createAttendanceHandlers(createProfile(), [MISSED_DAY]), ...handlers },
    ...options,
  });
}

async function showMissedDay(options) {
  const session = await renderAttendance(options);
  await pressButton('Previous month');
  await screen.findByText('No clock-out');
  return session;
}

async function setTime(label, time) {
  await pressButton(new RegExp(`^${label}`));
  await fireEvent.changeText(screen.getByLabelText(`${label} picker`), time);
}

async function sendRequest() {
  await typeText('Reason', 'Battery died');
  await pressButton('Send request');
}

describe('regularizing a day', () => {
  it('prefills the recorded clock-in and the end of the shift', async () => {
    await showMissedDay();

    await pressButton(/No clock-out/);

    expect(await screen.findByLabelText('I started at: 06:02')).toBeOnTheScreen();
    expect(screen.getByLabelText('I finished at: 14:00')).toBeOnTheScreen();
  });

  it('sends a finish before the start as the next day', async () => {
    const { server } = await showMissedDay();
    await pressButton(/No clock-out/);
    await setTime('I started at', '22:00');
    await setTime('I finished at', '06:10');

    await sendRequest();

    await screen.findByText('Request sent');
    expect(server.listRequests('createRegularization')[0].args[0]).toMatchObject({
      date: '2027-02-26',
      requestedIn: '2027-02-26T16:30:00.000Z',
      requestedOut: '2027-02-27T00:40:00.000Z',
    });
  });

  it('shows a request made offline as pending on its day', async () => {
    const { server } = await showMissedDay();
    server.isReachable = false;
    await pressButton(/No clock-out/);

    await sendRequest();

    expect(
      await screen.findByRole('button', { name: 'Friday 26 February, Regularization requested' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('shows an overlap refusal and keeps the reason', async () => {
    const createRegularization = () => {
      throw createRefusal(409, 'ATTENDANCE_OVERLAP', { field: 'requestedOut' });
    };
    await showMissedDay({ handlers: { createRegularization } });
    await pressButton(/No clock-out/);

    await sendRequest();

    expect(await screen.findByText(/overlaps hours/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Battery died')).toBeOnTheScreen();
  });

  it('opens a day offline from the cached month', async () => {
    const { server } = await showMissedDay();
    server.isReachable = false;

    await pressButton('Friday 26 February, Missed clock-out');

    expect(await screen.findByText('06:02, no clock-out')).toBeOnTheScreen();
  });
});

describe('a rejected regularization', () => {
  it.each([
    ['2027-01-30', 1],
    ['2027-01-29', 0],
  ])('for %s has %i buttons to request it again', async (date, expectedCount) => {
    const request = createAttendanceHandlers(createProfile()).createRegularization({
      date,
      requestedIn: `${date}T06:00:00+05:30`,
      requestedOut: `${date}T14:00:00+05:30`,
    });
    const getRegularization = () => ({ ...request, status: 'rejected' });

    await renderAttendance({
      path: 'attendance/regularizations/regularization-1',
      handlers: { getRegularization },
    });

    await screen.findByText('Rejected');
    expect(screen.queryAllByRole('button', { name: 'Regularize this day' })).toHaveLength(
      expectedCount,
    );
  });
});

describe('the month as a list', () => {
  it('opens a day from its row', async () => {
    await showMissedDay();
    await pressButton('Show as a list');

    await pressButton(/Fri 26 Feb.*06:02, no clock-out/);

    expect(await screen.findByText('Recorded hours')).toBeOnTheScreen();
  });
});

describe('a night shift whose clock events were refused', () => {
  async function regularizeClockOut() {
    const { user } = await renderAttendance({ path: 'unsent' });
    const captureTimes = { in: '2027-02-18T21:55:00+05:30', out: '2027-02-19T06:10:00+05:30' };
    for (const [direction, capturedAt] of Object.entries(captureTimes)) {
      const item = {
        id: direction,
        recordId: direction,
        userId: user.id,
        operation: 'recordClockEvent',
        args: [{ direction, capturedAt }],
        status: 'failed',
        title: `Clock ${direction}`,
        icon: 'time',
        createdAt: capturedAt,
      };
      await act(() => saveOutboxItem(item));
    }
    await fireEvent.press(screen.getAllByRole('button', { name: 'Request a correction' }).at(-1));
  }

  it('is regularized on the day that it started, with both captured times', async () => {
    await regularizeClockOut();

    expect(await screen.findByText('Thursday 18 February')).toBeOnTheScreen();
    expect(screen.getByLabelText('I started at: 21:55')).toBeOnTheScreen();
    expect(screen.getByLabelText('I finished at: 06:10')).toBeOnTheScreen();
  });

  it('leaves the unsent items once its request is sent', async () => {
    await regularizeClockOut();

    await sendRequest();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('the clock-out reminder', () => {
  async function clockIn() {
    const { services } = await renderAttendance();
    await pressButton('Clock in');
    await screen.findByText('Clocked in');
    return () => [...services.localNotifications.notifications.values()];
  }

  it('is scheduled for the end of the shift', async () => {
    const listReminders = await clockIn();

    expect(listReminders()).toMatchObject([
      { showAt: new Date('2027-03-01T14:00:00+05:30'), data: { module: 'attendance' } },
    ]);
  });

  it('is cancelled by clocking out', async () => {
    const listReminders = await clockIn();
    await advanceTime(2000);

    await pressButton('Clock out');

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  it('is cancelled by muting attendance alerts', async () => {
    const listReminders = await clockIn();

    await act(() => settingsStore.update(() => ({ mutedNotificationKinds: ['attendance'] })));

    expect(listReminders()).toEqual([]);
  });
});

describe('clocking crew', () => {
  const COLLEAGUE_NAME = new RegExp(COLLEAGUE.displayName);

  async function openCrewClock(handlers) {
    const session = await renderAttendance({ permissions: ['attendance.supervise'], handlers });
    await pressButton(/Team day/);
    await screen.findByText(COLLEAGUE.displayName);
    await pressButton('Clock crew');
    return session;
  }

  it('names the users whom the server skipped', async () => {
    const skipped = [{ user: COLLEAGUE, code: 'ALREADY_CLOCKED_IN' }];
    await openCrewClock({ recordCrewClockEvent: () => ({ records: [], skipped }) });
    await pressButton(COLLEAGUE_NAME, 'checkbox');

    await pressButton('Clock in 1 person');

    expect(await screen.findByText('Was already clocked in')).toBeOnTheScreen();
  });

  it('offers a clock-out for a night shift that began yesterday', async () => {
    const { getTeamDay } = createAttendanceHandlers(createProfile());
    const teamDay = getTeamDay({});
    const clockedInYesterday = { ...teamDay, items: [{ ...teamDay.items[0], isClockedIn: true }] };
    await openCrewClock({
      getTeamDay: ({ date }) => (date === '2027-02-28' ? clockedInYesterday : teamDay),
    });

    await pressButton('Clock-out', 'radio');

    expect(await screen.findByRole('checkbox', { name: COLLEAGUE_NAME })).toBeOnTheScreen();
  });

  describe('when a queued event skips somebody', () => {
    async function sendQueuedEvent() {
      const skipped = [{ user: COLLEAGUE, code: 'ALREADY_CLOCKED_IN' }];
      const session = await openCrewClock({
        recordCrewClockEvent: () => ({ records: [], skipped }),
      });
      await pressButton(COLLEAGUE_NAME, 'checkbox');
      session.server.isReachable = false;
      await pressButton('Clock in 1 person');
      await screen.findByText('Pending');
      session.server.isReachable = true;
      await advanceTime(10_000);
      return session;
    }

    it('raises a device alert', async () => {
      const { services } = await sendQueuedEvent();

      expect([...services.localNotifications.notifications.values()]).toMatchObject([
        { title: 'Clock in 1 person', body: '1 person was skipped. See who and why.' },
      ]);
    });

    it('says who and why', async () => {
      await sendQueuedEvent();

      await pressButton(/Crew clock-in skipped 1 person/);

      expect(await screen.findByText('Was already clocked in')).toBeOnTheScreen();
    });

    it('removes the notice once it is read', async () => {
      await sendQueuedEvent();
      await pressButton(/Crew clock-in skipped 1 person/);

      await pressButton('Done');

      await waitFor(() => expect(screen.queryByText(/skipped 1 person/)).not.toBeOnTheScreen());
    });
  });

  it('queues the event while offline', async () => {
    const { server } = await openCrewClock();
    await pressButton(COLLEAGUE_NAME, 'checkbox');
    server.isReachable = false;

    await pressButton('Clock in 1 person');

    expect(
      await screen.findByRole('button', { name: /Clock in 1 person.*Pending/ }),
    ).toBeOnTheScreen();
  });
});
