import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useMarkAlertsReadMutation } from '../../state/alerts/alerts';
import type { NotificationTarget } from '../../state/device/notifications';
import { useRuntime } from '../../state/runtimeContext';

/** Returns a function that opens a target's screen and marks its alert as read. */
export function useTargetOpener(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkAlertsReadMutation();
  return useCallback(
    ({ screen, params, alertId }) => {
      // Navigating would instead give an open form of the same route another record's parameters.
      navigation.dispatch(StackActions.push(screen, params));
      if (alertId) markRead([alertId]);
    },
    [navigation, markRead],
  );
}

/** Opens the target of each pressed notification. Call it from a screen of the root stack. */
export function useNotificationPresses(): void {
  const { notifications } = useRuntime().services;
  const openTarget = useTargetOpener();
  useEffect(() => notifications.subscribeToPresses(openTarget), [notifications, openTarget]);
}
