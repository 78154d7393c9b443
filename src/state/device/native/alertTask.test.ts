import { registerTaskAsync } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { defineAlertTask } from './alertTask';
import { createNativeNotifications } from './notifications';
import { signInPhone } from '../../../../test/phones';
import { buildAlert } from '../../../../test/pprs';
import { startServer } from '../../../../test/server/startServer';
import { createTestServices } from '../../../../test/services';
import { getRuntime } from '../../runtime';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function setUpTask() {
  const server = startServer();
  const services = { ...createTestServices(), notifications: createNativeNotifications() };
  await signInPhone(await getRuntime(services));
  defineAlertTask(services);
  return { server, runTask: () => jest.mocked(defineTask).mock.lastCall[1](undefined) };
}

test('the background task shows an alert with its target', async () => {
  const { server, runTask } = await setUpTask();
  server.alerts.list = [buildAlert({ targetId: 'ppr-1' })];
  await runTask();
  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall[0].content).toMatchObject({
    title: 'PPR confirmed: Sandown',
    data: { target: { screen: 'Ppr', params: { pprId: 'ppr-1' } } },
  });
});

test('the background task reports a failure while offline', async () => {
  const { server, runTask } = await setUpTask();
  server.setOffline(true);
  expect(await runTask()).toBe('failed');
});

test('registering the gateway schedules the background task', async () => {
  await createNativeNotifications()
    .createPushGateway(async () => 'token')
    .register();
  expect(registerTaskAsync).toHaveBeenLastCalledWith('fetch-alerts', { minimumInterval: 15 });
});
