import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '../../components/destructiveActions';
import { useProfile } from '../../state/account/profile';
import { useIsOperator } from '../../state/airfields/myAirfields';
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

  if (!isModerator && !isOperator && !isPoster) return null;
  return (
    <DestructiveButton
      label={t('events.detail.remove')}
      title={t('events.detail.removeTitle', { title: flyIn.title })}
      message={t('events.detail.removeMessage')}
      doneMessage={t('events.detail.removed')}
      isBusy={removal.isPending}
      sendRequest={() => removal.mutateAsync(flyIn.id)}
      onDone={navigation.goBack}
    />
  );
}
