import { SANDOWN } from './airfields';
import type { startServer } from './server/startServer';
import type { FlyOut } from '../src/utils/flyOuts/flyOuts';
import { computeDestination } from '../src/utils/geo/coordinates';
import type { Fix } from '../src/utils/geo/fixes';
import type { Position } from '../src/utils/positions/positions';

const NORTH_OF_SANDOWN = computeDestination(SANDOWN, 0, 30);

/** 30 nm north of Sandown. */
export function buildPosition(values: Partial<Position> = {}): Position {
  return {
    aircraftId: 'friend',
    ...NORTH_OF_SANDOWN,
    altitudeFt: 2510,
    speedKt: 90,
    trackDeg: 180,
    recordedAt: '2027-01-08T11:59:30Z',
    ...values,
  };
}

/** A present fix, 30 nm north of Sandown. */
export function buildFix(values: Partial<Fix> = {}): Fix {
  return {
    ...NORTH_OF_SANDOWN,
    timestampMs: Date.now(),
    altitudeM: 762,
    speedMps: 46.3,
    trackDeg: 180.4,
    accuracyM: 4,
    ...values,
  };
}

/** Serves a Fly-Out to Sandown with the signed-in user and a friend, and records shared positions. */
export function addFlyOutRoutes(
  server: ReturnType<typeof startServer>,
  { positions = [buildPosition()], ...values }: Partial<FlyOut> & { positions?: Position[] } = {},
) {
  const reports = [];
  server.addRoute('get', '/fly-outs', ({ accessToken }) => {
    const userId = server.accounts.getProfile(accessToken).id;
    const members = [
      { id: 'own', userId, name: '', registration: 'G-TEST' },
      { id: 'friend', userId: 'friend', name: 'Amy', registration: 'G-FRND' },
    ];
    return [
      {
        id: 'flyOut',
        destinationId: SANDOWN.id,
        date: '2027-01-08',
        note: '',
        organiserId: userId,
        inviteCode: 'ABC234',
        members,
        ...values,
      },
    ];
  });
  server.addRoute('get', '/fly-outs/{flyOutId}/positions', () => positions);
  server.addRoute('post', '/positions', ({ body }) => void reports.push(body));
  server.addRoute('delete', '/positions', () => undefined);
  return reports;
}
