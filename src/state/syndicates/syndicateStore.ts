import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import type { Charge, Syndicate } from '../../utils/syndicates/types';
import { createPersistedStore } from '../persistedStore';
import type { Runtime } from '../runtime';

// Earlier releases stored no `formerRates`.
const syndicateSchema = z
  .custom<Omit<Syndicate, 'formerRates'>>()
  .transform((stored): Syndicate => ({ formerRates: [], ...stored }));

const schema = z.object({
  syndicates: z.array(syndicateSchema),
  /** The server's charges to this user. */
  charges: z.array(z.custom<Charge>()),
  /** Estimates that the server has not confirmed. One counts only while an entry refers to it. */
  queuedCharges: z.array(z.custom<Charge>()),
  /** The queued charges that the server refused at the last sync. */
  rejectedIds: z.array(z.string()),
});

type SyndicateState = z.infer<typeof schema>;

/** What the logbook needs without signal. Unlike the query cache, it does not expire. */
export const useSyndicateStore = createPersistedStore({
  key: 'syndicates',
  scope: 'account',
  schema,
  initialState: { syndicates: [], charges: [], queuedCharges: [], rejectedIds: [] },
});

/**
 * Call before a request. The returned function stores its result, keeping the identity of
 * unchanged values, and throws if the user has signed out in the meantime.
 */
export function createStoreWriter({
  session,
}: Runtime): (changes: Partial<SyndicateState>) => void {
  const getUserId = (): string | undefined => session.getCredentials()?.profile.id;
  const userId = getUserId();
  return (changes) => {
    if (getUserId() !== userId) throw new Error('The session ended during the request.');
    useSyndicateStore.setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
  };
}
