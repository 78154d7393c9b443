import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

jest.mock('./alertTask', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { screen: 'Ppr', params: { pprId: 'ppr-1' } };
const RESPONSE = { notification: { request: { content: { data: { target: TARGET } } } } };
const notifications = createNativeNotifications();

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('a reminder is scheduled for its date', async () => {
  const dueAt = new Date('2027-04-30T08:00:00Z');

  await notifications.setScheduledNotifications([
    { id: 'expiry', title: 'Medical', body: '', target: TARGET, dueAt },
  ]);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'expiry',
    trigger: { type: 'date', date: dueAt },
  });
});

test('an empty schedule cancels the earlier reminders', async () => {
  await notifications.setScheduledNotifications([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('the press that launched the app is reported', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a press while the app runs is reported', () => {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('Android has a channel before it asks for permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission()).toBe(true);
});
