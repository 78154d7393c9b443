import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  // networkMode 'always' makes a request fail when offline. The default would queue it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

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
