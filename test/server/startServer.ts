import { OXFORD, POPHAM, SANDOWN } from '../airfields';
import { addAccountRoutes } from './accountRoutes';
import { addAirfieldRoutes } from './airfieldRoutes';
import { addAlertRoutes } from './alertRoutes';
import { InMemoryServer } from './inMemoryServer';
import { addLogbookRoutes } from './logbookRoutes';
import { addPprRoutes } from './pprRoutes';
import { installSockets } from './sockets';
import { addSyndicateRoutes } from './syndicateRoutes';

/** A server with everything that the app calls at launch. Tests add other routes with `addRoute`. */
export function startServer({ airfields = [POPHAM, SANDOWN, OXFORD] } = {}) {
  const server = new InMemoryServer();
  const accounts = addAccountRoutes(server);
  const logbooks = addLogbookRoutes(server, accounts.getProfile);
  addAirfieldRoutes(server, airfields);
  const alerts = addAlertRoutes(server);
  const pprs = addPprRoutes(server);
  const sockets = installSockets(accounts.getProfile);
  const syndicateData = addSyndicateRoutes(server);
  return Object.assign(server, { accounts, logbooks, alerts, pprs, sockets, syndicateData });
}
