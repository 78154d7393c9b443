import { dehydrate } from '@tanstack/react-query';

import { queryPersistOptions } from '../src/state/api/queryPersistence';
import type { Runtime } from '../src/state/runtime';

/** The JSON of the queries and mutations that would survive a restart. */
export function serialisePersistedQueries({ queryClient }: Runtime) {
  return JSON.stringify(dehydrate(queryClient, queryPersistOptions.dehydrateOptions));
}
