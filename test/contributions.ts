import { randomUUID } from 'node:crypto';

import { SANDOWN } from './airfields';
import type { InMemoryServer } from './server/inMemoryServer';
import type { Schemas } from '../src/utils/api/types';

export function buildEvent(values: Partial<Schemas['Event']> = {}): Schemas['Event'] {
  return {
    id: randomUUID(),
    airfieldId: SANDOWN.id,
    title: 'Winter fly-in',
    description: '',
    startsAt: '2027-02-06T10:00:00Z',
    endsAt: '2027-02-06T15:00:00Z',
    ...values,
  };
}

/** Returns the bodies of the contributions that `server` receives, repeats included. */
export function addContributionRoutes(server: InMemoryServer) {
  const bodies: Schemas['ContributionInput'][] = [];
  const storeContribution = (body): Schemas['Contribution'] => ({
    ...body,
    status: 'pending',
    reason: '',
    airfieldId: null,
    airfieldName: '',
    previousValues: {},
    createdAt: '2027-01-08T12:00:00Z',
  });

  server.addRoute('get', '/contributions', () => ({
    count: bodies.length,
    results: bodies.map(storeContribution),
  }));
  server.addRoute('post', '/contributions', ({ body }) => {
    bodies.push(body);
    return storeContribution(body);
  });
  return bodies;
}
