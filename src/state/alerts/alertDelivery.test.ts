import { deliverAlerts } from './alertDelivery';
import { signInPhone } from '../../../test/phones';
import { buildAlert } from '../../../test/pprs';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';
import { signOut } from '../account/accountActions';
import { createRuntime } from '../runtime';

async function setUpPhone(titles: string[]) {
  const server = startServer();
  server.alerts.list = titles.map((title) => buildAlert({ title }));
  const services = createTestServices();
  const runtime = await createRuntime(services);
  await signInPhone(runtime);
  return {
    server,
    runtime,
    listShownTitles: () => services.notifications.shown.map(({ title }) => title),
  };
}

beforeEach(() => jest.spyOn(console, 'info').mockImplementation());

test('simultaneous deliveries show each alert once, oldest first', async () => {
  const { runtime, listShownTitles } = await setUpPhone(['Withdrawn', 'Confirmed']);
  await Promise.all([deliverAlerts(runtime), deliverAlerts(runtime)]);
  expect(listShownTitles()).toEqual(['Confirmed', 'Withdrawn']);
});

test('an alert missed while offline is shown by the next delivery', async () => {
  const { server, runtime, listShownTitles } = await setUpPhone(['Confirmed']);
  server.setOffline(true);
  await expect(deliverAlerts(runtime)).rejects.toMatchObject({ code: 'offline' });
  server.setOffline(false);
  await deliverAlerts(runtime);
  expect(listShownTitles()).toEqual(['Confirmed']);
});

test('an alert that arrives after sign-out is not shown', async () => {
  const { server, runtime, listShownTitles } = await setUpPhone([]);
  server.addRoute('get', '/installations/{pushToken}/alerts', async () => {
    await signOut(runtime);
    return { count: 1, results: [buildAlert()] };
  });
  await deliverAlerts(runtime);
  expect(listShownTitles()).toEqual([]);
});

test('signing out removes the notifications that are showing', async () => {
  const { runtime, listShownTitles } = await setUpPhone(['Confirmed']);
  await deliverAlerts(runtime);
  await signOut(runtime);
  expect(listShownTitles()).toEqual([]);
});
