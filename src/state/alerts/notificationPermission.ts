import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../runtimeContext';

/** `requestPermission` resolves to whether the permission was granted. */
export function useNotificationPermission(): {
  isMissing: boolean;
  requestPermission(): Promise<boolean>;
} {
  const { notifications } = useRuntime().services;
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
  });
  return {
    isMissing: isGranted === false,
    async requestPermission() {
      await notifications.requestPermission();
      return (await refetch()).data === true;
    },
  };
}
