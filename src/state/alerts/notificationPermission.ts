import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useRuntime } from '../runtimeContext';

/** `requestPermission` opens the phone's Settings if the system does not grant it. */
export function useNotificationPermission(): {
  isMissing: boolean;
  requestPermission(): Promise<void>;
} {
  const { notifications } = useRuntime().services;
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
  });
  return {
    isMissing: isGranted === false,
    async requestPermission() {
      if (await notifications.requestPermission()) await refetch();
      else await Linking.openSettings();
    },
  };
}
