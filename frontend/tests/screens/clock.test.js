import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import * as Notifications from 'expo-notifications';

import { enqueueClockEvent } from '../../src/pages/time/clockQueue';
import { buildTimestamp, getLocalTime } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  createNetworkError,
  expectNoText,
  expectText,
  openModule,
  pick,
  press,
  pressInDialog,
  renderApp,
  restartApp,
  setConnected,
  setRequestInterceptor,
  waitForScreen,
} from '../support';
import {
  createEntry,
  getWeekPath,
  LAST_MONDAY,
  listEntries,
  THIS_MONDAY,
} from '../support/timeEntries';

let admin;
let employee;

beforeEach(async () => {
  admin = await createAdmin();
  employee = await createMember(admin, { start_date: '2020-01-01' });
});

function clockInHoursAgo(hourCount) {
  return employee.api.post('/clock/events', {
    id: randomUUID(),
    action: 'start',
    occurred_at: addHours(new Date(), -hourCount),
  });
}

async function queueShiftInWeekApprovedMeanwhile() {
  await renderApp(employee);
  await press('Time');
  setConnected(false);
  await enqueueClockEvent(employee.membership, null, 'start', buildTimestamp(LAST_MONDAY, '08:00'));
  await press('Stop');
  await pick('Until', '12:00');
  await press('Save');
  await expectText('08:00 – 12:00');
  await admin.api.post(`${getWeekPath(employee, LAST_MONDAY)}/approve`);
  setConnected(true);
  await expectText('Rejected');
}

it('shows a shift of a week approved meanwhile as rejected, with its times', async () => {
  await queueShiftInWeekApprovedMeanwhile();

  await expectText('08:00 – 12:00');
  await expectText(/^Anna Keller approved this week/);
});

it('sends a rejected shift on retry after the week is reopened', async () => {
  await queueShiftInWeekApprovedMeanwhile();
  await admin.api.post(`${getWeekPath(employee, LAST_MONDAY)}/reopen`, { comment: 'Late shift' });

  await press('Retry');

  await expectNoText('08:00 – 12:00');
  expect(await listEntries(employee)).toMatchObject([{ worked_minutes: 240, is_late: true }]);
});

it('replaces a rejected shift with its edited entry', async () => {
  await queueShiftInWeekApprovedMeanwhile();

  await press('Edit');
  await pick('Date', THIS_MONDAY);
  await press('Correction');
  await press('Save entry');

  await expectText('Manual: Correction');
  await expectNoText('Rejected');
});

it('moves a rejected shift into a task for the admin', async () => {
  await queueShiftInWeekApprovedMeanwhile();

  await press('Send to an admin');

  await expectNoText('Rejected');
  expect((await admin.api.get('/tasks')).items).toMatchObject([
    {
      title: expect.stringContaining('shift of Marta Silva'),
      description: expect.stringContaining('08:00 – 12:00'),
      assignee_id: admin.user.id,
    },
  ]);
});

it('schedules a reminder for 12 hours after clocking in', async () => {
  const { clocked_in_at: start } = (await clockInHoursAgo(1)).running_entry;

  await renderApp(employee);

  await waitForScreen(() =>
    expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { identifier: employee.membership.id, trigger: { date: addHours(start, 12) } },
    ]),
  );
});

it('opens the time clock from its reminder', async () => {
  Notifications.scheduleNotificationAsync.mockClear();
  await clockInHoursAgo(1);
  await renderApp(employee);
  await waitForScreen(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: { request } });

  await waitForScreen(() => expect(screen.getByRole('tab', { name: 'Time' })).toBeSelected());
});

it('cancels the reminder on clocking out', async () => {
  await clockInHoursAgo(1);
  await renderApp(employee);
  await expectText(/^Working since/);
  Notifications.cancelScheduledNotificationAsync.mockClear();

  await press('Stop');

  await waitForScreen(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      employee.membership.id,
    ),
  );
});

it('leaves one entry when a clock event is replayed after a lost response', async () => {
  await renderApp(employee);
  await press('Time');
  const lostResponse = new Promise((resolve) => {
    setRequestInterceptor(async (config, sendRequest) => {
      if (config.url === '/clock/events') resolve(await sendRequest());
      throw createNetworkError(config);
    });
  });
  await press('Start');
  await lostResponse;
  setRequestInterceptor(null);

  await restartApp();

  await press('Time');
  await expectText('Running');
  expect(await listEntries(employee)).toHaveLength(1);
});

it('asks for the real end of an entry that ran for over 16 hours', async () => {
  const { start } = (await clockInHoursAgo(17)).running_entry;
  await renderApp(employee);
  await press('Time');

  await press('Enter the real end');
  await pick('Until', getLocalTime(addHours(start, 8)));
  await press('Save');

  await expectText('Not clocked in');
  await expectNoText('Not sent yet');
  expect(getLocalTime((await listEntries(employee))[0].end)).toBe(getLocalTime(addHours(start, 8)));
});

it('offers to remove a manual entry that a clock-in would overlap', async () => {
  await employee.api.post('/time-entries', {
    start: new Date(),
    end: addHours(new Date(), 2),
    reason: 'Planned',
  });
  await renderApp(employee);
  await press('Time');
  await expectText('Manual: Planned');

  await press('Start');
  await pressInDialog(/^(Cut it to|Delete that entry)/);

  await expectText('Running');
});

it('leads to last week while it is not submitted', async () => {
  await createEntry(employee, LAST_MONDAY, '08:00', '12:00');
  await renderApp(employee);
  await press('Time');

  await press('Show week');

  await expectText('Submit week');
});

it('confirms a clock-out with the times of the shift', async () => {
  const { start } = (await clockInHoursAgo(1)).running_entry;
  await renderApp(employee);

  await press('Stop');

  await expectText(new RegExp(`^Clocked out: ${getLocalTime(start)}–`));
});

it('warns of unsent clock events on sign-out', async () => {
  await renderApp(employee);
  await expectText('Not clocked in');
  setConnected(false);
  await press('Start');

  await openModule('Sign out');

  await expectText(/^One item hasn’t been sent/);
});
