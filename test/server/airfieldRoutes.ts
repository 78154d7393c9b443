import type { InMemoryServer } from './inMemoryServer';
import type { Airfield } from '../../src/utils/airfields/types';

export function addAirfieldRoutes(server: InMemoryServer, airfields: Airfield[]) {
  server.addRoute('get', '/airfields', () => ({ version: 1, airfields, removedIds: [] }));
}
