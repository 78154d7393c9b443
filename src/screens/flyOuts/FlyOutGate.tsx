import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyOutSignInPrompt } from './FlyOutSignInPrompt';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../state/account/profile';
import { useAirfield } from '../../state/airfields/guide';
import { useFlyOutsQuery } from '../../state/flyOuts/flyOuts';
import type { Airfield } from '../../utils/airfields/types';
import type { FlyOut, FlyOutMember } from '../../utils/flyOuts/flyOuts';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';

export interface FlyOutProps {
  flyOut: FlyOut;
  destination: Airfield;
  ownMember: FlyOutMember;
}

interface FlyOutGateProps {
  flyOutId: string;
  children(props: FlyOutProps): ReactNode;
}

/** Renders `children` once the Fly-Out is available, and otherwise a screen that says why not. */
export function FlyOutGate({ flyOutId, children }: FlyOutGateProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useFlyOutsQuery();
  const flyOut = query.data?.find(({ id }) => id === flyOutId);
  const ownMember = flyOut?.members.find(({ userId }) => userId === profile?.id);
  const destination = useAirfield(flyOut?.destinationId);

  if (flyOut && ownMember)
    return destination ? (
      children({ flyOut, destination, ownMember })
    ) : (
      <UnavailableAirfieldScreen />
    );
  return (
    <Screen title={t('flyOuts.flyOut')}>
      {profile ? (
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="map-marker-off-outline"
              title={t('flyOuts.gone.title')}
              message={t('flyOuts.gone.message')}
            />
          )}
        </QueryContent>
      ) : (
        <FlyOutSignInPrompt />
      )}
    </Screen>
  );
}
