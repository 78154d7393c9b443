import type { InMemoryServer } from './inMemoryServer';
import type { Ppr } from '../../src/utils/ppr/types';
import { buildPpr } from '../pprs';

/** Returns the pilot's PPRs by ID, which a test can change. */
export function addPprRoutes(server: InMemoryServer) {
  const pprs = new Map<string, Ppr>();

  function storePpr(ppr: Ppr) {
    pprs.set(ppr.id, ppr);
    return ppr;
  }

  server.addRoute('get', '/ppr', () => ({ count: pprs.size, results: [...pprs.values()] }));
  server.addRoute('post', '/ppr', ({ body }) => storePpr(buildPpr(body)));
  server.addRoute('post', '/ppr/{pprId}/cancel', ({ params }) => storePpr({ ...pprs.get(params.pprId), status: 'cancelled' }));
  return pprs;
}
