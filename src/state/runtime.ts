import type { QueryClient } from '@tanstack/react-query';

import { clearDeletedAccount } from './account/accountActions';
import { Session } from './account/session';
import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { type Database, openDatabase } from './database/database';
import type { DeviceServices } from './device/deviceServices';
import { FlightRecorder } from './flightLogger/flightRecorder';
import { LocationSubscription } from './location/locationSubscription';
import { Logbook } from './logbook/logbook';
import { LogbookSync } from './logbook/logbookSync';
import { hydratePersistedStores } from './persistedStore';
import { PositionSharer } from './positions/positionSharer';

/** The long-lived objects that screens and background tasks share. */
export interface Runtime {
  services: DeviceServices;
  database: Database;
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  logbook: Logbook;
  logbookSync: LogbookSync;
  flightRecorder: FlightRecorder;
  positionSharer: PositionSharer;
  locationSubscription: LocationSubscription;
}

export async function createRuntime(services: DeviceServices): Promise<Runtime> {
  const { serverUrl, secureStorage } = services;
  const database = await openDatabase(await services.openConnection());
  const session = new Session({
    secureStorage,
    tokenlessApi: createApiClient(serverUrl),
    onAccountDeleted: () => clearDeletedAccount(runtime),
  });
  const api = createApiClient(serverUrl, (request) => session.sendAuthorisedRequest(request));
  const logbook = new Logbook(database);
  const flightRecorder = new FlightRecorder(database);
  const positionSharer = new PositionSharer(api);
  const runtime: Runtime = {
    services,
    database,
    session,
    api,
    queryClient: createQueryClient(),
    logbook,
    logbookSync: new LogbookSync(api, database, logbook, session),
    flightRecorder,
    positionSharer,
    locationSubscription: new LocationSubscription(services.location, {
      recording: flightRecorder,
      sharing: positionSharer,
    }),
  };
  await Promise.all([
    session.loadCredentials(),
    logbook.loadLogbook(),
    flightRecorder.loadRecording(),
    hydratePersistedStores(),
  ]);

  // The iOS keychain outlasts a reinstall, so a session can meet a new, ownerless database.
  const email = session.getCredentials()?.profile.email;
  if (email) await logbook.setOwner(email);
  return runtime;
}

const runtimes = new WeakMap<DeviceServices, Promise<Runtime>>();

/** Returns the one Runtime of `services`. A failed start is retried by the next call. */
export function getRuntime(services: DeviceServices): Promise<Runtime> {
  let runtime = runtimes.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimes.set(services, runtime);
    runtime.catch(() => runtimes.delete(services));
  }
  return runtime;
}
