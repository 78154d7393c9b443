import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  // networkMode 'always' makes a request fail when offline. The default would queue it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A query with `meta: { isPersisted: true }` keeps its last data across restarts. */
export const queryPersistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
  maxAge: CACHE_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // `maxAge` applies to the whole cache, which would otherwise outgrow its one storage key.
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS,
  },
};

/** Refetches stale queries when the connection returns or the app comes to the foreground. */
export function useRefetchTriggers(): void {
  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
