import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast, showToast } from '../../components/toast';
import { useProfile } from '../../state/account/profile';
import { useIsOperator } from '../../state/airfieldEditing/airfieldEdits';
import { useMyContributionsQuery } from '../../state/contributions/contributions';
import { useRemoveEventMutation } from '../../state/events/events';
import type { FlyIn } from '../../utils/events/flyIns';

/** Shown to the pilot who posted `flyIn`, its airfield's operators and moderators. */
export function RemoveFlyInButton({ flyIn }: { flyIn: FlyIn }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoveEventMutation();
  const isModerator = useProfile()?.isModerator;
  const isOperator = useIsOperator(flyIn.airfieldId);
  // An event has the ID of the contribution that proposed it.
  const isPoster = useMyContributionsQuery().data?.some(({ id }) => id === flyIn.id);

  async function removeFlyIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('events.detail.removeTitle', { title: flyIn.title }),
      message: t('events.detail.removeMessage'),
      confirmLabel: t('events.detail.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(flyIn.id, {
      onSuccess: () => {
        showToast(t('events.detail.removed'));
        navigation.goBack();
      },
      onError: showErrorToast,
    });
  }

  if (!isModerator && !isOperator && !isPoster) return null;
  return (
    <Button
      variant="destructive"
      label={t('events.detail.remove')}
      isBusy={removal.isPending}
      onPress={removeFlyIn}
    />
  );
}
