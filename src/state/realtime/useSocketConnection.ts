import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { SocketConnection } from './socketConnection';
import { dispatchSocketEvent } from './socketEvents';
import { useIsSessionExpired, useProfile } from '../account/profile';
import { useRuntime } from '../runtimeContext';

/** Keeps the user's one socket open while they are signed in and the app is in the foreground. */
export function useSocketConnection(): void {
  const { api, services, session } = useRuntime();
  const userId = useProfile()?.id;
  const isExpired = useIsSessionExpired();

  useEffect(() => {
    if (!userId || isExpired) return;
    const connection = new SocketConnection({
      url: `${services.serverUrl.replace(/^http/, 'ws')}/api/v1/socket`,
      getAccessToken: () => session.getCredentials()?.accessToken,
      // Any request renews an expired token, or ends a session that the server refuses.
      renewAccessToken: () => api.GET('/account'),
      onEvent: dispatchSocketEvent,
    });

    function updateConnection(): void {
      if (AppState.currentState === 'background') connection.disconnect();
      else connection.connect();
    }

    updateConnection();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') updateConnection();
    });
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      connection.disconnect();
    };
  }, [api, services, session, userId, isExpired]);
}
