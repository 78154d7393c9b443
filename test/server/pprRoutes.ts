import { HttpError, type InMemoryServer } from './inMemoryServer';
import type { BookOut, Ppr } from '../../src/utils/ppr/types';
import { buildBookOut, buildPpr } from '../pprs';

/** Returns the pilot's book-outs. */
export function addBookOutRoutes(server: InMemoryServer, bookOuts: BookOut[] = []) {
  server.addRoute('get', '/book-outs', () => ({ count: bookOuts.length, results: bookOuts }));
  server.addRoute('post', '/book-outs', ({ body }) => void bookOuts.push(buildBookOut(body)));
  server.addRoute('post', '/book-outs/{bookOutId}/cancel', ({ params }) => {
    const bookOut = bookOuts.find(({ id }) => id === params.bookOutId);
    return Object.assign(bookOut, { isCancelled: true });
  });
  return bookOuts;
}

/** Returns the pilot's PPRs by ID, which a test can change. */
export function addPprRoutes(server: InMemoryServer) {
  const pprs = new Map<string, Ppr>();

  function storePpr(ppr: Ppr) {
    pprs.set(ppr.id, ppr);
    return ppr;
  }

  function cancelPpr(pprId: string) {
    return storePpr({ ...pprs.get(pprId), status: 'cancelled' });
  }

  server.addRoute('get', '/ppr', () => ({ count: pprs.size, results: [...pprs.values()] }));
  server.addRoute('post', '/ppr', ({ body }) => {
    if (pprs.has(body.id) && pprs.get(body.id).eta !== body.eta) {
      throw new HttpError(409, 'already_sent');
    }
    if (body.replacesId) cancelPpr(body.replacesId);
    return storePpr(buildPpr(body));
  });
  server.addRoute('post', '/ppr/{pprId}/cancel', ({ params }) => cancelPpr(params.pprId));
  addBookOutRoutes(server);
  return pprs;
}
