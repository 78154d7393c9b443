import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isAccessError } from '../../utils/api/errors';
import { MS_PER_DAY } from '../../utils/time/plainDates';

const CACHE_LIFETIME_MS = 30 * MS_PER_DAY;
// Android cannot read an AsyncStorage value over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTER_COUNT = 650_000;

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS &&
    !isAccessError(state.error)
  );
}

/** Keeps the most recently updated queries that fit in MAX_CACHE_CHARACTER_COUNT. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacterCount) continue;
    queries.push(query);
    remainingCharacterCount -= characterCount;
  }
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** A query with `meta: { isPersisted: true }` keeps its last data across restarts. */
export const queryPersistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    serialize: serializeCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  // Another version of the app may expect other fields in a response.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
};
