import { OXFORD, POPHAM, SANDOWN } from '../airfields';
import { addAccountRoutes } from './accountRoutes';
import { addAirfieldRoutes } from './airfieldRoutes';
import { InMemoryServer } from './inMemoryServer';
import { addLogbookRoutes } from './logbookRoutes';

/** A server with accounts, logbook sync and airfields. Tests add other routes with `addRoute`. */
export function startServer({ airfields = [POPHAM, SANDOWN, OXFORD] } = {}) {
  const server = new InMemoryServer();
  const accounts = addAccountRoutes(server);
  const logbooks = addLogbookRoutes(server, accounts.getProfile);
  addAirfieldRoutes(server, airfields);
  return Object.assign(server, { accounts, logbooks });
}
