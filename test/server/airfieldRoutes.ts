import type { InMemoryServer } from './inMemoryServer';
import type { Airfield } from '../../src/utils/airfields/types';
import type { Schemas } from '../../src/utils/api/types';

let latestVersion = 0;

/** Serves `airfields`, the private ones to any signed-in user. Call it again to publish a change. */
export function addAirfieldRoutes(
  server: InMemoryServer,
  airfields: Airfield[],
  myAirfields: Partial<Schemas['MyAirfields']> = {},
) {
  const version = ++latestVersion;
  const stored = { homeId: null, favouriteIds: [], operatedIds: [], ...myAirfields };

  server.addRoute('get', '/airfields', () => ({
    version,
    isComplete: true,
    airfields: airfields.filter(({ isPrivate }) => !isPrivate),
    removedIds: [],
  }));
  server.addRoute('get', '/airfields/private', ({ params }) => ({
    digest: String(version),
    airfields:
      params.digest === String(version) ? null : airfields.filter(({ isPrivate }) => isPrivate),
  }));
  server.addRoute('get', '/my-airfields', () => stored);
  server.addRoute('patch', '/my-airfields', ({ body }) => {
    const { homeId = stored.homeId, addedFavouriteIds = [], removedFavouriteIds = [] } = body;
    const favouriteIds = [...new Set([...stored.favouriteIds, ...addedFavouriteIds])].filter(
      (id) => !removedFavouriteIds.includes(id),
    );
    return Object.assign(stored, { homeId, favouriteIds });
  });
  return stored;
}
