import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../confirmation';

/**
 * Asks before a changed form is left. Returns `leaveForm`, which skips the question after a save:
 * it runs `navigate`, or goes back.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeaving.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      isLeaving.current = true;
      navigate();
    },
    [navigation],
  );
}
