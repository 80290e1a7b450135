import * as Notifications from 'expo-notifications';

import { reminders } from '../../src/adapters/reminders';

const DATA = { routeName: 'TimeClock' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };

beforeEach(() => jest.clearAllMocks());

it('creates the channel before it asks for permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await reminders.requestPermission()).toBe(true);
});

it('does not ask again after a permanent denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await reminders.requestPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('schedules a reminder on the channel that it created', async () => {
  const date = new Date('2027-03-10T19:00:00Z');
  await reminders.requestPermission();
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

  await reminders.scheduleReminder({ id: 'shift', date, title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'shift', trigger: { type: 'date', date, channelId } },
  ]);
});

it('reports the reminder that launched the app, and clears it', () => {
  const onResponse = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  reminders.subscribeToResponses(onResponse);

  expect(onResponse.mock.calls).toEqual([[DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a reminder that is pressed while the app runs', () => {
  const onResponse = jest.fn();
  reminders.subscribeToResponses(onResponse);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(RESPONSE);

  expect(onResponse.mock.calls).toEqual([[DATA]]);
});
