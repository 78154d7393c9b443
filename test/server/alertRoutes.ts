import type { InMemoryServer } from './inMemoryServer';
import type { Schemas } from '../../src/utils/api/types';

/** Returns the server's state, which a test can change. */
export function addAlertRoutes(server: InMemoryServer) {
  const state = {
    list: [] as Schemas['Alert'][],
    settings: { ppr: true, events: true, groups: true },
  };
  const buildPage = (results: Schemas['Alert'][]) => ({ count: results.length, results });

  server.addRoute('post', '/installations', ({ body }) => ({ pushToken: body.installationId }));
  server.addRoute('get', '/installations/{pushToken}/alerts', () =>
    buildPage(state.list.filter(({ isRead }) => !isRead)),
  );
  server.addRoute('get', '/alerts', () => buildPage(state.list));
  server.addRoute('post', '/alerts/read', ({ body }) => {
    state.list = state.list.map((alert) =>
      body.alertIds.includes(alert.id) ? { ...alert, isRead: true } : alert,
    );
  });
  server.addRoute('get', '/alerts/settings', () => state.settings);
  server.addRoute('patch', '/alerts/settings', ({ body }) => Object.assign(state.settings, body));
  return state;
}
