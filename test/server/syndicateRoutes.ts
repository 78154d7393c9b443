import { buildCharge } from '../syndicates';
import { HttpError, type InMemoryServer } from './inMemoryServer';

const createPage = (results) => ({ count: results.length, results });

/** Returns the server's data, which tests read and change. It is the same for every user. */
export function addSyndicateRoutes(server: InMemoryServer) {
  const data = { syndicates: [], charges: [], bookings: [] };
  server.addRoute('get', '/syndicates', () => data.syndicates);
  server.addRoute('get', '/syndicate-charges', () => createPage(data.charges));
  server.addRoute('get', '/bookings', () => createPage(data.bookings));
  server.addRoute('get', '/bookings/upcoming', () => createPage([]));
  server.addRoute('get', '/syndicates/{syndicateId}/flights', () => createPage([]));
  server.addRoute('post', '/syndicates/{syndicateId}/flights', ({ body, params }) => {
    if (!data.syndicates.some(({ id }) => id === params.syndicateId))
      throw new HttpError(404, 'not_found');
    const charge = buildCharge(body);
    data.charges = [...data.charges.filter(({ id }) => id !== body.id), charge];
    return charge;
  });
  return data;
}
