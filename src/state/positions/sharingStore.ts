import { z } from 'zod';

import { createPersistedStore } from '../persistedStore';

const targetSchema = z.object({
  kind: z.enum(['flyOut', 'ppr']),
  /** The ID of the Fly-Out or the PPR. */
  contextId: z.string(),
  /** Sharing ends with this UK date. */
  date: z.string(),
  destination: z.object({ id: z.string(), latitude: z.number(), longitude: z.number() }),
});

export type SharingTarget = z.infer<typeof targetSchema>;

export const useSharingStore = createPersistedStore({
  key: 'positionSharing',
  scope: 'account',
  schema: z.object({
    target: targetSchema.nullable(),
    /** A fix has been away from the destination, so a later one there is an arrival. */
    hasFixOutsideDestination: z.boolean(),
    /** Sharing has stopped, but the server may still hold the last position. */
    isRemovalPending: z.boolean(),
  }),
  initialState: { target: null, hasFixOutsideDestination: false, isRemovalPending: false },
});
